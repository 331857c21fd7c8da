import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import { useStore, useWorkspaceIfAny } from '../../context/WorkspaceContext';
import { goTo } from '../../navigation/go';
import type { Workspace } from '../../store/types';
import { changeWorkspace, inWorkspace } from '../../store/workspaces';

export function useWorkspaceActions() {
  const { t } = useTranslation();
  const { prompt } = useOverlay();
  const { change } = useSettings();
  const store = useStore();
  const current = useWorkspaceIfAny();

  return {
    open: async ({ id }: Pick<Workspace, 'id'>) => {
      await store.flush();
      // Another workspace starts at its Library by itself.
      if (id === current?.id) goTo('Library');
      change({ workspaceId: id });
    },

    rename: (workspace: Workspace) =>
      prompt({
        title: t('workspaces.rename'),
        label: t('library.welcome.name'),
        confirm: t('common.rename'),
        initial: workspace.name,
        submit: name =>
          changeWorkspace(inWorkspace(store, workspace), { name }),
      }),
  };
}
