export type RichAttrs = Record<string, unknown>;

/** Known types: bold, italic, strike, underline, code, highlight, and link (`href`, `title`). */
export interface RichMark {
  type: string;
  attrs?: RichAttrs;
}

/**
 * A node in Tiptap's JSON. Nodes, marks and attributes that are not listed here are kept as they are.
 *
 * | type | attributes |
 * | --- | --- |
 * | paragraph, blockquote, bulletList, listItem, taskList, horizontalRule, hardBreak, text | |
 * | heading | `level` |
 * | orderedList | `start` |
 * | taskItem | `checked` |
 * | codeBlock | `language` |
 * | table, tableRow, tableHeader, tableCell | on cells: `align`, `colspan`, `rowspan` |
 * | image, audio, video (blocks) | `src`, a URL relative to the note as in Markdown; `alt`, `title` |
 */
export interface RichNode {
  type: string;
  attrs?: RichAttrs;
  content?: RichNode[];
  marks?: RichMark[];
  text?: string;
}

/** A .qnote file. Other top-level keys survive a save. */
export interface RichFile {
  version: number;
  /** YAML, exactly as it would stand between the dashes of a Markdown note. */
  header: string;
  blocks: RichNode[];
}
