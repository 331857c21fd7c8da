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
import { pageOf } from './sql';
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

/** Beyond this many matches the words say little about a note, and the most recently changed come first. */
const MOST_RANKED = 500;
const BEFORE_EXCERPT = 60;
const NEWEST = 'n.updated_at DESC, n.key DESC';

interface Ranking {
  match: string;
  where: Condition;
  count: number;
}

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

/**
 * Selects the first `count` notes that one index finds. Of its two ways to order them, the one that is not needed has a
 * limit of 0, and so costs nothing; both have where `needed` is false.
 */
function foundIn(
  table: string,
  tier: number,
  needed: string,
  { match, where, count }: Ranking,
): Condition {
  const limitWhen = (size: string) =>
    `LIMIT CASE WHEN ${needed} THEN iif((SELECT count(*) FROM found) ${size}, ${count}, 0) ELSE 0 END`;
  return {
    sql: `WITH found AS MATERIALIZED (SELECT rowid FROM ${table}(?))
      SELECT * FROM (
        SELECT n.key, ${tier}, s.rank, n.updated_at FROM ${table}(?) s CROSS JOIN notes n ON n.key = s.rowid
        WHERE ${where.sql} ORDER BY s.rank, ${NEWEST} ${limitWhen(`BETWEEN 1 AND ${MOST_RANKED}`)})
      UNION ALL SELECT * FROM (
        SELECT n.key, ${tier}, 0, n.updated_at FROM notes n INDEXED BY notes_updated
        WHERE +n.key IN found AND ${where.sql} ORDER BY ${NEWEST} ${limitWhen(`> ${MOST_RANKED}`)})`,
    params: [match, match, ...where.params, ...where.params],
  };
}

/** The note with that very title, then those with the words in their title, then the rest: as key, tier, rank and time. */
function ranked(
  typed: string,
  terms: SearchTerm[],
  where: Condition,
  count: number,
): Condition {
  const passing = `SELECT n.key, 0, 0, n.updated_at FROM notes n WHERE ${where.sql}`;
  if (terms.length === 0)
    return {
      sql: `${passing} ORDER BY ${NEWEST} LIMIT ${count}`,
      params: where.params,
    };

  const ranking = { match: matchExpression(terms, 'AND'), where, count };
  const titled = foundIn('search_titles', 1, 'true', ranking);
  const rest = foundIn(
    'search_text',
    2,
    `(SELECT count(*) FROM titled) < ${count}`,
    ranking,
  );
  return {
    sql: `WITH titled AS MATERIALIZED (${titled.sql})
      ${passing} AND n.title_key = ? UNION ALL SELECT * FROM titled UNION ALL SELECT * FROM (${rest.sql})`,
    params: [
      ...titled.params,
      ...where.params,
      nameKey(typed.trim()),
      ...rest.params,
    ],
  };
}

/** Reading a note word by word is slow, so it starts shortly before the first place where a term stands as typed. */
function excerptOf(plain: string, terms: SearchTerm[]): SearchExcerpt {
  const asTyped = new RegExp(
    terms.map(({ tokens }) => tokens.join(' ?')).join('|'),
    'i',
  );
  const start = plain.search(asTyped) - BEFORE_EXCERPT;
  const near = start > 0 && searchExcerpt(plain.slice(start), terms);
  return near && near.marks.length > 0 ? near : searchExcerpt(plain, terms);
}

function hitOf(
  { plain, ...row }: SummaryRow & { plain: string },
  terms: SearchTerm[],
): SearchHit {
  const found = excerptOf(plain, terms);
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
  { filter, after, limit = HITS_A_PAGE }: SearchRequest = {},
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
  const { sql, params } = ranked(
    typed,
    query.terms,
    conditionsOf(ws, query, filter),
    end + 1,
  );
  // SQLite compiles a statement again for each value bound to its LIMIT, which here takes as long as running it.
  const rows = await ws.store.all<SummaryRow & { plain: string }>(
    `WITH hits (key, tier, score, time) AS (${sql})
     SELECT ${SUMMARY}, t.plain FROM (
       SELECT key, min(tier) AS best, score, time FROM hits GROUP BY key
       ORDER BY best, score, time DESC, key DESC LIMIT ${limit + 1} OFFSET ${start}
     ) page CROSS JOIN notes n ON n.key = page.key CROSS JOIN note_texts t ON t.note = n.key
     ORDER BY best, score, ${NEWEST}`,
    params,
  );
  const { items, next } = pageOf(rows, limit, () => [end]);
  return { items: items.map(row => hitOf(row, query.terms)), next };
}
