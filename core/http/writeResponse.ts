import { utf8 } from './bytes';
import { responseDate } from './dates';
import { statusLine } from './statusText';
import type { ByteStream, HttpResponse } from './types';
import type { Wire } from './Wire';

const LINE_END = utf8('\r\n');
const LAST_CHUNK = utf8('0\r\n\r\n');

export interface Delivery {
  nowMs: number;
  isLast: boolean;
  /** The answer to HEAD describes a body, but has none. */
  isHeadOnly?: boolean;
  /** Such a client knows no chunks, so closing the connection ends a body of unknown length. */
  isHttp10?: boolean;
}

function encodeHead({ status, headers }: HttpResponse, length: number | null, delivery: Delivery) {
  let head = `${statusLine(status)}\r\nDate: ${responseDate(delivery.nowMs)}\r\n`;
  for (const name in headers) {
    const value = headers[name];
    head += `${name}: ${Array.isArray(value) ? value.join(`\r\n${name}: `) : value}\r\n`;
  }
  if (length === null) {
    if (!delivery.isHttp10) head += 'Transfer-Encoding: chunked\r\n';
  } else if (status !== 204 && status !== 304) {
    head += `Content-Length: ${length}\r\n`;
  }
  return utf8(`${head}${delivery.isLast ? 'Connection: close\r\n' : ''}\r\n`);
}

async function writeStream(wire: Wire, head: Uint8Array, body: ByteStream, isChunked: boolean) {
  let unsent = [head];
  let piece = await body.read();
  while (piece && !wire.isClosed) {
    if (!isChunked) unsent.push(piece);
    else if (piece.length > 0)
      unsent.push(utf8(`${piece.length.toString(16)}\r\n`), piece, LINE_END);
    // The next piece is read while this one is on its way.
    [, piece] = await Promise.all([wire.write(...unsent), body.read()]);
    unsent = [];
  }
  if (isChunked) unsent.push(LAST_CHUNK);
  if (unsent.length > 0) await wire.write(...unsent);
}

/** Rejects when a streamed body fails, after which the connection is of no use. */
export async function writeResponse(
  wire: Wire,
  response: HttpResponse,
  delivery: Delivery,
): Promise<void> {
  const { body } = response;
  if (body === undefined) return wire.write(encodeHead(response, 0, delivery));
  if (typeof body === 'string') {
    const bytes = utf8(body);
    const head = encodeHead(response, bytes.length, delivery);
    return delivery.isHeadOnly ? wire.write(head) : wire.write(head, bytes);
  }
  try {
    const head = encodeHead(response, body.length, delivery);
    if (delivery.isHeadOnly) await wire.write(head);
    else await writeStream(wire, head, body, body.length === null && !delivery.isHttp10);
  } finally {
    await body.close?.();
  }
}
