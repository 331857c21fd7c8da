import type { Legend } from './legend';
import { maskOf, neighboursOf } from './network';
import { isOrphan, isWritten, type NoteGraph } from './noteGraph';

/** The legend of only the notes with these keys. Null means all. */
export function narrowed(
  graph: NoteGraph,
  legend: Legend,
  keys: readonly number[] | null,
): Legend {
  if (!keys) return legend;
  const kept = new Set(keys);
  const groups = legend.groups.map(group => ({
    ...group,
    nodes: group.nodes.filter(node => kept.has(graph.notes[node].key)),
  }));
  return { ...legend, groups: groups.filter(group => group.nodes.length > 0) };
}

interface Choice {
  /** The ids of the legend's groups to show. If it has none of them, all are shown. */
  picked: readonly string[];
  hideOrphans: boolean;
  showUnresolved: boolean;
}

/** The nodes to show, the most linked first. */
export function shownNodes(
  graph: NoteGraph,
  { groups }: Legend,
  choice: Choice,
): Int32Array {
  const picked = groups.filter(group => choice.picked.includes(group.id));
  const inLegend = new Uint8Array(graph.size);
  for (const { nodes } of picked.length > 0 ? picked : groups) {
    for (const node of nodes) inLegend[node] = 1;
  }
  const passes = (node: number) =>
    inLegend[node] === 1 && !(choice.hideOrphans && isOrphan(graph, node));
  return graph.ranked.filter(node =>
    isWritten(graph, node)
      ? passes(node)
      : choice.showUnresolved && neighboursOf(graph.all, node).some(passes),
  );
}

/** How many notes are shown, and how many pairs of them are linked. */
export function countShown(graph: NoteGraph, shown: Int32Array) {
  const { size, starts, neighbours } = graph.written;
  const mask = maskOf(graph.size, shown);
  let notes = 0;
  let ends = 0;
  for (let node = 0; node < size; node++) {
    if (!mask[node]) continue;
    notes++;
    for (let at = starts[node]; at < starts[node + 1]; at++) {
      ends += mask[neighbours[at]];
    }
  }
  return { notes, links: ends / 2 };
}
