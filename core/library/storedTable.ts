import { Mutex } from 'async-mutex';

import type { KeyValuePort } from '../ports';
import { decodeRecord, encodeRecord } from '../records';
import { groupOf } from './groups';
import { PathTable, type TableOptions } from './pathTable';

interface StoredTableOptions<Row> extends TableOptions<Row> {
  keyValue: KeyValuePort;
  prefix: string;
  isRow(row: Partial<Row>): boolean;
}

/** A table kept in the key-value store. A row stays in one group for life, so its changes are atomic. */
export class StoredTable<Row extends { path: string }> extends PathTable<Row> {
  private readonly keysByGroup = new Map<string, Set<string>>();
  private readonly unsaved = new Set<string>();
  private readonly saving = new Mutex();

  constructor(private readonly store: StoredTableOptions<Row>) {
    super(store);
  }

  /** Gives the text of each damaged group by its key. The next save replaces those groups. */
  async load(): Promise<Map<string, string>> {
    const { keyValue, prefix } = this.store;
    const damaged = new Map<string, string>();
    for (const [key, text] of await keyValue.read(prefix)) {
      const rows = decodeRecord(text, this.isGroup);
      if (rows) for (const row of rows) this.set(row);
      else damaged.set(key, text);
    }
    this.unsaved.clear();
    for (const key of damaged.keys()) this.unsaved.add(key.slice(prefix.length));
    return damaged;
  }

  inGroup(group: string): Row[] {
    return [...(this.keysByGroup.get(group) ?? [])].flatMap((key) => this.withKey(key));
  }

  async save(): Promise<void> {
    if (this.unsaved.size === 0 && !this.saving.isLocked()) return;
    await this.saving.runExclusive(async () => {
      const groups = [...this.unsaved];
      this.unsaved.clear();
      const changes = new Map<string, string | null>();
      for (const group of groups) {
        const rows = this.inGroup(group);
        changes.set(this.store.prefix + group, rows.length > 0 ? encodeRecord(rows) : null);
      }
      try {
        if (changes.size > 0) await this.store.keyValue.write(changes);
      } catch (error) {
        for (const group of groups) this.unsaved.add(group);
        throw error;
      }
    });
  }

  /** Sets a row and saves it. If that fails, the table is as it was. */
  async commit(row: Row): Promise<void> {
    const previous = this.get(row.path);
    this.set(row);
    try {
      await this.save();
    } catch (error) {
      if (previous) this.set(previous);
      else this.delete(row.path);
      throw error;
    }
  }

  protected override changed(key: string): void {
    const group = groupOf(key);
    const keys = this.keysByGroup.get(group) ?? new Set<string>();
    this.keysByGroup.set(group, keys);
    if (this.hasKey(key)) keys.add(key);
    else keys.delete(key);
    this.unsaved.add(group);
    super.changed(key);
  }

  // Checked by hand: a schema library takes seconds over 50,000 rows in Hermes.
  private readonly isGroup = (data: unknown): data is Row[] =>
    Array.isArray(data) &&
    data.every(
      (row: Partial<Row> | null) =>
        typeof row?.path === 'string' && LIBRARY_PATH.test(row.path) && this.store.isRow(row),
    );
}

const LIBRARY_PATH = /^\/$|^(\/(?!\.\.?(\/|$))[^/\0]+)+$/;
