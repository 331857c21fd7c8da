import moment from 'moment';
import { LIMITS } from '../notes/limits';
import { type Condition, filterSql, timesWithin } from './filter';
import { type ListRequest, pageNotes } from './lists';
import type { NoteFilter, WorkspaceStore } from './types';

export interface BusyDay {
  count: number;
  /** Of its first few notes. */
  titles: string[];
}

const MOST_TITLES = 3;

/** In every time zone, a day starts on a quarter of an hour. */
const QUARTER_HOUR = 900_000;

/** YYYY-MM-DD, by the device's clock. */
export const localDay = (time: moment.MomentInput) =>
  moment(time).format('YYYY-MM-DD');

/** What a filter's `from` and `to` mean, but found by index, so that a few days cost the same in any library. */
function onDays(ws: WorkspaceStore, from: string, to: string): Condition {
  const times = timesWithin(from, to);
  const live =
    'SELECT key FROM notes WHERE workspace = ? AND deleted_at IS NULL';
  return {
    sql: `n.key IN (${live} AND day BETWEEN ? AND ?
      UNION ALL ${live} AND created_at BETWEEN ? AND ? AND day IS NULL
      UNION ALL ${live} AND updated_at BETWEEN ? AND ?)`,
    params: [ws.key, from, to, ws.key, ...times, ws.key, ...times],
  };
}

/** The notes dated or last changed on a day. */
export const pageDay = (
  ws: WorkspaceStore,
  day: string,
  { filter, ...page }: ListRequest = {},
) =>
  pageNotes(ws, {
    ...page,
    filter: { ...filter, where: onDays(ws, day, day) },
  });

/** The days in this range on which notes are dated or were last changed. */
export async function busyDays(
  ws: WorkspaceStore,
  { from, to, ...filter }: NoteFilter & { from: string; to: string },
): Promise<Record<string, BusyDay | undefined>> {
  const { sql, params } = filterSql(ws, {
    ...filter,
    where: onDays(ws, from, to),
  });
  const groups = await ws.store.all<{
    day: string | null;
    created: number;
    updated: number;
    count: number;
    titles: string;
  }>(
    `SELECT n.day, n.created_at / ${QUARTER_HOUR} AS created, n.updated_at / ${QUARTER_HOUR} AS updated, count(*) AS count,
       substr(group_concat(n.title, char(10)), 1, ${MOST_TITLES * (LIMITS.titleLength + 1)}) AS titles
     FROM notes n NOT INDEXED WHERE ${sql} GROUP BY 3, 2, 1 ORDER BY 3 DESC`,
    params,
  );
  const days: Record<string, BusyDay> = {};
  for (const group of groups) {
    const dated = group.day ?? localDay(group.created * QUARTER_HOUR);
    for (const day of new Set([
      dated,
      localDay(group.updated * QUARTER_HOUR),
    ])) {
      if (day < from || day > to) continue;
      const busy = (days[day] ??= { count: 0, titles: [] });
      busy.count += group.count;
      busy.titles.push(
        ...group.titles.split('\n', MOST_TITLES - busy.titles.length),
      );
    }
  }
  return days;
}
