import { lineAround, type Excerpt } from '../notes/excerpt';
import { LIMITS } from '../notes/limits';
import { findMatches, replaceMatches, type TextMatch } from '../notes/replace';
import type { NoteText } from '../notes/types';
import { Refusal } from '../utils/refusal';
import { finishInSlices } from '../utils/work';
import { editNotes, type Edited } from './edits';
import { type Condition, LIVE } from './filter';
import { loadNotes } from './noteRows';
import { inBatches, LIST, list } from './sql';
import type { WorkspaceStore } from './types';

export interface TextSearch {
  query: string;
  matchCase: boolean;
  /** Without it, the whole workspace is searched. */
  noteId?: string;
}

export interface MatchCounts {
  inText: number;
  /** In links' targets, addresses and the note's own names. */
  inLinks: number;
}

export interface MatchedNote extends MatchCounts {
  key: number;
  id: string;
  title: string;
  path: string;
  revision: number;
  order: string;
}

export interface Survey {
  search: TextSearch;
  /** By title. */
  notes: MatchedNote[];
  /** Of every note that was searched, by its key. */
  revisions: Map<number, number>;
}

interface Watch {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

const LONGEST_PROBE = 24;

/**
 * Rules out most notes that can't match, before they are parsed. It asks for one word of the query, since escapes in
 * JSON and YAML may hide its signs; and asks the plain text too, since marks may divide that word in the file.
 */
function mayHold(query: string): Condition {
  const forms = [query, query.normalize('NFC'), query.normalize('NFD')];
  const probes = [...new Set(forms)].flatMap(form => {
    const [word = ''] = (form.match(/[^\s!-/:-@[-`{-~]+/g) ?? []).sort(
      (a, b) => b.length - a.length,
    );
    const letters = Array.from(word).slice(0, LONGEST_PROBE);
    const casesOf = (letter: string) =>
      letter + letter.toLowerCase() + letter.toUpperCase();
    // LIKE is the faster, but knows the cases of A to Z only.
    const [test, pattern] = letters.every(
      letter => letter < '\x80' || casesOf(letter) === letter.repeat(3),
    )
      ? ['LIKE', `%${letters.join('')}%`]
      : [
          'GLOB',
          `*${letters.map(letter => `[${casesOf(letter).replace('Σ', 'Σσς')}]`).join('')}*`,
        ];
    return ['t.text', 't.plain'].map(column => ({
      sql: `${column} ${test} ?`,
      pattern,
    }));
  });
  return {
    sql: probes.map(({ sql }) => sql).join(' OR '),
    params: probes.map(({ pattern }) => pattern),
  };
}

function countsOf(matches: readonly TextMatch[]): MatchCounts {
  const inLinks = matches.filter(match => match.inLink).length;
  return { inText: matches.length - inLinks, inLinks };
}

/** Reads and works through many notes, between input and drawing. */
function throughNotes<Wanted, Row, Result>(
  wanted: readonly Wanted[],
  read: (batch: Wanted[]) => Promise<Row[]>,
  work: (row: Row) => Result,
  { signal, onProgress }: Watch = {},
): Promise<Result[]> {
  function* workThrough(rows: Row[]) {
    const results = [];
    for (const row of rows) {
      results.push(work(row));
      yield;
    }
    return results;
  }
  return inBatches(wanted, async (batch, done) => {
    onProgress?.(done);
    const results = await finishInSlices(workThrough(await read(batch)), {
      cancelled: () => signal?.aborted ?? false,
    });
    if (!results) throw new Refusal('store.refused.cancelled');
    return results;
  });
}

/** Counts the matches in each note. Given an `earlier` survey of the same search, it reads only the notes changed since. */
export async function surveyMatches(
  ws: WorkspaceStore,
  search: TextSearch,
  { earlier, ...watch }: Watch & { earlier?: Survey } = {},
): Promise<Survey> {
  const { query, noteId } = search;
  await ws.store.flush();
  const [{ pairs }] = await ws.store.all<{ pairs: string }>(
    `SELECT json_group_array(json_array(key, revision)) AS pairs FROM notes
     WHERE key IN (SELECT key FROM notes WHERE ${LIVE} ${noteId ? 'AND id = ?' : ''})`,
    noteId ? [ws.key, noteId] : [ws.key],
  );
  const revisions = new Map(JSON.parse(pairs) as [number, number][]);
  const isKnown = (key: number) =>
    earlier?.revisions.get(key) === revisions.get(key);
  const candidate = mayHold(query);
  const found = await throughNotes(
    [...revisions.keys()].filter(key => !isKnown(key)),
    keys =>
      ws.store.all<NoteText & Omit<MatchedNote, keyof MatchCounts>>(
        `SELECT n.key, n.id, n.title, n.path, n.revision, n.title_order AS "order", n.format, t.text FROM ${LIST} wanted
         CROSS JOIN note_texts t ON t.note = wanted.value CROSS JOIN notes n ON n.key = t.note WHERE ${candidate.sql}`,
        [list(keys), ...candidate.params],
      ),
    ({ format, text, ...note }) => ({
      ...note,
      ...countsOf(findMatches({ format, text }, query, search).matches),
    }),
    watch,
  );
  const notes = found
    .filter(note => note.inText + note.inLinks > 0)
    .concat(earlier?.notes.filter(note => isKnown(note.key)) ?? [])
    .sort(
      (a, b) =>
        Number(a.order > b.order) - Number(a.order < b.order) || a.key - b.key,
    );
  return { search, notes, revisions };
}

export interface MatchPreview extends TextMatch {
  /** Its place among the note's matches in links, or among its others. */
  nth: number;
  line: Excerpt;
}

/** For each note, its first `most` matches outside links and its first `most` inside. */
export async function previewMatches(
  ws: WorkspaceStore,
  search: TextSearch,
  ids: readonly string[],
  most: (id: string) => number,
): Promise<Map<string, MatchPreview[]>> {
  const previews = await throughNotes(
    ids,
    batch => loadNotes(ws.store, ws, batch),
    note => {
      const found = findMatches(note, search.query, search);
      const shown = [false, true].flatMap(inLink =>
        found.matches
          .filter(match => match.inLink === inLink)
          .slice(0, most(note.id))
          .map((match, nth) => ({
            ...match,
            nth,
            line: lineAround(found, match),
          })),
      );
      return [note.id, shown] as const;
    },
  );
  return new Map(previews);
}

/** Replaces the match that a preview shows, or refuses if it is no longer there. */
export const replaceOne = (
  ws: WorkspaceStore,
  search: TextSearch,
  replacement: string,
  noteId: string,
  { from, to, inHeader, inLink, nth }: MatchPreview,
) =>
  editNotes(ws, [noteId], note => {
    const { text, count } = replacedIn(
      note,
      search,
      replacement,
      (match, place) =>
        place === nth &&
        match.inLink === inLink &&
        match.inHeader === inHeader &&
        match.from === from &&
        match.to === to,
    );
    if (count === 0) throw new Refusal('notes.refused.textChanged');
    return text;
  });

function replacedIn(
  note: NoteText,
  search: TextSearch,
  replacement: string,
  isChosen: (match: TextMatch, nth: number) => boolean,
) {
  const seen = [0, 0];
  let count = 0;
  const text = replaceMatches(
    note,
    search.query,
    replacement,
    search,
    match => {
      // Past this the note is refused as too large, and the rest might take gigabytes.
      const fits = count * replacement.length <= LIMITS.noteBytes;
      const chosen = fits && isChosen(match, seen[Number(match.inLink)]++);
      count += Number(chosen);
      return chosen;
    },
  );
  return { text, count };
}

/** Replaces in all these notes or in none, after a snapshot of each. A match in a link stays unless `isTicked` says otherwise. */
export async function replaceEverywhere(
  ws: WorkspaceStore,
  search: TextSearch,
  replacement: string,
  ids: readonly string[],
  isTicked: (id: string, nth: number) => boolean = () => false,
): Promise<Edited & { count: number }> {
  let count = 0;
  const edited = await editNotes(
    ws,
    ids,
    note => {
      const change = replacedIn(
        note,
        search,
        replacement,
        (match, nth) => !match.inLink || isTicked(note.id, nth),
      );
      if (change.text !== note.text) count += change.count;
      return change.text;
    },
    { snapshot: true },
  );
  return { ...edited, count };
}
