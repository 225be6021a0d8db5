import { nameOf } from '../../library/paths';
import type { SharedItem, SharedText } from '../types';
import { type ContentDetails, newTexts, sharedFile } from './items';
import { pathOfFileUri } from './privateStorage';

/** The parts of a SEND or SEND_MULTIPLE intent. */
export interface SendIntent {
  type: string | null;
  subject: string | null;
  texts: string[];
  streams: string[];
  /** The system copies the extras here, and some apps use nothing else. */
  clipTexts: string[];
  clipUris: string[];
}

type Describe = (uri: string) => Promise<ContentDetails>;

const WEB_LINK = /^https?:\/\/\S+$/i;

export async function itemsOfIntent(intent: SendIntent, describe: Describe): Promise<SharedItem[]> {
  const texts = (intent.texts.length > 0 ? intent.texts : intent.clipTexts).filter(Boolean);
  const uris = [...new Set([...intent.streams, ...intent.clipUris])];
  const offered = await Promise.all(uris.map((uri) => itemOfUri(uri, intent.type, describe)));

  // Browsers attach the page's icon to a link, only for the system's Share menu to show.
  const isTextShare =
    intent.type === 'text/plain' && intent.streams.length === 0 && texts.length > 0;
  const streams = offered.filter((item) => !(isTextShare && item.kind === 'image'));

  // Beside files, a subject is the sender's boilerplate for e-mail, and text is a caption.
  if (streams.length > 0) return [...streams, ...newTexts(texts, streams)];
  return withSubject(intent.subject, texts);
}

async function itemOfUri(
  uri: string,
  type: string | null,
  describe: Describe,
): Promise<SharedItem> {
  if (WEB_LINK.test(uri)) return { kind: 'url', text: uri };
  const path = uri.startsWith('/') ? uri : pathOfFileUri(uri);
  if (path !== null) {
    const fileUri =
      uri === path ? `file://${encodeURI(path).replace(/[?#]/g, encodeURIComponent)}` : uri;
    return sharedFile(fileUri, { name: nameOf(path), mimeType: type });
  }
  const details = await describe(uri).catch((): ContentDetails => ({}));
  return sharedFile(uri, { ...details, mimeType: details.mimeType ?? type });
}

/** A note's title heads its text. A link file has no room for one, so there it is an item of its own. */
function withSubject(subject: string | null, texts: string[]): SharedText[] {
  const items = texts.map((text): SharedText => ({ kind: 'text', text }));
  const titles = newTexts([subject], items);
  const [title] = titles;
  const [body] = texts;
  return title && body && texts.length === 1 && !WEB_LINK.test(body.trim())
    ? [{ kind: 'text', text: `${title.text}\n\n${body}` }]
    : [...items, ...titles];
}
