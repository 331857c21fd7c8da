import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Atlas } from '../../../graph/atlas';
import type { Points } from '../../../graph/geometry';
import type { Camera } from '../../../graph/scene/camera';
import { detailFor, drawScene } from '../../../graph/scene/scene';
import { lightAround, type Spotlight } from '../../../graph/scene/spotlight';
import { typography } from '../../../theme/tokens';
import type { Framed } from './useFraming';
import type { Drag } from './useNodeDrag';
import { useSliced } from './useSliced';

export interface Pictured extends Pick<Framed, 'nodes' | 'view' | 'covered'> {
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
}

interface Moment {
  camera: Camera;
  shown: Uint8Array;
  drag: Drag | null;
  /** Where the nodes are on their way to a new layout. */
  passing: Points | null;
}

const LARGEST_TEXT_SCALE = 1.6;
const NOTHING: never[] = [];
const IN_MOTION = { dots: 700, links: 300, labels: 0, margin: 0 };

/** The picture of the map, and that of what is lit over it. */
export function useScenes(
  pictured: Pictured,
  { camera, shown, drag, passing }: Moment,
) {
  const { tints, nodes, named, selected, hovered, path, centre } = pictured;
  const { view, covered = NOTHING } = pictured;
  const { graph, points, pinned } = pictured.atlas;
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
  const drawn = useSliced(
    useCallback(
      function* () {
        const nodes = drag
          ? subject.nodes.filter(node => !drag.mask[node])
          : subject.nodes;
        const points = passing ?? subject.points;
        const budget = { ...detail, ...(passing && IN_MOTION) };
        return {
          drag,
          scene: yield* drawScene(
            { ...subject, nodes, points },
            camera,
            view,
            budget,
          ),
        };
      },
      [subject, passing, drag, camera, view, detail],
    ),
  );
  const lit = useSliced(
    useMemo(
      () =>
        light &&
        (() => drawScene({ ...subject, ...light }, camera, view, detail)),
      [subject, light, camera, view, detail],
    ),
  );
  // Dropped nodes stay where the drag left them until they are back in the picture.
  const lifted = drag ?? drawn?.drag;
  const base = drawn?.scene;
  const dimmed = Boolean(lifted || (lit && (path || focus !== centre)));
  const labelled = dimmed ? lit : base;
  // A hover does not change what can be pressed, or what is under the pointer would flicker.
  const layers =
    dimmed && (path || selected !== null)
      ? [lit, base && { ...base, labels: NOTHING }]
      : [base];

  const pressable = layers.flatMap(scene =>
    scene?.graph === graph ? scene : [],
  );
  return { base, lit, lifted, dimmed, labelled, pressable, fontSize };
}
