import fuzzysort from 'fuzzysort';
import type { LinkOption } from '../editing/protocol';
import { isKnownFile } from '../notes/formats';
import { LIMITS } from '../notes/limits';
import { shownWords } from '../notes/links/edit';
import { nameKey } from '../notes/names';
import { parseNote } from '../notes/parse';
import { folderOf } from '../notes/paths';
import { matchExpression } from '../notes/search/query';
import { searchTokens } from '../notes/search/tokens';
import { type Condition, LIVE } from './filter';
import { resolveLinks } from './links';
import {
  type LinkedNote,
  linkedNotes,
  placeOfNote,
  requireNote,
} from './noteRows';
import { lettersIn } from './spelling';
import { targetsFor } from './targets';
import type { WorkspaceStore } from './types';

export interface TitleMatch extends LinkedNote {
  /** The title, or the alias that matched better. */
  label: string;
  /** The indexes of the label's characters that matched. */
  matched: readonly number[];
  /** About 0 to 1, as fuzzysort gives it, plus a little for a recent note. */
  score: number;
}

const RECENT = 40;
const RECENT_BONUS = 0.15;
const EACH_WAY = 40;

/** Queries for the keys of notes that may match. Each stops after a few, whatever the library's size. */
function waysToMatch(ws: WorkspaceStore, query: string) {
  // The longest rules out the most.
  const words = [...new Set(searchTokens(query))].sort(
    (a, b) => b.length - a.length,
  );
  const start = nameKey(query);
  const byStart = {
    sql: `SELECT key FROM notes WHERE ${LIVE} AND title_key >= ? AND title_key < ? ORDER BY title_key`,
    params: [ws.key, start, `${start}\u{10ffff}`],
  };
  if (words.length === 0) return { quick: [byStart], slow: [] };

  const spelled = words.map(() => 'spelling GLOB ?').join(' AND ');
  const patterns = words.map(word => `*${Array.from(word).join('*')}*`);
  const letters = lettersIn(words.join(''));
  const lately = {
    sql: `SELECT key FROM (SELECT key, spelling FROM notes WHERE ${LIVE} ORDER BY touched_at DESC LIMIT 100) WHERE ${spelled}`,
    params: [ws.key, ...patterns],
  };
  const byWords = {
    sql: `SELECT key FROM search_titles CROSS JOIN notes ON key = search_titles.rowid
          WHERE search_titles MATCH ? AND workspace = ? ORDER BY search_titles.rowid DESC`,
    params: [
      matchExpression(
        words.map(word => ({ tokens: [word], prefix: true })),
        'AND',
      ),
      ws.key,
    ],
  };
  const byLetters = {
    sql: `SELECT key FROM notes INDEXED BY notes_spelling WHERE ${LIVE} AND letters >= ? AND letters & ? = ? AND ${spelled}`,
    params: [ws.key, letters, letters, letters, ...patterns],
  };
  return { quick: [lately, byStart, byWords], slow: [byLetters] };
}

/** The slow way has a limit of 0, and so costs nothing, where the quick ones find enough. */
function notesFound(ws: WorkspaceStore, query: string, enough: number) {
  const { quick, slow } = waysToMatch(ws, query);
  const upTo = (limit: number | string) => (way: Condition) =>
    `SELECT * FROM (${way.sql} LIMIT ${limit})`;
  const ifNeeded = `iif((SELECT count(DISTINCT key) FROM quick) < ${enough}, ${EACH_WAY}, 0)`;
  return linkedNotes(
    ws.store,
    `WHERE key IN (
       WITH quick AS MATERIALIZED (${quick.map(upTo(EACH_WAY)).join(' UNION ALL ')})
       ${['SELECT * FROM quick', ...slow.map(upTo(ifNeeded))].join(' UNION ALL ')}
     ) ORDER BY touched_at DESC`,
    [...quick, ...slow].flatMap(way => way.params),
  );
}

function matchLabel(query: string, label: string) {
  // Prepared here, or fuzzysort would keep every label that it has seen.
  const result = fuzzysort.single(query, fuzzysort.prepare(label));
  return { label, matched: result?.indexes ?? [], score: result?.score ?? 0 };
}

function rate(query: string, note: LinkedNote, age: number): TitleMatch {
  const best = [note.title, ...note.aliases]
    .map(label => matchLabel(query, label))
    .reduce((a, b) => (b.score > a.score ? b : a));
  const exact = nameKey(best.label) === nameKey(query);
  const bonus = RECENT_BONUS * (exact ? 2 : Math.max(0, 1 - age / RECENT));
  return { ...note, ...best, score: best.score + bonus };
}

/** The notes whose title or alias has the query's letters in order, best first. With no query, the most recent. */
export async function matchTitles(
  ws: WorkspaceStore,
  typed: string,
  limit = 12,
): Promise<TitleMatch[]> {
  const query = typed.trim().slice(0, LIMITS.titleLength);
  if (!query) {
    const recent = await linkedNotes(
      ws.store,
      `WHERE ${LIVE} ORDER BY touched_at DESC LIMIT ?`,
      [ws.key, limit],
    );
    return recent.map(note => ({
      ...note,
      label: note.title,
      matched: [],
      score: 0,
    }));
  }
  return (await notesFound(ws, query, limit))
    .map((note, age) => rate(query, note, age))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}

async function completeHeading(
  ws: WorkspaceStore,
  fromId: string,
  target: string,
  query: string,
): Promise<LinkOption[]> {
  const id = target
    ? (await resolveLinks(ws, fromId, [{ kind: 'wiki', target }]))[0]?.id
    : fromId;
  if (!id) return [];
  const note = await requireNote(ws.store, ws, id);
  return [...new Set(parseNote(note).headings.map(heading => heading.text))]
    .map(heading => matchLabel(query, heading))
    .filter(({ label, matched }) => label && (!query || matched.length > 0))
    .sort((a, b) => b.score - a.score)
    .slice(0, EACH_WAY)
    .map(({ label, matched }) => ({
      kind: 'heading',
      label,
      matched,
      detail: note.title,
      insert: `${target}#${label.replace(/[#|[\]^]/g, '').trim()}`,
    }));
}

/** What to offer for the text that follows `[[` in a note. */
export async function completeLink(
  ws: WorkspaceStore,
  fromId: string,
  typed: string,
): Promise<LinkOption[]> {
  if (typed.includes('|')) return [];
  const [query, heading] = typed.split('#').map(part => part.trim());
  if (heading !== undefined) return completeHeading(ws, fromId, query, heading);

  const [from, found, [existing]] = await Promise.all([
    placeOfNote(ws.store, ws, fromId),
    matchTitles(ws, query),
    resolveLinks(ws, fromId, [{ kind: 'wiki', target: query }]),
  ]);
  const matches = found.filter(match => match.id !== fromId);
  if (existing && !matches.some(match => match.id === existing.id)) {
    matches.unshift({ ...existing, ...matchLabel(query, existing.title) });
  }
  const targets = await targetsFor(ws, matches, from.path);
  const options = matches.map(
    ({ label, matched, title, path }, n): LinkOption =>
      label === title
        ? {
            kind: 'note',
            label,
            matched,
            detail: folderOf(path),
            insert: targets[n],
          }
        : {
            kind: 'alias',
            label,
            matched,
            detail: title,
            insert: `${targets[n]}|${shownWords(label)}`,
          },
  );
  if (query && !existing && !isKnownFile(query)) {
    options.push({
      kind: 'create',
      label: query,
      matched: [],
      detail: '',
      insert: query,
    });
  }
  return options;
}
