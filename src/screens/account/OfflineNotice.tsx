import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useOnline } from '../../hooks/useOnline';

export default function OfflineNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner kind="warning" icon="wifi-off" message={t('account.offline')} />
  );
}
