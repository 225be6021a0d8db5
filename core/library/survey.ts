import type { ClockPort } from '../ports';
import type { Checksums, Copy } from './checksums';
import type { Disk } from './disk';
import { ROOT } from './paths';
import { sameStamp, type Tables } from './tables';
import type { CancelSignal, Progress } from './types';

const QUIET_MS = 500;
const FILES_PER_TURN = 32;

/** Brings the index in line with changes made from outside, through Files or USB. */
export class Survey {
  /** The walk at launch, until it has told which files exist. */
  launching: Promise<void> | null = null;
  private lastUseMs = -Infinity;
  private isHashing = false;
  private isStopped = false;
  private cancelWait = () => {};

  constructor(
    private readonly clock: ClockPort,
    private readonly disk: Disk,
    private readonly tables: Tables,
    private readonly checksums: Checksums,
  ) {}

  launch(): Promise<void> {
    const finish = () => {
      this.launching = null;
    };
    return (this.launching = this.scan().then(finish, finish));
  }

  /** The user is at work, so hashing in the background waits. */
  noteUse(): void {
    this.lastUseMs = this.clock.now();
  }

  /** Drops stale entries and notes new files, hashing none. False if a folder could not be read. */
  async scan(): Promise<boolean> {
    const { index, unhashed } = this.tables;
    const unconfirmed = new Set(index.all());
    const isComplete = await this.walk(({ path, stat }) => {
      const row = index.get(path);
      if (row && (stat.isEvicted || sameStamp(row, stat))) unconfirmed.delete(row);
      else if (stat.size > 0 && !stat.isEvicted && !unhashed.get(path)) {
        unhashed.set({ path, size: stat.size });
      }
    });
    for (const row of unconfirmed) {
      // The app may have moved the file while the walk went on.
      const { path } = row;
      const stat = await this.disk.stat(path).catch(() => null);
      const isCurrent = stat?.kind === 'file' && sameStamp(row, stat);
      if (!isCurrent && index.get(path) === row) index.delete(path);
    }
    return isComplete;
  }

  /** Hashes the files that `scan` noted, one at a time and behind the user's own work. */
  async hashQuietly(): Promise<void> {
    if (this.isHashing) return;
    this.isHashing = true;
    const { unhashed } = this.tables;
    while (!unhashed.isEmpty && !this.isStopped) {
      for (const [position, row] of unhashed.all().entries()) {
        if (position % FILES_PER_TURN === 0) await this.clock.yieldTurn();
        await this.untilQuiet();
        if (this.isStopped) break;
        const { path } = row;
        if (unhashed.get(path) !== row) continue;
        // A file that cannot be read now is noted again by the next scan.
        await this.hashIfPresent(path).catch(() => undefined);
        if (unhashed.get(path) === row) unhashed.delete(path);
      }
    }
    this.isHashing = false;
  }

  /** Hashes every file afresh. The index changes only at the end, so a cancel keeps the old one. */
  async rebuild(onProgress: (progress: Progress) => void, signal: CancelSignal): Promise<boolean> {
    const paths: string[] = [];
    await this.walk(({ path, stat }) => {
      if (stat.size > 0 && !stat.isEvicted) paths.push(path);
    });
    const measured = [];
    for (const [done, path] of paths.entries()) {
      onProgress({ done, total: paths.length });
      if (done % FILES_PER_TURN === 0) await this.clock.yieldTurn();
      if (signal.isCancelled || this.isStopped) return false;
      const before = this.tables.index.get(path);
      measured.push({ before, copy: await this.checksums.measure(path).catch(() => null) });
    }
    if (signal.isCancelled) return false;
    for (const { before, copy } of measured) {
      // An entry made since the file was hashed is the newer of the two.
      if (copy && this.tables.index.get(copy.path) === before) {
        this.checksums.record(copy.path, copy.stat, copy.sha256);
      }
    }
    await this.scan();
    return true;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelWait();
  }

  private async hashIfPresent(path: string): Promise<void> {
    const stat = await this.disk.stat(path);
    if (stat?.kind === 'file' && !stat.isEvicted) await this.checksums.identify({ path, stat });
  }

  private async untilQuiet(): Promise<void> {
    while (!this.isStopped && Math.abs(this.clock.now() - this.lastUseMs) < QUIET_MS) {
      await new Promise<void>((resolve) => {
        this.cancelWait = this.clock.after(QUIET_MS, resolve);
      });
    }
  }

  private async walk(visit: (file: Copy) => void): Promise<boolean> {
    let isComplete = true;
    await this.disk.walk(ROOT, (path, stat) => visit({ path, stat }), {
      afterFolder: () => this.clock.yieldTurn(),
      onUnreadable: () => {
        isComplete = false;
      },
    });
    return isComplete;
  }
}
