import { listFolders } from '../store/folders';
import { tagCounts } from '../store/tags';
import { useStoreQuery } from './useStoreQuery';

/** In the order of the tree. */
export const useFolders = () => useStoreQuery(['folders'], listFolders);

/** The most used first. */
export const useTags = () =>
  useStoreQuery(['tags'], async ws =>
    (await tagCounts(ws)).sort((a, b) => b.noteCount - a.noteCount),
  );
