import { Text as NativeText, type TextProps } from 'react-native';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { typography, type TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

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
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
