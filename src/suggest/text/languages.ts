// The small words of each language. They say nothing of a note's subject, and they show where its phrases end.
import {
  ara,
  ces,
  dan,
  deu,
  ell,
  eng,
  fin,
  fra,
  heb,
  hin,
  hun,
  ind,
  ita,
  nld,
  nob,
  pol,
  por,
  ron,
  rus,
  spa,
  swe,
  tur,
  ukr,
  vie,
} from 'stopword';
import { highest, tally } from '../../utils/tally';

/** `other` is any small word that has no place inside a noun phrase: pronouns, auxiliaries, adverbs. */
export type SmallWord = 'article' | 'preposition' | 'and' | 'other';

export interface Language {
  small: ReadonlyMap<string, SmallWord>;
  /** Whether a noun changes its ending after a preposition. */
  hasCases: boolean;
  capitalisesNouns: boolean;
  /** Whether Some Writers Capitalise Titles Like This. */
  hasTitleCase: boolean;
}

const split = (words: string) => words.split(/\s+/).filter(Boolean);

function language(
  others: string[],
  and: string,
  prepositions: string,
  articles = '',
  more = '',
): Language {
  const small = new Map<string, SmallWord>();
  for (const word of [...others, ...split(more)]) small.set(word, 'other');
  for (const word of split(articles)) small.set(word, 'article');
  for (const word of split(prepositions)) small.set(word, 'preposition');
  return {
    small: small.set(and, 'and'),
    hasCases: [rus, ukr, pol, ces].includes(others),
    capitalisesNouns: others === deu,
    hasTitleCase: others === eng,
  };
}

export const ENGLISH = language(
  eng,
  'and',
  'of in on at to for with from by into about between without through across vs via',
  'a an the my our your',
  `above actually again against almost along already although always among anything around away below cannot certainly
   does doing done down during either else enough especially etc e.g i.e even ever every everything few gets getting going
   having hers however instead its itself just least less let lot may maybe myself near need needs no nor not nothing
   off often once one ones onto others own per perhaps please pretty probably quite rather really she simply so
   something sometimes soon thing things though thus today tomorrow until upon us usually various several want wanted when whether
   whose why will within yes yesterday yet s t d m ll re ve don doesn didn isn aren wasn weren won wouldn couldn shouldn haven hasn`,
);

const LANGUAGES = [
  ENGLISH,
  language(
    spa,
    'y',
    'de del en con para por a al sobre sin entre desde',
    'el la los las un una mi su sus tu',
    `es son era fue ser sea está están estar ha han he hay tiene tienen puede pueden este esta estos estas esto esa si
     así aunque cada todo toda todos todas otra otros otras algunos algunas unos unas además solo tanto vez les cuales`,
  ),
  language(
    fra,
    'et',
    'de du des d à au aux en dans avec pour sur par sans entre',
    'le la les l un une mon ma mes',
    'plus très tout tous toute toutes comme si aussi bien donc alors dont peut fait ça car quand encore déjà avant après faut',
  ),
  language(
    deu,
    'und',
    'von vom mit für in im zu zum zur auf aus bei beim an am nach über ohne',
    'der die das den dem des ein eine einer einem einen eines',
  ),
  language(
    por,
    'e',
    'de do da dos das em no na nos nas com para por ao à sobre sem',
    'o a os as um uma',
    'é são foi ser está tem não mais já',
  ),
  language(
    ita,
    'e',
    'di del della dei delle in nel nella con per a al alla ai alle da su senza',
    'il lo la l i gli le un una',
  ),
  language(nld, 'en', 'van in met voor op naar over bij zonder', 'de het een'),
  language(
    rus,
    'и',
    'в во на с со для по о об из от к без при',
    '',
    'эта этих этим который которая которое которые которых также очень нужно были будут',
  ),
  language(ukr, 'і', 'в у на з із для по про до від без'),
  language(pol, 'i', 'w we na z ze do dla o od po bez'),
  language(ces, 'a', 'v ve na s z ze do pro o od bez'),
  language(swe, 'och', 'i på med för av till om från', 'en ett'),
  language(dan, 'og', 'i på med for af til om fra', 'en et'),
  language(nob, 'og', 'i på med for av til om fra', 'en et'),
  language(ron, 'și', 'de în cu pentru la din despre', 'un o'),
  language(ell, 'και', 'σε με για από του της των', 'ο η το'),
  language(ind, 'dan', 'di ke dari dengan untuk tentang'),
  language(vie, 'và', 'của với cho trong về'),
  language(hin, 'और', 'का की के में पर से'),
  language(ara, 'و', 'في من على إلى عن مع'),
  language(heb, '', 'של על עם'),
  language(hun, 'és', '', 'a az egy'),
  language(fin, 'ja', ''),
  language(tur, 've', 'ile için'),
];

const SAMPLE_LENGTH = 800;
// Longer words would favour the languages with the longest lists.
const TELLING_LENGTH = 4;

const speakers = new Map<string, Language[]>();
for (const candidate of LANGUAGES) {
  for (const word of candidate.small.keys()) {
    if (word.length <= TELLING_LENGTH && !speakers.get(word)?.push(candidate))
      speakers.set(word, [candidate]);
  }
}

/** The language of which a text uses the most small words. One word is not enough to tell it from English. */
export function languageOf(text: string): Language {
  const found = new Map([[ENGLISH, 1]]);
  const seen = new Set<Language[]>();
  for (const word of text.slice(0, SAMPLE_LENGTH).toLowerCase().split(' ')) {
    const candidates = word.length <= TELLING_LENGTH && speakers.get(word);
    if (!candidates || seen.has(candidates)) continue;
    seen.add(candidates);
    for (const candidate of candidates) tally(found, candidate);
  }
  return highest(found, 1)[0];
}

/** English words turn up in notes of every language, in quotations and in code. */
export const smallWord = (lowerCase: string, language: Language) =>
  (language !== ENGLISH && language.small.get(lowerCase)) ||
  ENGLISH.small.get(lowerCase);
