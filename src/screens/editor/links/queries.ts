import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { countBacklinks } from '../../../store/backlinks';
import type { StoreChange } from '../../../store/types';

/** What other notes say about a note does not change as that note is typed into. */
export const whenOthersChange = (noteId: string) => ({
  staleAfter: ({ subject, typed, noteIds }: StoreChange) =>
    subject === 'notes' && !(typed && noteIds.includes(noteId)),
});

export const whenLinksChange = {
  staleAfter: ({ subject, wordsOnly }: StoreChange) =>
    (subject === 'notes' || subject === 'folders') && !wordsOnly,
};

export const useBacklinkCount = (noteId: string) =>
  useStoreQuery(
    ['backlinkCount', noteId],
    ws => countBacklinks(ws, noteId),
    whenLinksChange,
  ).data;
