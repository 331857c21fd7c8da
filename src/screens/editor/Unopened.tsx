import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObserved } from '../../hooks/useObserved';
import { showView } from '../../navigation/go';

/** What stands in place of a note that is loading, could not be read, or is gone. */
export default function Unopened({ noteId }: { noteId: string | null }) {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const session = useEditorSession();
  const opening = useObserved(session.opening);

  if (!noteId) return null;
  if (opening.status === 'failed') {
    const refetch = () => session.open(ws, noteId);
    return <Pending query={{ error: opening.error, refetch }} />;
  }
  if (opening.status !== 'missing') return <Pending />;
  return (
    <EmptyState
      icon="search-x"
      title={t('editor.missing.title')}
      message={t('editor.missing.message')}
    >
      <Button
        kind="tonal"
        label={t('editor.missing.library')}
        onPress={() => showView('List')}
      />
    </EmptyState>
  );
}
