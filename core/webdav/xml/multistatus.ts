import { statusLine } from '../../http/statusText';

/** Wraps properties that share a status. Gives nothing for none. */
export function propstat(status: number): (properties: string) => string {
  const ending = `</D:prop><D:status>${statusLine(status)}</D:status></D:propstat>`;
  return (properties) => properties && `<D:propstat><D:prop>${properties}${ending}`;
}

export function responseXml(href: string, propstats: string): string {
  return `<D:response><D:href>${href}</D:href>${propstats}</D:response>`;
}
