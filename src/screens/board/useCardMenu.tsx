import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useNoteMenu } from '../../components/useNoteActions';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import type { NoteSummary } from '../../store/types';
import LanePicker from './LanePicker';
import type { Lane } from './arrangement';
import type { Board } from './useBoard';
import { useMoveCard } from './useCards';

const MOST_IN_MENU = 6;

/** Opens a card's menu, which can do all that a drag can. */
export function useCardMenu(board: Board) {
  const { lanes } = board;
  const { t } = useTranslation();
  const { present } = useOverlay();
  const noteMenu = useNoteMenu();
  const move = useMoveCard(board);
  return useCallback(
    (note: NoteSummary, lane: Lane, from?: GestureResponderEvent) => {
      const others = lanes.filter(({ key }) => key !== lane.key);
      const moveTo = (to: Lane) => void move(note, lane, to);
      const items: MenuItem[] =
        others.length <= MOST_IN_MENU
          ? others.map(to => ({
              label: t('views.board.moveTo', { column: to.label }),
              run: () => moveTo(to),
            }))
          : [
              {
                label: t('views.board.moveElsewhere'),
                run: () =>
                  present(close => (
                    <LanePicker
                      lanes={others}
                      onPick={moveTo}
                      onClose={close}
                    />
                  )),
              },
            ];
      noteMenu(
        note,
        from,
        items.map(item => ({ ...item, icon: 'arrow-right' })),
      );
    },
    [lanes, move, noteMenu, present, t],
  );
}
