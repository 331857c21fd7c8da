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

const weighedCount = (use: number) =>
  (use & COUNT) + (use & IN_OPENING ? 1 : 0) + (use & IN_TITLE ? 4 : 0);

const WEIGHTS = Float32Array.from(
  { length: USE + 1 },
  (_, use) => use && 1 + Math.log(weighedCount(use)),
);

export const termIn = (entry: number): Term => entry >>> USE_BITS;
export const countIn = (entry: number) => entry & COUNT;
const isInTitle = (entry: number) => (entry & IN_TITLE) !== 0;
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
  // Sorted by counting, since this runs for every note.
  const byCount: number[][] = [];
  uses.forEach((use, term) =>
    (byCount[weighedCount(use)] ??= []).push((term << USE_BITS) | use),
  );
  const entries = new Uint32Array(Math.min(uses.size, MOST_ENTRIES));
  let at = 0;
  for (let count = byCount.length - 1; count > 0; count--) {
    for (const entry of byCount[count] ?? []) {
      if (at < entries.length) entries[at++] = entry;
    }
  }
  return entries;
}

/** Those of the title. They are among the weightiest, so the search ends early. */
export function titleEntries(entries: Uint32Array): number[] {
  const found = [];
  for (const entry of entries) {
    if (isInTitle(entry)) found.push(entry);
    else if (weightOf(entry) < WEIGHTS[IN_TITLE]) break;
  }
  return found;
}

export function entriesOf(plainText: string, title: string): Uint32Array {
  const language = languageOf(plainText);
  return entriesFor(termsOf(plainText, language), termsOf(title, language));
}
