import { hasCode } from '../errors';
import type { KeyValuePort } from '../ports';
import { foldName } from './names';
import { PathTable } from './pathTable';
import { StoredTable } from './storedTable';
import type { Properties } from './types';

/** A file's size and date. While both stay the same, so does its content. */
export interface Stamp {
  size: number;
  modifiedMs: number;
}

export interface Content {
  sha256: string;
  size: number;
}

export interface IndexRow extends Stamp, Content {
  path: string;
}

/** A path that answers for content held elsewhere in the library. */
export interface Alias extends Stamp, Content {
  path: string;
}

interface PropertyRow {
  path: string;
  id: string;
  values: Properties;
}

export function sameStamp(one: Stamp, other: Stamp): boolean {
  return one.size === other.size && one.modifiedMs === other.modifiedMs;
}

const SHA256 = /^[0-9a-f]{64}$/;

function isContentRow(row: Partial<IndexRow>): boolean {
  return (
    SHA256.test(String(row.sha256)) &&
    typeof row.size === 'number' &&
    typeof row.modifiedMs === 'number'
  );
}

/** All that the library knows about its paths beyond what the disk says. */
export class Tables {
  /** A cache: any of it may be missing or out of date. */
  readonly index: StoredTable<IndexRow>;
  /** User data, saved before a change is acknowledged. */
  readonly aliases: StoredTable<Alias>;
  readonly properties: StoredTable<PropertyRow>;
  /** Files still to be hashed, by size. */
  readonly unhashed = new PathTable<{ path: string; size: number }>({
    keyOf: (row) => String(row.size),
  });
  /** Empty files that clients made in this run, to be filled by their next upload. */
  readonly placeholders = new PathTable<{ path: string; modifiedMs: number }>({
    keyOf: (row) => String(row.modifiedMs),
  });

  constructor(
    private readonly keyValue: KeyValuePort,
    libraryId: string,
    onIndexChange: (sha256: string) => void,
  ) {
    const byChecksum = { keyValue, keyOf: (row: Content) => row.sha256, isRow: isContentRow };
    this.index = new StoredTable<IndexRow>({
      ...byChecksum,
      prefix: `${libraryId}.index.`,
      onChange: onIndexChange,
    });
    this.aliases = new StoredTable<Alias>({
      ...byChecksum,
      prefix: `${libraryId}.aliases.`,
      matchName: foldName,
    });
    this.properties = new StoredTable<PropertyRow>({
      keyValue,
      prefix: `${libraryId}.properties.`,
      keyOf: (row) => row.id,
      isRow: (row) =>
        typeof row.id === 'string' && typeof row.values === 'object' && row.values !== null,
    });
  }

  /** Resolves to false when some user data was damaged. Its text is set aside, never overwritten. */
  async load(): Promise<boolean> {
    const damaged = [...(await this.aliases.load()), ...(await this.properties.load())];
    if (damaged.length > 0) {
      await this.keyValue.write(new Map(damaged.map(([key, text]) => [`damaged.${key}`, text])));
      await this.saveUserData();
    }
    await this.index.load().catch((error: unknown) => {
      // The survey at launch fills in an index that cannot be read.
      if (hasCode(error, 'newer-format')) throw error;
    });
    return damaged.length === 0;
  }

  hasUserData(path: string, isFolder: boolean): boolean {
    return [this.aliases, this.properties].some((table) => table.within(path, isFolder).length > 0);
  }

  move(from: string, to: string, isFolder: boolean): void {
    for (const table of this.all()) table.move(from, to, isFolder);
  }

  forget(path: string, isFolder: boolean): void {
    for (const table of this.all()) table.deleteWithin(path, isFolder);
  }

  async saveUserData(): Promise<void> {
    await this.aliases.save();
    await this.properties.save();
  }

  private all() {
    return [this.index, this.aliases, this.properties, this.unhashed, this.placeholders];
  }
}
