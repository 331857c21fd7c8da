import { useEffect, useState } from 'react';
import { suggestForNote } from '../../../contract/suggest';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAiGate } from '../../hooks/useAiGate';
import { appraiseNote, withModel } from '../../store/suggest';
import { onDevice, plausible, type Suggestions } from '../../suggest/appraise';

interface Found {
  stage: 'reading' | 'empty' | 'asking' | 'device' | 'blended';
  /** The device's own at first, then those blended with the model's. */
  suggestions?: Suggestions;
  error?: unknown;
}

export function useSuggestions(noteId: string) {
  const ws = useWorkspace();
  const { call } = useAiGate();
  const [found, setFound] = useState<Found>({ stage: 'reading' });
  const [round, setRound] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: Found) => {
      if (!signal.aborted)
        setFound(({ suggestions }) => ({ suggestions, ...next }));
    };
    async function find() {
      const appraisal = await appraiseNote(ws, noteId);
      if (signal.aborted) return;
      if (appraisal.subject.counts.size === 0) return show({ stage: 'empty' });
      show({ stage: 'asking', suggestions: plausible(onDevice(appraisal)) });
      const blended = await withModel(ws, appraisal, body =>
        call(suggestForNote, { body, signal }),
      );
      show({ stage: 'blended', suggestions: plausible(blended) });
    }
    find().catch((error: unknown) => show({ stage: 'device', error }));
    return () => controller.abort();
  }, [call, noteId, round, ws]);

  return { ...found, askAgain: () => setRound(round + 1) };
}
