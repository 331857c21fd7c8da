import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useLook } from '../../../theme/look';

export interface LinkCardProps {
  title: string;
  ground: 'card' | 'page';
  /** A button beside the title. */
  action?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** Another note, with what ties it to the open one under its title. */
export default function LinkCard({
  title,
  ground,
  action,
  onPress,
  children,
}: LinkCardProps) {
  const { colors } = useLook();
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <Tap
        onPress={onPress}
        style={[styles.card, { backgroundColor: colors[ground] }]}
      >
        <Text
          variant="button"
          numberOfLines={2}
          style={action ? { marginEnd: 48 * fontScale } : null}
        >
          {title}
        </Text>
        {children}
      </Tap>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 16,
  },
  action: { position: 'absolute', top: 4, end: 2 },
});
