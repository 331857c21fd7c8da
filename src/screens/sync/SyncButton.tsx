import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useSyncStatus } from '../../context/SyncContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useSyncNotice } from './useSyncNotice';
import { useSyncSheet } from './useSyncSheet';

/** The open workspace's state as an icon, which opens the details. */
export default function SyncButton() {
  const { t } = useTranslation();
  const workspace = useWorkspaceDetails();
  const notice = useSyncNotice(workspace, useSyncStatus(workspace.id));
  const showDetails = useSyncSheet(workspace);
  return (
    notice && (
      <IconButton
        icon={notice.icon}
        color={notice.urgent ? 'warning' : 'muted'}
        label={t('sync.button', { state: notice.name })}
        onPress={showDetails}
      />
    )
  );
}
