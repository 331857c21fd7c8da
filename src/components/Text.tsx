import { Text as NativeText, type TextProps } from 'react-native';
import { useLook } from '../theme/look';
import type { ColorRole } from '../theme/palette';
import { scalable } from '../theme/scalable';
import { typography, type TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

/** Words that are large already grow less, as they do on Android. */
const growthOf = (variant: TextVariant) =>
  typography[variant].fontSize >= 20 ? 1.6 : undefined;

const variants = Object.fromEntries(
  (Object.keys(typography) as TextVariant[]).map(variant => [
    variant,
    scalable(typography[variant], growthOf(variant)),
  ]),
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
    <NativeText
      maxFontSizeMultiplier={growthOf(variant)}
      {...rest}
      style={[face, { color: colors[color] }, style]}
    />
  );
}
