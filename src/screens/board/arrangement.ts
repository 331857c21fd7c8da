import i18n from '../../locales/i18n';
import { columnKey, type Grouping } from '../../notes/columns';
import type { BoardColumn } from '../../store/board';
import { collation } from '../../utils/collate';

/** A column as the board shows it. */
export interface Lane extends BoardColumn {
  label: string;
  hidden: boolean;
}

/** What the user has made of a board. It holds values as they are written, and '' for no value. */
export interface Arrangement {
  order: string[];
  hidden: string[];
}

export const LANE_GAP = 12;

export const byStatus: Grouping = { kind: 'property', name: 'status' };

const STATUSES = ['todo', 'doing', 'done'] as const;

const isStatus = (by: Grouping) => by.name === byStatus.name;

export const usualArrangement = (by: Grouping): Arrangement => ({
  order: isStatus(by) ? [...STATUSES] : [],
  hidden: [],
});

function labelOf(by: Grouping, { key, value }: BoardColumn): string {
  if (value === null)
    return by.name
      ? i18n.t('views.board.none', { name: by.name })
      : i18n.t('views.board.noTags');
  const status = STATUSES.find(each => each === key);
  return status
    ? i18n.t(`views.board.status.${status}`)
    : value.replace(/^\[\[(.+)\]\]$/, '$1');
}

/** The arranged columns, then the others by name. Unless it was moved, the one for no value is the last. */
export function lanesOf(
  by: Grouping,
  columns: readonly BoardColumn[],
  { order, hidden }: Arrangement,
): Lane[] {
  const compare = collation();
  const inUse = new Map(columns.map(column => [column.key, column]));
  const others = columns.flatMap(({ value }) => value ?? []).sort(compare);
  const hiddenKeys = new Set(hidden.map(value => columnKey(by, value)));
  const lanes = new Map<string, Lane>();
  for (const value of [
    ...(order.at(-1) === '' ? order.slice(0, -1) : order),
    ...others,
    '',
  ]) {
    const key = columnKey(by, value);
    const column = inUse.get(key) ?? { key, value, spellings: [], count: 0 };
    lanes.set(key, {
      ...column,
      label: labelOf(by, column),
      hidden: hiddenKeys.has(key),
    });
  }
  return [...lanes.values()];
}
