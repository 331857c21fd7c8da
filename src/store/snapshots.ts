import { parseNote } from '../notes/parse';
import type { NoteFormat } from '../notes/types';
import { requireNote } from './noteRows';
import { insertRows, LIST, list, newIds } from './sql';
import type { Note, Transaction, WorkspaceStore } from './types';

const MOST_SNAPSHOTS = 30;

export interface SnapshotSummary {
  id: string;
  noteId: string;
  createdAt: number;
  format: NoteFormat;
  wordCount: number;
}

export interface Snapshot extends SnapshotSummary {
  /** Where the note was, which its relative links start from. */
  path: string;
  /** The whole file, with its raw header. */
  text: string;
}

const COLUMNS =
  's.id, n.id AS noteId, s.created_at AS createdAt, s.format, s.word_count AS wordCount';
const FROM =
  'FROM snapshots s JOIN notes n ON n.key = s.note WHERE n.workspace = ?';

/** Keeps one text in each of these notes' histories, unless its newest snapshot is that text already. */
export async function keepSnapshots(
  tx: Transaction,
  ws: WorkspaceStore,
  notes: readonly Note[],
): Promise<void> {
  if (notes.length === 0) return;
  const ids = await newIds(tx, notes.length);
  const now = Date.now();
  insertRows(
    tx,
    'INSERT INTO snapshots (note, text, format, id, created_at, word_count, path) SELECT * FROM (',
    notes.map(({ key, text, format, wordCount, path }, n) => [
      key,
      text,
      format,
      ids[n],
      now,
      wordCount,
      path,
    ]),
    ') WHERE (column2, column3) IS NOT (SELECT text, format FROM snapshots WHERE note = column1 ORDER BY key DESC LIMIT 1)',
  );
  tx.run(
    `DELETE FROM snapshots WHERE key IN (
       SELECT (SELECT key FROM snapshots WHERE note = value ORDER BY key DESC LIMIT 1 OFFSET ${MOST_SNAPSHOTS}) FROM ${LIST})`,
    [list(notes.map(note => note.key))],
  );
  tx.announce({ workspaceId: ws.id, subject: 'snapshots', noteIds: [] });
}

/** Keeps a note's stored text, or `text`. With `unlessWithin`, not if it has a snapshot younger than that many ms. */
export function takeSnapshot(
  ws: WorkspaceStore,
  noteId: string,
  { text, unlessWithin }: { text?: string; unlessWithin?: number } = {},
): Promise<void> {
  return ws.store.transaction(async tx => {
    const recent =
      unlessWithin !== undefined &&
      (await tx.first(
        `SELECT 1 ${FROM} AND n.id = ? AND abs(? - s.created_at) < ?`,
        [ws.key, noteId, Date.now(), unlessWithin],
      ));
    if (recent) return;
    let note = await requireNote(tx, ws, noteId);
    if (text !== undefined && text !== note.text) {
      note = {
        ...note,
        text,
        wordCount: parseNote({ format: note.format, text }).wordCount,
      };
    }
    await keepSnapshots(tx, ws, [note]);
  });
}

/** Newest first. */
export const listSnapshots = (ws: WorkspaceStore, noteId: string) =>
  ws.store.all<SnapshotSummary>(
    `SELECT ${COLUMNS} ${FROM} AND n.id = ? ORDER BY s.key DESC`,
    [ws.key, noteId],
  );

export const readSnapshot = (ws: WorkspaceStore, id: string) =>
  ws.store.first<Snapshot>(
    `SELECT ${COLUMNS}, s.path, s.text ${FROM} AND s.id = ?`,
    [ws.key, id],
  );
