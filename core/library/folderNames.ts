import type { FolderChild } from '../ports';
import { foldName } from './names';

/** One folder's names, so that matching without regard to case needs no listing. */
export class FolderNames {
  readonly subfolders = new Set<string>();
  /** The last suffix given out for a name, so that the hundredth "image.jpg" is as quick as the first. */
  readonly lastSuffix = new Map<string, number>();
  private readonly spellings = new Map<string, string>();
  /** Names that fold like another one here. Only outside tools make them. */
  private readonly twins = new Set<string>();

  constructor(
    public modifiedMs: number,
    children: FolderChild[],
  ) {
    for (const { name, kind } of children) this.add(name, kind === 'folder');
  }

  get size(): number {
    return this.spellings.size + this.twins.size;
  }

  spellingOf(name: string): string | undefined {
    return this.twins.has(name) ? name : this.spellings.get(foldName(name));
  }

  add(name: string, isFolder: boolean): void {
    const folded = foldName(name);
    if ((this.spellings.get(folded) ?? name) === name) this.spellings.set(folded, name);
    else this.twins.add(name);
    if (isFolder) this.subfolders.add(name);
  }

  delete(name: string): void {
    this.subfolders.delete(name);
    this.lastSuffix.clear();
    if (this.twins.delete(name)) return;
    const folded = foldName(name);
    this.spellings.delete(folded);
    const twin = [...this.twins].find((other) => foldName(other) === folded);
    if (twin === undefined) return;
    this.twins.delete(twin);
    this.spellings.set(folded, twin);
  }
}
