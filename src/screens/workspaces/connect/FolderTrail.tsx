import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RemoteConnection } from '../../../../contract/connections';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import { space } from '../../../theme/tokens';
import { kindIcons, kindOf, remoteName } from '../places';

interface Props {
  connection: RemoteConnection;
  path: string;
  onPick: (path: string) => void;
}

export default function FolderTrail({ connection, path, onPick }: Props) {
  const { t } = useTranslation();
  const names = path ? path.split('/') : [];
  return (
    <View
      role="navigation"
      aria-label={t('workspaces.folder.trail')}
      style={[styles.line, styles.trail]}
    >
      {[remoteName(connection), ...names].map((name, depth) => (
        <View key={depth} style={styles.line}>
          <Chip
            label={name}
            icon={depth === 0 ? kindIcons[kindOf(connection)] : undefined}
            selected={depth === names.length}
            onPress={() => onPick(names.slice(0, depth).join('/'))}
          />
          {depth < names.length && (
            <Icon name="chevron-right" size={16} color="muted" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  trail: {
    flexWrap: 'wrap',
    rowGap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: 12,
  },
});
