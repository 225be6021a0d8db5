import type { FileReader, FileWriter } from '../../../core/ports';
import { native } from '../../../modules/capture-native';
import { yieldIfDue } from '../clock';
import { guarded } from '../nativeErrors';
import { expoFile } from './expoFileSystem';

const BATCH_BYTES = 1024 * 1024;

export function openReader(path: string): FileReader {
  const handle = expoFile(path).open('r');
  return {
    read: guarded(async (position, length) => {
      await yieldIfDue();
      handle.offset = position;
      return handle.readBytes(length);
    }),
    close: guarded(() => handle.close()),
  };
}

/** Socket reads are 16 KiB, and each native write has a fixed cost, so they go to disk in batches. */
export function openWriter(path: string, hash: (path: string) => Promise<string>): FileWriter {
  native.createFile(path);
  const handle = expoFile(path).open('w');
  let batch = new Uint8Array(0);
  let filled = 0;

  function writeBatch() {
    if (filled > 0) handle.writeBytes(batch.subarray(0, filled));
    filled = 0;
  }

  return {
    write: guarded((bytes) => {
      const isFull = filled + bytes.length > batch.length;
      if (isFull) writeBatch();
      // The batch doubles up to its full size, so that a small file never costs a megabyte.
      if (isFull && batch.length < Math.max(bytes.length, BATCH_BYTES)) {
        batch = new Uint8Array(Math.max(bytes.length, Math.min(2 * batch.length, BATCH_BYTES)));
      }
      batch.set(bytes, filled);
      filled += bytes.length;
      return isFull ? yieldIfDue() : undefined;
    }),
    finish: guarded(() => {
      try {
        writeBatch();
      } finally {
        handle.close();
      }
      return hash(path);
    }),
    abort: () => guarded(() => handle.close())().catch(() => {}),
  };
}
