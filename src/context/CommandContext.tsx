import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useObserved } from '../hooks/useObserved';
import type { Shortcut } from '../platform/ports/shell';
import { observable, type Observable } from '../utils/observable';
import { useAdapters } from './AdaptersContext';
import { useOverlay, type MenuItem } from './OverlayContext';
import { requiredContext } from './required';

/** A row of the one table that feeds the palette, the menus and the keys. */
export interface Command extends MenuItem {
  id: string;
  /** The menu that lists it, besides the palette. */
  menu?: 'library' | 'note' | 'ai';
}

const [CommandContext, useTable] =
  requiredContext<Observable<readonly Command[]>>('Commands');

/** A command keeps the place where it was first offered, so that menus don't reshuffle. */
const places = new Map<string, number>();
const byPlace = (a: Command, b: Command) =>
  places.get(a.id)! - places.get(b.id)!;

/** Offers these commands while the caller is mounted. The array must be memoised. */
export function useOfferCommands(commands: readonly Command[]) {
  const table = useTable();
  useEffect(() => {
    for (const { id } of commands)
      places.set(id, places.get(id) ?? places.size);
    table.set([...table.get(), ...commands].sort(byPlace));
    return () => table.set(table.get().filter(row => !commands.includes(row)));
  }, [table, commands]);
}

/** Every command on offer now. */
export const useCommands = () => useObserved(useTable());

/** Runs the command that has this id or shortcut, and shows its failure if it has one. */
export function useRunCommand() {
  const table = useTable();
  const overlay = useOverlay();
  return useCallback(
    (idOrShortcut: string) => {
      const command = table
        .get()
        .filter(row => row.id === idOrShortcut || row.shortcut === idOrShortcut)
        .pop();
      if (command && !command.disabled) overlay.attempt(command.run);
    },
    [table, overlay],
  );
}

/** The shortcuts in use. The array changes only when they do. */
export function useShortcuts(): readonly Shortcut[] {
  const table = useTable();
  const joined = useSyncExternalStore(table.subscribe, () =>
    table
      .get()
      .flatMap(row => row.shortcut ?? [])
      .sort()
      .join(' '),
  );
  return useMemo(
    () => joined.split(' ').filter(Boolean) as Shortcut[],
    [joined],
  );
}

function ShortcutListener() {
  const { keys } = useAdapters();
  const shortcuts = useShortcuts();
  const run = useRunCommand();
  useEffect(() => keys.listen(shortcuts, run), [keys, shortcuts, run]);
  return null;
}

export function CommandProvider({ children }: { children: ReactNode }) {
  const [table] = useState(() => observable<readonly Command[]>([]));
  return (
    <CommandContext value={table}>
      <ShortcutListener />
      {children}
    </CommandContext>
  );
}
