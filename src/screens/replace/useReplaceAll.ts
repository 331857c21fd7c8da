import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { replaceEverywhere, type TextSearch } from '../../store/replace';
import type { Undoable } from '../../store/types';
import type { Choices } from './useChoices';

interface Outcome extends Undoable {
  matches: number;
  notes: number;
}

export function useReplaceAll() {
  const act = useAction();
  const [running, setRunning] = useState<{
    share: number;
    cancel?: () => void;
  } | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function start(
    search: TextSearch,
    replacement: string,
    choices: Choices,
  ) {
    const stop = new AbortController();
    // Once all is read, the one transaction that writes it can't be stopped.
    const onProgress = (share: number) =>
      setRunning({ share, cancel: share < 1 ? () => stop.abort() : undefined });
    const chosen = new Map(choices.notes.map(note => [note.id, note]));
    onProgress(0);
    const done = await act(ws =>
      replaceEverywhere(ws, search, replacement, [...chosen.keys()], {
        isTicked: (id, nth) => choices.isTicked(chosen.get(id)!, nth),
        signal: stop.signal,
        onProgress,
      }),
    );
    setRunning(null);
    if (!done) return;
    choices.tickLinks(false);
    setOutcome({
      matches: done.count,
      notes: done.notes.length,
      undo: done.undo,
    });
  }

  async function undo() {
    setRunning({ share: 1 });
    await act(async () => {
      await outcome?.undo();
      setOutcome(null);
    });
    setRunning(null);
  }

  return { running, outcome, start, undo, dismiss: () => setOutcome(null) };
}
