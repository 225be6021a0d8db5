import { AppError } from '../errors';
import type { FileStat } from '../ports';
import { dropAliases, handOver } from './aliases';
import { type Context, tempLocation } from './context';
import { isTaken, lookUp, notFound, type Place, requireCreatable } from './lookup';
import { lineageOf, ROOT } from './paths';
import type { Entry, Precondition } from './types';

// The steps that admission, moving, copying and deleting share. Callers hold the library's lock.

export function requirePrecondition(entry: Entry | null, precondition?: Precondition): void {
  if (precondition && !precondition(entry)) {
    throw new AppError('precondition-failed', 'The item has changed since it was last read');
  }
}

/** Creates what is missing of a folder's path, and gives its stored spelling. */
export async function ensureFolder(context: Context, folder: string): Promise<string> {
  let stored = ROOT;
  for (const step of lineageOf(folder)) {
    const place = await lookUp(context, step);
    stored = place.path;
    if (place.stat?.kind === 'folder') continue;
    if (isTaken(place)) throw new AppError('not-a-folder', `${stored} is a file, not a folder`);
    requireCreatable(place);
    await context.disk.makeFolder(stored);
  }
  return stored;
}

/**
 * Readies the file at `location` to take the place of what is at `target`, and gives its stat.
 * Content that aliases need is handed over, and the date moves on, so that the ETag differs.
 */
export async function prepareSuccessor(
  context: Context,
  location: string,
  target: Place,
  sha256: string | undefined,
): Promise<FileStat> {
  const { files, checksums } = context;
  const { path, stat: old } = target;
  if (old && (sha256 === undefined || checksums.known(path, old) !== sha256)) {
    await handOver(context, { path, stat: old }, 'kept');
  }
  const previous = old ?? target.alias;
  let stat = await files.stat(location);
  if (previous && stat && stat.modifiedMs <= previous.modifiedMs) {
    await files.setModified(location, previous.modifiedMs + 1);
    stat = await files.stat(location);
  }
  if (!stat) throw notFound(location);
  return stat;
}

/** Brings a complete file in by one rename, over a file or alias if `target` holds one. */
export async function placeFile(
  context: Context,
  file: { location: string; sha256: string | undefined },
  target: Place,
): Promise<FileStat> {
  const { disk, checksums, tables } = context;
  const { location, sha256 } = file;
  const stat = await prepareSuccessor(context, location, target, sha256);
  await disk.bringIn(location, target.path, false);
  context.admitted.add(file);
  checksums.record(target.path, stat, sha256);
  tables.placeholders.delete(target.path);
  const overtaken = tables.aliases.get(target.path);
  if (overtaken) await dropAliases(context, [overtaken]);
  return stat;
}

/** Takes a file, folder or alias out of the library. Gives the temp location left to discard. */
export async function detach(context: Context, { path, stat }: Place): Promise<string | null> {
  const { disk, tables } = context;
  const isFolder = stat?.kind === 'folder';
  let location: string | null = null;
  if (stat) {
    await handOver(context, { path, stat }, 'taken');
    if (await disk.stat(path)) {
      location = tempLocation(context);
      await disk.takeOut(path, location, isFolder);
    }
  }
  const aliases = tables.aliases.within(path, isFolder);
  tables.forget(path, isFolder);
  await dropAliases(context, aliases);
  await tables.saveUserData();
  return location;
}
