import escapeHtml from 'escape-html';

import type { HttpResponse } from '../../http/types';
import { DAV, type XmlElement, type XmlName } from './element';

const XML_NAMESPACE = 'http://www.w3.org/XML/1998/namespace';
const NEEDS_CARE = /[^ !#-%(-;=?-\ud7ff]/;
const NOT_ALLOWED = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
// A parser would turn these into other white space.
const WHITE_SPACE = /[\t\n\r]/g;

/** For text and attributes. A character that XML cannot carry shows as U+FFFD. */
export function escapeXml(text: string): string {
  if (!NEEDS_CARE.test(text)) return text;
  return escapeHtml(text)
    .replace(NOT_ALLOWED, '\ufffd')
    .replace(WHITE_SPACE, (character) => `&#${character.charCodeAt(0)};`);
}

/** Every document here binds the prefix D; other namespaces are declared where they are used. */
function tagOf({ namespace, name }: XmlName): { tag: string; declaration: string } {
  if (namespace === DAV) return { tag: `D:${name}`, declaration: '' };
  if (namespace === XML_NAMESPACE) return { tag: `xml:${name}`, declaration: '' };
  return { tag: name, declaration: ` xmlns="${escapeXml(namespace)}"` };
}

function attributeXml({ namespace, name, value }: XmlElement['attributes'][0], index: number) {
  const pair = `${name}="${escapeXml(value)}"`;
  if (namespace === '') return ` ${pair}`;
  if (namespace === XML_NAMESPACE) return ` xml:${pair}`;
  return ` xmlns:a${index}="${escapeXml(namespace)}" a${index}:${pair}`;
}

export function emptyElementXml(name: XmlName): string {
  const { tag, declaration } = tagOf(name);
  return `<${tag}${declaration}/>`;
}

function nodeXml(node: XmlElement | string): string {
  if (typeof node === 'string') return escapeXml(node);
  const { tag, declaration } = tagOf(node);
  const attributes = node.attributes.map(attributeXml).join('');
  return `<${tag}${declaration}${attributes}>${node.children.map(nodeXml).join('')}</${tag}>`;
}

/** A client's element, so written that it means the same in any of our documents. */
export function elementXml(element: XmlElement): string {
  if (element.language === undefined) return nodeXml(element);
  const others = element.attributes.filter(
    ({ namespace, name }) => namespace !== XML_NAMESPACE || name !== 'lang',
  );
  const language = { namespace: XML_NAMESPACE, name: 'lang', value: element.language };
  return nodeXml({ ...element, attributes: [language, ...others] });
}

export function documentStart(rootName: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>\n<D:${rootName} xmlns:D="DAV:">`;
}

export function documentXml(rootName: string, content: string): string {
  return `${documentStart(rootName)}${content}</D:${rootName}>\n`;
}

export function xmlResponse(status: number, body: HttpResponse['body']): HttpResponse {
  return { status, headers: { 'Content-Type': 'application/xml; charset=utf-8' }, body };
}
