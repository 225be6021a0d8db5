import { asBuffer } from './bytes';
import { HttpError } from './errors';
import { MAX_HEAD_BYTES } from './limits';
import type { ParsedHead } from './readHead';
import type { ByteStream } from './types';
import type { Wire } from './Wire';

const LINE_FEED = 0x0a;
const CHUNK_SIZE = /^0*([\da-f]{1,13})[ \t]*(?:;.*)?$/i;

const badChunk = () => new HttpError(400, 'The chunked body is malformed');

async function readMore(wire: Wire): Promise<Uint8Array> {
  const chunk = await wire.read();
  if (!chunk) throw new HttpError(400, 'The body ended early');
  return chunk;
}

function sizedBody(wire: Wire, length: number): ByteStream {
  let remaining = length;
  return {
    length,
    async read() {
      if (remaining === 0) return null;
      const chunk = await readMore(wire);
      wire.putBack(chunk, remaining);
      const piece = chunk.length > remaining ? chunk.subarray(0, remaining) : chunk;
      remaining -= piece.length;
      return piece;
    },
  };
}

async function readLine(wire: Wire, limit: number): Promise<string> {
  let line = '';
  for (;;) {
    const chunk = await readMore(wire);
    const end = chunk.indexOf(LINE_FEED);
    const length = end < 0 ? chunk.length : end;
    if (line.length + length > limit) throw badChunk();
    line += asBuffer(chunk).toString('latin1', 0, length);
    if (end < 0) continue;
    if (!line.endsWith('\r')) throw badChunk();
    wire.putBack(chunk, end + 1);
    return line.slice(0, -1);
  }
}

async function skipTrailers(wire: Wire): Promise<void> {
  let room = MAX_HEAD_BYTES;
  for (let line; (line = await readLine(wire, room));) room -= line.length;
}

/**
 * RFC 9112 section 7.1. The head's parser is not used here: it reads "0x10" or "0junk" as a size,
 * which could pass a cut upload as whole, and it buffers a size line without limit.
 */
function chunkedBody(wire: Wire): ByteStream {
  let current: ByteStream | null = null;
  return {
    length: null,
    async read() {
      if (current) {
        const piece = await current.read();
        if (piece) return piece;
        await readLine(wire, '\r'.length);
      }
      const digits = CHUNK_SIZE.exec(await readLine(wire, MAX_HEAD_BYTES))?.[1];
      if (digits === undefined) throw badChunk();
      current = sizedBody(wire, parseInt(digits, 16));
      if (current.length === 0) await skipTrailers(wire);
      return current.read();
    },
  };
}

/** A byte count from a header, or null when it is absent. */
export function parseLength(value: string | undefined): number | null {
  if (value === undefined) return null;
  if (!/^\d+$/.test(value) || !Number.isSafeInteger(Number(value))) {
    throw new HttpError(400, 'The length of the body is not a valid number');
  }
  return Number(value);
}

/** The body that follows a head. It must not be read again after its end or a failure. */
export function frameBody(wire: Wire, { headers, isHttp10 }: ParsedHead): ByteStream {
  const encoding = headers.get('transfer-encoding');
  const length = parseLength(headers.get('content-length'));
  if (encoding === undefined) return sizedBody(wire, length ?? 0);
  if (length !== null || isHttp10 || encoding.toLowerCase() !== 'chunked') {
    throw new HttpError(400, 'A body needs either Content-Length or Transfer-Encoding: chunked');
  }
  return chunkedBody(wire);
}
