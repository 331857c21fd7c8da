import { memo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import i18n from '../../locales/i18n';
import { showNote } from '../../navigation/go';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import type { Lane } from './arrangement';
import CardFace from './CardFace';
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

/** A long press lifts the card. Its menu opens if it is put back unmoved. */
const leaveToDrag = () => {};

const menuAction = [{ name: 'menu', label: i18n.t('common.more') }];

function BoardCard({ note, lane, lifted, grab, onMenu }: Props) {
  const styles = useStyles(styleSheet);
  const view = useRef<View>(null);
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
      <CardFace
        testID="card"
        note={note}
        onPress={() => showNote(note.id)}
        onLongPress={leaveToDrag}
        onMenu={from => onMenu(note, lane, from)}
        accessibilityActions={menuAction}
        onAccessibilityAction={() => onMenu(note, lane)}
        style={lifted && styles.gone}
      />
    </View>
  );
}

export default memo(BoardCard);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: { marginHorizontal: space.sm, marginBottom: space.sm },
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
