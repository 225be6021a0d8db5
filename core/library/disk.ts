import { AppError, hasCode } from '../errors';
import type { FileStat, FilesPort, FolderChild } from '../ports';
import { FolderNames } from './folderNames';
import { childPath, isWithin, nameOf, parentOf, ROOT } from './paths';

/** The library's folder on disk, with the names in each folder remembered until its date changes. */
export class Disk {
  private readonly names = new Map<string, FolderNames>();
  private changesBegun = 0;
  private isChanging = false;

  constructor(
    private readonly files: FilesPort,
    private readonly root: string,
    private readonly onChange: (isFolder: boolean) => void,
  ) {}

  locate(path: string): string {
    return path === ROOT ? this.root : this.root + path;
  }

  stat(path: string): Promise<FileStat | null> {
    return this.files.stat(this.locate(path));
  }

  async list(folder: string): Promise<FolderChild[]> {
    return (await this.read(folder)).children;
  }

  /** What is remembered, unchecked: good for a guess that a `stat` then confirms. */
  rememberedSpelling(folder: string, name: string): string | undefined {
    return this.names.get(folder)?.spellingOf(name);
  }

  /** `justSeen`, a stat of the folder that the caller has at hand, usually saves another. */
  async namesIn(folder: string, justSeen?: FileStat | null): Promise<FolderNames> {
    const known = this.names.get(folder);
    if (known) {
      if (justSeen?.modifiedMs === known.modifiedMs) return known;
      const changesBefore = this.changesBegun;
      const wasChanging = this.isChanging;
      const stat = await this.stat(folder);
      // A change of our own moves the date too, and updates the names itself.
      const isOurs = wasChanging || this.changesBegun !== changesBefore;
      if (isOurs || stat?.modifiedMs === known.modifiedMs) return known;
    }
    return (await this.read(folder)).names;
  }

  /** Calls `visit` for each file below a folder. Without `onUnreadable`, an unreadable folder rejects. */
  async walk(
    folder: string,
    visit: (path: string, stat: FileStat) => void,
    hooks: { afterFolder?(): Promise<void>; onUnreadable?(): void } = {},
  ): Promise<void> {
    const children = await this.list(folder).catch((error: unknown) => {
      if (hasCode(error, 'not-found')) return [];
      if (!hooks.onUnreadable) throw error;
      hooks.onUnreadable();
      return [];
    });
    for (const child of children) {
      if (child.kind === 'file') visit(childPath(folder, child.name), child);
    }
    await hooks.afterFolder?.();
    for (const child of children) {
      if (child.kind === 'folder') await this.walk(childPath(folder, child.name), visit, hooks);
    }
  }

  makeFolder(path: string): Promise<void> {
    return this.change({ added: path }, true, () => this.files.makeFolder(this.locate(path)));
  }

  bringIn(location: string, path: string, isFolder: boolean): Promise<void> {
    return this.change({ added: path }, isFolder, () =>
      this.files.rename(location, this.locate(path)),
    );
  }

  takeOut(path: string, location: string, isFolder: boolean): Promise<void> {
    return this.change({ removed: path }, isFolder, () =>
      this.files.rename(this.locate(path), location),
    );
  }

  move(from: string, to: string, isFolder: boolean): Promise<void> {
    return this.change({ removed: from, added: to }, isFolder, () =>
      this.files.rename(this.locate(from), this.locate(to)),
    );
  }

  private async read(folder: string): Promise<{ children: FolderChild[]; names: FolderNames }> {
    const changesBefore = this.isChanging ? -1 : this.changesBegun;
    const stat = await this.stat(folder);
    if (!stat && folder === ROOT) {
      // The user can delete the whole library folder from outside.
      await this.files.makeFolder(this.root);
    } else if (stat?.kind !== 'folder' && folder !== ROOT) {
      throw new AppError('not-found', `${folder} no longer exists`);
    }
    const children = await this.files.list(this.locate(folder));
    const known = this.names.get(folder);
    if (known && known.modifiedMs === stat?.modifiedMs && known.size === children.length) {
      return { children, names: known };
    }
    const names = new FolderNames(stat?.modifiedMs ?? 0, children);
    if (this.changesBegun === changesBefore) this.names.set(folder, names);
    return { children, names };
  }

  /** Callers hold the library's lock, so changes never overlap. */
  private async change(
    { added, removed }: { added?: string; removed?: string },
    isFolder: boolean,
    apply: () => Promise<void>,
  ): Promise<void> {
    const parents = new Set<string>();
    if (added) parents.add(parentOf(added));
    if (removed) parents.add(parentOf(removed));
    // Finding a name free has just checked that folder's date. Finding one taken has not.
    const isNewName =
      added && !removed && this.rememberedSpelling(parentOf(added), nameOf(added)) === undefined;
    for (const parent of isNewName ? [] : parents) {
      const known = this.names.get(parent);
      if (known && known.modifiedMs !== (await this.stat(parent))?.modifiedMs) {
        this.names.delete(parent);
      }
    }
    this.changesBegun += 1;
    this.isChanging = true;
    try {
      await apply();
      if (removed) this.names.get(parentOf(removed))?.delete(nameOf(removed));
      if (added) this.names.get(parentOf(added))?.add(nameOf(added), isFolder);
      if (removed && isFolder) this.forgetWithin(removed);
      for (const parent of parents) {
        const known = this.names.get(parent);
        // The change is made. If the date cannot be read, the folder is simply listed again.
        if (known) known.modifiedMs = (await this.stat(parent).catch(() => null))?.modifiedMs ?? 0;
      }
    } finally {
      this.isChanging = false;
    }
    this.onChange(isFolder);
  }

  private forgetWithin(path: string): void {
    for (const folder of this.names.keys()) if (isWithin(folder, path)) this.names.delete(folder);
  }
}
