import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';

import { AppError, NOT_ENOUGH_STORAGE } from '../../../core/errors';

interface Upload {
  destination: string;
  written?: Promise<void>;
}

async function writeBody(request: IncomingMessage, destination: string): Promise<void> {
  const file = createWriteStream(destination, { flags: 'wx' });
  request.on('error', (error) => file.destroy(error)).pipe(file);
  try {
    await finished(file);
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).code === 'ENOSPC'
      ? new AppError('no-space', NOT_ENOUGH_STORAGE, { cause })
      : new AppError('failed', 'The file did not arrive whole', { cause });
  }
}

/** Streams dropped files from the page into a job. The page can send only what was asked for. */
export class Uploads {
  private readonly expected = new Map<string, Upload>();

  async pull(destination: string, askPage: (ticket: string) => Promise<void>): Promise<void> {
    const ticket = randomUUID();
    const upload: Upload = { destination };
    this.expected.set(ticket, upload);
    try {
      await askPage(ticket);
    } finally {
      this.expected.delete(ticket);
      // A failed write knows its cause better than the page does.
      await upload.written;
    }
    if (!upload.written) throw new AppError('failed', 'The browser did not send the file');
  }

  async receive(ticket: string, request: IncomingMessage, response: ServerResponse): Promise<void> {
    const upload = this.expected.get(ticket);
    if (!upload) throw new AppError('not-found', 'No such upload is expected');
    this.expected.delete(ticket);
    upload.written = writeBody(request, upload.destination);
    await upload.written;
    response.writeHead(204).end();
  }
}
