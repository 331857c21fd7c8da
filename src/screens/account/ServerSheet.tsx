import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useAccount, useAccountKeeper } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { explain } from '../../locales/explain';
import { space } from '../../theme/tokens';

export default function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { ownServer, account } = useAccount();
  const { defaultServer } = useAdapters().account;
  const [typed, setTyped] = useState(ownServer ?? '');
  const choice = useMutation({
    mutationFn: useAccountKeeper().actions.chooseServer,
    onSuccess: onClose,
  });
  const submit = () => choice.mutate(typed);

  return (
    <Sheet
      visible
      icon="server"
      title={t('account.server.title')}
      onClose={onClose}
      footer={
        <>
          {ownServer && defaultServer ? (
            <Button
              kind="quiet"
              label={t('account.server.useDefault')}
              onPress={() => choice.mutate(null)}
            />
          ) : null}
          <Button
            label={t('account.server.use')}
            busy={choice.isPending}
            onPress={submit}
            style={styles.main}
          />
        </>
      }
    >
      <View style={styles.form}>
        <Text color="muted">{t('account.server.intro')}</Text>
        <Field
          label={t('account.server.address')}
          placeholder={t('account.server.example')}
          hint={account ? t('account.server.signsOut') : undefined}
          error={choice.error && explain(choice.error)}
          defaultValue={ownServer ?? ''}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  main: { flexGrow: 1 },
});
