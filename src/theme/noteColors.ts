import type { Palette } from './palette';

/** The colours of a note's text on a ground. `inset` lies behind code, and `marker` behind highlighted words. */
export const noteColors = (
  colors: Palette,
  background: string,
  inset: string,
) => ({
  background,
  inset,
  line: colors.line,
  text: colors.text,
  muted: colors.muted,
  accent: colors.accent,
  tonal: colors.tonal,
  onTonal: colors.onTonal,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  marker: colors.warningFill,
});
