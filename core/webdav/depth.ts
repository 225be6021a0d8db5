import { HttpError } from '../http/errors';
import type { RequestHead } from '../http/types';

type Depth = '0' | '1' | 'infinity';

/** RFC 4918 section 10.2: without the header, the depth is infinity. */
export function depthOf({ method, headers }: RequestHead, ...allowed: Depth[]): Depth {
  const given = headers.get('depth')?.toLowerCase() ?? 'infinity';
  const depth = allowed.find((candidate) => candidate === given);
  if (!depth) throw new HttpError(400, `${method} does not take this Depth`);
  return depth;
}
