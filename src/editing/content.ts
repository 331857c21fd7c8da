import { convertNote } from '../notes/convert';
import { bodyOf, emptyText, withBody } from '../notes/parts';
import { readRich, withBlocks } from '../notes/rich/file';
import type { RichNode } from '../notes/rich/types';
import type { NoteFormat, NoteText } from '../notes/types';
import { mergeBlocks, mergeText } from './merge';
import type { Content } from './protocol';

export const contentOf = ({ format, text }: NoteText): Content =>
  format === 'rich'
    ? { format, body: readRich(text).file.blocks }
    : { format, body: bodyOf({ format, text }) };

/** The note's file with this body, which is in the note's own format. */
export const withContent = (note: NoteText, content: Content): string =>
  content.format === 'rich'
    ? withBlocks(note.text, content.body)
    : withBody(note, content.body);

export const sameContent = (a: Content, b: Content) =>
  a.format === b.format &&
  (a.body === b.body ||
    (a.format === 'rich' && JSON.stringify(a.body) === JSON.stringify(b.body)));

function bodyAs(format: NoteFormat, content: Content) {
  if (content.format === format) return content.body;
  const blank = { format: content.format, text: emptyText(content.format) };
  const note = { ...blank, text: withContent(blank, content) };
  return contentOf({ format, text: convertNote(note, format).text }).body;
}

/** What was typed since `base`, together with what something else made of it, in the format that it now has. */
export function mergeContent(
  base: Content,
  typed: Content,
  stored: Content,
): Content {
  if (typed === base) return stored;
  if (sameContent(base, stored)) return typed;
  const old = bodyAs(stored.format, base);
  const mine = bodyAs(stored.format, typed);
  return stored.format === 'rich'
    ? {
        format: stored.format,
        body: mergeBlocks(old as RichNode[], mine as RichNode[], stored.body),
      }
    : {
        format: stored.format,
        body: mergeText(old as string, mine as string, stored.body),
      };
}
