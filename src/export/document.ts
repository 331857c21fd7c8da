import { MARKDOWN_LINK } from '../notes/header/fields';
import { anchorKey } from '../notes/links/anchors';
import { MEGABYTE } from '../notes/limits';
import type { LinkTarget, Properties, PropertyValue } from '../notes/types';
import { Refusal } from '../utils/refusal';
import { markdownTree } from './tree/fromMarkdown';
import { textParts } from './tree/fromText';
import {
  element,
  isElement,
  visitParts,
  wordsOf,
  type MediaPart,
  type NoteTree,
  type Part,
} from './tree/parts';
import { addressLink } from './tree/references';

export interface DocumentFile {
  mime: string;
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /** Where a phone keeps it. */
  uri?: string;
  /** In pixels, the longer side of a picture that was drawn finer than it is to be shown. */
  shownSide?: number;
}

/** A note with all that it shows, ready to be written in any format. */
export interface NoteDocument {
  title: string;
  /** Starts with the title. */
  tree: NoteTree;
  fileOf: (from: string, link: LinkTarget) => DocumentFile | undefined;
}

/** Takes a file's next piece, and the share of the file that is done with it. Throwing stops the export. */
export type Sink<Piece> = (piece: Piece, done: number) => Promise<void> | void;

/** Keys that are shown in another way, or that only steer an app. */
const UNLISTED = /^(?:title|tags?|favorite|cssclass(?:es)?)$/i;

const markdownWords = (link: string) =>
  markdownTree(link.replace(/^!/, ''), '').parts.flatMap(part =>
    isElement(part) ? part.children : part,
  );

function valueParts(value: PropertyValue): Part[] {
  if (value === null || value === '') return [];
  if (typeof value !== 'object') {
    const text = String(value);
    if (MARKDOWN_LINK.test(text)) return markdownWords(text);
    return /^https?:\/\/\S+$/.test(text)
      ? [addressLink(text, [text], '')]
      : textParts(text.replaceAll('![[', '[['), '');
  }
  const items = Array.isArray(value)
    ? value.map(valueParts)
    : Object.entries(value).map(([key, one]) => [
        `${key}: `,
        ...valueParts(one),
      ]);
  return items
    .filter(item => item.length > 0)
    .flatMap((item, index) => (index ? [', ', ...item] : item));
}

/** A header's tags and properties, as they stand under the title. */
export function headerParts(tags: string[], properties: Properties): Part[] {
  const chips = tags.flatMap<Part>(tag => [
    { kind: 'tag', text: `#${tag}` },
    ' ',
  ]);
  const rows = Object.entries(properties).flatMap(([key, value]) => {
    const parts = UNLISTED.test(key) ? [] : valueParts(value);
    const cells = [element('small', [`${key}\t`]), element('span', parts)];
    return parts.length > 0 ? element('p', cells, { class: 'property' }) : [];
  });
  return chips.length > 0 ? [element('p', chips), ...rows] : rows;
}

/** Puts the title on top. A first heading that says the same becomes the title, so that it is not said twice. */
export function titled(
  tree: NoteTree,
  title: string,
  header: Part[],
): NoteTree {
  const [first] = tree.parts;
  const repeats =
    isElement(first, 'h1') && anchorKey(wordsOf([first])) === anchorKey(title);
  const heading = repeats ? first : element('h1', [title]);
  return {
    ...tree,
    parts: [
      { ...heading, attributes: { class: 'title' } },
      ...header,
      ...tree.parts.slice(repeats ? 1 : 0),
    ],
  };
}

export function mediaOf({ parts, footnotes }: NoteTree): MediaPart[] {
  const found: MediaPart[] = [];
  visitParts([parts, ...footnotes].flat(), part => {
    if (part.kind === 'media') found.push(part);
  });
  return found;
}

/** For the formats that hold all their pictures in memory at once. */
export function checkPictureBytes(
  files: Iterable<DocumentFile>,
  limit: number,
) {
  const bytes = [...files].reduce((sum, file) => sum + file.size, 0);
  if (bytes <= limit) return;
  throw new Refusal('export.refused.pictures', {
    size: Math.ceil(bytes / MEGABYTE),
    limit: limit / MEGABYTE,
  });
}
