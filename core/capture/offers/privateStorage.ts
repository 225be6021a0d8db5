import { AppError } from '../../errors';
import { isWithin, normalizePath } from '../../library/paths';

export const PRIVATE_STORAGE = "Items in Share Capture's own private storage cannot be saved";

const FILE_URI = /^file:(?:\/\/[^/]*)?(\/[^?#]*)/i;

/** Null for any other kind of URI. */
export function pathOfFileUri(uri: string): string | null {
  const encoded = FILE_URI.exec(uri)?.[1];
  if (encoded === undefined) return null;
  try {
    return decodeURIComponent(encoded);
  } catch {
    // Some apps put a bare path after "file://", percent signs and all.
    return encoded;
  }
}

/** Another app must not make this one copy its own settings or jobs into the open. */
export function requireForeignUri(uri: string, privateFolders: string[]): void {
  if (uri.startsWith('content://')) return;
  const path = pathOfFileUri(uri);
  if (path === null) throw new AppError('invalid-input', 'The item is not a file that can be read');
  if (privateFolders.some((folder) => isWithin(normalizePath(path), folder))) {
    throw new AppError('forbidden', PRIVATE_STORAGE);
  }
}
