import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import type { AuditList } from '../../store/audit';

export default function AllClear({ list }: { list: AuditList }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="circle-check"
      title={t(`tools.audit.${list}.clear`)}
      message={t('tools.audit.nothingToMend')}
    />
  );
}
