import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { Refusal } from '../utils/refusal';
import { LIMITS, MEGABYTE } from './limits';

/** Half a surrogate pair, which no file can hold, is written as U+FFFD rather than failing a save. */
export const encodeText = (text: string) => utf8fromStringLoose(text);

/** Whether the text takes more than `limit` bytes. Encodes it only when its length leaves that open. */
export function exceedsBytes(text: string, limit: number): boolean {
  if (text.length * 3 <= limit) return false;
  return text.length > limit || encodeText(text).length > limit;
}

const tooLarge = () =>
  new Refusal('notes.refused.tooLarge', { limit: LIMITS.noteBytes / MEGABYTE });

export function checkNoteSize(text: string): void {
  if (exceedsBytes(text, LIMITS.noteBytes)) throw tooLarge();
}

/** A note file's text, with its byte-order mark, so that `encodeText` gives the same bytes back. */
export function decodeNote(bytes: Uint8Array): string {
  if (bytes.length > LIMITS.noteBytes) throw tooLarge();
  try {
    return utf8toString(bytes);
  } catch {
    throw new Refusal('notes.refused.notUtf8');
  }
}
