import { normalizeTag } from '../../notes/syntax';
import type { Library } from '../library/Library';
import { wordKeys } from '../text/terms';

const LONGEST_NEW_TAG = 40;
const MOST_WORDS = 3;

/** Equal for spellings of one tag: they differ only in case, accents, plural endings, hyphens and other signs. */
export const tagKey = (tag: string) =>
  tag
    .split('/')
    .map(
      part =>
        joinedKey(wordKeys(part)) +
          (part.match(/\p{Extended_Pictographic}/gu)?.join('') ?? '') || part,
    )
    .join('/');

/** Words run together, but not numbers: 1.10 is not 11.0. */
export const joinedKey = (keys: readonly string[]) =>
  keys.join(' ').replace(/(?<!\d) | (?!\d)/g, '');

export const leafOf = (tag: string) => tag.slice(tag.lastIndexOf('/') + 1);

const spellings = new WeakMap<object, string>();

/** The library's tags under the key of their last part, the most used first. */
export function tagsByName({ tagged }: Library): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const [tag, notes] of Array.from(tagged).sort(
    (a, b) => b[1].size - a[1].size,
  )) {
    const key = spellings.get(notes) ?? tagKey(leafOf(tag));
    spellings.set(notes, key);
    if (!names.get(key)?.push(tag)) names.set(key, [tag]);
  }
  return names;
}

/** A tag as a model wrote it, as the library spells it if it has it. Null if it can't be a tag. */
export function foldTag(
  written: string,
  names: Map<string, string[]>,
): string | null {
  const tag = normalizeTag(written);
  const key = tagKey(tag);
  const alike = names.get(leafOf(key)) ?? [];
  const own =
    alike.find(other => other === tag) ??
    alike.find(other => tagKey(other) === key) ??
    alike.find(other => !tag.includes('/') || !other.includes('/'));
  if (own) return own;
  const isName =
    /^[\p{L}\p{N}][\p{L}\p{M}\p{N}_./+#-]*(?<![._-])$/u.test(tag) &&
    /\p{L}/u.test(tag);
  return isName &&
    tag.length <= LONGEST_NEW_TAG &&
    tag.split('-').length <= MOST_WORDS
    ? tag
    : null;
}

export interface TagCount {
  name: string;
  noteCount: number;
}

export interface TagMerge {
  from: TagCount;
  into: TagCount;
}

/** Each tag that is another spelling of a more used one. A child is left to move with its parent. */
export function nearDuplicates(tags: readonly TagCount[]): TagMerge[] {
  const kept = new Map<string, TagCount>();
  const merges: TagMerge[] = [];
  for (const tag of [...tags].sort(
    (a, b) => b.noteCount - a.noteCount || a.name.length - b.name.length,
  )) {
    const leaf = leafOf(tag.name);
    const key = tag.name.slice(0, -leaf.length) + tagKey(leaf);
    const into = kept.get(key);
    if (into) merges.push({ from: tag, into });
    else kept.set(key, tag);
  }
  return merges;
}
