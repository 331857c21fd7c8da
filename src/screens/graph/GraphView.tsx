import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import ViewBar from '../../components/ViewBar';
import type { Atlas } from '../../graph/atlas';
import { legendOf } from '../../graph/legend';
import { narrowed, shownNodes } from '../../graph/shown';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFolders } from '../../hooks/useLibrary';
import { useLook } from '../../theme/look';
import { useSize, useStretch } from '../../theme/size';
import { space } from '../../theme/tokens';
import { pause } from '../../utils/pause';
import type { MapHandle } from './canvas/MapCanvas';
import FiltersSheet from './FiltersSheet';
import GraphChips from './GraphChips';
import Guide from './guide/Guide';
import LegendStrip from './guide/LegendStrip';
import MapStage from './MapStage';
import NoteFinder from './NoteFinder';
import PathPanel from './PathPanel';
import type { AtlasKeeper } from './useAtlas';
import { type Matching, useGraphOptions } from './useGraphOptions';
import { useNodeChoice } from './useNodeChoice';
import { usePath } from './usePath';

interface Props {
  atlas: Atlas;
  keeper: AtlasKeeper;
  matching: Matching;
  /** A note to fly to. */
  focusId?: string;
  onFocused: () => void;
}

const SIDE_WIDTH = 300;

export default function GraphView({
  atlas,
  keeper,
  matching,
  focusId,
  onFocused,
}: Props) {
  const { t } = useTranslation();
  const size = useSize();
  const desktop = size === 'desktop';
  const paddingBottom = Math.max(space.md, useBottomInset());
  const { graph, clusters } = atlas;
  const map = useRef<MapHandle>(null);
  const [mounted, setMounted] = useState(false);
  const [sheet, setSheet] = useState<'find' | 'filters' | 'guide' | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const [selected, select] = useNodeChoice(graph);
  const path = usePath(graph);
  const { width, height } = useWindowDimensions();
  const beside =
    desktop || (size === 'tablet' && path.active && width > height);
  const side = { width: SIDE_WIDTH * useStretch() };

  const { colorBy, picked, hideOrphans, showUnresolved } =
    useGraphOptions().options;
  const allFolders = useFolders().data;
  const folders = colorBy === 'folder' ? allFolders : undefined;
  const colorCount = useLook().colors.series.length;
  const legend = useMemo(
    () =>
      narrowed(
        graph,
        legendOf({ graph, clusters }, colorBy, colorCount, folders),
        matching.keys,
      ),
    [graph, clusters, colorBy, colorCount, folders, matching],
  );
  const nodes = useMemo(
    () => shownNodes(graph, legend, { picked, hideOrphans, showUnresolved }),
    [graph, legend, picked, hideOrphans, showUnresolved],
  );

  const visit = useCallback(
    (node: number) => {
      closeSheet();
      select(node);
      map.current?.visit(node);
    },
    [closeSheet, select],
  );
  const find = (node: number) => {
    path.close();
    visit(node);
    void pause().then(map.current?.focus);
  };

  const focusOn = useEffectEvent((node: number) => {
    find(node);
    onFocused();
  });
  useEffect(() => {
    const node = focusId
      ? graph.notes.findIndex(note => note.id === focusId)
      : -1;
    if (mounted && node !== -1) focusOn(node);
  }, [focusId, graph, mounted]);

  const guide = (
    <Guide
      {...{ graph, clusters, legend, nodes }}
      onVisit={visit}
      onLeave={closeSheet}
    />
  );
  return (
    <View style={styles.fill}>
      <ViewBar title={t('graph.title')}>
        {!desktop && (
          <IconButton
            icon="list"
            label={t('graph.guide.title')}
            onPress={() => setSheet('guide')}
          />
        )}
        <IconButton
          icon="search"
          label={t('graph.find')}
          onPress={() => setSheet('find')}
        />
        <IconButton
          icon="sliders-horizontal"
          label={t('graph.filters.title')}
          onPress={() => setSheet('filters')}
        />
      </ViewBar>
      <GraphChips path={path} />
      {graph.all.neighbours.length === 0 && (
        <Banner
          icon="brackets"
          message={t('graph.empty.noLinks')}
          style={styles.banner}
        />
      )}
      <View
        style={[
          styles.fill,
          size !== 'phone' && [styles.wide, { paddingBottom }],
          beside && styles.beside,
        ]}
      >
        <MapStage
          {...{ atlas, keeper, legend, nodes, path, selected, map }}
          topic={[matching.name, hideOrphans, ...picked].join()}
          onSelect={select}
          onMounted={setMounted}
        />
        <View style={beside ? side : styles.foot}>
          {path.active ? (
            <PathPanel
              graph={graph}
              tints={legend.tints}
              path={path}
              onFound={found => map.current?.frame(found)}
            />
          ) : desktop ? (
            guide
          ) : (
            <LegendStrip legend={legend} />
          )}
        </View>
      </View>

      {sheet === 'find' && (
        <NoteFinder
          title={t('graph.find')}
          graph={graph}
          onPick={find}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filters' && (
        <FiltersSheet
          atlas={atlas}
          onChange={keeper.change}
          onClose={closeSheet}
        />
      )}
      <Sheet
        visible={sheet === 'guide' && !desktop}
        scroll={false}
        flush
        title={t('graph.guide.title')}
        onClose={closeSheet}
      >
        <View style={[styles.fill, styles.inSheet]}>{guide}</View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: space.md, marginTop: space.sm },
  wide: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md },
  beside: { flexDirection: 'row', gap: space.md },
  foot: { maxHeight: '52%' },
  inSheet: { paddingHorizontal: space.md },
});
