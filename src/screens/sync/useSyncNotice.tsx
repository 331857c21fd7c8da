import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { goTo } from '../../navigation/go';
import type { Workspace } from '../../store/types';
import type { SyncStatus, SyncTrouble } from '../../sync/types';
import type { Glyph } from '../../theme/glyphs';
import DeletionSheet from './DeletionSheet';

export interface SyncNotice {
  icon: Glyph;
  /** The user has to know, and perhaps to act. */
  urgent: boolean;
  name: string;
  advice?: string;
  action?: { label: string; onPress: () => void };
}

const ON_A_SHARE = {
  unreachable: 'shareUnreachable',
  full: 'shareFull',
} as const;

/** The one thing to say about a workspace's sync, for the banner, the button and the details alike. */
export function useSyncNotice(
  workspace: Workspace,
  status: SyncStatus | null,
): SyncNotice | null {
  const { t } = useTranslation();
  const { present } = useOverlay();
  if (!status) return null;
  const { trouble, question, state, waiting } = status;

  const mend = () => goTo('Workspaces', { mend: workspace.id });
  const remedies: Partial<Record<SyncTrouble, SyncNotice['action']>> = {
    signedOut: {
      label: t('sync.mend.reconnect'),
      onPress: () => goTo('SignIn'),
    },
    otherAccount: {
      label: t('sync.mend.account'),
      onPress: () => goTo('Account'),
    },
    reconnect: { label: t('sync.mend.reconnect'), onPress: mend },
    folderGone: { label: t('sync.mend.folder'), onPress: mend },
    removed: { label: t('sync.mend.folder'), onPress: mend },
  };
  // A question comes before a trouble without a remedy, since deleting may be what makes room.
  if (trouble && (remedies[trouble] || !question)) {
    const words =
      workspace.kind === 'smb' &&
      (trouble === 'unreachable' || trouble === 'full')
        ? ON_A_SHARE[trouble]
        : trouble;
    const offline = trouble === 'serverUnreachable';
    return {
      icon: offline ? 'cloud-off' : 'cloud-alert',
      urgent: !offline,
      name: t(`sync.trouble.${words}.name`),
      advice: t(`sync.trouble.${words}.advice`),
      action: remedies[trouble],
    };
  }
  if (question) {
    const review = () =>
      present(close => (
        <DeletionSheet
          workspace={workspace}
          question={question}
          onClose={close}
        />
      ));
    return {
      icon: 'cloud-alert',
      urgent: true,
      name: t(`sync.deletions.${question.where}.name`, {
        count: question.count,
      }),
      action: { label: t('sync.deletions.review'), onPress: review },
    };
  }
  if (state === 'syncing') {
    return { icon: 'refresh-cw', urgent: false, name: t('sync.state.syncing') };
  }
  return waiting > 0
    ? {
        icon: 'cloud-upload',
        urgent: false,
        name: t('sync.state.waiting', { count: waiting }),
      }
    : { icon: 'cloud-check', urgent: false, name: t('sync.state.idle') };
}
