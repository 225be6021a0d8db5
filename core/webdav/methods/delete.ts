import { preconditionOf } from '../conditions';
import { depthOf } from '../depth';
import { existingEntry } from '../entries';
import type { MethodHandler } from '../exchange';

export const remove: MethodHandler = async (exchange) => {
  const { request, path, library } = exchange;
  // A client that asks for less than a whole folder must not lose all of it.
  if (request.headers.has('depth') && (await existingEntry(exchange)).isFolder) {
    depthOf(request, 'infinity');
  }
  await library.remove(path, await preconditionOf(exchange));
  return { status: 204 };
};
