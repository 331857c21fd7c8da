import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useShown } from '../context/ShownContext';
import {
  localQuery,
  useWorkspace,
  type ChangeTest,
} from '../context/WorkspaceContext';
import type { Cursor, Page, WorkspaceStore } from '../store/types';

interface Options {
  enabled?: boolean;
  /** Goes on showing the last key's result while this one loads. */
  keepPrevious?: boolean;
  /** Which of the workspace's changes call for a new read. By default, those to notes and folders. */
  staleAfter?: ChangeTest;
  /** Turn it off for a large result, which costs more to compare than to redraw. */
  structuralSharing?: boolean;
  /** How long the result is kept once nothing shows it, in milliseconds. */
  gcTime?: number;
}

const notesOrFolders: ChangeTest = ({ subject }) =>
  subject === 'notes' || subject === 'folders';

export const storeKey = (ws: WorkspaceStore, key: readonly unknown[]) => [
  'store',
  ws.id,
  ...key,
];

function useSharedOptions(key: readonly unknown[], options: Options) {
  const ws = useWorkspace();
  const { staleAfter = notesOrFolders, keepPrevious, ...rest } = options;
  const shared = {
    ...localQuery(change => change.workspaceId === ws.id && staleAfter(change)),
    ...rest,
    queryKey: storeKey(ws, key),
    // A covered screen reads nothing, and catches up when it shows again.
    enabled: useShown() && options.enabled !== false,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
  return { ws, shared };
}

/** Reads from the open workspace, and again after each change. */
export function useStoreQuery<Data>(
  key: readonly unknown[],
  read: (ws: WorkspaceStore, signal: AbortSignal) => Promise<Data>,
  options: Options = {},
) {
  const { ws, shared } = useSharedOptions(key, options);
  return useQuery({ ...shared, queryFn: ({ signal }) => read(ws, signal) });
}

/** The same for a list that loads as it scrolls: give `loadMore` to the list's `onEndReached`. */
export function useStorePages<Item>(
  key: readonly unknown[],
  read: (ws: WorkspaceStore, after: Cursor | null) => Promise<Page<Item>>,
  options: Options = {},
) {
  const { ws, shared } = useSharedOptions(key, options);
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      ...shared,
      queryFn: ({ pageParam }) => read(ws, pageParam),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (page: Page<Item>) => page.next,
    },
  );
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { items, error, refetch, hasMore: hasNextPage, loadMore };
}
