import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { countNotesToRewrite } from '../store/links';

/** The question before a rename. It resolves to whether the links to the note are to be rewritten, or to null on Cancel. */
export function useRename() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { choose } = useOverlay();
  return useCallback(
    async (note: { id: string; title: string }, title: string) => {
      const count = await countNotesToRewrite(ws, note.id);
      if (count === 0) return false;
      return choose({
        title: t('editor.rename.title'),
        message: t('editor.rename.message', {
          count,
          from: note.title,
          to: title,
        }),
        answers: [
          { label: t('editor.rename.keep'), value: false },
          { label: t('editor.rename.rewrite'), value: true },
        ],
      });
    },
    [choose, t, ws],
  );
}
