import { type Excerpt, sentenceAround } from '../notes/excerpt';
import { findMentions, linkMention } from '../notes/links/mentions';
import { parseNote } from '../notes/parse';
import { matchExpression } from '../notes/search/query';
import { searchTokens } from '../notes/search/tokens';
import type { NoteSpan, ParsedNote, Span } from '../notes/types';
import { editNotes } from './edits';
import {
  type LinkedNote,
  placeOfNote,
  SUMMARY,
  type SummaryRow,
  toSummary,
} from './noteRows';
import { pageOf } from './sql';
import { targetsFor } from './targets';
import type { NoteSummary, Page, PageRequest, WorkspaceStore } from './types';

export interface Quote extends Excerpt {
  /** Where the link or the mention stands in its note, and what is written there. */
  at: NoteSpan & { text: string };
}

export interface Referrer {
  note: NoteSummary;
  /** The sentence around each of its first few links or mentions. */
  quotes: Quote[];
  /** Of all its links or mentions. */
  count: number;
}

const MOST_QUOTES = 5;

function referrer(
  { text, ...row }: SummaryRow & { text: string },
  find: (parsed: ParsedNote) => readonly (Span & { inHeader?: boolean })[],
): Referrer {
  const parsed = parseNote({ format: row.format, text });
  const spans = find(parsed);
  return {
    note: toSummary(row),
    count: spans.length,
    quotes: spans
      .slice(0, MOST_QUOTES)
      .map(({ from, to, inHeader = false }) => ({
        ...sentenceAround(parsed, { from, to, inHeader }),
        at: {
          from,
          to,
          inHeader,
          text: (inHeader ? parsed.header! : parsed.body).slice(from, to),
        },
      })),
  };
}

export async function countBacklinks(
  ws: WorkspaceStore,
  id: string,
): Promise<number> {
  const [{ count }] = await ws.store.all<{ count: number }>(
    `SELECT count(DISTINCT l.source) AS count FROM notes n JOIN links l ON l.target = n.key AND l.source <> n.key
     WHERE n.id = ? AND n.workspace = ?`,
    [id, ws.key],
  );
  return count;
}

/** The other notes that link to a note, the last taken first. */
export async function pageBacklinks(
  ws: WorkspaceStore,
  id: string,
  { after, limit = 20 }: PageRequest = {},
): Promise<Page<Referrer>> {
  const rows = await ws.store.all<
    SummaryRow & { text: string; targets: string }
  >(
    `SELECT ${SUMMARY}, t.text, found.targets FROM (
       SELECT source, json_group_array(kind || target_title) AS targets FROM links
       WHERE target = (SELECT key FROM notes WHERE id = ? AND workspace = ?) AND source <> target AND source < ?
       GROUP BY source ORDER BY source DESC LIMIT ?
     ) found CROSS JOIN notes n ON n.key = found.source CROSS JOIN note_texts t ON t.note = n.key`,
    [id, ws.key, after?.[0] ?? Number.MAX_SAFE_INTEGER, limit + 1],
  );
  const { items, next } = pageOf(
    rows.sort((a, b) => b.key - a.key),
    limit,
    last => [last.key],
  );
  return {
    next,
    items: items.map(({ targets, ...row }) => {
      const leading = new Set(JSON.parse(targets) as string[]);
      return referrer(row, ({ links }) =>
        links.filter(link => leading.has(link.kind + link.target)),
      );
    }),
  };
}

const namesOf = (note: LinkedNote) => [note.title, ...note.aliases];

/** The notes that name a note, or an alias of it, without linking to it. */
export async function pageMentions(
  ws: WorkspaceStore,
  id: string,
  { after, limit = 20 }: PageRequest = {},
): Promise<Page<Referrer>> {
  const note = await placeOfNote(ws.store, ws, id);
  const names = namesOf(note);
  const terms = names
    .map(name => ({ tokens: searchTokens(name), prefix: false }))
    .filter(term => term.tokens.length > 0);
  if (terms.length === 0) return { items: [], next: null };

  const rows = await ws.store.all<SummaryRow & { text: string }>(
    `SELECT ${SUMMARY}, t.text FROM search_text s
     CROSS JOIN notes n ON n.key = s.rowid CROSS JOIN note_texts t ON t.note = n.key
     WHERE search_text MATCH ?1 AND s.rowid < CAST(?2 AS INTEGER) AND n.workspace = ?3 AND n.key <> ?4
       AND NOT EXISTS (SELECT 1 FROM links WHERE target = ?4 AND source = n.key)
     ORDER BY s.rowid DESC LIMIT ?5`,
    [
      matchExpression(terms, 'OR'),
      after?.[0] ?? Number.MAX_SAFE_INTEGER,
      ws.key,
      note.key,
      limit + 1,
    ],
  );
  const page = pageOf(rows, limit, last => [last.key]);
  // The index also finds the words in code, in addresses and in links to other notes.
  const items = page.items.flatMap(row => {
    const mentions = findMentions(row, names);
    return mentions.length > 0 ? referrer(row, () => mentions) : [];
  });
  if (items.length === 0 && page.next)
    return pageMentions(ws, id, { after: page.next, limit });
  return { items, next: page.next };
}

/** Turns a mention of note `id` in another note into a link: the one that starts at `from`, or else the first. */
export async function linkMentions(
  ws: WorkspaceStore,
  id: string,
  sourceId: string,
  from?: number,
) {
  const [note, source] = await Promise.all(
    [id, sourceId].map(one => placeOfNote(ws.store, ws, one)),
  );
  const [target] = await targetsFor(ws, [note], source.path);
  return editNotes(ws, [sourceId], current => {
    const mentions = findMentions(current, namesOf(note));
    const mention = mentions.find(one => one.from === from) ?? mentions[0];
    return mention ? linkMention(current, mention, target) : current.text;
  });
}
