import { createStore } from 'zustand/vanilla';

import { batched } from '../batched';
import type { ClockPort } from '../ports';
import type { AppState } from './types';

/** Often enough to look live, and seldom enough that a burst of uploads costs the screens little. */
const REDRAW_MS = 250;

/** The state that screens draw. */
export function createAppState(clock: ClockPort, initial: AppState) {
  const store = createStore<AppState>(() => initial);
  const revising = batched(clock, { delayMs: REDRAW_MS }, () => revise());
  const revise = () => {
    revising.cancel();
    store.setState((state) => ({ libraryRevision: state.libraryRevision + 1 }));
  };
  let lastNoticeId = 0;
  return {
    get: store.getState,
    set: (changes: Partial<AppState>) => store.setState(changes),
    subscribe: (listener: () => void) => store.subscribe(listener),
    revise,
    reviseSoon: revising.request,
    notify(message: string) {
      const { notices } = store.getState();
      if (notices.some((notice) => notice.message === message)) return;
      lastNoticeId += 1;
      store.setState({ notices: [...notices, { id: lastNoticeId, message }] });
    },
    dismiss(id: number) {
      store.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));
    },
    close: revising.cancel,
  };
}

export type StateStore = ReturnType<typeof createAppState>;
