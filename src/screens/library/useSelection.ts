import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { useFilter } from '../../context/FilterContext';
import { useShown } from '../../context/ShownContext';

/** The ids of the selected notes, or null while none are being selected. Another filter, Back or Escape ends it. */
export function useSelection(listed: readonly { id: string }[] = []) {
  const { filter } = useFilter();
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const takesBack = useShown() && selection !== null;

  useEffect(() => setSelection(null), [filter]);
  useEffect(() => {
    if (!takesBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection(null);
      return true;
    });
    return () => back.remove();
  }, [takesBack]);

  const toggle = useCallback(
    ({ id }: { id: string }) =>
      setSelection(before => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );

  // Read through a ref, so that a change to one note does not draw every card again.
  const notes = useRef(listed);
  useEffect(() => {
    notes.current = listed;
  });
  /** Adds every note from the last one chosen to this one. */
  const extend = useCallback(
    ({ id }: { id: string }) =>
      setSelection(before => {
        const chosen = [...(before ?? [])];
        const ids = notes.current.map(note => note.id);
        const to = ids.indexOf(id);
        const last = ids.indexOf(chosen.at(-1) ?? id);
        const from = last < 0 ? to : last;
        const between = ids.slice(Math.min(from, to), Math.max(from, to) + 1);
        return new Set(chosen.concat(between));
      }),
    [],
  );

  return { selection, setSelection, toggle, extend };
}
