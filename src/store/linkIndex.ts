import { candidateKeys, linkKey } from '../notes/links/resolve';
import type { LinkTarget } from '../notes/types';
import type { SqlValue } from '../platform/ports/database';
import type { Written } from './noteIndex';
import { candidatesFor, resolverOver } from './resolver';
import { insertRows, LIST, list } from './sql';
import type { Transaction, WorkspaceStore } from './types';

interface LinkRow extends LinkTarget {
  source: number;
  position: number;
  fromPath: string;
}

const spelling = ({ kind, target }: LinkTarget) => `${kind} ${target}`;

function distinctLinks({ note, parsed }: Written): LinkRow[] {
  if (note.deletedAt !== null) return [];
  const links = new Map(parsed.links.map(link => [spelling(link), link]));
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

/** True of a note in `notes n` that has no link in or out, but for links to itself. */
const UNLINKED = `NOT EXISTS (SELECT 1 FROM links WHERE source = n.key AND target IS NOT source)
  AND NOT EXISTS (SELECT 1 FROM links WHERE target = n.key AND target <> source)`;

/** The written notes whose names or links are not those in the index, with their links and the notes that the old ones led to. */
async function outdated(tx: Transaction, written: readonly Written[]) {
  const known = written.flatMap(({ before }) => before?.key ?? []);
  const rows =
    known.length === 0
      ? []
      : await tx.all<{ source: number; spelled: string; targets: string }>(
          `SELECT source, json_group_array(kind || ' ' || target_title) AS spelled, json_group_array(target) AS targets
           FROM links WHERE source IN ${LIST} GROUP BY source`,
          [list(known)],
        );
  const stored = new Map(rows.map(row => [row.source, row]));
  return written.flatMap(one => {
    const { key } = one.note;
    const { spelled = '[]', targets = '[]' } = stored.get(key) ?? {};
    const links = distinctLinks(one);
    return one.renamed || spelled !== list(links.map(spelling))
      ? { key, links, ledTo: JSON.parse(targets) as (number | null)[] }
      : [];
  });
}

/**
 * Keeps links resolved, and tells whether any names or links changed. It reads only the links and notes that share a
 * name with the written ones.
 */
export async function indexLinks(
  tx: Transaction,
  ws: WorkspaceStore,
  written: readonly Written[],
): Promise<boolean> {
  const sources = await outdated(tx, written);
  if (sources.length === 0) return false;
  tx.run(`DELETE FROM links WHERE source IN ${LIST}`, [
    list(sources.map(({ key }) => key)),
  ]);
  const incoming = await indexNames(
    tx,
    ws,
    written.filter(({ renamed }) => renamed),
  );
  const outgoing = sources.flatMap(({ links }) => links);
  const resolve = resolverOver(
    await candidatesFor(tx, ws, outgoing.concat(incoming)),
  );
  const targetOf = (link: LinkRow) => resolve(link, link.fromPath)?.key ?? null;
  const ends = new Set(sources.flatMap(({ key, ledTo }) => ledTo.concat(key)));
  const rows: SqlValue[][] = [];
  function lead(link: LinkRow, to: number | null) {
    const { source, position, kind, target } = link;
    rows.push([source, position, to, ws.key, kind, target, linkKey(target)]);
    ends.add(to);
  }

  for (const link of outgoing) lead(link, targetOf(link));
  for (const link of incoming) {
    const target = targetOf(link);
    if (target === link.leadsTo) continue;
    lead(link, target);
    ends.add(link.leadsTo);
  }
  insertRows(
    tx,
    'INSERT INTO links',
    rows,
    'ON CONFLICT DO UPDATE SET target = excluded.target',
  );
  tx.run(
    `UPDATE notes AS n SET unlinked = NOT unlinked WHERE key IN ${LIST} AND unlinked <> (${UNLINKED})`,
    [JSON.stringify([...ends])],
  );
  return true;
}
