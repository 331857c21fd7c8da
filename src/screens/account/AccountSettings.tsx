import { useTranslation } from 'react-i18next';
import { serverName } from '../../api/serverAddress';
import Section from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { goTo } from '../../navigation/go';
import ProRow from '../pro/ProRow';
import LinkRow from './LinkRow';
import { useServerSheet } from './useServerSheet';

/** The part of Settings that concerns the server. */
export default function AccountSettings() {
  const { t } = useTranslation();
  const { account, lapsed, server } = useAccount();
  const chooseServer = useServerSheet();
  return (
    <Section title={t('account.section')}>
      {account ? (
        <LinkRow
          icon={lapsed ? 'triangle-alert' : 'circle-user'}
          title={t('account.title')}
          detail={lapsed ? t('account.lapsed') : account.email}
          onPress={() => goTo('Account')}
        />
      ) : (
        <LinkRow
          icon="log-in"
          title={t('account.signIn.title')}
          detail={t('account.why')}
          onPress={() => goTo('SignIn')}
        />
      )}
      <ProRow />
      <LinkRow
        icon="life-buoy"
        title={t('pro.support.title')}
        detail={t('pro.support.detail')}
        onPress={() => goTo('Support')}
      />
      <LinkRow
        icon="shield-check"
        title={t('account.privacy.title')}
        detail={t('account.privacy.detail')}
        onPress={() => goTo('Privacy')}
      />
      <LinkRow
        icon="server"
        title={t('account.server.title')}
        detail={server ? serverName(server) : t('account.server.none')}
        onPress={chooseServer}
      />
    </Section>
  );
}
