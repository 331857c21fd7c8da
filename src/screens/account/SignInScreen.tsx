import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import OfflineNotice from './OfflineNotice';

export default function SignInScreen() {
  const { t } = useTranslation();
  const wide = useSize() !== 'phone';
  const [typed, setTyped] = useState(useAccount().account?.email ?? '');
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Screen title={t('account.signIn.title')}>
      <View style={[styles.form, wide && styles.lowered]}>
        <OfflineNotice />
        {sentTo ? (
          <CodeStep email={sentTo} onOtherEmail={() => setSentTo(null)} />
        ) : (
          <EmailStep typed={typed} onType={setTyped} onSent={setSentTo} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.md },
  lowered: { marginTop: 96 },
});
