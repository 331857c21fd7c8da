import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ChipRow from '../../../components/ChipRow';
import type { Legend } from '../../../graph/legend';
import { space } from '../../../theme/tokens';
import LegendRows from './LegendRows';

const MOST = 12;

function LegendStrip({ legend }: { legend: Legend }) {
  if (legend.groups.length < 2) return null;
  return (
    <ChipRow inset={space.sm}>
      <LegendRows groups={legend.groups} most={MOST} style={styles.entry} />
    </ChipRow>
  );
}

export default memo(LegendStrip);

const styles = StyleSheet.create({
  entry: { gap: 6, minHeight: 36, maxWidth: 220 },
});
