import { hasCode } from '../errors';
import { adopt, dropAliases, firstStanding, isStanding, originalOf, spareOf } from './aliases';
import { type Context, discard, tempLocation } from './context';
import { isTaken, lookUp } from './lookup';
import type { Alias } from './tables';

// What happens to aliases when files change behind our back. Callers hold the library's lock.

const NAMES_IN_NOTICE = 3;

function listed(aliases: Alias[]): string {
  const paths = aliases.slice(0, NAMES_IN_NOTICE).map((alias) => alias.path);
  const more = aliases.length - paths.length;
  return paths.join(', ') + (more > 0 ? ` and ${more} more` : '');
}

async function restoreFromSpare(context: Context, alias: Alias): Promise<boolean> {
  const { files, disk, tables } = context;
  const spare = spareOf(context, alias);
  if (!(await files.stat(spare)) || (await files.hash(spare)) !== alias.sha256) return false;
  const heir = await firstStanding(context, tables.aliases.withKey(alias.sha256));
  if (!heir) return false;
  // A copy, where there is room: a hard link may share its bytes with a file outside the library.
  const temp = tempLocation(context);
  try {
    await files.copy(spare, temp);
    await files.flush(temp);
    await disk.bringIn(temp, heir.path, false);
  } catch (error) {
    await discard(context, temp);
    if (!hasCode(error, 'no-space')) throw error;
    await disk.bringIn(spare, heir.path, false);
  }
  await adopt(context, heir);
  return true;
}

/**
 * Finds the content of aliases whose original has gone: elsewhere in the library, or in its spare.
 * An alias is dropped only when it is certain that neither has it.
 */
export async function repairAliases(context: Context, suspects: Alias[]): Promise<void> {
  let scanned: Promise<boolean> | undefined;
  const lost: Alias[] = [];
  for (const alias of suspects) {
    if (context.tables.aliases.get(alias.path) !== alias) continue;
    let isCertain = true;
    const find = () =>
      originalOf(context, alias).catch(() => {
        isCertain = false;
        return null;
      });
    if (await find()) continue;
    if (!(await (scanned ??= context.survey.scan()))) isCertain = false;
    if ((await find()) || (await restoreFromSpare(context, alias))) continue;
    if (isCertain) lost.push(alias);
  }
  await dropAliases(context, lost);
  if (lost.length > 0) {
    context.events.onNotice(
      `Removed ${listed(lost)}: the file that held the content was deleted or changed outside the app.`,
    );
  }
}

/** Checks every alias, property and spare against the disk. */
export async function sweep(context: Context, { keepSpares }: { keepSpares: boolean }) {
  const { files, tables } = context;
  const overtaken: Alias[] = [];
  const homeless: Alias[] = [];
  for (const alias of tables.aliases.all()) {
    if (await isStanding(context, alias)) continue;
    const place = await lookUp(context, alias.path).catch(() => null);
    (place?.parent === 'folder' ? overtaken : homeless).push(alias);
  }
  await dropAliases(context, [...overtaken, ...homeless]);
  if (homeless.length > 0) {
    context.events.onNotice(
      `Removed the “Already saved” entry for ${listed(homeless)}: its folder is no longer there.`,
    );
  }
  await repairAliases(context, tables.aliases.all());

  for (const { path } of tables.properties.all()) {
    const place = await lookUp(context, path).catch(() => null);
    if (place && !isTaken(place)) tables.properties.delete(path);
  }
  await tables.saveUserData();
  if (keepSpares) return;
  for (const { name } of await files.list(context.sparesFolder)) {
    if (!tables.aliases.hasKey(name)) await discard(context, `${context.sparesFolder}/${name}`);
  }
}
