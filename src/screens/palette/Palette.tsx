import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Layer from '../../components/overlay/Layer';
import Panel from '../../components/overlay/Panel';
import PaletteSearch from './PaletteSearch';

/** What is typed is kept further in, so that a key does not draw the dialog again. */
export default function Palette({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Layer label={t('library.palette.title')} onClose={onClose}>
      <Panel high width={620} style={styles.panel}>
        <PaletteSearch onClose={onClose} />
      </Panel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, maxHeight: 540, padding: 10 },
});
