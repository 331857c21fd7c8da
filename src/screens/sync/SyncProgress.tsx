import { useTranslation } from 'react-i18next';
import Progress from '../../components/Progress';

interface Props {
  done: number;
  total: number;
}

export default function SyncProgress({ done, total }: Props) {
  const { t } = useTranslation();
  return (
    <Progress
      label={t('sync.state.progress', { done, total })}
      value={done / total}
    />
  );
}
