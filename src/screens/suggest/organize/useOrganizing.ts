import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestForNote } from '../../../../contract/suggest';
import { useOverlay } from '../../../context/OverlayContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useAiGate } from '../../../hooks/useAiGate';
import { usePreference } from '../../../hooks/usePreference';
import {
  queueCounts,
  queueNotes,
  workThroughQueue,
} from '../../../store/suggestQueue';

/** Works through the queue for as long as the screen is there and the user has not cancelled. */
export function useOrganizing() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const { attempt, toast } = useOverlay();
  const { offline, pro, admit, call } = useAiGate();
  const [wantsModel, setWantsModel] = usePreference('organize.askModel', true);
  const [run, setRun] = useState<{ withModel: boolean } | null>(null);
  const [error, setError] = useState<unknown>();
  const withModel = wantsModel && !offline;

  useEffect(() => {
    if (!run) return;
    const controller = new AbortController();
    const { signal } = controller;
    const end = (failure?: unknown) => {
      if (signal.aborted) return;
      setError(failure);
      setRun(null);
    };
    workThroughQueue(ws, {
      ask: run.withModel
        ? body => call(suggestForNote, { body, signal })
        : undefined,
      cancelled: () => signal.aborted,
    })
      .then(async () => {
        const { open, waiting } = await queueCounts(ws);
        if (open + waiting === 0 && !signal.aborted)
          toast(t('suggest.organize.nothing'));
      })
      .then(end, end);
    return () => controller.abort();
  }, [call, run, t, toast, ws]);

  return {
    running: run !== null,
    error,
    offline,
    withModel,
    setWantsModel,
    /** With no notes given, it resumes. */
    start: (ids?: readonly string[], onStarted?: () => void) =>
      attempt(async () => {
        if (!((pro && !withModel) || (await admit()))) return;
        if (ids) await queueNotes(ws, ids);
        onStarted?.();
        setError(undefined);
        setRun({ withModel });
      }),
    cancel: () => setRun(null),
    end: () => {
      setRun(null);
      setError(undefined);
      attempt(() => queueNotes(ws, []));
    },
  };
}

export type Organizing = ReturnType<typeof useOrganizing>;
