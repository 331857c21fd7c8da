// Without a grammar, where a noun phrase starts and ends is judged from the small words and signs around each word.
import { isPortion, looksLikeAdjective, looksLikeVerb } from '../text/english';
import { ENGLISH, type Language } from '../text/languages';
import { closesPhrase, type Keyword } from './keywords';
import { isApart, isSmall, type Word } from './words';

export const MOST_WORDS = 9;
export const LONGEST_TITLE = 90;
const MOST_LINKS = 2;
export const UNLIKELY = 0.2;
/** One with a kana ending is the stem of a verb. */
const LONE_KANJI = /^[\u4e00-\u9fff]$/;
const KANJI = /[\u4e00-\u9fff]$/;
const NEEDS_VERB = /^[をでに]$/;
const ENDING = /^[いうえきくけげしすせっつてばびべみむめらりるれわ]/;

/** A sign that makes the next word part of a piece of code, as in --force. */
const GLUED = /[-=\\/$<{]$/;
const RUSSIAN_ADJECTIVE = /[а-я]{3}(?:ы[ейх]|ыми|ая|ую|ого|ому|ной|ски[ех])$/;
/** These go with a verb more often than with the noun before them. */
const AFTER_VERB = /^(?:to|into|through|by|at|from)$/;

const isVerb = (
  { text }: Word,
  { takesObject, afterLink, capitalised }: Keyword,
) =>
  afterLink + capitalised <= takesObject &&
  !text.endsWith('ing') &&
  (takesObject > 0 || looksLikeVerb(text.toLowerCase()));

function sureOfStart(
  word: Word,
  before: Word,
  keyword: Keyword,
  { hasCases }: Language,
): number {
  if (word.role !== 'content' || LONE_KANJI.test(word.text)) return 0;
  if (word.edge !== 'none') return GLUED.test(word.gap) ? UNLIKELY : 1;
  // What follows a number is often a unit, and what follows "we", "can" or "to" a verb.
  if (before.role === 'number') return UNLIKELY;
  if (before.role === 'other' || before.role === 'and' || before.key === 'to') {
    if (looksLikeVerb(word.text)) return UNLIKELY;
    return keyword.afterLink || word.text.endsWith('ing') ? 0.8 : 0.5;
  }
  if (before.role !== 'content') return hasCases ? UNLIKELY : 1;
  if (
    looksLikeVerb(before.text.toLowerCase()) ||
    looksLikeAdjective(before.text.toLowerCase())
  )
    return 0.8;
  return keyword.opens >= 2 ? (0.7 * keyword.opens) / keyword.uses : 0;
}

function sureOfEnd(
  words: readonly Word[],
  at: number,
  keyword: Keyword,
  language: Language,
): number {
  const [before, word, next] = [words[at - 1], words[at], words.at(at + 1)];
  const lowerCase = word.text.toLowerCase();
  if (language.capitalisesNouns && /^\p{Ll}+$/u.test(word.text)) return 0;
  const { closes, takesObject, uses, afterLink, capitalised } = keyword;
  const mayBeVerb =
    word.role === 'content' &&
    word.edge === 'none' &&
    afterLink + capitalised === 0;
  if (
    LONE_KANJI.test(word.text) ||
    looksLikeAdjective(lowerCase) ||
    (before?.role === 'preposition' && /^\d\d?$/.test(word.text)) ||
    RUSSIAN_ADJECTIVE.test(lowerCase) ||
    (mayBeVerb && before.key === 'to' && !word.text.endsWith('s')) ||
    isVerb(word, keyword) ||
    takesObject * 2 >= uses
  )
    return 0;
  if (!next || isApart(next) || (word.marked && !next.marked)) return 1;
  const isParticiple =
    mayBeVerb && before.role === 'content' && word.text.endsWith('ing');
  if (
    isParticiple ||
    next.key === 'to' ||
    (KANJI.test(word.text) && ENDING.test(next.text))
  )
    return 0.4;
  if (closesPhrase(next)) return 0.6 + (0.4 * closes) / (uses + 1);
  if (looksLikeVerb(next.text)) return 0.6;
  return closes >= 2 ? (0.7 * closes) / uses : 0;
}

/** How likely it is that a noun phrase goes on with this word. */
function sureOfStep(word: Word, before: Word, language: Language): number {
  if (isApart(word) || word.role === 'other') return 0;
  if (word.role === 'article')
    return Number(before.role === 'preposition' || before.role === 'and');
  if (isSmall(word)) return Number(!isSmall(before));
  // Within an English compound a noun is singular, so a word in -s there is a verb.
  return language === ENGLISH &&
    before.role === 'content' &&
    /^[a-z]+[^isu'’]s$/.test(before.text)
    ? UNLIKELY
    : 1;
}

/** Where the phrases that start at a word end, and how sure it is, from 0 to 1, that each is whole. */
export function nounPhrasesFrom(
  words: readonly Word[],
  from: number,
  keywords: Map<string, Keyword>,
  language: Language,
) {
  const found: { to: number; whole: number }[] = [];
  const isBeforeOf = (at: number) => words.at(at + 1)?.key === 'of';
  const isAction = words[from].text.endsWith('ing');
  let sure =
    isSmall(words[from]) || (isBeforeOf(from) && isPortion(words[from].text))
      ? 0
      : sureOfStart(
          words[from],
          words[from - 1],
          keywords.get(words[from].key)!,
          language,
        );
  let links = 0;
  let length = 0;
  let needsVerb = false;
  for (
    let at = from;
    sure && at < Math.min(words.length, from + MOST_WORDS);
    at++
  ) {
    const word = words[at];
    length += word.text.length + 1;
    if (at > from) sure *= sureOfStep(word, words[at - 1], language);
    if (word.role === 'preposition' || word.role === 'and')
      sure *= ++links === MOST_LINKS ? 0.7 : 1;
    if (
      !isAction &&
      AFTER_VERB.test(word.key) &&
      !/^[\p{Lu}\d]/u.test(words.at(at + 1)?.text ?? '')
    )
      sure *= 0.4;
    if (!sure || links > MOST_LINKS || length > LONGEST_TITLE) break;
    needsVerb ||= NEEDS_VERB.test(word.text);
    if (isSmall(word)) continue;
    const keyword = keywords.get(word.key)!;
    const end =
      sureOfEnd(words, at, keyword, language) *
      // "Bug in the form" is cut short, if "of" follows.
      (isBeforeOf(at) && (links || isPortion(word.text)) ? 0 : 1) *
      (needsVerb && !KANJI.test(word.text) ? UNLIKELY : 1);
    if (end) found.push({ to: at + 1, whole: sure * end });
    // As in "great with pasta".
    const lacksNoun =
      !end && !isAction && !links && words.at(at + 1)?.role === 'preposition';
    if (lacksNoun) sure *= UNLIKELY;
    else if (isVerb(word, keyword)) sure *= at === from ? 0.4 : UNLIKELY;
    needsVerb &&= !KANJI.test(word.text);
  }
  return found;
}
