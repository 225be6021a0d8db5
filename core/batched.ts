import type { ClockPort } from './ports';

export interface Batched {
  /** Asks for a run soon. Requests made meanwhile share it. */
  request(): void;
  cancel(): void;
}

export function batched(clock: ClockPort, delayMs: number, run: () => void): Batched {
  let cancelTimer: (() => void) | null = null;
  return {
    request() {
      cancelTimer ??= clock.after(delayMs, () => {
        cancelTimer = null;
        run();
      });
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}
