import { Platform, type TextStyle } from 'react-native';

const inRems = (points?: number) => points && `${points / 16}rem`;

/** Makes text follow the size that the user chose in the browser. Phones scale all text by themselves. */
export const scalable = <Style extends TextStyle>(style: Style): Style =>
  Platform.OS === 'web'
    ? {
        ...style,
        fontSize: inRems(style.fontSize),
        ...(style.lineHeight && { lineHeight: inRems(style.lineHeight) }),
      }
    : style;
