import { afterRefiling } from '../../hooks/useLibrary';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { auditCounts } from '../../store/audit';

export const useAuditCounts = () =>
  useStoreQuery(['audit'], auditCounts, afterRefiling).data;

/** How much there is to mend, for the sidebar. */
export function useAuditBadge(): number | undefined {
  const counts = useAuditCounts();
  return counts && Object.values(counts).reduce((sum, count) => sum + count);
}
