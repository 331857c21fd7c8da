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
  return (
    <Progress
      label={
        tally ? t('transfer.progress', { ...tally }) : t('transfer.counting')
      }
      value={tally && tally.done / tally.total}
      onCancel={onCancel}
    />
  );
}
