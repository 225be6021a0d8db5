import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { openApp } from '../../../core/app/openApp';
import { type HandOff, queueingHandOff } from '../../../core/capture/handOff';
import { takeReport } from '../../../core/capture/reports';
import { startShareSession } from '../../../core/capture/session';
import type { CaptureResult, ShareSession } from '../../../core/capture/types';
import { verdictOf } from '../../../core/capture/verdict';
import { AppError } from '../../../core/errors';
import type { DuplicatePolicy } from '../../../core/library/types';
import type { Ports } from '../../../core/ports';
import { ring } from '../doorbell';
import { type Home, openHome } from '../home';
import { tryLockHome } from '../homeLock';
import { createDesktopPorts } from '../ports';
import { localShare, type ShareFlags } from './localShare';
import { say, showProgress, warn } from './output';

interface AddFlags extends ShareFlags {
  home: string;
  to?: string;
  duplicates?: DuplicatePolicy;
  json?: boolean;
}

const POLL_MS = 4;
const INTERRUPTED_STATUS = 130;

/** Has the running host file the waiting jobs or, with none, does it here. Gives this run's notices. */
async function completeJobs(home: Home, ports: Ports): Promise<string[]> {
  const bell = ring(home);
  while (!bell.isAnswered()) {
    const unlock = tryLockHome(home, 'add');
    if (!unlock) {
      await sleep(POLL_MS * (1 + Math.random()));
      continue;
    }
    try {
      const app = await openApp(ports);
      await app.completeJobs();
      await app.close();
      return app.getState().notices.map((notice) => notice.message);
    } finally {
      bell.withdraw();
      unlock();
    }
  }
  return [];
}

function finalResults(session: ShareSession): Promise<CaptureResult[]> {
  return new Promise((resolve) => {
    session.subscribe(() => {
      const state = session.getState();
      showProgress('progress' in state ? state.progress : null);
      if (state.phase === 'finished') resolve(state.results);
    });
  });
}

function printResult(result: CaptureResult): void {
  const path = result.finalPath ?? '';
  const verdict = verdictOf([result], path);
  say(result.outcome === 'skipped' ? `${verdict} at ${path}` : verdict);
}

export async function add(paths: string[], flags: AddFlags): Promise<void> {
  if (paths.length === 0 && !flags.text && !flags.url) {
    throw new AppError('invalid-input', 'Nothing to add. Name a file, or use --text or --url');
  }
  const home = openHome(flags.home);
  const ports = createDesktopPorts(home, null);
  const sheetPorts = { ...ports, sharedFolder: home.shared };
  const { share, sources } = localShare(ports.files, home, paths, flags);

  // Ctrl-C is this sheet's swipe away.
  let removeOnInterrupt: string | undefined;
  share.removeOnDismiss = (path) => (removeOnInterrupt = path);
  process.once('SIGINT', () => {
    if (removeOnInterrupt) fs.rmSync(removeOnInterrupt, { recursive: true, force: true });
    process.exit(INTERRUPTED_STATUS);
  });

  let notices: string[] = [];
  const queueing = queueingHandOff(sheetPorts);
  const handOff: HandOff = {
    ...queueing,
    isProvisional: false,
    settings: async () => ({ ...(await queueing.settings()), silentMode: true }),
    async settle(job, ...rest) {
      await queueing.settle(job, ...rest);
      notices = await completeJobs(home, ports);
      const report = await takeReport(sheetPorts, job);
      if (report) return report;
      throw new AppError(
        'failed',
        notices.pop() ?? 'The job could not be filed, and is still waiting',
      );
    },
  };
  const commit = { folder: flags.to, policy: flags.duplicates, wantsReport: true };
  const session = startShareSession(sheetPorts, share, { handOff, commit });
  const results = await finalResults(session);
  await session.close();

  const reasons = results.flatMap((result) => result.error ?? []);
  for (const notice of notices)
    if (!reasons.some((reason) => notice.endsWith(reason))) warn(notice);
  for (const result of results) {
    if (result.error !== null) warn(`${sources[result.itemIndex]}: ${result.error}`);
    else if (!flags.json) printResult(result);
  }
  if (flags.json) process.stdout.write(`${JSON.stringify(results)}\n`);
  // Exits without waiting for the hashing of some large file that arrived from outside.
  process.stdout.write('', () => process.exit(reasons.length > 0 ? 1 : 0));
}
