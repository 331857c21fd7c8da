import { list } from '../sql';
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

export const agreedEtags = async (ws: WorkspaceStore) =>
  (
    await ws.store.all<{ etag: string }>(
      'SELECT remote_etag AS etag FROM synced WHERE workspace = ? AND remote_etag IS NOT NULL',
      [ws.key],
    )
  ).map(row => row.etag);

/** These versions, or all, no longer count as agreed. The next pass reads the whole feed, and keeps whatever only one side has. */
export function forgetAgreement(
  tx: Transaction,
  ws: WorkspaceStore,
  etags?: string[],
): void {
  tx.run(
    `UPDATE synced SET remote_etag = NULL, sending = NULL
     WHERE workspace = ?1 AND (?2 IS NULL OR remote_etag IS NULL OR remote_etag IN (SELECT value FROM json_each(?2)))`,
    [ws.key, etags ? list(etags) : null],
  );
  for (const sql of [
    'DELETE FROM synced WHERE workspace = ? AND local_id IS NULL AND remote_etag IS NULL',
    'DELETE FROM synced_folders WHERE workspace = ?',
    ...['notes', 'attachments'].map(
      table => `UPDATE ${table} SET dirty = 1 WHERE workspace = ?
        AND NOT EXISTS (SELECT 1 FROM synced WHERE local_id = ${table}.id AND remote_etag IS NOT NULL)`,
    ),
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
