import { AppError } from '../errors';
import type { Entry } from '../library/types';
import type { Exchange } from './exchange';

/** Strong, because whatever replaces a file has a later date than it had. */
export function etagOf(entry: Entry): string {
  return `"${entry.size}-${entry.modifiedMs}"`;
}

export async function existingEntry({ library, path }: Exchange): Promise<Entry> {
  const entry = await library.stat(path);
  if (!entry) throw new AppError('not-found', 'There is no such file or folder');
  return entry;
}
