import { boolean, is, string, type } from 'superstruct';

import { decodeRecord, encodeRecord } from '../records';
import { dropAliases } from './aliases';
import { type Context, discard } from './context';
import { makeWay, transferByCopy } from './copying';
import { chooseDestination, requireSubject } from './destination';
import { isTaken, lookUp, type Place } from './lookup';
import { foldName } from './names';
import { prepareSuccessor } from './placing';
import { findLocked } from './reading';
import type { Alias } from './tables';
import type { Entry, Transfer, TransferOptions } from './types';

const PendingMove = type({ from: string(), to: string(), isFolder: boolean() });
const PARTIAL_ENDING = /\.(file)?part$/i;

function pendingKey({ id }: Context): string {
  return `${id}.pending-move`;
}

function writePending(context: Context, move: typeof PendingMove.TYPE | null): Promise<void> {
  return context.keyValue.write(new Map([[pendingKey(context), move && encodeRecord(move)]]));
}

/** Carries aliases and properties after a rename that a kill cut them off from. */
export async function finishPendingMove(context: Context): Promise<void> {
  const text = (await context.keyValue.read(pendingKey(context))).get(pendingKey(context));
  if (text === undefined) return;
  const move = decodeRecord(text, (data) => is(data, PendingMove));
  const isOnDisk = async (path: string) => {
    const place = await lookUp(context, path).catch(() => null);
    return place?.path === path && place.stat !== null;
  };
  if (move && !(await isOnDisk(move.from)) && (await isOnDisk(move.to))) {
    context.tables.move(move.from, move.to, move.isFolder);
    await context.tables.saveUserData();
  }
  await writePending(context, null);
}

/** Clients upload as "name.part" and then drop the ending; a change of case is no new file either. */
function staysAlias(source: Entry, destination: Place): boolean {
  const to = foldName(destination.path);
  const from = foldName(source.path);
  return !isTaken(destination) && (from === to || from.replace(PARTIAL_ENDING, '') === to);
}

async function moveAlias(context: Context, alias: Alias, to: string): Promise<void> {
  const from = alias.path;
  context.tables.move(from, to, false);
  try {
    await context.tables.saveUserData();
  } catch (error) {
    context.tables.move(to, from, false);
    throw error;
  }
  context.events.onChange(false);
}

async function moveOnDisk(context: Context, source: Entry, destination: Place): Promise<void> {
  const { files, disk, checksums, tables } = context;
  const { path: from, isFolder } = source;
  const to = destination.path;
  if (isTaken(destination)) {
    const sha256 = checksums.known(from, source);
    await files.flush(disk.locate(from));
    checksums.record(
      from,
      await prepareSuccessor(context, disk.locate(from), destination, sha256),
      sha256,
    );
  }
  const carriesUserData = tables.hasUserData(from, isFolder);
  if (carriesUserData) await writePending(context, { from, to, isFolder });
  try {
    await disk.move(from, to, isFolder);
  } catch (error) {
    if (carriesUserData) await writePending(context, null);
    throw error;
  }
  const overtaken = destination.alias ? [destination.alias] : [];
  if (isTaken(destination)) tables.forget(to, false);
  tables.move(from, to, isFolder);
  if (isFolder) context.events.onFolderMoved(from, to);
  await dropAliases(context, overtaken);
  await tables.saveUserData();
  if (carriesUserData) await writePending(context, null);
}

export async function moveEntry(
  context: Context,
  from: string,
  to: string,
  options: TransferOptions,
): Promise<Transfer> {
  let leftover: string | null = null;
  const moved = await context.lock.runExclusive(async () => {
    const found = await findLocked(context, from);
    const source = requireSubject(found, options.precondition);
    const chosen = await chooseDestination(context, 'move', source, to, options);
    if (found.alias) {
      if (!staysAlias(source, chosen)) return null;
      await moveAlias(context, found.alias, chosen.path);
    } else {
      const way = await makeWay(context, source, chosen);
      leftover = way.leftover;
      await moveOnDisk(context, source, way.destination);
    }
    return { path: chosen.path, replaced: isTaken(chosen) };
  });
  if (leftover) await discard(context, leftover);
  return moved ?? transferByCopy(context, 'move', from, to, options);
}
