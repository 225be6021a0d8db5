import { lightFormat } from 'date-fns/lightFormat';
import { filetypemime } from 'magic-bytes.js';
import mime from 'mime';

import { UNKNOWN_TYPE } from '../library/mimeTypes';
import { repairName, splitExtension } from '../library/names';
import type { JobItem } from './job';

export interface ChosenName {
  name: string;
  isUnnamed: boolean;
}

/** How much of a file's start is enough to tell its type. */
export const SIGNATURE_BYTES = 64;

function withExtension(stem: string, extension: string): string {
  const name = stem.toLowerCase().endsWith(extension) ? stem : stem + extension;
  return repairName(name) ?? name;
}

/** Apps label pictures carelessly, so content decides for those. Documents share signatures, so the label does. */
function typeOf(item: JobItem, start: Uint8Array): string | undefined {
  const bySignature = filetypemime(start);
  const labelled = item.mimeType && mime.getExtension(item.mimeType) ? item.mimeType : undefined;
  const declared = labelled === UNKNOWN_TYPE ? undefined : labelled;
  const picture = bySignature.find((type) => type.startsWith('image/'));
  if (item.kind === 'image') return picture ?? declared;
  return declared ?? picture ?? bySignature.at(-1);
}

function extensionOf(type: string | undefined, start: Uint8Array): string {
  // The signature library calls every HEIF file image/heif, but the iPhone's own end in .heic.
  const isHeic =
    type === 'image/heif' && new TextDecoder().decode(start.subarray(8, 12)) === 'heic';
  const extension = type === 'video/quicktime' ? 'mov' : type && mime.getExtension(type);
  return isHeic ? '.heic' : extension ? `.${extension}` : '';
}

/** The name that an item asks for, before any suffix. `readStart` is called only when needed. */
export async function chooseName(
  item: JobItem,
  receivedMs: number,
  readStart: () => Promise<Uint8Array>,
): Promise<ChosenName> {
  const given = repairName(item.suggestedName ?? '');
  const label = repairName(item.label ?? '');
  const minute = () => lightFormat(receivedMs, 'yyyy-MM-dd HHmm');
  if (item.kind === 'url') {
    const stem = given ?? `${label ?? 'Link'} ${minute()}`;
    return { name: withExtension(stem, '.webloc'), isUnnamed: false };
  }
  if (item.kind === 'text') {
    const name = given ? withExtension(given, '.txt') : `${label ?? `Text ${minute()}`}.txt`;
    return { name, isUnnamed: false };
  }
  // Galleries offer names like "1000012345", which no viewer would open as they are.
  if (given && (item.kind === 'file' || splitExtension(given).extension !== '')) {
    return { name: given, isUnnamed: false };
  }
  const start = await readStart();
  const type = typeOf(item, start);
  const extension = extensionOf(type, start);
  if (given) return { name: withExtension(given, extension), isUnnamed: false };
  const family = item.kind === 'file' ? type?.split('/')[0] : item.kind;
  const prefix = family === 'image' ? 'IMG' : family === 'video' ? 'VID' : 'File';
  const second = lightFormat(receivedMs, 'yyyyMMdd_HHmmss');
  return { name: `${prefix}_${second}${extension}`, isUnnamed: true };
}
