import { Hct, hexFromArgb } from '@material/material-color-utilities';

export type Tone = 'vivid' | 'chic';

const chromas = {
  chic: { neutral: 6, accent: 30, tonal: 20 },
  vivid: { neutral: 8, accent: 64, tonal: 40 },
};

const RED = 22;
const YELLOW = 85;
const GREEN = 148;

/** Turns from the theme's hue, ordered so that neighbours in a legend differ most. */
const SERIES_TURNS = [0, 200, 80, 290, 150, 45, 245, 115, 325, 175, 22, 268];

const shade = (hue: number, chroma: number, tone: number) =>
  hexFromArgb(Hct.from(hue % 360, chroma, tone).toInt());

/** Every colour of one theme, by role. */
export function paletteOf(hue: number, dark: boolean, tone: Tone) {
  const chroma = chromas[tone];
  const family =
    (familyHue: number, familyChroma: number) =>
    (darkTone: number, lightTone: number) =>
      shade(familyHue, familyChroma, dark ? darkTone : lightTone);
  const neutral = family(hue, chroma.neutral);
  const accent = family(hue, chroma.accent);
  const tonal = family(hue, chroma.tonal);
  const text = neutral(93, 15);

  return {
    page: neutral(5, 95.5),
    card: neutral(11, 100),
    raised: neutral(17, 91),
    line: neutral(28, 84),
    /** The edge of a field or an unticked control, which must stand out at 3:1. */
    outline: neutral(55, 55),
    text,
    muted: neutral(72, 38),
    accent: accent(78, 40),
    /** Where a main action's gradient ends. In the chic tone it is the accent itself. */
    accentEnd: family(tone === 'vivid' ? hue + 45 : hue, chroma.accent)(78, 40),
    onAccent: accent(15, 100),
    tonal: tonal(26, 90),
    onTonal: tonal(90, 24),
    inverse: neutral(90, 18),
    onInverse: neutral(15, 95),
    inverseAccent: accent(35, 82),
    danger: family(RED, 60)(78, 40),
    onDanger: family(RED, 60)(15, 100),
    dangerFill: family(RED, 32)(24, 91),
    onDangerFill: family(RED, 32)(91, 22),
    warning: family(YELLOW - 20, 55)(80, 40),
    warningFill: family(YELLOW, 30)(24, 92),
    onWarningFill: family(YELLOW, 30)(92, 22),
    success: family(GREEN, 45)(78, 38),
    successFill: family(GREEN, 30)(24, 92),
    onSuccessFill: family(GREEN, 30)(92, 22),
    star: family(YELLOW, 70)(80, 56),
    hover: `${text}0f`,
    pressed: `${text}1f`,
    scrim: dark ? '#000000a6' : '#00000073',
    shadow: dark ? '#00000080' : '#0000002e',
    /** Colours that tell groups apart, as in the graph. */
    series: SERIES_TURNS.map(turn => family(hue + turn, 46)(73, 55)),
  };
}

export type Palette = ReturnType<typeof paletteOf>;

export type ColorRole = Exclude<keyof Palette, 'series'>;
