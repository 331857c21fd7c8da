import { useMemo } from 'react';
import { useFolders } from '../../hooks/useLibrary';
import { usePreference } from '../../hooks/usePreference';

const none: readonly string[] = [];

/** The folders that show in the tree: those at the top, and those whose every parent is expanded. */
export function useFolderTree() {
  const { data: folders } = useFolders();
  const [open, setOpen] = usePreference('folders.expanded', none);

  const branches = useMemo(() => {
    const parents = new Set(folders?.map(folder => folder.parentId));
    const showing = new Set<string | null>([null]);
    return folders?.flatMap(folder => {
      if (!showing.has(folder.parentId)) return [];
      const expanded = parents.has(folder.id)
        ? open.includes(folder.id)
        : undefined;
      if (expanded) showing.add(folder.id);
      return { folder, expanded };
    });
  }, [folders, open]);

  const expand = (id: string, expanded: boolean) =>
    setOpen([...open.filter(each => each !== id), ...(expanded ? [id] : [])]);

  return { branches, expand };
}
