import type { ClockPort } from '../../core/ports';
import { native } from '../../modules/capture-native';

const FRAME_MS = 16;

export const clock: ClockPort = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  // Android stops timers in the background, and setImmediate is only a microtask.
  yieldTurn: () => native.roundTrip(),
};

let lastYieldMs = 0;

/** Keeps a run of synchronous native calls from holding the thread for more than a frame. */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(clock.now() - lastYieldMs) < FRAME_MS) return;
  await clock.yieldTurn();
  lastYieldMs = clock.now();
}
