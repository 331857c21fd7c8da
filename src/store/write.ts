import { dayInName } from '../notes/days';
import { checkNoteSize } from '../notes/encoding';
import { nameKey } from '../notes/names';
import { parseNote } from '../notes/parse';
import { folderOf } from '../notes/paths';
import type { NoteText, ParsedNote } from '../notes/types';
import type { SqlValue } from '../platform/ports/database';
import { ensureFolders } from './folderRows';
import { indexLinks } from './linkIndex';
import { indexMedia } from './mediaUses';
import {
  indexFacets,
  indexWords,
  isReread,
  namesOf,
  searchableText,
  type Written,
} from './noteIndex';
import { foldText, lettersIn, naturalOrder } from './spelling';
import { insertRows, LIST, list, newIds } from './sql';
import type { Note, Transaction, WorkspaceStore } from './types';

/** A note as it is to be. Its title and path must be free: see places.ts. */
export interface NoteWrite extends NoteText {
  /** As it was read in this transaction, or null for a new note. */
  before: Note | null;
  /** For a new note that has an id elsewhere. */
  id?: string;
  path: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  /** Saves parsing `text` again. */
  parsed?: ParsedNote;
}

export const rewriteOf = (
  before: Note,
  changes: Partial<NoteWrite>,
): NoteWrite => ({
  ...before,
  ...changes,
  before,
});

function columnsOf(ws: WorkspaceStore, written: Written) {
  const { note, parsed } = written;
  const spelling = foldText(namesOf(note));
  return {
    fixed: {
      key: note.key,
      id: note.id,
      workspace: ws.key,
      created_at: note.createdAt,
    },
    naming: {
      deleted_at: note.deletedAt,
      folder_id: note.folderId,
      path: note.path,
      path_key: nameKey(note.path),
      title: note.title,
      title_key: nameKey(note.title),
      title_order: naturalOrder(note.title),
      aliases: JSON.stringify(note.aliases),
      spelling,
      letters: lettersIn(spelling),
    },
    content: {
      updated_at: note.updatedAt,
      touched_at: note.updatedAt,
      format: note.format,
      favorite: Number(note.favorite),
      day: note.day,
      word_count: note.wordCount,
      tasks_done: note.tasksDone,
      tasks_total: note.tasksTotal,
      header_warning: Number(parsed.warning !== null),
      revision: note.revision,
      ...(!isReread(written) && { dirty: 1 }),
      tags: JSON.stringify(note.tags),
      snippet: note.snippet,
    },
  };
}

function writeRows(
  tx: Transaction,
  ws: WorkspaceStore,
  written: readonly Written[],
): void {
  const added: Record<string, SqlValue>[][] = [];
  for (const one of written) {
    const { fixed, naming, content } = columnsOf(ws, one);
    if (!one.before) {
      added.push([fixed, naming, content]);
      continue;
    }
    // An ordinary save leaves the indexes on names alone.
    const { touched_at, ...changed } = {
      ...content,
      ...(one.renamed && naming),
    };
    tx.run(
      `UPDATE notes SET touched_at = max(touched_at, ?), ${Object.keys(changed).join(' = ?, ')} = ? WHERE key = ?`,
      [touched_at, ...Object.values(changed), fixed.key],
    );
  }
  insertRows(
    tx,
    `INSERT INTO notes (${added[0]?.flatMap(Object.keys).join()})`,
    added.map(parts =>
      ([] as SqlValue[]).concat(...parts.map(part => Object.values(part))),
    ),
  );
  // A draft that is only splices takes a copy of the text that they apply to.
  tx.run(
    `UPDATE drafts SET text = (SELECT text FROM note_texts WHERE note = drafts.note) WHERE text IS NULL AND note IN ${LIST}`,
    [list(written.flatMap(({ before }) => before?.key ?? []))],
  );
  insertRows(
    tx,
    'REPLACE INTO note_texts',
    written
      .filter(
        ({ before, note }) =>
          before?.text !== note.text || before.format !== note.format,
      )
      .map(({ note, parsed }) => [note.key, note.text, searchableText(parsed)]),
  );
  for (const { note, parsed } of written.filter(isReread)) {
    tx.run('UPDATE note_texts SET plain = ?1 WHERE note = ?2 AND plain <> ?1', [
      searchableText(parsed),
      note.key,
    ]);
  }
}

async function identities(tx: Transaction, count: number) {
  if (count === 0) return [];
  const ids = await newIds(tx, count);
  const last = await tx.first<{ seq: number }>(
    `SELECT seq FROM sqlite_sequence WHERE name = 'notes'`,
  );
  return ids.map((id, n) => ({ id, key: (last?.seq ?? 0) + n + 1 }));
}

const staysPut = ({ before, path, deletedAt }: NoteWrite) =>
  before?.path === path && before.deletedAt === deletedAt;

const isOnlyMoved = ({ before, note }: Written) =>
  (['text', 'format', 'title', 'deletedAt'] as const).every(
    field => before?.[field] === note[field],
  );

/** The one place where notes are created, changed, moved, trashed and restored, with all that is derived from them. */
export async function writeNotes(
  tx: Transaction,
  ws: WorkspaceStore,
  writes: readonly NoteWrite[],
  { typed = false, onlyIndex = false } = {},
): Promise<Note[]> {
  if (writes.length === 0) return [];
  const fresh = (
    await identities(tx, writes.filter(write => !write.before).length)
  ).reverse();
  const folderAt = await ensureFolders(
    tx,
    ws,
    writes
      .filter(write => !staysPut(write) && write.deletedAt === null)
      .map(write => folderOf(write.path)),
  );

  const written = writes.map((write): Written => {
    const { before, path, title, format, text, deletedAt } = write;
    checkNoteSize(text);
    const parsed = write.parsed ?? parseNote({ format, text });
    const { id, key } = before ?? fresh.pop()!;
    const placed = deletedAt === null ? folderAt(folderOf(path)) : null;
    const note: Note = {
      id: write.id ?? id,
      key,
      title,
      path,
      folderId: before && staysPut(write) ? before.folderId : placed,
      format,
      text,
      aliases: parsed.aliases,
      snippet: parsed.snippet,
      tags: parsed.tags,
      favorite: parsed.favorite,
      day: parsed.day ?? dayInName(path),
      createdAt: before?.createdAt ?? write.createdAt,
      updatedAt: write.updatedAt,
      deletedAt,
      wordCount: parsed.wordCount,
      tasksDone: parsed.tasks.done,
      tasksTotal: parsed.tasks.total,
      revision: (before?.revision ?? 0) + (onlyIndex ? 0 : 1),
    };
    const renamed =
      !before || !staysPut(write) || namesOf(before) !== namesOf(note);
    return { before, note, parsed, renamed };
  });

  writeRows(tx, ws, written);
  const reworded = written.filter(one => onlyIndex || !isOnlyMoved(one));
  const retagged = indexFacets(tx, ws, reworded);
  indexMedia(tx, ws, reworded);
  const relinked = await indexLinks(tx, ws, written);
  indexWords(tx, reworded);
  tx.announce({
    workspaceId: ws.id,
    subject: 'notes',
    noteIds: written.map(({ note }) => note.id),
    namesChanged: written.some(({ renamed }) => renamed),
    wordsOnly: !retagged && !relinked,
    typed,
  });
  return written.map(({ note }) => note);
}
