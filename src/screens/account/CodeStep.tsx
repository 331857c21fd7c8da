import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  signInCode,
} from '../../../contract/account';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { useAccountKeeper } from '../../context/AccountContext';
import { useOverlay } from '../../context/OverlayContext';
import { explain } from '../../locales/explain';
import { goBack } from '../../navigation/go';
import { scalable } from '../../theme/scalable';
import { fonts } from '../../theme/tokens';
import { Refusal } from '../../utils/refusal';
import Intro from './Intro';

interface Props {
  email: string;
  onOtherEmail: () => void;
}

export default function CodeStep({ email, onOtherEmail }: Props) {
  const { t } = useTranslation();
  const { mailCode, signIn } = useAccountKeeper().actions;
  const { toast, fail } = useOverlay();
  const [typed, setTyped] = useState('');

  const entering = useMutation({
    async mutationFn(text: string) {
      const { data: code } = signInCode.safeParse(text);
      if (!code) {
        throw new Refusal('account.signIn.notACode', { digits: CODE_DIGITS });
      }
      await signIn(email, code);
    },
  });
  const enter = (text: string) =>
    entering.isPending || entering.mutate(text, { onSuccess: goBack });

  function type(text: string) {
    setTyped(text);
    if (signInCode.safeParse(text).success) enter(text);
    else if (entering.isError) entering.reset();
  }

  const resending = useMutation({
    mutationFn: () => mailCode(email),
    onError: fail,
    onSuccess() {
      type('');
      toast(t('account.signIn.sentAgain'));
    },
  });

  return (
    <>
      <Intro
        icon="mail"
        heading={t('account.signIn.sentHeading')}
        text={t('account.signIn.sent', { email, minutes: CODE_MINUTES })}
      />
      <Field
        autoFocus
        label={t('account.signIn.code')}
        error={entering.error && explain(entering.error)}
        value={typed}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onChangeText={type}
        onSubmitEditing={() => enter(typed)}
        style={styles.code}
      />
      <Button
        label={t('account.signIn.title')}
        busy={entering.isPending}
        onPress={() => enter(typed)}
      />
      <View style={styles.others}>
        <Button
          kind="text"
          label={t('account.signIn.sendAgain')}
          busy={resending.isPending}
          onPress={() => resending.mutate()}
        />
        <Button
          kind="text"
          label={t('account.signIn.otherEmail')}
          onPress={onOtherEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: scalable({
    fontFamily: fonts.mono,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  }),
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
