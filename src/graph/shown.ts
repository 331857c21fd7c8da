import type { Group } from './legend';
import { maskOf, neighboursOf } from './network';
import { isOrphan, isWritten, type NoteGraph } from './noteGraph';

interface Choice {
  /** The keys of the notes that pass the filters, or null for all. */
  matching: readonly number[] | null;
  /** The legend's groups that are picked. None means all. */
  picked: readonly Group[];
  hideOrphans: boolean;
  showUnresolved: boolean;
}

/** The nodes to show, the most linked first. */
export function shownNodes(graph: NoteGraph, choice: Choice): Int32Array {
  const matching = choice.matching && new Set(choice.matching);
  const picked =
    choice.picked.length > 0 &&
    maskOf(
      graph.size,
      choice.picked.flatMap(group => group.nodes),
    );
  const passes = (node: number) =>
    (!matching || matching.has(graph.notes[node].key)) &&
    (!picked || picked[node] === 1) &&
    !(choice.hideOrphans && isOrphan(graph, node));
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
