import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Mark from '../../components/Mark';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import {
  useWorkspaceDetails,
  useWorkspaces,
} from '../../context/WorkspaceContext';
import { kindIcons } from '../../screens/workspaces/places';
import { useWorkspaceActions } from '../../screens/workspaces/useWorkspaceActions';
import { scalable } from '../../theme/scalable';
import { radius, TOUCH } from '../../theme/tokens';
import { goTo } from '../go';

/** The open workspace's name, and the menu that switches to another. */
export default function WorkspaceButton({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const { open, rename } = useWorkspaceActions();
  const current = useWorkspaceDetails();
  const { name } = current;

  const leaving = (go: () => unknown) => () => {
    onLeave?.();
    return go();
  };

  const items: MenuItem[] = [
    ...useWorkspaces().map(workspace => ({
      icon: kindIcons[workspace.kind],
      label: workspace.name,
      detail: t('common.notes', { count: workspace.noteCount }),
      checked: workspace.id === current.id,
      run: leaving(() => open(workspace)),
    })),
    {
      icon: 'plus',
      label: t('workspaces.new'),
      divided: true,
      run: leaving(() => goTo('NewWorkspace')),
    },
    {
      icon: 'pencil',
      label: t('workspaces.rename'),
      run: () => rename(current),
    },
    {
      icon: 'layers',
      label: t('workspaces.manage'),
      run: leaving(() => goTo('Workspaces')),
    },
  ];
  const title = t('workspaces.switch');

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
  name: scalable({ flexShrink: 1, fontSize: 18 }),
});
