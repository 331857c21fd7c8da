import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { goTo } from '../../../navigation/go';
import type { RouteProps } from '../../../navigation/routes';
import Intro from '../../account/Intro';
import { useServerSheet } from '../../account/useServerSheet';
import FormColumn from '../FormColumn';
import { kindIcons } from '../places';
import { useSignedIn } from '../queries';
import Offer from './Offer';

export default function ConnectScreen({ route }: RouteProps<'Connect'>) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const chooseServer = useServerSheet();
  // An address typed into a browser may hold anything.
  const kind = route.params?.kind === 'smb' ? 'smb' : 'cloud_drive';

  return (
    <Screen title={t(`workspaces.connect.${kind}.title`)}>
      <FormColumn>
        <Intro
          icon={kindIcons[kind]}
          heading={t(`workspaces.connect.${kind}.heading`)}
          text={t(`workspaces.connect.${kind}.text`)}
        />
        {signedIn ? (
          <Offer {...route.params} kind={kind} />
        ) : (
          <>
            <Banner
              icon="shield-check"
              message={t('workspaces.connect.signInWhy')}
            />
            <Button
              label={t('account.signIn.title')}
              onPress={() => goTo('SignIn')}
            />
          </>
        )}
        <Button
          kind="text"
          icon="server"
          label={t('workspaces.connect.ownServer')}
          onPress={chooseServer}
        />
      </FormColumn>
    </Screen>
  );
}
