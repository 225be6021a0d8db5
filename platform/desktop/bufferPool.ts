// A download reads each chunk into memory that the socket gives back once it is sent. Fresh memory
// for each chunk costs as much in page faults as the reading and sending together.

const POOLED_BYTES = 1024 * 1024;
const MAX_IDLE = 8;

const idle: Buffer[] = [];
const lent = new WeakSet<Uint8Array>();

export function borrowBuffer(size: number): Buffer {
  if (size !== POOLED_BYTES) return Buffer.allocUnsafe(size);
  const buffer = idle.pop() ?? Buffer.allocUnsafeSlow(size);
  lent.add(buffer);
  return buffer;
}

/** Gives the function that hands a borrowed buffer back. Anything else, a part of one too, has none. */
export function returnerOf(bytes: Uint8Array): (() => void) | undefined {
  if (!lent.delete(bytes)) return undefined;
  return () => {
    if (idle.length < MAX_IDLE) idle.push(bytes as Buffer);
  };
}
