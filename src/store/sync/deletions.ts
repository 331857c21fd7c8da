import { isMassDeletion, SAMPLE_OF_DELETED } from '../../sync/plan';
import { LIST, list } from '../sql';
import { takeFromTrash } from '../trash';
import type { Reader, WorkspaceStore } from '../types';
import { forgetItems } from './agreed';
import { saveCursor } from './links';

const UNASKED = `s.kind = 'note' AND s.remote_etag IS NOT NULL AND NOT s.trashed AND NOT s.may_delete`;

/** The notes that were deleted here, and that the server still has. `?1` is the workspace. */
export const DELETIONS = `(
  SELECT s.id, s.local_id, s.path FROM notes n INDEXED BY notes_dirty CROSS JOIN synced s ON s.local_id = n.id
  WHERE n.workspace = ?1 AND n.dirty AND n.deleted_at IS NOT NULL AND ${UNASKED}
  UNION ALL SELECT s.id, NULL, s.path FROM synced s WHERE s.local_id IS NULL AND +s.workspace = ?1 AND ${UNASKED})`;

/** Null unless they are so many that they wait for the user's word. */
export async function heldDeletions(db: Reader, ws: WorkspaceStore) {
  const [{ count, left }] = await db.all<{ count: number; left: number }>(
    `SELECT count(*) AS count, (SELECT note_count FROM workspaces WHERE key = ?1) AS "left" FROM ${DELETIONS}`,
    [ws.key],
  );
  if (!isMassDeletion(count, count + left)) return null;
  const rows = await db.all<{ path: string }>(
    `SELECT path FROM ${DELETIONS} ORDER BY path LIMIT ${SAMPLE_OF_DELETED}`,
    [ws.key],
  );
  return { count, sample: rows.map(row => row.path) };
}

export const settleDeletions = (
  ws: WorkspaceStore,
  answer: 'delete' | 'keep',
) =>
  ws.store.transaction(async tx => {
    const rows = await tx.all<{ id: string; localId: string | null }>(
      `SELECT id, local_id AS localId FROM ${DELETIONS}`,
      [ws.key],
    );
    if (answer === 'delete') {
      return tx.run(
        `UPDATE synced SET may_delete = 1 WHERE workspace = ? AND id IN ${LIST}`,
        [ws.key, list(rows.map(row => row.id))],
      );
    }
    await takeFromTrash(
      tx,
      ws,
      rows.flatMap(row => row.localId ?? []),
    );
    // Those that are gone from the Trash too come back by reading the feed from its start.
    const purged = rows.flatMap(row => (row.localId ? [] : row.id));
    forgetItems(tx, ws, purged);
    if (purged.length > 0) saveCursor(tx, ws, null);
  });
