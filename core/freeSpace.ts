import { AppError, NOT_ENOUGH_STORAGE } from './errors';
import type { FilesPort } from './ports';

// Reported free space is approximate, and our own records need some too.
const MARGIN_BYTES = 2 * 1024 * 1024;

export async function requireSpace(files: FilesPort, folder: string, size: number): Promise<void> {
  if ((await files.freeSpace(folder)) < size + MARGIN_BYTES) {
    throw new AppError('no-space', NOT_ENOUGH_STORAGE);
  }
}
