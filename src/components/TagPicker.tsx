import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags } from '../hooks/useLibrary';
import { normalizeTag } from '../notes/syntax';
import PickSheet, { type PickOption } from './PickSheet';

interface Props {
  title: string;
  /** Tags to show as chosen. */
  current?: readonly string[];
  canCreate?: boolean;
  onPick: (tag: string) => void;
  /** Adds "All tags" at the top. */
  onClear?: () => void;
  onClose: () => void;
}

export default function TagPicker({
  current = [],
  canCreate,
  onPick,
  onClear,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const tags = useTags().data ?? [];
  const [typed, setTyped] = useState('');
  const wanted = normalizeTag(typed);
  const exact = tags.filter(({ name }) => name === wanted);
  const partial = tags.filter(
    ({ name }) => name !== wanted && name.includes(wanted || typed.trim()),
  );

  const options = [...exact, ...partial].map(
    ({ name, noteCount }): PickOption => ({
      title: name,
      icon: 'hash',
      trailing: noteCount.toLocaleString(),
      selected: current.includes(name),
      pick: () => onPick(name),
    }),
  );
  if (wanted && canCreate && exact.length === 0) {
    options.unshift({
      title: t('library.tag.make', { name: wanted }),
      icon: 'plus',
      pick: () => onPick(wanted),
    });
  } else if (!typed && onClear && tags.length > 0) {
    options.unshift({
      title: t('library.tag.all'),
      icon: 'tags',
      selected: current.length === 0,
      pick: onClear,
    });
  }

  return (
    <PickSheet
      {...sheet}
      searchLabel={t(`library.tag.${canCreate ? 'findOrMake' : 'find'}`)}
      hint={t('library.tag.hint')}
      typed={typed}
      onType={setTyped}
      options={options}
    />
  );
}
