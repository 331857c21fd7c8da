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
import {
  allOf,
  type Condition,
  filterSql,
  taggedWith,
  underFolders,
} from './filter';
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

/** Beyond this many matches the words say little about a note, and the most recently changed come first. */
const MOST_RANKED = 500;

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

/** The keys of the first `count` notes that pass `where` and that one of the two indexes finds. */
async function keysFound(
  ws: WorkspaceStore,
  table: 'search_titles' | 'search_text',
  match: string,
  where: Condition,
  count: number,
): Promise<number[]> {
  const { store } = ws;
  const [{ keys, total }] = await store.all<{ keys: string; total: number }>(
    `SELECT json_group_array(rowid) AS keys, count(*) AS total FROM ${table}(?)`,
    [match],
  );
  if (total === 0) return [];
  const rows = await (total <= MOST_RANKED
    ? store.all<{ key: number }>(
        `SELECT n.key FROM ${table}(?) s CROSS JOIN notes n ON n.key = s.rowid WHERE ${where.sql}
         ORDER BY s.rank, n.updated_at DESC, n.key LIMIT ?`,
        [match, ...where.params, count],
      )
    : store.all<{ key: number }>(
        `SELECT n.key FROM notes n INDEXED BY notes_updated WHERE +n.key IN ${LIST} AND ${where.sql}
         ORDER BY n.updated_at DESC, n.key DESC LIMIT ?`,
        [keys, ...where.params, count],
      ));
  return rows.map(row => row.key);
}

/** The note with that very title, then those with the words in their title, then the rest. */
async function rankedKeys(
  ws: WorkspaceStore,
  typed: string,
  terms: SearchTerm[],
  where: Condition,
  count: number,
) {
  const select = async (rest: string, param: string | number) =>
    (
      await ws.store.all<{ key: number }>(
        `SELECT n.key FROM notes n WHERE ${where.sql} ${rest}`,
        [...where.params, param],
      )
    ).map(row => row.key);
  if (terms.length === 0)
    return select('ORDER BY n.updated_at DESC, n.key DESC LIMIT ?', count);

  const match = matchExpression(terms, 'AND');
  const titled = await Promise.all([
    select('AND n.title_key = ?', nameKey(typed.trim())),
    keysFound(ws, 'search_titles', match, where, count),
  ]);
  const rest =
    titled[1].length < count
      ? await keysFound(ws, 'search_text', match, where, count)
      : [];
  return [...new Set([...titled, rest].flat())];
}

function hitOf(
  { plain, ...row }: SummaryRow & { plain: string },
  terms: SearchTerm[],
): SearchHit {
  const found = searchExcerpt(plain, terms);
  return {
    ...toSummary(row),
    titleMarks: findTerms(row.title, terms),
    excerpt: found.marks.length > 0 ? found : { text: row.snippet, marks: [] },
  };
}

/** Finds notes by what was typed: words, "a phrase", -word, tag: and folder:. */
export async function searchNotes(
  ws: WorkspaceStore,
  typed: string,
  { filter, after, limit = 20 }: SearchRequest = {},
): Promise<Page<SearchHit>> {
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
  const keys = await rankedKeys(
    ws,
    typed,
    query.terms,
    conditionsOf(ws, query, filter),
    end + 1,
  );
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
