import { HtmlWriter, type MarkupOptions } from './html/markup';
import { noteTree, type Neighbours } from './tree/noteTree';
import { asBlocks, type NoteContent, type NoteTree } from './tree/parts';

export interface RenderedBlock {
  /** One element. Its `data-line` attributes count from `line`, so an edit elsewhere leaves this string as it is. */
  html: string;
  /** The line of a Markdown or plain body on which it starts, from 0. Never less than that of the block before. */
  line: number;
}

export function renderTree(tree: NoteTree, options: MarkupOptions) {
  const writer = new HtmlWriter(options);
  let line = 0;
  const blocks = asBlocks(tree.parts).map((part): RenderedBlock => {
    line = part.line ?? line;
    return { html: writer.block(part), line };
  });
  if (tree.footnotes.length > 0) {
    blocks.push({ html: writer.footnotes(tree.footnotes), line });
  }
  return blocks;
}

/** A note as safe HTML, for an element of the class `note` under `NOTE_STYLES`. It names no remote address as a source. */
export const renderNote = (
  note: NoteContent & { id: string },
  options: MarkupOptions & Neighbours,
): RenderedBlock[] => renderTree(noteTree(note, options), options);
