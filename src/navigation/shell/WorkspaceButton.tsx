import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useSettings } from '../../context/SettingsContext';
import {
  useWorkspace,
  useWorkspaceDetails,
  useWorkspaces,
} from '../../context/WorkspaceContext';
import { addWorkspace, changeWorkspace } from '../../store/workspaces';
import { radius, TOUCH } from '../../theme/tokens';

/** The open workspace's name, and the menu that switches to another. */
export default function WorkspaceButton({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const { menu, prompt } = useOverlay();
  const { change } = useSettings();
  const ws = useWorkspace();
  const { name } = useWorkspaceDetails();

  async function open(workspaceId: string) {
    await ws.store.flush();
    onLeave?.();
    change({ workspaceId });
  }

  const items: MenuItem[] = [
    ...useWorkspaces().map(workspace => ({
      icon: 'hard-drive' as const,
      label: workspace.name,
      detail: t('common.notes', { count: workspace.noteCount }),
      checked: workspace.id === ws.id,
      run: () => open(workspace.id),
    })),
    {
      icon: 'plus',
      label: t('library.workspace.new'),
      divided: true,
      run: () =>
        prompt({
          title: t('library.workspace.new'),
          label: t('library.welcome.name'),
          confirm: t('library.welcome.create'),
          submit: async typed =>
            open((await addWorkspace(ws.store, { name: typed })).id),
        }),
    },
    {
      icon: 'pencil',
      label: t('library.workspace.rename'),
      run: () =>
        prompt({
          title: t('library.workspace.rename'),
          label: t('library.welcome.name'),
          confirm: t('common.rename'),
          initial: name,
          submit: typed => changeWorkspace(ws, { name: typed }),
        }),
    },
  ];
  const title = t('library.workspace.switch');

  return (
    <Tap
      aria-label={`${name}: ${title}`}
      tooltip={title}
      onPress={from => menu({ title, from, items })}
      style={styles.button}
    >
      <Mark size={30} />
      <Text variant="heading" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingHorizontal: 10,
    borderRadius: radius.input,
  },
  name: { flexShrink: 1, fontSize: 18 },
});
