import type { NoteEditor } from './noteEditor';

interface Utterance {
  id: number;
  /** The guess that was written last, and what of it stands in the tracked range. */
  guess: string;
  written: string;
  /** A guess that the user has typed into. Its words are theirs now, and later guesses leave them alone. */
  settled: string;
  /** The note's change number after the last guess: any other means that the user has edited since. */
  number: number;
}

const utterances = new WeakMap<NoteEditor, Utterance>();

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\u3000-\u303f\uff00-\uff60`;
const OPENS = new RegExp(String.raw`(?:^|[\s\p{Ps}\p{Pi}${UNSPACED}])$`, 'u');
const CLOSES = new RegExp(
  String.raw`^(?:$|[\s\p{Pe}\p{Pf}.,;:!?${UNSPACED}])`,
  'u',
);
const WORD = new RegExp(String.raw`[${UNSPACED}]|[^\s${UNSPACED}]+`, 'gu');

const gapBetween = (left: string, right: string) =>
  OPENS.test(left.slice(-2)) || CLOSES.test(right) ? '' : ' ';

function wordsPast(settled: string, guess: string) {
  const next = [...guess.matchAll(WORD)].at(settled.match(WORD)?.length ?? 0);
  if (!settled) return guess;
  return next ? guess.slice(next.index) : '';
}

/** Writes what has been heard of an utterance so far, in place of the earlier guess. */
export function dictate(note: NoteEditor, id: number, guess: string) {
  let utterance = utterances.get(note);
  const fresh = utterance?.id !== id;
  if (!utterance || fresh) {
    if (!guess) return;
    if (utterance) note.tracked.delete(utterance);
    utterance = { id, guess: '', written: '', settled: '', number: -1 };
    utterances.set(note, utterance);
  }
  if (guess === utterance.guess) return;

  const cursor = note.selection().to;
  let span = note.tracked.get(utterance) ?? { from: cursor, to: cursor };
  if (note.textIn(span) !== utterance.written) {
    utterance.settled = utterance.guess;
    span = { from: span.to, to: span.to };
  }
  const words = wordsPast(utterance.settled, guess);
  const { from, to } = span;
  const before = note.textIn({ from: Math.max(0, from - 1), to: from });
  const after = note.textIn({
    from: to,
    to: Math.min(to + 1, note.whole().to),
  });
  const written = gapBetween(before, words) + words + gapBetween(words, after);
  const joined = utterance.number === note.number;
  // After typing elsewhere the utterance is written afresh, so that it is still one undo step.
  const afresh = !joined && from < to;
  if (afresh) note.erase({ from, to });
  note.tracked.set(
    utterance,
    note.type({ from, to: afresh ? from : to }, written, {
      joined,
      moveCursor: cursor === to,
    }),
  );
  Object.assign(utterance, { guess, written, number: note.number });
}
