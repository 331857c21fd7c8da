import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Segmented from '../../../components/Segmented';
import { space } from '../../../theme/tokens';
import { useOpenNode } from '../useOpenNode';
import NodeList from './NodeList';
import Overview, { type OverviewProps } from './Overview';

interface Props extends OverviewProps {
  /** A note is about to open. */
  onLeave: () => void;
}

const PAGES = ['overview', 'list'] as const;

/** The map in words. */
function Guide({ onLeave, ...props }: Props) {
  const { t } = useTranslation();
  const open = useOpenNode();
  const [page, setPage] = useState<(typeof PAGES)[number]>('overview');
  const { graph, legend, nodes } = props;
  // The map is drawn first.
  const due = useDeferredValue(true, false);
  return (
    <View style={styles.guide}>
      <Segmented
        label={t('graph.guide.title')}
        options={PAGES.map(value => ({
          value,
          label: t(`graph.guide.${value}`),
        }))}
        value={page}
        onChange={setPage}
      />
      {page === 'overview' ? (
        due && <Overview {...props} />
      ) : (
        <NodeList
          graph={graph}
          tints={legend.tints}
          nodes={nodes}
          onOpen={node => {
            onLeave();
            open(graph, node);
          }}
        />
      )}
    </View>
  );
}

export default memo(Guide);

const styles = StyleSheet.create({ guide: { flex: 1, gap: space.xs } });
