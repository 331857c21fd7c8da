import { StyleSheet, View } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { radius } from '../theme/tokens';
import Tap, { type TapProps } from './Tap';
import Text from './Text';

interface Props extends Pick<TapProps, 'onPress' | 'onMenu' | 'aria-label'> {
  name: string;
}

/** A tag or a badge: a small label on a card, and a larger control where it can be pressed. */
export default function TagChip({ name, ...press }: Props) {
  const styles = useStyles(styleSheet);
  const label = (
    <Text variant="tiny" color="onTonal" numberOfLines={1}>
      {name}
    </Text>
  );
  return press.onPress ? (
    <Tap {...press} hitSlop={8} style={[styles.tag, styles.control]}>
      {label}
    </Tap>
  ) : (
    <View style={styles.tag}>{label}</View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    tag: {
      flexShrink: 1,
      justifyContent: 'center',
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radius.tag,
      backgroundColor: colors.tonal,
    },
    control: { minHeight: 32 },
  });
