import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import { useOverlay } from '../../context/OverlayContext';
import type { Folder } from '../../store/types';
import { useSize } from '../../theme/size';
import { radius } from '../../theme/tokens';
import SideRow from './SideRow';
import { useFolderActions } from './useFolderActions';

interface Props {
  folder: Folder;
  active: boolean;
  /** Undefined for a folder that has none inside it. */
  expanded: boolean | undefined;
  onExpand: (expanded: boolean) => void;
  onPress: () => void;
}

export default function FolderRow({
  folder,
  active,
  expanded,
  onExpand,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const actionsFor = useFolderActions();
  const desktop = useSize() === 'desktop';
  const { name } = folder;
  const openMenu = (from: GestureResponderEvent) =>
    menu({
      title: name,
      from,
      items: actionsFor(folder, () => onExpand(true)),
    });

  return (
    <SideRow
      icon={expanded ? 'folder-open' : 'folder'}
      label={name}
      count={folder.noteCount}
      depth={folder.depth}
      active={active}
      onPress={onPress}
      onMenu={openMenu}
      toggle={
        expanded !== undefined && (
          <Tap
            aria-label={t(
              `library.folder.${expanded ? 'collapse' : 'expand'}`,
              {
                name,
              },
            )}
            aria-expanded={expanded}
            onPress={() => onExpand(!expanded)}
            style={[styles.toggle, desktop && styles.lower]}
          >
            <Icon
              name={expanded ? 'chevron-down' : 'chevron-right'}
              size={14}
              color="muted"
            />
          </Tap>
        )
      }
    >
      {(active || !desktop) && (
        <Tap
          aria-label={t('library.folder.options', { name })}
          onPress={openMenu}
          style={[styles.small, desktop && styles.smaller]}
        >
          <Icon name="ellipsis" size={16} color="muted" />
        </Tap>
      )}
    </SideRow>
  );
}

const styles = StyleSheet.create({
  toggle: {
    justifyContent: 'center',
    width: 44,
    height: 48,
    paddingStart: 3,
    borderRadius: radius.pill,
  },
  lower: { height: 38 },
  small: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radius.pill,
  },
  smaller: { width: 30, height: 30, marginStart: -8, marginEnd: 4 },
});
