import type { RichMark, RichNode } from '../../notes/rich/types';
import { calloutOf } from './callouts';
import { nameBlock, textParts } from './fromText';
import { element, isElement, type Part } from './parts';
import { keptAttributes } from './rawHtml';
import { addressLink, addressMedia } from './references';

const TAGS = new Map(
  Object.entries({
    bulletList: 'ul',
    taskList: 'ul',
    orderedList: 'ol',
    listItem: 'li',
    horizontalRule: 'hr',
    hardBreak: 'br',
    tableRow: 'tr',
    tableHeader: 'th',
    tableCell: 'td',
    bold: 'strong',
    italic: 'em',
    strike: 'del',
    underline: 'u',
    code: 'code',
    highlight: 'mark',
    superscript: 'sup',
    subscript: 'sub',
  }),
);

function attribute({ attrs }: RichNode | RichMark, name: string) {
  const value = attrs?.[name];
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : undefined;
}

function markedText({ text = '', ...node }: RichNode, from: string) {
  const marks = node.marks ?? [];
  const literal = marks.some(({ type }) => type === 'code' || type === 'link');
  return marks.reduceRight<Part[]>(
    (parts, mark) => [
      mark.type === 'link'
        ? addressLink(attribute(mark, 'href') ?? '', parts, from)
        : element(TAGS.get(mark.type) ?? 'span', parts),
    ],
    literal ? [text] : textParts(text, from),
  );
}

function table(rows: Part[]): Part {
  const [first] = rows;
  const heads =
    isElement(first) &&
    first.children.every(
      cell =>
        isElement(cell, 'th') && Number(cell.attributes?.rowspan ?? 1) < 2,
    );
  return element('table', [
    ...(heads ? [element('thead', [first])] : []),
    element('tbody', heads ? rows.slice(1) : rows),
  ]);
}

function nodePart(node: RichNode, from: string): Part {
  const own = (name: string) => attribute(node, name);
  if (node.type === 'codeBlock') {
    const text = node.content?.map(child => child.text ?? '').join('') ?? '';
    return { kind: 'code', language: own('language') ?? '', text };
  }
  const children = richParts(node.content ?? [], from);
  switch (node.type) {
    case 'paragraph':
      return element('p', children, { class: 'as-typed' });
    case 'heading':
      return element(
        `h${/^[1-6]$/.exec(own('level') ?? '')?.[0] ?? 1}`,
        children,
      );
    case 'blockquote':
      return calloutOf(children) ?? element('blockquote', children);
    case 'taskItem':
      return {
        ...element('li', children),
        checked: node.attrs?.checked === true,
      };
    case 'table':
      return table(children);
    case 'image':
    case 'audio':
    case 'video':
      return element('p', [
        addressMedia(own('src') ?? '', own('alt') ?? '', from, node.type),
      ]);
    default: {
      const tag = TAGS.get(node.type);
      // A node of a later version shows the text that it holds.
      if (!tag) return children.length > 0 ? element('div', children) : '';
      return element(tag, children, keptAttributes(own));
    }
  }
}

export function richParts(nodes: RichNode[], from: string): Part[] {
  const parts: Part[] = [];
  for (const node of nodes) {
    if (node.type === 'text') {
      for (const part of markedText(node, from)) parts.push(part);
      continue;
    }
    const part = nodePart(node, from);
    const named = isElement(part) && nameBlock(part, parts.at(-1));
    if (named !== 'previous') parts.push(part);
  }
  return parts;
}
