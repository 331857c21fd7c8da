import { NEUTRAL } from '../../graph/legend';
import type { Palette } from '../../theme/palette';

export const tintColor = (colors: Palette, tint: number) =>
  tint === NEUTRAL ? colors.outline : colors.series[tint];
