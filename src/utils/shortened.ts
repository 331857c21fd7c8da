const LONGEST = 32;

/** A name as it may stand inside a sentence or on a button. */
export function shortened(name: string): string {
  const letters = Array.from(name);
  return letters.length > LONGEST
    ? `${letters
        .slice(0, LONGEST - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
