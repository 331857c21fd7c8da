import { scanText } from './scan/blocks';
import { splice, wholeCharacter } from './splice';
import type { ParsedNote, Span } from './types';

/** A short text, and the span of it to highlight. */
export interface Excerpt extends Span {
  text: string;
}

type Sources = Pick<ParsedNote, 'body' | 'header'>;
type Place = Span & { inHeader?: boolean };

const REACH = 160;
const SENTENCE_END = /[.!?]["'”’)*_]{0,3}(?=\s+[^\s\p{Ll}])|[。！？]/gu;

/** The text on either side of a span within its line, with an ellipsis where it is cut short. */
function surroundings(text: string, { from, to }: Span, reach: number) {
  const start = wholeCharacter(text, Math.max(0, from - reach));
  const end = wholeCharacter(text, to + reach);
  let before = text.slice(start, from);
  let after = text.slice(to, end);
  if (before.includes('\n'))
    before = before.slice(before.lastIndexOf('\n') + 1);
  else if (start > 0) before = `…${before.replace(/^\S{0,20} /, '')}`;
  if (after.includes('\n')) after = after.slice(0, after.indexOf('\n'));
  else if (end < text.length) after = `${after.replace(/ \S{0,20}$/, '')}…`;
  return { before: before.trimStart(), after: after.trimEnd() };
}

const excerptOf = (before: string, match: string, after: string): Excerpt => ({
  text: before + match + after,
  from: before.length,
  to: before.length + match.length,
});

const sourceOf = (note: Sources, place: Place) =>
  place.inHeader ? (note.header ?? '') : note.body;

/** A span with some of its line, exactly as written: the preview of a match. */
export function lineAround(note: Sources, place: Place, reach = 40): Excerpt {
  const text = sourceOf(note, place);
  const { before, after } = surroundings(text, place, reach);
  return excerptOf(before, text.slice(place.from, place.to), after);
}

/** The sentence that holds a link or a mention, without markup. */
export function sentenceAround(note: Sources, place: Place): Excerpt {
  const line = lineAround(note, place, REACH);
  const { markup } = scanText(line.text, 'plain');
  const plainLength = (end: number) =>
    splice(
      line.text.slice(0, end),
      markup.filter(cut => cut.from < end),
    ).length;
  const text = splice(line.text, markup);
  const from = plainLength(line.from);
  const to = plainLength(line.to);
  // An embed leaves no words of its own.
  if (from === to) return line;

  const ends = Array.from(
    text.matchAll(SENTENCE_END),
    end => end.index + end[0].length,
  );
  const start = ends.filter(end => end <= from).at(-1);
  const end = ends.find(position => position >= to);
  const tidy = (part: string) => part.replace(/\s+/g, ' ');
  return excerptOf(
    tidy(text.slice(start ?? 0, from)).trimStart(),
    text.slice(from, to),
    tidy(text.slice(to, end)).trimEnd(),
  );
}
