import { nameKey, noteFileName, numberedTitle } from '../notes/names';
import { joinPath } from '../notes/paths';
import { LIST, list } from './sql';
import type { Reader, WorkspaceStore } from './types';

/** Hands out names that no note has and that were not handed out before, within one transaction. */
function nameRegister(
  db: Reader,
  ws: WorkspaceStore,
  column: 'title_key' | 'path_key',
  lastNumbers = new Map<string, number>(),
) {
  const holders = new Map<string, string[]>();

  async function load(names: readonly string[]): Promise<void> {
    const keys = names.map(nameKey).filter(key => !holders.has(key));
    if (keys.length === 0) return;
    for (const key of keys) holders.set(key, []);
    const rows = await db.all<{ key: string; id: string }>(
      `SELECT ${column} AS key, id FROM notes WHERE workspace = ? AND deleted_at IS NULL AND ${column} IN ${LIST}`,
      [ws.key, list(keys)],
    );
    for (const { key, id } of rows) holders.get(key)?.push(id);
  }

  /** Takes the name if no note but the one with this id has it. */
  async function take(name: string, id?: string): Promise<boolean> {
    await load([name]);
    const ids = holders.get(nameKey(name))!;
    if (ids.some(holder => holder !== id)) return false;
    ids.push(id ?? 'a new note');
    return true;
  }

  /** Takes the first free one of `nth(1)`, `nth(2)` and so on. */
  async function takeFirst(
    nth: (n: number) => string,
    id?: string,
  ): Promise<string> {
    const series = nameKey(nth(1));
    for (let n = id ? 1 : (lastNumbers.get(series) ?? 0) + 1; ; n++) {
      const name = nth(n);
      // Looks twice as far ahead each time, so that a thousand namesakes take ten queries.
      if (!holders.has(nameKey(name)))
        await load(Array.from({ length: n }, (_, ahead) => nth(n + ahead)));
      if (await take(name, id)) {
        lastNumbers.set(series, n);
        return name;
      }
    }
  }

  return { load, take, takeFirst };
}

/**
 * Finds free titles and paths. A note's own, given by its id, count as free. `titleNumbers` carries the numbering of
 * namesakes from one transaction to the next.
 */
export function placesIn(
  db: Reader,
  ws: WorkspaceStore,
  titleNumbers?: Map<string, number>,
) {
  const titles = nameRegister(db, ws, 'title_key', titleNumbers);
  const paths = nameRegister(db, ws, 'path_key');
  return {
    /** Looks up in two queries what would otherwise take two for each note. */
    async expect(places: readonly { title: string; path: string }[]) {
      await titles.load(places.map(({ title }) => title));
      await paths.load(places.map(({ path }) => path));
    },
    takeTitle: (title: string, id?: string, from = 1) =>
      titles.takeFirst(n => numberedTitle(title, from - 1 + n), id),
    takePath: paths.take,
    takePathFor: (
      folder: string,
      title: string,
      extension: string,
      id?: string,
    ) =>
      paths.takeFirst(
        n => joinPath(folder, noteFileName(title, extension, n)),
        id,
      ),
  };
}
