import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAdapters } from '../../../context/AdaptersContext';
import type { Points } from '../../../graph/geometry';
import { maskOf } from '../../../graph/network';
import DragLayer from './DragLayer';
import Drawing from './Drawing';
import { answerKey } from './keyMoves';
import Labels from './Labels';
import Plane from './Plane';
import { type Framed, type Framing, useFraming } from './useFraming';
import { MORPH_MS, useMorph } from './useMorph';
import { type OnMove, useNodeDrag } from './useNodeDrag';
import { type Intents, usePointing } from './usePointing';
import { type Pictured, useScenes } from './useScenes';

export interface MapHandle extends Pick<
  Framing,
  'fit' | 'frame' | 'visit' | 'zoomBy'
> {
  /** Animates to the positions that the atlas is about to have. */
  glideTo: (points: Points) => void;
  /** Sends the keys to the map, where it takes any. */
  focus: () => void;
}

interface Props extends Omit<Framed, 'points'>, Pictured, Intents {
  label: string;
  inline?: boolean;
  ground: string;
  /** Without it nodes cannot be dragged. */
  onMove?: OnMove;
  ref?: Ref<MapHandle>;
}

export default function MapCanvas(props: Props) {
  const { label, atlas, tints, nodes, ground, view, onMove, ref } = props;
  const { graph, points } = atlas;
  const { t } = useTranslation();
  const { mapInput } = useAdapters();
  const surface = useRef<View>(null);
  const shown = useMemo(() => maskOf(graph.size, nodes), [graph, nodes]);
  const framing = useFraming({ ...props, points });
  const { camera } = framing;
  const { passing, morph } = useMorph(points, framing.redraw);
  const dragging = useNodeDrag(atlas, shown, onMove);

  const { base, lit, lifted, dimmed, labelled, pressable, fontSize } =
    useScenes(props, { camera, shown, passing, drag: dragging.drag });

  const gesture = usePointing({
    ...props,
    surface,
    scenes: pressable,
    framing,
    dragging: onMove ? dragging : null,
    onKey: (key, shift) =>
      answerKey(key, shift, {
        ...props,
        shown,
        framing,
        first: base?.labels[0]?.node ?? nodes[0],
      }),
  });

  useImperativeHandle(ref, () => ({
    ...framing,
    focus: () => mapInput && surface.current?.focus(),
    glideTo(next) {
      morph(next);
      framing.fit(next, MORPH_MS);
    },
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        accessible
        collapsable={false}
        role="application"
        aria-label={`${label}. ${t('graph.keys')}`}
        tabIndex={0}
        style={styles.surface}
      >
        <Animated.View aria-hidden style={[styles.world, framing.style]}>
          {base && (
            <Plane camera={base.camera} dimmed={dimmed}>
              <Drawing picture={base} ground={ground} />
            </Plane>
          )}
          {lit && (
            <Plane camera={lit.camera}>
              <Drawing lit picture={lit} ground={ground} />
            </Plane>
          )}
          {lifted && (
            <Plane camera={camera}>
              <DragLayer drag={lifted} {...{ tints, camera, view, ground }} />
            </Plane>
          )}
          {labelled && (
            <Plane camera={labelled.camera}>
              <Labels labels={labelled.labels} {...{ fontSize, ground }} />
            </Plane>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    userSelect: 'none',
  },
  world: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
