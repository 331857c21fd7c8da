import { useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import type {
  Store,
  StoreChange,
  Workspace,
  WorkspaceStore,
} from '../store/types';
import { inWorkspace, listWorkspaces } from '../store/workspaces';
import { requiredContext } from './required';
import { useSettings } from './SettingsContext';

/** During a run of changes, such as an import, screens are refreshed this often. */
const REFRESH_MS = 200;

export type ChangeTest = (change: StoreChange) => boolean;

/** What every query of the store shares: it works offline, and stays fresh until a change that it cares about. */
export const localQuery = (staleAfter: ChangeTest) =>
  ({
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 60_000,
    retry: false,
    meta: { staleAfter },
  }) as const;

function useRefreshOnChange(store: Store) {
  const client = useQueryClient();
  useEffect(() => {
    const waiting: StoreChange[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refresh() {
      const changes = waiting.splice(0);
      timer = changes.length > 0 ? setTimeout(refresh, REFRESH_MS) : undefined;
      const predicate = ({ meta }: Query) =>
        Boolean(meta?.staleAfter) &&
        changes.some(meta?.staleAfter as ChangeTest);
      void client.invalidateQueries({ predicate });
    }

    const unsubscribe = store.subscribe(change => {
      waiting.push(change);
      timer ??= setTimeout(refresh, 0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      client.removeQueries({ queryKey: ['store'] });
    };
  }, [client, store]);
}

const [StoreContext, useStore] = requiredContext<Store>('Store');
const ListContext = createContext<readonly Workspace[]>([]);
const OpenContext = createContext<WorkspaceStore | null>(null);

export { useStore };

export const useWorkspaces = () => use(ListContext);

/** Null until the first workspace exists. For providers, which are mounted during onboarding too. */
export const useWorkspaceIfAny = () => use(OpenContext);

/** What the store's functions take. It changes only when another workspace is opened. */
export function useWorkspace(): WorkspaceStore {
  const ws = useWorkspaceIfAny();
  if (!ws) throw new Error('No workspace is open.');
  return ws;
}

/** The open workspace's name, location and counts. */
export function useWorkspaceDetails(): Workspace {
  const { id } = useWorkspace();
  return useWorkspaces().find(workspace => workspace.id === id)!;
}

interface Props {
  store: Store;
  children: ReactNode;
}

export function WorkspaceProvider({ store, children }: Props) {
  useRefreshOnChange(store);
  const { workspaceId } = useSettings().settings;
  const { data: all } = useQuery({
    ...localQuery(({ subject }) => ['workspaces', 'notes'].includes(subject)),
    queryKey: ['store', 'workspaces'],
    queryFn: () => listWorkspaces(store),
    throwOnError: (_error, query) => query.state.data === undefined,
  });
  const { id, key } = all?.find(each => each.id === workspaceId) ??
    all?.[0] ?? { id: null, key: 0 };
  const ws = useMemo(
    () => (id === null ? null : inWorkspace(store, { id, key })),
    [store, id, key],
  );

  return (
    all && (
      <StoreContext value={store}>
        <ListContext value={all}>
          <OpenContext value={ws}>{children}</OpenContext>
        </ListContext>
      </StoreContext>
    )
  );
}
