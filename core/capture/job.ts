import {
  array,
  boolean,
  enums,
  type Infer,
  integer,
  is,
  nullable,
  number,
  optional,
  pattern,
  record,
  size,
  string,
  type Struct,
  type,
} from 'superstruct';

import { hasCode } from '../errors';
import { VISIBLE_PATH } from '../library/paths';
import { readRecord, writeRecord } from '../records';
import type { SheetPorts } from './types';

// A job is a folder in the shared folder. docs/formats.md describes its files.

const ItemShape = type({
  index: integer(),
  kind: enums(['image', 'video', 'file', 'url', 'text']),
  suggestedName: nullable(string()),
  mimeType: optional(nullable(string())),
  /** A link's host, or the start of a text. */
  label: optional(string()),
});

const LATEST_DATE_MS = 8.64e15;

const RECORDS = {
  manifest: type({
    source: enums(['share', 'import']),
    receivedMs: size(number(), 0, LATEST_DATE_MS),
    items: array(ItemShape),
  }),
  commit: type({
    folder: pattern(string(), VISIBLE_PATH),
    policy: enums(['skip', 'rename']),
    wantsReport: optional(boolean()),
  }),
  checksums: record(
    string(),
    type({ sha256: pattern(string(), /^[0-9a-f]{64}$/), size: number() }),
  ),
};

export const ResultShape = type({
  itemIndex: integer(),
  outcome: enums(['saved', 'skipped', 'renamed', 'error']),
  finalPath: nullable(string()),
  error: nullable(string()),
});

type Records = { [Name in keyof typeof RECORDS]: Infer<(typeof RECORDS)[Name]> };
export type JobItem = Infer<typeof ItemShape>;
export type Manifest = Records['manifest'];
export type Commit = Records['commit'];
export type JobChecksums = Records['checksums'];

export const OWNER_FILE = 'owner';
/** Starts the name of a job folder that is being deleted. */
const DELETED_MARK = '.';

export function jobsFolder({ sharedFolder }: SheetPorts): string {
  return `${sharedFolder}/jobs`;
}

export class Job {
  readonly folder: string;

  constructor(
    private readonly ports: SheetPorts,
    readonly id: string,
  ) {
    this.folder = `${jobsFolder(ports)}/${id}`;
  }

  /** The job belongs to this process, and the app leaves it alone, until `release`. */
  static async create(ports: SheetPorts): Promise<Job> {
    // Ids sort in the order that shares arrived.
    const job = new Job(
      ports,
      `${String(ports.clock.now()).padStart(15, '0')}-${ports.random.uuid()}`,
    );
    await ports.files.makeFolder(job.folder);
    try {
      await ports.files.writeText(job.ownerFile, ports.process.id);
    } catch (error) {
      await ports.files.remove(job.folder);
      throw error;
    }
    return job;
  }

  /** Oldest first. `deleted` are leftovers of jobs whose removal was cut short. */
  static async list(ports: SheetPorts): Promise<{ waiting: Job[]; deleted: Job[] }> {
    const children = await ports.files.list(jobsFolder(ports)).catch((error: unknown) => {
      if (hasCode(error, 'not-found')) return [];
      throw error;
    });
    const ids = children.filter((child) => child.kind === 'folder').map((child) => child.name);
    const jobs = ids.sort().map((id) => new Job(ports, id));
    const isDeleted = (job: Job) => job.id.startsWith(DELETED_MARK);
    return { waiting: jobs.filter((job) => !isDeleted(job)), deleted: jobs.filter(isDeleted) };
  }

  get ownerFile(): string {
    return `${this.folder}/${OWNER_FILE}`;
  }

  /** An item's bytes have this name only once they are complete. */
  itemFile(index: number): string {
    return `${this.folder}/${index}.item`;
  }

  partFile(index: number): string {
    return `${this.folder}/${index}.part`;
  }

  resultFile(index: number): string {
    return `${this.folder}/${index}.result`;
  }

  /** Null when missing or damaged. */
  read<Name extends keyof Records>(name: Name): Promise<Records[Name] | null> {
    const shape = RECORDS[name] as Struct<unknown>;
    const isValid = (data: unknown): data is Records[Name] => is(data, shape);
    return readRecord(this.ports.files, `${this.folder}/${name}.json`, isValid);
  }

  write<Name extends keyof Records>(name: Name, data: Records[Name]): Promise<void> {
    return writeRecord(this.ports.files, `${this.folder}/${name}.json`, data);
  }

  release(): Promise<void> {
    return this.ports.files.remove(this.ownerFile);
  }

  /** Renames first, so that a kill cannot leave half a job that looks like an interrupted share. */
  async remove(): Promise<void> {
    const deleted = `${jobsFolder(this.ports)}/${DELETED_MARK}${this.id}`;
    await this.ports.files.rename(this.folder, deleted).catch((error: unknown) => {
      if (!hasCode(error, 'not-found')) throw error;
    });
    await this.ports.files.remove(deleted);
  }
}
