import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useSync, useSyncStatus } from '../../context/SyncContext';
import { useStore } from '../../context/WorkspaceContext';
import { clockTime, nearDay } from '../../locales/dates';
import type { Workspace } from '../../store/types';
import { inWorkspace } from '../../store/workspaces';
import { space } from '../../theme/tokens';
import SkippedFiles from './SkippedFiles';
import SyncProgress from './SyncProgress';
import { useSyncNotice } from './useSyncNotice';

interface Props {
  workspace: Workspace;
  /** Called before a button leads elsewhere. */
  onLeave?: () => void;
}

/** All about a workspace's sync, with Sync now. Nothing, for an on-device workspace. */
export default function SyncDetails({ workspace, onLeave }: Props) {
  const { t } = useTranslation();
  const { attempt } = useOverlay();
  const { syncNow } = useSync();
  const ws = inWorkspace(useStore(), workspace);
  const status = useSyncStatus(workspace.id);
  const notice = useSyncNotice(workspace, status);
  if (!status || !notice) return null;

  const { waiting: count, lastSyncAt: at, progress, skipped } = status;
  const { icon, urgent, name, advice, action } = notice;
  const waiting = t('sync.state.waiting', { count });
  return (
    <View style={styles.details}>
      <View style={styles.top}>
        <View style={styles.summary}>
          <Icon name={icon} color={urgent ? 'warning' : 'accent'} />
          <View style={styles.words}>
            <Text role="status" variant="button">
              {name}
            </Text>
            {advice && <Text variant="small">{advice}</Text>}
            {count > 0 && name !== waiting && (
              <Text variant="caption" color="muted">
                {waiting}
              </Text>
            )}
            <Text variant="caption" color="muted">
              {at
                ? t('sync.state.last', {
                    day: nearDay(at),
                    time: clockTime(at),
                  })
                : t('sync.state.never')}
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            compact
            kind="tonal"
            icon="refresh-cw"
            label={t('sync.now')}
            onPress={() => attempt(() => syncNow(ws))}
          />
          {action && (
            <Button
              compact
              label={action.label}
              onPress={() => {
                onLeave?.();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
      {progress && <SyncProgress {...progress} />}
      {skipped.length > 0 && <SkippedFiles files={skipped} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
  },
  summary: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 12 },
  words: { flexShrink: 1, gap: 2 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: space.sm,
  },
});
