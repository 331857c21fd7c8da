import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useStore } from '../../context/WorkspaceContext';
import { explain } from '../../locales/explain';
import { goTo } from '../../navigation/go';
import { typedName } from '../../store/typedName';
import type { WorkspaceLocation } from '../../store/types';
import { addWorkspace, WORKSPACE_NAME_LENGTH } from '../../store/workspaces';
import { useSize } from '../../theme/size';
import KindRow from './KindRow';
import { REMOTE_KINDS } from './places';
import { useWorkspaceActions } from './useWorkspaceActions';

interface Props {
  suggestedName?: string;
  /** Stands under the button. */
  children?: ReactNode;
}

/** Asks for a new workspace's name and where to keep it. Its parts take their spacing from the parent. */
export default function WorkspaceForm({ suggestedName = '', children }: Props) {
  const { t } = useTranslation();
  const store = useStore();
  const { open } = useWorkspaceActions();
  const phone = useSize() === 'phone';
  const [typed, setTyped] = useState(suggestedName);
  const [kind, setKind] = useState<WorkspaceLocation['kind']>('local');

  const creating = useMutation({
    async mutationFn() {
      const name = typedName(typed, WORKSPACE_NAME_LENGTH);
      if (kind === 'local') await open(await addWorkspace(store, { name }));
      else goTo('Connect', { kind, name });
      return kind;
    },
  });
  // This screen stays for a moment after the workspace is made, and a second press would make another.
  const busy = creating.isPending || creating.data === 'local';
  const submit = () => !busy && creating.mutate();
  const where = t('library.welcome.where');

  return (
    <>
      <Field
        selectTextOnFocus
        autoFocus={!phone}
        label={t('library.welcome.name')}
        value={typed}
        error={creating.error && explain(creating.error)}
        enterKeyHint="done"
        onChangeText={text => {
          if (creating.isError) creating.reset();
          setTyped(text);
        }}
        // On a phone the keyboard hides the places, so Done only puts it away.
        onSubmitEditing={phone ? undefined : submit}
      />
      <View
        role="radiogroup"
        aria-label={where}
        style={[styles.group, phone && styles.stretch]}
      >
        <Text aria-hidden variant="section" color="muted" style={styles.label}>
          {where}
        </Text>
        {(['local', ...REMOTE_KINDS] as const).map(each => (
          <KindRow
            key={each}
            kind={each}
            role="radio"
            aria-checked={each === kind}
            selected={each === kind}
            trailing={
              each === kind && <Icon name="check" size={20} color="onTonal" />
            }
            onPress={() => setKind(each)}
          />
        ))}
      </View>
      <View style={styles.group}>
        <Button
          label={t(
            kind === 'local' ? 'library.welcome.create' : 'workspaces.continue',
          )}
          busy={busy}
          onPress={submit}
          style={styles.create}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  label: { marginHorizontal: 2 },
  stretch: { flexGrow: 1 },
  create: { minHeight: 56 },
});
