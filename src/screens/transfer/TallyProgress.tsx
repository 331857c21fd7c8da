import { useTranslation } from 'react-i18next';
import Progress from '../../components/Progress';
import type { Tally } from '../../store/transfer/report';

interface Props {
  /** Absent until the files have been counted. */
  tally?: Tally;
  onCancel: () => void;
}

export default function TallyProgress({ tally, onCancel }: Props) {
  const { t } = useTranslation();
  if (!tally?.total)
    return <Progress label={t('transfer.counting')} onCancel={onCancel} />;
  return (
    <Progress
      label={t('transfer.progress', { ...tally })}
      value={tally.done / tally.total}
      onCancel={onCancel}
    />
  );
}
