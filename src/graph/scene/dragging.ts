import type { Atlas } from '../atlas';
import { copyPoints, type Point } from '../geometry';
import { pullAlong, towOf } from '../layout/tow';
import { maskOf, neighboursOf } from '../network';
import type { Camera, Extent } from './camera';
import { traceDots } from './dots';
import { traceLinks } from './links';
import { project } from './projection';
import type { Picture } from './scene';
import { lightAround } from './spotlight';

/** So many nodes are drawn as they move. The rest of a larger tow joins them on release. */
const MOST_MOVING = 48;
const MOST_TRAILING_LINKS = 100;

/** What a drag of this node takes out of the map's picture, to be drawn anew in each frame. */
export function lift(atlas: Atlas, shown: Uint8Array, node: number) {
  const tow = towOf(atlas.graph, atlas.pinned, node);
  const towed = [...tow].filter(([other]) => other === node || shown[other]);
  const moving = new Map(
    towed.sort((a, b) => b[1] - a[1]).slice(0, MOST_MOVING),
  );
  return {
    atlas,
    shown,
    node,
    tow,
    moving,
    mask: maskOf(atlas.graph.size, [...moving.keys()]),
  };
}

export type Lifted = ReturnType<typeof lift>;

/** Gives the picture of a drag for the offsets of the node and of its followers. `trail` is the followers' other links. */
export function dragPainter(
  { atlas, shown, node, moving, mask }: Lifted,
  tints: Int8Array,
  camera: Camera,
  view: Extent,
) {
  const { graph, points: home } = atlas;
  const points = copyPoints(home);
  const nodes = [...moving.keys()];
  const subject = { graph, points, tints, ...lightAround(graph, mask, node) };

  const trailing = nodes
    .slice(1)
    .flatMap(follower =>
      [...neighboursOf(graph.all, follower).subarray(0, MOST_TRAILING_LINKS)]
        .filter(other => shown[other] && other !== node)
        .flatMap(other => [follower, other]),
    )
    .slice(0, 2 * MOST_TRAILING_LINKS);

  const touched = { ...subject, nodes: [...nodes, ...trailing] };

  return (lead: Point, lag: Point): Picture & { trail?: string } => {
    pullAlong(moving, home, lag, points);
    pullAlong(new Map([[node, 1]]), home, lead, points);
    const projection = project(touched, camera, view, 0);
    return {
      frame: projection.frame,
      linkCount: subject.ends.length / 2,
      links: traceLinks(subject, subject.ends, projection, false),
      trail: traceLinks(subject, trailing, projection, false)[0]?.path,
      ...traceDots(subject, nodes, projection),
    };
  };
}
