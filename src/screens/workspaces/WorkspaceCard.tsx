import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import IconButton from '../../components/IconButton';
import Section from '../../components/Section';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Workspace } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import Badge from '../account/Badge';
import SyncDetails from '../sync/SyncDetails';
import MoveSheet from './MoveSheet';
import { kindIcons, placeName } from './places';
import { useSignedIn } from './queries';
import { useRemoval } from './useRemoval';
import { useWorkspaceActions } from './useWorkspaceActions';

export default function WorkspaceCard({ workspace }: { workspace: Workspace }) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { attempt, menu, present } = useOverlay();
  const { open, rename } = useWorkspaceActions();
  const remove = useRemoval(workspace);
  const current = useWorkspace().id === workspace.id;
  const signedIn = useSignedIn();
  const { name, kind, noteCount } = workspace;
  const synced = kind !== 'local';

  const items: MenuItem[] = [
    {
      icon: 'folder-open',
      label: t('workspaces.open'),
      run: () => open(workspace),
    },
    { icon: 'pencil', label: t('common.rename'), run: () => rename(workspace) },
    {
      icon: synced ? 'folder-input' : 'cloud-upload',
      label: t(`workspaces.move.${synced ? 'elsewhere' : 'toRemote'}`),
      run: () =>
        present(close => <MoveSheet workspace={workspace} onClose={close} />),
    },
    {
      icon: 'trash-2',
      label: t('workspaces.remove.here'),
      danger: true,
      divided: true,
      run: () => remove(false),
    },
  ];
  if (synced && signedIn) {
    items.push({
      icon: 'cloud-off',
      label: t('workspaces.remove.everywhere'),
      danger: true,
      run: () => remove(true),
    });
  }
  const showMenu = (from: GestureResponderEvent) =>
    menu({ title: name, from, items });

  return (
    <View role="group" aria-label={name}>
      <Section>
        <View style={styles.line}>
          <Tap
            aria-current={current}
            onPress={() => attempt(() => open(workspace))}
            onMenu={showMenu}
            style={[styles.line, styles.head]}
          >
            <Badge icon={kindIcons[kind]} size={44} />
            <View style={styles.words}>
              <Text variant="subheading" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {placeName(workspace)}
              </Text>
              <Text variant="caption" color="muted">
                {t('common.notes', { count: noteCount })}
                {current && ' · '}
                {current && (
                  <Text variant="section" color="accent">
                    {t('workspaces.current')}
                  </Text>
                )}
              </Text>
            </View>
          </Tap>
          <IconButton
            icon="ellipsis-vertical"
            label={t('workspaces.moreFor', { name })}
            onPress={showMenu}
          />
        </View>
        {synced && (
          <View style={styles.details}>
            <SyncDetails workspace={workspace} />
          </View>
        )}
      </Section>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    head: { flex: 1, gap: 14, padding: 10, borderRadius: 14 },
    words: { flex: 1 },
    details: {
      margin: 10,
      marginTop: 2,
      paddingTop: 12,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
    },
  });
