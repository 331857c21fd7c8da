import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/Sheet';
import type { NoteSheetProps } from '../useNoteSheet';
import NoteLinks from './NoteLinks';

export default function BacklinksSheet({ noteId, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      icon="link-2"
      title={t('editor.links.title')}
      onClose={onClose}
    >
      <NoteLinks noteId={noteId} ground="page" />
    </Sheet>
  );
}
