import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useSync, useSyncStatus } from '../../context/SyncContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { countUnsent } from '../../store/sync/queue';
import type { Workspace } from '../../store/types';
import { inWorkspace } from '../../store/workspaces';
import { useWorkspaceExport } from '../transfer/useWorkspaceExport';
import { placeName } from './places';
import { useAskAgain } from './queries';

/** Gives the way to remove a workspace, after a warning of whatever exists nowhere else. */
export function useRemoval(workspace: Workspace) {
  const { t } = useTranslation();
  const { choose, toast } = useOverlay();
  const sync = useSync();
  const status = useSyncStatus(workspace.id);
  const current = useWorkspace();
  const exportCurrent = useWorkspaceExport();
  const askAgain = useAskAgain();
  const ws = inWorkspace(current.store, workspace);
  const { name } = workspace;

  async function lossFrom(fromAccount: boolean) {
    await ws.store.flush();
    if (!status) {
      const count = workspace.noteCount + workspace.trashCount;
      return count > 0 ? t('workspaces.remove.onlyHere', { count }) : null;
    }
    if (status.trouble === 'removed' || status.trouble === 'folderGone') {
      return t('workspaces.remove.adrift');
    }
    // Counted anew, since the status says nothing until the first pass has ended.
    const onServer = fromAccount ? status.waiting - status.unsent : 0;
    const count = (await countUnsent(ws)) + onServer;
    return count > 0 ? t('workspaces.remove.unsynced', { count }) : null;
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
