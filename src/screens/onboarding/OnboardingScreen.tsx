import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AccentFill from '../../components/AccentFill';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Mark from '../../components/Mark';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { goTo } from '../../navigation/go';
import { space } from '../../theme/tokens';
import AccountWorkspaces from '../workspaces/AccountWorkspaces';
import { useSignedIn } from '../workspaces/queries';
import WorkspaceForm from '../workspaces/WorkspaceForm';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const marginBottom = useBottomInset();
  const signedIn = useSignedIn();
  const email = useAccount().account?.email;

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
      <View style={styles.words}>
        <Text role="heading" aria-level={1} variant="display">
          {t('library.welcome.title')}
        </Text>
        <Text variant="body" color="muted">
          {t('library.welcome.message')}
        </Text>
      </View>
      <AccountWorkspaces
        ifNone={<Banner message={t('workspaces.account.none', { email })} />}
      />
      <WorkspaceForm suggestedName={t('library.welcome.suggestedName')}>
        {!signedIn && (
          <Button
            kind="text"
            label={t('workspaces.account.signIn')}
            onPress={() => goTo('SignIn')}
          />
        )}
      </WorkspaceForm>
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
    paddingBottom: space.md,
  },
  logo: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginTop: space.xl,
    padding: 14,
    borderRadius: 22,
  },
  words: { gap: 6 },
});
