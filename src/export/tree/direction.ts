import { isBlank, isBlock, wordsOf, type Part } from './parts';

/** For a character class: Hebrew, Arabic and their kin. */
export const RTL = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
export const HAS_RTL = new RegExp(`[${RTL}]`);

/** By its first word or by most of them, since a Hebrew sentence may well start with a name in Latin letters. */
export function isRightToLeft(text: string): boolean {
  if (!HAS_RTL.test(text)) return false;
  const words: string[] =
    text.slice(0, 1000).match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  const own = words.filter(word => HAS_RTL.test(word));
  return HAS_RTL.test(words[0] ?? '') || own.length > words.length / 2;
}

/** A box runs the way of the first paragraph in it. */
export function opensRightToLeft(part: Part): boolean {
  if (typeof part === 'string' || !('children' in part)) return false;
  const held = part.kind === 'callout' ? part.title : part.children;
  const first = held.find(child => !isBlank(child));
  return first && isBlock(first)
    ? opensRightToLeft(first)
    : isRightToLeft(wordsOf(held));
}
