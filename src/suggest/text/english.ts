// Hints at an English word's part of speech, for where the note itself gives none.
const setOf = (words: string) => new Set(words.split(/\s+/));

const VERBS = setOf(
  `accept add allow apply ask avoid bake beat become begin believe blend boil bought bring brought build built buy call
   carry check choose chop close combine consider contain continue cook cool cover create cut decide define depend describe
   discuss drain eat enable enjoy ensure explain fail feel fell felt fetch fill find finish fix follow forget found fry gave
   give given go gone grab grow happen hear heard help hold hope implement improve include increase install keep kept knew know known
   learn leave left live look lose lost love made make mean meant meet met mix move offer open pass pay pick place play pour prefer
   prepare prevent provide pull push put ran reach read receive reduce remain remember remove replace require return run
   saute saw say see seem seen send sent serve set share show shown simmer sit solve speak spend spent sprinkle stand start stay stir
   stop suggest take taken talk tell tend think thought told took try turn understand use wait walk want watch went whisk write written wrote`,
);

const ADJECTIVES = setOf(
  `able available bad best better big certain clear cold common current different difficult dry early easier easy entire
   extra fast faster final fine first free fresh full good great hard high hot important large last late later little
   long low main new next nice old optional possible previous quick ready worth real remaining right second short similar simple slow small
   smooth soft specific sure thick thin third true typical useful warm whole wrong two three four five six seven eight nine ten`,
);

export const looksLikeVerb = (lowerCase: string) =>
  VERBS.has(lowerCase) ||
  VERBS.has(lowerCase.replace(/s$/, '')) ||
  VERBS.has(lowerCase.replace(/es$/, '')) ||
  /^[a-z]{2,}[^e]ed$/.test(lowerCase);

export const looksLikeAdjective = (lowerCase: string) =>
  ADJECTIVES.has(lowerCase) ||
  /[a-z]{3}(?:ous|ful|less|ical|ible|tional)$|['’]s$/.test(lowerCase);
