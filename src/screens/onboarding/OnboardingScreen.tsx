import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AccentFill from '../../components/AccentFill';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useStore } from '../../context/WorkspaceContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { explain } from '../../locales/explain';
import { addWorkspace } from '../../store/workspaces';
import { useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const phone = useSize() === 'phone';
  const marginBottom = useBottomInset();
  const [name, setName] = useState<string>(t('library.welcome.suggestedName'));
  const create = useMutation({
    mutationFn: () => addWorkspace(store, { name }),
  });
  const busy = create.isPending || create.isSuccess;
  const submit = () => !busy && create.mutate();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom }}
      contentContainerStyle={styles.page}
    >
      <View style={styles.logo}>
        <AccentFill />
        <View>
          <Mark size={48} color="onAccent" />
        </View>
      </View>
      <View style={styles.group}>
        <Text role="heading" aria-level={1} variant="display">
          {t('library.welcome.title')}
        </Text>
        <Text variant="body" color="muted">
          {t('library.welcome.message')}
        </Text>
      </View>
      <Field
        selectTextOnFocus
        autoFocus={!phone}
        label={t('library.welcome.name')}
        value={name}
        error={create.error && explain(create.error)}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <View style={[styles.group, phone && styles.stretch]}>
        <Text variant="section" color="muted">
          {t('library.welcome.where')}
        </Text>
        <Row
          strong
          selected
          icon={phone ? 'smartphone' : 'monitor'}
          title={t('library.welcome.device')}
          detail={t('library.welcome.deviceDetail')}
          trailing={<Icon name="check" size={20} color="onTonal" />}
          style={styles.location}
        />
      </View>
      <Button
        label={t('library.welcome.create')}
        busy={busy}
        onPress={submit}
        style={styles.create}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 480,
    padding: space.lg,
  },
  logo: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginTop: space.xl,
    padding: 14,
    borderRadius: 22,
  },
  group: { gap: 6 },
  stretch: { flexGrow: 1 },
  location: { minHeight: 68, borderRadius: radius.card },
  create: { minHeight: 56 },
});
