import { useMemo, useState } from 'react';
import { shortestPath } from '../../graph/network';
import {
  isWritten,
  type NodeKey,
  type NoteGraph,
  nodeWith,
} from '../../graph/noteGraph';
import { lightApart, lightPath } from '../../graph/scene/spotlight';

export type PathEnd = 'from' | 'to';

/** The two notes that the user has picked, and the shortest chain between them. */
export function usePath(graph: NoteGraph) {
  const [keys, setKeys] = useState<Partial<Record<PathEnd, NodeKey>> | null>(
    null,
  );
  const from = nodeWith(graph, keys?.from);
  const to = nodeWith(graph, keys?.to);
  const { chain, light } = useMemo(() => {
    const ends = [from, to].filter(node => node !== null);
    const found =
      ends.length === 2 ? shortestPath(graph.written, ends[0], ends[1]) : null;
    return {
      chain: found,
      light: found
        ? lightPath(found)
        : ends.length === 2
          ? lightApart(ends)
          : null,
    };
  }, [graph, from, to]);

  return {
    active: keys !== null,
    from,
    to,
    chain,
    light,
    begin: (node?: number) =>
      setKeys(node === undefined ? {} : { from: graph.keys[node] }),
    pick: (node: number, end: PathEnd = from === null ? 'from' : 'to') => {
      if (isWritten(graph, node)) setKeys({ ...keys, [end]: graph.keys[node] });
    },
    swap: () => setKeys({ from: keys?.to, to: keys?.from }),
    close: () => setKeys(null),
  };
}

export type Path = ReturnType<typeof usePath>;
