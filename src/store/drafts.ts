import { BodyCopy } from '../editing/bodyCopy';
import { contentOf, withContent } from '../editing/content';
import type { Splice } from '../editing/protocol';
import { exceedsBytes } from '../notes/encoding';
import { LIMITS } from '../notes/limits';
import type { NoteText } from '../notes/types';
import { requireNote } from './noteRows';
import { keepSnapshots } from './snapshots';
import type { Note, Store, Transaction, WorkspaceStore } from './types';
import { rewriteOf, writeNotes } from './write';

function spliced(note: NoteText, splices: string | null): NoteText {
  if (splices === null) return note;
  const copy = new BodyCopy(contentOf(note));
  for (const splice of JSON.parse(splices) as Splice[]) copy.apply(splice);
  return { ...note, text: withContent(note, copy.read()) };
}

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
  const row = await tx.first<{
    format: Note['format'];
    text: string | null;
    splices: string | null;
  }>(
    'DELETE FROM drafts WHERE note = ? AND saved_at = ? RETURNING format, text, splices',
    [stored.key, updatedAt],
  );
  if (!row) return;
  const draft = spliced(
    { format: row.format, text: row.text ?? stored.text },
    row.splices,
  );
  if (draft.text === stored.text) return;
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
      'REPLACE INTO drafts SELECT key, ?, format, ?, NULL FROM notes WHERE id = ? AND workspace = ?',
      [Date.now(), text, id, ws.key],
    );
  });
}

/** The same at the cost of the typing alone, however long the note. False if the note has been written since it was read. */
export async function putDraftSplices(
  ws: WorkspaceStore,
  { id, revision }: Note,
  splices: readonly Splice[],
): Promise<boolean> {
  const json = JSON.stringify(splices);
  const unchanged = 'FROM notes WHERE id = ? AND revision = ?';
  // Committed before any answer is waited for, since a page that is closing hears none.
  await ws.store.transaction(async tx => {
    await recoverDraft(tx, ws, id);
    tx.run(`REPLACE INTO drafts SELECT key, ?, format, NULL, ? ${unchanged}`, [
      Date.now(),
      json,
      id,
      revision,
    ]);
  });
  return (
    (await ws.store.first(`SELECT 1 ${unchanged}`, [id, revision])) !== null
  );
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
