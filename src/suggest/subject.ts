import { nameKey } from '../notes/names';
import type { NoteText } from '../notes/types';
import { entriesFor } from './library/entries';
import type { KnownNote, Library } from './library/Library';
import { vectorOf, type Vector } from './library/postings';
import { countsOf } from '../utils/tally';
import { readProse, unmarked, type Prose } from './text/prose';
import { termsOf, type Term } from './text/terms';

/** A note to suggest for. One that is not in the library has only its text. */
export interface Asked extends NoteText {
  id?: string;
  /** Absent while the note is untitled. */
  title?: string;
  tags?: readonly string[];
  folderId?: string | null;
  /** The ids of the notes that it links to, and of those that link to it. */
  linksTo?: readonly string[];
  linkedFrom?: readonly string[];
  dismissed?: readonly string[];
}

/** A note, read and compared with the library. */
export interface Subject {
  library: Library;
  asked: Asked;
  /** The library's own copy of it, which is never evidence. */
  self: KnownNote | undefined;
  /** Whether a note counts as evidence. */
  sees: (note: KnownNote) => boolean;
  /** The notes that don't. */
  unseen: KnownNote[];
  prose: Prose;
  /** In order of first occurrence. */
  counts: Map<Term, number>;
  vector: Vector;
  likenesses: Float32Array;
}

/** With a `horizon`, the notes from that place on are treated as not yet written. */
export function subjectOf(
  library: Library,
  asked: Asked,
  prose = readProse(asked),
  horizon = Infinity,
): Subject {
  const self = asked.id === undefined ? undefined : library.notes.get(asked.id);
  const terms = termsOf(prose.text, prose.language);
  const entries = entriesFor(terms, termsOf(asked.title ?? '', prose.language));
  const vector = vectorOf(library.postings, entries);
  const likenesses = library.likenesses(vector).fill(0, horizon);
  if (self) likenesses[self.place] = 0;
  const sees = (note: KnownNote) => note !== self && note.place < horizon;
  const unseen = Array.from(
    new Set([self, ...library.placed.slice(horizon)]),
  ).filter(note => note != null);
  return {
    library,
    asked,
    self,
    sees,
    unseen,
    prose,
    counts: countsOf(terms),
    vector,
    likenesses,
  };
}

/** The prose without a first line that only repeats the title. */
export function withoutTitleLine(prose: Prose, title: string): Prose {
  const line = unmarked(prose.passages.at(0)?.text ?? '');
  if (nameKey(line) !== nameKey(title)) return prose;
  return {
    ...prose,
    text: prose.text.replace(line, ''),
    passages: prose.passages.slice(1),
  };
}
