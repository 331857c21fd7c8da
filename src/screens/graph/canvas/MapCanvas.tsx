import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Atlas } from '../../../graph/atlas';
import type { Box, Points } from '../../../graph/geometry';
import { maskOf } from '../../../graph/network';
import { detailFor } from '../../../graph/scene/scene';
import { lightAround, type Spotlight } from '../../../graph/scene/spotlight';
import { typography } from '../../../theme/tokens';
import DragLayer from './DragLayer';
import Drawing from './Drawing';
import { answerKey } from './keyMoves';
import Labels from './Labels';
import Plane from './Plane';
import { type Framed, type Framing, useFraming } from './useFraming';
import { MORPH_MS, useMorph } from './useMorph';
import { type OnMove, useNodeDrag } from './useNodeDrag';
import { type Intents, usePointing } from './usePointing';
import { useScenes } from './useScenes';

export interface MapHandle extends Pick<
  Framing,
  'fit' | 'frame' | 'visit' | 'zoomBy'
> {
  /** Animates to the positions that the atlas is about to have. */
  glideTo: (points: Points) => void;
}

interface Props extends Omit<Framed, 'points'>, Intents {
  label: string;
  atlas: Atlas;
  tints: Int8Array;
  /** The nodes that are labelled before any other. */
  named: readonly number[];
  selected: number | null;
  hovered: number | null;
  /** Lit in place of the selected or hovered node. */
  path?: Spotlight | null;
  /** Marked without dimming the rest: the note that a local map is about, or the start of a path. */
  centre: number | null;
  inline?: boolean;
  covered?: readonly Box[];
  ground: string;
  /** Without it nodes cannot be dragged. */
  onMove?: OnMove;
  ref?: Ref<MapHandle>;
}

const LARGEST_TEXT_SCALE = 1.6;
const NOTHING: never[] = [];

export default function MapCanvas(props: Props) {
  const { label, atlas, tints, nodes, named, selected, hovered, path } = props;
  const { centre, covered = NOTHING, ground, view, onMove, ref } = props;
  const { graph, points, pinned } = atlas;
  const { t } = useTranslation();
  const surface = useRef<View>(null);
  const shown = useMemo(() => maskOf(graph.size, nodes), [graph, nodes]);
  const framing = useFraming({ ...props, points });
  const { camera } = framing;
  const { passing, morph } = useMorph(points, framing.redraw);
  const dragging = useNodeDrag(atlas, shown, onMove);
  const { drag } = dragging;

  const { fontScale } = useWindowDimensions();
  const fontSize =
    typography.tiny.fontSize * Math.min(LARGEST_TEXT_SCALE, fontScale);
  const detail = useMemo(
    () => detailFor(view, fontSize, covered),
    [covered, fontSize, view],
  );
  const subject = useMemo(
    () => ({
      graph,
      points,
      pinned,
      tints,
      nodes,
      named,
      ringed: centre === null ? [] : [centre],
    }),
    [graph, points, pinned, tints, nodes, named, centre],
  );

  const moving = Boolean(drag || passing);
  const focus = selected ?? hovered ?? centre;
  const light = useMemo(
    () =>
      moving
        ? null
        : (path ?? (focus === null ? null : lightAround(graph, shown, focus))),
    [graph, shown, path, focus, moving],
  );
  const { base, lit, lifted } = useScenes({
    subject,
    camera,
    view,
    detail,
    light,
    drag,
    passing,
  });
  const dimmed = Boolean(lifted || (lit && (path || focus !== centre)));
  const labelled = dimmed ? lit : base;
  // A hover does not change what can be pressed, or what is under the pointer would flicker.
  const pressable =
    dimmed && (path || selected !== null)
      ? [lit, base && { ...base, labels: NOTHING }]
      : [base];

  const gesture = usePointing({
    ...props,
    surface,
    scenes: pressable.flatMap(scene => (scene?.graph === graph ? scene : [])),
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
