import type {
  BlockId,
  Heading,
  NoteLink,
  Span,
  TagUse,
  TextEdit,
} from '../types';

/** The marks on either side of bold, italic, struck or highlighted text. */
export interface MarkPair {
  opening: Span;
  closing: Span;
}

/** What one pass over a body finds. */
export interface BodyScan {
  /** To notes, to files and to places in this note. */
  references: NoteLink[];
  /** Each `[label]: address` line, whether or not a link uses it. */
  definitions: NoteLink[];
  /** The address that each label stands for, as written, by `labelKey`. */
  labels: Map<string, string>;
  tags: TagUse[];
  headings: Heading[];
  blockIds: BlockId[];
  tasks: { done: boolean }[];
  /** `%% comments %%` and HTML comments, with their marks, in order. */
  comments: Span[];
  tables: Span[];
  /** Code and maths. */
  code: Span[];
  /** All that says where a link leads: targets with their anchors, web addresses, and labels of definitions. */
  addresses: Span[];
  /** Each whole link with its shown words, also those to the web. */
  linked: Span[];
  /** The edits that turn the body into plain text, in order. */
  markup: TextEdit[];
  emphasis: MarkPair[];
  /** Words that `markup` removes but a search should find. */
  hidden: string[];
  /** Lists or quotes nest past the limit. */
  isTooDeep?: boolean;
}

export const emptyScan = (): BodyScan => ({
  references: [],
  definitions: [],
  labels: new Map(),
  tags: [],
  headings: [],
  blockIds: [],
  tasks: [],
  comments: [],
  tables: [],
  code: [],
  addresses: [],
  linked: [],
  markup: [],
  emphasis: [],
  hidden: [],
});
