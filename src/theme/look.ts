import { createContext, use } from 'react';
import { hues, type ThemeColor } from './hues';
import { paletteOf, type Palette, type Tone } from './palette';

export interface Look {
  dark: boolean;
  tone: Tone;
  colors: Palette;
}

export const lookOf = (color: ThemeColor, dark: boolean, tone: Tone): Look => ({
  dark,
  tone,
  colors: paletteOf(hues[color], dark, tone),
});

export const LookContext = createContext(lookOf('glacier', false, 'chic'));

export const useLook = () => use(LookContext);

const sheets = new WeakMap<object, { look: Look; styles: unknown }>();

/** The styles that a module-level factory gives for the current look, made once for all who use it. */
export function useStyles<Styles>(styleSheet: (look: Look) => Styles): Styles {
  const look = useLook();
  let made = sheets.get(styleSheet);
  if (made?.look !== look) {
    made = { look, styles: styleSheet(look) };
    sheets.set(styleSheet, made);
  }
  return made.styles as Styles;
}
