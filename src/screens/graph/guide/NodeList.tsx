import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import LongList from '../../../components/LongList';
import { maskOf } from '../../../graph/network';
import {
  isWritten,
  linksTo,
  type NodeKey,
  type NoteGraph,
} from '../../../graph/noteGraph';
import { lightAround } from '../../../graph/scene/spotlight';
import { toggled } from '../../../utils/toggled';
import { linkSummary } from '../linkSummary';
import DotRow from './DotRow';

interface Props {
  graph: NoteGraph;
  tints: Int8Array;
  nodes: Int32Array;
  onOpen: (node: number) => void;
}

interface Line {
  node: number;
  /** The note under which it is listed as a link. */
  under?: number;
}

const PAGE = 500;

function wayBetween(graph: NoteGraph, from: number, to: number) {
  if (!linksTo(graph, from, to)) return 'linkedFrom';
  return linksTo(graph, to, from) ? 'both' : 'linksTo';
}

/** The map as a list: every shown note, which unfolds to the notes that it is linked with. */
export default function NodeList({ graph, tints, nodes, onOpen }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState<readonly NodeKey[]>([]);
  const [listed, setListed] = useState(PAGE);
  const lines = useMemo(() => {
    const shown = maskOf(graph.size, nodes);
    return [...nodes.subarray(0, listed)].flatMap((node): Line | Line[] =>
      unfolded.includes(graph.keys[node])
        ? lightAround(graph, shown, node).nodes.map(other =>
            other === node ? { node } : { node: other, under: node },
          )
        : { node },
    );
  }, [graph, nodes, listed, unfolded]);

  return (
    <LongList
      data={lines}
      onEndReached={() => setListed(Math.min(listed, nodes.length) + PAGE)}
      keyExtractor={({ node, under }) => `${under} ${node}`}
      renderItem={({ item: { node, under } }) => {
        const title = graph.titles[node];
        const open = unfolded.includes(graph.keys[node]);
        return (
          <View style={[styles.line, under !== undefined && styles.under]}>
            <DotRow
              role="link"
              tint={tints[node]}
              hollow={!isWritten(graph, node)}
              title={title}
              detail={
                under === undefined
                  ? linkSummary(t, graph, node)
                  : t(`graph.guide.${wayBetween(graph, under, node)}`, {
                      title: graph.titles[under],
                    })
              }
              style={styles.note}
              onPress={() => onOpen(node)}
            />
            {under === undefined && (
              <IconButton
                icon={open ? 'chevron-up' : 'chevron-down'}
                color="muted"
                label={t('graph.guide.linksOf', { title })}
                aria-expanded={open}
                onPress={() => setUnfolded(toggled(unfolded, graph.keys[node]))}
              />
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  under: { marginStart: 20 },
  note: { flex: 1 },
});
