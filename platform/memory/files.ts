import { createHash } from 'node:crypto';

import { AppError, NOT_ENOUGH_STORAGE } from '../../core/errors';
import { nameOf, parentOf, segmentsOf } from '../../core/library/paths';
import type { FileReader, FileStat, FilesPort, FileWriter, FolderChild } from '../../core/ports';

interface Dated {
  modifiedMs: number;
  createdMs: number;
}
interface MemoryFile extends Dated {
  bytes: Buffer;
  isEvicted?: boolean;
}
interface MemoryFolder extends Dated {
  children: Map<string, MemoryFile | MemoryFolder>;
}

function sha256Of(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function sizeOf(node: MemoryFile | MemoryFolder): number {
  if ('bytes' in node) return node.bytes.length;
  return [...node.children.values()].reduce((total, child) => total + sizeOf(child), 0);
}

function statOf(node: MemoryFile | MemoryFolder): FileStat {
  const { modifiedMs, createdMs } = node;
  if ('children' in node) return { kind: 'folder', size: 0, modifiedMs, createdMs };
  // Like an iCloud stub, an evicted file does not show its size.
  if (node.isEvicted) return { kind: 'file', size: 0, modifiedMs, createdMs, isEvicted: true };
  return { kind: 'file', size: node.bytes.length, modifiedMs, createdMs };
}

/** A case-sensitive disk in memory. `put`, `get` and `evict` act as a program outside the app would. */
export class MemoryFiles implements FilesPort {
  /** Bytes that the disk can hold. */
  capacity = Infinity;
  /** False is like Android, where no copy is free. */
  canClone = true;
  private lastChangeMs = 0;
  private readonly top: MemoryFolder = { children: new Map(), modifiedMs: 0, createdMs: 0 };

  constructor(private readonly now: () => number) {}

  get usedBytes(): number {
    return sizeOf(this.top);
  }

  put(path: string, content: Uint8Array | string): void {
    this.createFolders(parentOf(path));
    this.attach(path, { ...this.dates(), bytes: Buffer.from(content) });
  }

  get(path: string): Buffer | null {
    const node = this.find(path);
    return node && 'bytes' in node ? node.bytes : null;
  }

  /** The path of every file below a folder, relative to it and sorted. */
  paths(folder: string): string[] {
    const node = this.find(folder);
    if (!node || 'bytes' in node) return node ? [''] : [];
    const names = [...node.children.keys()].sort();
    return names.flatMap((name) =>
      this.paths(`${folder}/${name}`).map((rest) => `/${name}${rest}`),
    );
  }

  evict(path: string): void {
    this.file(path).isEvicted = true;
  }

  async stat(path: string): Promise<FileStat | null> {
    const node = this.find(path);
    return node ? statOf(node) : null;
  }

  async list(path: string): Promise<FolderChild[]> {
    return [...this.folder(path).children].map(([name, node]) => ({ name, ...statOf(node) }));
  }

  async makeFolder(path: string): Promise<void> {
    this.createFolders(path);
  }

  async rename(from: string, to: string): Promise<void> {
    const node = this.find(from);
    if (!node) throw new AppError('not-found', `${from} does not exist`);
    if (from === to) return;
    this.attach(to, node);
    this.detach(from);
  }

  async copy(from: string, to: string): Promise<void> {
    const { bytes } = this.file(from);
    this.requireRoom(bytes.length);
    this.attach(to, { ...this.dates(), bytes });
  }

  async clone(from: string, to: string): Promise<boolean> {
    if (this.canClone) this.attach(to, { ...this.file(from) });
    return this.canClone;
  }

  async remove(path: string): Promise<void> {
    if (this.find(path)) this.detach(path);
  }

  async flush(path: string): Promise<void> {
    this.file(path);
  }

  async setModified(path: string, modifiedMs: number): Promise<void> {
    const node = this.find(path);
    if (node) node.modifiedMs = modifiedMs;
  }

  async openRead(path: string): Promise<FileReader> {
    const { bytes } = this.file(path);
    return {
      read: async (position, length) => bytes.subarray(position, position + length),
      close: async () => {},
    };
  }

  async openWrite(path: string): Promise<FileWriter> {
    const file: MemoryFile = { ...this.dates(), bytes: Buffer.alloc(0) };
    this.attach(path, file);
    return {
      write: async (bytes) => {
        this.requireRoom(bytes.length);
        file.bytes = Buffer.concat([file.bytes, bytes]);
      },
      finish: async () => sha256Of(file.bytes),
      abort: async () => {},
    };
  }

  async readText(path: string): Promise<string | null> {
    return this.get(path)?.toString() ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.requireRoom(Buffer.byteLength(text));
    this.attach(path, { ...this.dates(), bytes: Buffer.from(text) });
  }

  async hash(path: string): Promise<string> {
    return sha256Of(this.file(path).bytes);
  }

  async freeSpace(): Promise<number> {
    return this.capacity === Infinity ? Number.MAX_SAFE_INTEGER : this.capacity - this.usedBytes;
  }

  private dates(): Dated {
    this.lastChangeMs = Math.max(this.now(), this.lastChangeMs + 1);
    return { modifiedMs: this.lastChangeMs, createdMs: this.lastChangeMs };
  }

  private requireRoom(size: number): void {
    if (this.capacity !== Infinity && this.usedBytes + size > this.capacity) {
      throw new AppError('no-space', NOT_ENOUGH_STORAGE);
    }
  }

  private find(path: string): MemoryFile | MemoryFolder | undefined {
    let node: MemoryFile | MemoryFolder | undefined = this.top;
    for (const name of segmentsOf(path)) {
      node = node && 'children' in node ? node.children.get(name) : undefined;
    }
    return node;
  }

  private file(path: string): MemoryFile {
    const node = this.find(path);
    if (!node) throw new AppError('not-found', `${path} does not exist`);
    if ('children' in node) throw new AppError('is-a-folder', `${path} is a folder`);
    node.isEvicted = false;
    return node;
  }

  private folder(path: string): MemoryFolder {
    const node = this.find(path);
    if (!node || 'bytes' in node) throw new AppError('not-found', `${path} is not a folder`);
    return node;
  }

  private createFolders(path: string): void {
    const node = this.find(path);
    if (node && 'bytes' in node) throw new AppError('not-a-folder', `${path} is a file`);
    if (node) return;
    this.createFolders(parentOf(path));
    this.attach(path, { ...this.dates(), children: new Map() });
  }

  private attach(path: string, node: MemoryFile | MemoryFolder): void {
    const parent = this.folder(parentOf(path));
    const old = parent.children.get(nameOf(path));
    if (old && ('children' in old || 'children' in node)) {
      throw new AppError('exists', `${path} already exists`);
    }
    parent.children.set(nameOf(path), node);
    parent.modifiedMs = this.dates().modifiedMs;
  }

  private detach(path: string): void {
    const parent = this.folder(parentOf(path));
    parent.children.delete(nameOf(path));
    parent.modifiedMs = this.dates().modifiedMs;
  }
}
