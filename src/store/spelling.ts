import { indexText } from '../notes/search/tokens';

/** Without case and accents. */
export const foldText = (text: string) => indexText(text).toLowerCase().trim();

/** Sorts "Part 2" before "Part 10", and "Été" among the other words with an E. */
export const naturalOrder = (title: string) =>
  foldText(title).replace(/0*(\d+)/g, (_, digits: string) =>
    String(digits.length).padStart(3, '0').concat(digits),
  );

const BY_FREQUENCY = 'etaoinsrhldcumfpgwybvkxjqz';
const BITS_FOR_OTHERS = 5;

/**
 * A bit for each letter in a folded text. A name can match a query only if it has all the query's bits, which also
 * makes its number at least as great; rare letters have the high bits, so that this rules out most of an index.
 */
export function lettersIn(folded: string): number {
  let bits = 0;
  for (let at = 0; at < folded.length; at++) {
    const code = folded.charCodeAt(at);
    const bit =
      code > 127
        ? BY_FREQUENCY.length + (code % BITS_FOR_OTHERS)
        : BY_FREQUENCY.indexOf(folded[at]);
    if (bit >= 0) bits |= 1 << bit;
  }
  return bits;
}

/** In the order of their code points, which differs from JavaScript's own only in that surrogates come last. */
export function sortedByCodePoint<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string = String,
): Item[] {
  return items
    .map(item => ({
      item,
      key: textOf(item).replace(/[\ud800-\udbff]/g, '\uffff$&'),
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
