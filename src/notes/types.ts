export type NoteFormat = 'markdown' | 'rich' | 'plain';

/** A note as its file holds it: the whole text, with its byte-order mark and line ends. */
export interface NoteText {
  format: NoteFormat;
  text: string;
}

/**
 * A range of UTF-16 offsets into a note's body as editors see it: without the header and with LF line ends.
 * A rich note's body is the text of its blocks, one block a line.
 */
export interface Span {
  from: number;
  to: number;
}

/** A span of the body or, with `inHeader`, of the header's YAML. */
export interface NoteSpan extends Span {
  inHeader: boolean;
}

export interface TextEdit extends Span {
  insert: string;
}

/** What is needed to resolve a link. */
export interface LinkTarget {
  /** `wiki` for `[[target]]`; `path` for `[text](target)`, a definition, HTML, or an attribute of a rich node. */
  kind: 'wiki' | 'path';
  /** Trimmed and, for a path, decoded. Without the heading and the shown words. */
  target: string;
}

export interface NoteLink extends LinkTarget, NoteSpan {
  /** Where the target alone is written. For an attribute of a rich node it lies past the end of the body. */
  targetSpan: Span;
  /** What follows `#`: a heading, or `^id` for a block. */
  anchor: string | null;
  embed: boolean;
}

export interface TagUse extends Span {
  /** In stored form. The span includes the `#`. */
  tag: string;
}

export interface Heading extends Span {
  level: number;
  text: string;
}

/** The span is the whole block that `^id` names. */
export interface BlockId extends Span {
  id: string;
}

export type PropertyValue =
  | string
  | number
  | boolean
  | null
  | PropertyValue[]
  | { [key: string]: PropertyValue };

export type Properties = Record<string, PropertyValue>;

/** For a banner: `t(reason, values)`. */
export interface NoteWarning {
  reason:
    | 'notes.warning.malformedHeader'
    | 'notes.warning.headerTooLarge'
    | 'notes.warning.newerVersion'
    | 'notes.warning.brokenRich';
  values: Record<string, string | number>;
}

export interface ParsedNote {
  /** The header's YAML with LF line ends, or null if the note has none. */
  header: string | null;
  /** The text that spans point into. */
  body: string;
  properties: Properties;
  /** Links to other notes, in order, with repeats. */
  links: NoteLink[];
  /** References to media and other files. They are never missing notes. */
  files: NoteLink[];
  /** From the header and the text, in stored form, each once. */
  tags: string[];
  inlineTags: TagUse[];
  headings: Heading[];
  blockIds: BlockId[];
  tasks: { done: number; total: number };
  /** The header's `title`, as written. `noteTitle` decides whether it is the note's title. */
  headerTitle: string | null;
  /** The other names that lead to the note: the header's `title` and `aliases`. */
  aliases: string[];
  favorite: boolean;
  /** The header's `date` as YYYY-MM-DD. */
  day: string | null;
  /** The two days that the header's `date` could mean, in which case `day` is null. */
  ambiguousDays: [string, string] | null;
  /** The header's `created` as YYYY-MM-DD. */
  createdDay: string | null;
  warning: NoteWarning | null;
  /** A rich note that is broken or from a newer version. Every edit of it is refused. */
  readOnly: boolean;
  /** The body without its markup. */
  plainText: string;
  /** `plainText`, followed by the words that markup hides: addresses, the targets of labelled links, comments. */
  searchText: string;
  snippet: string;
  wordCount: number;
}
