import { useEditorSession } from '../../../context/OpenNoteContext';
import { useObserved } from '../../../hooks/useObserved';
import type { PaneLayout } from '../usePaneLayout';

/** The title and tags give way to the text once it is scrolled, or typed into with little room. */
export function useHeadingFolded({ cramped }: PaneLayout): boolean {
  const session = useEditorSession();
  const away = useObserved(session.scrolledAway);
  return (useObserved(session.focused) && cramped) || away;
}
