import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useObserved } from '../../hooks/useObserved';
import { fileNameOf, folderOf } from '../../notes/paths';
import type { Note } from '../../store/types';
import { typography } from '../../theme/tokens';
import { useHeadingFolded } from './heading/useHeadingFolded';
import type { PaneLayout } from './usePaneLayout';

const ICONS = {
  saved: 'check',
  unsaved: 'pen-line',
  failed: 'circle-alert',
} as const;

interface Props {
  note: Note;
  layout: PaneLayout;
}

/** The save state, the word count and the folder, as far as they fit, and the title once the heading has given way. */
export default function NoteStatus({ note, layout }: Props) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const state = useObserved(session.saveState);
  const folded = useHeadingFolded(layout);
  const height =
    typography.caption.lineHeight * useWindowDimensions().fontScale;
  const color = state === 'failed' ? 'danger' : 'muted';
  const facts = layout.narrow
    ? []
    : [
        t('editor.words', { count: note.wordCount }),
        layout.compact && fileNameOf(folderOf(note.path)),
      ];

  return (
    <View style={styles.status}>
      {folded && (
        <Text aria-hidden variant="section" numberOfLines={1}>
          {note.title}
        </Text>
      )}
      <View style={[styles.line, { height }]}>
        <View style={styles.state}>
          <Icon name={ICONS[state]} size={14} color={color} />
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            style={styles.word}
          >
            {t(`editor.save.${state}`)}
          </Text>
        </View>
        {facts.filter(Boolean).map((fact, index) => (
          <Text key={index} variant="caption" color="muted" numberOfLines={1}>
            {`· ${fact}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    overflow: 'hidden',
  },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  word: { flexShrink: 1 },
});
