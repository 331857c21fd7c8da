// A rich note as one string, so that links, tags, search and edits work on it as they do on the other formats.
import { pathReference, wikiReference } from '../links/references';
import { takeBlockId } from '../scan/blockId';
import { emptyScan, type BodyScan } from '../scan/types';
import { byPosition, shifted, splicePieces } from '../splice';
import { scanInline } from '../syntax';
import type { Span, TextEdit } from '../types';
import { everyNode, isInline, textAttr } from './nodes';
import type { RichAttrs, RichNode } from './types';

/** A part of the flat text, and the field of a node or an attribute that it came from. */
interface Piece extends Span {
  text: string;
  owner: Partial<Record<Piece['key'], unknown>>;
  key: 'text' | 'href' | 'src';
}

interface AddressUse extends Span {
  attrs: RichAttrs;
  key: 'href' | 'src';
  written: string;
}

export interface FlatRich {
  /** The text of the blocks, each on a line of its own. */
  body: string;
  /** The body, and after it the address of each link and each medium on a line of its own. */
  source: string;
  scan: BodyScan;
  pieces: Piece[];
}

export function flatten(blocks: readonly RichNode[]): FlatRich {
  const scan = emptyScan();
  const pieces: Piece[] = [];
  const addresses: AddressUse[] = [];
  const lines: string[] = [];
  let at = 0;
  let previous: Span | null = null;

  function takeAddress(
    owner: { attrs?: RichAttrs },
    key: 'href' | 'src',
    to: number,
  ) {
    const written = textAttr(owner, key);
    if (owner.attrs && written) {
      addresses.push({ from: at, to, attrs: owner.attrs, key, written });
    }
  }

  function scanProse(text: string, offset: number) {
    const { links, tags } = scanInline(text);
    for (const link of links) {
      const end = link.label ? link.shownSpan.from : link.shownSpan.to;
      scan.references.push(wikiReference(link, offset));
      scan.addresses.push({
        from: offset + link.targetSpan.from,
        to: offset + end,
      });
    }
    for (const tag of tags) scan.tags.push(shifted(tag, offset));
    if (!text.includes('://')) return;
    for (const url of text.matchAll(/\b[a-z]{2,12}:\/\/\S+/gi)) {
      const from = offset + url.index;
      scan.addresses.push({ from, to: from + url[0].length });
    }
  }

  function readLine(block: RichNode, nodes: RichNode[]) {
    const from = at;
    let line = '';
    let prose = '';
    for (const node of everyNode(nodes)) {
      const text = node.type === 'hardBreak' ? '\n' : (node.text ?? '');
      const to = at + text.length;
      let isCode = block.type === 'codeBlock';
      for (const mark of node.marks ?? []) {
        if (mark.type === 'code') isCode = true;
        if (mark.type === 'link') takeAddress(mark, 'href', to);
      }
      takeAddress(node, 'src', to);
      if (node.text) {
        pieces.push({ from: at, to, text, owner: node, key: 'text' });
      }
      if (isCode) scan.code.push({ from: at, to });
      line += text;
      prose += isCode ? '`'.repeat(text.length) : text;
      at = to;
    }

    const span = { from, to: at };
    scanProse(prose, from);
    takeBlockId(scan, prose, span, previous);
    if (block.type === 'heading') {
      const level = Number(block.attrs?.level) || 1;
      scan.headings.push({ ...span, level, text: line.trim() });
    }
    previous = span;
    lines.push(line);
    at++;
  }

  function readBlock(block: RichNode) {
    const content = block.content ?? [];
    if (block.type === 'taskItem') {
      scan.tasks.push({ done: block.attrs?.checked === true });
    }
    if (content.some(isInline)) readLine(block, content);
    else if (content.length) content.forEach(readBlock);
    else readLine(block, [block]);
  }

  blocks.forEach(readBlock);
  for (const use of addresses) {
    const { attrs, key, written: text } = use;
    const span = { from: at, to: at + text.length };
    const reference = pathReference(text, at, use, key === 'src');
    if (reference) scan.references.push(reference);
    scan.linked.push(use);
    scan.addresses.push(span);
    scan.hidden.push(text);
    pieces.push({ ...span, text, owner: attrs, key });
    at = span.to + 1;
  }
  scan.references.sort(byPosition);
  const body = lines.join('\n');
  const source = `${body}\n${addresses.map(use => use.written).join('\n')}`;
  return { body, source, scan, pieces };
}

function dropEmptyText(node: RichNode): void {
  if (!node.content?.length) return;
  node.content = node.content.filter(
    ({ type, text }) => type !== 'text' || text,
  );
  node.content.forEach(dropEmptyText);
  if (!node.content.length) delete node.content;
}

/** Applies ordered edits of the flat text to the blocks, in place. New text takes the marks of what it replaces first. */
export function spliceBlocks(
  blocks: RichNode[],
  edits: readonly TextEdit[],
): void {
  splicePieces(flatten(blocks).pieces, edits).forEach((text, piece) => {
    piece.owner[piece.key] = text;
  });
  blocks.forEach(dropEmptyText);
}
