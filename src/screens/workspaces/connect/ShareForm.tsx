import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  connectShare,
  shareLogin,
  type RemoteConnection,
  type ShareLogin,
} from '../../../../contract/connections';
import { ServerProblem } from '../../../api/http';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import { explain } from '../../../locales/explain';
import { space } from '../../../theme/tokens';
import { useAskAgain, useServerCall } from '../queries';
import { withAddressSorted } from './shareAddress';

type Part = keyof ShareLogin;

const PARTS: Part[] = ['host', 'share', 'user', 'password'];

const partAtFault: Partial<Record<ServerProblem['code'], Part>> = {
  shareForbidden: 'host',
  shareUnreachable: 'host',
  noSuchShare: 'share',
  wrongShareLogin: 'password',
};

interface Props {
  mends?: RemoteConnection;
  onConnected: (connection: RemoteConnection) => void;
}

export default function ShareForm({ mends, onConnected }: Props) {
  const { t } = useTranslation();
  const call = useServerCall();
  const askAgain = useAskAgain();
  const inputs = useRef<(TextInput | null)[]>([]);
  const focus = (part: Part) => inputs.current[PARTS.indexOf(part)]?.focus();
  const [typed, setTyped] = useState<ShareLogin>({
    host: mends?.smbHost ?? '',
    share: mends?.smbShare ?? '',
    user: mends?.user ?? '',
    password: '',
  });
  const [errors, setErrors] = useState<Partial<Record<Part | 'form', string>>>(
    {},
  );

  const connecting = useMutation({
    // So that the password is not kept in the cache of mutations.
    gcTime: 0,
    mutationFn: (login: ShareLogin) =>
      call(connectShare, { body: { ...login, reconnects: mends?.id } }),
    onSuccess: askAgain,
    onError(error) {
      const part = error instanceof ServerProblem && partAtFault[error.code];
      setErrors({ [part || 'form']: explain(error) });
      if (part) focus(part);
    },
  });

  function finish(connection: RemoteConnection) {
    setTyped(before => ({ ...before, password: '' }));
    onConnected(connection);
  }

  function submit() {
    const sorted = withAddressSorted(typed);
    const wrong = PARTS.filter(
      part => !shareLogin.shape[part].safeParse(sorted[part]).success,
    );
    setTyped(sorted);
    setErrors(
      Object.fromEntries(
        wrong.map(part => [part, t(`workspaces.share.wrong.${part}`)]),
      ),
    );
    if (wrong.length > 0) focus(wrong[0]);
    else if (!connecting.isPending)
      connecting.mutate(sorted, { onSuccess: finish });
  }

  return (
    <View style={styles.form}>
      {PARTS.map((part, index) => {
        const last = part === 'password';
        return (
          <Field
            key={part}
            ref={input => void (inputs.current[index] = input)}
            label={t(`workspaces.share.${part}`)}
            placeholder={
              part === 'host' ? t('workspaces.share.hostExample') : undefined
            }
            hint={last ? t('workspaces.share.passwordHint') : undefined}
            value={typed[part]}
            error={errors[part]}
            secureTextEntry={last}
            inputMode={part === 'host' ? 'url' : undefined}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={last ? 'go' : 'next'}
            onChangeText={text => {
              setTyped(before => ({ ...before, [part]: text }));
              setErrors(before => ({ ...before, [part]: undefined }));
            }}
            onBlur={() => setTyped(withAddressSorted)}
            onSubmitEditing={last ? submit : () => focus(PARTS[index + 1])}
          />
        );
      })}
      {errors.form ? <Banner kind="error" message={errors.form} /> : null}
      <Button
        label={t('workspaces.share.connect')}
        busy={connecting.isPending}
        onPress={submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
