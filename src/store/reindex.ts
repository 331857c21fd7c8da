import { pause } from '../utils/pause';
import { loadNotes } from './noteRows';
import type { Store, Transaction, WorkspaceStore } from './types';
import { rewriteOf, writeNotes } from './write';

const AT_ONCE = 25;

async function reindexSome(tx: Transaction, ws: WorkspaceStore) {
  const stale = await tx.all<{ id: string }>(
    `DELETE FROM stale_notes WHERE note IN (
       SELECT s.note FROM stale_notes s CROSS JOIN notes n ON n.key = s.note WHERE +n.workspace = ? LIMIT ${AT_ONCE})
     RETURNING (SELECT id FROM notes WHERE key = note) AS id`,
    [ws.key],
  );
  const ids = stale.map(note => note.id);
  const writes = (await loadNotes(tx, ws, ids)).map(note =>
    rewriteOf(note, {}),
  );
  await writeNotes(tx, ws, writes, { onlyIndex: true });
  return stale.length === AT_ONCE;
}

/** Reads again, a few at a time, the notes that an earlier version indexed. They do not count as changed. */
export async function reindexStale(store: Store): Promise<void> {
  const workspaces = await store.all<{ id: string; key: number }>(
    `SELECT id, key FROM workspaces WHERE key IN (SELECT n.workspace FROM stale_notes s CROSS JOIN notes n ON n.key = s.note)`,
  );
  for (const workspace of workspaces) {
    const ws = { store, ...workspace };
    while (
      await store.transaction(tx => reindexSome(tx, ws), { durable: false })
    )
      await pause();
  }
}
