import type { NoteFormat } from '../notes/types';
import type { SqlRow, SqlValue, Statement } from '../platform/ports/database';
import type { MediaFiles } from '../platform/ports/files';
import type { Observable } from '../utils/observable';
import type { Condition } from './filter';

export interface Reader {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row | null>;
  /** Several queries in one trip to the database's thread. */
  batch<Results extends unknown[][] = SqlRow[][]>(
    statements: readonly Statement[],
  ): Promise<Results>;
}

export interface Transaction extends Reader {
  /** Queues a write. It travels with the next read or with the commit, and fails there. */
  run(sql: string, params?: readonly SqlValue[]): void;
  /** Tells subscribers, once the transaction has committed. */
  announce(change: StoreChange): void;
  /** Shows how far a long change has come, from 0 to 1. The user may then cancel it, which fails the next read or the commit. */
  progress(share: number): void;
}

export interface LongChange {
  share: number;
  /** Rolls all of it back. */
  cancel: () => void;
}

export interface StoreChange {
  workspaceId: string;
  subject:
    | 'notes'
    | 'folders'
    | 'snapshots'
    | 'attachments'
    | 'chats'
    | 'proposals'
    | 'workspaces';
  /** The notes that were written, trashed, restored or purged. */
  noteIds: readonly string[];
  /** A note came, went or changed a name, so links may lead elsewhere now. */
  namesChanged?: boolean;
  /** No note's names, tags or links changed, as in most saves. */
  wordsOnly?: boolean;
  /** The open editor saved its own typing. */
  typed?: boolean;
}

/** Reads wait for a running transaction. Inside one, use only its `tx`: a call to the store would wait forever. */
export interface Store extends Reader {
  media: MediaFiles;
  /** When each draft that an earlier run left behind was kept, by its note's id. */
  draftsAtLaunch: Map<string, number>;
  /** The running transaction, once it has told its progress. */
  longChange: Observable<LongChange | null>;
  /** Set by sync: downloads an attachment's bytes, and gives their storage key. Null if they cannot be had now. */
  fetchMedia?: (ws: WorkspaceStore, id: string) => Promise<string | null>;
  /** One that is not `durable` keeps no read waiting for the disk, and a power cut may undo it. */
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result> | Result,
    options?: { durable?: boolean },
  ): Promise<Result>;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (change: StoreChange) => void): () => void;
  /** Registers what saves an open editor's typing. Returns the function that removes it. */
  onFlush(flush: () => Promise<void>): () => void;
  /** Saves what is typed in open editors. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

export interface WorkspaceStore {
  store: Store;
  id: string;
  /** What the `workspace` column of each table holds. */
  key: number;
}

export interface WorkspaceLocation {
  kind: 'local' | 'cloud_drive' | 'smb';
  provider: 'drive_a' | 'drive_b' | 'drive_c' | null;
  remotePath: string | null;
  smbHost: string | null;
  smbShare: string | null;
}

export interface Workspace extends WorkspaceLocation {
  id: string;
  key: number;
  name: string;
  credentialRef: string;
  lastSyncAt: number | null;
  syncState: 'idle' | 'syncing' | 'error' | 'offline';
  noteCount: number;
  favoriteCount: number;
  trashCount: number;
}

export interface Folder {
  id: string;
  parentId: string | null;
  name: string;
  path: string;
  /** 0 at the top. */
  depth: number;
  createdAt: number;
  /** With those in its subfolders. */
  noteCount: number;
}

/** All that a list needs of a note. */
export interface NoteSummary {
  id: string;
  /** What other tables refer to the note by. Notes are numbered in the order they were taken. */
  key: number;
  title: string;
  /** Of its file in the workspace. */
  path: string;
  folderId: string | null;
  format: NoteFormat;
  snippet: string;
  tags: string[];
  favorite: boolean;
  /** YYYY-MM-DD, where the header or the file's name gives one. Otherwise the note's day is that of `createdAt`. */
  day: string | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  wordCount: number;
  tasksDone: number;
  tasksTotal: number;
  /** Rises with every write. */
  revision: number;
  /** The notes that it links to plus those that link to it. Counted only for lists. */
  linkCount?: number;
}

export interface Note extends NoteSummary {
  /** The whole file. */
  text: string;
  aliases: string[];
}

export interface NoteFilter {
  /** With its subfolders. */
  folderId?: string | null;
  /** All of these, each with its children. */
  tags?: readonly string[];
  favorite?: boolean;
  format?: NoteFormat | null;
  /** YYYY-MM-DD, both inclusive. A note is in the range if its day is, or the day it was last changed. */
  from?: string | null;
  to?: string | null;
  /** What else a note must meet, for the store's own lists. */
  where?: Condition;
}

export type Cursor = readonly (string | number)[];

export interface Page<Item> {
  items: Item[];
  /** Pass it as `after` for the next page. Null on the last. */
  next: Cursor | null;
}

export interface PageRequest {
  after?: Cursor | null;
  limit?: number;
}

export interface Undoable {
  undo: () => Promise<void>;
}
