import { nameKey } from '../notes/names';
import {
  findTerms,
  type SearchExcerpt,
  searchExcerpt,
} from '../notes/search/highlight';
import {
  matchExpression,
  parseQuery,
  type SearchQuery,
  type SearchTerm,
} from '../notes/search/query';
import type { Span } from '../notes/types';
import { Refusal } from '../utils/refusal';
import {
  allOf,
  type Condition,
  filterSql,
  taggedWith,
  underFolders,
} from './filter';
import { SEARCH_TABLES } from './noteIndex';
import { SUMMARY, type SummaryRow, toSummary } from './noteRows';
import { LIST, list } from './sql';
import type {
  NoteFilter,
  NoteSummary,
  Page,
  PageRequest,
  WorkspaceStore,
} from './types';

export interface SearchHit extends NoteSummary {
  titleMarks: Span[];
  excerpt: SearchExcerpt;
}

export interface SearchRequest extends PageRequest {
  filter?: NoteFilter;
}

export const HITS_A_PAGE = 20;
export const LONGEST_QUERY = 500;

/** Beyond this many matches the words say little about a note, and the most recently changed come first. */
const MOST_RANKED = 500;
const NEWEST = 'n.updated_at DESC, n.key DESC';

const inFolderNamed = (ws: WorkspaceStore, name: string) =>
  underFolders({
    sql: `top.workspace = ? AND substr('/' || top.path_key, -length(?) - 1) = '/' || ?`,
    params: [ws.key, nameKey(name), nameKey(name)],
  });

const not = ({ sql, params }: Condition): Condition => ({
  sql: `(${sql}) IS NOT 1`,
  params,
});

function conditionsOf(
  ws: WorkspaceStore,
  query: SearchQuery,
  filter?: NoteFilter,
): Condition {
  const conditions = [
    filterSql(ws, filter),
    ...query.tags.map(tag => taggedWith(ws, tag)),
    ...query.excludedTags.map(tag => not(taggedWith(ws, tag))),
    ...query.folders.map(name => inFolderNamed(ws, name)),
    ...query.excludedFolders.map(name => not(inFolderNamed(ws, name))),
  ];
  if (query.excluded.length > 0) {
    conditions.push({
      sql: 'n.key NOT IN (SELECT rowid FROM search_text(?))',
      params: [matchExpression(query.excluded, 'OR')],
    });
  }
  return allOf(conditions);
}

/** The keys of the first `count` notes or more: the one with that very title, those with the words in their title, then the rest. */
async function ranked(
  { store }: WorkspaceStore,
  typed: string,
  terms: SearchTerm[],
  where: Condition,
  count: number,
): Promise<number[]> {
  const keys = new Set<number>();
  async function take(from: string, order: string, ...params: string[]) {
    const rows = await store.all<{ key: number }>(
      `SELECT n.key FROM ${from} AND ${where.sql} ORDER BY ${order} LIMIT ?`,
      [...params, ...where.params, count],
    );
    for (const { key } of rows) keys.add(key);
  }

  if (terms.length === 0) {
    await take('notes n WHERE true', NEWEST);
    return [...keys];
  }
  const match = matchExpression(terms, 'AND');
  await take('notes n WHERE n.title_key = ?', 'n.key', nameKey(typed.trim()));
  for (const table of SEARCH_TABLES) {
    if (keys.size >= count) break;
    const [found] = await store.all<{ count: number; keys: string }>(
      `SELECT count(*) AS count, json_group_array(rowid) AS keys FROM ${table}(?)`,
      [match],
    );
    if (found.count > MOST_RANKED) {
      await take(
        `notes n INDEXED BY notes_updated WHERE +n.key IN ${LIST}`,
        NEWEST,
        found.keys,
      );
    } else if (found.count > 0) {
      await take(
        `${table}(?) s CROSS JOIN notes n WHERE n.key = s.rowid`,
        `s.rank, ${NEWEST}`,
        match,
      );
    }
  }
  return [...keys];
}

function hitOf(
  { plain, ...row }: SummaryRow & { plain: string },
  terms: SearchTerm[],
): SearchHit {
  return {
    ...toSummary(row),
    titleMarks: findTerms(row.title, terms),
    excerpt: searchExcerpt(plain, terms) ?? { text: row.snippet, marks: [] },
  };
}

/** Finds notes by what was typed: words, "a phrase", -word, tag: and folder:. */
export async function searchNotes(
  ws: WorkspaceStore,
  typed: string,
  { filter, after, limit = HITS_A_PAGE }: SearchRequest = {},
): Promise<Page<SearchHit>> {
  if (typed.length > LONGEST_QUERY)
    throw new Refusal('search.tooLong', { limit: LONGEST_QUERY });
  const query = parseQuery(typed);
  // Signs alone, which the index does not hold, find nothing rather than everything.
  if (
    Object.values(query).flat().length === 0 &&
    !/^(?:[\s"“”-]|tag:|folder:)*$/i.test(typed)
  ) {
    return { items: [], next: null };
  }
  const start = Number(after?.[0] ?? 0);
  const end = start + limit;
  const where = conditionsOf(ws, query, filter);
  const keys = await ranked(ws, typed, query.terms, where, end + 1);
  const rows = await ws.store.all<SummaryRow & { plain: string }>(
    `SELECT ${SUMMARY}, t.plain FROM ${LIST} wanted
     CROSS JOIN notes n ON n.key = wanted.value CROSS JOIN note_texts t ON t.note = n.key`,
    [list(keys.slice(start, end))],
  );
  return {
    items: rows.map(row => hitOf(row, query.terms)),
    next: keys.length > end ? [end] : null,
  };
}
