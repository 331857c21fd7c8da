import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { closeOtherSessions } from '../../../contract/account';
import { serverName } from '../../api/serverAddress';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAccount, useAccountKeeper } from '../../context/AccountContext';
import { useOverlay } from '../../context/OverlayContext';
import { goTo } from '../../navigation/go';
import ProRow from '../pro/ProRow';
import { sellerOf } from '../pro/proWords';
import { spoken } from '../../utils/spoken';
import Point from './Point';

const signIn = () => goTo('SignIn');

export default function AccountScreen() {
  const { t } = useTranslation();
  const { account, connection, lapsed, pro, billing } = useAccount();
  const { signOut, eraseAccount } = useAccountKeeper().actions;
  const { attempt, confirm, toast } = useOverlay();

  // Pro may have been bought on another device. Without an answer, the last one stands.
  useEffect(() => void billing.getStatus().catch(() => {}), [billing]);

  if (!account || !connection) {
    return (
      <Screen title={t('account.title')} scroll={false}>
        <EmptyState
          icon="circle-user"
          title={t('account.signedOut')}
          message={t('account.why')}
        >
          <Button label={t('account.signIn.title')} onPress={signIn} />
        </EmptyState>
      </Screen>
    );
  }

  const signOutOthers = async () => {
    await connection.call(closeOtherSessions, {});
    toast(t('account.signedOutOthers'));
  };

  const erase = async () => {
    const seller = pro.term !== 'ends' && sellerOf(pro);
    const warnings = [
      t('account.erase.message', { email: account.email }),
      seller &&
        t('account.erase.stillBilled', { shop: t(`pro.shop.${seller}`) }),
    ];
    const sure = await confirm({
      title: t('account.erase.question'),
      message: warnings.filter(Boolean).join('\n\n'),
      confirm: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    await eraseAccount();
    toast(t('account.erase.done'));
  };

  return (
    <Screen title={t('account.title')}>
      {lapsed && (
        <Banner
          kind="warning"
          message={t('account.lapsed')}
          action={{ label: t('account.reconnect'), onPress: signIn }}
        />
      )}
      <Section padded>
        <Point
          icon="circle-user"
          title={account.email}
          text={t('account.on', { server: serverName(connection.server) })}
        />
      </Section>
      <Section>
        <ProRow />
        <Row
          icon="log-out"
          title={t('account.signOut')}
          aria-label={spoken(t('account.signOut'), t('account.signOutDetail'))}
          detail={t('account.signOutDetail')}
          onPress={() => attempt(signOut)}
        />
        <Row
          icon="smartphone"
          title={t('account.signOutOthers')}
          aria-label={spoken(
            t('account.signOutOthers'),
            t('account.signOutOthersDetail'),
          )}
          detail={t('account.signOutOthersDetail')}
          onPress={() => attempt(signOutOthers)}
        />
      </Section>
      <Section>
        <Row
          danger
          icon="trash-2"
          title={t('account.erase.title')}
          onPress={() => attempt(erase)}
        />
      </Section>
    </Screen>
  );
}
