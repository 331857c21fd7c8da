import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  disconnect,
  type RemoteConnection,
} from '../../../contract/connections';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import ConnectionRow from './connect/ConnectionRow';
import { useReconnect } from './connect/useReconnect';
import { remoteName } from './places';
import { useAskAgain, useConnections, useServerCall } from './queries';

export default function ConnectionList() {
  const { t } = useTranslation();
  const { confirm, menu, toast } = useOverlay();
  const call = useServerCall();
  const askAgain = useAskAgain();
  const { reconnect, syncAll } = useReconnect();
  const connections = useConnections().data?.connections ?? [];

  async function askToDisconnect(connection: RemoteConnection) {
    const name = remoteName(connection);
    const sure = await confirm({
      title: t('workspaces.connections.disconnectTitle', { name }),
      message: t('workspaces.connections.disconnectWhy'),
      confirm: t('workspaces.connections.disconnect'),
      danger: true,
    });
    if (!sure) return;
    await call(disconnect, { params: { id: connection.id } });
    toast(t('workspaces.connections.disconnected', { name }));
    await Promise.all([askAgain(), syncAll()]);
  }

  const itemsFor = (connection: RemoteConnection): MenuItem[] => [
    {
      icon: 'plug',
      label: t('workspaces.connections.reconnect'),
      run: () => reconnect(connection),
    },
    {
      icon: 'unlink',
      label: t('workspaces.connections.disconnect'),
      danger: true,
      run: () => askToDisconnect(connection),
    },
  ];

  return (
    connections.length > 0 && (
      <Section title={t('workspaces.connections.title')}>
        {connections.map(connection => {
          const name = remoteName(connection);
          return (
            <ConnectionRow
              key={connection.id}
              connection={connection}
              style={styles.row}
              trailing={
                <IconButton
                  icon="ellipsis-vertical"
                  label={t('workspaces.moreFor', { name })}
                  onPress={from =>
                    menu({ title: name, from, items: itemsFor(connection) })
                  }
                />
              }
            />
          );
        })}
      </Section>
    )
  );
}

const styles = StyleSheet.create({ row: { paddingEnd: 0 } });
