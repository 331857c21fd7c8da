import { listFolders } from '../store/folders';
import { tagCounts } from '../store/tags';
import type { StoreChange } from '../store/types';
import { useStoreQuery } from './useStoreQuery';

/** Most saves change nothing that the sidebar lists or counts. */
export const afterRefiling = {
  staleAfter: ({ subject, wordsOnly }: StoreChange) =>
    subject === 'folders' || (subject === 'notes' && !wordsOnly),
};

/** In the order of the tree. */
export const useFolders = () =>
  useStoreQuery(['folders'], listFolders, afterRefiling);

/** The most used first. */
export const useTags = () =>
  useStoreQuery(
    ['tags'],
    async ws => (await tagCounts(ws)).sort((a, b) => b.noteCount - a.noteCount),
    afterRefiling,
  );
