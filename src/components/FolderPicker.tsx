import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useFolders } from '../hooks/useLibrary';
import { nameKey } from '../notes/names';
import { addFolder } from '../store/folders';
import type { Folder } from '../store/types';
import { space } from '../theme/tokens';
import PickSheet, { type PickOption } from './PickSheet';

interface Props {
  title: string;
  /** What picking no folder is called here. */
  rootLabel: string;
  current?: string | null;
  /** Leaves out this folder and all that is inside it. */
  except?: Folder;
  canCreate?: boolean;
  onPick: (folderId: string | null) => void;
  onClose: () => void;
}

export default function FolderPicker({
  rootLabel,
  current,
  except,
  canCreate,
  onPick,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const act = useAction();
  const folders = useFolders().data ?? [];
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const wanted = nameKey(name);

  const options = folders
    .filter(({ path }) => !except || !`${path}/`.startsWith(`${except.path}/`))
    .filter(({ path }) => nameKey(path).includes(wanted))
    .map((folder): PickOption => ({
      title: name ? folder.path : folder.name,
      icon: 'folder',
      trailing: folder.noteCount.toLocaleString(),
      selected: folder.id === current,
      style: !name && {
        paddingStart: space.md * Math.min(folder.depth + 1, 8),
      },
      pick: () => onPick(folder.id),
    }));
  if (!name) {
    options.unshift({
      title: rootLabel,
      icon: 'files',
      selected: current === null,
      pick: () => onPick(null),
    });
  } else if (canCreate && !folders.some(f => nameKey(f.path) === wanted)) {
    options.push({
      title: t('library.folder.make', { name }),
      icon: 'folder-plus',
      pick: () =>
        void act(async ws => onPick((await addFolder(ws, name, null)).id)),
    });
  }

  return (
    <PickSheet
      {...sheet}
      searchLabel={t(`library.folder.${canCreate ? 'findOrMake' : 'find'}`)}
      hint={t('library.folder.notFound')}
      typed={typed}
      onType={setTyped}
      options={options}
    />
  );
}
