import { inBatches, type Work } from '../../utils/work';
import { sumOf } from '../../utils/tally';
import { TERM_COUNT, type Term } from '../text/terms';
import { countIn, termIn, USE, USE_BITS, weightOf } from './entries';

/** For each term, the notes that hold it. It is built whole, and never changed. */
export interface Postings {
  /** Where each term's part of `uses` starts. */
  starts: Uint32Array;
  /** A note's place in the list that was indexed, rising, with the low bits of its entry. */
  uses: Uint32Array;
  noteCount: number;
}

/** Terms with their weights, at unit length. */
export type Vector = Map<Term, number>;

const NOTES_AT_ONCE = 64;

export function* buildPostings(notes: readonly Uint32Array[]): Work<Postings> {
  const starts = new Uint32Array(TERM_COUNT + 1);
  yield* inBatches(
    notes.length,
    (from, to) => {
      for (const entries of notes.slice(from, to)) {
        for (let at = 0; at < entries.length; at++)
          starts[termIn(entries[at])]++;
      }
    },
    NOTES_AT_ONCE,
  );
  yield* inBatches(
    TERM_COUNT,
    (from, to) => {
      for (let term = from; term < to; term++) starts[term + 1] += starts[term];
    },
    1 << 15,
  );
  // Each term's part is filled from its end, which leaves `starts` at its start.
  const uses = new Uint32Array(starts[TERM_COUNT]);
  yield* inBatches(
    notes.length,
    (from, to) => {
      for (let done = from; done < to; done++) {
        const place = notes.length - 1 - done;
        const entries = notes[place];
        for (let at = 0; at < entries.length; at++) {
          uses[--starts[termIn(entries[at])]] =
            (place << USE_BITS) | (entries[at] & USE);
        }
      }
    },
    NOTES_AT_ONCE,
  );
  return { starts, uses, noteCount: notes.length };
}

const placeIn = (use: number) => use >>> USE_BITS;

export const holderCount = ({ starts }: Postings, term: Term) =>
  starts[term + 1] - starts[term];

/** How often the text of the note at a place has a term. */
export function countAt(
  { starts, uses }: Postings,
  place: number,
  term: Term,
): number {
  let low = starts[term];
  let high = starts[term + 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const found = placeIn(uses[middle]);
    if (found === place) return countIn(uses[middle]);
    if (found < place) low = middle + 1;
    else high = middle;
  }
  return 0;
}

export const rarity = (postings: Postings, term: Term) =>
  1 +
  Math.log((postings.noteCount + 2) / Math.max(1, holderCount(postings, term)));

export function lengthOf(postings: Postings, entries: Uint32Array): number {
  let squares = 0;
  for (let at = 0; at < entries.length; at++) {
    squares +=
      (weightOf(entries[at]) * rarity(postings, termIn(entries[at]))) ** 2;
  }
  return Math.sqrt(squares) || 1;
}

export function vectorOf(postings: Postings, entries: Uint32Array): Vector {
  const length = lengthOf(postings, entries);
  const vector: Vector = new Map();
  entries.forEach(entry => {
    const term = termIn(entry);
    vector.set(term, (weightOf(entry) * rarity(postings, term)) / length);
  });
  return vector;
}

/** A vector's product with one note. Divided by the note's length, it is their cosine. */
export function productWith(
  postings: Postings,
  vector: Vector,
  entries: Uint32Array,
): number {
  let product = 0;
  for (let at = 0; at < entries.length; at++) {
    const term = termIn(entries[at]);
    const weight = vector.get(term);
    if (weight)
      product += weight * weightOf(entries[at]) * rarity(postings, term);
  }
  return product;
}

// The commonest terms have the longest lists and add the least, so a large workspace leaves them out.
const MOST_USES_READ = 150_000;

/** The same for every indexed note at once, by place. */
export function productsWith(postings: Postings, vector: Vector): Float32Array {
  const { starts, uses } = postings;
  const products = new Float32Array(postings.noteCount);
  const terms = Array.from(vector, ([term, weight]) => ({
    term,
    weight: weight * rarity(postings, term),
  }));
  let read = 0;
  for (const { term, weight } of terms.sort((a, b) => b.weight - a.weight)) {
    for (let at = starts[term]; at < starts[term + 1]; at++) {
      products[placeIn(uses[at])] += weight * weightOf(uses[at]);
    }
    read += holderCount(postings, term);
    if (read > MOST_USES_READ) break;
  }
  return products;
}

const CHAINS = 1 << 15;

/** The cosine of each note with each one before it, as the lower triangle of a matrix. */
export function cosinesAmong(
  postings: Postings,
  notes: readonly { entries: Uint32Array; length: number }[],
): Float64Array[] {
  // The entries seen so far, numbered from 1 and chained by the low bits of their terms.
  const size = 1 + sumOf(notes, ({ entries }) => entries.length);
  const latest = new Uint32Array(CHAINS);
  const [earlier, terms, owners] = [0, 1, 2].map(() => new Uint32Array(size));
  const weights = new Float32Array(size);
  let seen = 0;
  return notes.map(({ entries, length }, rank) => {
    const row = new Float64Array(rank + 1);
    for (let at = 0; at < entries.length; at++) {
      const term = termIn(entries[at]);
      const weight = (weightOf(entries[at]) * rarity(postings, term)) / length;
      const chain = term % CHAINS;
      for (let other = latest[chain]; other; other = earlier[other]) {
        if (terms[other] === term)
          row[owners[other]] += weight * weights[other];
      }
      earlier[++seen] = latest[chain];
      latest[chain] = seen;
      terms[seen] = term;
      owners[seen] = rank;
      weights[seen] = weight;
    }
    return row;
  });
}
