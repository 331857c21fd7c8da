import type { Atlas } from '../../../graph/atlas';
import type { Point } from '../../../graph/geometry';
import { neighboursOf } from '../../../graph/network';
import { stepToward } from '../../../graph/walk';
import type { Framing } from './useFraming';
import type { Intents } from './usePointing';

const HEADINGS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export const ZOOM_STEP = 1.8;

interface Walker extends Pick<Intents, 'onOpen' | 'onSelect'> {
  atlas: Atlas;
  shown: Uint8Array;
  selected: number | null;
  /** Where a walk begins. */
  first: number;
  framing: Framing;
}

function stepFrom(
  node: number,
  heading: Point,
  anywhere: boolean,
  { atlas, shown }: Walker,
) {
  const { graph, points } = atlas;
  const linked = neighboursOf(graph.all, node).filter(other => shown[other]);
  const candidates =
    anywhere || linked.length === 0
      ? graph.ranked.filter(other => shown[other])
      : linked;
  return stepToward(points, node, candidates, heading) ?? node;
}

/** Arrows follow links, or with Shift go to the nearest note. Returns whether the key was used. */
export function answerKey(key: string, shift: boolean, walker: Walker) {
  const { selected, framing, onOpen, onSelect } = walker;
  const heading = HEADINGS[key];
  if (heading) {
    const next =
      selected === null
        ? walker.first
        : stepFrom(selected, heading, shift, walker);
    onSelect(next);
    framing.reveal(next);
  } else if (key === 'Enter' && selected !== null) onOpen(selected);
  else if (key === 'Escape' && selected !== null) onSelect(null);
  else if (key === '+' || key === '=') framing.zoomBy(ZOOM_STEP);
  else if (key === '-') framing.zoomBy(1 / ZOOM_STEP);
  else if (key === '0') framing.fit();
  else return false;
  return true;
}
