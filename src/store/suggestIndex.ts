// Saves and imports only tell the index which notes changed. It reads them when it is next asked for something.
import { parseNote } from '../notes/parse';
import type { NoteText } from '../notes/types';
import type { SqlValue } from '../platform/ports/database';
import { entriesOf, MOST_ENTRIES } from '../suggest/library/entries';
import { Library } from '../suggest/library/Library';
import { READ_LENGTH } from '../suggest/text/terms';
import { givenTitle } from '../suggest/titles/style';
import { observable, type Observable } from '../utils/observable';
import { finishInSlices, inBatches } from '../utils/work';
import { isDiskFull } from './connection';
import { noteIdsIn } from './lists';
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

type FactsRow = Pick<
  NoteSummary,
  'id' | 'title' | 'folderId' | 'day' | 'createdAt'
> & { tags: string };

const FACTS =
  'n.id, n.title, n.tags, n.folder_id AS folderId, n.day, n.created_at AS createdAt';
const WANTED = `${LIST} wanted CROSS JOIN notes n ON n.id = wanted.value AND n.deleted_at IS NULL`;

// A key that is pressed meanwhile waits for the lot or the slice that is under way.
const SLICE_MS = 6;
const ROWS_AT_ONCE = 200;
const TEXTS_AT_ONCE = 40;
/** Of a long note's text: enough for the part that is read, after its header and markup. */
const TEXT_LENGTH = 4 * READ_LENGTH;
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

function put(
  library: Library,
  { id, title, tags, folderId, day, createdAt }: FactsRow,
  entries: Uint32Array,
): void {
  const order = day ? Date.parse(day) : createdAt;
  library.put({
    id,
    title,
    tags: JSON.parse(tags) as string[],
    folderId,
    order,
    entries,
  });
}

/** Gives the ids of those that were not in the cache. */
async function takeCached(
  ws: WorkspaceStore,
  library: Library,
  ids: string[],
  most: number,
): Promise<string[]> {
  const rows = await ws.store.all<FactsRow & { entries: Uint8Array | null }>(
    `SELECT ${FACTS}, substr(s.entries, 1, ?) AS entries FROM ${WANTED}
     CROSS JOIN suggest_entries s ON s.note = n.key AND s.revision = n.revision`,
    [most * Uint32Array.BYTES_PER_ELEMENT, list(ids)],
  );
  const missing = new Set(ids);
  for (const row of rows) {
    put(
      library,
      row,
      new Uint32Array(new Uint8Array(row.entries ?? []).buffer),
    );
    missing.delete(row.id);
  }
  return Array.from(missing);
}

/** Gives the rows for the cache. A note that is gone or in the Trash leaves the library. */
async function takeTexts(
  ws: WorkspaceStore,
  library: Library,
  ids: string[],
  most: number,
): Promise<SqlValue[][]> {
  const gone = new Set(ids);
  const made: SqlValue[][] = [];
  for (let done = 0; done < ids.length; done += TEXTS_AT_ONCE) {
    const rows = await ws.store.all<FactsRow & NoteText & { revision: number }>(
      `SELECT ${FACTS}, n.revision, n.format, iif(n.format = 'rich', t.text, substr(t.text, 1, ${TEXT_LENGTH})) AS text
       FROM ${WANTED} CROSS JOIN note_texts t ON t.note = n.key`,
      [list(ids.slice(done, done + TEXTS_AT_ONCE))],
    );
    const take = (at: number) => {
      const row = rows[at];
      const entries = entriesOf(
        parseNote(row).plainText.slice(0, READ_LENGTH),
        givenTitle(row.title) ?? '',
      );
      put(
        library,
        row,
        entries.length > most ? entries.slice(0, most) : entries,
      );
      gone.delete(row.id);
      made.push([row.revision, new Uint8Array(entries.buffer), row.id]);
    };
    await finishInSlices(inBatches(rows.length, take, 1), {
      sliceMs: SLICE_MS,
    });
  }
  gone.forEach(id => library.remove(id));
  return made;
}

async function writeCache(
  ws: WorkspaceStore,
  rows: SqlValue[][],
): Promise<void> {
  try {
    await ws.store.transaction(
      tx => {
        for (const row of rows)
          tx.run(
            'REPLACE INTO suggest_entries SELECT key, ?, ? FROM notes WHERE id = ?',
            row,
          );
      },
      { durable: false },
    );
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  }
}

async function catchUp(ws: WorkspaceStore, index: Index): Promise<Library> {
  const { library, stale, progress } = index;
  if (!index.loaded) for (const id of await noteIdsIn(ws)) stale.add(id);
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
      const unread = cache ? await takeCached(ws, library, batch, most) : batch;
      const made = await takeTexts(ws, library, unread, most);
      if (cache && made.length) await writeCache(ws, made);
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
