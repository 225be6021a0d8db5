import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import parseRange from 'range-parser';

/** Answers with a library file, or with the one range of it that a video player asks for. */
export async function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  { location, type }: { location: string; type: string },
): Promise<void> {
  const { size } = await stat(location);
  const ranges = parseRange(size, request.headers.range ?? '');
  if (ranges === -1) {
    response.writeHead(416, { 'Content-Range': `bytes */${size}` }).end();
    return;
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  response.writeHead(range ? 206 : 200, {
    'Content-Type': type,
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    // A stored page or SVG must never run as this origin. PDF viewers refuse to load in a sandbox.
    'Content-Security-Policy':
      type === 'application/pdf' ? "frame-ancestors 'self'" : "sandbox; default-src 'none'",
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${size}` }),
  });
  await pipeline(createReadStream(location, range), response);
}
