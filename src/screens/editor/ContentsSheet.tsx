import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LongList from '../../components/LongList';
import Sheet from '../../components/Sheet';
import ContentsRow from './ContentsRow';
import { useContents } from './useContents';
import type { NoteSheetProps } from './useNoteSheet';

/** More headings than fit in a sheet as high as its content. */
const MANY = 12;

export default function ContentsSheet({ note, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { rows, jump } = useContents(note);
  const draw = (row: (typeof rows)[number]) => (
    <ContentsRow
      key={row.index}
      {...row}
      onJump={index => {
        onClose();
        jump(index);
      }}
    />
  );

  return (
    <Sheet
      visible
      title={t('editor.contents.title')}
      scroll={rows.length <= MANY}
      width={440}
      onClose={onClose}
    >
      {rows.length === 0 && (
        <EmptyState
          icon="list-tree"
          title={t('editor.contents.empty')}
          message={t('editor.contents.hint')}
        />
      )}
      {rows.length <= MANY ? (
        rows.map(draw)
      ) : (
        <LongList data={rows} renderItem={({ item }) => draw(item)} />
      )}
    </Sheet>
  );
}
