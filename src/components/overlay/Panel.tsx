import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

interface Props {
  width: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card of a dialog, in the middle of its layer. */
export default function Panel({ width, style, children }: Props) {
  const styles = useStyles(styleSheet);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.middle, { marginTop: top }]}>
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
    panel: {
      flexShrink: 1,
      width: '100%',
      overflow: 'hidden',
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: `0 16px 48px ${colors.shadow}`,
    },
  });
