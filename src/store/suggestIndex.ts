// Saves and imports only tell the index which notes changed. It reads them when it is next asked for something.
import { parseNote } from '../notes/parse';
import { entriesOf, MOST_ENTRIES } from '../suggest/library/entries';
import { Library } from '../suggest/library/Library';
import { READ_LENGTH } from '../suggest/text/terms';
import { givenTitle } from '../suggest/titles/style';
import { observable, type Observable } from '../utils/observable';
import { finishInSlices, inBatches } from '../utils/work';
import { isDiskFull } from './connection';
import { loadNotes } from './noteRows';
import { LIST, list } from './sql';
import type { NoteSummary, Store, WorkspaceStore } from './types';

interface Index {
  workspaceId: string;
  library: Library;
  loaded: boolean;
  stale: Set<string>;
  /** The share of a long catch-up that is done. */
  progress: Observable<number | null>;
  lastTurn: Promise<unknown>;
  unsubscribe: () => void;
}

type Facts = Pick<
  NoteSummary,
  'id' | 'title' | 'tags' | 'folderId' | 'day' | 'createdAt'
>;

const ROWS_AT_ONCE = 400;
const TEXTS_AT_ONCE = 40;
/** For all notes together. Each takes eight bytes of memory. */
const ENTRY_BUDGET = 2_400_000;
const FEWEST_ENTRIES = 24;

// Only the workspace that was last asked about is kept in memory.
const indexes = new WeakMap<Store, Index>();

function indexOf({ store, id }: WorkspaceStore): Index {
  const kept = indexes.get(store);
  if (kept?.workspaceId === id) return kept;
  kept?.unsubscribe();
  const stale = new Set<string>();
  const index = {
    workspaceId: id,
    library: new Library(),
    loaded: false,
    stale,
    progress: observable<number | null>(null),
    lastTurn: Promise.resolve(),
    unsubscribe: store.subscribe(({ workspaceId, noteIds }) => {
      if (workspaceId === id) noteIds.forEach(noteId => stale.add(noteId));
    }),
  };
  indexes.set(store, index);
  return index;
}

async function readBatch(
  ws: WorkspaceStore,
  library: Library,
  ids: string[],
  { most, cache }: { most: number; cache: boolean },
) {
  const put = (
    { id, title, tags, folderId, day, createdAt }: Facts,
    entries: Uint32Array,
  ) =>
    library.put({
      id,
      title,
      tags,
      folderId,
      entries,
      order: day ? Date.parse(day) : createdAt,
    });

  const cached = !cache
    ? []
    : await ws.store.all<
        Omit<Facts, 'tags'> & { tags: string; entries: Uint8Array | null }
      >(
        `SELECT n.id, n.title, n.tags, n.folder_id AS folderId, n.day, n.created_at AS createdAt, substr(s.entries, 1, ?) AS entries
     FROM ${LIST} wanted CROSS JOIN notes n ON n.id = wanted.value
     CROSS JOIN suggest_entries s ON s.note = n.key AND s.revision = n.revision WHERE n.deleted_at IS NULL`,
        [most * Uint32Array.BYTES_PER_ELEMENT, list(ids)],
      );
  const unread = new Set(ids);
  for (const row of cached) {
    put(
      { ...row, tags: JSON.parse(row.tags) as string[] },
      new Uint32Array(new Uint8Array(row.entries ?? []).buffer),
    );
    unread.delete(row.id);
  }

  const made: [revision: number, entries: Uint8Array, key: number][] = [];
  for (const rest = Array.from(unread); rest.length > 0;) {
    const notes = await loadNotes(ws.store, ws, rest.splice(0, TEXTS_AT_ONCE));
    await finishInSlices(
      inBatches(
        notes.length,
        at => {
          const note = notes[at];
          if (note.deletedAt !== null) return;
          const entries = entriesOf(
            parseNote(note).plainText.slice(0, READ_LENGTH),
            givenTitle(note.title) ?? '',
          );
          put(note, entries.slice(0, most));
          unread.delete(note.id);
          made.push([note.revision, new Uint8Array(entries.buffer), note.key]);
        },
        1,
      ),
    );
  }
  unread.forEach(id => library.remove(id));
  if (!cache || made.length === 0) return;
  await ws.store
    .transaction(tx => {
      for (const row of made)
        tx.run(
          'REPLACE INTO suggest_entries SELECT key, ?, ? FROM notes WHERE key = ?',
          row,
        );
    })
    .catch((error: unknown) => {
      if (!isDiskFull(error)) throw error;
    });
}

async function catchUp(ws: WorkspaceStore, index: Index): Promise<Library> {
  const { library, stale, progress } = index;
  if (!index.loaded) {
    const all = await ws.store.all<{ id: string }>(
      'SELECT id FROM notes WHERE workspace = ? AND deleted_at IS NULL ORDER BY key',
      [ws.key],
    );
    for (const { id } of all) stale.add(id);
  }
  const ids = Array.from(stale);
  const each = Math.floor(
    ENTRY_BUDGET / Math.max(library.notes.size, ids.length),
  );
  const most = Math.max(FEWEST_ENTRIES, Math.min(MOST_ENTRIES, each));
  // A commit for each save would double what saving costs. Those few notes are read again at the next launch.
  const cache = !index.loaded || ids.length > TEXTS_AT_ONCE;
  try {
    for (let done = 0; done < ids.length; done += ROWS_AT_ONCE) {
      if (ids.length > ROWS_AT_ONCE) progress.set(done / ids.length);
      const batch = ids.slice(done, done + ROWS_AT_ONCE);
      batch.forEach(id => stale.delete(id));
      await readBatch(ws, library, batch, { most, cache });
    }
    index.loaded = true;
    await finishInSlices(library.rebuild());
    return library;
  } catch (error) {
    ids.forEach(id => stale.add(id));
    throw error;
  } finally {
    progress.set(null);
  }
}

/** The workspace's index, with every saved change in it. */
export function libraryOf(ws: WorkspaceStore): Promise<Library> {
  const index = indexOf(ws);
  const turn = index.lastTurn.then(() => catchUp(ws, index));
  index.lastTurn = turn.catch(() => {});
  return turn;
}

export const indexProgress = (ws: WorkspaceStore) => indexOf(ws).progress;
