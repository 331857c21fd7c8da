import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { makeRemoteFolder } from '../../../../contract/connections';
import { useOverlay } from '../../../context/OverlayContext';
import { useSync } from '../../../context/SyncContext';
import { useStore, useWorkspaces } from '../../../context/WorkspaceContext';
import { goTo } from '../../../navigation/go';
import type { Routes } from '../../../navigation/routes';
import { inWorkspace } from '../../../store/workspaces';
import { shortened } from '../../../utils/shortened';
import { useServerCall } from '../queries';
import { useWorkspaceActions } from '../useWorkspaceActions';

/** Puts a new workspace, or the one that is being moved, in a folder of a drive or share. */
export function usePlacing({
  connectionId = '',
  name: typed,
  moves,
}: Partial<Routes['RemoteFolder']> = {}) {
  const { t } = useTranslation();
  const { toast } = useOverlay();
  const sync = useSync();
  const store = useStore();
  const call = useServerCall();
  const { open } = useWorkspaceActions();
  const moved = useWorkspaces().find(({ id }) => id === moves);
  const name = moved?.name ?? typed ?? t('library.welcome.suggestedName');

  const makeFolder = (path: string) =>
    call(makeRemoteFolder, { params: { id: connectionId }, body: { path } });

  const placing = useMutation({
    async mutationFn({ folder, make }: { folder: string; make?: boolean }) {
      if (make) await makeFolder(folder);
      if (!moved)
        return open(await sync.create(name, { connectionId, folder }));
      await sync.link(inWorkspace(store, moved), { connectionId, folder });
      toast(t('workspaces.move.done', { name: shortened(name) }));
      goTo('Workspaces');
    },
  });
  return { name, makeFolder, placing };
}
