import { httpDate, isoDate } from '../http/dates';
import { mimeTypeOf } from '../library/mimeTypes';
import type { Entry } from '../library/types';
import { etagOf } from './entries';
import type { XmlName } from './xml/element';
import { escapeXml } from './xml/writeXml';

/** The whole element, or nothing when the entry has no such property. */
export type LiveProperty = (entry: Entry) => string;

const lockEntry = (scope: string) =>
  `<D:lockentry><D:lockscope><D:${scope}/></D:lockscope><D:locktype><D:write/></D:locktype></D:lockentry>`;
const SUPPORTED_LOCKS = `<D:supportedlock>${lockEntry('exclusive')}${lockEntry('shared')}</D:supportedlock>`;

/** By name in the DAV namespace. Quota properties stay out: they stall Finder's mount. */
export const LIVE_PROPERTIES: ReadonlyMap<string, LiveProperty> = new Map<string, LiveProperty>([
  [
    'resourcetype',
    ({ isFolder }) =>
      isFolder ? '<D:resourcetype><D:collection/></D:resourcetype>' : '<D:resourcetype/>',
  ],
  ['displayname', ({ name }) => `<D:displayname>${escapeXml(name)}</D:displayname>`],
  [
    'getcontentlength',
    ({ isFolder, size }) => (isFolder ? '' : `<D:getcontentlength>${size}</D:getcontentlength>`),
  ],
  [
    'getcontenttype',
    ({ isFolder, name }) =>
      isFolder ? '' : `<D:getcontenttype>${mimeTypeOf(name)}</D:getcontenttype>`,
  ],
  ['getetag', (entry) => `<D:getetag>${etagOf(entry)}</D:getetag>`],
  [
    'getlastmodified',
    ({ modifiedMs }) => `<D:getlastmodified>${httpDate(modifiedMs)}</D:getlastmodified>`,
  ],
  ['creationdate', ({ createdMs }) => `<D:creationdate>${isoDate(createdMs)}</D:creationdate>`],
  ['supportedlock', () => SUPPORTED_LOCKS],
  // A listed lock would make editors open the file read-only, and faked locks block no one.
  ['lockdiscovery', () => '<D:lockdiscovery/>'],
]);

/** A dead property is stored under this key, as its whole element. */
export function propertyKey({ namespace, name }: XmlName): string {
  return `{${namespace}}${name}`;
}

export function propertyName(key: string): XmlName {
  const end = key.lastIndexOf('}');
  return { namespace: key.slice(1, end), name: key.slice(end + 1) };
}
