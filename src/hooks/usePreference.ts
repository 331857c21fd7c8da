import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useOverlay } from '../context/OverlayContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { readPreference, writePreference } from '../store/preferences';
import { storeKey, useStoreQuery } from './useStoreQuery';

/** Like `useState`, but remembered for this workspace. The third value says that it has been read. */
export function usePreference<Value>(name: string, fallback: Value) {
  const ws = useWorkspace();
  const client = useQueryClient();
  const { attempt } = useOverlay();
  const { data, isPending } = useStoreQuery(
    ['preference', name],
    () => readPreference<Value>(ws, name),
    { staleAfter: () => false },
  );
  const set = useCallback(
    (value: Value) => {
      client.setQueryData(storeKey(ws, ['preference', name]), value);
      attempt(() => writePreference(ws, name, value));
    },
    [attempt, client, name, ws],
  );
  return [data ?? fallback, set, !isPending] as const;
}
