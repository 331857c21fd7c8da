import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RemoteConnection } from '../../../../contract/connections';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { remoteName } from '../places';
import ConsentState from './ConsentState';
import ShareForm from './ShareForm';
import { useConsent } from './useConsent';

interface Props {
  connection: RemoteConnection;
  onConnected: (connection: RemoteConnection) => void;
  onClose: () => void;
}

export default function ReconnectSheet({
  connection,
  onConnected,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const consent = useConsent(onConnected);
  const { id, kind, user } = connection;
  const name = remoteName(connection);
  return (
    <Sheet
      visible
      icon="plug"
      title={t('workspaces.connections.reconnectNamed', { name })}
      onClose={onClose}
    >
      {kind === 'smb' ? (
        <ShareForm mends={connection} onConnected={onConnected} />
      ) : (
        <View style={styles.parts}>
          <Text color="muted">
            {t('workspaces.connections.reconnectWhy', { name })}
          </Text>
          {user ? <Text variant="button">{user}</Text> : null}
          <ConsentState consent={consent} />
          <Button
            icon="external-link"
            label={t('workspaces.connections.goTo', { name })}
            onPress={() => consent.ask({ provider: kind, reconnects: id })}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.md } });
