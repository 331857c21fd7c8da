import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilter, type SharedFilter } from '../../context/FilterContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAction } from '../../hooks/useAction';
import { storeKey, useStorePages } from '../../hooks/useStoreQuery';
import type { Grouping } from '../../notes/columns';
import { inColumn, moveCard } from '../../store/board';
import { pageNotes } from '../../store/lists';
import type { NoteSummary, Page } from '../../store/types';
import type { Lane } from './arrangement';
import type { Board } from './useBoard';

const cardsKey = (by: Grouping, filter: SharedFilter, lane: Lane) => [
  'board.cards',
  by,
  filter,
  lane.key,
  [...lane.spellings].sort(),
];

/** A column's notes, the last changed first. */
export function useCards(by: Grouping, lane: Lane) {
  const { filter } = useFilter();
  return useStorePages(
    cardsKey(by, filter, lane),
    (ws, after) =>
      pageNotes(ws, {
        filter: { ...filter, where: inColumn(ws, by, lane) },
        after,
        limit: after ? 200 : 30,
      }),
    { keepPrevious: true },
  );
}

/** Moves a card. It shows in its new column at once, and goes back if the move is refused. */
export function useMoveCard({ by, keepLane }: Board) {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const client = useQueryClient();
  const act = useAction();
  const { filter } = useFilter();
  return useCallback(
    async (note: NoteSummary, from: Lane, to: Lane) => {
      const keys = [from, to].map(lane =>
        storeKey(ws, cardsKey(by, filter, lane)),
      );
      keys.forEach((key, arrives) =>
        client.setQueryData<InfiniteData<Page<NoteSummary>>>(
          key,
          cards =>
            cards && {
              ...cards,
              pages: cards.pages.map((page, index) => ({
                ...page,
                items: [
                  ...(arrives && index === 0 ? [note] : []),
                  ...page.items.filter(({ id }) => id !== note.id),
                ],
              })),
            },
        ),
      );
      if (from.count === 1) keepLane(from);
      const moved = await act(
        () => moveCard(ws, note.id, by, { from: from.value, to: to.value }),
        t('views.board.moved', { column: to.label }),
      );
      if (!moved?.notes.length) {
        await Promise.all(
          keys.map(queryKey => client.invalidateQueries({ queryKey })),
        );
      }
    },
    [act, by, client, filter, keepLane, t, ws],
  );
}
