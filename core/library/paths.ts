import { AppError } from '../errors';

export const ROOT = '/';

// A backslash is an ordinary character in a name, but some hosts would split on it.
const PARENT_STEP = /(^|[/\\])\.\.([/\\]|$)/;

// Names that are neither empty nor only dots, with nothing in them that needs a closer look.
const PLAIN_PATH = /^(?:\/[^./\\\0][^/\\\0]*)+$/;

/** Refuses any spelling that could leave the root. */
export function normalizePath(path: string): string {
  if (PLAIN_PATH.test(path)) return path;
  if (PARENT_STEP.test(path) || path.includes('\0')) {
    throw new AppError('forbidden', 'That path is outside the library');
  }
  return (
    ROOT +
    path
      .split('/')
      .filter((name) => name !== '' && name !== '.')
      .join('/')
  );
}

/** The names along a library path. */
export function segmentsOf(path: string): string[] {
  const normal = normalizePath(path);
  const names = [];
  // Several times quicker than `split` on a string that was just built.
  for (let start = 1; start < normal.length;) {
    const slash = normal.indexOf('/', start);
    const end = slash < 0 ? normal.length : slash;
    names.push(normal.slice(start, end));
    start = end + 1;
  }
  return names;
}

export function childPath(folder: string, name: string): string {
  return folder === ROOT ? ROOT + name : `${folder}/${name}`;
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT;
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** True for `folder` itself and for everything below it. */
export function isWithin(path: string, folder: string): boolean {
  return (
    folder === ROOT || path === folder || (path.startsWith(folder) && path[folder.length] === '/')
  );
}

/** Where `path` is after `from`, which holds it, has moved to `to`. */
export function rebase(path: string, from: string, to: string): string {
  return to + path.slice(from.length);
}

/** The path and each folder above it, the root aside, from the top down. */
export function lineageOf(path: string): string[] {
  const segments = segmentsOf(path);
  return segments.map((_, depth) => ROOT + segments.slice(0, depth + 1).join('/'));
}

/** The app shows nothing named with a leading dot, nor anything inside such a folder. */
export function isHidden(path: string): boolean {
  return path.includes('/.');
}

/** A well-formed path that is not hidden. */
export const VISIBLE_PATH = /^\/$|^(\/[^./][^/]*)+$/;

const SCRATCH = /\/\.|\.sb-|\/~[^/]*$|\.tmp$/i;

/** Editors write such files on the way to a save, then rename or delete them. */
export function isScratch(path: string): boolean {
  return SCRATCH.test(path);
}
