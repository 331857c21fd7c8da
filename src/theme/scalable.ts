import { Platform, type TextStyle } from 'react-native';

/**
 * Makes text follow the size that the user chose in the browser, up to `most` times its own.
 * Phones scale all text by themselves.
 */
export function scalable<Style extends TextStyle>(
  style: Style,
  most?: number | null,
): Style {
  if (Platform.OS !== 'web') return style;
  const length = (points = 0) =>
    most ? `min(${points / 16}rem, ${points * most}px)` : `${points / 16}rem`;
  return {
    ...style,
    fontSize: length(style.fontSize),
    ...(style.lineHeight && { lineHeight: length(style.lineHeight) }),
  };
}
