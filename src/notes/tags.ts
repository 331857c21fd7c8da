import { Refusal } from '../utils/refusal';
import { editableHeader, setProperty } from './header/edit';
import { headerTag, isTagEntry, TAG_COMMA, writtenTags } from './header/fields';
import type { HeaderEntry } from './header/layout';
import type { Header } from './header/read';
import { LIMITS } from './limits';
import { parseNote, scanNote } from './parse';
import { withEdits } from './parts';
import { matchAt } from './splice';
import { isWithinTag, normalizeTag, tagAt } from './syntax';
import type { NoteText, PropertyValue, TagUse, TextEdit } from './types';

/** What a tag becomes: itself, another tag, or null to go. */
type TagChange = (tag: string) => string | null;

const LINE_OPENING = /(?:^|\n)(?:[ \t>]|[-+*] |\[[ xX]\] |\d+[.)] )*$/;
const SPACES = /[ \t]*/y;

/** A tag as it was typed, in stored form. Refuses one that a header could not give back as it is. */
export function cleanTag(typed: string): string {
  const tag = normalizeTag(typed);
  if (!tag) throw new Refusal('notes.refused.emptyTag');
  if (/[,，[\]]/.test(tag)) throw new Refusal('notes.refused.signInTag');
  if (Array.from(tag).length > LIMITS.tagLength) {
    throw new Refusal('notes.refused.longTag', { limit: LIMITS.tagLength });
  }
  return tag;
}

/** A tag with a `#` if its neighbour is written with one. */
const writtenLike = (neighbour: string | undefined, tag: string) =>
  neighbour?.trimStart().startsWith('#') ? `#${tag}` : tag;

/** Adds a tag to the header, in the style of those that are there, unless the note has it. */
export function addTag(note: NoteText, typed: string): string {
  const tag = cleanTag(typed);
  if (parseNote(note).tags.includes(tag)) return note.text;
  const header = editableHeader(note);
  const entry = header.entries.find(isTagEntry);
  if (!entry) return setProperty(note, 'tags', [tag]);

  const { key, value } = entry;
  if (value.kind === 'map')
    throw new Refusal('notes.refused.tangledHeader', { key });
  const present = writtenTags(header, entry).filter(headerTag);
  const added = writtenLike(present.at(-1), tag);
  if (value.kind !== 'scalar') {
    return setProperty(note, key, [header.properties[key], added].flat());
  }
  if (present.length < 2) return setProperty(note, key, [...present, added]);
  const comma = /[,，] ?/.exec(value.text)?.[0];
  const kept = value.text.trimEnd().replace(/[,，]$/, '');
  return setProperty(note, key, kept + (comma ?? ' ') + added);
}

/** The new value of a `tags` key, or undefined if it stays. */
function changedValue(
  header: Header,
  entry: HeaderEntry,
  change: TagChange,
): PropertyValue | undefined {
  const before = writtenTags(header, entry);
  const tags = before.map(headerTag);
  const stays = (tag: string) => !tag || change(tag) === tag;
  if (tags.every(stays)) return undefined;
  const present = new Set(tags.filter(stays));
  const after = tags.map((tag, index) => {
    if (stays(tag)) return before[index];
    const next = change(tag);
    if (next === null || present.has(next)) return null;
    present.add(next);
    return before[index].replace(/\S.*/s, old => writtenLike(old, next));
  });

  if (entry.value.kind !== 'scalar') {
    const values = [header.properties[entry.key]].flat();
    return after.flatMap<PropertyValue>((text, index) =>
      text === before[index] ? [values[index]] : (text ?? []),
    );
  }
  const comma = TAG_COMMA.exec(entry.value.text)?.[0];
  const text = after
    .filter(part => part !== null)
    .join(comma ?? ' ')
    .trim();
  // Without a comma, "road trip" would be two tags.
  const needsComma = comma && !text.includes(comma) && /\s/.test(text);
  return needsComma ? text + comma : text || null;
}

/** A tag at either end of a line goes whole. Within a sentence it is also a word, so only its `#` goes. */
function removals(body: string, uses: TagUse[], change: TagChange): TextEdit[] {
  const nextWord = ({ to }: TagUse) =>
    to + (matchAt(SPACES, body, to)?.[0].length ?? 0);
  const trailing = new Set<number>();
  for (const use of [...uses].reverse()) {
    const next = nextWord(use);
    if ((body[next] ?? '\n') === '\n' || trailing.has(next))
      trailing.add(use.from);
  }
  let leadingEnd = -1;
  let removedEnd = -1;
  return uses.flatMap(use => {
    const { from, to } = use;
    const next = nextWord(use);
    const opensLine = LINE_OPENING.test(
      body.slice(Math.max(0, from - 24), from),
    );
    const isLeading = next > to && (opensLine || from === leadingEnd);
    if (isLeading) leadingEnd = next;
    if (change(use.tag) !== null) return [];
    if (!isLeading && !trailing.has(from))
      return { from, to: from + 1, insert: '' };
    if (opensLine || from === removedEnd || body[from - 1] !== ' ') {
      removedEnd = next;
      return { from, to: next, insert: '' };
    }
    return { from: from - 1, to, insert: '' };
  });
}

function changeTags(note: NoteText, change: TagChange): string {
  const { header, body, scan } = scanNote(note);
  const renames = scan.tags.flatMap(({ from, to, tag }) => {
    const next = change(tag);
    if (next === null || next === tag) return [];
    if (tagAt(`#${next}`, 0)?.tag !== next) {
      throw new Refusal('notes.refused.notInlineTag', { tag: next });
    }
    return { from, to, insert: `#${next}` };
  });
  let text = withEdits(note, renames.concat(removals(body, scan.tags, change)));
  for (const entry of header.entries.filter(isTagEntry)) {
    const value = changedValue(header, entry, change);
    if (value !== undefined) {
      text = setProperty({ format: note.format, text }, entry.key, value);
    }
  }
  return text;
}

/** Removes a tag from the header and the text; with `nested`, also the tags under it. */
export function removeTag(
  note: NoteText,
  tag: string,
  { nested = false } = {},
): string {
  const gone = normalizeTag(tag);
  return changeTags(note, own =>
    (nested ? isWithinTag(own, gone) : own === gone) ? null : own,
  );
}

/** Renames a tag and those under it, in the header and the text. Renaming to a tag in use merges the two. */
export function renameTag(note: NoteText, from: string, to: string): string {
  const old = normalizeTag(from);
  const next = cleanTag(to);
  return changeTags(note, own =>
    isWithinTag(own, old) ? next + own.slice(old.length) : own,
  );
}
