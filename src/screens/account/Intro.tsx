import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import type { Glyph } from '../../theme/glyphs';
import { space } from '../../theme/tokens';
import Badge from './Badge';

interface Props {
  icon: Glyph;
  heading: string;
  text: string;
}

export default function Intro({ icon, heading, text }: Props) {
  return (
    <View style={styles.intro}>
      <Badge icon={icon} size={56} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        style={styles.heading}
      >
        {heading}
      </Text>
      <Text color="muted">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 2 },
  heading: { marginTop: 12 },
});
