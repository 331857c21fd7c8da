import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickSheet, { type PickOption } from '../../components/PickSheet';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { Grouping } from '../../notes/columns';
import { boardGroupings } from '../../store/board';
import { byStatus } from './arrangement';

interface Props {
  current: Grouping;
  onPick: (by: Grouping) => void;
  onClose: () => void;
}

/** A drag would rename the note. Tags have a board of their own. */
const UNFIT = /^(title|alias(es)?|tags?)$/;

const isSame = (a: Grouping, b: Grouping) =>
  a.kind === b.kind && a.name === b.name;

export default function GroupingPicker({ current, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const inUse = useStoreQuery(['board.groupings'], boardGroupings).data ?? [];
  const wanted = typed.trim().toLowerCase();
  const always: Grouping[] = [byStatus, { kind: 'tag', name: '' }];
  const known = [
    ...always,
    ...inUse.filter(
      by =>
        !isSame(by, byStatus) && (by.kind === 'tag' || !UNFIT.test(by.name)),
    ),
  ];

  const options = known
    .map(({ kind, name }): PickOption => ({
      icon: kind === 'tag' ? 'hash' : 'sliders-horizontal',
      title: name || t('views.board.topTags'),
      detail:
        kind === 'tag'
          ? t(`views.board.${name ? 'family' : 'topTagsDetail'}`, { name })
          : undefined,
      trailing: inUse
        .find(by => isSame(by, { kind, name }))
        ?.noteCount.toLocaleString(),
      selected: isSame(current, { kind, name }),
      pick: () => onPick({ kind, name }),
    }))
    .filter(({ title }) => title.toLowerCase().includes(wanted));
  const named: Grouping = { kind: 'property', name: wanted };
  if (wanted && !UNFIT.test(wanted) && !known.some(by => isSame(by, named))) {
    options.push({
      icon: 'plus',
      title: t('views.board.useProperty', { name: wanted }),
      pick: () => onPick(named),
    });
  }

  return (
    <PickSheet
      title={t('views.board.group')}
      searchLabel={t('views.board.find')}
      hint={t('views.board.noGrouping')}
      typed={typed}
      onType={setTyped}
      options={options}
      onClose={onClose}
    />
  );
}
