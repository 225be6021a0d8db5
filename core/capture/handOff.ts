import { decide } from '../library/decision';
import { type Commit, Job, type JobChecksums } from './job';
import {
  readSnapshotFolders,
  readSnapshotSettings,
  type SheetSettings,
  snapshotHolds,
} from './snapshot';
import { sealItem } from './staging';
import type { CaptureResult, SheetPorts, SheetProgress } from './types';

/** How a sheet reaches the app: through the shared folder alone, or directly when both share a process. */
export interface HandOff {
  isProvisional: boolean;
  settings(): Promise<SheetSettings>;
  folders(): Promise<string[]>;
  /** Takes a committed job with these staged items, and gives a result for each. */
  settle(
    job: Job,
    commit: Commit,
    indexes: number[],
    onProgress: (progress: SheetProgress) => void,
  ): Promise<CaptureResult[]>;
}

async function readWaiting<Name extends 'commit' | 'checksums'>(
  ports: SheetPorts,
  name: Name,
  except?: Job,
) {
  const { waiting } = await Job.list(ports).catch(() => ({ waiting: [] }));
  const others = waiting.filter((job) => job.id !== except?.id);
  const records = await Promise.all(others.map((job) => job.read(name).catch(() => null)));
  return records.filter((record) => record !== null);
}

/** Leaves the job for the app, and predicts what the app will decide. The bytes stay either way. */
export function queueingHandOff(ports: SheetPorts): HandOff {
  return {
    isProvisional: true,
    settings: () => readSnapshotSettings(ports),
    async folders() {
      const named = (await readWaiting(ports, 'commit')).map((commit) => commit.folder);
      return [...(await readSnapshotFolders(ports)), ...named];
    },
    async settle(job, { policy }, indexes, onProgress) {
      // The app publishes a job's checksums before it deletes the job, so jobs are read first.
      const queued = (await readWaiting(ports, 'checksums', job)).flatMap((sums) =>
        Object.values(sums),
      );
      const seen = new Set(queued.map((content) => content.sha256));
      const checksums: JobChecksums = {};
      const results: CaptureResult[] = [];
      for (const [done, itemIndex] of indexes.entries()) {
        onProgress({ done, total: indexes.length, itemFraction: null });
        const content = await sealItem(ports, job, itemIndex);
        if (!content) continue;
        checksums[itemIndex] = content;
        const { sha256, size } = content;
        const isDuplicate = size > 0 && (seen.has(sha256) || (await snapshotHolds(ports, sha256)));
        seen.add(sha256);
        const decision = decide({ policy, isDuplicate });
        const outcome = decision === 'skip' ? 'skipped' : isDuplicate ? 'renamed' : 'saved';
        results.push({ itemIndex, outcome, finalPath: null, error: null });
      }
      await job.write('checksums', checksums);
      await job.release();
      return results;
    },
  };
}
