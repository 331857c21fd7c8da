import { withoutNoteExtension } from '../notes/formats';
import { nameKey } from '../notes/names';
import { sortedByCodePoint } from './spelling';
import type { WorkspaceStore } from './types';

export interface NoteFacts {
  title: string;
  tags: string[];
  day: string | null;
  /** The paths of the other notes that it links to. */
  links: string[];
  unresolved: string[];
  warning: boolean;
}

type FactsRow = Pick<NoteFacts, 'title' | 'day'> &
  Record<'path' | 'tags' | 'links' | 'unresolved', string> & {
    warning: number;
  };

const items = (json: string) => JSON.parse(json) as string[];

/** Each missing note once, as it was first spelled. */
const distinctNames = (names: string[]) => [
  ...new Map(names.reverse().map(name => [nameKey(name), name])).values(),
];

/** What the store's indexes hold for each note, by its path. */
export async function noteFacts(
  ws: WorkspaceStore,
): Promise<Record<string, NoteFacts>> {
  const rows = await ws.store.all<FactsRow>(
    `SELECT n.path, n.title, n.tags, n.day, n.header_warning AS warning,
       (SELECT json_group_array(DISTINCT t.path) FROM links l JOIN notes t ON t.key = l.target
        WHERE l.source = n.key AND t.key <> n.key) AS links,
       (SELECT json_group_array(target_title) FROM links WHERE source = n.key AND target IS NULL) AS unresolved
     FROM notes n WHERE n.workspace = ? AND n.deleted_at IS NULL ORDER BY n.path`,
    [ws.key],
  );
  return Object.fromEntries(
    rows.map(row => [
      row.path,
      {
        title: row.title,
        tags: sortedByCodePoint(items(row.tags)),
        day: row.day,
        links: sortedByCodePoint(items(row.links)),
        unresolved: sortedByCodePoint(
          distinctNames(items(row.unresolved).map(withoutNoteExtension)),
        ),
        warning: row.warning === 1,
      },
    ]),
  );
}
