import type { Neighbour } from '../library/Library';
import { sumOf } from '../../utils/tally';
import { phraseKey, type Phrase } from './phrases';
import { capitalised } from './style';
import { isApart, isSmall, type Word } from './words';

/** Words with which several titles of similar notes start or end, such as "Meeting: …" or "… in Python". */
export interface Frame {
  side: 'start' | 'end';
  words: Word[];
  /** What stands between the frame and the rest of the title. */
  gap: string;
  notes: number;
  /** In how many of them a capital follows the frame. */
  capitals: number;
  /** Of the similar notes' weight. */
  share: number;
}

const MOST_WORDS = 4;
const MOST_FRAMES = 5;
const LABEL_GAP = /^\s?[:：–—|-]\s?$/;
const UNCASED = /\p{Lo}/u;

/** `inner` is the frame's word beside the rest, and `outer` the rest's word beside the frame. */
function isJoint(
  side: Frame['side'],
  inner: Word,
  outer: Word,
  gap: string,
): boolean {
  if (gap.trim()) return LABEL_GAP.test(gap);
  // Phrases are nouns, and a verb goes with "to" and with most Japanese particles.
  if (inner.role === 'preposition')
    return inner.key !== 'to' && (gap !== '' || /[的の]$/.test(inner.text));
  // Chinese puts a topic in Latin letters first, with nothing after it.
  return (
    side === 'start' &&
    gap === ' ' &&
    !UNCASED.test(inner.text) &&
    UNCASED.test(outer.text)
  );
}

/** A frame is used only if it is true of this note: all that it names matters in the text. */
export function framesOf(
  neighbours: readonly Neighbour[],
  wordsIn: (text: string) => Word[],
  isCentral: (key: string) => boolean,
): Frame[] {
  const frames = new Map<string, Frame>();
  const total = sumOf(neighbours, ({ likeness }) => likeness ** 2);
  for (const { note, likeness } of neighbours) {
    const title = wordsIn(note.title);
    const add = (side: Frame['side'], words: Word[], gap: string) => {
      const named = words.filter(word => !isSmall(word));
      if (words.length > MOST_WORDS || words.slice(1).some(isApart)) return;
      if (
        side === 'start' &&
        isSmall(words[0]) &&
        !isSmall(words[words.length - 1])
      )
        return;
      if (!named.length || !named.every(({ key }) => isCentral(key))) return;
      const key = `${side}${gap}${phraseKey(words)}`;
      const frame = frames.get(key) ?? {
        side,
        words,
        gap,
        notes: 0,
        capitals: 0,
        share: 0,
      };
      frame.notes++;
      if (side === 'start' && /^\p{Lu}/u.test(title[words.length].text))
        frame.capitals++;
      frame.share += likeness ** 2 / total;
      frames.set(key, frame);
    };
    for (let cut = 1; cut < title.length; cut++) {
      const { gap } = title[cut];
      if (isJoint('start', title[cut - 1], title[cut], gap))
        add('start', title.slice(0, cut), gap);
      if (isJoint('end', title[cut], title[cut - 1], gap))
        add('end', title.slice(cut), gap);
    }
  }
  return Array.from(frames.values())
    .filter(({ notes }) => notes > 1)
    .sort((a, b) => b.share - a.share)
    .slice(0, MOST_FRAMES);
}

const sharesWord = (a: readonly Word[], b: readonly Word[]) =>
  a.some(word =>
    b.some(
      other =>
        word.key === other.key ||
        word.terms.some(term => other.terms.includes(term)),
    ),
  );

export function suits({ words, ending }: Phrase, frame: Frame): boolean {
  if (ending || sharesWord(words, frame.words) || words.slice(1).some(isApart))
    return false;
  if (frame.gap.trim()) return true;
  if (frame.side === 'end')
    return (
      words.filter(isSmall).length + frame.words.filter(isSmall).length <= 2
    );
  // What follows "Working at" in the writer's titles may always be a name.
  const wantsName = frame.capitals === frame.notes;
  return frame.words.some(isSmall)
    ? !words.some(isSmall) && !(wantsName && /^\p{Ll}/u.test(words[0].text))
    : UNCASED.test(words[0].text);
}

const joined = (
  first: readonly Word[],
  gap: string,
  [next, ...rest]: readonly Word[],
) => [...first, { ...next, gap }, ...rest];

export function framed(
  phrase: Phrase,
  { side, words, gap, capitals, notes }: Frame,
): Phrase {
  const [first, ...rest] = phrase.words;
  const opener =
    gap.trim() && capitals * 2 > notes
      ? { ...first, text: capitalised(first.text), edge: 'pause' as const }
      : first;
  const whole =
    side === 'start'
      ? joined(words, gap, [opener, ...rest])
      : joined(phrase.words, gap, words);
  return { ...phrase, kind: 'framed', words: whole };
}
