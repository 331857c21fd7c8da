// A note in the index is a list of 32-bit entries: 20 bits for a term, then 10 for how the note uses it.
import { languageOf } from '../text/languages';
import { termsOf, type Term } from '../text/terms';

export const USE_BITS = 10;
export const USE = (1 << USE_BITS) - 1;
const COUNT = 0xff;
const IN_OPENING = 0x100;
const IN_TITLE = 0x200;
const OPENING_TERMS = 30;

/** The most entries that a note has. */
export const MOST_ENTRIES = 400;

const WEIGHTS = Float32Array.from({ length: USE + 1 }, (_, use) => {
  const count =
    (use & COUNT) + (use & IN_OPENING ? 1 : 0) + (use & IN_TITLE ? 4 : 0);
  return count && 1 + Math.log(count);
});

export const termIn = (entry: number): Term => entry >>> USE_BITS;
export const countIn = (entry: number) => entry & COUNT;
export const isInTitle = (entry: number) => (entry & IN_TITLE) !== 0;
export const weightOf = (entry: number) => WEIGHTS[entry & USE];

/** The weightiest first, so that a large workspace can load only the start of each list. */
export function entriesFor(
  text: readonly Term[],
  title: readonly Term[],
): Uint32Array {
  const uses = new Map<Term, number>();
  for (const term of text) {
    const use = uses.get(term) ?? (uses.size < OPENING_TERMS ? IN_OPENING : 0);
    if (countIn(use) < COUNT) uses.set(term, use + 1);
  }
  for (const term of title) uses.set(term, (uses.get(term) ?? 0) | IN_TITLE);
  const weighty: number[] = [];
  const usedOnce: number[] = [];
  uses.forEach((use, term) =>
    (use === 1 ? usedOnce : weighty).push((term << USE_BITS) | use),
  );
  weighty.sort((a, b) => weightOf(b) - weightOf(a));
  return new Uint32Array(weighty.concat(usedOnce).slice(0, MOST_ENTRIES));
}

export function entriesOf(plainText: string, title: string): Uint32Array {
  const language = languageOf(plainText);
  return entriesFor(termsOf(plainText, language), termsOf(title, language));
}
