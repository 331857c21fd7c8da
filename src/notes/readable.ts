import { bodyOf, headerOf } from './parts';
import { blocksOf } from './rich/file';
import { blocksToMarkdown } from './rich/toMarkdown';
import type { NoteText } from './types';

/** A body as text with its formatting, which for a rich note is spelled as Markdown. */
export const readableBody = (note: NoteText) =>
  note.format === 'rich' ? blocksToMarkdown(blocksOf(note.text)) : bodyOf(note);

/** A note of any format as text that can be compared: its header, then its body. */
export function readableText(note: NoteText): string {
  const header = headerOf(note);
  return (header ? `${header}\n` : '') + readableBody(note);
}
