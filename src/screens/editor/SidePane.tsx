import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import { useRunCommand } from '../../context/CommandContext';
import type { Note } from '../../store/types';
import { restingScroller } from '../../theme/restingScroller';
import { space } from '../../theme/tokens';
import NearbyPanel from '../graph/nearby/NearbyPanel';
import ContentsRow from './ContentsRow';
import ContentsSheet from './ContentsSheet';
import NoteLinks from './links/NoteLinks';
import { useContents } from './useContents';
import { useNoteSheet } from './useNoteSheet';

/** More would push the backlinks out of sight. */
const MOST_HEADINGS = 12;

function Contents({ note }: { note: Note }) {
  const { t } = useTranslation();
  const showSheet = useNoteSheet();
  const { rows, jump } = useContents(note);
  if (rows.length === 0) return null;
  return (
    <View role="navigation" aria-label={t('editor.contents.title')}>
      <SectionTitle title={t('editor.contents.title')} />
      {rows.slice(0, MOST_HEADINGS).map(row => (
        <ContentsRow key={row.index} dense {...row} onJump={jump} />
      ))}
      {rows.length > MOST_HEADINGS && (
        <Button
          compact
          kind="text"
          label={t('editor.contents.all', { count: rows.length })}
          onPress={() => showSheet(ContentsSheet)}
        />
      )}
    </View>
  );
}

export default function SidePane({ note }: { note: Note }) {
  const { t } = useTranslation();
  const run = useRunCommand();
  return (
    <ScrollView
      {...restingScroller}
      role="complementary"
      aria-label={t('editor.sidePane.label')}
      contentContainerStyle={styles.pane}
    >
      <NearbyPanel noteId={note.id} />
      <Contents note={note} />
      <NoteLinks noteId={note.id} ground="card" />
      <IconButton
        icon="panel-right-close"
        color="muted"
        label={t('editor.sidePane.hide')}
        onPress={() => run('note.sidePane')}
        style={styles.close}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: 0, end: 0, width: 34, height: 34 },
  pane: { gap: space.sm, paddingStart: 12, paddingBottom: space.md },
});
