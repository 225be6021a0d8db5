import { AppError, hasCode } from '../errors';
import type { FileStat, FilesPort } from '../ports';
import type { Disk } from './disk';
import { type Content, sameStamp, type Stamp, type Tables } from './tables';

export interface Copy {
  path: string;
  stat: FileStat;
}

export interface CopySearch {
  accept?(path: string): boolean;
  /** Hash a small match again even though its size and date are unchanged. */
  isThorough?: boolean;
  /** Count an iCloud file that is not on the device, although its size and date cannot be seen. */
  trustEvicted?: boolean;
  /** How many files that were never hashed, but have the right size, to hash at most. */
  guesses?: number;
}

// Tools that keep a file's date can hide an edit. Up to this size, ruling that out is too quick to notice.
const THOROUGH_LIMIT_BYTES = 32 * 1024 * 1024;
const HASH_ATTEMPTS = 3;

/** Answers which content a file has and where a content is held, checking the index against the disk. */
export class Checksums {
  constructor(
    private readonly files: FilesPort,
    private readonly disk: Disk,
    private readonly tables: Tables,
  ) {}

  /** The indexed checksum, if the file is as it was then. */
  known(path: string, stamp: Stamp): string | undefined {
    const row = this.tables.index.get(path);
    return row && sameStamp(row, stamp) ? row.sha256 : undefined;
  }

  /** Without a checksum, the file waits to be hashed. Empty files are never duplicates, so never indexed. */
  record(path: string, { size, modifiedMs }: Stamp, sha256: string | undefined): void {
    const { index, unhashed } = this.tables;
    unhashed.delete(path);
    if (sha256 !== undefined && this.known(path, { size, modifiedMs }) === sha256) return;
    index.delete(path);
    if (size === 0) return;
    if (sha256 === undefined) unhashed.set({ path, size });
    else index.set({ path, sha256, size, modifiedMs });
  }

  /** Hashes a file without touching the index. Null if there is no file. */
  async measure(path: string): Promise<(Copy & { sha256: string }) | null> {
    let before = await this.disk.stat(path);
    for (let attempt = 0; attempt < HASH_ATTEMPTS; attempt += 1) {
      if (before?.kind !== 'file') return null;
      const sha256 = await this.files.hash(this.disk.locate(path)).catch((error: unknown) => {
        if (hasCode(error, 'not-found')) return null;
        throw error;
      });
      const after = await this.disk.stat(path);
      if (sha256 && after && sameStamp(before, after)) return { path, stat: after, sha256 };
      before = after;
    }
    throw new AppError('failed', `${path} keeps changing`);
  }

  /** A file's checksum, hashing it unless the index can be trusted. Null if the file has gone. */
  async identify({ path, stat }: Copy, isThorough = false): Promise<string | null> {
    const mustHash = isThorough && stat.size <= THOROUGH_LIMIT_BYTES && !stat.isEvicted;
    const known = mustHash ? undefined : this.known(path, stat);
    if (known) return known;
    const measured = await this.measure(path);
    if (measured) this.record(path, measured.stat, measured.sha256);
    return measured?.sha256 ?? null;
  }

  /** False when no file that is known of can have this content. It looks at no disk. */
  mightHold({ sha256, size }: Content): boolean {
    return this.tables.index.hasKey(sha256) || this.tables.unhashed.hasKey(String(size));
  }

  /** The first real file that has this content now. */
  async findCopy({ sha256, size }: Content, search: CopySearch = {}): Promise<Copy | null> {
    const { index, unhashed } = this.tables;
    const { accept = () => true, guesses = Infinity } = search;
    for (const row of index.withKey(sha256)) {
      const copy = accept(row.path) && (await this.confirm(row.path, { sha256, size }, search));
      if (copy) return copy;
    }
    const sameSize = unhashed.withKey(String(size)).filter((row) => accept(row.path));
    for (const { path } of sameSize.slice(Math.max(0, sameSize.length - guesses))) {
      const copy = await this.confirm(path, { sha256, size }, { ...search, trustEvicted: false });
      if (copy) return copy;
    }
    return null;
  }

  private async confirm(path: string, content: Content, search: CopySearch): Promise<Copy | null> {
    const stat = await this.disk.stat(path);
    if (stat?.isEvicted) {
      const isMatch = search.trustEvicted || this.known(path, stat) === content.sha256;
      return isMatch ? { path, stat } : null;
    }
    if (stat?.kind !== 'file') {
      this.tables.index.delete(path);
      this.tables.unhashed.delete(path);
      return null;
    }
    if (stat.size !== content.size) {
      this.record(path, stat, this.known(path, stat));
      return null;
    }
    const sha256 = await this.identify({ path, stat }, search.isThorough);
    return sha256 === content.sha256 ? { path, stat } : null;
  }
}
