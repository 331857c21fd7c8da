import { useStoreQuery } from '../../hooks/useStoreQuery';
import { listConflicts } from '../../store/sync/conflicts';

export const useConflicts = () =>
  useStoreQuery(['conflicts'], listConflicts, {
    staleAfter: ({ namesChanged }) => Boolean(namesChanged),
  }).data;
