import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/AdaptersContext';
import { useLook } from '../theme/look';

/** The ground of a main action: flat in the chic tone, a gradient in the vivid one. Its parent clips it. */
export default function AccentFill() {
  const { Gradient } = useAdapters();
  const { colors, tone } = useLook();
  return tone === 'vivid' ? (
    <Gradient from={colors.accent} to={colors.accentEnd} />
  ) : (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }]}
    />
  );
}
