import { useCallback, useMemo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Text from '../../components/Text';
import { type Atlas, withPins } from '../../graph/atlas';
import { type Legend, leadersOf } from '../../graph/legend';
import { neighboursOf } from '../../graph/network';
import { countShown } from '../../graph/shown';
import { usePreference } from '../../hooks/usePreference';
import { useLook } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import MapCanvas, { type MapHandle } from './canvas/MapCanvas';
import Measured from './canvas/Measured';
import type { Framed, SavedCamera } from './canvas/useFraming';
import LayoutProgress from './LayoutProgress';
import MapButtons, { BUTTONS_ROOM } from './MapButtons';
import NodeCard from './NodeCard';
import type { AtlasKeeper } from './useAtlas';
import { useGraphOptions } from './useGraphOptions';
import { useNodeChoice } from './useNodeChoice';
import { useOpenNode } from './useOpenNode';
import type { Path } from './usePath';

interface Props {
  atlas: Atlas;
  keeper: AtlasKeeper;
  legend: Legend;
  nodes: Int32Array;
  topic: string;
  path: Path;
  selected: number | null;
  onSelect: (node: number | null) => void;
  map: RefObject<MapHandle | null>;
  onMounted: (mounted: true) => void;
}

/** In a view that is lower than this, a full card would hide its own note. */
const LOW = 320;

type SizedProps = Props &
  Pick<Framed, 'view' | 'savedCamera' | 'onCamera'> & { ground: string };

function SizedStage({
  view,
  ground,
  savedCamera,
  onCamera,
  ...props
}: SizedProps) {
  const {
    atlas,
    keeper,
    legend,
    nodes,
    topic,
    path,
    onSelect,
    map,
    onMounted,
  } = props;
  const { graph } = atlas;
  const { t } = useTranslation();
  const size = useSize();
  const { fontScale } = useWindowDimensions();
  const open = useOpenNode();
  const [hovered, hover] = useNodeChoice(graph);
  const named = useMemo(() => leadersOf(legend, nodes), [legend, nodes]);
  const counts = useMemo(() => countShown(graph, nodes), [graph, nodes]);
  const covered = useMemo(
    () => [
      { left: 0, top: 0, right: 190 * fontScale, bottom: 26 + 16 * fontScale },
      {
        left: view.width - BUTTONS_ROOM[size],
        top: 0,
        right: view.width,
        bottom: 56,
      },
    ],
    [fontScale, size, view],
  );
  const attach = useCallback(
    (handle: MapHandle | null) => {
      if (!handle) return;
      map.current = handle;
      onMounted(true);
    },
    [map, onMounted],
  );
  const selected = path.light ? null : props.selected;
  const carded =
    path.active || nodes.length === 0 ? null : (selected ?? hovered);

  return (
    <>
      {nodes.length > 0 && (
        <MapCanvas
          {...{
            atlas,
            nodes,
            named,
            topic,
            selected,
            hovered,
            covered,
            view,
            ground,
            savedCamera,
            onSelect,
          }}
          ref={attach}
          label={t('graph.map')}
          tints={legend.tints}
          path={path.light}
          centre={path.light ? null : path.from}
          onOpen={node => (path.active ? path.pick(node) : open(graph, node))}
          onHover={hover}
          onCamera={onCamera}
          onMove={keeper.tidying ? undefined : keeper.change}
        />
      )}
      {nodes.length === 0 ? (
        <NoMatch />
      ) : (
        <>
          <Text
            role="status"
            variant="tiny"
            color="muted"
            numberOfLines={1}
            style={[
              styles.tally,
              {
                backgroundColor: ground,
                maxWidth: view.width - BUTTONS_ROOM[size] - space.sm,
              },
            ]}
          >
            {t('common.notes', { count: counts.notes })} ·{' '}
            {t('graph.links', { count: counts.links })}
          </Text>
          <MapButtons
            map={map}
            ground={ground}
            tidying={keeper.tidying}
            onTidy={() =>
              void keeper.tidy(atlas, points => map.current?.glideTo(points))
            }
          />
        </>
      )}
      <View aria-live="polite" style={styles.foot}>
        {keeper.tidying ? (
          <LayoutProgress keeper={keeper} label={t('graph.tidying')} />
        ) : (
          carded !== null && (
            <NodeCard
              atlas={atlas}
              node={carded}
              brief={view.height < LOW * fontScale}
              passing={selected === null}
              onOpen={() => open(graph, carded)}
              onCloser={() =>
                map.current?.frame(
                  [carded, ...neighboursOf(graph.all, carded)],
                  true,
                )
              }
              onPath={() => {
                onSelect(null);
                path.begin(carded);
              }}
              onPin={pin =>
                keeper.change(withPins(atlas, [carded], pin), [carded])
              }
            />
          )
        )}
      </View>
    </>
  );
}

function NoMatch() {
  const { t } = useTranslation();
  const { reset } = useGraphOptions();
  return (
    <EmptyState icon="list-filter" title={t('graph.empty.noMatch')}>
      <Button kind="tonal" label={t('library.noMatch.clear')} onPress={reset} />
    </EmptyState>
  );
}

/** The map, with its buttons and the card of the note in focus. */
export default function MapStage(props: Props) {
  const { colors } = useLook();
  const phone = useSize() === 'phone';
  const ground = phone ? colors.page : colors.card;
  const [savedCamera, onCamera, ready] = usePreference<SavedCamera | null>(
    'graph.camera',
    null,
  );
  return (
    <View
      style={[styles.fill, !phone && styles.card, { backgroundColor: ground }]}
    >
      <Measured style={styles.fill}>
        {view =>
          ready && (
            <SizedStage
              {...props}
              {...{ view, ground, savedCamera, onCamera }}
            />
          )
        }
      </Measured>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The padding keeps the map inside the corners, since clipping it to them would cost time in every frame.
  card: { padding: 6, borderRadius: radius.card },
  tally: {
    position: 'absolute',
    left: space.sm,
    top: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    pointerEvents: 'none',
  },
  foot: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 12,
    pointerEvents: 'box-none',
  },
});
