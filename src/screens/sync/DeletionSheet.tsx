import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useSync } from '../../context/SyncContext';
import { useStore } from '../../context/WorkspaceContext';
import type { Workspace } from '../../store/types';
import { inWorkspace } from '../../store/workspaces';
import type { DeletionQuestion } from '../../sync/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

interface Props {
  workspace: Workspace;
  question: DeletionQuestion;
  onClose: () => void;
}

export default function DeletionSheet({ workspace, question, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { attempt } = useOverlay();
  const sync = useSync();
  const ws = inWorkspace(useStore(), workspace);
  const { where, count, sample } = question;

  const button = (answer: 'delete' | 'keep') => ({
    label: t(`sync.deletions.${where}.${answer}`),
    style: styles.answer,
    onPress() {
      onClose();
      attempt(() => sync.answer(ws, answer));
    },
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`sync.deletions.${where}.title`, { count })}
      footer={
        <>
          <Button kind="danger" {...button('delete')} />
          <Button {...button('keep')} />
        </>
      }
    >
      <Text color="muted">{t(`sync.deletions.${where}.message`)}</Text>
      <View style={styles.list}>
        {sample.map(path => (
          <View key={path} style={styles.row}>
            <Icon name="file-text" size={16} color="muted" />
            <Text variant="small" numberOfLines={2} style={styles.path}>
              {path}
            </Text>
          </View>
        ))}
        {count > sample.length && (
          <Text variant="caption" color="muted">
            {t('sync.deletions.more', { count: count - sample.length })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    list: {
      gap: space.sm,
      marginTop: space.xs,
      padding: space.md,
      borderRadius: radius.card,
      backgroundColor: colors.page,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    path: { flex: 1 },
    answer: { flexGrow: 1 },
  });
