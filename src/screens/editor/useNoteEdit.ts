import { useEditorSession } from '../../context/OpenNoteContext';
import { useAction } from '../../hooks/useAction';
import { editNotes } from '../../store/edits';
import type { Note } from '../../store/types';

/** Changes the open note's file from outside the page. A refusal is shown, and gives undefined. */
export function useNoteEdit(noteId: string) {
  const session = useEditorSession();
  const act = useAction();
  return (change: (note: Note) => string, said?: string) =>
    act(ws => {
      session.touch();
      return editNotes(ws, [noteId], change);
    }, said);
}
