import { parseNote } from '../notes/parse';
import type { NoteFormat } from '../notes/types';
import { requireNote } from './noteRows';
import { newIds } from './sql';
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

/** Keeps these texts in their notes' histories, unless a note's newest snapshot is that text already. */
export async function keepSnapshots(
  tx: Transaction,
  ws: WorkspaceStore,
  notes: readonly Note[],
): Promise<void> {
  if (notes.length === 0) return;
  const ids = await newIds(tx, notes.length);
  notes.forEach((note, n) => {
    tx.run(
      `INSERT INTO snapshots (note, text, format, id, created_at, word_count, path) SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7
       WHERE (?2, ?3) IS NOT (SELECT text, format FROM snapshots WHERE note = ?1 ORDER BY key DESC LIMIT 1)`,
      [
        note.key,
        note.text,
        note.format,
        ids[n],
        Date.now(),
        note.wordCount,
        note.path,
      ],
    );
    tx.run(
      `DELETE FROM snapshots WHERE note = ?1
       AND key <= (SELECT key FROM snapshots WHERE note = ?1 ORDER BY key DESC LIMIT 1 OFFSET ${MOST_SNAPSHOTS})`,
      [note.key],
    );
  });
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
