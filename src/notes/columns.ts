// What puts a note in a column of the board, and how it gets to another.
import { Refusal } from '../utils/refusal';
import { editableHeader, removeProperty, setProperty } from './header/edit';
import { propertyOf } from './header/read';
import { nameKey } from './names';
import { parseNote } from './parse';
import { isWithinTag } from './syntax';
import { addTag, removeTag, renameTag } from './tags';
import type { NoteText, PropertyValue } from './types';

/** A header's key, or a tag whose children are the columns. The tag '' is the parent of all. */
export interface Grouping {
  kind: 'property' | 'tag';
  name: string;
}

/** The values of two columns. Null is the column for no value. */
export interface CardMove {
  from: string | null;
  to: string | null;
}

/** Values with one key share a column: "In progress", "in-progress" and "InProgress". */
export const columnKey = ({ kind }: Grouping, value: string) =>
  kind === 'tag'
    ? value
    : nameKey(value.trim()).replace(/(?<=\p{L})[ _-](?=\p{L})/gu, '');

export const tagOfColumn = ({ name }: Grouping, value: string) =>
  name ? `${name}/${value}` : value;

/** A column's name as YAML would read it without quotes. */
export function columnValue(name: string): string | number | boolean {
  if (name === 'true' || name === 'false') return name === 'true';
  const number = Number(name);
  return Number.isFinite(number) && String(number) === name ? number : name;
}

function withTagMoved(note: NoteText, by: Grouping, { from, to }: CardMove) {
  const old = from === null ? null : tagOfColumn(by, from);
  if (old !== null && parseNote(note).tags.some(tag => isWithinTag(tag, old))) {
    return to === null
      ? removeTag(note, old, { nested: true })
      : renameTag(note, old, tagOfColumn(by, to));
  }
  return to === null ? note.text : addTag(note, tagOfColumn(by, to));
}

function withValueMoved(note: NoteText, by: Grouping, { from, to }: CardMove) {
  const current = propertyOf(editableHeader(note).properties, by.name);
  const isIn = (column: string | null) => (item: PropertyValue) =>
    column !== null &&
    typeof item !== 'object' &&
    columnKey(by, String(item)) === columnKey(by, column);
  // A number that was in quotes stays in quotes.
  const like = (old: PropertyValue | undefined, name: string) =>
    typeof old === 'string' && columnValue(old) !== old
      ? name
      : columnValue(name);

  if (Array.isArray(current)) {
    const place = current.findIndex(isIn(from));
    const items = current.filter(item => !isIn(from)(item));
    if (to !== null && !items.some(isIn(to))) {
      items.splice(
        place < 0 ? items.length : place,
        0,
        like(current[place], to),
      );
    }
    return setProperty(note, by.name, items);
  }
  if (current && typeof current === 'object') {
    throw new Refusal('views.refused.nested', { key: by.name });
  }
  return to === null
    ? removeProperty(note, by.name)
    : setProperty(note, by.name, like(current, to));
}

/** The note after its card was moved. Of several values, only that of the column it left changes. */
export const withCardMoved = (note: NoteText, by: Grouping, move: CardMove) =>
  (by.kind === 'tag' ? withTagMoved : withValueMoved)(note, by, move);
