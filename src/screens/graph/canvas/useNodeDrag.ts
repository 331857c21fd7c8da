import { useRef, useState } from 'react';
import { type Atlas, withPins } from '../../../graph/atlas';
import type { Point } from '../../../graph/geometry';
import { dropped } from '../../../graph/layout/tow';
import { lift, type Lifted } from '../../../graph/scene/dragging';
import { finishInSlices } from '../../../utils/work';

export interface Drag extends Lifted {
  /** In the map's units. It is changed in place, and read once a frame. */
  offset: Point;
}

export type OnMove = (atlas: Atlas, moved: number[]) => void;

export function useNodeDrag(atlas: Atlas, shown: Uint8Array, onMove?: OnMove) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const active = useRef<Drag | null>(null);

  function dragTo(node: number, offset: Point) {
    if (!active.current) {
      active.current = { ...lift(atlas, shown, node), offset };
      setDrag(active.current);
    }
    active.current.offset = offset;
  }

  async function drop() {
    const ended = active.current;
    active.current = null;
    if (ended?.atlas !== atlas) return;
    const { node, tow, offset } = ended;
    const points = await finishInSlices(
      dropped(atlas.graph, tow, atlas.points, offset),
    );
    if (points)
      onMove?.(withPins({ ...atlas, points }, [node], true), [...tow.keys()]);
  }

  // A drag shows until the positions that it led to arrive.
  return { drag: drag?.atlas === atlas ? drag : null, dragTo, drop };
}
