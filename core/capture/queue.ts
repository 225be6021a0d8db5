import { Mutex } from 'async-mutex';

import { hasCode, messageOf } from '../errors';
import type { Library } from '../library/types';
import { type Filed, fileItems } from './filing';
import { type Commit, Job, OWNER_FILE } from './job';
import { removeReportsBefore, writeReport } from './reports';
import type { SheetSettings } from './snapshot';
import type { SheetPorts, SheetProgress } from './types';

/** A process id can be given to another process, so no sheet is believed open for longer than this. */
const LONGEST_SHARE_MS = 24 * 60 * 60 * 1000;
/** A job folder gets its owner within this time of being made. */
const CREATION_MS = 60 * 1000;

interface QueueOptions {
  getLibrary(): Library;
  getSettings(): SheetSettings;
  publishSnapshot(): Promise<void>;
  onNotice(message: string): void;
}

function counted(count: number): string {
  return count === 1 ? '1 item' : `${count} items`;
}

function interruptionNotice({ results, incomplete }: Filed, folder: string): string {
  const safe = results.filter((result) => result.outcome !== 'error').length;
  const names = incomplete
    .slice(0, 3)
    .map((item) => item.suggestedName || `item ${item.index + 1}`);
  const more =
    incomplete.length > names.length ? ` and ${incomplete.length - names.length} more` : '';
  return [
    'A share was interrupted.',
    safe > 0 && `${counted(safe)} went to ${folder}.`,
    incomplete.length > 0 && `Not saved, so please share again: ${names.join(', ')}${more}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The app's side of the hand-off: it files the jobs that share sheets have left. */
export class JobQueue {
  private readonly draining = new Mutex();
  private readonly filing = new Map<string, Promise<Filed>>();

  constructor(
    private readonly ports: SheetPorts,
    private readonly options: QueueOptions,
  ) {}

  /** Files every job whose sheet has gone. Never rejects: failures become notices, and those jobs stay. */
  completeWaiting(): Promise<void> {
    const report = (error: unknown) => {
      // A sheet that is cancelled takes its job away.
      if (hasCode(error, 'not-found')) return;
      this.options.onNotice(`A shared item is still waiting to be saved: ${messageOf(error)}`);
    };
    return this.draining.runExclusive(async () => {
      try {
        const { waiting, deleted } = await Job.list(this.ports);
        for (const job of waiting) await this.completeIfLeft(job).catch(report);
        for (const job of deleted) await this.ports.files.remove(job.folder).catch(() => undefined);
        await removeReportsBefore(this.ports, this.ports.clock.now() - LONGEST_SHARE_MS);
      } catch (error) {
        report(error);
      }
    });
  }

  /** Files one job. It is deleted unless an item failed. */
  complete(
    job: Job,
    commit: Commit,
    onProgress?: (progress: SheetProgress) => void,
  ): Promise<Filed> {
    const filing =
      this.filing.get(job.id) ??
      this.file(job, commit, onProgress).finally(() => this.filing.delete(job.id));
    this.filing.set(job.id, filing);
    return filing;
  }

  async idle(): Promise<void> {
    await this.draining.waitForUnlock();
    await Promise.allSettled(this.filing.values());
  }

  private async file(job: Job, commit: Commit, onProgress?: (progress: SheetProgress) => void) {
    const filed = await fileItems(this.ports, this.options.getLibrary(), job, commit, onProgress);
    if (filed.isConsulted) await this.options.publishSnapshot();
    if (commit.wantsReport) await writeReport(this.ports, job, filed.results);
    // A finished job that cannot be removed now has nothing left to repeat, and goes next time.
    if (filed.results.every(({ error }) => error === null))
      await job.remove().catch(() => undefined);
    return filed;
  }

  private async completeIfLeft(job: Job): Promise<void> {
    if (await this.isSheetOpen(job)) return;
    const { onNotice, getSettings } = this.options;
    const committed = await job.read('commit');
    const { defaultFolderPath: folder, duplicatePolicy: policy } = getSettings();
    const commit = committed ?? { folder, policy };
    const filed = await this.complete(job, commit);
    if (!committed && filed.results.length + filed.incomplete.length > 0) {
      onNotice(interruptionNotice(filed, folder));
    }
    const reasons = filed.results.flatMap((result) => result.error ?? []);
    if (reasons.length > 0) {
      onNotice(
        `${counted(reasons.length)} still waiting to be saved to ${commit.folder}: ${reasons[0]}`,
      );
    }
  }

  private async isSheetOpen(job: Job): Promise<boolean> {
    const { files, clock, process } = this.ports;
    // A sheet writes its owner before anything else, so the folder is listed before that is read.
    const hasBegun = (await files.list(job.folder)).some((child) => child.name !== OWNER_FILE);
    const owner = await files.readText(job.ownerFile);
    const ageMs = clock.now() - ((await files.stat(job.folder))?.modifiedMs ?? clock.now());
    if (owner) return process.isAlive(owner) && (owner === process.id || ageMs < LONGEST_SHARE_MS);
    return !hasBegun && ageMs < CREATION_MS;
  }
}
