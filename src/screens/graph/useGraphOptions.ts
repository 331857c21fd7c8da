import { useFilter } from '../../context/FilterContext';
import type { ColorBy } from '../../graph/legend';
import { usePreference } from '../../hooks/usePreference';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { NoteFormat } from '../../notes/types';
import { keysMatching } from '../../store/graph';

export interface GraphOptions {
  colorBy: ColorBy;
  /** The ids of the legend's groups that alone are shown. */
  picked: readonly string[];
  hideOrphans: boolean;
  showUnresolved: boolean;
  format: NoteFormat | null;
  from: string | null;
  to: string | null;
}

const UNFILTERED = {
  picked: [],
  hideOrphans: false,
  format: null,
  from: null,
  to: null,
};
const DEFAULTS: GraphOptions = {
  ...UNFILTERED,
  colorBy: 'cluster',
  showUnresolved: false,
};

/** How the graph is filtered and coloured, beyond the filter that all views share. */
export function useGraphOptions() {
  const { only } = useFilter();
  const [options, set, ready] = usePreference('graph.options', DEFAULTS);
  return {
    options,
    ready,
    change: (changes: Partial<GraphOptions>) => set({ ...options, ...changes }),
    reset: () => {
      only();
      set({ ...options, ...UNFILTERED });
    },
  };
}

export interface Matching {
  /** Tells one filter's result from another's. */
  name: string;
  /** Null for every note. */
  keys: number[] | null;
}

/** The notes that pass the folder, tag, format and date filters. */
export function useMatching() {
  const { filter: shared, filtered } = useFilter();
  const { options, ready } = useGraphOptions();
  const { format, from, to } = options;
  const filter = { ...shared, format, from, to };
  return useStoreQuery(
    ['graph', 'matching', filter],
    async (ws): Promise<Matching> => ({
      name: JSON.stringify(filter),
      keys:
        filtered || format || from || to
          ? await keysMatching(ws, filter)
          : null,
    }),
    { enabled: ready, keepPrevious: true },
  );
}
