import { useTranslation } from 'react-i18next';
import { useCommands } from '../context/CommandContext';
import { useOverlay, type MenuItem } from '../context/OverlayContext';
import IconButton from './IconButton';

/** Opens a view's own items, followed by the commands of the whole Library. */
export default function LibraryMenuButton({ own = [] }: { own?: MenuItem[] }) {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const shared = useCommands()
    .filter(command => command.menu === 'library')
    .map((command, index) => ({ ...command, divided: index === 0 }));
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('library.options')}
      onPress={from =>
        menu({ title: t('library.name'), from, items: [...own, ...shared] })
      }
    />
  );
}
