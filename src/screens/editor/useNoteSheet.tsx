import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useEditorSession, useOpenNote } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import type { Note } from '../../store/types';

export interface NoteSheetProps {
  note: Note;
  noteId: string;
  visible: boolean;
  onClose: () => void;
}

interface Props {
  Sheet: ComponentType<NoteSheetProps>;
  onClose: () => void;
}

function OverNote({ Sheet, onClose }: Props) {
  const { note } = useOpenNote();
  const [noteId] = useState(note?.id);
  const left = !note || note.id !== noteId;
  useEffect(() => {
    if (left) onClose();
  }, [left, onClose]);
  return left ? null : (
    <Sheet visible note={note} noteId={note.id} onClose={onClose} />
  );
}

/** Shows a sheet about the open note. The sheet follows the note's changes, and closes when the note is left. */
export function useNoteSheet() {
  const session = useEditorSession();
  const { present } = useOverlay();
  return useCallback(
    (Sheet: Props['Sheet']) => {
      void session.blur();
      present(close => <OverNote Sheet={Sheet} onClose={close} />);
    },
    [present, session],
  );
}
