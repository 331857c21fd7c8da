import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import type { Glyph } from '../../theme/glyphs';
import Badge from './Badge';

interface Props {
  icon: Glyph;
  title: string;
  text: string;
}

/** One item of a list that explains something. */
export default function Point({ icon, title, text }: Props) {
  return (
    <View style={styles.point}>
      <Badge icon={icon} />
      <View style={styles.words}>
        <Text variant="button">{title}</Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: 14 },
  words: { flex: 1 },
});
