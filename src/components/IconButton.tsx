import { StyleSheet } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { useSize } from '../theme/size';
import { radius, TOUCH } from '../theme/tokens';
import Icon from './Icon';
import Tap, { type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: Glyph;
  /** Its accessible name and its tooltip. */
  label: string;
  color?: ColorRole;
  fill?: ColorRole;
  /** Makes it a toggle, tinted while on. */
  active?: boolean;
  filledIcon?: boolean;
}

export default function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  active,
  filledIcon,
  style,
  ...rest
}: Props) {
  const { colors } = useLook();
  const dense = useSize() === 'desktop';
  const ground = active ? 'tonal' : fill;
  return (
    <Tap
      aria-label={label}
      aria-pressed={active}
      accessibilityState={{ selected: active }}
      tooltip={label}
      hitSlop={dense ? 4 : 0}
      {...rest}
      style={[
        styles.button,
        dense && styles.dense,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={dense ? 20 : 22}
        color={active ? 'onTonal' : color}
        filled={filledIcon}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dense: { width: 40, height: 40 },
});
