import { requireNativeModule } from 'expo';
import type * as Crypto from 'expo-crypto';

import type { RandomPort } from '../../core/ports';

// The native module itself: expo-crypto's wrapper would bring AES into the share extension.
const crypto =
  requireNativeModule<Pick<typeof Crypto, 'getRandomValues' | 'randomUUID'>>('ExpoCrypto');

export const random: RandomPort = {
  bytes(count) {
    const bytes = new Uint8Array(count);
    crypto.getRandomValues(bytes);
    return bytes;
  },
  uuid: () => crypto.randomUUID(),
};
