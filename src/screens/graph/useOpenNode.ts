import { isWritten, type NoteGraph } from '../../graph/noteGraph';
import { useAction } from '../../hooks/useAction';
import { showNote } from '../../navigation/go';
import { writeUnwritten } from '../../store/graph';

/** Opens a node's note, after creating it if the node is hollow. */
export function useOpenNode() {
  const act = useAction();
  return (graph: NoteGraph, node: number) => {
    if (isWritten(graph, node)) return showNote(graph.notes[node].id);
    void act(async ws => {
      const note = await writeUnwritten(ws, graph.keys[node]);
      if (note) showNote(note.id);
    });
  };
}
