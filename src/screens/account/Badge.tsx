import { View } from 'react-native';
import Icon from '../../components/Icon';
import type { Glyph } from '../../theme/glyphs';
import { useLook } from '../../theme/look';

interface Props {
  icon: Glyph;
  size?: number;
}

/** An icon on a tinted tile. */
export default function Badge({ icon, size = 40 }: Props) {
  const { colors } = useLook();
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        padding: size / 4,
        borderRadius: size * 0.3,
        backgroundColor: colors.tonal,
      }}
    >
      <Icon name={icon} size={size / 2} color="onTonal" />
    </View>
  );
}
