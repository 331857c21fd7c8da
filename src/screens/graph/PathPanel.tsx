import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import type { NoteGraph } from '../../graph/noteGraph';
import { type Look, useStyles } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import NoteFinder from './NoteFinder';
import PathStep from './PathStep';
import type { Path, PathEnd } from './usePath';

interface Props {
  graph: NoteGraph;
  tints: Int8Array;
  path: Path;
  /** Called with the nodes to bring into view, whenever they are other ones. */
  onFound: (nodes: number[]) => void;
}

export default function PathPanel({ graph, tints, path, onFound }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const [choosing, setChoosing] = useState<PathEnd | null>(null);
  const { chain, light } = path;

  const framed = useRef<string>(undefined);
  useEffect(() => {
    const found = light?.nodes.map(node => graph.keys[node]).join();
    if (light && found !== framed.current) onFound(light.nodes);
    framed.current = found;
  });

  const endChip = (end: PathEnd) => {
    const node = path[end];
    const name = t(`graph.path.${end}`);
    return (
      <Chip
        icon={node === null ? 'search' : undefined}
        label={node === null ? name : graph.titles[node]}
        aria-label={node === null ? name : `${name}: ${graph.titles[node]}`}
        style={styles.fill}
        onPress={() => setChoosing(end)}
      />
    );
  };

  return (
    <View
      role="region"
      aria-label={t('graph.path.title')}
      style={[styles.panel, useSize() === 'phone' && styles.inset]}
    >
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="subheading"
          style={styles.fill}
        >
          {t('graph.path.title')}
          {chain && ` · ${t('graph.path.steps', { count: chain.length - 1 })}`}
        </Text>
        <IconButton
          icon="x"
          color="muted"
          label={t('graph.path.close')}
          onPress={path.close}
        />
      </View>
      <View style={styles.ends}>
        {endChip('from')}
        <IconButton
          icon="arrow-left-right"
          color="muted"
          label={t('graph.path.swap')}
          onPress={path.swap}
        />
        {endChip('to')}
      </View>
      {chain ? (
        <FlatList
          data={chain}
          keyExtractor={String}
          contentContainerStyle={styles.steps}
          renderItem={({ item, index }) => (
            <PathStep
              graph={graph}
              node={item}
              next={chain[index + 1]}
              tint={tints[item]}
            />
          )}
        />
      ) : (
        <Text
          aria-live="polite"
          variant="small"
          color="muted"
          style={styles.hint}
        >
          {t(light ? 'graph.path.none' : 'graph.path.hint')}
        </Text>
      )}
      {choosing && (
        <NoteFinder
          title={t('graph.path.choose')}
          graph={graph}
          onPick={node => path.pick(node, choosing)}
          onClose={() => setChoosing(null)}
        />
      )}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    inset: { margin: 12, marginTop: 0 },
    fill: { flex: 1 },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: space.md,
      paddingEnd: space.xs,
      paddingTop: space.xs,
    },
    ends: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.md,
    },
    steps: { padding: space.sm },
    hint: { padding: space.md, paddingTop: space.sm },
  });
