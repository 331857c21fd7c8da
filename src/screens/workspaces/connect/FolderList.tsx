import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RemoteConnection } from '../../../../contract/connections';
import { isProblem } from '../../../api/http';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import LongList from '../../../components/LongList';
import Pending from '../../../components/Pending';
import { explain } from '../../../locales/explain';
import LinkRow from '../../account/LinkRow';
import { useReconnect } from './useReconnect';

interface Props {
  connection?: RemoteConnection;
  query: UseQueryResult<{ folders: string[] }>;
  onPick: (name: string) => void;
}

export default function FolderList({ connection, query, onPick }: Props) {
  const { t } = useTranslation();
  const { reconnect } = useReconnect();

  if (connection && isProblem(query.error, 'reconnect')) {
    return (
      <EmptyState
        failure
        icon="cloud-alert"
        title={t('workspaces.connections.lapsed')}
        message={explain(query.error)}
      >
        <Button
          kind="tonal"
          label={t('workspaces.connections.reconnect')}
          onPress={() => reconnect(connection)}
        />
      </EmptyState>
    );
  }
  if (!query.data) return <Pending query={query} />;
  if (query.data.folders.length === 0) {
    return (
      <EmptyState icon="folder-open" title={t('workspaces.folder.none')} />
    );
  }
  return (
    <LongList
      nestedScrollEnabled
      data={query.data.folders}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <LinkRow icon="folder" title={item} onPress={() => onPick(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: 6 } });
