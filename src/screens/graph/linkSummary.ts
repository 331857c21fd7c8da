import type { TFunction } from 'i18next';
import { degreeOf } from '../../graph/network';
import { isWritten, type NoteGraph } from '../../graph/noteGraph';

export const linkSummary = (t: TFunction, graph: NoteGraph, node: number) =>
  isWritten(graph, node)
    ? t('graph.card.counts', {
        count: degreeOf(graph.outgoing, node),
        incoming: degreeOf(graph.incoming, node),
      })
    : t('graph.card.unwritten');
