import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LongList from '../../components/LongList';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import BoardCard, { type CardMenu } from './BoardCard';
import LaneHead from './LaneHead';
import { LANE_GAP, type Lane } from './arrangement';
import type { Board } from './useBoard';
import { useCards } from './useCards';
import type { Grab } from './useDragging';

interface Props {
  board: Board;
  lane: Lane;
  width: number;
  /** The id of the card that is being dragged out of it, or true if the column itself is being dragged. */
  lifted?: string | true;
  /** What is being dragged would land here. A card needs this much room. */
  landing?: number;
  grab: Grab;
  onCardMenu: CardMenu;
}

const EMPTY_HEIGHT = 76;
const A_SCREENFUL = 7;

function BoardLane({
  board,
  lane,
  width,
  lifted,
  landing,
  grab,
  onCardMenu,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const cards = useCards(board.by, lane);
  const [height, setHeight] = useState(EMPTY_HEIGHT + space.sm);
  const tint = landing !== undefined && styles.targeted;

  return (
    <View
      role="group"
      aria-label={lane.label}
      style={[styles.lane, { width }, lifted === true && styles.lifted]}
    >
      <View style={[styles.ground, styles.top, tint]}>
        <LaneHead board={board} lane={lane} grab={grab} />
      </View>
      <View style={styles.body}>
        {/* The list takes the whole height, and the ground behind it only that of the cards. */}
        <View style={[styles.ground, styles.bottom, { height }, tint]} />
        {cards.items ? (
          <LongList
            data={cards.items}
            keyExtractor={note => note.id}
            onEndReached={cards.loadMore}
            onEndReachedThreshold={3}
            overrideProps={{ initialDrawBatchSize: A_SCREENFUL }}
            onContentSizeChange={(_, all) => setHeight(all)}
            ListHeaderComponent={
              landing ? (
                <View
                  style={[styles.slot, styles.landing, { height: landing }]}
                />
              ) : null
            }
            ListEmptyComponent={
              landing ? null : (
                <View style={[styles.slot, styles.empty]}>
                  <Text variant="small" color="muted">
                    {t('views.board.empty')}
                  </Text>
                </View>
              )
            }
            renderItem={({ item }) => (
              <BoardCard
                note={item}
                lane={lane}
                lifted={item.id === lifted}
                grab={grab}
                onMenu={onCardMenu}
              />
            )}
          />
        ) : (
          <Pending query={cards} />
        )}
      </View>
    </View>
  );
}

export default memo(BoardLane);

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    lane: { marginEnd: LANE_GAP },
    lifted: { opacity: 0.4 },
    ground: { backgroundColor: dark ? colors.card : colors.raised },
    targeted: { backgroundColor: colors.tonal },
    top: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    body: {
      flex: 1,
      overflow: 'hidden',
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
    },
    bottom: {
      position: 'absolute',
      width: '100%',
      maxHeight: '100%',
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
    },
    slot: {
      marginHorizontal: space.sm,
      marginBottom: space.sm,
      borderRadius: radius.card,
      borderWidth: 2,
      borderStyle: 'dashed',
    },
    landing: { borderColor: colors.accent },
    empty: {
      minHeight: EMPTY_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: colors.line,
    },
  });
