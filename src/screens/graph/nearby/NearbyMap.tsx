import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { legendOf } from '../../../graph/legend';
import { useLook } from '../../../theme/look';
import MapCanvas from '../canvas/MapCanvas';
import Measured from '../canvas/Measured';
import NodeList from '../guide/NodeList';
import { useNodeChoice } from '../useNodeChoice';
import { useOpenNode } from '../useOpenNode';
import type { Nearby } from './useNearby';

interface Props {
  nearby: Nearby;
  asList: boolean;
  ground: string;
  onLeave?: () => void;
}

export default function NearbyMap({ nearby, asList, ground, onLeave }: Props) {
  const { t } = useTranslation();
  const { atlas, centre, topic } = nearby;
  const { graph } = atlas;
  const openNode = useOpenNode();
  const colorCount = useLook().colors.series.length;
  const { tints } = useMemo(
    () => legendOf(atlas, 'cluster', colorCount),
    [atlas, colorCount],
  );
  const named = useMemo(() => [centre], [centre]);
  const [selected, select] = useNodeChoice(graph);
  const [hovered, hover] = useNodeChoice(graph);
  const open = (node: number) => {
    onLeave?.();
    openNode(graph, node);
  };

  return asList ? (
    <NodeList graph={graph} tints={tints} nodes={graph.ranked} onOpen={open} />
  ) : (
    <Measured style={StyleSheet.absoluteFill}>
      {view => (
        <MapCanvas
          inline
          {...{
            atlas,
            tints,
            named,
            centre,
            topic,
            selected,
            hovered,
            view,
            ground,
          }}
          label={t('graph.nearby.map')}
          nodes={graph.ranked}
          onOpen={open}
          onSelect={select}
          onHover={hover}
        />
      )}
    </Measured>
  );
}
