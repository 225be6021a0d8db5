import type { Share, ShareSession } from '../capture/types';
import type { DuplicatePolicy, Entry, Progress } from '../library/types';
import type { ServerState } from '../webdav/types';

export interface Settings {
  silentMode: boolean;
  defaultFolderPath: string;
  duplicatePolicy: DuplicatePolicy;
  storageRoot: 'local' | 'icloud';
  serverPort: number;
  serverUser: string;
  sortKey: 'name' | 'date' | 'size';
  sortAsc: boolean;
}

/** Something that happened out of the user's sight, shown until dismissed. */
export interface Notice {
  id: number;
  message: string;
}

export interface StorageState {
  icloud: 'unsupported' | 'unavailable' | 'available';
  /** Differs from the setting while the app has fallen back to local storage. */
  active: Settings['storageRoot'];
}

export interface AppState {
  settings: Settings;
  serverPassword: string;
  server: ServerState;
  storage: StorageState;
  /** Null unless the index is being rebuilt. */
  rebuild: Progress | null;
  notices: Notice[];
  /** Rises when the library has changed, a few times a second at most. */
  libraryRevision: number;
}

export interface EntryDetails extends Entry {
  mimeType: string;
  /** Null for a folder. */
  sha256: string | null;
}

export interface Failure {
  path: string;
  reason: string;
}

/** All that screens can ask for. Arguments and results are plain JSON, so that it also works over RPC. */
export interface AppApi {
  /** Visible entries, unsorted. */
  listFolder(path: string): Promise<Entry[]>;
  /** Every visible folder but the root, unsorted. */
  listFolders(): Promise<string[]>;
  describe(path: string): Promise<EntryDetails>;
  /** Files and folders inside, at any depth. */
  countItems(folder: string): Promise<number>;
  readText(path: string): Promise<{ text: string; isTruncated: boolean }>;
  /** `canOpen` holds for http and https only. */
  readLink(path: string): Promise<{ url: string; canOpen: boolean }>;

  /** These two give the new path, and reject with the message to show beside the field. */
  createFolder(parent: string, name: string): Promise<string>;
  rename(path: string, name: string): Promise<string>;
  /** These three go on past a failure, and list the items that failed. */
  move(paths: string[], folder: string): Promise<Failure[]>;
  copy(paths: string[], folder: string): Promise<Failure[]>;
  remove(paths: string[]): Promise<Failure[]>;
  /** Completes waiting jobs, and looks for changes made from outside. */
  refresh(): Promise<void>;

  /** A new port restarts a running server; a new storage location stops it. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  regeneratePassword(): Promise<void>;
  rebuildIndex(): Promise<'rebuilt' | 'cancelled'>;
  cancelRebuild(): Promise<void>;
  startServer(): Promise<void>;
  stopServer(): Promise<void>;
  dismissNotice(id: number): Promise<void>;
}

/** The running app, as its host holds it. */
export interface App {
  api: AppApi;
  /** A new object after each change; parts that did not change keep their identity. */
  getState(): AppState;
  subscribe(listener: () => void): () => void;
  /** Files the job at once, so the verdict is final. With `folder`, it saves there without asking. */
  openShare(share: Share, folder?: string): ShareSession;
  /** The host path of a file's bytes, for previews and the Share action. */
  locate(path: string): Promise<string>;
  /** Resolves when the jobs that were waiting are filed. */
  completeJobs(): Promise<void>;
  close(): Promise<void>;
}
