import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { auditCounts } from '../../store/audit';

/** Counting reads every note. In a larger workspace that is too much to do after each save. */
const MOST_FOR_A_BADGE = 2000;

export const useAuditCounts = (enabled = true) =>
  useStoreQuery(['audit'], auditCounts, { enabled }).data;

/** How much there is to mend, for the sidebar. */
export function useAuditBadge(): number | undefined {
  const wanted = useWorkspaceDetails().noteCount <= MOST_FOR_A_BADGE;
  const counts = useAuditCounts(wanted);
  return wanted && counts
    ? Object.values(counts).reduce((sum, count) => sum + count)
    : undefined;
}
