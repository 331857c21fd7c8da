import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../context/OverlayContext';
import { useWorkspace } from '../context/WorkspaceContext';
import type { Undoable, WorkspaceStore } from '../store/types';

/**
 * Runs a change in the open workspace. A failure is shown, and gives undefined.
 * `said` is shown afterwards, with Undo if the result has an `undo`.
 */
export function useAction() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const overlay = useOverlay();
  return useCallback(
    async <Result>(
      work: (ws: WorkspaceStore) => Promise<Result>,
      said?: string | ((result: Result) => string),
    ): Promise<Result | undefined> => {
      try {
        const result = await work(ws);
        const undo = (result as Partial<Undoable> | undefined)?.undo;
        if (said) {
          overlay.toast(
            typeof said === 'string' ? said : said(result),
            undo && { label: t('common.undo'), run: undo },
          );
        }
        return result;
      } catch (error) {
        overlay.fail(error);
      }
    },
    [overlay, t, ws],
  );
}
