import { useTranslation } from 'react-i18next';
import { listRemoteWorkspaces } from '../../../contract/workspaces';
import { useOverlay } from '../../context/OverlayContext';
import { useSync, useSyncStatus } from '../../context/SyncContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { readLink } from '../../store/sync/links';
import { countUnsent } from '../../store/sync/queue';
import type { Workspace } from '../../store/types';
import { inWorkspace } from '../../store/workspaces';
import { shortened } from '../../utils/shortened';
import { useWorkspaceExport } from '../transfer/useWorkspaceExport';
import { placeName } from './places';
import { useAskAgain, useServerCall } from './queries';

/** Gives the way to remove a workspace, after a warning of whatever exists nowhere else. */
export function useRemoval(workspace: Workspace) {
  const { t } = useTranslation();
  const { choose, toast } = useOverlay();
  const sync = useSync();
  const status = useSyncStatus(workspace.id);
  const current = useWorkspace();
  const exportCurrent = useWorkspaceExport();
  const call = useServerCall();
  const askAgain = useAskAgain();
  const ws = inWorkspace(current.store, workspace);
  const name = shortened(workspace.name);

  async function lossFrom(fromAccount: boolean) {
    await ws.store.flush();
    if (!status) {
      const count = workspace.noteCount + workspace.trashCount;
      return count > 0 ? t('workspaces.remove.onlyHere', { count }) : null;
    }
    // The status may be a minute old, and another device's edits may be on the server alone by now.
    const { workspaces } = fromAccount
      ? await call(listRemoteWorkspaces, {})
      : { workspaces: [] };
    const { remoteId } = await readLink(ws.store, ws);
    const remote = workspaces.find(({ id }) => id === remoteId);
    const count = (await countUnsent(ws)) + (remote?.waiting ?? 0);
    const adrift = status.trouble ?? remote?.trouble ?? remote?.vanished;
    return [
      count > 0 && t('workspaces.remove.unsynced', { count }),
      adrift && t('workspaces.remove.adrift'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return async (fromAccount: boolean) => {
    const loss = await lossFrom(fromAccount);
    const effect =
      status &&
      t(`workspaces.remove.${fromAccount ? 'fromAccount' : 'fromDevice'}`, {
        place: placeName(workspace),
      });
    const answer = await choose({
      title: t('workspaces.remove.title', { name }),
      message:
        [loss, effect].filter(Boolean).join('\n\n') ||
        t('workspaces.remove.empty'),
      answers: [
        ...(loss && workspace.id === current.id
          ? [{ label: t('workspaces.remove.exportFirst'), value: 'export' }]
          : []),
        { label: t('common.remove'), value: 'remove', danger: true },
      ],
    });
    if (answer === 'export') exportCurrent();
    if (answer !== 'remove') return;
    await sync.remove(ws, { fromAccount });
    toast(t('workspaces.remove.done', { name }));
    await askAgain();
  };
}
