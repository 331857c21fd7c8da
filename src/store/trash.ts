import { releaseMedia, removeMedia } from './mediaUses';
import { loadNotes, SUMMARY, type SummaryRow, toSummary } from './noteRows';
import { placeAgain } from './placing';
import { inSteps, LIST, list, pageOf } from './sql';
import type {
  NoteSummary,
  Page,
  PageRequest,
  Store,
  Transaction,
  Undoable,
  WorkspaceStore,
} from './types';
import { rewriteOf, writeNotes } from './write';

export const TRASH_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Gives the ids of those that were not in the Trash already. */
export function moveToTrash(
  tx: Transaction,
  ws: WorkspaceStore,
  ids: readonly string[],
): Promise<string[]> {
  const deletedAt = Date.now();
  return inSteps(tx, ids, async batch => {
    const live = (await loadNotes(tx, ws, batch)).filter(
      note => note.deletedAt === null,
    );
    await writeNotes(
      tx,
      ws,
      live.map(note => rewriteOf(note, { deletedAt })),
    );
    return live.map(note => note.id);
  });
}

/** Notes go back to their folders, which are made again if need be. One whose name is in use gets a number. */
export function takeFromTrash(
  tx: Transaction,
  ws: WorkspaceStore,
  ids: readonly string[],
): Promise<NoteSummary[]> {
  return inSteps(tx, ids, async batch => {
    const trashed = (await loadNotes(tx, ws, batch)).filter(
      note => note.deletedAt !== null,
    );
    const writes = await placeAgain(
      tx,
      ws,
      trashed.map(note => rewriteOf(note, { deletedAt: null })),
    );
    return (await writeNotes(tx, ws, writes)).map(
      ({ text, ...summary }) => summary,
    );
  });
}

export const restoreNotes = (ws: WorkspaceStore, ids: readonly string[]) =>
  ws.store.transaction(tx => takeFromTrash(tx, ws, ids));

export async function trashNotes(
  ws: WorkspaceStore,
  ids: readonly string[],
): Promise<Undoable & { count: number }> {
  await ws.store.flush();
  const trashed = await ws.store.transaction(tx => moveToTrash(tx, ws, ids));
  return {
    count: trashed.length,
    undo: async () => void (await restoreNotes(ws, trashed)),
  };
}

/** The last deleted first. */
export async function pageTrash(
  ws: WorkspaceStore,
  { after, limit = 50 }: PageRequest = {},
): Promise<Page<NoteSummary>> {
  const rows = await ws.store.all<SummaryRow>(
    `SELECT ${SUMMARY} FROM notes n WHERE n.workspace = ? AND n.deleted_at IS NOT NULL
     ${after ? 'AND (n.deleted_at, n.key) < (?, ?)' : ''} ORDER BY n.deleted_at DESC, n.key DESC LIMIT ?`,
    [ws.key, ...(after ?? []), limit + 1],
  );
  return pageOf(rows.map(toSummary), limit, last => [
    last.deletedAt!,
    last.key,
  ]);
}

async function purge(
  ws: WorkspaceStore,
  condition: string,
  param: string | number,
): Promise<void> {
  const orphans = await ws.store.transaction(async tx => {
    const notes = await tx.all<{ id: string; key: number }>(
      `SELECT id, key FROM notes WHERE workspace = ? AND deleted_at IS NOT NULL AND ${condition}`,
      [ws.key, param],
    );
    return inSteps(tx, notes, async batch => {
      const keys = list(batch.map(note => note.key));
      const unused = await releaseMedia(tx, ws, `note IN ${LIST}`, keys);
      tx.run(`DELETE FROM notes WHERE key IN ${LIST}`, [keys]);
      tx.announce({
        workspaceId: ws.id,
        subject: 'notes',
        noteIds: batch.map(note => note.id),
      });
      return unused;
    });
  });
  await removeMedia(ws.store, orphans);
}

/** Deletes notes that are in the Trash for good, with their history and the attachments that only they used. */
export const purgeNotes = (ws: WorkspaceStore, ids: readonly string[]) =>
  purge(ws, `id IN ${LIST}`, list(ids));

export const emptyTrash = (ws: WorkspaceStore) =>
  purge(ws, 'deleted_at < ?', Number.MAX_SAFE_INTEGER);

/** Purges what was trashed 30 days ago, and attachments that were taken out of a note as long ago and are in no snapshot. */
export async function purgeExpired(store: Store): Promise<void> {
  const expired = Date.now() - TRASH_DAYS * DAY_MS;
  for (const { id, key } of await store.all<{ id: string; key: number }>(
    'SELECT id, key FROM workspaces',
  )) {
    const ws = { store, id, key };
    await purge(ws, 'deleted_at <= ?', expired);
    const orphans = await store.transaction(tx =>
      releaseMedia(
        tx,
        ws,
        `dropped_at <= ? AND NOT EXISTS
           (SELECT 1 FROM snapshots s WHERE s.note = u.note AND s.created_at < u.dropped_at + ${DAY_MS})`,
        expired,
      ),
    );
    await removeMedia(store, orphans);
  }
}
