import { useTranslation } from 'react-i18next';
import { useFilter } from '../../context/FilterContext';
import type { MenuItem } from '../../context/OverlayContext';
import { usePreference } from '../../hooks/usePreference';
import { useStorePages } from '../../hooks/useStoreQuery';
import { pageNotes, type NoteSort } from '../../store/lists';

const sorts = {
  updated: { icon: 'clock', datedBy: 'updatedAt' },
  created: { icon: 'calendar', datedBy: 'createdAt' },
  title: { icon: 'case-sensitive', datedBy: undefined },
} as const;

const usualOrder = { sort: 'updated' as NoteSort, reversed: false };

/** The first page is small so that it is quick, and the rest large so that a deep list is few reads. */
const FIRST_PAGE = 40;
const LATER_PAGES = 300;

/** The notes under the shared filter, in the remembered order, with the menu items that change it. */
export function useSortedNotes() {
  const { t } = useTranslation();
  const { filter } = useFilter();
  const [order, setOrder, known] = usePreference('list.order', usualOrder);
  const { sort, reversed } = order;
  const descending = (sort !== 'title') !== reversed;

  const pages = useStorePages(
    ['list', filter, order],
    (ws, after) =>
      pageNotes(ws, {
        filter,
        sort,
        descending,
        after,
        limit: after ? LATER_PAGES : FIRST_PAGE,
      }),
    { enabled: known },
  );

  const sortItems: MenuItem[] = [
    ...(Object.keys(sorts) as NoteSort[]).map((each, index) => ({
      icon: sorts[each].icon,
      label: t(`library.sort.${each}`),
      checked: each === sort,
      divided: index === 0,
      run: () => setOrder({ sort: each, reversed: false }),
    })),
    {
      icon: 'arrow-down-up',
      label: t('library.sort.reversed'),
      checked: reversed,
      run: () => setOrder({ sort, reversed: !reversed }),
    },
  ];

  return {
    ...pages,
    sortItems,
    datedBy: sorts[sort].datedBy,
    listKey: JSON.stringify([filter, order]),
  };
}
