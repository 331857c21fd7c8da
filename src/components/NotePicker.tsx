import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickSheet from './PickSheet';
import { useStoreQuery } from '../hooks/useStoreQuery';
import { folderOf } from '../notes/paths';
import { matchTitles } from '../store/completion';
import { relatedNotes } from '../store/suggest';

interface Props {
  title: string;
  /** The note to be linked. Those related to it are offered first, and it is not offered itself. */
  noteId?: string;
  /** Until something is typed, titles like this one are offered first. */
  like?: string;
  onPick: (note: { id: string; title: string }) => void;
  onClose: () => void;
}

export default function NotePicker({ noteId, like, onPick, ...sheet }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const related = useStoreQuery(
    ['audit.related', noteId],
    ws => relatedNotes(ws, noteId!),
    {
      enabled: noteId !== undefined,
    },
  ).data;
  const named = useStoreQuery(
    ['audit.titles', typed, like],
    async ws => [
      ...(like && !typed ? await matchTitles(ws, like) : []),
      ...(await matchTitles(ws, typed)),
    ],
    { keepPrevious: true },
  ).data;

  const offered = [
    ...(typed ? [] : (related ?? [])).map(note => ({
      note,
      icon: 'lightbulb' as const,
      detail: note.shared.length
        ? t('tools.audit.related', { words: note.shared.join(', ') })
        : t('tools.audit.alike'),
    })),
    ...(named ?? []).map(note => ({
      note,
      icon: 'file-text' as const,
      detail: folderOf(note.path),
    })),
  ];
  return (
    <PickSheet
      {...sheet}
      searchLabel={t('tools.audit.findNote')}
      hint={t('tools.audit.noNote')}
      typed={typed}
      onType={setTyped}
      options={offered
        .filter(
          ({ note: { id } }, index) =>
            id !== noteId &&
            offered.findIndex(({ note }) => note.id === id) === index,
        )
        .map(({ note, ...row }) => ({
          ...row,
          title: note.title,
          pick: () => onPick(note),
        }))}
    />
  );
}
