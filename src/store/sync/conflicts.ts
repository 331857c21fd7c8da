import { withoutNoteExtension } from '../../notes/formats';
import { nameKey } from '../../notes/names';
import { conflictDayOf, conflictPath } from '../../sync/plan';
import { editNotes } from '../edits';
import { requireNote } from '../noteRows';
import { trashNotes } from '../trash';
import type { NoteSummary, Undoable, WorkspaceStore } from '../types';

type Side = Pick<NoteSummary, 'id' | 'path' | 'title'>;

export interface Conflict {
  note: Side;
  copy: Side;
}

const MOST_CONFLICTS = 200;

/** They are known by their names alone, so every device finds the same ones, and settling one settles it everywhere. */
export async function listConflicts(ws: WorkspaceStore): Promise<Conflict[]> {
  const found = await ws.store.all<Side>(
    `SELECT id, path, title FROM notes INDEXED BY notes_conflicts
     WHERE workspace = ? AND deleted_at IS NULL AND instr(path, ' (conflict ') ORDER BY key DESC LIMIT ${MOST_CONFLICTS}`,
    [ws.key],
  );
  const copies = found.filter(copy => conflictDayOf(copy.path));
  if (copies.length === 0) return [];
  // A long name was shortened to make room, so the note is sought among those that begin with what is left of it.
  const stemOf = (path: string) =>
    nameKey(path.slice(0, path.lastIndexOf(' (conflict ')));
  const candidates = await ws.store.batch<Side[][]>(
    copies.map(({ path }) => [
      `SELECT id, path, title FROM notes WHERE workspace = ?1 AND deleted_at IS NULL
       AND path_key > ?2 AND path_key < ?2 || char(1114111) ORDER BY length(path) LIMIT 20`,
      [ws.key, stemOf(path)],
    ]),
  );
  return copies.flatMap((copy, n) => {
    const wasShortened = ({ path }: Side) =>
      !conflictDayOf(path) &&
      stemOf(conflictPath(path, path, conflictDayOf(copy.path)!)) !==
        nameKey(withoutNoteExtension(path));
    const note =
      candidates[n].find(
        ({ path }) => nameKey(withoutNoteExtension(path)) === stemOf(copy.path),
      ) ?? candidates[n].find(wasShortened);
    return note ? { note, copy } : [];
  });
}

/** The note takes the copy's text. Its own stays in its history, and the copy goes to the Trash. */
export async function preferCopy(
  ws: WorkspaceStore,
  { note, copy }: Conflict,
): Promise<Undoable> {
  await ws.store.flush();
  const { text, format } = await requireNote(ws.store, ws, copy.id);
  const edited = await editNotes(ws, [note.id], () => ({ text, format }), {
    snapshot: true,
  });
  const trashed = await trashNotes(ws, [copy.id]);
  return { undo: () => trashed.undo().then(edited.undo) };
}

/** The copy becomes an ordinary namesake, such as "Plan (2)". */
export const keepBoth = (ws: WorkspaceStore, { note, copy }: Conflict) =>
  editNotes(ws, [copy.id], () => ({ title: note.title }));
