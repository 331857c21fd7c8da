import {
  type CardMove,
  columnKey,
  type Grouping,
  tagOfColumn,
  withCardMoved,
} from '../notes/columns';
import { editNotes } from './edits';
import { type Condition, keyPasses, taggedWith } from './filter';
import { countNotes } from './lists';
import { LIST, list } from './sql';
import type { NoteFilter, WorkspaceStore } from './types';

export interface BoardColumn {
  /** '' for the column of notes with no value. */
  key: string;
  /** What a card moved here gets: the spelling that most notes use. */
  value: string | null;
  /** Every spelling in use. */
  spellings: string[];
  count: number;
}

const ofWorkspace = (ws: WorkspaceStore) => ({
  sql: 'workspace = ?',
  params: [ws.key],
});

/** The rows of `note` and `value` by which notes are grouped, among the rows that meet `scope`. */
function valuesSql(scope: Condition, by: Grouping): Condition {
  if (by.kind === 'property') {
    return {
      sql: `SELECT note, value FROM properties WHERE ${scope.sql} AND name = ? AND trim(value) <> ''`,
      params: [...scope.params, by.name],
    };
  }
  const prefix = tagOfColumn(by, '');
  return {
    sql: `SELECT note, substr(tag, length(?) + 1) AS value FROM note_tags
      WHERE ${scope.sql} AND tag > ? AND tag < ? || char(1114111) AND instr(value, '/') = 0`,
    params: [prefix, ...scope.params, prefix, prefix],
  };
}

/** What the notes in a column meet. */
export function inColumn(
  ws: WorkspaceStore,
  by: Grouping,
  { value, spellings }: Pick<BoardColumn, 'value' | 'spellings'>,
): Condition {
  if (value === null) {
    const { sql, params } = valuesSql({ sql: 'note = n.key', params: [] }, by);
    return { sql: `NOT EXISTS (${sql})`, params };
  }
  if (by.kind === 'tag') return taggedWith(ws, tagOfColumn(by, value));
  const { sql, params } = valuesSql(ofWorkspace(ws), by);
  return {
    sql: `n.key IN (SELECT note FROM (${sql} AND value IN ${LIST}))`,
    params: [...params, list(spellings)],
  };
}

/** The column for no value, then one for each value in the workspace, counting the notes that pass the filter. */
export async function boardColumns(
  ws: WorkspaceStore,
  by: Grouping,
  filter: NoteFilter = {},
): Promise<BoardColumn[]> {
  const values = valuesSql(ofWorkspace(ws), by);
  const passes = keyPasses(ws, 'note', filter);
  const [[rows, [{ placed }]], total] = await Promise.all([
    ws.store.batch<[{ value: string; count: number }[], { placed: number }[]]>([
      [
        `SELECT value, sum(${passes.sql}) AS count FROM (${values.sql}) GROUP BY value ORDER BY count(*) DESC, value DESC`,
        [...passes.params, ...values.params],
      ],
      [
        `SELECT count(DISTINCT note) AS placed FROM (${values.sql}) WHERE ${passes.sql}`,
        [...values.params, ...passes.params],
      ],
    ]),
    countNotes(ws, filter),
  ]);

  const columns = new Map<string, BoardColumn>([
    ['', { key: '', value: null, spellings: [], count: total - placed }],
  ]);
  for (const { value, count } of rows) {
    const key = columnKey(by, value) || value;
    const column = columns.get(key) ?? { key, value, spellings: [], count: 0 };
    column.spellings.push(value);
    column.count += count;
    columns.set(key, column);
  }
  return [...columns.values()];
}

/** What the workspace's notes can be grouped by, the most used first. */
export const boardGroupings = (ws: WorkspaceStore) =>
  ws.store.all<Grouping & { noteCount: number }>(
    `SELECT 'property' AS kind, name, sum(position = 0) AS noteCount FROM properties WHERE workspace = ?1 GROUP BY name
     UNION ALL
     SELECT 'tag', name, note_count FROM tags parent WHERE workspace = ?1 AND EXISTS (
       SELECT 1 FROM tags WHERE workspace = ?1 AND name > parent.name || '/' AND name < parent.name || '0')
     ORDER BY 3 DESC, 2`,
    [ws.key],
  );

export const moveCard = (
  ws: WorkspaceStore,
  noteId: string,
  by: Grouping,
  move: CardMove,
) => editNotes(ws, [noteId], note => withCardMoved(note, by, move));
