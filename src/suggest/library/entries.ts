// A note in the index is a list of 32-bit entries: a term in the high 20 bits, and how the note uses it in the low 10.
import { countsOf } from '../tally';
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

export const termIn = (entry: number): Term => entry >>> 12;
export const countIn = (entry: number) => entry & COUNT;
export const isInTitle = (entry: number) => (entry & IN_TITLE) !== 0;
export const weightOf = (entry: number) => WEIGHTS[entry & USE];

/** The weightiest first, so that a large workspace can load only the start of each list. */
export function entriesFor(
  text: readonly Term[],
  title: readonly Term[],
): Uint32Array {
  const uses = new Map<Term, number>();
  countsOf(text).forEach((count, term) => {
    uses.set(
      term,
      Math.min(count, COUNT) | (uses.size < OPENING_TERMS ? IN_OPENING : 0),
    );
  });
  for (const term of title) uses.set(term, (uses.get(term) ?? 0) | IN_TITLE);
  const entries: number[] = [];
  uses.forEach((use, term) => entries.push((term << 12) | use));
  return new Uint32Array(
    entries.sort((a, b) => weightOf(b) - weightOf(a)).slice(0, MOST_ENTRIES),
  );
}

export function entriesOf(plainText: string, title: string): Uint32Array {
  const language = languageOf(plainText);
  return entriesFor(termsOf(plainText, language), termsOf(title, language));
}
