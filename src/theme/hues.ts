/** The theme colours, by name: 22 hues evenly spaced around the HCT wheel, counted from the default. */
export const hues = {
  rose: 359,
  coral: 15,
  ember: 32,
  copper: 48,
  amber: 64,
  honey: 81,
  mustard: 97,
  olive: 113,
  moss: 130,
  fern: 146,
  jade: 163,
  mint: 179,
  teal: 195,
  lagoon: 212,
  glacier: 228,
  sky: 244,
  cobalt: 261,
  indigo: 277,
  violet: 293,
  lavender: 310,
  orchid: 326,
  berry: 343,
} as const;

export type ThemeColor = keyof typeof hues;

export const themeColors = Object.keys(hues) as ThemeColor[];
