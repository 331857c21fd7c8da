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
  return (
    <NativeText
      {...rest}
      style={[variants[variant], { color: colors[color] }, style]}
    />
  );
}
