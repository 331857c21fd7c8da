import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageTitle } from '../hooks/usePageTitle';
import { space } from '../theme/tokens';
import Text from './Text';

interface Props {
  title: string;
  leading?: ReactNode;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export default function TopBar({ title, leading, children }: Props) {
  usePageTitle(title);
  return (
    <View style={styles.bar}>
      {leading}
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.35}
        style={[styles.title, !leading && styles.first]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 6,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  first: { paddingStart: 12 },
});
