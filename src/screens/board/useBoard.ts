import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { usePreference } from '../../hooks/usePreference';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { columnKey, tagOfColumn, type Grouping } from '../../notes/columns';
import { cleanTag } from '../../notes/tags';
import { boardColumns } from '../../store/board';
import { Refusal } from '../../utils/refusal';
import { lanesOf, usualArrangement, type Lane } from './arrangement';

const valueOf = (lane: Lane) => lane.value ?? '';

function valueNamed(by: Grouping, name: string): string {
  if (by.kind === 'property') return name;
  if (name.includes('/')) throw new Refusal('views.refused.nestedColumn');
  return cleanTag(tagOfColumn(by, cleanTag(name))).slice(
    tagOfColumn(by, '').length,
  );
}

/** The columns of a board, and what can be done to them. */
export function useBoard(by: Grouping) {
  const { t } = useTranslation();
  const { prompt } = useOverlay();
  const { filter } = useFilter();
  const usual = useMemo(() => usualArrangement(by), [by]);
  const [arrangement, arrange, known] = usePreference(
    `board.${by.kind}.${by.name}`,
    usual,
  );
  const query = useStoreQuery(['board', by, filter], ws =>
    boardColumns(ws, by, filter),
  );
  const columns = known ? query.data : undefined;

  const board = useMemo(() => {
    if (!columns) return null;
    const all = lanesOf(by, columns, arrangement);
    const lanes = all.filter(lane => !lane.hidden);
    const without = (values: string[], key: string) =>
      values.filter(value => columnKey(by, value) !== key);

    function add(name: string) {
      const value = valueNamed(by, name);
      const key = columnKey(by, value);
      if (lanes.some(lane => lane.key === key))
        throw new Refusal('views.refused.columnExists');
      const order = without(all.map(valueOf), key);
      order.splice(order.at(-1) === '' ? -1 : order.length, 0, value);
      arrange({ order, hidden: without(arrangement.hidden, key) });
    }

    return {
      by,
      lanes,
      hiddenCount: all.length - lanes.length,
      addLane: () =>
        prompt({
          title: t('views.board.addColumn'),
          label: t('views.board.columnName'),
          confirm: t('views.board.add'),
          submit: name => Promise.resolve(name).then(add),
        }),
      /** To the place that another has. */
      moveLane: (lane: Lane, to: Lane) => {
        const order = without(all.map(valueOf), lane.key);
        order.splice(
          all.findIndex(({ key }) => key === to.key),
          0,
          valueOf(lane),
        );
        arrange({ ...arrangement, order });
      },
      /** One that no note is in goes altogether. */
      hideLane: (lane: Lane) =>
        arrange(
          isUnused(lane)
            ? { ...arrangement, order: without(arrangement.order, lane.key) }
            : {
                ...arrangement,
                hidden: [...arrangement.hidden, valueOf(lane)],
              },
        ),
      /** So that it doesn't vanish with its last card. */
      keepLane: (lane: Lane) => {
        if (lane.value !== null && !arrangement.order.includes(lane.value))
          arrange({ ...arrangement, order: all.map(valueOf) });
      },
      showAll: () => arrange({ ...arrangement, hidden: [] }),
    };
  }, [arrange, arrangement, by, columns, prompt, t]);

  return { board, query };
}

export const isUnused = (lane: Lane) =>
  lane.value !== null && lane.spellings.length === 0;

export type Board = NonNullable<ReturnType<typeof useBoard>['board']>;
