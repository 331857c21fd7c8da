import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useAddNote } from '../../hooks/useNewNote';
import { showNote } from '../../navigation/go';
import { columnValue, tagOfColumn } from '../../notes/columns';
import { LIMITS } from '../../notes/limits';
import { space } from '../../theme/tokens';
import type { Lane } from './arrangement';
import { isUnused, type Board } from './useBoard';
import type { Grab } from './useDragging';

interface Props {
  board: Board;
  lane: Lane;
  grab: Grab;
}

export default function LaneHead({ board, lane, grab }: Props) {
  const { t } = useTranslation();
  const { menu, prompt, toast } = useOverlay();
  const addNote = useAddNote();
  const view = useRef<View>(null);
  const { by, lanes } = board;
  const { value, label: column } = lane;

  const addCard = () =>
    prompt({
      title: t('views.board.addCard', { column }),
      label: t('views.board.cardTitle'),
      confirm: t('views.board.add'),
      maxLength: LIMITS.titleLength,
      submit: async title => {
        const { id } = await addNote({
          title,
          ...(value !== null &&
            (by.kind === 'tag'
              ? { tags: [tagOfColumn(by, value)] }
              : { properties: { [by.name]: columnValue(value) } })),
        });
        toast(t('views.board.cardAdded', { column }), {
          label: t('views.board.open'),
          run: () => showNote(id),
        });
      },
    });

  function showOptions(from: GestureResponderEvent) {
    const index = lanes.indexOf(lane);
    menu({
      title: column,
      from,
      items: [
        {
          icon: 'arrow-left',
          label: t('views.board.moveLeft'),
          disabled: index === 0,
          run: () => board.moveLane(lane, lanes[index - 1]),
        },
        {
          icon: 'arrow-right',
          label: t('views.board.moveRight'),
          disabled: index === lanes.length - 1,
          run: () => board.moveLane(lane, lanes[index + 1]),
        },
        {
          icon: isUnused(lane) ? 'x' : 'eye-off',
          label: t(`views.board.${isUnused(lane) ? 'remove' : 'hide'}`),
          divided: true,
          run: () => board.hideLane(lane),
        },
      ],
    });
  }

  return (
    <View
      ref={view}
      collapsable={false}
      onStartShouldSetResponderCapture={() => grab({ lane }, view.current)}
      style={styles.head}
    >
      <Text
        role="heading"
        aria-level={2}
        variant="subheading"
        numberOfLines={1}
        style={styles.name}
      >
        {column}
      </Text>
      <Text variant="caption" color="muted" style={styles.count}>
        {lane.count.toLocaleString()}
      </Text>
      <IconButton
        icon="ellipsis"
        color="muted"
        label={t('views.board.columnOptions', { column })}
        onPress={showOptions}
      />
      <IconButton
        icon="plus"
        label={t('views.board.addCard', { column })}
        onPress={() => void addCard()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingStart: 18,
    paddingEnd: 6,
    userSelect: 'none',
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0, marginStart: space.sm },
});
