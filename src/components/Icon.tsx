import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { glyphs, type Glyph } from '../theme/glyphs';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';

interface Props {
  name: Glyph;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

function Icon({ name, size = 22, color = 'text', filled }: Props) {
  const { colors } = useLook();
  const Drawing = glyphs[name];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      style={styles.icon}
    />
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  // In a browser an SVG is unpositioned, and would be painted under a control's fill.
  icon: { flexShrink: 0, position: 'relative' },
});
