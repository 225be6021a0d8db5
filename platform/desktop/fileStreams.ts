import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { promisify } from 'node:util';

import type { FileReader, FileWriter } from '../../core/ports';
import { borrowBuffer } from './bufferPool';
import { translating } from './systemErrors';

/** Up to this size a blocking call is quicker than a trip through the thread pool. */
export const BLOCKING_BYTES = 128 * 1024;
const CHUNK_BYTES = 1024 * 1024;

const readAsync = promisify(fs.read);
const writevAsync = promisify(fs.writev);

async function readInto(fd: number, buffer: Buffer, position: number): Promise<Buffer> {
  let filled = 0;
  while (filled < buffer.length) {
    const request = [fd, buffer, filled, buffer.length - filled, position + filled] as const;
    const count =
      buffer.length <= BLOCKING_BYTES
        ? fs.readSync(...request)
        : (await readAsync(...request)).bytesRead;
    if (count === 0) break;
    filled += count;
  }
  return filled === buffer.length ? buffer : buffer.subarray(0, filled);
}

export function openReader(path: string): FileReader {
  const fd = fs.openSync(path, fs.constants.O_RDONLY | fs.constants.O_NOFOLLOW);
  let reading: Promise<unknown> | undefined;
  let isClosed = false;
  return {
    read: translating((position, length) => {
      if (isClosed) throw new Error('The file is closed');
      const read = readInto(fd, borrowBuffer(length), position);
      reading = Promise.allSettled([reading, read]).then(() => undefined);
      return read;
    }),
    close: translating(async () => {
      if (isClosed) return;
      isClosed = true;
      // The number could be given to another file while a read still used it.
      await reading;
      fs.closeSync(fd);
    }),
  };
}

/** Reads one chunk while the one before is being hashed. */
export async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  const fd = fs.openSync(path, 'r');
  try {
    const chunkBytes = Math.min(CHUNK_BYTES, fs.fstatSync(fd).size + 1);
    let [front, back] = [Buffer.allocUnsafe(chunkBytes), Buffer.allocUnsafe(chunkBytes)];
    let chunk = await readInto(fd, front, 0);
    for (let position = chunk.length; chunk.length === chunkBytes; position += chunk.length) {
      const next = readInto(fd, back, position);
      hash.update(chunk);
      [front, back] = [back, front];
      chunk = await next;
    }
    return hash.update(chunk).digest('hex');
  } finally {
    fs.closeSync(fd);
  }
}

async function writeAll(fd: number, chunks: Uint8Array[], size: number): Promise<void> {
  const written =
    size <= BLOCKING_BYTES
      ? fs.writevSync(fd, chunks)
      : (await writevAsync(fd, chunks)).bytesWritten;
  // A short write means that the disk has just filled; writing the rest gives the reason.
  if (written < size) await writeAll(fd, [Buffer.concat(chunks).subarray(written)], size - written);
}

/** Hashes what arrives, and gathers it while the batch before is being written. */
export function openWriter(path: string): FileWriter {
  const fd = fs.openSync(path, 'wx');
  const hash = createHash('sha256');
  let gathered: Uint8Array[] = [];
  let gatheredBytes = 0;
  let writing: Promise<void> | undefined;
  let isClosed = false;

  const startWriting = async () => {
    if (writing) await writing;
    if (isClosed) throw new Error('The file is closed');
    writing = writeAll(fd, gathered, gatheredBytes);
    // The failure is reported by the next write, or by finish.
    writing.catch(() => undefined);
    gathered = [];
    gatheredBytes = 0;
  };
  const close = () => {
    if (!isClosed) fs.closeSync(fd);
    isClosed = true;
  };

  return {
    write: translating((bytes) => {
      hash.update(bytes);
      gathered.push(bytes);
      gatheredBytes += bytes.length;
      return gatheredBytes >= CHUNK_BYTES ? startWriting() : undefined;
    }),
    finish: translating(async () => {
      try {
        if (gatheredBytes > 0) await startWriting();
        await writing;
      } finally {
        close();
      }
      return hash.digest('hex');
    }),
    async abort() {
      if (isClosed) return;
      isClosed = true;
      await writing?.catch(() => undefined);
      fs.close(fd, () => undefined);
    },
  };
}
