import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import type { ViewName } from '../routes';
import ViewTabs from './ViewTabs';

export default function TabBar({ view }: { view: ViewName }) {
  const styles = useStyles(styleSheet);
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardShown();
  if (useSize() !== 'phone' || typing) return null;
  return (
    <ViewTabs
      here={view}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.sm) }]}
      tabStyle={styles.tab}
    />
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      padding: space.xs,
      backgroundColor: colors.card,
    },
    tab: { flex: 1 },
  });
