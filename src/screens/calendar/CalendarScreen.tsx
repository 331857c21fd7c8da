import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Button from '../../components/Button';
import ComposeButton from '../../components/ComposeButton';
import IconButton from '../../components/IconButton';
import NoteList from '../../components/NoteList';
import Pending from '../../components/Pending';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import ViewFrame from '../../components/ViewFrame';
import { useFilter } from '../../context/FilterContext';
import { useNewNote } from '../../hooks/useNewNote';
import { useStorePages } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';
import { pageNotes } from '../../store/lists';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import MonthCard from './MonthCard';
import { spellDay } from './months';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const phone = useSize() === 'phone';
  const { width, height } = useWindowDimensions();
  const beside = !phone && width > height;
  const { filter } = useFilter();
  const newNote = useNewNote();
  const today = useToday();
  const [picked, setPicked] = useState<string | null>(null);
  const day = picked ?? today;
  const pick = useCallback(
    (next: string) => setPicked(next === today ? null : next),
    [today],
  );
  const list = useStorePages(['calendar.day', filter, day], (ws, after) =>
    pageNotes(ws, {
      filter: { ...filter, from: day, to: day },
      after,
      limit: after ? 300 : 30,
    }),
  );

  const start = { properties: { date: day } };
  const adding = {
    label: t('views.calendar.add'),
    onPress: () => newNote(start),
  };
  const month = (
    <MonthCard
      day={day}
      today={today}
      roomy={!phone && width > 760 && height > 600}
      onPick={pick}
    />
  );

  return (
    <ViewFrame view="Calendar">
      <View style={styles.panes}>
        {beside && (
          <ScrollView contentContainerStyle={styles.month}>{month}</ScrollView>
        )}
        <View testID="day-notes" style={beside ? styles.side : styles.whole}>
          <NoteList
            notes={list.items ?? []}
            onEndReached={list.loadMore}
            ListHeaderComponent={
              <View style={styles.head}>
                {!beside && month}
                <SectionTitle
                  title={spellDay(day, {
                    weekday: 'long',
                    day: 'numeric',
                    month: 'long',
                    year:
                      day.slice(0, 4) === today.slice(0, 4)
                        ? undefined
                        : 'numeric',
                  })}
                >
                  {!phone && <IconButton icon="plus" {...adding} />}
                </SectionTitle>
              </View>
            }
            ListEmptyComponent={
              list.items ? (
                <View style={styles.empty}>
                  <Text color="muted">{t('views.calendar.empty')}</Text>
                  {phone && (
                    <Button compact kind="tonal" icon="plus" {...adding} />
                  )}
                </View>
              ) : (
                <Pending query={list} />
              )
            }
          />
        </View>
      </View>
      <ComposeButton start={start} />
    </ViewFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  month: { flexGrow: 1, paddingStart: space.md, paddingBottom: space.md },
  side: { width: '32%', minWidth: 300 },
  whole: { flex: 1 },
  head: { gap: 6, paddingHorizontal: space.md },
  empty: { alignItems: 'center', gap: 12, padding: space.md },
});
