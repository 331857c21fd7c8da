import type { Difference } from './difference';

/** Unchanged text, or one change with its index among the changes. */
export type Piece = string | { index: number; removed: string; added: string };

/** Characters of unchanged text kept on each side of a change. */
const CONTEXT = 140;
/** What one change costs to draw, beyond its characters. */
const CHANGE_COST = 30;

/** The start of a text, cut after a whole word or, failing that, a whole character. */
function opening(text: string, length: number): string {
  if (text.length <= length) return text;
  const part = text.slice(0, length);
  const end = Math.max(part.lastIndexOf(' '), part.lastIndexOf('\n'));
  return end > 0 ? part.slice(0, end) : part.replace(/\p{Cs}$/u, '');
}

const ending = (text: string, length: number) =>
  text.slice(-length).replace(/^(?:\S{0,30}\s+|\p{Cs})/u, '');

/**
 * A comparison laid out for reading: passages around the changes, with something left out between each two.
 * It stops after about `budget` characters, and `more` says whether it did.
 */
export function passagesOf(
  before: string,
  changes: readonly Difference[],
  budget: number,
): { passages: Piece[][]; more: boolean } {
  let passage: Piece[] = [];
  const passages = [passage];
  let left = budget;
  let more = false;
  const take = (text: string, room = left) => {
    const part = opening(text, Math.max(room, 3 * CONTEXT));
    more ||= part !== text;
    left -= part.length;
    return part;
  };
  if (!changes.length) return { passages: [[take(before)]], more };

  for (let index = 0; index <= changes.length && !more; index++) {
    const change = changes.at(index);
    const same = before.slice(changes[index - 1]?.to ?? 0, change?.from);
    if (same.length <= 3 * CONTEXT) {
      passage.push(take(same));
    } else {
      if (index > 0) passage.push(take(opening(same, CONTEXT)));
      passages.push((passage = change ? [take(ending(same, CONTEXT))] : []));
    }
    if (!change) break;
    if (left <= 0) return { passages, more: true };
    const room = left;
    passage.push({
      index,
      removed: take(before.slice(change.from, change.to), room),
      added: take(change.insert, room),
    });
    left -= CHANGE_COST;
  }
  return { passages, more };
}
