import { useTranslation } from 'react-i18next';
import {
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Button from '../../components/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import BoardLane from './BoardLane';
import CardFace from './CardFace';
import LaneHead from './LaneHead';
import { LANE_GAP } from './arrangement';
import type { Board } from './useBoard';
import { useCardMenu } from './useCardMenu';
import { useMoveCard } from './useCards';
import { useDragging } from './useDragging';

const LANE_WIDTH = 272;
/** Enough of the next column to show that there is one. */
const PEEK = 72;

export default function Lanes({ board }: { board: Board }) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { DragArea } = useAdapters();
  const { width, fontScale } = useWindowDimensions();
  const laneWidth = Math.min(LANE_WIDTH * Math.max(1, fontScale), width - PEEK);
  const step = laneWidth + LANE_GAP;
  const moveCard = useMoveCard(board);
  const cardMenu = useCardMenu(board);
  const { drag, grab, pointer, scroller, listeners, frameProps, onScrolled } =
    useDragging({
      lanes: board.lanes,
      laneWidth,
      onDrop: ({ note, lane }, on) =>
        note ? void moveCard(note, lane, on) : board.moveLane(lane, on),
      onRest: ({ note, lane }) => note && cardMenu(note, lane),
    });

  return (
    <DragArea {...listeners}>
      <View {...frameProps} collapsable={false} style={styles.frame}>
        <FlatList
          ref={scroller}
          horizontal
          data={board.lanes}
          keyExtractor={lane => `:${lane.key}`}
          getItemLayout={(_, index) => ({
            index,
            length: step,
            offset: space.md + index * step,
          })}
          initialNumToRender={Math.ceil(width / step)}
          windowSize={5}
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            onScrolled(nativeEvent.contentOffset.x)
          }
          contentContainerStyle={styles.lanes}
          renderItem={({ item: lane, index }) => {
            const isSource = drag?.lane.key === lane.key;
            const room = drag?.note ? drag.box?.height : 0;
            return (
              <BoardLane
                board={board}
                lane={lane}
                width={laneWidth}
                lifted={isSource ? (drag.note?.id ?? true) : undefined}
                landing={drag?.over === index && !isSource ? room : undefined}
                grab={grab}
                onCardMenu={cardMenu}
              />
            );
          }}
          ListFooterComponent={
            <View style={styles.end}>
              <Button
                kind="quiet"
                icon="plus"
                label={t('views.board.addColumn')}
                style={styles.add}
                onPress={() => void board.addLane()}
              />
              {board.hiddenCount > 0 && (
                <Button
                  kind="text"
                  label={t('views.board.showHidden', {
                    count: board.hiddenCount,
                  })}
                  onPress={board.showAll}
                />
              )}
            </View>
          }
        />
        {drag?.box && (
          <Animated.View
            aria-hidden
            testID="carried"
            style={[
              styles.carried,
              {
                left: drag.box.x,
                top: drag.box.y,
                width: drag.box.width,
                transform: [
                  ...pointer.getTranslateTransform(),
                  { rotate: '3deg' },
                ],
              },
            ]}
          >
            {drag.note ? (
              <CardFace note={drag.note} />
            ) : (
              <LaneHead board={board} lane={drag.lane} grab={grab} />
            )}
          </Animated.View>
        )}
      </View>
    </DragArea>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    frame: { flex: 1 },
    lanes: { paddingHorizontal: space.md, paddingBottom: 12 },
    end: { gap: space.sm },
    add: { minHeight: 52, borderRadius: radius.card },
    carried: {
      position: 'absolute',
      pointerEvents: 'none',
      borderRadius: radius.card,
      backgroundColor: colors.raised,
      boxShadow: `0 12px 32px ${colors.shadow}, 0 0 0 1px ${colors.line}`,
    },
  });
