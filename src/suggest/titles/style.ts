import type { Neighbour } from '../library/Library';
import type { Subject } from '../subject';
import { smallWord, type Language } from '../text/languages';
import { sizeOf } from './words';

/** How this writer titles notes like this one. */
export interface Style {
  /** `slug` is lower case with hyphens for spaces. */
  casing: 'sentence' | 'title' | 'lower' | 'slug';
  /** The usual length, by `sizeOf`. */
  size: number;
}

const UNTITLED = /^untitled(?: \d+| \(\d+\))*$/i;

export const isUntitled = (title: string) => UNTITLED.test(title);

export const givenTitle = (title: string) =>
  isUntitled(title) ? undefined : title;

/** Not "Untitled", a date or a number. */
export const saysSomething = (title: string) =>
  !isUntitled(title) && /\p{L}{2}/u.test(title);

const SAMPLE = 30;
const USUAL_LETTERS = 24;

/** Null if a title could be in more than one. */
function casingOf(title: string, language: Language): Style['casing'] | null {
  if (/^[\p{Ll}\d]+(?:-[\p{Ll}\d]+)+$/u.test(title)) return 'slug';
  const later = title
    .split(/[:.?!–—|-] /)
    .flatMap(part => part.split(' ').slice(1))
    .filter(
      word =>
        /^\p{L}\p{Ll}{2,}$/u.test(word) &&
        !smallWord(word.toLowerCase(), language),
    );
  if (later.length === 0 || /\p{Lo}/u.test(title)) return null;
  if (/^\p{Ll}/u.test(title)) return 'lower';
  return later.every(word => /^\p{Lu}/u.test(word)) && language.hasTitleCase
    ? 'title'
    : 'sentence';
}

export function styleFor(
  { library, prose, sees }: Subject,
  neighbours: readonly Neighbour[],
): Style {
  const latest = library.placed
    .slice(-SAMPLE)
    .filter(note => note !== null)
    .filter(note => sees(note) && saysSomething(note.title));
  const titles = Array.from(
    new Set([...neighbours.map(({ note }) => note), ...latest]),
    ({ title }) => title,
  ).slice(0, SAMPLE);
  const casings = titles.flatMap(
    title => casingOf(title, prose.language) ?? [],
  );
  const casing = (['title', 'lower', 'slug'] as const).find(
    kind =>
      casings.filter(other => other === kind).length > (casings.length + 1) / 2,
  );
  const opening = prose.text.slice(0, 200);
  const usual = Math.min(
    12,
    Math.max(4, (USUAL_LETTERS * sizeOf(opening)) / (opening.length || 1)),
  );
  const sizes = [usual, usual, ...titles.map(sizeOf)].sort((a, b) => a - b);
  return { casing: casing ?? 'sentence', size: sizes[sizes.length >> 1] };
}

/** Not a name such as iPhone, node.js, v2 or npm. */
const PLAIN_WORD =
  /^(?![b-df-hj-np-tv-xz]{2,}$)[("“«¿¡]?\p{Ll}[\p{Ll}'’-]*(?:['’]\p{L}+)?[)"”»,:?!]?$/u;

export const capitalised = (word: string) =>
  PLAIN_WORD.test(word)
    ? word.replace(/\p{Ll}/u, letter => letter.toUpperCase())
    : word;

function cased(title: string, { casing }: Style, language: Language): string {
  if (/\p{Lo}/u.test(title)) return title;
  if (casing === 'lower') return title.toLowerCase();
  if (casing === 'slug')
    return (
      title
        .toLowerCase()
        .replace(/['’]/g, '')
        .match(/[\p{L}\p{M}\p{N}]+/gu)
        ?.join('-') ?? title
    );
  const isMajor = (word: string) =>
    ((smallWord(word, language) ?? 'other') === 'other' &&
      !/^\(?(?:as|but|n?or)$/.test(word)) ||
    word.length > 4 ||
    /^(?:my|y?our)$/.test(word);
  return title
    .split(' ')
    .map((word, at, { length }) =>
      at === 0 || (casing === 'title' && (at === length - 1 || isMajor(word)))
        ? capitalised(word)
        : word,
    )
    .join(' ');
}

export const inStyle = (title: string, style: Style, language: Language) =>
  cased(title, style, language).normalize('NFC');
