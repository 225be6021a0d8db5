import { openApp } from '../../core/app/openApp';
import type { App } from '../../core/app/types';
import { guarded } from './nativeErrors';
import { createPhonePorts, type PhonePorts } from './ports';

let ports: PhonePorts | undefined;
let opening: Promise<{ app: App; ports: PhonePorts }> | undefined;

const open = guarded(async () => {
  ports ??= createPhonePorts();
  return { app: await openApp(ports), ports };
});

/** The screens and Android's sheet share one runtime, and only one app may write the library. */
export function runningApp(): Promise<{ app: App; ports: PhonePorts }> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
