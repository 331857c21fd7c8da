import type { SqlValue } from '../platform/ports/database';
import { Refusal } from '../utils/refusal';
import { LIST, list } from './sql';
import type { Note, NoteSummary, Reader, WorkspaceStore } from './types';

const COLUMNS = `n.id, n.key, n.title, n.path, n.folder_id AS folderId, n.format, n.snippet, n.tags, n.favorite,
  n.day, n.created_at AS createdAt, n.updated_at AS updatedAt, n.deleted_at AS deletedAt, n.word_count AS wordCount,
  n.tasks_done AS tasksDone, n.tasks_total AS tasksTotal, n.revision`;

/** Selects a `SummaryRow` from `notes n`. */
export const SUMMARY = `${COLUMNS},
  (SELECT count(DISTINCT target) FROM links WHERE source = n.key AND target <> source) +
  (SELECT count(DISTINCT source) FROM links WHERE target = n.key AND target <> source) AS linkCount`;

export type SummaryRow = Omit<NoteSummary, 'tags' | 'favorite'> & {
  tags: string;
  favorite: number;
};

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
  const rows = await db.all<SummaryRow & { text: string; aliases: string }>(
    `SELECT ${COLUMNS}, n.aliases, t.text FROM ${LIST} wanted
     CROSS JOIN notes n ON n.id = wanted.value CROSS JOIN note_texts t ON t.note = n.key
     WHERE n.workspace = ?`,
    [list(new Set(ids)), ws.key],
  );
  return rows.map(row => ({
    ...toSummary(row),
    aliases: JSON.parse(row.aliases) as string[],
  }));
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

export type LinkedNote = Pick<
  Note,
  'id' | 'key' | 'path' | 'title' | 'aliases'
>;

/** What links need to know of the notes that `${clause}` selects. */
export async function linkedNotes(
  db: Reader,
  clause: string,
  params: readonly SqlValue[],
): Promise<LinkedNote[]> {
  const rows = await db.all<Omit<LinkedNote, 'aliases'> & { aliases: string }>(
    `SELECT id, key, path, title, aliases FROM notes ${clause}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    aliases: JSON.parse(row.aliases) as string[],
  }));
}

export async function placeOfNote(
  db: Reader,
  ws: WorkspaceStore,
  id: string,
): Promise<LinkedNote> {
  const [note] = await linkedNotes(db, 'WHERE id = ? AND workspace = ?', [
    id,
    ws.key,
  ]);
  if (!note) throw new Refusal('store.refused.noteGone');
  return note;
}
