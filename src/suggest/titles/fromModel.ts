import { ENGLISH, languageOf } from '../text/languages';
import type { Material } from './drafts';
import { distinctTitles } from './rank';
import { inStyle } from './style';
import { isSmall, sizeOf } from './words';

/** Greek, Cyrillic, Hebrew, Arabic, Indic, Thai, kana, Han and Hangul. */
const SCRIPTS = [
  /[\u0391-\u03c9]/g,
  /[\u0410-\u044f]/g,
  /[\u05d0-\u05ea]/g,
  /[\u0621-\u064a]/g,
  /[\u0904-\u0dc6]/g,
  /[\u0e01-\u0e30]/g,
  /[\u3041-\u30fa]/g,
  /[\u4e00-\u9fff]/g,
  /[\uac00-\ud7a3]/g,
];
const NOT_LATIN = new RegExp(
  SCRIPTS.map(({ source }) => source).join('|'),
  'g',
);
const NOT_A_TITLE = /\p{Cc}|:\/\/|\[\[|\]\]|\]\(|[{}`]|<\/|\*\*/u;
const LONGEST = 100;

const unwrapped = (title: string) =>
  title
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^(?:#{1,6}|[-*]|\d[.)]) /, '')
    .replace(/^(?:\*\*|["“«「《])([^"“«「《]+?)(?:\*\*|["”»」》])\.?$/, '$1')
    .replace(/(?<!\.)[.。:]$/, '')
    .trim();

/** Gives a test of whether a title is in the note's language. */
function languageTest({ subject, wordsIn, keywords }: Material) {
  const { text, passages, language } = subject.prose;
  const foreign = SCRIPTS.filter(script => text.search(script) < 0);
  const opening = passages
    .slice(0, 10)
    .map(passage => passage.text)
    .join('');
  const isLatin = (opening.match(NOT_LATIN)?.length ?? 0) * 5 <= opening.length;
  return (title: string) => {
    if (foreign.some(script => title.search(script) >= 0)) return false;
    if (text.toLowerCase().includes(title.toLowerCase())) return true;
    if (!isLatin) return title.search(NOT_LATIN) >= 0;
    const words = wordsIn(title);
    const lowerCase = words.map(word => word.text.toLowerCase());
    if (
      language !== ENGLISH &&
      lowerCase.some(
        word =>
          word.length > 1 &&
          ENGLISH.small.has(word) &&
          !language.small.has(word),
      )
    )
      return false;
    return (
      words.some(({ key }) => keywords.has(key)) ||
      lowerCase.some(word => language.small.has(word)) ||
      languageOf(title) === language
    );
  };
}

/** Models are fond of Title Case. A word keeps its capital unless the note is known to write it without one, or is English and lacks it. */
function inSentenceCase(
  { keywords, wordsIn, subject }: Material,
  title: string,
): string {
  if (
    wordsIn(title).some(word => !isSmall(word) && /^\p{Ll}+$/u.test(word.text))
  )
    return title;
  return title.replace(
    /(?<=[^:.?!][ -])(?:\p{Lu}\p{Ll}+(?![\p{L}\p{N}.])|A(?= ))/gu,
    written => {
      const [word] = wordsIn(written);
      const keyword = keywords.get(word.key);
      const isCommon = keyword
        ? keyword.lowerCase >= keyword.capitalised
        : isSmall(word) || subject.prose.language === ENGLISH;
      return isCommon ? written.toLowerCase() : written;
    },
  );
}

/** Those of a model's titles that can be used, in the writer's style. */
export function modelTitles(
  material: Material,
  written: readonly string[],
): string[] {
  const { style, subject } = material;
  const usable = written
    .map(unwrapped)
    .filter(
      title =>
        sizeOf(title) > 0 && title.length < LONGEST && !NOT_A_TITLE.test(title),
    )
    .filter(languageTest(material))
    .map(title =>
      inStyle(
        style.casing === 'sentence' ? inSentenceCase(material, title) : title,
        style,
        subject.prose.language,
      ),
    );
  return distinctTitles(material, usable);
}
