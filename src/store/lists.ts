import { filterSql, isUnfiltered } from './filter';
import { SUMMARY, type SummaryRow, toSummary } from './noteRows';
import { LIST, list, pageOf } from './sql';
import type {
  NoteFilter,
  NoteSummary,
  Page,
  PageRequest,
  WorkspaceStore,
} from './types';

const SORT_COLUMNS = {
  updated: 'n.updated_at',
  created: 'n.created_at',
  title: 'n.title_order',
};

export type NoteSort = keyof typeof SORT_COLUMNS;

export interface ListRequest extends PageRequest {
  filter?: NoteFilter;
  sort?: NoteSort;
  /** By default the newest come first, and titles run from A to Z. */
  descending?: boolean;
}

export async function pageNotes(
  ws: WorkspaceStore,
  {
    filter,
    sort = 'updated',
    descending = sort !== 'title',
    after,
    limit = 50,
  }: ListRequest = {},
): Promise<Page<NoteSummary>> {
  const where = filterSql(ws, filter);
  const column = SORT_COLUMNS[sort];
  const [beyond, direction] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const rows = await ws.store.all<SummaryRow & { place: string | number }>(
    `SELECT ${SUMMARY}, ${column} AS place FROM notes n
     WHERE ${where.sql} ${after ? `AND (${column}, n.key) ${beyond} (?, ?)` : ''}
     ORDER BY ${column} ${direction}, n.key ${direction} LIMIT ?`,
    [...where.params, ...(after ?? []), limit + 1],
  );
  return pageOf(rows.map(toSummary), limit, last => [last.place, last.key]);
}

export async function countNotes(
  ws: WorkspaceStore,
  filter?: NoteFilter,
): Promise<number> {
  const where = filterSql(ws, filter);
  const row = await ws.store.first<{ count: number }>(
    isUnfiltered(ws, filter)
      ? 'SELECT note_count AS count FROM workspaces WHERE key = ?'
      : `SELECT count(*) AS count FROM notes n WHERE ${where.sql}`,
    where.params,
  );
  return row?.count ?? 0;
}

/** In the order of `ids`, without those that are gone. */
export async function summariesOf(
  ws: WorkspaceStore,
  ids: readonly string[],
): Promise<NoteSummary[]> {
  const rows = await ws.store.all<SummaryRow>(
    `SELECT ${SUMMARY} FROM ${LIST} wanted CROSS JOIN notes n ON n.id = wanted.value WHERE n.workspace = ?`,
    [list(ids), ws.key],
  );
  return rows.map(toSummary);
}

/** In the order they were taken, which is the quickest to read and write them in. */
export async function noteIdsIn(
  ws: WorkspaceStore,
  filter?: NoteFilter,
): Promise<string[]> {
  const { sql, params } = filterSql(ws, filter);
  const [{ ids }] = await ws.store.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM notes WHERE key IN (SELECT n.key FROM notes n WHERE ${sql})`,
    params,
  );
  return JSON.parse(ids) as string[];
}
