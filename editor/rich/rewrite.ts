// Edits that touch no more than they must, so that the cursor, tracked ranges and formatting stay.
import { Fragment, Slice, type Mark, type Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import type { Span } from '../../src/notes/types';
import { tokenDifferences, wordDifferences } from '../../src/utils/difference';
import { isUnknown, writeNode } from './json';
import { sourceIn, toMarkdown } from './markdown';
import { paired } from './pairing';

/** Each step copies the list of blocks, so past this many the rest is replaced in one. */
const MOST_STEPS = 500;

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
    const { text, from: start } = after[index];
    let shift = text.length - line.text.length;
    for (const { from, to, insert } of wordDifferences(
      line.text,
      text,
    ).reverse()) {
      const old = { from: line.from + from, to: line.from + to };
      const end = start + to + shift;
      const kept = (doc.nodeAt(old.from)?.marks ?? []).filter(lostInMarkdown);
      const words = target
        .slice(end - insert.length, end)
        .content.content.map(node =>
          node.mark(kept.reduce((set, mark) => mark.addToSet(set), node.marks)),
        );
      edit.replaceWith(old.from, old.to, [...words, ...unknownIn(doc, old)]);
      shift -= insert.length - (to - from);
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
  const { doc } = edit;
  const sent: (Span & { textContent: string })[] = [];
  doc.nodesBetween(span.from, span.to, (block, at) => {
    const from = Math.max(at, span.from);
    const to = Math.min(at + block.nodeSize, span.to);
    const textContent = sourceIn(doc, { from, to });
    if (textContent) sent.push({ from, to, textContent });
    return false;
  });

  const pairs = paired(sent, target.children);
  for (const [index, [old, block]] of [...pairs.entries()].reverse()) {
    if (!old) {
      const at =
        pairs.findLast(([one], place) => one && place < index)?.[0]!.to ??
        span.from;
      edit.replaceRangeWith(at, at, block!);
      continue;
    }
    const blocks = Fragment.from(block);
    const hasWords = Boolean(block?.textContent);
    if (toMarkdown(blocks) === old.textContent) continue;
    if (hasWords && rewriteWords(edit, old, target.copy(blocks))) continue;
    const unknown = unknownIn(doc, old).map(node =>
      node.isBlock ? node : doc.type.schema.node('paragraph', null, node),
    );
    edit.replaceRange(
      old.from,
      old.to,
      joining(blocks.append(Fragment.from(unknown))),
    );
  }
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

function rewriteBlock(edit: Transaction, span: Span, target: Node) {
  const rest = edit.doc.content.size - span.to;
  const { from, to } = edit.selection;
  if (span.from <= to && from <= span.to) rewriteWords(edit, span, target);
  rewriteMiddle(edit, { ...span, to: edit.doc.content.size - rest }, target);
}

/** Makes the document equal to another. */
export function rewriteDocument(edit: Transaction, target: Node) {
  const { doc } = edit;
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
    let end = starts[to];
    for (const [old, block] of paired(
      doc.children.slice(from, to),
      blocks,
    ).reverse()) {
      if (edit.steps.length > MOST_STEPS) break;
      const span = { from: end - (old?.nodeSize ?? 0), to: end };
      rewriteBlock(edit, span, target.copy(Fragment.from(block)));
      end = span.from;
    }
    shift -= insert.length - (to - from);
  }
  // A partial replacement is fitted to the schema, which can leave another structure than was meant.
  if (!edit.doc.eq(target))
    edit.replaceWith(0, edit.doc.content.size, target.content);
}
