import type { RichNode } from '../../notes/rich/types';
import type { LinkTarget } from '../../notes/types';

/** A note's body, as its editor holds it. */
export type NoteContent =
  | { format: 'markdown' | 'plain'; body: string }
  | { format: 'rich'; body: RichNode[] };

/** What a link or a picture points at, and the id of the note that it stands in. The target of a jump is empty. */
export interface Reference extends LinkTarget {
  from: string;
}

interface Placed {
  /** The line of the body that it starts on, from 0. */
  line?: number;
  /** What a jump to it says: a heading's slug, or `^` and a block's id. */
  id?: string;
}

/** Ordinary structure, named as in HTML. Its tag and attributes have passed the allow list. */
export interface ElementPart extends Placed {
  kind: 'element';
  tag: string;
  children: Part[];
  attributes?: Record<string, string>;
  /** Set on a list item that is a task. */
  checked?: boolean;
}

/** A link to a note, to a file of the workspace or to a place in this note. */
export interface LinkPart {
  kind: 'link';
  to: Reference;
  anchor: string | null;
  isNote: boolean;
  /** Written with `!`: the note is to be shown in place. */
  embed: boolean;
  /** For a jump, the id of the part that it leads to. */
  jump?: string;
  children: Part[];
}

export interface EmbedPart extends Placed {
  kind: 'embed';
  link: LinkPart;
  children: Part[];
}

export interface MediaPart {
  kind: 'media';
  type: 'image' | 'audio' | 'video';
  /** `inline` is a `data:` address. */
  place: 'workspace' | 'remote' | 'inline';
  to: Reference;
  alt: string;
  width?: number;
}

export interface CalloutPart extends Placed {
  kind: 'callout';
  tone: 'info' | 'tip' | 'success' | 'warning' | 'danger' | 'quote';
  fold?: 'open' | 'closed';
  title: Part[];
  children: Part[];
}

export interface CodePart extends Placed {
  kind: 'code';
  language: string;
  text: string;
}

export interface MathPart {
  kind: 'math';
  text: string;
  display: boolean;
}

export interface TagPart {
  kind: 'tag';
  /** As written, with its `#`. */
  text: string;
}

export interface FootnotePart {
  kind: 'footnote';
  /** Every mark of one footnote holds the same array. */
  content: Part[];
  /** Counted from 1 in the order of first use, once the whole document is known. */
  number?: number;
  repeated?: boolean;
}

/** Every format is read into these, and HTML, DOCX and text are each written from them. A string is text. */
export type Part =
  | string
  | ElementPart
  | LinkPart
  | EmbedPart
  | MediaPart
  | CalloutPart
  | CodePart
  | MathPart
  | TagPart
  | FootnotePart;

export interface NoteTree {
  parts: Part[];
  footnotes: Part[][];
}

export const element = (
  tag: string,
  children: Part[] = [],
  attributes?: Record<string, string>,
): ElementPart => ({ kind: 'element', tag, children, attributes });

export const isElement = (
  part: Part | undefined,
  tag?: string,
): part is ElementPart =>
  typeof part === 'object' &&
  part.kind === 'element' &&
  (tag === undefined || part.tag === tag);

export const BLOCK_TAGS = new Set(
  `p div h1 h2 h3 h4 h5 h6 ul ol li dl dt dd blockquote pre hr table caption thead tbody tfoot tr th td
   details summary figure figcaption`.split(/\s+/),
);

export type BlockPart = ElementPart | EmbedPart | CalloutPart | CodePart;

export function isBlock(part: Part): boolean {
  if (typeof part === 'string') return false;
  return part.kind === 'element'
    ? BLOCK_TAGS.has(part.tag)
    : part.kind === 'code' || part.kind === 'callout' || part.kind === 'embed';
}

export const isBlank = (part: Part) =>
  typeof part === 'string' ? !/[^ \t\n]/.test(part) : isElement(part, 'br');

/** 1 to 6 for a heading, else 0. */
export const headingLevel = (part: Part) =>
  isElement(part) && /^h[1-6]$/.test(part.tag) ? Number(part.tag[1]) : 0;

export function wordsOf(parts: Part[]): string {
  let words = '';
  for (const part of parts) {
    if (typeof part === 'string') words += part;
    else if (part.kind === 'element' && part.tag === 'br') words += '\n';
    else if ('children' in part) words += wordsOf(part.children);
    else if ('text' in part) words += part.text;
  }
  return words;
}

export function visitParts(
  parts: Part[],
  visit: (part: Exclude<Part, string>) => void,
) {
  for (const part of parts) {
    if (typeof part === 'string') continue;
    visit(part);
    if (part.kind === 'callout') visitParts(part.title, visit);
    if ('children' in part) visitParts(part.children, visit);
  }
}

/** Puts each run of text that stands between blocks into a paragraph. */
export function asBlocks(parts: Part[]): BlockPart[] {
  const blocks: BlockPart[] = [];
  let run: Part[] = [];
  const endRun = () => {
    while (run.length > 0 && isBlank(run[run.length - 1])) run.pop();
    if (run.length > 0) blocks.push(element('p', run));
    run = [];
  };
  for (const part of parts) {
    if (isBlock(part)) {
      endRun();
      blocks.push(part as BlockPart);
    } else if (run.length > 0 || !isBlank(part)) {
      run.push(part);
    }
  }
  endRun();
  return blocks;
}
