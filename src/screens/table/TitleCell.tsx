import type { ReactNode } from 'react';
import { Animated, StyleSheet, type ViewProps } from 'react-native';
import { useStyles, type Look } from '../../theme/look';
import { ROW_INSET } from './columns';

/** How far the table is scrolled sideways, where it is wider than its window. */
export type Shift = Animated.Value | undefined;

interface Props extends ViewProps {
  shift: Shift;
  children: ReactNode;
}

/** The first cell of a row, which stays while the others scroll under it. */
export default function TitleCell({ shift, style, ...view }: Props) {
  const styles = useStyles(styleSheet);
  return (
    <Animated.View
      {...view}
      style={[
        shift && [styles.pinned, { transform: [{ translateX: shift }] }],
        style,
      ]}
    />
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    pinned: {
      zIndex: 1,
      backgroundColor: colors.card,
      boxShadow: `-${ROW_INSET}px 0 ${colors.card}, 1px 0 ${colors.hover}`,
    },
  });
