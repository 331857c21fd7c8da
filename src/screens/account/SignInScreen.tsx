import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import FormColumn from '../workspaces/FormColumn';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import OfflineNotice from './OfflineNotice';

export default function SignInScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(useAccount().account?.email ?? '');
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Screen title={t('account.signIn.title')}>
      <FormColumn>
        <OfflineNotice />
        {sentTo ? (
          <CodeStep email={sentTo} onOtherEmail={() => setSentTo(null)} />
        ) : (
          <EmailStep typed={typed} onType={setTyped} onSent={setSentTo} />
        )}
      </FormColumn>
    </Screen>
  );
}
