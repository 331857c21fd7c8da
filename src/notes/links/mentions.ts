import { Refusal } from '../../utils/refusal';
import { literalPattern } from '../literal';
import { nameKey } from '../names';
import { scanNote } from '../parse';
import { withEdits } from '../parts';
import { overlapTest } from '../splice';
import type { NoteText, Span } from '../types';
import { IDEOGRAPHS, UNSPACED_LETTERS } from '../words';
import { shownWords, wikiTarget } from './edit';

/** A place where a note's name stands without being a link. */
export interface Mention extends Span {
  text: string;
}

// Korean has spaces, but its particles follow a name without one.
const LETTER = `(?![${IDEOGRAPHS}${UNSPACED_LETTERS}\\uac00-\\ud7a3])[\\p{L}\\p{M}\\p{N}]`;
const INSIDE_WORD = new RegExp(`^(?:${LETTER}){2}$`, 'u');

/** Where any of these names stands as whole words, outside links, tags, code and comments. */
export function findMentions(
  note: NoteText,
  names: readonly string[],
): Mention[] {
  const sought = names.map(name => name.trim()).filter(Boolean);
  if (!sought.length) return [];
  const { body, scan } = scanNote(note);
  const isTaken = overlapTest(
    [
      scan.references,
      scan.linked,
      scan.addresses,
      scan.tags,
      scan.code,
      scan.markup,
    ].flat(),
  );
  const splitsWord = (at: number) =>
    at > 0 && INSIDE_WORD.test(body.slice(at - 1, at + 1));
  return Array.from(
    body.matchAll(new RegExp(literalPattern(sought), 'giu')),
    ({ 0: text, index: from }) => ({ from, to: from + text.length, text }),
  ).filter(
    found =>
      !splitsWord(found.from) && !splitsWord(found.to) && !isTaken(found),
  );
}

/** Makes a mention a link to the note with this title. The sentence reads as before. */
export function linkMention(
  note: NoteText,
  mention: Mention,
  title: string,
): string {
  const { from, to, text } = mention;
  const { body, scan } = scanNote(note);
  if (body.slice(from, to) !== text)
    throw new Refusal('notes.refused.textChanged');
  const target = wikiTarget(title);
  const pipe = overlapTest(scan.tables)(mention) ? '\\|' : '|';
  const inside =
    nameKey(text) === nameKey(target) ? text : target + pipe + shownWords(text);
  // After "!" the link would be an embed.
  const gap = body[from - 1] === '!' ? ' ' : '';
  return withEdits(note, [{ from, to, insert: `${gap}[[${inside}]]` }]);
}
