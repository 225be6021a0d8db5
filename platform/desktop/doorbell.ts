import fs from 'node:fs';

import type { Home } from './home';
import { desktopProcess } from './processes';

// On a phone, coming to the foreground makes the app look for jobs. Here, `add` rings instead:
// it leaves a file, which the running host removes once it has been through the queue.

const RING = 'ring.';

export function ring({ run }: Home): { isAnswered(): boolean; withdraw(): void } {
  const path = `${run}/${RING}${desktopProcess.id}`;
  fs.writeFileSync(path, '');
  return {
    isAnswered: () => !fs.existsSync(path),
    withdraw: () => fs.rmSync(path, { force: true }),
  };
}

/** Returns a function that stops answering. */
export function answerRings({ run }: Home, completeJobs: () => Promise<void>): () => void {
  const answering = new Set<string>();
  const answer = async (name: string) => {
    if (!name.startsWith(RING) || answering.has(name) || !fs.existsSync(`${run}/${name}`)) return;
    answering.add(name);
    await completeJobs();
    fs.rmSync(`${run}/${name}`, { force: true });
    answering.delete(name);
  };
  const watcher = fs.watch(run, (_, name) => void answer(name ?? ''));
  for (const name of fs.readdirSync(run)) void answer(name);
  return () => watcher.close();
}
