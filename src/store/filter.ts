import moment from 'moment';
import type { SqlValue } from '../platform/ports/database';
import type { NoteFilter, WorkspaceStore } from './types';

export interface Condition {
  sql: string;
  params: SqlValue[];
}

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
  sql: `n.folder_id IN (
    SELECT below.id FROM folders top JOIN folders below ON below.workspace = top.workspace
      AND below.path_key >= top.path_key AND below.path_key < top.path_key || '0'
      AND (below.id = top.id OR below.path_key > top.path_key || '/')
    WHERE ${sql})`,
  params,
});

/** The first moment of one day and the last of another, by the device's clock. */
export const timesWithin = (from: string, to: string) => [
  moment(from).valueOf(),
  moment(to).endOf('day').valueOf(),
];

function between(from: string, to: string): Condition {
  const times = timesWithin(from, to);
  return {
    sql: `(n.day BETWEEN ? AND ? OR (n.day IS NULL AND n.created_at BETWEEN ? AND ?) OR n.updated_at BETWEEN ? AND ?)`,
    params: [from, to, ...times, ...times],
  };
}

/** The WHERE clause, on `notes n`, for the workspace's notes outside the Trash that pass the filter. */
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
  if (favorite) conditions.push({ sql: 'n.favorite', params: [] });
  if (format) conditions.push({ sql: 'n.format = ?', params: [format] });
  if (from || to) {
    conditions.push(between(from || '0001-01-01', to || '9999-12-31'));
  }
  if (where) conditions.push(where);
  return allOf(conditions);
}
