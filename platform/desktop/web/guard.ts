import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

/** Keeps other sites and other users of this computer away from the app's port. */
export class Guard {
  readonly token = randomBytes(24).toString('base64url');

  constructor(readonly origin: string) {}

  /** Null when the request names another host or comes from another site. */
  urlOf({ headers, url = '' }: IncomingMessage): URL | null {
    const isOwn =
      `http://${headers.host}` === this.origin && (headers.origin ?? this.origin) === this.origin;
    return isOwn && url.startsWith('/') ? new URL(this.origin + url) : null;
  }

  hasToken(url: URL): boolean {
    const given = Buffer.from(url.searchParams.get('token') ?? '');
    const token = Buffer.from(this.token);
    return given.length === token.length && timingSafeEqual(given, token);
  }
}
