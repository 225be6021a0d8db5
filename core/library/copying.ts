import { AppError } from '../errors';
import { requireSpace } from '../freeSpace';
import { type Context, discard, tempLocation } from './context';
import { chooseDestination, requireSubject } from './destination';
import { isTaken, lookUp, type Place } from './lookup';
import { rebase } from './paths';
import { detach, placeFile } from './placing';
import { setProperties } from './properties';
import { find, findBytes, findLocked, listFolder } from './reading';
import { sameStamp, type Stamp } from './tables';
import type { Entry, Transfer, TransferOptions } from './types';

/** One file or folder of a copy that waits in the temp folder. */
interface Copied {
  sourcePath: string;
  stamp?: Stamp;
  sha256?: string;
}

async function copyFileOut(context: Context, path: string, location: string): Promise<Copied> {
  const { files, disk, checksums } = context;
  const { source, alias } = await findBytes(context, path);
  await requireSpace(files, context.tempFolder, source.stat.size);
  await files.copy(disk.locate(source.path), location);
  const now = await disk.stat(source.path);
  let sha256 = now && sameStamp(now, source.stat) ? checksums.known(source.path, now) : undefined;
  if (alias && sha256 !== alias.sha256) {
    sha256 = await files.hash(location);
    if (sha256 !== alias.sha256) throw new AppError('failed', `${path} changed during the copy`);
  }
  return { sourcePath: path, stamp: (await files.stat(location)) ?? undefined, sha256 };
}

async function copyOut(context: Context, entry: Entry, location: string, isShallow = false) {
  context.survey.noteUse();
  if (!entry.isFolder) return [await copyFileOut(context, entry.path, location)];
  await context.files.makeFolder(location);
  const copied: Copied[][] = [[{ sourcePath: entry.path }]];
  for (const child of isShallow ? [] : await listFolder(context, entry.path)) {
    copied.push(await copyOut(context, child, `${location}/${child.name}`));
  }
  return copied.flat();
}

/** Clears a destination that one rename cannot replace. Gives what is left to discard. */
export async function makeWay(context: Context, source: Entry, destination: Place) {
  const isFileOverFile = !source.isFolder && destination.stat?.kind !== 'folder';
  if (isTaken(destination) && !isFileOverFile) {
    const cleared: Place = { path: destination.path, stat: null, parent: 'folder' };
    return { destination: cleared, leftover: await detach(context, destination) };
  }
  return { destination, leftover: null };
}

/**
 * Copies into the temp folder without the lock, then brings the whole copy in by one rename.
 * An alias is moved this way too, since it must become a real file.
 */
export async function transferByCopy(
  context: Context,
  verb: 'move' | 'copy',
  from: string,
  to: string,
  options: TransferOptions,
): Promise<Transfer> {
  const { files, disk, checksums, tables } = context;
  const source = requireSubject(await find(context, from), options.precondition);
  const expected = await chooseDestination(context, verb, source, to, options);
  const temp = tempLocation(context);
  const leftovers: (string | null)[] = [temp];
  try {
    const copied = await copyOut(context, source, temp, options.isShallow);
    for (const { sourcePath, stamp } of isTaken(expected) ? copied : []) {
      if (stamp) await files.flush(rebase(sourcePath, source.path, temp));
    }
    return await context.lock.runExclusive(async () => {
      if (verb === 'move') {
        const current = requireSubject(await findLocked(context, from), options.precondition);
        if (!sameStamp(current, source)) {
          throw new AppError('failed', `${source.path} changed during the move`);
        }
        await files.setModified(temp, source.modifiedMs);
      }
      const chosen = await chooseDestination(context, verb, source, to, options);
      const { destination, leftover } = await makeWay(context, source, chosen);
      leftovers.push(leftover);
      if (source.isFolder) await disk.bringIn(temp, destination.path, true);
      else await placeFile(context, { location: temp, sha256: copied[0]?.sha256 }, destination);

      for (const { sourcePath, stamp, sha256 } of copied) {
        const path = rebase(sourcePath, source.path, destination.path);
        if (source.isFolder && stamp) checksums.record(path, stamp, sha256);
        setProperties(context, path, tables.properties.get(sourcePath)?.values ?? {});
      }
      await tables.saveUserData();
      if (verb === 'move')
        leftovers.push(await detach(context, await lookUp(context, source.path)));
      return { path: destination.path, replaced: isTaken(chosen) };
    });
  } finally {
    for (const location of leftovers) if (location) await discard(context, location);
    void context.survey.hashQuietly();
  }
}
