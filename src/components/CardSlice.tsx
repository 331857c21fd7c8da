import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { radius, space } from '../theme/tokens';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** A row of a long list, which with its neighbours looks like one card. */
export default function CardSlice({ first, last, children }: Props) {
  const styles = useStyles(styleSheet);
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.md,
      paddingHorizontal: 6,
      backgroundColor: colors.card,
    },
    first: {
      paddingTop: 6,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      minHeight: 14,
      marginBottom: 10,
      paddingBottom: 6,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
