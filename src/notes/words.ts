/** For a character class: Chinese and Japanese, in which each character stands for itself. */
export const IDEOGRAPHS =
  '\\u3005-\\u3007\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{323af}';

/** For a character class: Thai, Lao, Burmese and Khmer, alphabets written without spaces. */
export const UNSPACED_LETTERS = '\\u0e01-\\u0edf\\u1000-\\u109f\\u1780-\\u17f9';

// The first branch only saves time: most words need no look-up in Unicode's tables.
// Finding where a Thai word ends takes a dictionary, so five characters, the usual length, count as one.
const WORD = new RegExp(
  `\\s?[a-zA-Z][!-~]{0,40}(?=\\s)|[${IDEOGRAPHS}]|[${UNSPACED_LETTERS}]{1,5}|[\\p{L}\\p{N}][^\\s—，。、${IDEOGRAPHS}${UNSPACED_LETTERS}]{0,2000}`,
  'gu',
);

export function countWords(text: string): number {
  let count = 0;
  WORD.lastIndex = 0;
  while (WORD.test(text)) count++;
  return count;
}
