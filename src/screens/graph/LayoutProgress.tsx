import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Progress from '../../components/Progress';
import { useObserved } from '../../hooks/useObserved';
import { space } from '../../theme/tokens';
import FloatingCard from './FloatingCard';
import type { AtlasKeeper } from './useAtlas';

interface Props {
  keeper: AtlasKeeper;
  label: string;
  /** Shown until there is progress to show, which a small map never has. */
  before?: ReactNode;
}

export default function LayoutProgress({ keeper, label, before }: Props) {
  const share = useObserved(keeper.progress);
  if (share === 0) return before;
  return (
    <FloatingCard style={styles.card}>
      <Progress label={label} value={share} onCancel={keeper.cancel} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingStart: 20, paddingEnd: space.sm },
});
