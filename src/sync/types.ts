import type {
  RemotePlace,
  RemoteTrouble,
  RemoteWorkspace,
  SkippedFile,
} from '../../contract/workspaces';
import type { Workspace, WorkspaceStore } from '../store/types';

/** Each has a sentence at `sync.trouble` in src/locales. */
export type SyncTrouble =
  | RemoteTrouble
  | 'signedOut'
  | 'otherAccount'
  | 'removed'
  | 'serverUnreachable'
  | 'diskFull';

/** So many notes were deleted at once, on this device or on the remote, that sync waits for the user's word. */
export interface DeletionQuestion {
  where: 'device' | 'remote';
  count: number;
  /** The paths of a few. */
  sample: string[];
}

export interface SyncStatus {
  state: Workspace['syncState'];
  trouble: SyncTrouble | null;
  /** Changes that have yet to reach the drive or share. */
  waiting: number;
  /** Those of them that exist only on this device. */
  unsent: number;
  /** The last pass ended with some of them still waiting. */
  stalled: boolean;
  /** Of a long transfer. */
  progress: { done: number; total: number } | null;
  lastSyncAt: number | null;
  question: DeletionQuestion | null;
  skipped: SkippedFile[];
  /** What Reconnect mends. Null if it was disconnected, or the server has not been heard since launch. */
  connectionId: string | null;
}

/** All of them fail with a `Refusal`. */
export interface SyncActions {
  /**
   * Syncs a workspace with a folder from now on, for the account that is signed in. The notes on both sides are kept.
   * It serves an on-device workspace, and a synced one whose folder, connection or account has changed.
   */
  link: (ws: WorkspaceStore, place: RemotePlace) => Promise<void>;
  /** A new workspace in a folder. If this device syncs that folder already, it gives that workspace. */
  create: (name: string, place: RemotePlace) => Promise<Workspace>;
  /** The account's workspaces that are not on this device. */
  elsewhere: () => Promise<RemoteWorkspace[]>;
  /** Brings one of them here. Its notes arrive afterwards. */
  join: (remote: RemoteWorkspace) => Promise<Workspace>;
  /** Removes this device's copy of any workspace, and with `fromAccount` the server's. Remote files stay. */
  remove: (
    ws: WorkspaceStore,
    options?: { fromAccount?: boolean },
  ) => Promise<void>;
  /** Also has the server look at the remote. How it went shows in the status. */
  syncNow: (ws: WorkspaceStore) => Promise<void>;
  answer: (ws: WorkspaceStore, answer: 'delete' | 'keep') => Promise<void>;
}
