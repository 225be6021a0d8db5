import { AppError, hasCode } from '../errors';
import type { FileReader } from '../ports';
import { aliasEntry, originalOf } from './aliases';
import { repairAliases } from './aliasRepair';
import type { Copy } from './checksums';
import type { Context } from './context';
import { entryOf, lookUp, notFound, type Place } from './lookup';
import { foldName } from './names';
import { childPath, isHidden, nameOf, ROOT } from './paths';
import { type Alias, sameStamp } from './tables';
import type { Entry } from './types';

export interface Found extends Place {
  entry: Entry | null;
  /** The real file behind a file or an alias. */
  source: Copy | null;
}

const READ_ATTEMPTS = 3;

function describeReal({ path, stat, alias, parent }: Place): Found {
  const source = stat?.kind === 'file' ? { path, stat } : null;
  return { path, stat, alias, parent, entry: stat && entryOf(path, stat), source };
}

async function describe(context: Context, place: Place): Promise<Found> {
  const found = describeReal(place);
  if (!place.alias) return found;
  found.source = await originalOf(context, place.alias).catch(() => null);
  found.entry = found.source && aliasEntry(place.alias, found.source.path);
  return found;
}

/** What is at a path, for a caller that holds the lock. */
export async function findLocked(context: Context, path: string): Promise<Found> {
  const place = await lookUp(context, path);
  if (!place.alias) return describeReal(place);
  const found = await describe(context, place);
  if (found.entry) return found;
  await repairAliases(context, [place.alias]);
  return describe(context, await lookUp(context, path));
}

/** What is at a path. It takes the lock only when an alias needs repair. */
export async function find(context: Context, path: string): Promise<Found> {
  const place = await lookUp(context, path);
  if (!place.alias) return describeReal(place);
  const found = await describe(context, place);
  return found.entry ? found : context.lock.runExclusive(() => findLocked(context, path));
}

/** Like `find`, for a file whose bytes are about to be read. */
export async function findBytes(
  context: Context,
  path: string,
): Promise<{ entry: Entry; source: Copy; alias?: Alias }> {
  let found = await find(context, path);
  if (found.source?.stat.isEvicted) {
    // Hashing fetches the file, and shows whether it still is what an alias stands for.
    const fetched = await context.checksums.measure(found.source.path);
    if (fetched) context.checksums.record(fetched.path, fetched.stat, fetched.sha256);
    found = await find(context, path);
  }
  const { entry, source } = found;
  if (!entry) throw notFound(found.path);
  if (!source) throw new AppError('is-a-folder', `${entry.path} is a folder`);
  return { entry, source, alias: found.alias };
}

export async function openFile(
  context: Context,
  path: string,
): Promise<{ entry: Entry; reader: FileReader }> {
  const { files, disk } = context;
  const attempt = async ({ entry, source }: Pick<Found, 'entry' | 'source'>) => {
    if (!entry || !source) throw notFound(path);
    const reader = await files.openRead(disk.locate(source.path)).catch((error: unknown) => {
      if (hasCode(error, 'not-found')) return null;
      throw error;
    });
    const now = await disk.stat(source.path).catch(() => null);
    if (reader && now && sameStamp(now, source.stat)) return { entry, reader };
    await reader?.close();
    return null;
  };
  context.survey.noteUse();
  let opened = await attempt(await findBytes(context, path));
  // The file was replaced just then. Under the lock, only an outside program can do that again.
  for (let tries = 1; !opened && tries < READ_ATTEMPTS; tries += 1) {
    opened = await context.lock.runExclusive(async () => attempt(await findLocked(context, path)));
  }
  if (!opened) throw new AppError('failed', `${path} keeps changing`);
  return opened;
}

async function readFolder(context: Context, folder: string) {
  const { disk, tables } = context;
  const aliasesBefore = tables.aliases.inFolder(folder);
  const entries: Entry[] = [];
  for (const child of await disk.list(folder)) {
    if (child.kind === 'other') continue;
    entries.push(entryOf(childPath(folder, child.name), child, child.name));
  }
  const aliases = new Set([...aliasesBefore, ...tables.aliases.inFolder(folder)]);
  const realNames = new Set(aliases.size > 0 ? entries.map(({ name }) => foldName(name)) : []);
  const orphans: Alias[] = [];
  for (const alias of aliases) {
    if (realNames.has(foldName(nameOf(alias.path)))) continue;
    const original = await originalOf(context, alias).catch(() => null);
    if (original) entries.push(aliasEntry(alias, original.path));
    else orphans.push(alias);
  }
  return { entries, orphans };
}

export async function listFolder(context: Context, path: string): Promise<Entry[]> {
  const { entry, path: folder } = await find(context, path);
  if (!entry) throw notFound(folder);
  if (!entry.isFolder) throw new AppError('not-a-folder', `${folder} is not a folder`);
  const { entries, orphans } = await readFolder(context, folder);
  if (orphans.length === 0) return entries;
  await context.lock.runExclusive(() => repairAliases(context, orphans));
  return (await readFolder(context, folder)).entries;
}

export async function visibleFolders({ disk }: Context): Promise<string[]> {
  const folders = [ROOT];
  // The loop reaches the folders that it appends.
  for (const folder of folders) {
    const names = await disk.namesIn(folder).catch(() => null);
    for (const name of names?.subfolders ?? []) {
      const path = childPath(folder, name);
      if (!isHidden(path)) folders.push(path);
    }
  }
  return folders.slice(1);
}
