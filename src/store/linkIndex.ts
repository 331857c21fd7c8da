import { candidateKeys, linkKey } from '../notes/links/resolve';
import type { LinkTarget } from '../notes/types';
import type { Written } from './noteIndex';
import { candidatesFor, resolverOver } from './resolver';
import { insertRows, LIST, list } from './sql';
import type { Transaction, WorkspaceStore } from './types';

interface LinkRow extends LinkTarget {
  source: number;
  position: number;
  fromPath: string;
}

function distinctLinks({ note, parsed }: Written): LinkRow[] {
  if (note.deletedAt !== null) return [];
  const links = new Map(
    parsed.links.map(link => [`${link.kind} ${link.target}`, link]),
  );
  return Array.from(links.values(), ({ kind, target }, position) => ({
    source: note.key,
    position,
    fromPath: note.path,
    kind,
    target,
  }));
}

/** Rewrites the names of renamed notes, and gives the links whose meaning this may have changed. */
async function indexNames(
  tx: Transaction,
  ws: WorkspaceStore,
  renamed: readonly Written[],
) {
  if (renamed.length === 0) return [];
  const leaves = new Set<string>();
  const rows = renamed.flatMap(({ before, note }) => {
    const own = note.deletedAt === null ? candidateKeys(note) : [];
    for (const leaf of own.concat(before ? candidateKeys(before) : []))
      leaves.add(leaf);
    return own.map(leaf => [note.key, leaf, ws.key]);
  });
  tx.run(`DELETE FROM names WHERE note IN ${LIST}`, [
    list(renamed.map(({ note }) => note.key)),
  ]);
  insertRows(tx, 'INSERT OR IGNORE INTO names', rows);
  return tx.all<LinkRow & { leadsTo: number | null }>(
    `SELECT l.source, l.position, l.kind, l.target_title AS target, l.target AS leadsTo, n.path AS fromPath
     FROM links l CROSS JOIN notes n ON n.key = l.source WHERE l.workspace = ? AND l.leaf IN ${LIST}`,
    [ws.key, list(leaves)],
  );
}

/** Keeps links resolved. It reads only the links and notes that share a name with the written ones. */
export async function indexLinks(
  tx: Transaction,
  ws: WorkspaceStore,
  written: readonly Written[],
): Promise<void> {
  tx.run(`DELETE FROM links WHERE source IN ${LIST}`, [
    list(written.map(({ note }) => note.key)),
  ]);
  const incoming = await indexNames(
    tx,
    ws,
    written.filter(({ renamed }) => renamed),
  );
  const outgoing = written.flatMap(distinctLinks);
  const resolve = resolverOver(
    await candidatesFor(tx, ws, outgoing.concat(incoming)),
  );
  const targetOf = (link: LinkRow) => resolve(link, link.fromPath)?.key ?? null;
  const rowOf = (link: LinkRow, target: number | null) => [
    link.source,
    link.position,
    target,
    ws.key,
    link.kind,
    link.target,
    linkKey(link.target),
  ];

  const rows = outgoing.map(link => rowOf(link, targetOf(link)));
  for (const link of incoming) {
    const target = targetOf(link);
    if (target !== link.leadsTo) rows.push(rowOf(link, target));
  }
  insertRows(
    tx,
    'INSERT INTO links',
    rows,
    'ON CONFLICT DO UPDATE SET target = excluded.target',
  );
}
