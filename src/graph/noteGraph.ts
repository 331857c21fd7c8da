import { inBatches, type Work } from '../utils/work';
import { radiusFor } from './geometry';
import {
  buildNetwork,
  busiestFirst,
  degreeOf,
  degreesOf,
  neighboursOf,
  type Network,
} from './network';

/** A note's key, or for a note that is linked to but not yet written, its folded name. */
export type NodeKey = number | string;

export interface GraphNote {
  key: number;
  id: string;
  title: string;
  folderId: string | null;
  tags: string[];
}

export interface GraphRows {
  notes: GraphNote[];
  /** The source and the target of each link in turn. */
  ends: NodeKey[];
  /** The folded name and the title of each note that is not yet written. */
  unwritten: [string, string][];
}

/** The notes are the first nodes, and the unwritten ones follow. */
export interface NoteGraph {
  size: number;
  notes: GraphNote[];
  keys: NodeKey[];
  titles: string[];
  nodeOf: Map<NodeKey, number>;
  /** Between written notes. It alone shapes the map. */
  written: Network;
  all: Network;
  outgoing: Network;
  incoming: Network;
  selfLinked: Set<number>;
  /** Every node, the most linked first. */
  ranked: Int32Array;
  radii: Float64Array;
}

export function* readRows({ notes, ...rows }: GraphRows): Work<NoteGraph> {
  const keys: NodeKey[] = [];
  const titles: string[] = [];
  const nodeOf = new Map<NodeKey, number>();
  const size = notes.length + rows.unwritten.length;
  yield* inBatches(size, (from, to) => {
    for (let node = from; node < to; node++) {
      const unwritten =
        node >= notes.length && rows.unwritten[node - notes.length];
      keys.push(unwritten ? unwritten[0] : notes[node].key);
      titles.push(unwritten ? unwritten[1] : notes[node].title);
      nodeOf.set(keys[node], node);
    }
  });

  const ends: number[] = [];
  const writtenEnds: number[] = [];
  const selfLinked = new Set<number>();
  yield* inBatches(rows.ends.length / 2, (from, to) => {
    for (let link = from; link < to; link++) {
      const source = nodeOf.get(rows.ends[2 * link]);
      const target = nodeOf.get(rows.ends[2 * link + 1]);
      if (source === undefined || target === undefined) continue;
      if (source === target) selfLinked.add(source);
      if (target < notes.length) writtenEnds.push(source, target);
      ends.push(source, target);
    }
  });

  const written = buildNetwork(notes.length, writtenEnds);
  yield;
  const all = size === notes.length ? written : buildNetwork(size, ends);
  yield;
  const outgoing = buildNetwork(size, ends, 'out');
  const incoming = buildNetwork(size, ends, 'in');
  yield;
  const ranked = new Int32Array(size).map((_, node) => node);
  ranked.set(busiestFirst(written));
  const radii = new Float64Array(size).fill(radiusFor(1));
  radii.set(degreesOf(written).map(radiusFor));
  return {
    size,
    notes,
    keys,
    titles,
    nodeOf,
    written,
    all,
    outgoing,
    incoming,
    selfLinked,
    ranked,
    radii,
  };
}

export const isWritten = (graph: NoteGraph, node: number) =>
  node < graph.notes.length;

/** A note that no other note links to, and that links to none. */
export const isOrphan = (graph: NoteGraph, node: number) =>
  isWritten(graph, node) && degreeOf(graph.written, node) === 0;

export const linksTo = (
  { outgoing, incoming }: NoteGraph,
  source: number,
  target: number,
) =>
  degreeOf(outgoing, source) < degreeOf(incoming, target)
    ? neighboursOf(outgoing, source).includes(target)
    : neighboursOf(incoming, target).includes(source);

/** Nodes are numbered anew whenever notes change, so a choice is remembered by its key. */
export const nodeWith = (graph: NoteGraph, key: NodeKey | null | undefined) =>
  key == null ? null : (graph.nodeOf.get(key) ?? null);
