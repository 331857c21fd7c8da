import { Refusal } from '../utils/refusal';
import { LIST, list } from './sql';
import type { Note, NoteSummary, Reader, WorkspaceStore } from './types';

/** Selects a `SummaryRow` from `notes n`. */
export const SUMMARY = `n.id, n.key, n.title, n.path, n.folder_id AS folderId, n.format, n.snippet, n.tags, n.favorite,
  n.day, n.created_at AS createdAt, n.updated_at AS updatedAt, n.deleted_at AS deletedAt, n.word_count AS wordCount,
  n.tasks_done AS tasksDone, n.tasks_total AS tasksTotal, n.revision`;

export type SummaryRow = Omit<NoteSummary, 'tags' | 'favorite'> & {
  tags: string;
  favorite: number;
};

export type NoteRow = SummaryRow & { text: string };

export const toSummary = <Row extends SummaryRow>(row: Row) =>
  ({
    ...row,
    tags: JSON.parse(row.tags) as string[],
    favorite: row.favorite === 1,
  }) as Omit<Row, keyof SummaryRow> & NoteSummary;

/** In the order of `ids`, with those in the Trash and without those that are gone. */
export async function loadNotes(
  db: Reader,
  ws: WorkspaceStore,
  ids: Iterable<string>,
): Promise<Note[]> {
  const rows = await db.all<NoteRow>(
    `SELECT ${SUMMARY}, t.text FROM ${LIST} wanted
     CROSS JOIN notes n ON n.id = wanted.value CROSS JOIN note_texts t ON t.note = n.key
     WHERE n.workspace = ?`,
    [list(new Set(ids)), ws.key],
  );
  return rows.map(toSummary);
}

export async function requireNote(
  db: Reader,
  ws: WorkspaceStore,
  id: string,
): Promise<Note> {
  const [note] = await loadNotes(db, ws, [id]);
  if (!note) throw new Refusal('store.refused.noteGone');
  return note;
}
