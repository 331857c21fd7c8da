import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import NoteTile from '../../components/NoteTile';
import { showNote } from '../../navigation/go';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import type { Lane } from './arrangement';
import type { Grab } from './useDragging';

export type CardMenu = (
  note: NoteSummary,
  lane: Lane,
  from?: GestureResponderEvent,
) => void;

interface Props {
  note: NoteSummary;
  lane: Lane;
  /** It is being dragged, and only its outline stays. */
  lifted: boolean;
  grab: Grab;
  onMenu: CardMenu;
}

export const openCard = (note: NoteSummary) => showNote(note.id);

/** A long press lifts the card. Its menu opens if it is put back unmoved. */
const leaveToDrag = () => {};

function BoardCard({ note, lane, lifted, grab, onMenu }: Props) {
  const styles = useStyles(styleSheet);
  const view = useRef<View>(null);
  const menu = useCallback(
    (_: unknown, from: GestureResponderEvent) =>
      !lifted && onMenu(note, lane, from),
    [lane, lifted, note, onMenu],
  );
  return (
    <View
      ref={view}
      collapsable={false}
      onStartShouldSetResponderCapture={() =>
        grab({ note, lane }, view.current)
      }
      style={styles.card}
    >
      {lifted && <View style={styles.outline} />}
      <NoteTile
        note={note}
        onPress={openCard}
        onLongPress={leaveToDrag}
        onMenu={menu}
        style={[styles.tile, lifted && styles.gone]}
      />
    </View>
  );
}

export default memo(BoardCard);

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    card: { marginHorizontal: space.sm, marginBottom: space.sm },
    tile: dark
      ? { backgroundColor: colors.raised, borderColor: colors.raised }
      : {},
    gone: { opacity: 0 },
    outline: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.card,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.line,
    },
  });
