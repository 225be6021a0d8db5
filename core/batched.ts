import type { ClockPort } from './ports';

export interface Batched {
  /** Asks for a run soon. Requests made meanwhile share it. */
  request(): void;
  cancel(): void;
}

/** Runs after `delayMs`. While requests keep coming it waits for a lull, up to `longestMs` in all. */
export function batched(
  clock: ClockPort,
  { delayMs, longestMs = delayMs }: { delayMs: number; longestMs?: number },
  run: () => void,
): Batched {
  let cancelTimer: (() => void) | null = null;
  let isBusy = false;

  function wait(waitedMs: number): void {
    isBusy = false;
    cancelTimer = clock.after(delayMs, () => {
      cancelTimer = null;
      if (isBusy && waitedMs + delayMs < longestMs) wait(waitedMs + delayMs);
      else run();
    });
  }

  return {
    request() {
      if (cancelTimer) isBusy = true;
      else wait(0);
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}

/** For caches: saving one in the middle of a burst of uploads would only slow the burst. */
export const IN_A_LULL = { delayMs: 1000, longestMs: 20_000 };
