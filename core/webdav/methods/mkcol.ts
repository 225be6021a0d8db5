import { HttpError } from '../../http/errors';
import { requirePrecondition } from '../conditions';
import type { MethodHandler } from '../exchange';

export const mkcol: MethodHandler = async (exchange) => {
  const { body } = exchange.request;
  if (body.length || (await body.read())) throw new HttpError(415, 'MKCOL does not take a body');
  await requirePrecondition(exchange, null);
  await exchange.library.createFolder(exchange.path);
  return { status: 201 };
};
