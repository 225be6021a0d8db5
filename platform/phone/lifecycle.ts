import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { LifecycleEvent, LifecyclePort } from '../../core/ports';
import { native } from '../../modules/capture-native';

// iOS grants about 30 s. Android names no limit, and freezes an idle process without warning.
const BACKGROUND_ALLOWANCE_MS = 25_000;
const AWAKE_TAG = 'webdav-server';

export function createLifecycle(): LifecyclePort {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  const emit = (event: LifecycleEvent) => listeners.forEach((listener) => listener(event));
  let isServing = false;
  let isInBackground = AppState.currentState === 'background';
  let changes = 0;

  function syncScreen() {
    // Android refuses while no activity shows; the next return to the foreground tries again.
    (isServing ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG).catch(() => {});
  }

  async function spendAllowance() {
    const changesAtStart = changes;
    await native.holdInBackground(BACKGROUND_ALLOWANCE_MS);
    if (changes === changesAtStart && isServing) emit('expiring');
  }

  AppState.addEventListener('change', (state) => {
    // "inactive" is a moment under Control Centre or the app switcher.
    if (state !== 'active' && state !== 'background') return;
    if (state === 'background' && isInBackground) return;
    isInBackground = state === 'background';
    changes += 1;
    if (!isInBackground) syncScreen();
    else if (isServing) void spendAllowance();
    emit(isInBackground ? 'background' : 'foreground');
  });

  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setServing(serving) {
      if (serving && !isServing && isInBackground) void spendAllowance();
      isServing = serving;
      syncScreen();
    },
  };
}
