import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import type { BusyDay } from '../../store/calendar';
import { space } from '../../theme/tokens';
import DayCell from './DayCell';
import { dayAfter, isSameMonth, spellDay } from './months';

export interface MonthProps {
  /** The chosen one, whose month is shown. */
  day: string;
  today: string;
  /** There is room for titles in the days. */
  roomy: boolean;
  onPick: (day: string) => void;
}

interface Props extends MonthProps {
  label: string;
  weeks: string[][];
  busy?: Record<string, BusyDay | undefined>;
}

const STEPS: Record<string, Parameters<typeof dayAfter>[1] | undefined> = {
  ArrowLeft: { days: -1 },
  ArrowRight: { days: 1 },
  ArrowUp: { days: -7 },
  ArrowDown: { days: 7 },
  PageUp: { months: -1 },
  PageDown: { months: 1 },
};

/** Tab stops at the chosen day only, and the arrow keys move from there. */
export default function MonthGrid({
  day,
  today,
  roomy,
  onPick,
  label,
  weeks,
  busy,
}: Props) {
  const chosen = useRef<View>(null);
  const byKey = useRef(false);
  useEffect(() => {
    if (byKey.current) chosen.current?.focus();
    byKey.current = false;
  }, [day]);

  const keys = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      byKey.current = true;
      onPick(dayAfter(day, step));
    },
  } as object;

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.grow, roomy && styles.spaced]}
      {...keys}
    >
      <View aria-hidden style={styles.week}>
        {weeks[0].map(each => (
          <Text
            key={each}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {spellDay(each, { weekday: roomy ? 'short' : 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View
          key={week[0]}
          style={[styles.week, styles.grow, roomy && styles.spaced]}
        >
          {week.map(each =>
            roomy || isSameMonth(each, day) ? (
              <DayCell
                key={each}
                ref={each === day ? chosen : undefined}
                day={each}
                notes={busy?.[each]}
                chosen={each === day}
                isToday={each === today}
                outside={!isSameMonth(each, day)}
                roomy={roomy}
                onPick={onPick}
              />
            ) : (
              <View key={each} style={styles.weekday} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  spaced: { gap: space.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 2, textAlign: 'center' },
});
