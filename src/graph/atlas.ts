import { linkKey } from '../notes/links/resolve';
import { inBatches, type Work } from '../utils/work';
import { findClusters, NO_CLUSTER } from './clusters';
import { blankPoints, type Points } from './geometry';
import { layOut, WIDE } from './layout/layOut';
import { placeNewcomers } from './layout/newcomers';
import { mirrorToMatch } from './layout/turn';
import { pullAlong, setDown, towOf } from './layout/tow';
import { degreesOf, neighboursOf } from './network';
import { isOrphan, isWritten, type NodeKey, type NoteGraph } from './noteGraph';
import { commonestFirst } from '../utils/tally';

/** A graph with a place for every node. */
export interface Atlas {
  graph: NoteGraph;
  points: Points;
  pinned: Uint8Array;
  /** Of the written notes. */
  clusters: Int32Array;
  /** How many links there were when the clusters were last found. */
  clusteredAt: number;
}

export type Clustered = Pick<Atlas, 'graph' | 'clusters'>;

export type Place = [
  key: NodeKey,
  x: number,
  y: number,
  pinned: number,
  cluster: number,
];

export interface SavedAtlas {
  places: Place[];
  clusteredAt: number;
}

/** New notes are fitted in, unless there are more than this many and they outnumber the old, as after an import. */
const FLOOD = 12;
/** Clusters are found again once the number of links has changed by this share. Until then colours hold still. */
const CLUSTER_DRIFT = 0.05;

const linkCount = ({ written }: NoteGraph) => written.neighbours.length / 2;

function* surveyed(
  graph: NoteGraph,
  shape: Points,
  aspect: number,
  before?: Atlas,
): Work<Atlas> {
  const points = blankPoints(graph.size);
  points.x.set(shape.x);
  points.y.set(shape.y);
  if (graph.size > graph.notes.length) {
    const placed = new Uint8Array(graph.size).fill(1, 0, graph.notes.length);
    yield* placeNewcomers(graph, points, placed, aspect);
  }
  const clusters = yield* findClusters(graph.written, points, before?.clusters);
  const pinned = before?.pinned ?? new Uint8Array(graph.size);
  if (before?.pinned.includes(1)) yield* returnToPins(before, points);
  return { graph, points, pinned, clusters, clusteredAt: linkCount(graph) };
}

function* returnToPins({ graph, pinned, points: pins }: Atlas, points: Points) {
  for (const node of graph.ranked.filter(other => pinned[other])) {
    const offset = {
      x: pins.x[node] - points.x[node],
      y: pins.y[node] - points.y[node],
    };
    pullAlong(towOf(graph, pinned, node), points, offset, points);
    yield;
  }
  yield* setDown(graph, points, [
    ...graph.ranked.filter(node => !pinned[node]),
  ]);
}

/** Lays the map out afresh, facing the way that it did. Pinned notes stay. */
export function* tidied(atlas: Atlas, aspect = WIDE): Work<Atlas> {
  const shape = yield* layOut(atlas.graph.written, aspect);
  mirrorToMatch(shape, atlas.points, degreesOf(atlas.graph.written));
  return yield* surveyed(atlas.graph, shape, aspect, atlas);
}

/** The atlas as it was saved, and which nodes have their place in it. */
function* restored(graph: NoteGraph, { places, clusteredAt }: SavedAtlas) {
  const points = blankPoints(graph.size);
  const pinned = new Uint8Array(graph.size);
  const clusters = new Int32Array(graph.notes.length).fill(NO_CLUSTER);
  const placed = new Uint8Array(graph.size);
  const take = (node: number, place: Place) => {
    points.x[node] = place[1];
    points.y[node] = place[2];
    pinned[node] = place[3];
    placed[node] = 1;
  };

  const vacated = new Map<NodeKey, Place>();
  yield* inBatches(places.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const [key, , , pin, cluster] = places[at];
      const node = graph.nodeOf.get(key);
      if (node === undefined) vacated.set(key, places[at]);
      else if (!isWritten(graph, node) || isOrphan(graph, node)) {
        take(node, places[at]);
      } else {
        clusters[node] = cluster;
        // An orphan that has gained a link leaves the rim for a place beside it.
        if (pin || cluster !== NO_CLUSTER) take(node, places[at]);
      }
    }
  });
  // A note that has been written since takes over from its hollow node.
  yield* inBatches(vacated.size && graph.notes.length, (from, to) => {
    for (let node = from; node < to; node++) {
      const hollow = !placed[node] && vacated.get(linkKey(graph.titles[node]));
      if (hollow) take(node, hollow);
    }
  });
  const atlas: Atlas = { graph, points, pinned, clusters, clusteredAt };
  return { atlas, placed };
}

/** Gives each linked note that has no cluster that of most of its neighbours. False if some note is left without. */
function* joinClusters({ graph, clusters }: Atlas): Work<boolean> {
  for (let node = 0; node < clusters.length; node++) {
    if (clusters[node] !== NO_CLUSTER || isOrphan(graph, node)) continue;
    const around = neighboursOf(graph.written, node).map(
      other => clusters[other],
    );
    const [commonest] = commonestFirst(
      around.filter(found => found !== NO_CLUSTER),
    );
    if (!commonest) return false;
    clusters[node] = commonest[0];
    yield;
  }
  return true;
}

/**
 * The map of a graph. Saved notes stay where they were, and new ones are put beside their links.
 * `aspect` is the width over the height of the pane that it is for.
 */
export function* chart(
  graph: NoteGraph,
  saved: SavedAtlas = { places: [], clusteredAt: 0 },
  aspect = WIDE,
): Work<Atlas> {
  const { atlas, placed } = yield* restored(graph, saved);
  const known = placed.subarray(0, graph.notes.length).filter(Boolean).length;
  if (known === 0 || graph.notes.length - known > Math.max(FLOOD, known)) {
    const shape = yield* layOut(graph.written, aspect);
    return yield* surveyed(graph, shape, aspect, known ? atlas : undefined);
  }
  if (placed.includes(0))
    yield* placeNewcomers(graph, atlas.points, placed, aspect);

  const links = linkCount(graph);
  const steady = Math.abs(links - saved.clusteredAt) <= CLUSTER_DRIFT * links;
  if (steady && (yield* joinClusters(atlas))) return atlas;
  const clusters = yield* findClusters(
    graph.written,
    atlas.points,
    atlas.clusters,
  );
  return { ...atlas, clusters, clusteredAt: links };
}

export const placeOf = (
  { graph, points, pinned, clusters }: Atlas,
  node: number,
): Place => [
  graph.keys[node],
  points.x[node],
  points.y[node],
  pinned[node],
  isWritten(graph, node) ? clusters[node] : NO_CLUSTER,
];

export const toSaved = (atlas: Atlas): SavedAtlas => ({
  places: atlas.graph.keys.map((_, node) => placeOf(atlas, node)),
  clusteredAt: atlas.clusteredAt,
});

export interface AtlasChange extends SavedAtlas {
  /** The nodes that are no longer in the graph. */
  gone: NodeKey[];
}

const isAt = (a: Place, b: Place) =>
  a[1] === b[1] && a[2] === b[2] && a[3] === b[3] && a[4] === b[4];

/** What must be written to bring the saved atlas up to date. */
export function* changeSince(
  saved: SavedAtlas,
  atlas: Atlas,
): Work<AtlasChange> {
  const same = new Uint8Array(atlas.graph.size);
  const gone: NodeKey[] = [];
  yield* inBatches(saved.places.length, (from, to) => {
    for (const old of saved.places.slice(from, to)) {
      const node = atlas.graph.nodeOf.get(old[0]);
      if (node === undefined) gone.push(old[0]);
      else if (isAt(placeOf(atlas, node), old)) {
        same[node] = 1;
      }
    }
  });
  const places: Place[] = [];
  yield* inBatches(same.length, (from, to) => {
    for (let node = from; node < to; node++) {
      if (!same[node]) places.push(placeOf(atlas, node));
    }
  });
  return { places, gone, clusteredAt: atlas.clusteredAt };
}

export function withPins(
  atlas: Atlas,
  nodes: Iterable<number>,
  pin: boolean,
): Atlas {
  const pinned = atlas.pinned.slice();
  for (const node of nodes) pinned[node] = Number(pin);
  return { ...atlas, pinned };
}
