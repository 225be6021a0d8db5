import type { SheetState, ShareSession } from '../../../core/capture/types';
import { messageOf } from '../../../core/errors';
import { ROOT } from '../../../core/library/paths';

const WAITING: SheetState = {
  phase: 'receiving',
  progress: { done: 0, total: 0, itemFraction: null },
};

function failed(error: unknown): SheetState {
  const reason = messageOf(error);
  const failures = [{ name: 'This share', reason }];
  return {
    phase: 'finished',
    folder: ROOT,
    message: reason,
    results: [],
    failures,
    isProvisional: false,
  };
}

/** Lets the sheet show at once, and offer Retry, while the real session is still being opened. */
export function pendingSession(open: () => Promise<ShareSession>): ShareSession {
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach((listener) => listener());
  let session: ShareSession | undefined;
  let state = WAITING;

  async function attempt() {
    state = WAITING;
    notify();
    try {
      session = await open();
      session.subscribe(notify);
    } catch (error) {
      state = failed(error);
    }
    notify();
  }

  let opening = attempt();

  return {
    getState: () => session?.getState() ?? state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    save: async (folder) => session?.save(folder),
    retry() {
      if (session) return session.retry();
      if (state !== WAITING) opening = attempt();
      return opening;
    },
    async close() {
      // A sharing app may never answer, so Cancel does not wait for the opening to end.
      if (session) await session.close();
      else void opening.then(() => session?.close());
    },
  };
}
