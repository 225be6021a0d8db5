import { requireForeignUri } from '../../../core/capture/offers/privateStorage';
import { native } from '../../../modules/capture-native';
import { guarded } from '../nativeErrors';

/** Native code checks again what the URI really leads to, once it is open. */
export function createUriCopier(): (uri: string, destination: string) => Promise<void> {
  const privateFolders = native.folders().private;
  return guarded((uri, destination) => {
    requireForeignUri(uri, privateFolders);
    return native.copyUri(uri, destination);
  });
}
