import moment from 'moment';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import type { Take } from '../../platform/ports/capture';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

const BARS = 40;
const HEIGHT = 56;

/** How long a recording has run, and how loud its last seconds were. */
export default function Meter({ take }: { take: Take }) {
  const styles = useStyles(styleSheet);
  const [{ elapsed, levels }, setReading] = useState({
    elapsed: 0,
    levels: Array<number>(BARS).fill(0),
  });

  useEffect(() => {
    const began = Date.now();
    const timer = setInterval(() => {
      const level = take.level();
      setReading(last => ({
        elapsed: Date.now() - began,
        levels: [...last.levels.slice(1), level],
      }));
    }, 100);
    return () => clearInterval(timer);
  }, [take]);

  const clock = moment.utc(elapsed);
  return (
    <View style={styles.meter}>
      <View style={styles.line}>
        <View style={styles.dot} />
        <Text role="timer" variant="display" style={styles.clock}>
          {clock.format(clock.hours() > 0 ? 'H:mm:ss' : 'm:ss')}
        </Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: level * HEIGHT }]} />
        ))}
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    meter: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    dot: {
      width: 12,
      height: 12,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
    clock: { fontVariant: ['tabular-nums'] },
    bars: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      height: HEIGHT,
    },
    bar: {
      width: 4,
      minHeight: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });
