import { headerOf } from '../notes/parts';
import { BREAK } from '../notes/search/highlight';
import { indexText } from '../notes/search/tokens';
import type { ParsedNote, PropertyValue } from '../notes/types';
import type { SqlValue } from '../platform/ports/database';
import { insertRows, LIST, list } from './sql';
import type { Note, Transaction, WorkspaceStore } from './types';

export interface Written {
  before: Note | null;
  note: Note;
  parsed: ParsedNote;
  /** It came, went, or changed its path, title or aliases. */
  renamed: boolean;
}

/** In the order that their matches are listed in. */
export const SEARCH_TABLES = ['search_titles', 'search_text'];

const MOST_ITEMS_OF_A_PROPERTY = 100;

function tagRows(ws: WorkspaceStore, { note }: Written) {
  const own = new Set(note.tags);
  const all = new Set(own);
  for (const tag of own) {
    for (let end = tag.indexOf('/'); end > 0; end = tag.indexOf('/', end + 1)) {
      all.add(tag.slice(0, end));
    }
  }
  return Array.from(all, tag => [note.key, tag, Number(own.has(tag)), ws.key]);
}

const textsOf = (value: PropertyValue): string[] =>
  (Array.isArray(value)
    ? value.slice(0, MOST_ITEMS_OF_A_PROPERTY)
    : [value]
  ).flatMap(item =>
    typeof item === 'object' || item === '' ? [] : String(item),
  );

const propertyRows = (ws: WorkspaceStore, { note, parsed }: Written) =>
  Object.entries(parsed.properties).flatMap(([name, value]) =>
    textsOf(value).map((text, position) => [
      note.key,
      name.toLowerCase(),
      position,
      text,
      ws.key,
    ]),
  );

/** The words by which a note is found: its text, then what its header says. */
export function searchableText({ searchText, properties }: ParsedNote): string {
  const values = Object.values(properties)
    .filter(value => typeof value !== 'boolean')
    .flatMap(textsOf);
  return values.length > 0
    ? searchText + BREAK + values.join(' · ')
    : searchText;
}

export const namesOf = (note: Note) => [note.title, ...note.aliases].join('\n');

/** It is only being indexed again, under newer rules. */
export const isReread = ({ before, note }: Written) =>
  before?.revision === note.revision;

const isLive = ({ note }: Written) => note.deletedAt === null;

/** Rewrites the tags and the properties that changed. Tells whether any tags did. */
export function indexFacets(
  tx: Transaction,
  ws: WorkspaceStore,
  written: readonly Written[],
): boolean {
  function replace(
    table: string,
    rowsOf: (ws: WorkspaceStore, one: Written) => SqlValue[][],
    isSame: (before: Note, one: Written) => boolean,
  ) {
    const changed = written.filter(
      one => one.renamed || isReread(one) || !isSame(one.before!, one),
    );
    const known = changed.flatMap(({ before }) => before?.key ?? []);
    if (known.length > 0)
      tx.run(`DELETE FROM ${table} WHERE note IN ${LIST}`, [list(known)]);
    insertRows(
      tx,
      `INSERT OR IGNORE INTO ${table}`,
      changed.filter(isLive).flatMap(one => rowsOf(ws, one)),
    );
    return changed.length > 0;
  }

  replace(
    'properties',
    propertyRows,
    // Finding a rich note's header costs more than writing these rows again.
    (before, { parsed }) =>
      before.format !== 'rich' && headerOf(before) === parsed.header,
  );
  return replace(
    'note_tags',
    tagRows,
    (before, { note }) => list(before.tags) === list(note.tags),
  );
}

/** A statement for each row: before any statement that may change several, FTS5 writes out a new segment. */
export function indexWords(tx: Transaction, written: readonly Written[]): void {
  // It also does so whenever a key is not above the last, so the rows go in order, and all go before any comes.
  const inOrder = [...written].sort((a, b) => a.note.key - b.note.key);

  function replace(
    table: string,
    rows: Written[],
    text: (one: Written) => string,
  ) {
    for (const { before } of rows) {
      if (before?.deletedAt === null)
        tx.run(`DELETE FROM ${table} WHERE rowid = ?`, [before.key]);
    }
    for (const one of rows.filter(isLive)) {
      tx.run(`INSERT INTO ${table} (rowid, words) VALUES (?, ?)`, [
        one.note.key,
        indexText(text(one)),
      ]);
    }
  }

  replace(
    'search_text',
    inOrder,
    ({ note, parsed }) => `${note.title}\n${searchableText(parsed)}`,
  );
  replace(
    'search_titles',
    inOrder.filter(one => one.renamed),
    ({ note }) => namesOf(note),
  );
}
