import type { NoteFormat } from '../notes/types';
import { filterSql } from './filter';
import { countNotes } from './lists';
import { addNote, findByTitle } from './notes';
import type { NoteFilter, WorkspaceStore } from './types';

/** The id of any one note under the filter, or null if there is none. */
export async function pickAtRandom(ws: WorkspaceStore, filter: NoteFilter) {
  const where = filterSql(ws, filter);
  const skipped = Math.floor(Math.random() * (await countNotes(ws, filter)));
  const row = await ws.store.first<{ id: string }>(
    `SELECT n.id FROM notes n WHERE ${where.sql} LIMIT 1 OFFSET ?`,
    [...where.params, skipped],
  );
  return row?.id ?? null;
}

/** The note named for a day. A new one goes beside the latest such note, and is named and written like it. */
export async function dailyNote(
  ws: WorkspaceStore,
  day: string,
  format: NoteFormat,
) {
  const latest = await ws.store.first<{
    title: string;
    folderId: string | null;
    format: NoteFormat;
  }>(
    `SELECT title, folder_id AS folderId, format FROM notes
     WHERE workspace = ? AND deleted_at IS NULL AND title_key BETWEEN '1' AND '3'
       AND title_key GLOB '[12][0-9][0-9][0-9][-_][01][0-9][-_][0-3][0-9]'
     ORDER BY title_key DESC LIMIT 1`,
    [ws.key],
  );
  const title = day.replaceAll('-', latest?.title[4] ?? '-');
  return (
    (await findByTitle(ws, day)) ??
    (await findByTitle(ws, title)) ??
    addNote(ws, { format, ...latest, title })
  );
}
