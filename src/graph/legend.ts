import type { Clustered } from './atlas';
import { NO_CLUSTER } from './clusters';
import { groupNodes, maskOf, neighboursOf } from './network';
import type { GraphNote, NoteGraph } from './noteGraph';
import { highest, tally } from '../utils/tally';

export type ColorBy = 'cluster' | 'tag' | 'folder';

/** The tint of the notes that are in no group. The others index the theme's series. */
export const NEUTRAL = -1;

export interface Group {
  /** Empty, as is the name, for the notes that are in no group. */
  id: string;
  name: string;
  tint: number;
  /** The most linked first. */
  nodes: number[];
}

export interface Legend {
  /** The largest first, and the ungrouped notes last. */
  groups: Group[];
  tints: Int8Array;
}

const NAME_CANDIDATES = 5;
const LEADERS = 14;

const rankedNotes = ({ ranked, notes }: NoteGraph) =>
  ranked.subarray(0, notes.length);

function tagCounts(notes: GraphNote[]) {
  const counts = new Map<string, number>();
  for (const { tags } of notes) for (const tag of tags) tally(counts, tag);
  return counts;
}

/** A cluster is named after a tag that most of its notes have and few others do, or else after the note at its heart. */
export function clusterGroups({ graph, clusters }: Clustered): Group[] {
  const totals = tagCounts(graph.notes);
  const nameOf = (cluster: number, nodes: number[]) => {
    const [shared] = highest(
      [...tagCounts(nodes.map(node => graph.notes[node]))].filter(
        ([tag, count]) => 2 * count > Math.max(nodes.length, totals.get(tag)!),
      ),
      1,
    );
    if (shared) return `#${shared}`;
    const inner = nodes
      .slice(0, NAME_CANDIDATES)
      .map(
        node =>
          neighboursOf(graph.written, node).filter(
            other => clusters[other] === cluster,
          ).length,
      );
    return graph.titles[nodes[inner.indexOf(Math.max(...inner))]];
  };
  return groupNodes(rankedNotes(graph), node => clusters[node]).map(
    ([cluster, nodes]) =>
      cluster === NO_CLUSTER
        ? { id: '', name: '', tint: NEUTRAL, nodes }
        : {
            id: `${cluster}`,
            name: nameOf(cluster, nodes),
            tint: cluster,
            nodes,
          },
  );
}

/** Groups by a path such as a/b/c, cut to the greatest depth at which the colours suffice. */
function pathGroups(
  graph: NoteGraph,
  paths: string[],
  colors: number,
): Group[] {
  const distinct = [...new Set(paths)];
  const cutTo = (depth: number) =>
    distinct.map(path => path.split('/', depth).join('/'));
  const fits = (depth: number) =>
    new Set(cutTo(depth).filter(Boolean)).size <= colors;
  const cut = cutTo([4, 3, 2].find(fits) ?? 1);
  const names = new Map(distinct.map((path, at) => [path, cut[at]]));
  let tint = 0;
  return groupNodes(
    rankedNotes(graph),
    node => names.get(paths[node]) ?? '',
  ).map(([name, nodes]) => ({
    id: name,
    name,
    tint: name ? tint++ : NEUTRAL,
    nodes,
  }));
}

/** Each note's most used tag. */
function mainTags(graph: NoteGraph) {
  const totals = tagCounts(graph.notes);
  const uses = (tag: string) => totals.get(tag) ?? 0;
  return graph.notes.map(({ tags }) =>
    tags.reduce((a, b) => (uses(b) > uses(a) ? b : a), ''),
  );
}

export function legendOf(
  atlas: Clustered,
  by: ColorBy,
  colors: number,
  folders: readonly { id: string; path: string }[] = [],
): Legend {
  const { graph } = atlas;
  const paths = new Map(folders.map(({ id, path }) => [id, path]));
  const folderPaths = () =>
    graph.notes.map(({ folderId }) => paths.get(folderId ?? '') ?? '');
  const found =
    by === 'cluster'
      ? clusterGroups(atlas)
      : pathGroups(
          graph,
          by === 'tag' ? mainTags(graph) : folderPaths(),
          colors,
        );
  const groups = found
    .map(group => ({ ...group, tint: group.tint % colors }))
    .sort((a, b) => Number(!a.id) - Number(!b.id));
  const tints = new Int8Array(graph.size).fill(NEUTRAL);
  for (const { nodes, tint } of groups) {
    for (const node of nodes) tints[node] = tint;
  }
  return { groups, tints };
}

/** The most linked shown note of each of the largest groups. */
export function leadersOf({ groups, tints }: Legend, shown: Int32Array) {
  const mask = maskOf(tints.length, shown);
  return groups
    .flatMap(({ id, nodes }) =>
      id && nodes.length >= shown.length / 200
        ? (nodes.find(node => mask[node]) ?? [])
        : [],
    )
    .slice(0, LEADERS);
}
