import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ComposeButton from '../../components/ComposeButton';
import IconButton from '../../components/IconButton';
import { useOpenDrawer } from '../../context/DrawerContext';
import SyncButton from '../../screens/sync/SyncButton';
import { useLow } from '../../theme/size';
import { space } from '../../theme/tokens';
import ViewTabs from './ViewTabs';

export default function Rail({ here }: { here: string }) {
  const { t } = useTranslation();
  const openDrawer = useOpenDrawer();
  const low = useLow();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={[styles.content, low && styles.low]}
    >
      <IconButton
        icon="menu"
        label={t('library.drawer')}
        onPress={openDrawer}
      />
      <ComposeButton on="tablet" />
      <ViewTabs
        here={here}
        wordless={low}
        style={[styles.tabs, low && styles.close]}
      />
      <SyncButton />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, width: 80 },
  content: { alignItems: 'center', gap: 12, paddingVertical: 18 },
  low: { gap: space.xs, paddingVertical: space.xs },
  close: { gap: 0 },
  tabs: { alignSelf: 'stretch', gap: space.xs, padding: space.xs },
});
