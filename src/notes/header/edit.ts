import { Refusal } from '../../utils/refusal';
import { noteTitle, safeName } from '../names';
import { headerOf, withHeader } from '../parts';
import { isSameJson } from '../sameJson';
import { byPosition, splice } from '../splice';
import type { NoteText, Properties, PropertyValue, TextEdit } from '../types';
import { textOfKey } from './fields';
import { entryOf, propertyOf, readHeader, type Header } from './read';
import { entryAddition, entryRemoval, valueEdits } from './write';

/** A note's header, ready to be changed. Refuses one that cannot be read, with the reason. */
export function editableHeader(note: NoteText): Header & { yaml: string } {
  const yaml = headerOf(note) ?? '';
  const header = readHeader(yaml);
  if (!header.warning) return { ...header, yaml };
  const { reason, values } = header.warning;
  const isMalformed = reason === 'notes.warning.malformedHeader';
  throw new Refusal(
    isMalformed ? 'notes.refused.malformedHeader' : reason,
    values,
  );
}

/** Reads the result back, since anchors and other rare YAML can tie one value to another. */
function withChecked(
  note: NoteText,
  yaml: string,
  edits: TextEdit[],
  key: string,
  expected: Properties,
): string {
  const next = splice(yaml, edits.sort(byPosition));
  const { properties, warning } = readHeader(next);
  if (warning || !isSameJson(properties, expected)) {
    throw new Refusal('notes.refused.tangledHeader', { key });
  }
  return withHeader(note, next);
}

/** Sets a top-level property. A key that is there in another letter case is the same property. */
export function setProperty(
  note: NoteText,
  key: string,
  value: PropertyValue,
): string {
  if (!key.trim()) throw new Refusal('notes.refused.emptyKey');
  const header = editableHeader(note);
  const { yaml, properties, entries } = header;
  const entry = entryOf(header, key);
  if (entry && isSameJson(properties[entry.key], value)) return note.text;
  const edits = entry
    ? valueEdits(yaml, entry, properties[entry.key], value)
    : [entryAddition(yaml, entries.at(0), key, value)];
  const expected = { ...properties, [entry?.key ?? key]: value };
  return withChecked(note, yaml, edits, key, expected);
}

/** Removes a top-level property, and the header with it if nothing else is there. */
export function removeProperty(note: NoteText, key: string): string {
  const header = editableHeader(note);
  const entry = entryOf(header, key);
  if (!entry) return note.text;
  const { [entry.key]: removed, ...expected } = header.properties;
  const edits = [entryRemoval(header.yaml, entry)];
  return withChecked(note, header.yaml, edits, key, expected);
}

/** The note as it must read for `noteTitle` to give `title` from a file of this name. */
export function withTitle(
  note: NoteText,
  title: string,
  fileName: string,
  oldTitle?: string,
): string {
  const header = readHeader(headerOf(note));
  const written = textOfKey(header, 'title');
  const wasTitle = written === oldTitle;
  if (written === title) return note.text;
  if (!wasTitle && noteTitle(fileName, written) === title) return note.text;
  const isNeeded = noteTitle(fileName, null) !== title;
  if (wasTitle && !isNeeded && safeName(written) !== written) {
    return removeProperty(note, 'title');
  }
  const text = setProperty(note, 'title', title);
  if (wasTitle || !written) return text;
  // The header's own title was another name for the note, and links may use it.
  const aliases = [propertyOf(header.properties, 'aliases') ?? []].flat();
  return setProperty({ format: note.format, text }, 'aliases', [
    ...aliases,
    written,
  ]);
}
