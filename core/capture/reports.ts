import { array, is } from 'superstruct';

import { readRecord, writeRecord } from '../records';
import { type Job, ResultShape } from './job';
import type { CaptureResult, SheetPorts } from './types';

// The final results of a job, for a sender in another process that waits for them.

function reportsFolder({ sharedFolder }: SheetPorts): string {
  return `${sharedFolder}/reports`;
}

function reportFile(ports: SheetPorts, job: Job): string {
  return `${reportsFolder(ports)}/${job.id}.json`;
}

export async function writeReport(ports: SheetPorts, job: Job, results: CaptureResult[]) {
  await ports.files.makeFolder(reportsFolder(ports));
  await writeRecord(ports.files, reportFile(ports, job), results);
}

/** Reads the report and removes it. Null while there is none. */
export async function takeReport(ports: SheetPorts, job: Job): Promise<CaptureResult[] | null> {
  const path = reportFile(ports, job);
  const results = await readRecord(ports.files, path, (data) => is(data, array(ResultShape)));
  if (results) await ports.files.remove(path);
  return results;
}

/** Removes reports whose sender was killed before it could read them. */
export async function removeReportsBefore(ports: SheetPorts, cutoffMs: number): Promise<void> {
  const folder = reportsFolder(ports);
  if (!(await ports.files.stat(folder))) return;
  for (const { name, modifiedMs } of await ports.files.list(folder)) {
    if (modifiedMs < cutoffMs) await ports.files.remove(`${folder}/${name}`);
  }
}
