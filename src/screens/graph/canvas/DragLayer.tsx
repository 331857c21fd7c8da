import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { lengthOf } from '../../../graph/geometry';
import type { Camera, Extent } from '../../../graph/scene/camera';
import { dragPainter } from '../../../graph/scene/dragging';
import Drawing from './Drawing';
import type { Drag } from './useNodeDrag';

interface Props {
  drag: Drag;
  tints: Int8Array;
  camera: Camera;
  view: Extent;
  ground: string;
}

/** The share of their lag that followers make up in a frame. */
const CATCH_UP = 0.22;

/** The dragged note and its followers, which are all that is redrawn during a drag. */
export default function DragLayer({
  drag,
  tints,
  camera,
  view,
  ground,
}: Props) {
  const catchUp = useReducedMotion() ? 1 : CATCH_UP;
  const [{ lead, lag }, setOffsets] = useState({
    lead: drag.offset,
    lag: drag.offset,
  });
  useEffect(() => {
    let behind = drag.offset;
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

  const paint = useMemo(
    () => dragPainter(drag, tints, camera, view),
    [drag, tints, camera, view],
  );
  const { trail, ...picture } = paint(lead, lag);
  return <Drawing lit picture={picture} trail={trail} ground={ground} />;
}
