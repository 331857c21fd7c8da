import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useFilter } from '../../context/FilterContext';
import { useShown } from '../../context/ShownContext';

/** The ids of the selected notes, or null while none are being selected. Another filter or Back ends it. */
export function useSelection() {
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

  return { selection, setSelection, toggle };
}
