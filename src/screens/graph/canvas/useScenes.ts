import { useCallback, useMemo } from 'react';
import type { Points } from '../../../graph/geometry';
import type { Camera, Extent } from '../../../graph/scene/camera';
import type { Subject } from '../../../graph/scene/projection';
import { type Detail, drawScene } from '../../../graph/scene/scene';
import type { Spotlight } from '../../../graph/scene/spotlight';
import type { Drag } from './useNodeDrag';
import { useSliced } from './useSliced';

interface Setting {
  subject: Subject & { nodes: Int32Array };
  camera: Camera;
  view: Extent;
  detail: Detail;
  light: Spotlight | null;
  drag: Drag | null;
  /** Where the nodes are on their way to a new layout. */
  passing: Points | null;
}

const IN_MOTION = { dots: 700, links: 300, labels: 0, margin: 0 };

/** The picture of the map, and that of what is lit over it. */
export function useScenes({
  subject,
  camera,
  view,
  detail,
  light,
  drag,
  passing,
}: Setting) {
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
  return { base: drawn?.scene ?? null, lit, lifted: drag ?? drawn?.drag };
}
