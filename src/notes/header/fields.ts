// The keys that mean something to Quipu.
import { readDay } from '../days';
import { normalizeTag, scanInline, uncurled } from '../syntax';
import { wikiReference } from '../links/references';
import { scanText } from '../scan/blocks';
import { shifted } from '../splice';
import type { NoteLink } from '../types';
import type { HeaderEntry, Quote } from './layout';
import { entryOf, type Header } from './read';

export const isTagEntry = ({ key }: HeaderEntry) => /^tags?$/i.test(key);

export const isAliasEntry = ({ key }: HeaderEntry) =>
  /^alias(?:es)?$/i.test(key);

/** The text of a scalar, or of each item of a list: '' for one that has none. */
function textsOf(header: Header, { key, value }: HeaderEntry): string[] {
  if (value.kind === 'scalar') return [value.text];
  return [header.properties[key]].flat().map((item, index) => {
    const node = value.kind === 'list' ? value.items.at(index) : undefined;
    if (node?.kind === 'scalar') return node.text;
    return typeof item === 'object' ? '' : String(item);
  });
}

export const TAG_COMMA = /[,，]/;

/** As in the text. Each level of a nested tag is indexed, so one without end would take room by the square. */
const LONGEST_TAG = 256;

export const headerTag = (written: string) =>
  written.length > LONGEST_TAG
    ? ''
    : normalizeTag(written.replace(/\[\[|\]\]/g, ''));

/** The tags under one key, as they are written. */
export function writtenTags(header: Header, entry: HeaderEntry): string[] {
  const { value } = entry;
  return value.kind === 'scalar'
    ? value.text.split(TAG_COMMA.test(value.text) ? TAG_COMMA : /\s+/)
    : textsOf(header, entry);
}

export const headerTags = (header: Header) =>
  header.entries
    .filter(isTagEntry)
    .flatMap(entry => writtenTags(header, entry))
    .map(headerTag)
    .filter(Boolean);

export function textOfKey(header: Header, key: string): string {
  const entry = entryOf(header, key);
  const texts = entry ? textsOf(header, entry) : [];
  return texts.length === 1 ? texts[0].replace(/\s+/g, ' ').trim() : '';
}

export function headerFields(header: Header) {
  const title = textOfKey(header, 'title');
  const aliases = header.entries.filter(isAliasEntry).flatMap(entry => {
    const { value } = entry;
    // Unquoted, "Stove, Range" may be one name or two; all three lead to the note.
    return value.kind === 'scalar' && !value.quote
      ? [value.text, ...value.text.split(',')]
      : textsOf(header, entry);
  });
  const names = [
    title,
    ...aliases.map(name => (/^“.*”$/.test(name) ? uncurled(name) : name)),
  ]
    .map(name => name.trim())
    .filter(Boolean);
  const dayUnder = (key: string) => readDay(uncurled(textOfKey(header, key)));
  const date = dayUnder('date');
  return {
    headerTitle: title || null,
    aliases: [...new Set(names)],
    favorite: /^(?:true|yes)$/i.test(textOfKey(header, 'favorite')),
    day: date.day,
    ambiguousDays: date.ambiguousDays,
    createdDay: dayUnder('created').day,
  };
}

function unquoted(text: string, quote: Quote): string {
  if (quote === "'") return text.replaceAll("''", "'");
  return quote ? text.replace(/\\(["\\/])/g, '$1') : text;
}

/** A value that is one Markdown link, as Obsidian writes links where it is told not to use wiki-links. */
export const MARKDOWN_LINK = /^["']?!?\[[^[\]\n]*\]\(.+\)["']?$/;

function linksIn(written: string, offset: number): NoteLink[] {
  if (!MARKDOWN_LINK.test(written)) {
    return scanInline(written).links.map(link => wikiReference(link, offset));
  }
  return scanText(written, 'plain').references.map(link => ({
    ...shifted(link, offset),
    targetSpan: shifted(link.targetSpan, offset),
  }));
}

/** The links in a header's values. In a malformed header, wiki-links are taken from wherever they stand. */
export function headerLinks(yaml: string | null, header: Header): NoteLink[] {
  if (!yaml || !/\[\[|\]\(/.test(yaml)) return [];
  const whole = { from: 0, to: yaml.length, quote: '' as const };
  return (header.warning ? [whole] : header.scalars).flatMap(part =>
    linksIn(yaml.slice(part.from, part.to), part.from).map(link => ({
      ...link,
      target: unquoted(link.target, part.quote),
      inHeader: true,
    })),
  );
}
