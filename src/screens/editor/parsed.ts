import { parseNote } from '../../notes/parse';
import type { ParsedNote } from '../../notes/types';
import type { Note } from '../../store/types';

const readings = new WeakMap<Note, ParsedNote>();

/** One parse of each saved state of a note, shared by all parts of the pane. */
export function parsedOf(note: Note): ParsedNote {
  const parsed = readings.get(note) ?? parseNote(note);
  readings.set(note, parsed);
  return parsed;
}
