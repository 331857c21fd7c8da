import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { goTo } from '../../navigation/go';
import LinkRow from '../account/LinkRow';
import { termInWords } from './proWords';

export default function ProRow() {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="sparkles"
      title={t('pro.title')}
      detail={termInWords(useAccount().pro)}
      onPress={() => goTo('Paywall')}
    />
  );
}
