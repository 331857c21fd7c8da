import { useTranslation } from 'react-i18next';
import type { RemoteConnection } from '../../../../contract/connections';
import { useOverlay } from '../../../context/OverlayContext';
import { useSync } from '../../../context/SyncContext';
import { useStore, useWorkspaces } from '../../../context/WorkspaceContext';
import { inWorkspace } from '../../../store/workspaces';
import { remoteName } from '../places';
import ReconnectSheet from './ReconnectSheet';

export function useReconnect() {
  const { t } = useTranslation();
  const { present, toast } = useOverlay();
  const sync = useSync();
  const store = useStore();
  const synced = useWorkspaces().filter(({ kind }) => kind !== 'local');

  /** How it went shows on each workspace's card. */
  const syncAll = () =>
    Promise.allSettled(
      synced.map(each => sync.syncNow(inWorkspace(store, each))),
    );

  const reconnect = (connection: RemoteConnection, then?: () => void) =>
    present(close => (
      <ReconnectSheet
        connection={connection}
        onClose={close}
        onConnected={mended => {
          close();
          toast(
            t('workspaces.connections.connected', { name: remoteName(mended) }),
          );
          void syncAll();
          then?.();
        }}
      />
    ));

  return { reconnect, syncAll };
}
