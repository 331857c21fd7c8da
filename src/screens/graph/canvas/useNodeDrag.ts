import { useRef, useState } from 'react';
import { type Atlas, withPins } from '../../../graph/atlas';
import type { Point, Points } from '../../../graph/geometry';
import { dropped, type Tow, towOf } from '../../../graph/layout/tow';
import { maskOf } from '../../../graph/network';
import { finishInSlices } from '../../../utils/work';

export interface Drag {
  node: number;
  tow: Tow;
  home: Points;
  /** The nodes that are drawn as they move. The rest of a large tow joins them on release. */
  moving: number[];
  mask: Uint8Array;
  /** In the map's units. It is changed in place, and read once a frame. */
  offset: Point;
}

const MOST_MOVING = 60;

export type OnMove = (atlas: Atlas, moved: number[]) => void;

export function useNodeDrag(atlas: Atlas, shown: Uint8Array, onMove?: OnMove) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const active = useRef<Drag | null>(null);

  function dragTo(node: number, offset: Point) {
    if (!active.current) {
      const tow = towOf(atlas.graph, atlas.pinned, node);
      const towed = [...tow.keys()].filter(
        other => other === node || shown[other],
      );
      const stride = Math.ceil(towed.length / MOST_MOVING);
      const moving = towed.filter((_, at) => at % stride === 0);
      const mask = maskOf(atlas.graph.size, moving);
      active.current = { node, tow, home: atlas.points, moving, mask, offset };
      setDrag(active.current);
    }
    active.current.offset = offset;
  }

  async function drop() {
    const ended = active.current;
    active.current = null;
    if (ended?.home !== atlas.points) return;
    const { node, tow, home, offset } = ended;
    const points = await finishInSlices(
      dropped(atlas.graph, tow, home, offset),
    );
    if (points)
      onMove?.(withPins({ ...atlas, points }, [node], true), [...tow.keys()]);
  }

  // A drag shows until the positions that it led to arrive.
  return { drag: drag?.home === atlas.points ? drag : null, dragTo, drop };
}
