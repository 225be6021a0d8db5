import { isWithin, nameOf, parentOf, rebase } from './paths';

export interface TableOptions<Row> {
  /** A second way to find rows, which must not change when a row moves. */
  keyOf(row: Row): string;
  /** Names that give the same value are the same name. Exact by default. */
  matchName?(name: string): string;
  onChange?(key: string): void;
}

/** Rows about library paths, which follow their files and folders around. */
export class PathTable<Row extends { path: string }> {
  private readonly byFolder = new Map<string, Map<string, Row>>();
  private readonly byKey = new Map<string, Row[]>();

  constructor(private readonly options: TableOptions<Row>) {}

  get isEmpty(): boolean {
    return this.byKey.size === 0;
  }

  get(path: string): Row | undefined {
    if (this.byFolder.size === 0) return undefined;
    return this.byFolder.get(parentOf(path))?.get(this.slotOf(path));
  }

  /** Oldest first. */
  withKey(key: string): Row[] {
    return this.byKey.get(key)?.slice() ?? [];
  }

  hasKey(key: string): boolean {
    return this.byKey.has(key);
  }

  inFolder(folder: string): Row[] {
    return [...(this.byFolder.get(folder)?.values() ?? [])];
  }

  all(): Row[] {
    return [...this.byKey.values()].flat();
  }

  /** The row at `path` and, for a folder, all below it. Files skip the search through folders. */
  within(path: string, isFolder: boolean): Row[] {
    const own = this.get(path);
    const rows = own ? [own] : [];
    if (!isFolder) return rows;
    for (const [folder, children] of this.byFolder) {
      if (isWithin(folder, path)) for (const row of children.values()) rows.push(row);
    }
    return rows;
  }

  set(row: Row): void {
    this.delete(row.path);
    this.link(row);
    const key = this.options.keyOf(row);
    const rows = this.byKey.get(key);
    if (rows) rows.push(row);
    else this.byKey.set(key, [row]);
    this.changed(key);
  }

  delete(path: string): void {
    const row = this.get(path);
    if (!row) return;
    this.unlink(row);
    const key = this.options.keyOf(row);
    const rows = this.byKey.get(key) ?? [];
    rows.splice(rows.indexOf(row), 1);
    if (rows.length === 0) this.byKey.delete(key);
    this.changed(key);
  }

  deleteWithin(path: string, isFolder: boolean): void {
    for (const row of this.within(path, isFolder)) this.delete(row.path);
  }

  /** Rows keep their place in `withKey`, so the first copy of a file stays the first. */
  move(from: string, to: string, isFolder: boolean): void {
    for (const row of this.within(from, isFolder)) {
      this.unlink(row);
      row.path = rebase(row.path, from, to);
      this.delete(row.path);
      this.link(row);
      this.changed(this.options.keyOf(row));
    }
  }

  protected changed(key: string): void {
    this.options.onChange?.(key);
  }

  private slotOf(path: string): string {
    return this.options.matchName?.(nameOf(path)) ?? nameOf(path);
  }

  private link(row: Row): void {
    const folder = parentOf(row.path);
    const children = this.byFolder.get(folder) ?? new Map<string, Row>();
    this.byFolder.set(folder, children.set(this.slotOf(row.path), row));
  }

  private unlink(row: Row): void {
    const folder = parentOf(row.path);
    const children = this.byFolder.get(folder);
    children?.delete(this.slotOf(row.path));
    if (children?.size === 0) this.byFolder.delete(folder);
  }
}
