import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickSheet from '../../components/PickSheet';
import { type NoteGraph, nodeWith } from '../../graph/noteGraph';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { folderOf } from '../../notes/paths';
import { matchTitles } from '../../store/completion';

interface Props {
  title: string;
  graph: NoteGraph;
  onPick: (node: number) => void;
  onClose: () => void;
}

const OFFERED = 30;

export default function NoteFinder({ title, graph, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { data } = useStoreQuery(
    ['graph', 'find', typed],
    ws => matchTitles(ws, typed, OFFERED),
    {
      keepPrevious: true,
    },
  );
  const options = (data ?? []).flatMap(note => {
    const node = nodeWith(graph, note.key);
    if (node === null) return [];
    return {
      title: note.title,
      icon: 'file-text' as const,
      trailing: folderOf(note.path),
      pick: () => onPick(node),
    };
  });
  return (
    <PickSheet
      title={title}
      searchLabel={t('graph.findLabel')}
      hint={data ? t('graph.findHint') : ''}
      typed={typed}
      onType={setTyped}
      options={options}
      onClose={onClose}
    />
  );
}
