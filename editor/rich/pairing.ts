interface Worded {
  textContent: string;
}

const LOOKAHEAD = 8;

const wordsOf = ({ textContent }: Worded) =>
  textContent.slice(0, 1000).match(/[a-z\d]+|\p{L}{1,2}/giu) ?? [];

function likeness(one: Worded, other: Worded) {
  const [words, others] = [new Set(wordsOf(one)), new Set(wordsOf(other))];
  const shared = [...words].filter(word => others.has(word)).length;
  return shared / (words.size + others.size || 1);
}

/** Whether one of the next few blocks, of which `spare` have no partner, is more like `other` than the first is. */
function isSpare(
  blocks: readonly Worded[],
  at: number,
  spare: number,
  other: Worded,
) {
  return blocks
    .slice(at + 1, at + 1 + Math.min(Math.max(spare, 0), LOOKAHEAD))
    .some(later => likeness(later, other) > likeness(blocks[at], other));
}

/** Matches blocks with what became of them, in order. One that was added or removed stands alone. */
export function paired<Old extends Worded, New extends Worded>(
  before: readonly Old[],
  after: readonly New[],
) {
  const pairs: [Old | undefined, New | undefined][] = [];
  let [old, next] = [0, 0];
  while (old < before.length || next < after.length) {
    const spare = before.length - old - (after.length - next);
    if (next === after.length || isSpare(before, old, spare, after[next])) {
      pairs.push([before[old++], undefined]);
    } else if (
      old === before.length ||
      isSpare(after, next, -spare, before[old])
    ) {
      pairs.push([undefined, after[next++]]);
    } else {
      pairs.push([before[old++], after[next++]]);
    }
  }
  return pairs;
}
