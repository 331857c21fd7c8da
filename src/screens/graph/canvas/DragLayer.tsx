import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { copyPoints, lengthOf } from '../../../graph/geometry';
import { pullAlong } from '../../../graph/layout/tow';
import type { Camera, Extent } from '../../../graph/scene/camera';
import type { Subject } from '../../../graph/scene/projection';
import { type Detail, drawScene } from '../../../graph/scene/scene';
import { lightAround, trailingLinks } from '../../../graph/scene/spotlight';
import Drawing from './Drawing';
import Labels from './Labels';
import type { Drag } from './useNodeDrag';

interface Props {
  drag: Drag;
  subject: Subject;
  shown: Uint8Array;
  camera: Camera;
  view: Extent;
  detail: Detail;
  ground: string;
}

const TRAILING_LINKS = 120;
/** The share of their lag that followers make up in a frame. */
const CATCH_UP = 0.22;
const STILL = { x: 0, y: 0 };

/** The dragged note and its followers, which are all that is redrawn during a drag. */
export default function DragLayer({
  drag,
  subject,
  shown,
  camera,
  view,
  detail,
  ground,
}: Props) {
  const catchUp = useReducedMotion() ? 1 : CATCH_UP;
  const [{ lead, lag }, setOffsets] = useState({ lead: STILL, lag: STILL });
  useEffect(() => {
    let behind = STILL;
    let frame = requestAnimationFrame(function follow() {
      frame = requestAnimationFrame(follow);
      const dx = drag.offset.x - behind.x;
      const dy = drag.offset.y - behind.y;
      if (lengthOf(dx, dy) * camera.zoom < 0.5) return;
      behind = { x: behind.x + dx * catchUp, y: behind.y + dy * catchUp };
      setOffsets({ lead: drag.offset, lag: behind });
    });
    return () => cancelAnimationFrame(frame);
  }, [camera.zoom, catchUp, drag]);

  const { graph } = subject;
  const { points, trail, light } = useMemo(
    () => ({
      points: copyPoints(drag.home),
      trail: trailingLinks(graph, shown, drag.moving, TRAILING_LINKS),
      light: lightAround(graph, drag.mask, drag.node),
    }),
    [drag, graph, shown],
  );
  pullAlong(drag.tow, drag.home, lag, points);
  pullAlong(new Map([[drag.node, 1]]), drag.home, lead, points);
  const draw = (part: typeof light, labels: number) =>
    drawScene({ ...subject, ...part, points }, camera, view, {
      ...detail,
      labels,
      margin: 0,
    });
  const lit = draw(light, 1);

  return (
    <>
      <Drawing scene={draw(trail, 0)} ground={ground} />
      <Drawing scene={lit} ground={ground} lit />
      <Labels labels={lit.labels} fontSize={detail.fontSize} ground={ground} />
    </>
  );
}
