import { exceedsBytes } from '../notes/encoding';
import { LIMITS } from '../notes/limits';
import type { NoteText } from '../notes/types';
import { requireNote } from './noteRows';
import { keepSnapshots } from './snapshots';
import type { Store, Transaction, WorkspaceStore } from './types';
import { rewriteOf, writeNotes } from './write';

/**
 * Saves the draft that an earlier run left of this note, if it is still there, as after a launch on a full disk.
 * Whatever replaces or drops a draft calls this first.
 */
export async function recoverDraft(
  tx: Transaction,
  ws: WorkspaceStore,
  noteId: string,
): Promise<void> {
  const updatedAt = ws.store.draftsAtLaunch.get(noteId);
  if (updatedAt === undefined) return;
  const stored = await requireNote(tx, ws, noteId);
  const draft = await tx.first<NoteText>(
    'DELETE FROM drafts WHERE note = ? AND saved_at = ? RETURNING format, text',
    [stored.key, updatedAt],
  );
  if (!draft || draft.text === stored.text) return;
  // The stored text may hold an outside change that the draft lacks. A draft that the note cannot hold gives way.
  const fits =
    draft.format === stored.format &&
    !exceedsBytes(draft.text, LIMITS.noteBytes);
  await keepSnapshots(tx, ws, [fits ? stored : { ...stored, ...draft }]);
  if (fits)
    await writeNotes(tx, ws, [rewriteOf(stored, { ...draft, updatedAt })]);
}

/** Keeps a note's whole text as it is being typed, unparsed. `saveNote` drops it. */
export function putDraft(
  ws: WorkspaceStore,
  id: string,
  text: string,
): Promise<void> {
  return ws.store.transaction(async tx => {
    await recoverDraft(tx, ws, id);
    tx.run(
      'REPLACE INTO drafts SELECT key, ?, format, ? FROM notes WHERE id = ? AND workspace = ?',
      [Date.now(), text, id, ws.key],
    );
  });
}

/** Saves the drafts that an earlier run left behind. One that cannot be saved stays a draft. */
export async function recoverDrafts(store: Store): Promise<void> {
  const drafts = await store.all<{
    noteId: string;
    savedAt: number;
    id: string;
    key: number;
  }>(
    `SELECT n.id AS noteId, d.saved_at AS savedAt, w.id, w.key FROM drafts d
     CROSS JOIN notes n ON n.key = d.note CROSS JOIN workspaces w ON w.key = n.workspace`,
  );
  await Promise.allSettled(
    drafts.map(({ noteId, savedAt, id, key }) => {
      store.draftsAtLaunch.set(noteId, savedAt);
      return store.transaction(tx =>
        recoverDraft(tx, { store, id, key }, noteId),
      );
    }),
  );
}
