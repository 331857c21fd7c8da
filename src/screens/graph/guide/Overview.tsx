import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import SectionTitle from '../../../components/SectionTitle';
import { landmarksOf } from '../../../graph/landmarks';
import { clusterGroups, type Legend } from '../../../graph/legend';
import { degreeOf } from '../../../graph/network';
import type { NoteGraph } from '../../../graph/noteGraph';
import { space } from '../../../theme/tokens';
import { useGraphOptions } from '../useGraphOptions';
import DotRow from './DotRow';
import LegendRows from './LegendRows';

export interface OverviewProps {
  graph: NoteGraph;
  clusters: Int32Array;
  legend: Legend;
  nodes: Int32Array;
  onVisit: (node: number) => void;
}

const MORE = 30;

/** The legend, and the notes that stand out: hubs, bridges and orphans. */
export default function Overview({
  graph,
  clusters,
  legend,
  nodes,
  onVisit,
}: OverviewProps) {
  const { t } = useTranslation();
  const { options, change } = useGraphOptions();
  const [most, setMost] = useState({ groups: 8, orphans: 5 });
  const { hubs, bridges, orphans } = useMemo(
    () => landmarksOf({ graph, clusters }, nodes),
    [graph, clusters, nodes],
  );
  const named = useMemo(
    () =>
      options.colorBy === 'cluster'
        ? legend.groups
        : clusterGroups({ graph, clusters }),
    [options.colorBy, legend, graph, clusters],
  );
  const nameOf = (cluster: number) =>
    named.find(({ id }) => id === `${cluster}`)?.name;

  const row = (node: number, words?: { detail?: string; count?: string }) => (
    <DotRow
      key={node}
      tint={legend.tints[node]}
      title={graph.titles[node]}
      {...words}
      onPress={() => onVisit(node)}
    />
  );
  const more = (list: keyof typeof most, length: number) =>
    length > most[list] && (
      <Button
        compact
        kind="text"
        label={t('graph.legend.more')}
        style={styles.more}
        onPress={() => setMost({ ...most, [list]: most[list] + MORE })}
      />
    );
  const sections = [
    {
      title: t('graph.guide.hubs'),
      rows: hubs.map(node =>
        row(node, {
          count: t('graph.links', { count: degreeOf(graph.written, node) }),
        }),
      ),
    },
    {
      title: t('graph.guide.bridges'),
      rows: bridges.map(({ node, clusters: [a, b] }) =>
        row(node, {
          detail: t('graph.guide.joins', {
            first: nameOf(a),
            second: nameOf(b),
          }),
        }),
      ),
    },
    {
      title: t('graph.guide.orphans', { count: orphans.length }),
      rows: orphans.slice(0, most.orphans).map(node => row(node)),
      foot: more('orphans', orphans.length),
    },
  ];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="group" aria-label={t('graph.legend.title')}>
        <SectionTitle
          title={t(`graph.color.${options.colorBy}`)}
          style={styles.heading}
        >
          {options.picked.length > 0 && (
            <Button
              compact
              kind="text"
              label={t('graph.legend.all')}
              onPress={() => change({ picked: [] })}
            />
          )}
        </SectionTitle>
        <LegendRows groups={legend.groups} most={most.groups} />
        {more('groups', legend.groups.length)}
      </View>
      {sections.map(
        ({ title, rows, foot }) =>
          rows.length > 0 && (
            <View key={title} role="group" aria-label={title}>
              <SectionTitle title={title} />
              {rows}
              {foot}
            </View>
          ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  heading: { minHeight: 40 },
  more: { alignSelf: 'flex-start', marginStart: 14 },
});
