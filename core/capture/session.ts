import { messageOf } from '../errors';
import { lineageOf } from '../library/paths';
import { type HandOff, queueingHandOff } from './handOff';
import { prepareItem, type PreparedItem } from './items';
import { type Commit, Job } from './job';
import { DEFAULT_SHEET_SETTINGS } from './snapshot';
import { stageItems } from './staging';
import type {
  CaptureResult,
  ItemKind,
  Share,
  ShareSession,
  SheetPorts,
  SheetProgress,
  SheetState,
} from './types';
import { failed, verdictOf } from './verdict';

export interface SessionOptions {
  /** By default the job is queued for the app's next run, as the iOS extension must do. */
  handOff?: HandOff;
  /** What is already decided. With a folder, the sheet does not ask for one. */
  commit?: Partial<Commit>;
}

/** Staged items whose job is committed but not yet filed. */
interface Unsettled {
  job: Job;
  indexes: number[];
}

class Session {
  state: SheetState;
  readonly listeners = new Set<() => void>();
  private readonly items: PreparedItem[];
  private readonly results = new Map<number, CaptureResult>();
  private settings = DEFAULT_SHEET_SETTINGS;
  private folder: string | undefined;
  /** Staged, and not yet committed: Cancel deletes it. */
  private draft: Unsettled | null = null;
  private unsettled: Unsettled[] = [];
  private work: Promise<void>;
  private isClosed = false;

  constructor(
    private readonly ports: SheetPorts,
    private readonly share: Share,
    private readonly handOff: HandOff,
    private readonly preset: Partial<Commit>,
  ) {
    this.items = share.items.map(prepareItem);
    this.folder = preset.folder;
    this.state = this.progressState({ done: 0, total: this.items.length, itemFraction: null });
    this.work = this.begin();
  }

  save(folder: string): Promise<void> {
    if (this.state.phase !== 'choosing' || this.isClosed) return this.work;
    this.folder = folder;
    return (this.work = this.deliver(folder));
  }

  retry(): Promise<void> {
    if (this.state.phase !== 'finished' || this.isClosed) return this.work;
    const held = new Set([this.draft, ...this.unsettled].flatMap((part) => part?.indexes ?? []));
    const unstaged = [...this.results.values()]
      .filter(({ outcome, itemIndex }) => outcome === 'error' && !held.has(itemIndex))
      .map((result) => result.itemIndex);
    return (this.work = this.attempt(unstaged));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    const isCancel = this.folder === undefined;
    const cleanUp = this.work.then(async () => {
      // A job that cannot be released or removed now is recovered when this process has ended.
      if (isCancel) await this.draft?.job.remove().catch(() => undefined);
      else await this.draft?.job.release().catch(() => undefined);
      for (const { job } of this.unsettled) await job.release().catch(() => undefined);
    });
    // Cancel does not wait for a long copy. Nothing of it is kept, whenever it ends.
    if (this.state.phase === 'receiving') await this.draft?.job.remove().catch(() => undefined);
    else await cleanUp;
  }

  private async begin(): Promise<void> {
    this.settings = await this.handOff.settings();
    if (this.settings.silentMode) this.folder ??= this.settings.defaultFolderPath;
    await this.attempt([...this.items.keys()]);
  }

  private async attempt(unstaged: number[]): Promise<void> {
    this.showProgress({ done: 0, total: Math.max(1, unstaged.length), itemFraction: null });
    // A draft whose commit failed goes first, since a sheet holds one draft at a time.
    if (this.folder !== undefined) await this.commitDraft(this.folder);
    if (unstaged.length > 0 && !this.draft) await this.stage(unstaged);
    if (this.folder !== undefined) await this.deliver(this.folder);
    else if (this.draft) await this.offerFolders();
    else this.finish();
  }

  private async stage(indexes: number[]): Promise<void> {
    const { ports, share } = this;
    const wanted = new Set(indexes);
    try {
      const job = await Job.create(ports);
      this.draft = { job, indexes: [] };
      share.removeOnDismiss?.(job.folder);
      const onProgress = (progress: SheetProgress) => this.showProgress(progress);
      const isCancelled = () => this.isClosed && this.folder === undefined;
      const failures = await stageItems(
        { ports, share, job, onProgress, isCancelled },
        new Map([...this.items.entries()].filter(([index]) => wanted.has(index))),
      );
      for (const [index, reason] of failures) this.fail([index], reason);
      this.draft.indexes = indexes.filter((index) => !failures.has(index));
    } catch (error) {
      this.fail(indexes, messageOf(error));
    }
    if (this.draft?.indexes.length !== 0) return;
    await this.draft.job.remove().catch(() => undefined);
    this.draft = null;
  }

  private async offerFolders(): Promise<void> {
    const defaultFolder = this.settings.defaultFolderPath;
    const known = await this.handOff.folders().catch(() => []);
    const folders = [...new Set([...known, defaultFolder].flatMap(lineageOf))];
    const counts: Partial<Record<ItemKind, number>> = {};
    for (const { kind } of this.items) counts[kind] = (counts[kind] ?? 0) + 1;
    this.show({ phase: 'choosing', counts, folders, defaultFolder });
  }

  private commitFor(folder: string): Commit {
    return { ...this.preset, policy: this.preset.policy ?? this.settings.duplicatePolicy, folder };
  }

  private async commitDraft(folder: string): Promise<void> {
    const { draft } = this;
    if (!draft) return;
    try {
      // From here on, swiping the sheet away only lets go of the job.
      this.share.removeOnDismiss?.(draft.job.ownerFile);
      await draft.job.write('commit', this.commitFor(folder));
      this.unsettled.push(draft);
      this.draft = null;
    } catch (error) {
      this.fail(draft.indexes, messageOf(error));
    }
  }

  private async deliver(folder: string): Promise<void> {
    this.showProgress({ done: 0, total: this.draft?.indexes.length ?? 1, itemFraction: null });
    await this.commitDraft(folder);
    for (const part of this.unsettled) {
      const { job, indexes } = part;
      try {
        const results = await this.handOff.settle(
          job,
          this.commitFor(folder),
          indexes,
          (progress) => this.showProgress(progress),
        );
        const byIndex = new Map(results.map((result) => [result.itemIndex, result]));
        for (const index of indexes) {
          this.results.set(index, byIndex.get(index) ?? failed(index, 'The copy has gone'));
        }
        // An item without a result is no longer in the job, so Retry copies it in again.
        part.indexes = indexes.filter((index) => byIndex.get(index)?.outcome === 'error');
      } catch (error) {
        this.fail(indexes, messageOf(error));
      }
    }
    this.unsettled = this.unsettled.filter((part) => part.indexes.length > 0);
    this.finish();
  }

  private fail(indexes: number[], reason: string): void {
    for (const index of indexes) this.results.set(index, failed(index, reason));
  }

  private finish(): void {
    const results = [...this.results.values()].sort((a, b) => a.itemIndex - b.itemIndex);
    const folder = this.folder ?? this.settings.defaultFolderPath;
    const failures = results.flatMap(({ itemIndex, error }) => {
      const name = this.items[itemIndex]?.suggestedName || `Item ${itemIndex + 1}`;
      return error === null ? [] : [{ name, reason: error }];
    });
    const { isProvisional } = this.handOff;
    const message = verdictOf(results, folder);
    this.show({ phase: 'finished', folder, message, results, failures, isProvisional });
  }

  private progressState(progress: SheetProgress): SheetState {
    return { phase: this.folder === undefined ? 'receiving' : 'saving', progress };
  }

  private showProgress(progress: SheetProgress): void {
    this.show(this.progressState(progress));
  }

  private show(state: SheetState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}

/** Runs one share. Every host uses this, so there is one job format and one path to the library. */
export function startShareSession(
  ports: SheetPorts,
  share: Share,
  { handOff = queueingHandOff(ports), commit = {} }: SessionOptions = {},
): ShareSession {
  const session = new Session(ports, share, handOff, commit);
  return {
    getState: () => session.state,
    subscribe(listener) {
      session.listeners.add(listener);
      return () => session.listeners.delete(listener);
    },
    save: (folder) => session.save(folder),
    retry: () => session.retry(),
    close: () => session.close(),
  };
}
