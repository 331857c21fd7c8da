import { collation } from '../utils/collate';
import { filterSql } from './filter';
import { pageNotes } from './lists';
import { SUMMARY, type SummaryRow, toSummary } from './noteRows';
import { LIST, list } from './sql';
import type {
  NoteFilter,
  NoteSummary,
  Page,
  PageRequest,
  WorkspaceStore,
} from './types';

export type TableColumn =
  'title' | 'folder' | 'tags' | 'created' | 'updated' | 'words';

export interface TableOrder {
  column: TableColumn;
  descending: boolean;
}

interface TableRequest extends TableOrder, PageRequest {
  filter?: NoteFilter;
  /** By default the device's. */
  locale?: string;
}

// A tab sorts before any letter or sign, so "a/b" stays with "a", ahead of "a b".
const TEXTS = {
  title: 'n.title',
  folder: `coalesce((SELECT replace(path, '/', char(9)) FROM folders WHERE id = n.folder_id), '')`,
  tags: `replace(replace(substr(n.tags, 3, max(0, length(n.tags) - 4)), '","', char(9, 9)), '/', char(9))`,
};

/** The keys of all the rows, as a `list`. Rows that tie go by title, and those with an empty cell come last. */
async function orderedKeys(
  ws: WorkspaceStore,
  column: keyof typeof TEXTS | 'words',
  { filter, descending, locale }: TableRequest,
): Promise<string> {
  const where = filterSql(ws, filter);
  // SQLite knows no language's alphabet. Its own order of titles is near enough to leave the collator little to do.
  const [found] = await ws.store.all<{ keys: string; cells: string }>(
    `SELECT json_group_array(key) AS keys, json_group_array(cell) AS cells FROM (
       SELECT n.key, ${column === 'words' ? 'n.word_count' : TEXTS[column]} AS cell FROM notes n
       WHERE ${where.sql} ORDER BY n.title_order, n.key)`,
    where.params,
  );
  const keys = JSON.parse(found.keys) as number[];
  const keysWith = new Map<string, number[]>([['', []]]);
  (JSON.parse(found.cells) as (string | number)[])
    .map(String)
    .forEach((cell, index) => {
      if (!keysWith.get(cell)?.push(keys[index]))
        keysWith.set(cell, [keys[index]]);
    });
  const cells = [...keysWith.keys()].slice(1).sort(collation(locale));
  if (descending) cells.reverse();
  return list([...cells, ''].flatMap(cell => keysWith.get(cell)!));
}

export async function pageTable(
  ws: WorkspaceStore,
  request: TableRequest,
): Promise<Page<NoteSummary>> {
  const { column, after, limit = 50 } = request;
  if (column === 'created' || column === 'updated') {
    return pageNotes(ws, { ...request, sort: column });
  }
  // The order is worked out for the first page, and travels in the cursor.
  const start = Number(after?.[0] ?? 0);
  const order = after
    ? String(after[1])
    : await orderedKeys(ws, column, request);
  const keys = JSON.parse(order) as number[];
  const end = start + limit;
  const rows = await ws.store.all<SummaryRow>(
    `SELECT ${SUMMARY} FROM ${LIST} wanted CROSS JOIN notes n ON n.key = wanted.value WHERE n.deleted_at IS NULL`,
    [list(keys.slice(start, end))],
  );
  return {
    items: rows.map(toSummary),
    next: end < keys.length ? [end, order] : null,
  };
}
