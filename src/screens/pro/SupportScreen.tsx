import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MESSAGE_LIMIT,
  SUBJECT_LIMIT,
  supportMessage,
  writeToSupport,
  type SupportMessage,
} from '../../../contract/support';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { explain } from '../../locales/explain';
import { goBack, goTo } from '../../navigation/go';
import OfflineNotice from '../account/OfflineNotice';
import { BLANK, useSupportDraft } from './useSupportDraft';

export default function SupportScreen() {
  const { t } = useTranslation();
  const { account, connection, lapsed, pro } = useAccount();
  const [draft, setDraft] = useSupportDraft();
  const [tried, setTried] = useState(false);
  const sending = useMutation({
    mutationFn: async (body: SupportMessage) =>
      connection?.call(writeToSupport, { body }),
    onSuccess: () => setDraft(BLANK),
  });
  const title = t('pro.support.title');
  const email = account?.email;
  const signedIn = connection !== null && !lapsed;

  if (!draft) return null;
  if (sending.data) {
    return (
      <Screen title={title} scroll={false}>
        <EmptyState
          icon="circle-check"
          title={t(
            `pro.support.${sending.data.priority ? 'sentWithPriority' : 'sent'}`,
          )}
          message={t('pro.support.sentDetail', { email })}
        >
          <Button kind="tonal" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const checked = supportMessage.safeParse(draft);
  const faultIn = (field: keyof SupportMessage) =>
    tried
      ? checked.error?.issues.find(({ path }) => path[0] === field)?.code
      : undefined;
  const messageFault = faultIn('message');

  function send() {
    setTried(true);
    if (!checked.data) return;
    if (signedIn) sending.mutate(checked.data);
    else goTo('SignIn');
  }

  return (
    <Screen title={title}>
      <Banner
        icon="life-buoy"
        message={t(`pro.support.${pro.proActive ? 'first' : 'inTurn'}`)}
        action={
          pro.proActive
            ? undefined
            : { label: t('pro.learnMore'), onPress: () => goTo('Paywall') }
        }
      />
      <Field
        label={t('pro.support.subject')}
        error={faultIn('subject') && t('pro.support.noSubject')}
        value={draft.subject}
        maxLength={SUBJECT_LIMIT}
        readOnly={sending.isPending}
        onChangeText={subject => setDraft({ ...draft, subject })}
      />
      <Field
        multiline
        numberOfLines={9}
        label={t('pro.support.message')}
        placeholder={t('pro.support.example')}
        hint={email && t('pro.support.replyTo', { email })}
        error={
          messageFault === 'too_big'
            ? t('pro.support.tooLong', { limit: MESSAGE_LIMIT })
            : messageFault && t('pro.support.noMessage')
        }
        value={draft.message}
        readOnly={sending.isPending}
        onChangeText={message => setDraft({ ...draft, message })}
      />
      <OfflineNotice />
      {sending.error && (
        <Banner
          kind="error"
          message={t('pro.support.draftKept', {
            failure: explain(sending.error),
          })}
        />
      )}
      <Button
        icon="send"
        label={t(`pro.support.${signedIn ? 'send' : 'signInToSend'}`)}
        busy={sending.isPending}
        onPress={send}
      />
    </Screen>
  );
}
