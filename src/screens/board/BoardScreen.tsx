import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Pending from '../../components/Pending';
import ViewFrame from '../../components/ViewFrame';
import { useFilter } from '../../context/FilterContext';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { usePreference } from '../../hooks/usePreference';
import GroupingPicker from './GroupingPicker';
import { byStatus } from './arrangement';
import Lanes from './Lanes';
import { useBoard } from './useBoard';

export default function BoardScreen() {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const { filter } = useFilter();
  const [by, setBy, known] = usePreference('board.by', byStatus);
  const { board, query } = useBoard(by);

  const menu: MenuItem[] = [];
  if (board)
    menu.push({
      icon: 'plus',
      label: t('views.board.addColumn'),
      run: board.addLane,
    });
  if (board?.hiddenCount) {
    menu.push({
      icon: 'eye',
      label: t('views.board.showHidden', { count: board.hiddenCount }),
      run: board.showAll,
    });
  }

  return (
    <ViewFrame
      view="Board"
      menu={menu}
      chips={
        <Chip
          selected
          aria-pressed={undefined}
          trailing="chevron-down"
          label={
            by.name
              ? t('views.board.by', {
                  name: (by.kind === 'tag' ? '#' : '') + by.name,
                })
              : t('views.board.byTags')
          }
          onPress={() =>
            present(close => (
              <GroupingPicker current={by} onPick={setBy} onClose={close} />
            ))
          }
        />
      }
    >
      {board && known ? (
        <Lanes key={JSON.stringify([by, filter])} board={board} />
      ) : (
        <Pending query={query} />
      )}
    </ViewFrame>
  );
}
