import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import { useSyncStatus } from '../../context/SyncContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { space } from '../../theme/tokens';
import ConflictBanner from './ConflictBanner';
import SyncProgress from './SyncProgress';
import { useSyncNotice } from './useSyncNotice';
import { useSyncSheet } from './useSyncSheet';

/** Silent while all goes well, so that the list does not jump at every save. */
export default function SyncBanner({ inset }: { inset: number }) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const cramped = useCramped();
  const workspace = useWorkspaceDetails();
  const status = useSyncStatus(workspace.id);
  const notice = useSyncNotice(workspace, status);
  const details = {
    label: t('sync.details'),
    onPress: useSyncSheet(workspace),
  };
  if (!status || !notice) return null;

  const { progress, trouble, stalled, waiting: count } = status;
  const { urgent, name, advice, action = details } = notice;
  const style = [styles.banner, { marginHorizontal: inset }];
  const waiting = count > 0 && t('sync.state.waiting', { count });
  return (
    <>
      {urgent ? (
        <Banner
          kind="warning"
          icon={notice.icon}
          // In large text the advice would leave no room for the list.
          title={cramped ? undefined : name}
          message={cramped ? name : (advice ?? t('sync.deletions.waits'))}
          action={action}
          style={style}
        />
      ) : progress ? (
        <View style={[styles.progress, style]}>
          <SyncProgress {...progress} />
        </View>
      ) : (
        waiting &&
        (trouble || stalled) && (
          <Banner
            icon={trouble ? notice.icon : 'cloud-upload'}
            title={trouble ? name : undefined}
            message={waiting}
            action={details}
            style={style}
          />
        )
      )}
      <ConflictBanner style={style} />
    </>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    banner: { marginVertical: space.xs },
    progress: { padding: 14, borderRadius: 14, backgroundColor: colors.card },
  });
