import { lightFormat } from 'date-fns/lightFormat';
import escapeHtml from 'escape-html';
import { filesize } from 'filesize';

import type { HttpResponse } from '../../http/types';
import { foldName } from '../../library/names';
import { isHidden, lineageOf, nameOf, ROOT } from '../../library/paths';
import type { Entry } from '../../library/types';
import { existingEntry } from '../entries';
import type { Exchange } from '../exchange';
import { streamText } from '../streamText';
import { childHref, hrefOf } from '../urls';
import { SCRIPT } from './script';
import { STYLE } from './style';

const SYMBOLS = `<svg display="none">
<symbol id="folder" viewBox="0 0 24 24"><path fill="currentColor" d="M3 5h6l2 3h10v11H3z"/></symbol>
<symbol id="file" viewBox="0 0 24 24"><path d="M5 3h9l5 5v13H5zM14 3v5h5"/></symbol>
<symbol id="send" viewBox="0 0 24 24"><path d="M12 15V4M7 9l5-5 5 5M4 15v5h16v-5"/></symbol>
</svg>`;

const icon = (name: string) => `<svg aria-hidden="true"><use href="#${name}"/></svg>`;
const titleOf = (path: string) => escapeHtml(path === ROOT ? 'Files' : nameOf(path));

function breadcrumb(path: string): string {
  const crumbs = [ROOT, ...lineageOf(path)].map((folder) =>
    folder === path
      ? `<b aria-current="page">${titleOf(folder)}</b>`
      : `<a href="${hrefOf(folder, true)}">${titleOf(folder)}</a>`,
  );
  return `<nav aria-label="Folders">${crumbs.join('<span aria-hidden="true">›</span>')}</nav>`;
}

function row(entry: Entry, folderHref: string): string {
  const { isFolder, name, size, modifiedMs } = entry;
  return (
    `<li><a href="${folderHref}${childHref(entry)}"${isFolder ? '' : ' download'}>` +
    `${icon(isFolder ? 'folder' : 'file')}<bdi>${escapeHtml(name)}</bdi>` +
    `<small>${isFolder ? 'Folder' : filesize(size, { round: 1 })}</small>` +
    `<small>${lightFormat(modifiedMs, 'yyyy-MM-dd HH:mm')}</small></a></li>`
  );
}

/** Folders first, then by name, with "2" before "10". */
function inReadingOrder(entries: Entry[]): Entry[] {
  const keyOf = ({ isFolder, name }: Entry) =>
    (isFolder ? 'a' : 'b') + foldName(name).replace(/\d+/g, (digits) => digits.padStart(16, '0'));
  return entries
    .map((entry) => ({ entry, key: keyOf(entry) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ entry }) => entry);
}

function opening(path: string, nonce: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleOf(path)} – Share Capture</title><link rel="icon" href="data:,">
<style>${STYLE}</style></head>
<body data-folder="${hrefOf(path, true)}">${SYMBOLS}
<header><div><h1>Share Capture</h1><button id="upload">${icon('send')}Upload</button>
<input id="picker" type="file" multiple hidden></div></header>
<main>${breadcrumb(path)}<ul id="uploads" aria-label="Uploads" aria-live="polite"></ul>
<script nonce="${nonce}">${SCRIPT}</script><div id="files"><ul>`;
}

/** What a browser sees at a folder's address. It loads nothing from anywhere. */
export async function folderPage(exchange: Exchange): Promise<HttpResponse> {
  const { library, ports } = exchange;
  const { path } = await existingEntry(exchange);
  const entries = (await library.list(path)).filter(({ name }) => !isHidden(ROOT + name));
  const nonce = ports.random.uuid();
  const folderHref = hrefOf(path, true);
  const hint = `${entries.length === 0 ? 'Nothing here yet. ' : ''}Choose Upload, or drop files on this page.`;
  const page = {
    opening: opening(path, nonce),
    items: inReadingOrder(entries),
    render: (entry: Entry) => row(entry, folderHref),
    closing: `</ul><p>${hint}</p></div></main></body></html>\n`,
  };
  return {
    status: 200,
    headers: {
      'Content-Type': 'text/html; charset=utf-8',
      'Cache-Control': 'no-store',
      'Content-Security-Policy':
        `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline'; ` +
        "connect-src 'self'; img-src data:; base-uri 'none'; form-action 'none'",
    },
    body: streamText(page, ports.clock),
  };
}
