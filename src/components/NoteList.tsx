import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../hooks/useToday';
import { periodOf } from '../locales/dates';
import { showNote } from '../navigation/go';
import type { NoteSummary } from '../store/types';
import { restingScroller } from '../theme/restingScroller';
import { PANE_GAP, space, UNDER_COMPOSE } from '../theme/tokens';
import LongList from './LongList';
import NoteTile, { type NoteTileProps } from './NoteTile';
import SectionTitle from './SectionTitle';
import { useNoteMenu } from './useNoteActions';

type Line = NoteSummary | string;

interface Props
  extends
    Partial<Pick<NoteTileProps, 'onPress' | 'onLongPress' | 'onMenu'>>,
    Pick<
      FlashListProps<Line>,
      'onEndReached' | 'ListHeaderComponent' | 'ListEmptyComponent'
    > {
  notes: readonly NoteSummary[];
  /** Groups the notes under date headings, by the time that they are sorted on. */
  datedBy?: 'updatedAt' | 'createdAt';
  openId?: string | null;
  /** Set while notes are being selected. */
  selection?: ReadonlySet<string> | null;
  inset?: number;
  /** It stands beside the editor, and has its scroll bar in the gap between them. */
  beside?: boolean;
}

function withHeadings(
  notes: Props['notes'],
  datedBy: NonNullable<Props['datedBy']>,
  today: string,
) {
  const lines: Line[] = [];
  let lastDay, lastPeriod;
  for (const note of notes) {
    const day = new Date(note[datedBy]).setHours(0, 0, 0, 0);
    if (day !== lastDay) {
      const period = periodOf(day, today);
      if (period !== lastPeriod) lines.push(period);
      [lastDay, lastPeriod] = [day, period];
    }
    lines.push(note);
  }
  return lines;
}

const open = (note: NoteSummary) => showNote(note.id);
const keyOf = (line: Line, index: number) =>
  typeof line === 'string' ? `${index} ${line}` : line.id;
const typeOf = (line: Line) => typeof line;

/** Cards that open their notes and offer the note menu. */
export default function NoteList({
  notes,
  datedBy,
  openId,
  selection,
  inset = space.md,
  beside,
  onPress = open,
  onLongPress,
  onMenu,
  ...list
}: Props) {
  const noteMenu = useNoteMenu();
  const paddingEnd = inset + (beside ? PANE_GAP : 0);
  const today = useToday();
  const lines = useMemo(
    () => (datedBy ? withHeadings(notes, datedBy, today) : notes),
    [notes, datedBy, today],
  );

  // The list follows a new note to the top.
  const scroller = useRef<FlashListRef<Line>>(null);
  const first = notes.at(0);
  const fresh =
    first?.id === openId && first?.createdAt === first?.updatedAt && openId;
  useEffect(() => {
    if (fresh) scroller.current?.scrollToTop();
  }, [fresh]);

  return (
    <LongList<Line>
      {...(beside && { ...restingScroller, style: styles.beside })}
      {...list}
      ref={scroller}
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReachedThreshold={3}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={{ paddingStart: inset, paddingEnd }}>
          {typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <NoteTile
              note={item}
              time={datedBy && item[datedBy]}
              open={item.id === openId}
              checked={selection?.has(item.id)}
              onPress={onPress}
              onLongPress={onLongPress}
              onMenu={onMenu ?? noteMenu}
              style={styles.tile}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: UNDER_COMPOSE },
  beside: { marginEnd: -PANE_GAP },
  tile: { marginBottom: 10 },
});
