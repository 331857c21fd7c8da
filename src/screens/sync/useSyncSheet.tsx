import { useTranslation } from 'react-i18next';
import Sheet from '../../components/Sheet';
import { useOverlay } from '../../context/OverlayContext';
import type { Workspace } from '../../store/types';
import SyncDetails from './SyncDetails';

export function useSyncSheet(workspace: Workspace) {
  const { t } = useTranslation();
  const { present } = useOverlay();
  return () =>
    present(close => (
      <Sheet visible onClose={close} title={t('sync.title')} width={460}>
        <SyncDetails workspace={workspace} onLeave={close} />
      </Sheet>
    ));
}
