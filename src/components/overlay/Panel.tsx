import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

interface Props {
  width: number;
  /** Hangs from the top, so that it keeps its place as its height changes. */
  high?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card of a dialog, in the middle of its layer. */
export default function Panel({ width, high, style, children }: Props) {
  const styles = useStyles(styleSheet);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.middle, { marginTop: top }, high && styles.high]}>
      {high && <View style={styles.drop} />}
      <View style={[styles.panel, { maxWidth: width }, style]}>{children}</View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    middle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.md,
      pointerEvents: 'box-none',
    },
    high: { justifyContent: 'flex-start' },
    drop: { height: '10%', flexShrink: 100, pointerEvents: 'none' },
    panel: {
      flexShrink: 1,
      width: '100%',
      overflow: 'hidden',
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: `0 16px 48px ${colors.shadow}`,
    },
  });
