import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { radius, space } from '../theme/tokens';
import SectionTitle from './SectionTitle';

interface Props {
  title?: string;
  /** For text and fields. Rows bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

/** A card under a small heading. */
export default function Section({ title, padded, children }: Props) {
  const styles = useStyles(styleSheet);
  return (
    <View>
      {title ? <SectionTitle title={title} /> : null}
      <View style={[styles.card, padded && styles.padded]}>{children}</View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      padding: 6,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    padded: { padding: 20, gap: space.md },
  });
