import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../context/WorkspaceContext';
import {
  type Atlas,
  changeSince,
  chart,
  placeOf,
  tidied,
} from '../../graph/atlas';
import type { Points } from '../../graph/geometry';
import { readRows } from '../../graph/noteGraph';
import { useAction } from '../../hooks/useAction';
import { afterRefiling } from '../../hooks/useLibrary';
import { storeKey, useStoreQuery } from '../../hooks/useStoreQuery';
import { showView } from '../../navigation/go';
import { readGraph } from '../../store/graph';
import { readPlaces, savePlaces } from '../../store/graphPlaces';
import type { WorkspaceStore } from '../../store/types';
import { observable } from '../../utils/observable';
import { finishInSlices, type Work } from '../../utils/work';
import { paneAspect } from './paneAspect';

const KEY = ['graph', 'atlas'];
const SLICE_MS = 16;

async function loadAtlas(
  ws: WorkspaceStore,
  signal: AbortSignal,
  onProgress: (share: number) => void,
) {
  const run = <Result>(work: Work<Result>) =>
    finishInSlices(work, {
      onProgress,
      cancelled: () => signal.aborted,
      sliceMs: SLICE_MS,
    });
  const [graph, saved] = await Promise.all([
    readGraph(ws).then(rows => run(readRows(rows))),
    readPlaces(ws),
  ]);

  const atlas = graph && (await run(chart(graph, saved, paneAspect())));
  const change = atlas && (await run(changeSince(saved, atlas)));
  if (
    change &&
    (change.places.length > 0 || change.clusteredAt !== saved.clusteredAt)
  )
    await savePlaces(ws, change);
  return atlas;
}

/** The workspace's map, kept up to date and saved. */
export function useAtlas() {
  const { t } = useTranslation();
  const ws = useWorkspace();
  const client = useQueryClient();
  const act = useAction();
  const [progress] = useState(() => observable(0));
  const query = useStoreQuery(
    KEY,
    (_, signal) => loadAtlas(ws, signal, progress.set),
    {
      ...afterRefiling,
      structuralSharing: false,
    },
  );
  const queryKey = storeKey(ws, KEY);

  async function commit(atlas: Atlas, nodes: Iterable<number>) {
    const state = client.getQueryState<Atlas>(queryKey);
    const behind = state?.isInvalidated || state?.data?.graph !== atlas.graph;
    client.setQueryData(queryKey, atlas);
    const places = Array.from(nodes, node => placeOf(atlas, node));
    await savePlaces(ws, { places, gone: [], clusteredAt: atlas.clusteredAt });
    if (behind) await client.invalidateQueries({ queryKey });
  }

  const [tidying, setTidying] = useState(false);
  const cancelled = useRef(false);
  async function tidy(before: Atlas, onReady: (points: Points) => void) {
    cancelled.current = false;
    progress.set(0);
    setTidying(true);
    const after = await act(() =>
      finishInSlices(tidied(before, paneAspect()), {
        onProgress: progress.set,
        cancelled: () => cancelled.current,
      }),
    );
    setTidying(false);
    if (!after) return;
    onReady(after.points);
    await act(async () => {
      await commit(after, after.graph.ranked);
      return { undo: () => commit(before, before.graph.ranked) };
    }, t('graph.tidied'));
  }

  return {
    query,
    progress,
    tidying,
    tidy,
    /** Shows and saves an atlas in which these nodes have changed. */
    change: (atlas: Atlas, nodes: number[]) =>
      void act(() => commit(atlas, nodes)),
    cancel: () => {
      cancelled.current = true;
      if (query.data) return;
      void client.cancelQueries({ queryKey });
      showView('List');
    },
  };
}

export type AtlasKeeper = ReturnType<typeof useAtlas>;
