import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccentFill from '../../components/AccentFill';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import type { BusyDay } from '../../store/calendar';
import { useStyles, type Look } from '../../theme/look';
import { radius } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';
import { spellDay } from './months';

interface Props {
  day: string;
  notes?: BusyDay;
  chosen: boolean;
  isToday: boolean;
  /** It belongs to the month before or after. */
  outside: boolean;
  roomy: boolean;
  onPick: (day: string) => void;
  ref?: Ref<View>;
}

function DayCell({
  day,
  notes,
  chosen,
  isToday,
  outside,
  roomy,
  onPick,
  ref,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { count = 0, titles = [] } = notes ?? {};
  const quiet = outside ? 'muted' : 'text';
  const ink = chosen ? 'onAccent' : isToday ? 'onTonal' : quiet;

  const number = (
    <View
      style={[styles.disc, roomy && styles.smallDisc, isToday && styles.today]}
    >
      {chosen && <AccentFill />}
      <Text
        variant={roomy ? 'section' : chosen || isToday ? 'button' : 'row'}
        color={ink}
        maxFontSizeMultiplier={1.4}
      >
        {Number(day.slice(8))}
      </Text>
      {!roomy && count > 0 && (
        <View
          style={[styles.dot, styles.under, chosen && styles.dotOnAccent]}
        />
      )}
    </View>
  );

  const more =
    count > titles.length &&
    t('views.calendar.more', { count: count - titles.length });

  return (
    <Tap
      ref={ref}
      onPress={() => onPick(day)}
      aria-label={spoken(
        t('views.calendar.day', {
          count,
          day: spellDay(day, {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          }),
        }),
        ...(roomy && count > 0
          ? [`${Number(day.slice(8))}:`, more, ...titles]
          : []),
      )}
      aria-pressed={chosen}
      aria-current={isToday || undefined}
      accessibilityState={{ selected: chosen }}
      tabIndex={chosen ? 0 : -1}
      style={
        roomy
          ? [styles.box, !outside && styles.inMonth, chosen && styles.chosen]
          : styles.spot
      }
    >
      {roomy ? (
        <>
          <View style={styles.top}>
            {number}
            {count > 0 && <View style={styles.dot} />}
            {more && (
              <Text
                variant="tiny"
                color="muted"
                maxFontSizeMultiplier={1.2}
                style={styles.more}
              >
                {more}
              </Text>
            )}
          </View>
          {titles.map(title => (
            <Text
              key={title}
              variant="tiny"
              color={quiet}
              numberOfLines={count === 1 ? 3 : 1}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
          ))}
        </>
      ) : (
        number
      )}
    </Tap>
  );
}

export default memo(DayCell);

const styleSheet = ({ colors, dark }: Look) =>
  StyleSheet.create({
    spot: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 46,
      borderRadius: radius.pill,
    },
    box: {
      flex: 1,
      minHeight: 92,
      gap: 1,
      padding: 3,
      borderRadius: radius.input,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    inMonth: { backgroundColor: dark ? colors.hover : colors.page },
    chosen: { borderColor: colors.accent },
    top: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      paddingEnd: 4,
      marginBottom: 2,
    },
    disc: {
      width: 42,
      maxWidth: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.pill,
    },
    smallDisc: { width: 26 },
    today: { backgroundColor: colors.tonal },
    dot: {
      width: 5,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    under: { position: 'absolute', bottom: 4 },
    dotOnAccent: { backgroundColor: colors.onAccent },
    more: { marginStart: 'auto' },
    title: { paddingHorizontal: 5, fontWeight: '400' },
  });
