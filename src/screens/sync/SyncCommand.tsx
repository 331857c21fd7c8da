import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferCommands, type Command } from '../../context/CommandContext';
import { useSync } from '../../context/SyncContext';
import {
  useWorkspace,
  useWorkspaceDetails,
} from '../../context/WorkspaceContext';

/** Offers Sync now in the palette and the Library's menu, while a synced workspace is open. */
export default function SyncCommand() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const ws = useWorkspace();
  const synced = useWorkspaceDetails().kind !== 'local';
  useOfferCommands(
    useMemo((): Command[] => {
      const run = () => syncNow(ws);
      const label = t('sync.now');
      return synced
        ? [{ id: 'sync', icon: 'refresh-cw', menu: 'library', label, run }]
        : [];
    }, [synced, syncNow, t, ws]),
  );
  return null;
}
