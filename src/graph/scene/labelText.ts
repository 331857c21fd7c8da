/** Widths in Inter at medium weight, in ems and rounded up, for the first class that holds a character. */
const WIDTHS: [RegExp, number][] = [
  [/[ iljI.,:;'|!]/, 0.3],
  [/[ftr1()[\]/-]/, 0.43],
  [/[mwMW@%…—]/, 0.98],
  [/[a-z]/, 0.61],
  [/\p{Mn}/u, 0],
  [/\p{Lu}/u, 0.76],
  [/[ -\u1fff]/, 0.68],
  [/\p{Extended_Pictographic}/u, 1.35],
];
const WIDE = 1.05;

const widths = new Map<string, number>();

function emsOf(character: string) {
  let ems = widths.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDE;
    widths.set(character, ems);
  }
  return ems;
}

/** About how many ems a title takes, up to `most`. The view cuts a label to its box, so a wrong guess cannot make two overlap. */
export function titleWidth(title: string, most: number) {
  let ems = 0;
  for (const character of title) {
    ems += emsOf(character);
    if (ems >= most) return most;
  }
  return ems;
}
