import { CaptureNative } from './native/captureNative';
import { FileSystem } from './native/fileLibraries';
import {
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoKeepAwake,
  ExpoSecureStore,
  ExpoSharing,
} from './native/services';

// Stands in for `expo` and `expo-modules-core`.

const MODULES = {
  CaptureNative,
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoKeepAwake,
  ExpoSecureStore,
  ExpoSharing,
  FileSystem,
};

export function requireNativeModule(name: string) {
  if (!(name in MODULES)) throw new Error(`Cannot find native module '${name}'`);
  return MODULES[name];
}

export class UnavailabilityError extends Error {}
