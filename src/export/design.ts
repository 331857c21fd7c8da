import { hues, type ThemeColor } from '../theme/hues';
import { paletteOf, type Palette, type Tone } from '../theme/palette';

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595.3, height: 841.9, margin: 56 };
const LETTER: Paper = { width: 612, height: 792, margin: 56 };

const LETTER_REGIONS = /-(?:US|CA|MX|CL|CO|CR|GT|PA|PH|PR|SV|VE)\b/;

export interface DocumentDesign {
  light: Palette;
  /** An HTML file follows its reader's system. */
  dark: Palette;
  paper: Paper;
  /** STIX Two Math as WOFF2 in base64. Without a font for maths, as on Android, roots and tall brackets are not drawn. */
  mathFont?: () => Promise<string>;
}

/** A theme's colours, on the paper that is sold where a locale, by default the device's, is at home. */
export const designOf = (
  color: ThemeColor = 'glacier',
  tone: Tone = 'chic',
  locale = new Intl.DateTimeFormat().resolvedOptions().locale,
): DocumentDesign => ({
  light: paletteOf(hues[color], false, tone),
  dark: paletteOf(hues[color], true, tone),
  paper: LETTER_REGIONS.test(locale) ? LETTER : A4,
});
