import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { openSyncKeeper, type SyncKeeper } from '../sync/keeper';
import type { SyncStatus } from '../sync/types';
import { useAccount } from './AccountContext';
import { useAdapters } from './AdaptersContext';
import { requiredContext } from './required';
import { useStore } from './WorkspaceContext';

const [SyncContext, useKeeper] = requiredContext<SyncKeeper>('Sync');

export const useSync = () => useKeeper().actions;

/** Null for an on-device workspace. */
export function useSyncStatus(workspaceId: string): SyncStatus | null {
  const { statuses } = useKeeper();
  return useSyncExternalStore(
    statuses.subscribe,
    () => statuses.get()[workspaceId] ?? null,
  );
}

export function SyncProvider({ children }: { children: ReactNode }) {
  const store = useStore();
  const { transfers } = useAdapters();
  const { connection, lapsed } = useAccount();
  const online = useOnline();
  const [keeper, setKeeper] = useState<SyncKeeper | null>(null);

  const surroundings = useEffectEvent(() => ({ connection, lapsed, online }));
  useEffect(() => {
    const opened = openSyncKeeper(store, transfers, surroundings());
    setKeeper(opened);
    // Also on leaving: a phone soon suspends the app, and the last edit should be on its way by then.
    const listening = AppState.addEventListener('change', status => {
      if (status !== 'inactive') void store.flush().then(() => opened.wake());
    });
    return () => {
      listening.remove();
      void opened.close();
    };
  }, [store, transfers]);

  const wake = useEffectEvent(() => keeper?.wake(surroundings()));
  useEffect(() => wake(), [connection, lapsed, online]);

  return keeper && <SyncContext value={keeper}>{children}</SyncContext>;
}
