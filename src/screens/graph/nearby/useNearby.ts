import { useRef } from 'react';
import { type Atlas, chart, toSaved } from '../../../graph/atlas';
import { readRows } from '../../../graph/noteGraph';
import { afterRefiling } from '../../../hooks/useLibrary';
import { usePreference } from '../../../hooks/usePreference';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { readNearby } from '../../../store/graph';
import { finish, finishInSlices } from '../../../utils/work';
import { paneAspect } from '../paneAspect';

export const MOST_NEARBY = 120;

export interface Nearby {
  atlas: Atlas;
  centre: number;
  cut: boolean;
  /** The note and the depth. */
  topic: string;
}

/** The map around one note. A save adds to it and takes from it, and leaves the rest in place. */
export function useNearby(noteId: string) {
  const [depth, setDepth, ready] = usePreference('graph.depth', 1);
  const last = useRef<{ nearby: Nearby; read: string }>(undefined);
  const topic = `${noteId} ${depth}`;
  const query = useStoreQuery(
    ['graph', 'nearby', topic],
    async (ws, signal) => {
      const { rows, cut } = await readNearby(ws, noteId, depth, MOST_NEARBY);
      const read = JSON.stringify(rows);
      const before = last.current?.nearby.topic === topic ? last.current : null;
      if (before?.read === read) return before.nearby;

      const saved = before ? toSaved(before.nearby.atlas) : undefined;
      const atlas = await finishInSlices(
        chart(finish(readRows(rows)), saved, paneAspect()),
        {
          cancelled: () => signal.aborted,
        },
      );
      const centre = rows.notes.findIndex(note => note.id === noteId);
      if (!atlas || centre === -1) return null;
      last.current = { nearby: { atlas, centre, cut, topic }, read };
      return last.current.nearby;
    },
    {
      ...afterRefiling,
      enabled: ready,
      keepPrevious: true,
      structuralSharing: false,
    },
  );
  return { query, depth, setDepth };
}
