import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Banner from '../../components/Banner';
import { useOverlay } from '../../context/OverlayContext';
import { shortened } from '../../utils/shortened';
import ConflictSheet from './ConflictSheet';
import { useConflicts } from './useConflicts';

interface Props {
  /** Speaks of this note alone. */
  noteId?: string;
  style?: StyleProp<ViewStyle>;
}

export default function ConflictBanner({ noteId, style }: Props) {
  const { t } = useTranslation();
  const { present } = useOverlay();
  const conflicts = useConflicts()?.filter(
    ({ note, copy }) => !noteId || [note.id, copy.id].includes(noteId),
  );
  if (!conflicts?.length) return null;

  const [{ note, copy }] = conflicts;
  const count = new Set(conflicts.map(conflict => conflict.note.id)).size;
  return (
    <Banner
      icon="git-compare"
      message={
        noteId
          ? t('sync.conflict.inNote')
          : t('sync.conflict.banner', { count, title: shortened(note.title) })
      }
      action={{
        label: t('sync.conflict.compare'),
        onPress: () =>
          present(close => <ConflictSheet first={copy.id} onClose={close} />),
      }}
      style={style}
    />
  );
}
