import { MemoryClock } from '../../platform/memory/clock';
import { batched } from '../batched';

it('waits for a lull, but never past its limit', () => {
  const clock = new MemoryClock();
  const startMs = clock.now();
  const runs = [];
  const batch = batched(clock, { delayMs: 10, longestMs: 50 }, () =>
    runs.push(clock.now() - startMs),
  );
  for (let step = 0; step < 14; step += 1) {
    batch.request();
    clock.advance(5);
  }
  clock.advance(1000);
  expect(runs).toEqual([50, 80]);
});
