import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import FormColumn from './FormColumn';
import WorkspaceForm from './WorkspaceForm';

export default function NewWorkspaceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('workspaces.new')}>
      <FormColumn>
        <WorkspaceForm />
      </FormColumn>
    </Screen>
  );
}
