import type { ProcessPort } from '../../core/ports';
import { iosNative } from '../../modules/capture-native';
import { random } from './random';

/** The extension is a process of its own. */
export function createIosProcess(): ProcessPort {
  return { id: iosNative.announceProcess(), isAlive: (id) => iosNative.isProcessAlive(id) };
}

/** The sheet runs in the app's own runtime, so any other id is from a process that has died. */
export function createAndroidProcess(): ProcessPort {
  const ownId = random.uuid();
  return { id: ownId, isAlive: (id) => id === ownId };
}
