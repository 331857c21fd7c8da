import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useCommands, useRunCommand } from '../../context/CommandContext';
import { useBacklinkCount } from './links/queries';
import { commandsNamed } from './useNoteCommands';

/** Each chip, with the width from which there is room for its words beside its icon. */
const CHIPS: Record<string, number> = {
  'note.backlinks': 320,
  'note.history': 388,
  'ai.chat': 350,
  'note.nearby': 450,
};

interface Props {
  noteId: string;
  width: number;
}

/** What stands in for the side pane where there is none. */
export default function NoteChips({ noteId, width }: Props) {
  const { t } = useTranslation();
  const run = useRunCommand();
  const commands = commandsNamed(useCommands(), Object.keys(CHIPS));
  const count = useBacklinkCount(noteId);
  const room = width / useWindowDimensions().fontScale;

  function wordsOf(id: string, label: string) {
    if (room < CHIPS[id]) return '';
    const counted = id === 'note.backlinks' && count;
    return counted ? t('editor.links.chip', { count }) : label;
  }

  return (
    <ChipRow inset={10}>
      {commands.map(({ id, icon, label }) => (
        <Chip
          key={id}
          icon={icon}
          aria-label={label}
          label={wordsOf(id, label)}
          onPress={() => run(id)}
          style={[styles.chip, room < CHIPS[id] && styles.bare]}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10 },
  bare: { gap: 0 },
});
