import { AppError } from '../../core/errors';
import { foldName, NAME_TAKEN } from '../../core/library/names';
import { childPath, lineageOf } from '../../core/library/paths';

/** The sheet cannot reach the library, so a new folder is only a path until the job is filed. */
export function planFolder(parent: string, name: string, known: string[]): string {
  const path = childPath(parent, name);
  const folded = foldName(path);
  if (known.flatMap(lineageOf).some((other) => foldName(other) === folded)) {
    throw new AppError('exists', NAME_TAKEN);
  }
  return path;
}
