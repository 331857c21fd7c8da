import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';
import Text from './Text';

interface Props {
  title: string;
  /** A control at the end of the line. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function SectionTitle({ title, children, style }: Props) {
  return (
    <View style={[styles.line, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="section"
        color="muted"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 34 },
  title: { flex: 1, paddingHorizontal: space.sm },
});
