import { AppError } from '../errors';
import type { Context } from './context';
import { freePath, isTaken, lookUp, notFound, type Place, requireCreatable } from './lookup';
import { NAME_TAKEN } from './names';
import { childPath, isWithin, nameOf, normalizePath, parentOf, ROOT } from './paths';
import { requirePrecondition } from './placing';
import type { Found } from './reading';
import type { Entry, Precondition, TransferOptions } from './types';

/** The entry that an operation acts on, which is never the root. */
export function requireSubject(found: Found, precondition?: Precondition): Entry {
  if (found.path === ROOT) throw new AppError('forbidden', 'The top folder cannot be changed');
  if (!found.entry) throw notFound(found.path);
  requirePrecondition(found.entry, precondition);
  return found.entry;
}

/** Where a move or copy lands. The place is taken only if it is to be replaced. */
export async function chooseDestination(
  context: Context,
  verb: 'move' | 'copy',
  source: Entry,
  to: string,
  { onConflict = 'refuse' }: TransferOptions,
): Promise<Place> {
  const place = await lookUp(context, to);
  if (place.path === ROOT) throw new AppError('forbidden', 'The top folder cannot be replaced');
  const folder = parentOf(place.path);
  const name = nameOf(normalizePath(to));
  if (source.isFolder && isWithin(folder, source.path)) {
    throw new AppError('into-itself', `A folder cannot ${verb} into itself`);
  }
  const respelled: Place = { path: childPath(folder, name), stat: null, parent: place.parent };
  const onlyRespells = verb === 'move' && place.path === source.path && name !== source.name;
  if (!isTaken(place) || onlyRespells) {
    requireCreatable(respelled);
    return respelled;
  }
  if (onConflict === 'suffix') {
    const path = await freePath(context, folder, name, { isFolder: source.isFolder });
    return { ...respelled, path };
  }
  if (place.path === source.path) {
    throw new AppError('forbidden', 'The source and the destination are the same');
  }
  if (onConflict === 'refuse') throw new AppError('exists', NAME_TAKEN);
  if (isWithin(source.path, place.path)) {
    throw new AppError('into-itself', 'An item cannot replace the folder that holds it');
  }
  return place;
}
