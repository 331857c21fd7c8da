import { bodyOf, headerOf } from './parts';
import type { NoteText } from './types';

/** A note of any format as text that can be compared: its header, then its words. */
export function readableText(note: NoteText): string {
  const header = headerOf(note);
  return (header ? `${header}\n` : '') + bodyOf(note);
}
