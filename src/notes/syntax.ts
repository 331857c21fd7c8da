// The syntax of wiki-links and #tags. The parser, the editors and the renderer all read them through here.
import type { Span, TagUse } from './types';

export interface WikiLink extends Span {
  embed: boolean;
  /** Empty for a jump within the note. */
  target: string;
  targetSpan: Span;
  /** What follows `#`: a heading, or `^id` for a block. */
  anchor: string | null;
  /** The words after the pipe. */
  label: string | null;
  /** The part to show: the label, or else the target with its anchor. */
  shownSpan: Span;
}

// Single brackets may stand inside in pairs, as in [[Report [draft] 2]].
const WIKI_LINK =
  /\[\[([^[\]\n]{0,2000}(?:\[[^[\]\n]{0,200}\][^[\]\n]{0,2000}){0,4})\]\]/y;
// The sign in "C#" and "F# minor" belongs to the name.
const ANCHOR_MARK = /(?<!(?:^|[\s/(])[A-Ga-g])#|#(?![\s#),]|$)/;
const ADDRESS = /^(?:https?:|#|\.{0,2}\/)/;

function trimmedSpan(text: string, from: number, to: number): Span {
  const part = text.slice(from, to);
  const start = to - part.trimStart().length;
  return { from: start, to: start + part.trim().length };
}

/** The wiki-link that starts exactly at `at`, with `[[` or `![[`. */
export function wikiLinkAt(text: string, at: number): WikiLink | null {
  const embed = text[at] === '!';
  const start = at + (embed ? 3 : 2);
  WIKI_LINK.lastIndex = start - 2;
  const inside = WIKI_LINK.exec(text)?.[1];
  // In [[[A]]] the link is the inner one.
  if (!inside || /^\[[^\]]*\]$/.test(inside)) return null;

  const end = start + inside.length;
  // [[1]](https://example.com) is a Markdown link whose text is in brackets.
  if (text[end + 2] === '(' && ADDRESS.test(text.slice(end + 3, end + 9))) {
    return null;
  }
  const pipe = inside.indexOf('|');
  const place = pipe < 0 ? inside : inside.slice(0, pipe).replace(/\\$/, '');
  const hash = place.includes('#') ? place.search(ANCHOR_MARK) : -1;
  const placeEnd = start + place.length;
  const targetSpan = trimmedSpan(
    text,
    start,
    hash < 0 ? placeEnd : start + hash,
  );
  const target = text.slice(targetSpan.from, targetSpan.to);
  const anchor = (hash >= 0 && place.slice(hash + 1).trim()) || null;
  if (!target && !anchor) return null;

  const label = (pipe >= 0 && inside.slice(pipe + 1).trim()) || null;
  const shownSpan = label
    ? trimmedSpan(text, start + pipe + 1, end)
    : trimmedSpan(text, start, placeEnd);
  const to = end + 2;
  return { from: at, to, embed, target, targetSpan, anchor, label, shownSpan };
}

const TAG =
  /#((?:[\p{L}\p{N}_]|(?![©®™‼⁉])\p{Extended_Pictographic})(?:(?![©®™‼⁉])[\p{L}\p{M}\p{N}\p{Extended_Pictographic}_/-]|\p{Emoji_Modifier}|\u200c|\u200d){0,255})/uy;
// A bracket counts only after a space: in [text](#part) and url(#id) the sign begins an address.
const BEFORE_TAG = /(?:^|[\s>|,，。、；：！？（])[*_~=("'“‘]{0,3}$/;

/** Phones curl the quotes around a header's value, and to YAML they are then part of it. */
export const uncurled = (text: string) => text.replace(/^[“‘]|[”’]$/g, '');

/** A tag as it is stored: lower case, without `#`, with hyphens for spaces. Empty if nothing is left. */
export const normalizeTag = (written: string) =>
  uncurled(written.trim())
    .replace(/^#+/, '')
    .toLowerCase()
    .normalize('NFC')
    .split('/')
    .map(part => part.trim().replace(/\s+/g, '-'))
    .filter(Boolean)
    .join('/');

/** Whether `tag` is `parent` or is nested under it. */
export const isWithinTag = (tag: string, parent: string) =>
  tag === parent || tag.startsWith(`${parent}/`);

/** The tag whose `#` is exactly at `at`. What stands before it matters, so pass at least the whole line. */
export function tagAt(text: string, at: number): TagUse | null {
  TAG.lastIndex = at;
  const match = TAG.exec(text);
  if (!match) return null;
  const before = BEFORE_TAG.exec(text.slice(Math.max(0, at - 4), at))?.[0];
  if (before === undefined) return null;
  const name = match[1].replace(
    before.includes('_') ? /[_/-]+$/ : /[/-]+$/,
    '',
  );
  if (/^\p{N}+$/u.test(name)) return null;
  return { from: at, to: at + 1 + name.length, tag: normalizeTag(name) };
}

/** The wiki-links and tags in a stretch of text that holds no code, such as the text of a rich paragraph. */
export function scanInline(text: string): {
  links: WikiLink[];
  tags: TagUse[];
} {
  const links: WikiLink[] = [];
  const tags: TagUse[] = [];
  const starts = /!?\[(?=\[)|#/g;
  for (let start; (start = starts.exec(text));) {
    const found = (start[0] === '#' ? tagAt : wikiLinkAt)(text, start.index);
    if (!found) continue;
    if ('tag' in found) tags.push(found);
    else links.push(found);
    starts.lastIndex = found.to;
  }
  return { links, tags };
}
