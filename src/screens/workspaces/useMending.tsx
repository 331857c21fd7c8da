import { useEffect, useEffectEvent } from 'react';
import { useOverlay } from '../../context/OverlayContext';
import { useSyncStatus } from '../../context/SyncContext';
import { pilot } from '../../navigation/go';
import type { Workspace } from '../../store/types';
import { useReconnect } from './connect/useReconnect';
import MoveSheet from './MoveSheet';
import { useConnections } from './queries';

/** Offers the way out for a workspace that has lost its remote: reconnecting it, or choosing a folder anew. */
export function useMending(workspace?: Workspace) {
  const { present } = useOverlay();
  const { reconnect } = useReconnect();
  const status = useSyncStatus(workspace?.id ?? '');
  const { data, isLoading } = useConnections();

  const offer = useEffectEvent(() => {
    if (!workspace) return;
    pilot.setParams({ mend: undefined });
    const connection = data?.connections.find(
      ({ id }) => id === status?.connectionId,
    );
    if (connection && status?.trouble === 'reconnect') reconnect(connection);
    else present(close => <MoveSheet workspace={workspace} onClose={close} />);
  });
  useEffect(() => {
    if (!isLoading) offer();
  }, [isLoading, workspace?.id]);
}
