import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useFilter } from '../../context/FilterContext';
import { useOverlay } from '../../context/OverlayContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { busyDays } from '../../store/calendar';
import { useStyles, type Look } from '../../theme/look';
import { useStretch } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import MonthGrid, { type MonthProps } from './MonthGrid';
import MonthPicker from './MonthPicker';
import { dayAfter, isSameMonth, spellDay, weeksAround } from './months';

const SLOP = 16;
const FAR_ENOUGH = 56;

export default function MonthCard(props: MonthProps) {
  const { day, today, roomy, onPick } = props;
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { present } = useOverlay();
  const { filter } = useFilter();
  const first = `${day.slice(0, 7)}-01`;
  const weeks = useMemo(() => weeksAround(first), [first]);
  const { data: busy } = useStoreQuery(['calendar.month', filter, first], ws =>
    busyDays(ws, weeks.flat(), filter),
  );

  const show = (other: string) =>
    onPick(isSameMonth(other, today) ? today : other);
  const turn = (months: number) => show(dayAfter(day, { months }));

  const shift = useSharedValue(0);
  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      shift.value = translationX;
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const thrown = translationX + velocityX / 10;
      if (Math.abs(thrown) > FAR_ENOUGH) {
        scheduleOnRN(turn, -Math.sign(thrown));
        shift.value = -Math.sign(thrown) * 3 * FAR_ENOUGH;
      }
      shift.value = withTiming(0, { duration: 200 });
    },
  });
  const sliding = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(shift.value) / (4 * FAR_ENOUGH)),
    transform: [{ translateX: shift.value }],
  }));

  const month = useStretch() > 1 && !roomy ? 'short' : 'long';
  const title = spellDay(first, { month, year: 'numeric' });
  return (
    <View style={[styles.card, roomy && styles.roomy]}>
      <View style={styles.head}>
        <View style={styles.grow}>
          <Tap
            tooltip={t('views.calendar.choose')}
            accessibilityHint={t('views.calendar.choose')}
            style={styles.title}
            onPress={() =>
              present(close => (
                <MonthPicker day={day} onPick={show} onClose={close} />
              ))
            }
          >
            <Text
              aria-live="polite"
              variant={roomy ? 'heading' : 'subheading'}
              maxFontSizeMultiplier={1.5}
              style={styles.shrink}
            >
              {title}
            </Text>
            <Icon name="chevron-down" size={16} color="muted" />
          </Tap>
        </View>
        {day !== today && (
          <Button
            compact
            kind="text"
            label={t('common.today')}
            onPress={() => onPick(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('views.calendar.previous')}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('views.calendar.next')}
          onPress={() => turn(1)}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.tall}>
          <Animated.View style={[styles.tall, sliding]}>
            <MonthGrid {...props} label={title} weeks={weeks} busy={busy} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      overflow: 'hidden',
      paddingHorizontal: space.sm,
      paddingTop: space.xs,
      paddingBottom: space.sm,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    roomy: {
      gap: space.sm,
      paddingHorizontal: 12,
      paddingTop: 12,
      paddingBottom: 12,
    },
    head: { flexDirection: 'row', alignItems: 'center' },
    grow: { flex: 1, alignItems: 'flex-start' },
    shrink: { flexShrink: 1 },
    tall: { flexGrow: 1 },
    title: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      maxWidth: '100%',
      minHeight: 44,
      paddingStart: 12,
      paddingEnd: space.xs,
      borderRadius: radius.input,
    },
  });
