import { is } from 'superstruct';

import { messageOf } from '../errors';
import type { Library } from '../library/types';
import { encodeRecord, readRecord } from '../records';
import { type Commit, type Job, type JobItem, type Manifest, ResultShape } from './job';
import { chooseName, SIGNATURE_BYTES } from './naming';
import { sealItem } from './staging';
import type { CaptureResult, SheetPorts, SheetProgress } from './types';
import { failed } from './verdict';

export interface Filed {
  results: CaptureResult[];
  /** Items that never finished copying in. They have no result. */
  incomplete: JobItem[];
  /** The job lists its checksums, which other sheets count as saved for as long as it exists. */
  isConsulted: boolean;
}

/** With a damaged manifest the names are gone, but the bytes are still worth saving. */
async function salvageManifest({ files, clock }: SheetPorts, job: Job): Promise<Manifest> {
  const names = (await files.list(job.folder)).map((child) => child.name);
  const indexes = names.flatMap((name) => /^(\d+)\.(item|part|result)$/.exec(name)?.[1] ?? []);
  const items = [...new Set(indexes.map(Number))]
    .sort((a, b) => a - b)
    .map((index): JobItem => ({ index, kind: 'file', suggestedName: null }));
  return { source: 'share', receivedMs: clock.now(), items };
}

async function readStart({ files }: SheetPorts, location: string): Promise<Uint8Array> {
  const reader = await files.openRead(location);
  try {
    return await reader.read(0, SIGNATURE_BYTES);
  } finally {
    await reader.close();
  }
}

/**
 * Moves a job's items into the library. An item leaves the job by the same rename that brings it
 * into the library, and its result is written just before, so a replay after a kill repeats nothing.
 */
export async function fileItems(
  ports: SheetPorts,
  library: Library,
  job: Job,
  { folder, policy }: Commit,
  onProgress?: (progress: SheetProgress) => void,
): Promise<Filed> {
  const { files, clock } = ports;
  const { items, receivedMs } = (await job.read('manifest')) ?? (await salvageManifest(ports, job));
  const checksums = await job.read('checksums');

  const fileItem = async (item: JobItem): Promise<CaptureResult | null> => {
    const { index: itemIndex } = item;
    const location = job.itemFile(itemIndex);
    const stat = await files.stat(location);
    const sealed = checksums?.[itemIndex];
    const content =
      stat && sealed?.size === stat.size ? sealed : await sealItem(ports, job, itemIndex);
    if (!content)
      return readRecord(files, job.resultFile(itemIndex), (data) => is(data, ResultShape));

    let result: CaptureResult | null = null;
    const admission = await library.capture(
      { location, ...content },
      {
        ...(await chooseName(item, receivedMs, () => readStart(ports, location))),
        folder,
        policy,
        beforeCommit(outcome, finalPath) {
          result = { itemIndex, outcome, finalPath, error: null };
          return files.writeText(job.resultFile(itemIndex), encodeRecord(result));
        },
      },
    );
    if (admission.outcome === 'skipped') await files.remove(location);
    return result;
  };

  const filed: Filed = { results: [], incomplete: [], isConsulted: checksums !== null };
  for (const [done, item] of items.entries()) {
    onProgress?.({ done, total: items.length, itemFraction: null });
    if (done > 0) await clock.yieldTurn();
    const result = await fileItem(item).catch((error: unknown) =>
      failed(item.index, messageOf(error)),
    );
    if (result) filed.results.push(result);
    else filed.incomplete.push(item);
  }
  return filed;
}
