import { memo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Icon from '../../components/Icon';
import TagChip from '../../components/TagChip';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { stampOf } from '../../locales/dates';
import { showNote } from '../../navigation/go';
import { folderOf } from '../../notes/paths';
import type { TableColumn } from '../../store/table';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { TOUCH } from '../../theme/tokens';
import { type Cells, ROW_INSET } from './columns';
import TitleCell, { type Shift } from './TitleCell';

interface Props {
  note: NoteSummary;
  cells: Cells;
  shift: Shift;
  onMenu: (note: NoteSummary, from: GestureResponderEvent) => void;
}

function TableRow({ note, cells, shift, onMenu }: Props) {
  const styles = useStyles(styleSheet);
  const tagsShown = useSize() === 'desktop' ? 2 : 1;
  const moreTags = note.tags.length - tagsShown;
  const fact = (column: TableColumn, text: string) => (
    <View role="cell" style={cells[column]}>
      <Text variant="small" color="muted" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
  return (
    <Tap
      role="row"
      testID="table-row"
      onPress={() => showNote(note.id)}
      onMenu={from => onMenu(note, from)}
      style={styles.row}
    >
      <TitleCell role="rowheader" shift={shift} style={cells.title}>
        <Text variant="label" numberOfLines={1} style={styles.title}>
          {note.title}
        </Text>
        {note.favorite && <Icon filled name="star" size={14} color="star" />}
      </TitleCell>
      {fact('folder', folderOf(note.path))}
      <View role="cell" style={cells.tags}>
        {note.tags.slice(0, tagsShown).map((tag, index) => (
          <TagChip key={index} name={tag} />
        ))}
        {moreTags > 0 && (
          <Text variant="tiny" color="muted" style={styles.more}>
            +{moreTags}
          </Text>
        )}
      </View>
      {fact('created', stampOf(note.createdAt))}
      {fact('updated', stampOf(note.updatedAt))}
      {fact('words', note.wordCount.toLocaleString())}
    </Tap>
  );
}

export default memo(TableRow);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      minHeight: TOUCH,
      paddingHorizontal: ROW_INSET,
      borderBottomWidth: 1,
      borderColor: colors.hover,
      outlineOffset: -2,
    },
    title: { flexShrink: 1 },
    text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    more: { flexShrink: 0 },
  });
