import { resolveLink } from '../notes/links/resolve';
import { nameKey } from '../notes/names';
import type { LinkTarget } from '../notes/types';
import { type LinkedNote, placeOfNote } from './noteRows';
import { candidatesFor, resolverOver } from './resolver';
import type { WorkspaceStore } from './types';

/** For each link in a note, the note that it leads to, or null. */
export async function resolveLinks(
  ws: WorkspaceStore,
  fromId: string,
  links: readonly LinkTarget[],
): Promise<(LinkedNote | null)[]> {
  const [from, candidates] = await Promise.all([
    placeOfNote(ws.store, ws, fromId),
    candidatesFor(ws.store, ws, links),
  ]);
  const resolve = resolverOver(candidates);
  return links.map(link => resolve(link, from.path));
}

export interface OutgoingLink extends LinkTarget {
  /** Of the note that it leads to. All null while it is unresolved. */
  id: string | null;
  title: string | null;
  path: string | null;
}

/** The other notes that a note links to, and the missing ones, each once, in the order of its text. */
export async function outgoingLinks(
  ws: WorkspaceStore,
  id: string,
): Promise<OutgoingLink[]> {
  const links = await ws.store.all<OutgoingLink>(
    `SELECT l.kind, l.target_title AS target, t.id, t.title, t.path
     FROM notes n JOIN links l ON l.source = n.key LEFT JOIN notes t ON t.key = l.target
     WHERE n.id = ? AND n.workspace = ? AND l.target IS NOT n.key ORDER BY l.position`,
    [id, ws.key],
  );
  const seen = new Set<string>();
  return links.filter(link => {
    const identity = link.id ?? nameKey(link.target);
    return !seen.has(identity) && seen.add(identity);
  });
}

/** How many other notes have a link that would break if this note were renamed. One by an alias would not. */
export async function countNotesToRewrite(
  ws: WorkspaceStore,
  id: string,
): Promise<number> {
  const { key, aliases, title } = await placeOfNote(ws.store, ws, id);
  const links = await ws.store.all<LinkTarget & { source: number }>(
    'SELECT source, kind, target_title AS target FROM links WHERE links.target = ?1 AND source <> ?1',
    [key],
  );
  const renamed = [
    { path: '', aliases: aliases.filter(alias => alias !== title) },
  ];
  return new Set(
    links
      .filter(link => !resolveLink(link, '', renamed))
      .map(link => link.source),
  ).size;
}
