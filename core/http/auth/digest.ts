import { Buffer } from 'buffer';
import { md5 } from 'js-md5';

import { readablePath } from '../target';
import type { RequestHead } from '../types';
import { isSameSecret } from './sameSecret';

// Sticky, so that a hostile header is scanned once.
const PARAMETER = /[\s,]*([\w*-]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,"]*))/y;

/** Every part holds one character for each byte. */
export const digestOf = (...parts: string[]): string => md5(Buffer.from(parts.join(':'), 'latin1'));

function parseParameters(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  PARAMETER.lastIndex = 0;
  for (let match; (match = PARAMETER.exec(text));) {
    const [, name = '', quoted, bare = ''] = match;
    parameters.set(name.toLowerCase(), quoted?.replace(/\\(.)/g, '$1') ?? bare);
  }
  return parameters;
}

/**
 * RFC 7616 with MD5 and qop=auth, which Windows needs. Gives the nonce and its count when the
 * answer is right for this very request. `secret` is the digest of user, realm and password.
 */
export function verifyDigest(
  answer: string,
  request: RequestHead,
  secret: string,
): { nonce: string; count: number } | null {
  const parameters = parseParameters(answer);
  const get = (name: string) => parameters.get(name) ?? '';
  const expected = digestOf(
    secret,
    get('nonce'),
    get('nc'),
    get('cnonce'),
    'auth',
    digestOf(request.method, get('uri')),
  );
  const isRight =
    isSameSecret(get('response').toLowerCase(), expected) &&
    /^[\da-f]{1,8}$/i.test(get('nc')) &&
    readablePath(get('uri')) === readablePath(request.target);
  return isRight ? { nonce: get('nonce'), count: parseInt(get('nc'), 16) } : null;
}
