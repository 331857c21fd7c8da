import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { goTo } from '../../navigation/go';
import type { Workspace } from '../../store/types';
import { shortened } from '../../utils/shortened';
import KindRow from './KindRow';
import { REMOTE_KINDS } from './places';

interface Props {
  workspace: Workspace;
  onClose: () => void;
}

export default function MoveSheet({ workspace: { id, name }, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('workspaces.move.title', { name: shortened(name) })}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        {t('workspaces.move.why')}
      </Text>
      {REMOTE_KINDS.map(kind => (
        <KindRow
          key={kind}
          kind={kind}
          fill="raised"
          trailing={<Icon name="chevron-right" size={18} color="muted" />}
          onPress={() => {
            onClose();
            goTo('Connect', { kind, moves: id });
          }}
        />
      ))}
    </Sheet>
  );
}
