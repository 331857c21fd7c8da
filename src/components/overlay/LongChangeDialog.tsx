import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from '../../context/WorkspaceContext';
import { useObserved } from '../../hooks/useObserved';
import { space } from '../../theme/tokens';
import Progress from '../Progress';
import Layer from './Layer';
import Panel from './Panel';

/** A change that is over sooner shows nothing. */
const PATIENCE_MS = 500;

/** Progress and Cancel for a change to many notes. It covers the app, which can read no notes meanwhile. */
export default function LongChangeDialog() {
  const { t } = useTranslation();
  const change = useObserved(useStore().longChange);
  const running = change !== null;
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [running]);

  if (!change || !overdue) return null;
  const label = t('store.working');
  return (
    <Layer label={label} onClose={change.cancel}>
      <Panel width={420} style={styles.panel}>
        <Progress label={label} value={change.share} onCancel={change.cancel} />
      </Panel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, paddingEnd: 12 },
});
