// Edits that touch no more than they must, so that the cursor, tracked ranges and formatting stay.
import { Fragment, Slice, type Mark, type Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import type { Span } from '../../src/notes/types';
import { tokenDifferences, wordDifferences } from '../../src/utils/difference';
import { isUnknown, writeNode } from './json';
import { toMarkdown } from './markdown';

const leafText = ({ type }: Node) =>
  type.name === 'hardBreak' ? '\n' : '\ufffc';

/** Inside one block, a character for each position. */
export const textBetween = (node: Node, { from, to }: Span) =>
  node.textBetween(from, to, '\n', leafText);

export const wholeOf = (node: Node) => ({ from: 0, to: node.content.size });

/** The words of one block, and the names of the blocks that it lies in. */
type Line = Span & { text: string; shape: string };

function linesIn(doc: Node, span: Span) {
  const lines: Line[] = [];
  doc.nodesBetween(span.from, span.to, (node, at, parent) => {
    if (!node.isTextblock) return true;
    const start = Math.max(span.from - at - 1, 0);
    const end = Math.min(span.to - at - 1, node.content.size);
    const spaced = textBetween(node, { from: start, to: end });
    const text = spaced.trim();
    const from = at + 1 + start + spaced.indexOf(text);
    const shape = `${parent?.type.name} ${node.type.name}`;
    if (text) lines.push({ from, to: from + text.length, text, shape });
    return false;
  });
  return lines;
}

const lostInMarkdown = (mark: Mark) =>
  isUnknown(mark) || mark.type.name === 'underline';

function unknownIn(doc: Node, { from, to }: Span) {
  const found: Node[] = [];
  if (from < to)
    doc.nodesBetween(
      from,
      to,
      node => void (isUnknown(node) && found.push(node)),
    );
  return found;
}

/** Changes only the words that differ, where the blocks are the same but for their words. False where they are not. */
function rewriteWords(edit: Transaction, span: Span, target: Node) {
  const { doc } = edit;
  const [before, after] = [
    linesIn(doc, span),
    linesIn(target, wholeOf(target)),
  ];
  const alike = ({ shape }: Line, at: number) =>
    shape === before[at].shape ||
    (after.length === 1 && shape === 'doc paragraph');
  if (before.length !== after.length || !after.every(alike)) return false;

  for (const [index, line] of [...before.entries()].reverse()) {
    let shift = 0;
    for (const { from, to, insert } of wordDifferences(
      line.text,
      after[index].text,
    )) {
      const old = { from: line.from + from, to: line.from + to };
      const start = after[index].from + from + shift;
      const kept = (doc.nodeAt(old.from)?.marks ?? []).filter(lostInMarkdown);
      const words = target
        .slice(start, start + insert.length)
        .content.content.map(node =>
          node.mark(kept.reduce((set, mark) => mark.addToSet(set), node.marks)),
        );
      const nodes = Fragment.from([...words, ...unknownIn(doc, old)]);
      edit.replaceWith(
        edit.mapping.map(old.from),
        edit.mapping.map(old.to),
        nodes,
      );
      shift += insert.length - (to - from);
    }
  }
  return true;
}

/** Blocks to put in place of a range. A paragraph at either end joins the text beside it. */
export const joining = (blocks: Fragment) =>
  new Slice(
    blocks,
    Number(blocks.firstChild?.type.name === 'paragraph'),
    Number(blocks.lastChild?.type.name === 'paragraph'),
  );

/** Replaces a range by what was read from Markdown, keeping all of it that Markdown could not carry. */
export function rewriteSpan(edit: Transaction, span: Span, target: Node) {
  if (rewriteWords(edit, span, target)) return;
  const { doc } = edit;
  const sourceOf = (block: Node) => toMarkdown(Fragment.from(block));
  const unused = new Set(doc.slice(span.from, span.to, true).content.content);
  const bySource = new Map([...unused].map(block => [sourceOf(block), block]));
  const blocks = target.children.map(block => {
    const same = bySource.get(sourceOf(block));
    return same && unused.delete(same) ? same : block;
  });
  const dropped = doc.copy(Fragment.from([...unused]));
  const unknown = unknownIn(dropped, wholeOf(dropped)).map(node =>
    node.isBlock ? node : doc.type.schema.node('paragraph', null, node),
  );
  edit.replaceRange(
    span.from,
    span.to,
    joining(Fragment.from([...blocks, ...unknown])),
  );
}

/** Replaces what lies between the common start and the common end of some top-level blocks. */
function rewriteMiddle(edit: Transaction, { from, to }: Span, target: Node) {
  const { content } = edit.doc.slice(from, to);
  const start = content.findDiffStart(target.content);
  if (start === null) return;
  const { a, b } = content.findDiffEnd(target.content)!;
  const overlap = Math.max(0, start - Math.min(a, b));
  edit.replace(
    from + start,
    from + a + overlap,
    target.slice(start, b + overlap),
  );
}

/** Makes the document equal to another. */
export function rewriteDocument(edit: Transaction, target: Node) {
  const { doc, selection } = edit;
  const keys = (node: Node) =>
    node.children.map(block => JSON.stringify(writeNode(block)));
  const starts = [0];
  doc.forEach((block, at) => starts.push(at + block.nodeSize));

  let shift = target.childCount - doc.childCount;
  for (const { from, to, insert } of tokenDifferences(
    keys(doc),
    keys(target),
  ).reverse()) {
    const blocks = target.children.slice(
      to + shift - insert.length,
      to + shift,
    );
    const part = target.copy(Fragment.from(blocks));
    const span = { from: starts[from], to: starts[to] };
    const rest = edit.doc.content.size - span.to;
    if (span.from <= selection.to && selection.from <= span.to)
      rewriteWords(edit, span, part);
    rewriteMiddle(
      edit,
      { from: span.from, to: edit.doc.content.size - rest },
      part,
    );
    shift -= insert.length - (to - from);
  }
  // A partial replacement is fitted to the schema, which can leave another structure than was meant.
  if (!edit.doc.eq(target))
    edit.replaceWith(0, edit.doc.content.size, target.content);
}
