import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';

interface Props {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export default function OfferGroup({ title, role = 'group', children }: Props) {
  return (
    <View role={role} aria-label={title} style={styles.group}>
      <Text variant="section" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6, marginTop: 6 } });
