import { linkKey } from '../../notes/links/resolve';
import type { SqlValue } from '../../platform/ports/database';
import type { Reader, WorkspaceStore } from '../types';
import { forgetItems, settle } from './agreed';
import { saveCursor } from './links';

export interface SyncedAttachment {
  id: string;
  path: string;
  storageKey: string;
  bytes: number;
  unfetched: number;
  /** Of the note that it was added to on this device. */
  noteId: string | null;
  /** The server's id for that note, once it has it. */
  noteItemId: string | null;
  /** These are null until its bytes have been hashed. */
  itemId: string | null;
  sha256: string | null;
  agreedPath: string | null;
  etag: string | null;
}

/** `condition` speaks of `attachments a` and `synced s`. */
export const attachmentsWhere = (
  db: Reader,
  condition: string,
  params: SqlValue[],
) =>
  db.all<SyncedAttachment>(
    `SELECT a.id, a.path, a.storage_key AS storageKey, a.bytes, a.unfetched, a.note_id AS noteId,
       (SELECT id FROM synced WHERE local_id = a.note_id AND remote_etag IS NOT NULL) AS noteItemId,
       s.id AS itemId, s.content AS sha256, s.path AS agreedPath, s.remote_etag AS etag
     FROM attachments a LEFT JOIN synced s ON s.local_id = a.id WHERE ${condition}`,
    params,
  );

export const attachmentWithId = async (ws: WorkspaceStore, id: string) =>
  (await attachmentsWhere(ws.store, 'a.id = ?', [id])).at(0);

export const attachmentOfItem = async (
  db: Reader,
  ws: WorkspaceStore,
  id: string,
) =>
  (await attachmentsWhere(db, 's.workspace = ? AND s.id = ?', [ws.key, id])).at(
    0,
  );

export const unhashedAttachments = (ws: WorkspaceStore) =>
  attachmentsWhere(
    ws.store,
    'a.id IN (SELECT id FROM attachments INDEXED BY attachments_dirty WHERE workspace = ? AND dirty) AND s.id IS NULL',
    [ws.key],
  );

export const recordHash = (
  ws: WorkspaceStore,
  { id, path }: SyncedAttachment,
  content: string,
) =>
  ws.store.transaction(tx => {
    const ours = { id, path, content, trashed: false };
    settle(tx, ws, [
      { id, kind: 'attachment', etag: null, theirs: ours, ours },
    ]);
  });

/** False if the attachment has gone or changed during its download. */
export const markFetched = (
  ws: WorkspaceStore,
  { id, storageKey }: SyncedAttachment,
) =>
  ws.store.transaction(async tx =>
    Boolean(
      await tx.first(
        'UPDATE attachments SET unfetched = 0 WHERE id = ? AND storage_key = ? RETURNING 1',
        [id, storageKey],
      ),
    ),
  );

/** For one whose bytes neither this device nor the server has. */
export const unqueueAttachment = (ws: WorkspaceStore, id: string) =>
  ws.store.transaction(tx =>
    tx.run('UPDATE attachments SET dirty = 0 WHERE id = ?', [id]),
  );

/** True if a note `n` that meets the condition refers to the file name `leaf`. `?1` is the workspace. */
export const isShownBy = (leaf: string, condition: string) =>
  `EXISTS (SELECT 1 FROM media_uses u CROSS JOIN notes n ON n.key = u.note
     WHERE u.workspace = ?1 AND u.leaf = ${leaf} AND u.dropped_at IS NULL AND ${condition})`;

/**
 * Undoes the deletion of the attachments that a note turns out to show: one that came back from the Trash, or from
 * another device. True if some have to be read from the feed again.
 */
export const reviveAttachments = (ws: WorkspaceStore) =>
  ws.store.transaction(async tx => {
    tx.run(
      `UPDATE attachments AS a SET dirty = 1
       WHERE id IN (SELECT local_id FROM synced INDEXED BY synced_spare WHERE workspace = ?1 AND kind = 'attachment' AND trashed)
         AND ${isShownBy('a.leaf', 'n.deleted_at IS NULL')}`,
      [ws.key],
    );
    const released = await tx.all<{ id: string; path: string }>(
      `SELECT id, path FROM synced WHERE local_id IS NULL AND +workspace = ? AND kind = 'attachment' AND NOT trashed`,
      [ws.key],
    );
    if (released.length === 0) return false;
    const shown = await tx.all<{ id: string }>(
      `SELECT r.key AS id FROM json_each(?2) r WHERE ${isShownBy('r.value', 'n.deleted_at IS NULL')}`,
      [
        ws.key,
        JSON.stringify(
          Object.fromEntries(
            released.map(({ id, path }) => [id, linkKey(path)]),
          ),
        ),
      ],
    );
    forgetItems(
      tx,
      ws,
      shown.map(({ id }) => id),
    );
    if (shown.length > 0) saveCursor(tx, ws, null);
    return shown.length > 0;
  });
