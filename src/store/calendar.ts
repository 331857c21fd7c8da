import moment from 'moment';
import { keyPasses, notesWithin } from './filter';
import type { NoteFilter, WorkspaceStore } from './types';

export interface BusyDay {
  count: number;
  /** Of its newest few notes. */
  titles: string[];
}

const MOST_TITLES = 3;

/** YYYY-MM-DD, by the device's clock. */
export const localDay = (time: moment.MomentInput) =>
  moment(time).format('YYYY-MM-DD');

/** Those of these days on which notes are dated or were last changed. */
export async function busyDays(
  ws: WorkspaceStore,
  days: readonly string[],
  filter?: NoteFilter,
): Promise<Record<string, BusyDay | undefined>> {
  const notes = notesWithin(
    ws,
    days.map(day => [day, day]),
  );
  const passes = keyPasses(ws, 'found.key', filter);
  const rows = await ws.store.all<{
    day: string;
    count: number;
    titles: string;
  }>(
    `SELECT day, count, (
       SELECT json_group_array(title) FROM (SELECT value FROM json_each(keys) ORDER BY value DESC LIMIT ${MOST_TITLES})
       CROSS JOIN notes ON key = value) AS titles
     FROM (SELECT first_day AS day, count(*) AS count, json_group_array(key) AS keys
           FROM (${notes.sql}) found WHERE ${passes.sql} GROUP BY first_day)`,
    [...notes.params, ...passes.params],
  );
  return Object.fromEntries(
    rows.map(({ day, count, titles }) => [
      day,
      { count, titles: JSON.parse(titles) as string[] },
    ]),
  );
}
