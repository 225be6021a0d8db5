import type { FileReader } from '../ports';

export type DuplicatePolicy = 'skip' | 'rename';

/** A file, folder or alias. Library paths start with "/" and, the root aside, do not end with one. */
export interface Entry {
  path: string;
  name: string;
  isFolder: boolean;
  size: number;
  modifiedMs: number;
  createdMs: number;
  isEvicted?: boolean;
  /** On an alias: the path of the real file that holds its content. */
  aliasOf?: string;
}

export interface Progress {
  done: number;
  total: number;
}

/** A complete file on the library's volume, ready to enter it by one rename. */
export interface StagedFile {
  location: string;
  size: number;
  sha256: string;
}

export interface IncomingFile {
  /** One write at a time. */
  write(bytes: Uint8Array): Promise<void>;
  finish(): Promise<StagedFile>;
  /** Removes the temp file unless the library has taken it. Safe at any point; never rejects. */
  discard(): Promise<void>;
}

/** Checked against what is at the path in the same serialised step as the change. */
export type Precondition = (current: Entry | null) => boolean;

export interface UploadRequest {
  path: string;
  policy: DuplicatePolicy;
  /** The request carries a lock token or If-Match. */
  isEditorSave?: boolean;
  precondition?: Precondition;
}

export interface CaptureRequest {
  /** Created when missing. */
  folder: string;
  /** Already repaired. */
  name: string;
  /** The name was made up, so a duplicate takes the name of the file that it duplicates. */
  isUnnamed?: boolean;
  policy: DuplicatePolicy;
  /** Runs once the outcome is decided, before the library changes. */
  beforeCommit?: (outcome: 'saved' | 'renamed' | 'skipped', path: string) => Promise<void>;
}

export interface Admission {
  /**
   * - `saved`: a new file, or a fresh empty placeholder filled with a duplicate under Rename
   * - `replaced`: an existing file now has the new content
   * - `renamed`: a duplicate, saved under a suffixed name
   * - `skipped`: a duplicate; no new copy (an upload to a new path leaves an alias)
   * - `unchanged`: an editor saved the same content under Rename
   */
  outcome: 'saved' | 'replaced' | 'renamed' | 'skipped' | 'unchanged';
  /** What answers for the content now: the new file, the alias, or the file already held. */
  entry: Entry;
}

export interface TransferOptions {
  /** What to do when the destination is taken: reject with `exists` (default), replace, or add " (2)". */
  onConflict?: 'refuse' | 'replace' | 'suffix';
  /** Copy a folder without its contents. */
  isShallow?: boolean;
  /** Checked against the source. */
  precondition?: Precondition;
}

export interface Transfer {
  path: string;
  replaced: boolean;
}

/** WebDAV dead properties. The library stores both key and value as opaque text. */
export type Properties = Readonly<Record<string, string>>;

export interface CancelSignal {
  readonly isCancelled: boolean;
}

/**
 * The only way to read or change the user's files. Paths match without regard to case or Unicode
 * form; entries carry the stored spelling. Failures are `AppError`s: `not-found`, `exists`,
 * `parent-missing`, `not-a-folder`, `is-a-folder`, `into-itself`, `invalid-name`, `forbidden` (the
 * root itself, "..", or a link), `precondition-failed` and `no-space`.
 */
export interface Library {
  stat(path: string): Promise<Entry | null>;
  /** Unsorted, with hidden names and aliases. */
  list(path: string): Promise<Entry[]>;
  /** The entry describes the very bytes that the reader gives, even if the file is then replaced. */
  open(path: string): Promise<{ entry: Entry; reader: FileReader }>;
  /** The host path of a file's bytes, fetched from iCloud if need be. */
  locate(path: string): Promise<string>;
  checksum(path: string): Promise<string>;
  /** Every visible folder but the root, in no order. */
  folders(): Promise<string[]>;

  /** The parent must exist. */
  createFolder(path: string): Promise<Entry>;
  /** Rejects as `upload` would for this path, so that a server can answer before the body. */
  checkUpload(request: UploadRequest): Promise<void>;
  /** Rejects at once if there is no room for `expectedSize`. */
  receive(expectedSize?: number | null): Promise<IncomingFile>;
  upload(file: StagedFile, request: UploadRequest): Promise<Admission>;
  /** A skipped file stays where it was staged, for the caller to remove. */
  capture(file: StagedFile, request: CaptureRequest): Promise<Admission>;
  move(from: string, to: string, options?: TransferOptions): Promise<Transfer>;
  copy(from: string, to: string, options?: TransferOptions): Promise<Transfer>;
  remove(path: string, precondition?: Precondition): Promise<void>;

  /** `path` is an entry's own. */
  properties(path: string): Properties | undefined;
  /** `change` runs in a serialised step, and may throw to leave everything as it was. */
  updateProperties(path: string, change: (current: Properties) => Properties): Promise<void>;
}
