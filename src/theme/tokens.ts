import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = { tag: 8, input: 12, card: 20, sheet: 28, pill: 999 };

/** The least size of anything that can be tapped. */
export const TOUCH = 48;

export const PANE_GAP = 12;

/** Left under whatever scrolls behind the floating "New note" button. */
export const UNDER_COMPOSE = 84;

export const fonts =
  Platform.OS === 'web'
    ? {
        sans: '"Inter Variable", system-ui, sans-serif',
        mono: '"JetBrains Mono Variable", ui-monospace, monospace',
      }
    : { sans: 'Inter', mono: 'JetBrains Mono' };

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'] = '400',
  letterSpacing = 0,
) => ({
  fontFamily: fonts.sans,
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

export const typography = {
  display: face(30, 38, '700', -0.6),
  title: face(24, 32, '600', -0.3),
  heading: face(20, 28, '600', -0.2),
  subheading: face(16, 24, '600'),
  body: face(16, 26),
  row: face(15, 22),
  button: face(15, 22, '600'),
  small: face(14, 21),
  label: face(14, 20, '500'),
  section: face(13, 18, '600', 0.2),
  caption: face(13, 18),
  tiny: face(12, 16, '500'),
  code: { ...face(14, 22), fontFamily: fonts.mono },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
