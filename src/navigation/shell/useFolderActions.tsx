import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import FolderPicker from '../../components/FolderPicker';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAction } from '../../hooks/useAction';
import {
  addFolder,
  moveFolder,
  renameFolder,
  trashFolder,
} from '../../store/folders';
import type { Folder } from '../../store/types';

export function useNewFolder() {
  const { t } = useTranslation();
  const { prompt } = useOverlay();
  const ws = useWorkspace();
  return useCallback(
    (parentId: string | null) =>
      prompt({
        title: t('library.folder.new'),
        label: t('library.folder.name'),
        confirm: t('common.create'),
        submit: name => addFolder(ws, name, parentId),
      }),
    [prompt, t, ws],
  );
}

/** Gives the items of a folder's menu. `onAdded` runs after a folder is made inside it. */
export function useFolderActions() {
  const { t } = useTranslation();
  const { prompt, confirm, present } = useOverlay();
  const ws = useWorkspace();
  const act = useAction();
  const newFolder = useNewFolder();

  return (folder: Folder, onAdded: () => void): MenuItem[] => [
    {
      icon: 'folder-plus',
      label: t('library.folder.newInside'),
      run: async () => (await newFolder(folder.id)) && onAdded(),
    },
    {
      icon: 'pencil',
      label: t('library.folder.rename'),
      run: () =>
        prompt({
          title: t('library.folder.rename'),
          label: t('library.folder.name'),
          confirm: t('common.rename'),
          initial: folder.name,
          submit: name => renameFolder(ws, folder.id, name),
        }),
    },
    {
      icon: 'folder-input',
      label: t('library.folder.move'),
      run: () =>
        present(close => (
          <FolderPicker
            title={t('library.folder.move')}
            rootLabel={t('library.folder.top')}
            current={folder.parentId}
            except={folder}
            onClose={close}
            onPick={parentId =>
              void act(
                () => moveFolder(ws, folder.id, parentId),
                t('library.folder.moved'),
              )
            }
          />
        )),
    },
    {
      icon: 'trash-2',
      label: t('library.folder.delete'),
      danger: true,
      divided: true,
      run: async () => {
        const { name, noteCount: count } = folder;
        const sure =
          count === 0 ||
          (await confirm({
            title: t('library.folder.deleteTitle', { name }),
            message: t('library.folder.deleteMessage', { count }),
            confirm: t('common.delete'),
            danger: true,
          }));
        if (!sure) return;
        await act(
          () => trashFolder(ws, folder.id),
          t('library.folder.deleted'),
        );
      },
    },
  ];
}
