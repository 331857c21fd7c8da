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

const PLAIN_SIGNS: Record<string, string> = {
  '\xa0': ' ',
  '\u202f': ' ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const TYPOGRAPHIC = new RegExp(`[${Object.keys(PLAIN_SIGNS).join('')}]`, 'g');

/** As `nameKey`, and equal too where a keyboard curled a quote, lengthened a dash or typed a no-break space. */
export const looseKey = (name: string) =>
  nameKey(name).replace(TYPOGRAPHIC, sign => PLAIN_SIGNS[sign]);

/** The one key under which the candidates for a link's target are looked up. */
export function linkKey(target: string): string {
  let name = fileNameOf(target).trim();
  // Twice, since the note "README.md" is the file README.md.md.
  if (name.includes('.'))
    name = withoutNoteExtension(withoutNoteExtension(name));
  return looseKey(spellable(name));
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
  for (const keyOf of [nameKey, looseKey]) {
    const rank = ranking(link, folderOf(fromPath), keyOf);
    let best: Candidate | null = null;
    let bestRank = Infinity;
    for (const candidate of candidates) {
      const own = rank(candidate);
      if (own < bestRank) [best, bestRank] = [candidate, own];
    }
    if (best) return best;
  }
  return null;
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
function ranking(
  { kind, target }: LinkTarget,
  folder: string,
  keyOf: (name: string) => string,
) {
  const wanted = keyOf(target);
  const here = keyOf(folder);
  const hasFolder = wanted.includes('/');
  const isRelative = /^\.\.?\//.test(wanted);
  const exact = kind === 'path' ? resolvePath(folder, target) : null;
  const beside = placeBeside(kind, here, wanted);
  const rooted = isRelative ? null : resolvePath('', wanted);
  const rootFirst = kind === 'wiki' && hasFolder;

  return (candidate: LinkCandidate): number => {
    if (candidate.path === exact) return 0;
    const path = keyOf(candidate.path);
    const spellings = [path, withoutNoteExtension(path)];
    const isAt = (place: string | null) =>
      place !== null && spellings.includes(place);
    const title = keyOf(candidate.title ?? '');

    if (rootFirst && isAt(rooted)) return 1;
    if (isAt(beside)) return title === wanted ? 2 : 3;
    if (hasFolder && isAt(rooted)) return 4;
    if (kind === 'wiki' && title === wanted) return 5;
    if (rooted && spellings.some(own => `/${own}`.endsWith(`/${rooted}`))) {
      return 6;
    }
    if (kind === 'path') return Infinity;

    const names = [title, ...(candidate.aliases ?? []).map(keyOf)];
    if (names.includes(wanted)) return folderOf(path) === here ? 7 : 8;
    const bare = formatOf(wanted) ? withoutNoteExtension(wanted) : null;
    if (bare !== null && spellable(title) === spellable(bare)) return 9;
    return [...names, ...spellings].some(name => spellable(name) === wanted)
      ? 10
      : Infinity;
  };
}
