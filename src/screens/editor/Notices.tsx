import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useObserved } from '../../hooks/useObserved';
import { explain } from '../../locales/explain';
import { restoreNotes } from '../../store/trash';
import type { Note } from '../../store/types';
import { Refusal } from '../../utils/refusal';
import ConflictBanner from '../sync/ConflictBanner';

/** What must stay in view however far the note is scrolled. */
export default function Notices({ note }: { note: Note | null }) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { toast } = useOverlay();
  const act = useAction();
  const failure = useObserved(session.failure);
  const unsaved =
    failure &&
    t('editor.save.failure', {
      title: failure.title,
      cause:
        failure.error instanceof Refusal
          ? explain(failure.error)
          : t('editor.save.unknownCause'),
    });

  const unseen = note ? null : unsaved;
  useEffect(() => {
    if (unseen) toast(unseen);
  }, [toast, unseen]);

  if (!note) return null;
  return (
    <>
      {unsaved && (
        <Banner kind="error" message={unsaved} style={styles.banner} />
      )}
      <ConflictBanner noteId={note.id} style={styles.banner} />
      {note.deletedAt !== null && (
        <Banner
          icon="trash-2"
          message={t('editor.trashed')}
          action={{
            label: t('library.trash.restore'),
            onPress: () => void act(ws => restoreNotes(ws, [note.id])),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 12, marginBottom: 8 },
});
