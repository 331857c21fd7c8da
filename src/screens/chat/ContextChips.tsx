import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHAT_LIMITS } from '../../../contract/assist';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import NotePicker from '../../components/NotePicker';
import { useOverlay } from '../../context/OverlayContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { summariesOf } from '../../store/lists';
import { relatedNotes } from '../../store/suggest';
import { useSize } from '../../theme/size';

const RELATED_SHOWN = 2;
const SHEET_PADDING = 20;

interface Props {
  noteId: string;
  attached: readonly string[];
  onChange: (attached: readonly string[]) => void;
}

/** The notes that go with the next message, and a few related ones to add. */
function ContextChips({ noteId, attached, onChange }: Props) {
  const { t } = useTranslation();
  const { present, toast } = useOverlay();
  const desktop = useSize() === 'desktop';
  const others = attached.filter(id => id !== noteId);
  const named =
    useStoreQuery(['summaries', others], ws => summariesOf(ws, others), {
      keepPrevious: true,
    }).data ?? [];
  const related =
    useStoreQuery(['chat related', noteId], ws => relatedNotes(ws, noteId))
      .data ?? [];
  const thisNote = attached.includes(noteId);

  const remove = (id: string) => onChange(attached.filter(each => each !== id));
  function add(id: string) {
    const limit = CHAT_LIMITS.notes;
    if (attached.length >= limit) toast(t('assist.chat.tooMany', { limit }));
    else onChange([...new Set([...attached, id])]);
  }

  const chips = (
    <>
      <Chip
        icon={thisNote ? 'check' : 'plus'}
        label={t('assist.chat.thisNote')}
        selected={thisNote}
        onPress={() => (thisNote ? remove : add)(noteId)}
      />
      {named.map(({ id, title }) => (
        <Chip
          key={id}
          selected
          trailing="x"
          label={title}
          onPress={() => remove(id)}
          style={styles.note}
        />
      ))}
      <Chip
        icon="paperclip"
        label={t('assist.chat.attach')}
        onPress={() =>
          present(close => (
            <NotePicker
              title={t('assist.chat.attach')}
              noteId={noteId}
              onPick={({ id }) => add(id)}
              onClose={close}
            />
          ))
        }
      />
      {related
        .filter(({ id }) => !attached.includes(id))
        .slice(0, RELATED_SHOWN)
        .map(({ id, title }) => (
          <Chip
            key={id}
            icon="plus"
            label={title}
            aria-label={t('assist.chat.attachNamed', { title })}
            tooltip={title}
            onPress={() => add(id)}
            style={styles.note}
          />
        ))}
    </>
  );
  return desktop ? (
    <View style={styles.wrapped}>{chips}</View>
  ) : (
    <View style={styles.toEdges}>
      <ChipRow inset={SHEET_PADDING}>{chips}</ChipRow>
    </View>
  );
}

export default memo(ContextChips);

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  toEdges: { marginHorizontal: -SHEET_PADDING },
  note: { maxWidth: 170 },
});
