// Hints at an English word's part of speech, for where the note itself gives none.
const setOf = (words: string) => new Set(words.split(/\s+/));

const VERBS = setOf(
  `accept add allow apply arrange ask avoid bake beat become begin believe blend boil bought bring brought build built buy call
   carry check choose chop close combine come consider contain continue cook cool cover create cut decide define depend describe
   discuss drain eat enable enjoy ensure explain fail feel fell felt fetch fill find finish fix follow forget found fry gave
   give given go gone grab grow happen hear heard help hold hope implement improve include increase install keep kept knew know known
   learn leave left live look lose lost love made make mean meant meet met mix move offer open pass pat pay peel pick place play pour prefer
   prepare prevent provide pull push put ran reach read receive reduce remain remember remove replace require return run
   saute saw say see seem seen sell send sent serve set share show shown simmer sit solve speak spend spent sprinkle stand start stay stir
   stop suggest take taken talk tell tend think thought told took toss try turn understand use wait walk want watch went whisk write written wrote`,
);

const ADJECTIVES = setOf(
  `able available bad best better big certain clear cold common current different difficult dry early easier easy empty entire
   extra fast faster final fine first free fresh full good great hard high hot important large last late later little
   local long low main new next nice old optional possible previous quick ready worth real remaining right second short similar simple slow small
   smooth soft specific sure thick thin third true typical useful warm whole wrong two three four five six seven eight nine ten`,
);

/** Adverbs and the like that are not among the small words, but have no place in a noun phrase either. */
const ASIDES = setOf(
  `according ago ahead alone anybody anymore anyone anyway anywhere apart aside back behind beside beyond despite everybody everyone everywhere
   except inside nobody outside somebody someday somehow someone somewhere throughout together toward towards twice unless whatever whenever`,
);
const ADVERB = /^[a-z]{3,}(?<![pibf]|week|month|year|quarter)ly$/;

/** Before "of", these only measure out what follows. */
const PORTIONS = setOf(
  'amount bit bottom bunch couple form half handful kind middle number pair part piece plenty rest set sort ton top variety',
);

const LEAD_INS = setOf(
  `actually also anyway i i'd i'll i'm i've just learned learnt must need noticed now ok okay please realised realized really recently
   should so that til to today tonight too want wanted we we'll we're we've yesterday`,
);

const TURNS = setOf(
  'although because but if since so though unless when where whereas which while',
);

export const isAside = (word: string) =>
  ADVERB.test(word) || ASIDES.has(word.toLowerCase());

export const isPortion = (word: string) =>
  PORTIONS.has(word.toLowerCase().replace(/s$/, ''));

export const isLeadIn = (lowerCase: string) =>
  LEAD_INS.has(lowerCase.replace('’', "'"));

export const isTurn = (lowerCase: string) => TURNS.has(lowerCase);

export const looksLikeVerb = (lowerCase: string) =>
  VERBS.has(lowerCase) ||
  VERBS.has(lowerCase.replace(/s$/, '')) ||
  VERBS.has(lowerCase.replace(/es$/, '')) ||
  /^[a-z]{2,}[^e]ed$/.test(lowerCase);

export const looksLikeAdjective = (lowerCase: string) =>
  ADJECTIVES.has(lowerCase) ||
  /[a-z]{3}(?:ous|ful|less|ical|ible|tional)$|['’]s$/.test(lowerCase);
