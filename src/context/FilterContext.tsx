import { useMemo, useState, type ReactNode } from 'react';
import { requiredContext } from './required';
import { useWorkspaceIfAny } from './WorkspaceContext';

/** A `NoteFilter`, as the store takes it. */
export interface SharedFilter {
  folderId: string | null;
  tags: readonly string[];
  favorite: boolean;
}

const everything: SharedFilter = { folderId: null, tags: [], favorite: false };

const [FilterContext, useFilter] = requiredContext<{
  filter: SharedFilter;
  filtered: boolean;
  change: (changes: Partial<SharedFilter>) => void;
  /** Replaces the whole filter. With nothing given, it shows every note. */
  only: (filter?: Partial<SharedFilter>) => void;
}>('Filter');

export { useFilter };

/** The filter that carries across List, Calendar, Board, Table and Graph. Each workspace has its own. */
export function FilterProvider({ children }: { children: ReactNode }) {
  const id = useWorkspaceIfAny()?.id ?? '';
  const [filters, setFilters] = useState<Record<string, SharedFilter>>({});
  const filter = filters[id] ?? everything;

  const value = useMemo(() => {
    const change = (changes: Partial<SharedFilter>) =>
      setFilters(all => ({
        ...all,
        [id]: { ...everything, ...all[id], ...changes },
      }));
    return {
      filter,
      filtered:
        filter.folderId !== null || filter.tags.length > 0 || filter.favorite,
      change,
      only: (kept = {}) => change({ ...everything, ...kept }),
    };
  }, [filter, id]);

  return <FilterContext value={value}>{children}</FilterContext>;
}
