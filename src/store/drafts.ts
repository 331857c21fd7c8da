import type { NoteText } from '../notes/types';
import { requireNote } from './noteRows';
import { keepSnapshots } from './snapshots';
import type { Store, WorkspaceStore } from './types';
import { rewriteOf, writeNotes } from './write';

/** Keeps a note's whole text as it is being typed, unparsed. `saveNote` drops it. */
export function putDraft(
  ws: WorkspaceStore,
  id: string,
  text: string,
): Promise<void> {
  return ws.store.transaction(tx =>
    tx.run(
      'REPLACE INTO drafts SELECT key, ?, format, ? FROM notes WHERE id = ? AND workspace = ?',
      [Date.now(), text, id, ws.key],
    ),
  );
}

function recover(ws: WorkspaceStore, noteId: string): Promise<void> {
  return ws.store.transaction(async tx => {
    const stored = await requireNote(tx, ws, noteId);
    const [draft] = await tx.all<NoteText & { updatedAt: number }>(
      'DELETE FROM drafts WHERE note = ? RETURNING format, text, saved_at AS updatedAt',
      [stored.key],
    );
    if (draft.text === stored.text) return;
    // The stored text may hold an outside change that the draft lacks. If the note was converted, the draft gives way.
    const fits = draft.format === stored.format;
    await keepSnapshots(tx, ws, [fits ? stored : { ...stored, ...draft }]);
    if (fits) await writeNotes(tx, ws, [rewriteOf(stored, draft)]);
  });
}

/** Saves the drafts that an earlier run left behind. One that cannot be saved stays a draft. */
export async function recoverDrafts(store: Store): Promise<void> {
  const drafts = await store.all<{ noteId: string; id: string; key: number }>(
    `SELECT n.id AS noteId, w.id, w.key FROM drafts d
     CROSS JOIN notes n ON n.key = d.note CROSS JOIN workspaces w ON w.key = n.workspace`,
  );
  await Promise.allSettled(
    drafts.map(({ noteId, id, key }) => recover({ store, id, key }, noteId)),
  );
}
