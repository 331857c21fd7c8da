const escaped = (text: string) => text.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&');

/** The source of a pattern for any of these texts, taken literally, with accents stored in either normal form. */
export function literalPattern(texts: readonly string[]): string {
  const forms = texts.flatMap(text => [
    text,
    text.normalize('NFC'),
    text.normalize('NFD'),
  ]);
  const longestFirst = [...new Set(forms)].sort((a, b) => b.length - a.length);
  // A match may not end between a letter and its accent.
  return `(?:${longestFirst.map(escaped).join('|')})(?![\\u0300-\\u036f])`;
}
