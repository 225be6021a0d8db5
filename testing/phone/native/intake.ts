import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import mime from 'mime';

import { device, nextTurn } from '../device';
import { errno, newOnDisk, takeSpace } from './storage';

/** What a sharing app puts behind one type or URI. An Error is a load that fails. */
export type Payload =
  { file: string } | { bytes: Uint8Array } | { url: string } | { text: string } | Error;

export interface FakeAttachment {
  suggestedName?: string;
  payloads: Record<string, Payload>;
}

const image = (mimeType: string, extension: string) => ({
  isImage: true,
  mimeType,
  extension,
  label: `${extension.toUpperCase()} image`,
});

const SYSTEM_TYPES = {
  'public.image': { isImage: true },
  'public.jpeg': image('image/jpeg', 'jpeg'),
  'public.png': image('image/png', 'png'),
  'public.heic': image('image/heic', 'heic'),
  'com.apple.quicktime-movie': {
    isMovie: true,
    mimeType: 'video/quicktime',
    extension: 'mov',
    label: 'QuickTime movie',
  },
  'com.adobe.pdf': { mimeType: 'application/pdf', extension: 'pdf', label: 'PDF document' },
  'public.plain-text': { mimeType: 'text/plain', extension: 'txt', label: 'text' },
  'public.rtf': { mimeType: 'text/rtf', extension: 'rtf', label: 'rich text (RTF)' },
  'public.vcard': { mimeType: 'text/vcard', extension: 'vcf', label: 'vCard' },
};

const shares = new Map<string, { items?: any[]; intent?: object; pathToRemove?: string }>();
const contents = new Map<string, { payload: Payload; details: object }>();

function open(share: object): string {
  const id = randomUUID();
  shares.set(id, share);
  return id;
}

export const offerToExtension = (
  items: { title?: string; text?: string; attachments: FakeAttachment[] }[],
) => open({ items });

export const sendIntent = (parts: object) =>
  open({
    intent: {
      type: null,
      subject: null,
      texts: [],
      streams: [],
      clipTexts: [],
      clipUris: [],
      ...parts,
    },
  });

/** Gives the `content://` URI of a provider's item. */
export function provide(
  payload: Payload,
  details: object = {},
  uri = `content://provider/${randomUUID()}`,
) {
  contents.set(uri, { payload, details: { name: null, size: null, mimeType: null, ...details } });
  return uri;
}

/** A swipe on iOS, a finished activity on Android. Grants to read end with it. */
export function dismiss(shareId: string) {
  const path = shares.get(shareId)?.pathToRemove;
  shares.delete(shareId);
  if (path) fs.rmSync(path, { recursive: true, force: true });
}

export async function copyNew(from: string, to: string) {
  if (!takeSpace(fs.statSync(from).size)) throw errno('ENOSPC');
  await fs.promises.copyFile(from, newOnDisk(to), fs.constants.COPYFILE_EXCL);
}

/** Gives the name of the source, if it has one. */
async function deliver(payload: Payload | undefined, to: string): Promise<string> {
  await nextTurn();
  if (!payload) throw errno('ENOENT');
  if (payload instanceof Error) throw payload;
  if ('file' in payload) {
    const real = fs.realpathSync(payload.file);
    if (device.folders.private.some((folder) => real.startsWith(`${folder}/`)))
      throw errno('EPRIVATE');
    await copyNew(real, to);
    return basename(payload.file);
  }
  if ('url' in payload) throw new Error('Nothing readable was handed over');
  const bytes = Buffer.from('bytes' in payload ? payload.bytes : payload.text);
  if (!takeSpace(bytes.length)) throw errno('ENOSPC');
  fs.writeFileSync(newOnDisk(to), bytes, { flag: 'wx' });
  return '';
}

const payloadOf = (shareId: string, index: number, type: string): Payload =>
  shares.get(shareId).items.flatMap((item) => item.attachments)[index].payloads[type];

export const sharedIntake = {
  async copyUri(uri: string, destination: string) {
    await deliver(
      uri.startsWith('file:') ? { file: fileURLToPath(uri) } : contents.get(uri)?.payload,
      destination,
    );
  },
  removeOnDismiss(shareId: string, path: string) {
    const share = shares.get(shareId);
    if (share) share.pathToRemove = path;
    else fs.rmSync(path, { recursive: true, force: true });
  },
  closeShare: async (shareId: string) => dismiss(shareId),
};

export const iosIntake = {
  describeItems: async (shareId: string) =>
    shares.get(shareId).items.map((item) => ({
      ...item,
      attachments: item.attachments.map(({ suggestedName, payloads }) => ({
        suggestedName,
        types: Object.keys(payloads).map((identifier) => ({
          identifier,
          ...SYSTEM_TYPES[identifier],
        })),
      })),
    })),
  async readAttachment(shareId: string, index: number, type: string) {
    const payload = payloadOf(shareId, index, type);
    if (payload instanceof Error) throw payload;
    if ('bytes' in payload) return { text: Buffer.from(payload.bytes).toString() };
    if (!('file' in payload)) return payload;
    return {
      url: pathToFileURL(payload.file).href,
      mimeType: mime.getType(payload.file) ?? undefined,
    };
  },
  // The system names a file that it had to write after the type.
  async copyAttachmentFile(shareId: string, index: number, type: string, to: string) {
    const { label, extension } = SYSTEM_TYPES[type] ?? {};
    return (
      (await deliver(payloadOf(shareId, index, type), to)) || (label ? `${label}.${extension}` : '')
    );
  },
  copyAttachmentObject: (shareId: string, index: number, type: string, to: string) =>
    deliver(payloadOf(shareId, index, type), to),
};

export const androidIntake = {
  describeIntent: async (shareId: string) => shares.get(shareId)?.intent ?? null,
  describeContent: async (uri: string) =>
    contents.get(uri)?.details ?? { name: null, size: null, mimeType: null },
};
