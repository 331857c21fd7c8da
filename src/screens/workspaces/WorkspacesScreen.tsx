import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useWorkspaces } from '../../context/WorkspaceContext';
import { goTo } from '../../navigation/go';
import type { RouteProps } from '../../navigation/routes';
import LinkRow from '../account/LinkRow';
import AccountWorkspaces from './AccountWorkspaces';
import ConnectionList from './ConnectionList';
import { useSignedIn } from './queries';
import { useMending } from './useMending';
import WorkspaceCard from './WorkspaceCard';

export default function WorkspacesScreen({ route }: RouteProps<'Workspaces'>) {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  const signedIn = useSignedIn();
  useMending(workspaces.find(({ id }) => id === route.params?.mend));

  return (
    <Screen title={t('workspaces.title')}>
      {workspaces.map(workspace => (
        <WorkspaceCard key={workspace.id} workspace={workspace} />
      ))}
      <Button
        kind="tonal"
        icon="plus"
        label={t('workspaces.new')}
        onPress={() => goTo('NewWorkspace')}
      />
      <AccountWorkspaces />
      <ConnectionList />
      {!signedIn && (
        <Section title={t('workspaces.account.title')}>
          <LinkRow
            icon="log-in"
            title={t('account.signIn.title')}
            detail={t('workspaces.account.signInDetail')}
            onPress={() => goTo('SignIn')}
          />
        </Section>
      )}
    </Screen>
  );
}
