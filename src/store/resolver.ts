import { withoutNoteExtension } from '../notes/formats';
import {
  candidateKeys,
  type LinkCandidate,
  linkKey,
  looseKey,
  placeBeside,
  resolveLink,
  spellable,
} from '../notes/links/resolve';
import { folderOf, resolvePath } from '../notes/paths';
import type { LinkTarget } from '../notes/types';
import { type LinkedNote, linkedNotes } from './noteRows';
import { LIST, list } from './sql';
import type { Reader, WorkspaceStore } from './types';

export type Resolver<Candidate> = (
  link: LinkTarget,
  fromPath: string,
) => Candidate | null;

const FEW_NAMESAKES = 8;
/** The path of a note in a folder that no other is in. */
const NOWHERE = '\0/';

export function grouped<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => Iterable<string>,
) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** "a/b.md" is spelled "/a/b.md" from the root, and ends in "a/b.md" and "b.md"; each also without its extension. */
function* spellingsOf({ path }: LinkCandidate) {
  for (const whole of new Set(
    [path, withoutNoteExtension(path)].map(looseKey),
  )) {
    yield `/${whole}`;
    yield whole;
    for (
      let at = whole.indexOf('/');
      at >= 0;
      at = whole.indexOf('/', at + 1)
    ) {
      yield whole.slice(at + 1);
    }
  }
}

/**
 * A vault may have an index.md in each of thousands of folders. Of so many namesakes, only those near the note and the
 * one that the link would mean from anywhere else need be compared.
 */
function resolverAmongMany<Candidate extends LinkCandidate>(
  namesakes: readonly Candidate[],
): Resolver<Candidate> {
  const order = new Map(namesakes.map((one, n) => [one, n]));
  const byPath = grouped(namesakes, spellingsOf);
  const byFolder = grouped(namesakes, one => [looseKey(folderOf(one.path))]);
  // A target with a slash means a path, unless a name has one too or a path has a sign that links spell otherwise.
  const oddlyNamed = namesakes.filter(
    ({ path, title = '', aliases = [] }) =>
      spellable(path) !== path || [title, ...aliases].join().includes('/'),
  );
  const inOrder = (some: readonly Candidate[]) =>
    [...some].sort((a, b) => order.get(a)! - order.get(b)!);
  const fromAfar = new Map<string, Candidate | null>();

  return (link, fromPath) => {
    const here = looseKey(folderOf(fromPath));
    const wanted = looseKey(link.target);
    const asked = link.kind + link.target;
    if (!fromAfar.has(asked) && !/^\.\.?\//.test(wanted)) {
      const pool = wanted.includes('/')
        ? (byPath.get(resolvePath('', wanted) ?? '') ?? []).concat(oddlyNamed)
        : namesakes;
      fromAfar.set(asked, resolveLink(link, NOWHERE, inOrder(pool)));
    }
    const few = [
      byPath.get(`/${placeBeside(link.kind, here, wanted)}`) ?? [],
      byFolder.get(here) ?? [],
      fromAfar.get(asked) ?? [],
    ].flat() as Candidate[];
    return resolveLink(link, fromPath, inOrder(few));
  };
}

/** Resolves links among candidates, given in the order they were taken. */
export function resolverOver<Candidate extends LinkCandidate>(
  candidates: readonly Candidate[],
): Resolver<Candidate> {
  const byLeaf = grouped(candidates, candidateKeys);
  const crowded = new Map<string, Resolver<Candidate>>();
  return (link, fromPath) => {
    const leaf = linkKey(link.target);
    const namesakes = byLeaf.get(leaf);
    if (!namesakes) return null;
    if (namesakes.length <= FEW_NAMESAKES)
      return resolveLink(link, fromPath, namesakes);
    if (!crowded.has(leaf)) crowded.set(leaf, resolverAmongMany(namesakes));
    return crowded.get(leaf)!(link, fromPath);
  };
}

/** The notes that these links might lead to. */
export async function candidatesFor(
  db: Reader,
  ws: WorkspaceStore,
  links: readonly Pick<LinkTarget, 'target'>[],
): Promise<LinkedNote[]> {
  if (links.length === 0) return [];
  return linkedNotes(
    db,
    `WHERE key IN (SELECT note FROM names WHERE workspace = ? AND leaf IN ${LIST}) ORDER BY key`,
    [ws.key, leavesOf(links)],
  );
}

/** The parameter for `leaf IN ${LIST}`. */
export const leavesOf = (links: readonly Pick<LinkTarget, 'target'>[]) =>
  list(new Set(links.map(link => linkKey(link.target))));
