import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';

export default function FormColumn({ children }: { children: ReactNode }) {
  const wide = useSize() !== 'phone';
  return (
    <View style={[styles.column, wide && styles.lowered]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: space.md,
  },
  lowered: { marginTop: space.xl },
});
