import type { GraphNote, GraphRows, NodeKey } from '../graph/noteGraph';
import type { LinkTarget } from '../notes/types';
import { pageBacklinks, type Quote } from './backlinks';
import { type Condition, filterSql } from './filter';
import { followLink, placeFor } from './notes';
import { LIST, list } from './sql';
import type { NoteFilter, WorkspaceStore } from './types';

/** Many rows cross from the database's thread far quicker as one JSON text. A page of them parses in a few milliseconds. */
export const ROWS_A_PAGE = 4000;

export type Packed = [{ json: string }];

export const unpack = <Row>([{ json }]: Packed) => JSON.parse(json) as Row[];

type NoteRow = [number, string, string, string | null, string[]];

/** The notes whose key meets the condition, and the links that leave them. */
async function readPart(
  ws: WorkspaceStore,
  keys: Condition,
): Promise<GraphRows> {
  const params = [...keys.params, ws.key];
  const leaving = `FROM links WHERE source ${keys.sql} AND +workspace = ?`;
  const [notes, ends, unwritten] = await ws.store.batch<
    [Packed, Packed, Packed]
  >(
    [
      `SELECT json_group_array(json_array(key, id, title, folder_id, json(tags))) AS json
       FROM notes WHERE key ${keys.sql} AND +workspace = ? AND deleted_at IS NULL`,
      `SELECT '[' || ifnull(group_concat(source || ',' || ifnull(target, json_quote(leaf))), '') || ']' AS json ${leaving}`,
      `SELECT json_group_array(json_array(leaf, kind, target_title)) AS json ${leaving} AND +target IS NULL`,
    ].map(sql => [sql, params]),
  );
  return {
    notes: unpack<NoteRow>(notes).map(([key, id, title, folderId, tags]) => ({
      key,
      id,
      title,
      folderId,
      tags,
    })),
    ends: unpack<NodeKey>(ends),
    unwritten: unpack<[string, LinkTarget['kind'], string]>(unwritten).map(
      ([leaf, kind, target]) => [leaf, placeFor({ kind, target }, '').title],
    ),
  };
}

/** Every note and link of the workspace. The next page is read while one is unpacked, and no more, so that other reads get their turn. */
export async function readGraph(ws: WorkspaceStore): Promise<GraphRows> {
  const pages = await ws.store.all<{ page: number }>(
    `SELECT DISTINCT key / ${ROWS_A_PAGE} AS page FROM notes WHERE workspace = ? AND deleted_at IS NULL ORDER BY page`,
    [ws.key],
  );
  const parts: Promise<GraphRows>[] = [];
  for (const { page } of pages) {
    const params = [page * ROWS_A_PAGE, (page + 1) * ROWS_A_PAGE - 1];
    const read = () => readPart(ws, { sql: 'BETWEEN ? AND ?', params });
    parts.push(parts.at(-2)?.then(read) ?? read());
  }
  return joined(await Promise.all(parts));
}

const joined = (parts: GraphRows[]): GraphRows => ({
  notes: ([] as GraphNote[]).concat(...parts.map(part => part.notes)),
  ends: ([] as NodeKey[]).concat(...parts.map(part => part.ends)),
  unwritten: [...new Map(parts.flatMap(part => part.unwritten))],
});

/** A note and those within `depth` links of it, nearest first, up to `most`. `cut` says that there are more. */
export async function readNearby(
  ws: WorkspaceStore,
  id: string,
  depth: number,
  most: number,
) {
  const keysOf = (rows: { key: number }[]) => rows.map(row => row.key);
  let edge = keysOf(
    await ws.store.all('SELECT key FROM notes WHERE id = ? AND workspace = ?', [
      id,
      ws.key,
    ]),
  );
  const found = [...edge];
  for (let step = 0; step < depth && found.length <= most; step++) {
    edge = keysOf(
      await ws.store.all(
        `SELECT DISTINCT key FROM (
           SELECT target AS key FROM links WHERE source IN ${LIST}
           UNION ALL SELECT source FROM links WHERE target IN ${LIST}
         ) WHERE key NOT IN ${LIST} LIMIT ?`,
        [list(edge), list(edge), list(found), most + 1 - found.length],
      ),
    );
    found.push(...edge);
  }
  const kept = found.slice(0, most);
  const rows = joined([
    await readPart(ws, { sql: `IN ${LIST}`, params: [list(kept)] }),
  ]);
  const own = new Set(
    rows.ends.filter((_, at) => at % 2 && rows.ends[at - 1] === found[0]),
  );
  const unwritten = rows.unwritten.filter(([leaf]) => own.has(leaf));
  return {
    rows: { ...rows, unwritten: unwritten.slice(0, most - kept.length) },
    cut: found.length + unwritten.length > most,
  };
}

/** The keys of the notes that pass a filter. */
export async function keysMatching(ws: WorkspaceStore, filter: NoteFilter) {
  const { sql, params } = filterSql(ws, filter);
  const [keys] = await ws.store.batch<[Packed]>([
    [
      `SELECT json_group_array(n.key) AS json FROM notes n WHERE ${sql}`,
      params,
    ],
  ]);
  return unpack<number>(keys);
}

/** The sentence in which one note first links to another. */
export async function quoteLink(
  ws: WorkspaceStore,
  source: GraphNote,
  target: GraphNote,
): Promise<Quote | null> {
  const { items } = await pageBacklinks(ws, target.id, {
    after: [source.key + 1],
    limit: 1,
  });
  return items.find(({ note }) => note.key === source.key)?.quotes[0] ?? null;
}

/** Creates the note that a hollow node stands for, as following a link to it would. Null if no link names it any more. */
export async function writeUnwritten(ws: WorkspaceStore, leaf: NodeKey) {
  const link = await ws.store.first<LinkTarget & { id: string }>(
    `SELECT n.id, l.kind, l.target_title AS target FROM links l JOIN notes n ON n.key = l.source
     WHERE l.workspace = ? AND l.leaf = ? ORDER BY l.target IS NOT NULL, l.source DESC LIMIT 1`,
    [ws.key, leaf],
  );
  return link && followLink(ws, link.id, link);
}
