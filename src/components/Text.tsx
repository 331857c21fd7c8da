import { Text as NativeText, type TextProps } from 'react-native';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { scalable } from '../theme/scalable';
import { typography, type TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

const variants = Object.fromEntries(
  Object.entries(typography).map(([name, face]) => [name, scalable(face)]),
);

export default function Text({
  variant = 'row',
  color = 'text',
  style,
  ...rest
}: Props) {
  const { colors } = useLook();
  const most = rest.allowFontScaling === false ? 1 : rest.maxFontSizeMultiplier;
  const face = most ? scalable(typography[variant], most) : variants[variant];
  return (
    <NativeText {...rest} style={[face, { color: colors[color] }, style]} />
  );
}
