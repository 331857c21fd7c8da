import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObserved } from '../../hooks/useObserved';
import { explain } from '../../locales/explain';
import { goTo, pilot } from '../../navigation/go';
import type { SourceFile } from '../../platform/ports/files';
import { importFiles } from '../../store/transfer/importFiles';
import type { ImportReport, Tally } from '../../store/transfer/report';
import { observable } from '../../utils/observable';

export type ImportState =
  | { step: 'choosing'; failure?: unknown }
  | { step: 'running'; tally?: Tally; cancel: () => void }
  | { step: 'finished'; report: ImportReport };

const CHOOSING: ImportState = { step: 'choosing' };

/** By workspace. An import goes on while the user is on another screen. */
const states = new Map<string, ReturnType<typeof observable<ImportState>>>();

function stateOf(workspaceId: string) {
  const state = states.get(workspaceId) ?? observable(CHOOSING);
  states.set(workspaceId, state);
  return state;
}

const isOnScreen = () => pilot.getCurrentRoute()?.name === 'Import';

export function useImport() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { toast } = useOverlay();
  const shared = stateOf(ws.id);

  const reset = useCallback(() => {
    if (shared.get().step !== 'running') shared.set(CHOOSING);
  }, [shared]);
  useEffect(() => reset, [reset]);

  const start = useCallback(
    async (choose: () => Promise<SourceFile[] | null>) => {
      if (shared.get().step === 'running') return;
      const signal = { aborted: false };
      function finish(state: ImportState, message: string) {
        shared.set(state);
        if (!isOnScreen())
          toast(message, {
            label: t('transfer.import.details'),
            run: () => goTo('Import'),
          });
      }

      shared.set({
        step: 'running',
        cancel() {
          signal.aborted = true;
          shared.set(CHOOSING);
        },
      });
      try {
        const files = await choose();
        if (signal.aborted) return;
        if (!files) return shared.set(CHOOSING);
        const onProgress = (tally?: Tally) =>
          shared.set({
            step: 'running',
            tally,
            cancel: () => void (signal.aborted = true),
          });
        onProgress();
        const report = await importFiles(ws, files, { signal, onProgress });
        finish(
          { step: 'finished', report },
          t('transfer.import.imported', { count: report.notes }),
        );
      } catch (failure) {
        finish({ step: 'choosing', failure }, explain(failure));
      }
    },
    [shared, t, toast, ws],
  );

  return { state: useObserved(shared), start, reset };
}
