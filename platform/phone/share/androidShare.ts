import { itemsOfIntent } from '../../../core/capture/offers/androidIntent';
import type { Share } from '../../../core/capture/types';
import { androidNative, native } from '../../../modules/capture-native';
import { createUriCopier } from './copyUri';

/** Null when the share's activity has already finished. */
export async function receiveAndroidShare(shareId: string): Promise<Share | null> {
  const intent = await androidNative.describeIntent(shareId);
  if (!intent) return null;
  return {
    source: 'share',
    items: await itemsOfIntent(intent, (uri) => androidNative.describeContent(uri)),
    copy: createUriCopier(),
    removeOnDismiss: (path) => native.removeOnDismiss(shareId, path),
  };
}
