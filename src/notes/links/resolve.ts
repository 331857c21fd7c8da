import { formatOf, withoutNoteExtension } from '../formats';
import { nameKey } from '../names';
import { fileNameOf, folderOf, resolvePath } from '../paths';
import type { LinkTarget } from '../types';

/** A note or an attachment that a link might mean. An attachment has only a path. */
export interface LinkCandidate {
  path: string;
  title?: string;
  aliases?: readonly string[];
}

/** A name as a wiki-link can spell it: with hyphens for the signs that would end the target. */
export const spellable = (name: string) => name.replace(/[#|[\]\\\n]/g, '-');

/** The one key under which the candidates for a link's target are looked up. */
export function linkKey(target: string): string {
  let name = fileNameOf(target).trim();
  // Twice, since the note "README.md" is the file README.md.md.
  if (name.includes('.'))
    name = withoutNoteExtension(withoutNoteExtension(name));
  return nameKey(spellable(name));
}

/** Every key under which a link may ask for this candidate. */
export function candidateKeys(candidate: LinkCandidate): string[] {
  const { path, title = path, aliases = [] } = candidate;
  return [...new Set([path, title, ...aliases].map(linkKey))];
}

/**
 * What a link in the note at `fromPath` leads to, or null.
 * `candidates` are those that have its `linkKey` among their `candidateKeys`, in the order they were taken.
 */
export function resolveLink<Candidate extends LinkCandidate>(
  link: LinkTarget,
  fromPath: string,
  candidates: readonly Candidate[],
): Candidate | null {
  // Most links name the one note that they can mean.
  if (
    candidates.length === 1 &&
    link.kind === 'wiki' &&
    candidates[0].title === link.target
  )
    return candidates[0];
  const rank = ranking(link, folderOf(fromPath));
  let best: Candidate | null = null;
  let bestRank = Infinity;
  for (const candidate of candidates) {
    const own = rank(candidate);
    if (own < bestRank) [best, bestRank] = [candidate, own];
  }
  return best;
}

/** Where a target leads from a folder. As in Obsidian, a wiki-link that climbs too far stops at the root. */
export const placeBeside = (
  kind: LinkTarget['kind'],
  folder: string,
  target: string,
) =>
  resolvePath(folder, target) ??
  (kind === 'wiki' ? resolvePath('', target.replaceAll('../', '')) : null);

/** Lower is better, and Infinity is no match. */
function ranking({ kind, target }: LinkTarget, folder: string) {
  const wanted = nameKey(target);
  const here = nameKey(folder);
  const hasFolder = wanted.includes('/');
  const isRelative = /^\.\.?\//.test(wanted);
  const exact = kind === 'path' ? resolvePath(folder, target) : null;
  const beside = placeBeside(kind, here, wanted);
  const rooted = isRelative ? null : resolvePath('', wanted);
  const rootFirst = kind === 'wiki' && hasFolder;

  return (candidate: LinkCandidate): number => {
    if (candidate.path === exact) return 0;
    const path = nameKey(candidate.path);
    const spellings = [path, withoutNoteExtension(path)];
    const isAt = (place: string | null) =>
      place !== null && spellings.includes(place);
    const title = nameKey(candidate.title ?? '');

    if (rootFirst && isAt(rooted)) return 1;
    if (isAt(beside)) return title === wanted ? 2 : 3;
    if (hasFolder && isAt(rooted)) return 4;
    if (kind === 'wiki' && title === wanted) return 5;
    if (rooted && spellings.some(own => `/${own}`.endsWith(`/${rooted}`))) {
      return 6;
    }
    if (kind === 'path') return Infinity;

    const names = [title, ...(candidate.aliases ?? []).map(nameKey)];
    if (names.includes(wanted)) return folderOf(path) === here ? 7 : 8;
    const bare = formatOf(wanted) ? withoutNoteExtension(wanted) : null;
    if (bare !== null && spellable(title) === spellable(bare)) return 9;
    return [...names, ...spellings].some(name => spellable(name) === wanted)
      ? 10
      : Infinity;
  };
}
