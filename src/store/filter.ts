import moment from 'moment';
import type { SqlValue } from '../platform/ports/database';
import type { NoteFilter, WorkspaceStore } from './types';

export interface Condition {
  sql: string;
  params: SqlValue[];
}

/** True of a workspace's notes outside the Trash. */
export const LIVE = 'workspace = ? AND deleted_at IS NULL';

export const allOf = (conditions: readonly Condition[]): Condition => ({
  sql: conditions.map(({ sql }) => sql).join(' AND '),
  params: conditions.flatMap(({ params }) => params),
});

export const taggedWith = (ws: WorkspaceStore, tag: string): Condition => ({
  sql: 'n.key IN (SELECT note FROM note_tags WHERE workspace = ? AND tag = ?)',
  params: [ws.key, tag],
});

/** In the folders `top` that meet the condition, or below them. */
export const underFolders = ({ sql, params }: Condition): Condition => ({
  sql: `n.key IN (
    SELECT key FROM folders top CROSS JOIN folders below ON below.workspace = top.workspace
      AND below.path_key >= top.path_key AND below.path_key < top.path_key || '0'
      AND (below.id = top.id OR below.path_key > top.path_key || '/')
    CROSS JOIN notes ON folder_id = below.id WHERE ${sql})`,
  params,
});

/**
 * Selects the `key` of each note that is dated, or was last changed, within one of these ranges of days, with the
 * `first_day` of that range. Times count by the device's clock.
 */
export function notesWithin(
  ws: WorkspaceStore,
  ranges: readonly (readonly [from: string, to: string])[],
): Condition {
  const ways = [
    'day BETWEEN first_day AND last_day',
    'created_at BETWEEN starts AND ends AND day IS NULL',
    'updated_at BETWEEN starts AND ends',
  ].map(
    way =>
      `SELECT first_day, key FROM ranges CROSS JOIN notes WHERE ${LIVE} AND ${way}`,
  );
  const bounds = ranges.map(([from, to]) => [
    from,
    to,
    moment(from).valueOf(),
    moment(to).endOf('day').valueOf(),
  ]);
  return {
    sql: `WITH ranges (first_day, last_day, starts, ends) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)) ${ways.join(' UNION ')}`,
    params: [JSON.stringify(bounds), ...ways.map(() => ws.key)],
  };
}

const among = ({ sql, params }: Condition): Condition => ({
  sql: `n.key IN (SELECT key FROM (${sql}))`,
  params,
});

/**
 * The WHERE clause, on `notes n`, for the workspace's notes outside the Trash that pass the filter. It tests keys where
 * it can: every index holds those, so a list passes over the other notes without reading their rows.
 */
export function filterSql(
  ws: WorkspaceStore,
  { folderId, tags = [], favorite, format, from, to, where }: NoteFilter = {},
): Condition {
  const conditions = [
    { sql: 'n.workspace = ? AND n.deleted_at IS NULL', params: [ws.key] },
    ...tags.map(tag => taggedWith(ws, tag)),
  ];
  if (folderId) {
    conditions.push(underFolders({ sql: 'top.id = ?', params: [folderId] }));
  }
  if (favorite) {
    const sql = `SELECT key FROM notes WHERE ${LIVE} AND favorite`;
    conditions.push(among({ sql, params: [ws.key] }), {
      sql: 'n.favorite',
      params: [],
    });
  }
  if (format) conditions.push({ sql: 'n.format = ?', params: [format] });
  if (from || to) {
    const range = [from || '0001-01-01', to || '9999-12-31'] as const;
    conditions.push(among(notesWithin(ws, [range])));
  }
  if (where) conditions.push(where);
  return allOf(conditions);
}

export const isUnfiltered = (ws: WorkspaceStore, filter?: NoteFilter) =>
  filterSql(ws, filter).sql === filterSql(ws).sql;

/** The same test for a column that holds the key of a note outside the Trash. */
export function keyPasses(
  ws: WorkspaceStore,
  column: string,
  filter?: NoteFilter,
): Condition {
  if (isUnfiltered(ws, filter)) return { sql: 'true', params: [] };
  const { sql, params } = filterSql(ws, filter);
  return {
    sql: `+${column} IN (SELECT n.key FROM notes n WHERE ${sql})`,
    params,
  };
}
