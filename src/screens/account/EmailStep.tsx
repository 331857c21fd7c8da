import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { emailAddress } from '../../../contract/account';
import { serverName } from '../../api/serverAddress';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { useAccount, useAccountKeeper } from '../../context/AccountContext';
import { explain } from '../../locales/explain';
import { Refusal } from '../../utils/refusal';
import Intro from './Intro';
import { useServerSheet } from './useServerSheet';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onSent: (email: string) => void;
}

export default function EmailStep({ typed, onType, onSent }: Props) {
  const { t } = useTranslation();
  const { server } = useAccount();
  const { mailCode } = useAccountKeeper().actions;
  const chooseServer = useServerSheet();
  const sending = useMutation({
    async mutationFn() {
      const { data: email } = emailAddress.safeParse(typed);
      if (!email) throw new Refusal('account.signIn.notAnEmail');
      await mailCode(email);
      onSent(email);
    },
  });
  const send = () => sending.isPending || sending.mutate();

  return (
    <>
      <Intro
        icon="key-round"
        heading={t('account.signIn.heading')}
        text={t('account.signIn.intro')}
      />
      <Field
        autoFocus
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailExample')}
        error={sending.error && explain(sending.error)}
        value={typed}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={text => {
          if (sending.isError) sending.reset();
          onType(text);
        }}
        onSubmitEditing={send}
      />
      <Button
        label={t('account.signIn.send')}
        busy={sending.isPending}
        onPress={send}
      />
      <Button
        kind={server ? 'text' : 'tonal'}
        icon="server"
        label={
          server
            ? t('account.signIn.server', { server: serverName(server) })
            : t('account.server.choose')
        }
        onPress={chooseServer}
      />
    </>
  );
}
