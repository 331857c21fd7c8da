import { HAS_PAIRED, wordKeys } from '../text/terms';
import { joinedKey } from './fold';

export interface Mention {
  count: number;
  /** How far into the text it first stands, in letters. */
  at: number;
}

const MOST_WORDS = 4;

/** Gives a function that finds where a text names the tags of `tagsByName`. */
export function mentionFinder(names: Map<string, string[]>) {
  const keys = Array.from(names.keys());
  const unspaced = keys.filter(key => HAS_PAIRED.test(key));
  const starts = new Set(
    keys.flatMap(key => [1, 2, 3].map(length => key.slice(0, length))),
  );

  return (text: string): Map<string, Mention> => {
    const found = new Map<string, Mention>();
    const note = (key: string, at: number) => {
      for (const tag of names.get(key) ?? []) {
        const mention = found.get(tag);
        if (mention) mention.count++;
        else found.set(tag, { count: 1, at });
      }
    };
    const words = wordKeys(text);
    let letters = 0;
    words.forEach((word, from) => {
      if (starts.has(word.slice(0, 3))) {
        for (
          let to = from;
          to < Math.min(words.length, from + MOST_WORDS) &&
          !HAS_PAIRED.test(words[to]);
          to++
        ) {
          note(joinedKey(words.slice(from, to + 1)), letters);
        }
      }
      letters += word.length;
    });
    const run = unspaced.length
      ? words.map(word => (HAS_PAIRED.test(word) ? `${word} ` : word)).join('')
      : '';
    for (const key of unspaced) {
      for (
        let at = run.indexOf(key);
        at >= 0;
        at = run.indexOf(key, at + key.length)
      )
        note(key, at);
    }
    return found;
  };
}
