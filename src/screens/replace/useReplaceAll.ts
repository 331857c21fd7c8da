import { useState } from 'react';
import { useOverlay } from '../../context/OverlayContext';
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
  const { toast } = useOverlay().shown;
  const [running, setRunning] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function start(
    search: TextSearch,
    replacement: string,
    choices: Choices,
  ) {
    // Notes are quickest to write in the order they were taken.
    const notes = [...choices.notes].sort((a, b) => a.key - b.key);
    const chosen = new Map(notes.map(note => [note.id, note]));
    setRunning(true);
    const done = await act(ws =>
      replaceEverywhere(
        ws,
        search,
        replacement,
        [...chosen.keys()],
        (id, nth) => choices.isTicked(chosen.get(id)!, nth),
      ),
    );
    setRunning(false);
    if (!done) return;
    // The Undo of an earlier change would be taken for this one's.
    toast.set(null);
    choices.tickLinks(false);
    setOutcome({
      matches: done.count,
      notes: done.notes.length,
      undo: done.undo,
    });
  }

  async function undo() {
    setRunning(true);
    await act(async () => {
      await outcome?.undo();
      setOutcome(null);
    });
    setRunning(false);
  }

  return { running, outcome, start, undo, dismiss: () => setOutcome(null) };
}
