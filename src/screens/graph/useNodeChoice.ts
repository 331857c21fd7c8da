import { useCallback, useState } from 'react';
import { type NodeKey, type NoteGraph, nodeWith } from '../../graph/noteGraph';

/** Like `useState` for a node, which stays the same note when the graph is read again. */
export function useNodeChoice(graph: NoteGraph) {
  const [key, setKey] = useState<NodeKey | null>(null);
  const choose = useCallback(
    (node: number | null) => setKey(node === null ? null : graph.keys[node]),
    [graph],
  );
  return [nodeWith(graph, key), choose] as const;
}
