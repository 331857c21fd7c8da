import { useOpenNote } from '../../context/OpenNoteContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { usePageTitle } from '../../hooks/usePageTitle';

/** Names the window after the open note, or after the workspace while only its list shows. */
export default function PaneTitle({ noteId }: { noteId?: string }) {
  const { note } = useOpenNote();
  const { name } = useWorkspaceDetails();
  const opened = note?.id === noteId ? note?.title : undefined;
  usePageTitle(noteId ? opened : name);
  return null;
}
