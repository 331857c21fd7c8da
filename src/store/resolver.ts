import { withoutNoteExtension } from '../notes/formats';
import {
  candidateKeys,
  type LinkCandidate,
  linkKey,
  resolveLink,
} from '../notes/links/resolve';
import { nameKey } from '../notes/names';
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

function grouped<Item>(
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
    [path, withoutNoteExtension(path)].map(nameKey),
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

/** Resolves links among candidates, given in the order they were taken. */
export function resolverOver<Candidate extends LinkCandidate>(
  candidates: readonly Candidate[],
): Resolver<Candidate> {
  const byLeaf = grouped(candidates, candidateKeys);
  const distant = new Map<string, Candidate | null>();
  let byPath: Map<string, Candidate[]> | undefined;
  let byFolder: Map<string, Candidate[]> | undefined;

  return (link, fromPath) => {
    const leaf = linkKey(link.target);
    const namesakes = byLeaf.get(leaf) ?? [];
    if (namesakes.length === 0) return null;
    if (namesakes.length <= FEW_NAMESAKES)
      return resolveLink(link, fromPath, namesakes);

    // A vault may have an index.md in each of thousands of folders. Only those near the note, and the one that the
    // link would mean from anywhere else, can win.
    byPath ??= grouped(candidates, spellingsOf);
    byFolder ??= grouped(candidates, one =>
      candidateKeys(one).map(key => `${nameKey(folderOf(one.path))}/${key}`),
    );
    const here = nameKey(folderOf(fromPath));
    const wanted = nameKey(link.target);
    const asked = `${link.kind} ${wanted}`;
    if (!distant.has(asked)) {
      const pool =
        wanted.includes('/') && byPath.get(resolvePath('', wanted) ?? '');
      const relative = /^\.\.?\//.test(wanted);
      distant.set(
        asked,
        relative ? null : resolveLink(link, '\0/', pool || namesakes),
      );
    }
    const far = distant.get(asked);
    return resolveLink(link, fromPath, [
      ...(byPath.get(`/${resolvePath(here, wanted)}`) ?? []),
      ...(byFolder.get(`${here}/${leaf}`) ?? []),
      ...(far ? [far] : []),
    ]);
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
