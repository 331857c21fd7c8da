import { StyleSheet, useWindowDimensions } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useCommands, useRunCommand } from '../../context/CommandContext';
import { useBacklinkCount } from './links/queries';
import { commandsNamed } from './useNoteCommands';

/** Each chip, with the width from which there is room for its words beside its icon. */
const CHIPS: Record<string, number> = {
  'note.backlinks': 290,
  'note.history': 384,
  'ai.chat': 348,
  'note.nearby': 450,
};

interface Props {
  noteId: string;
  width: number;
}

/** What stands in for the side pane where there is none. */
export default function NoteChips({ noteId, width }: Props) {
  const run = useRunCommand();
  const commands = commandsNamed(useCommands(), Object.keys(CHIPS));
  const backlinks = useBacklinkCount(noteId) || undefined;
  const room = width / useWindowDimensions().fontScale;
  return (
    <ChipRow inset={12}>
      {commands.map(({ id, icon, label }) => (
        <Chip
          key={id}
          icon={icon}
          aria-label={label}
          label={room < CHIPS[id] ? '' : label}
          count={id === 'note.backlinks' ? backlinks : undefined}
          onPress={() => run(id)}
          style={room < CHIPS[id] && styles.bare}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ bare: { gap: 1 } });
