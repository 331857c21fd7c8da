import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickSheet from '../../components/PickSheet';
import { nameKey } from '../../notes/names';
import type { Lane } from './arrangement';

interface Props {
  lanes: readonly Lane[];
  onPick: (lane: Lane) => void;
  onClose: () => void;
}

export default function LanePicker({ lanes, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <PickSheet
      title={t('views.board.moveElsewhere')}
      searchLabel={t('views.board.findColumn')}
      hint={t('views.board.noColumn')}
      typed={typed}
      onType={setTyped}
      onClose={onClose}
      options={lanes
        .filter(lane => nameKey(lane.label).includes(nameKey(typed.trim())))
        .map(lane => ({
          title: lane.label,
          trailing: lane.count.toLocaleString(),
          pick: () => onPick(lane),
        }))}
    />
  );
}
