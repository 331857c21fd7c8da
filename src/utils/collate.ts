/** Compares texts as the device's language orders them, with "Part 2" before "Part 10". */
export function collation(locale?: string) {
  const collator = new Intl.Collator(locale, { numeric: true });
  return (a: string, b: string) => collator.compare(a, b);
}
