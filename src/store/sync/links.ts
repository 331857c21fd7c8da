import type {
  Reader,
  Store,
  Transaction,
  Workspace,
  WorkspaceStore,
} from '../types';

/** The one server, account and workspace there that a workspace on this device belongs to. */
export interface Binding {
  server: string;
  accountId: string;
  remoteId: string;
}

export interface SyncLink extends Binding {
  workspaceId: string;
  key: number;
  cursor: string | null;
  name: string;
  agreedName: string;
  foldersVersion: string | null;
  foldersChanged: number;
  lastSyncAt: number | null;
}

const SELECT = `SELECT w.id AS workspaceId, w.key, w.name, w.last_sync_at AS lastSyncAt, server, account_id AS accountId,
  remote_id AS remoteId, cursor, l.name AS agreedName, folders_version AS foldersVersion, folders_changed AS foldersChanged
  FROM sync_links l JOIN workspaces w ON w.key = l.workspace`;

export const listLinks = (store: Store) => store.all<SyncLink>(SELECT);

export const readLink = async (db: Reader, ws: WorkspaceStore) =>
  (await db.first<SyncLink>(`${SELECT} WHERE workspace = ?`, [ws.key]))!;

export const saveCursor = (
  tx: Transaction,
  ws: WorkspaceStore,
  cursor: string | null,
) =>
  tx.run('UPDATE sync_links SET cursor = ? WHERE workspace = ?', [
    cursor,
    ws.key,
  ]);

/** Nothing counts as agreed any more, so the next pass compares everything, and keeps whatever only one side has. */
export function forgetAgreement(tx: Transaction, ws: WorkspaceStore): void {
  for (const sql of [
    'DELETE FROM synced WHERE workspace = ? AND local_id IS NULL',
    'DELETE FROM synced_folders WHERE workspace = ?',
    'UPDATE synced SET remote_etag = NULL, sending = NULL WHERE workspace = ?',
    'UPDATE notes SET dirty = 1 WHERE workspace = ?',
    'UPDATE attachments SET dirty = 1 WHERE workspace = ?',
    'UPDATE sync_links SET cursor = NULL, folders_changed = 1 WHERE workspace = ?',
  ]) {
    tx.run(sql, [ws.key]);
  }
}

export const bindWorkspace = (
  ws: WorkspaceStore,
  { server, accountId, remoteId }: Binding,
) =>
  ws.store.transaction(tx => {
    forgetAgreement(tx, ws);
    tx.run(
      `REPLACE INTO sync_links (workspace, name, server, account_id, remote_id)
       SELECT key, name, ?, ?, ? FROM workspaces WHERE key = ?`,
      [server, accountId, remoteId, ws.key],
    );
  });

/** Takes the server's name, unless the workspace has been renamed here since it was called `seen`. */
export const agreeOnName = (ws: WorkspaceStore, name: string, seen: string) =>
  ws.store.transaction(tx => {
    tx.run('UPDATE sync_links SET name = ? WHERE workspace = ?', [
      name,
      ws.key,
    ]);
    tx.run('UPDATE workspaces SET name = ? WHERE key = ? AND name = ?', [
      name,
      ws.key,
      seen,
    ]);
    tx.announce({ workspaceId: ws.id, subject: 'workspaces', noteIds: [] });
  });

/** Tells no subscriber: screens take these from the running sync. */
export const recordState = (
  ws: WorkspaceStore,
  state: Workspace['syncState'],
  lastSyncAt: number | null,
) =>
  ws.store.transaction(tx =>
    tx.run(
      'UPDATE workspaces SET sync_state = ?, last_sync_at = ? WHERE key = ?',
      [state, lastSyncAt, ws.key],
    ),
  );
