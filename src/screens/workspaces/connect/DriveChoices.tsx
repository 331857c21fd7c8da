import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  listConnections,
  RemoteConnection,
} from '../../../../contract/connections';
import type { Reply } from '../../../../contract/endpoint';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import ConsentState from './ConsentState';
import { useConsent } from './useConsent';

interface Props {
  drives: Reply<typeof listConnections>['drives'];
  onConnected: (connection: RemoteConnection) => void;
}

export default function DriveChoices({ drives, onConnected }: Props) {
  const { t } = useTranslation();
  const consent = useConsent(onConnected);
  return (
    <>
      <ConsentState consent={consent} />
      <Section title={t('workspaces.connect.newDrive')}>
        {drives.map(({ provider, ownFilesOnly }) => {
          const name = t(`workspaces.provider.${provider}`);
          const scope =
            provider === 'drive_a'
              ? t(
                  `workspaces.connect.${ownFilesOnly ? 'ownFilesOnly' : 'allFiles'}`,
                )
              : '';
          return (
            <Row
              key={provider}
              strong
              icon="cloud"
              aria-label={`${t('workspaces.connect.connectNamed', { name })} ${scope}`}
              title={name}
              detail={scope}
              trailing={<Icon name="external-link" size={18} color="muted" />}
              onPress={() => consent.ask({ provider })}
              style={styles.row}
            />
          );
        })}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56 } });
