import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { useSize } from '../theme/size';
import { radius } from '../theme/tokens';
import Tap from './Tap';
import Text from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among a few, side by side. */
export default function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles(styleSheet);
  const dense = useSize() === 'desktop';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              dense && styles.dense,
              chosen && styles.chosen,
            ]}
          >
            <Text
              variant={chosen ? 'section' : 'caption'}
              color={chosen ? 'onTonal' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radius.sheet,
      backgroundColor: colors.hover,
    },
    option: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: 42,
      paddingHorizontal: 14,
      borderRadius: radius.pill,
    },
    dense: { minHeight: 32 },
    chosen: { backgroundColor: colors.tonal },
    label: { textAlign: 'center', letterSpacing: 0 },
  });
