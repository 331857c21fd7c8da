import { fileNameOf } from '../notes/paths';
import {
  asBlocks,
  isElement,
  type BlockPart,
  type ElementPart,
  type NoteTree,
  type Part,
} from './tree/parts';
import { tableGrid } from './tree/tableGrid';

/** Puts `first` before the first line, and `rest` before each later one. */
const led = (text: string, first: string, rest = ' '.repeat(first.length)) =>
  first + text.replace(/\n(?=.)/g, `\n${rest}`);

const withAddress = (words: string, address: string) =>
  address.endsWith(words) && words
    ? words
    : words
      ? `${words} (${address})`
      : address;

function inline(part: Part): string {
  if (typeof part === 'string') return part;
  if (part.kind === 'footnote') return `[${part.number}]`;
  if (part.kind === 'media') {
    const { place, alt, to } = part;
    if (place === 'remote') return withAddress(alt, to.target);
    return place === 'inline' ? alt : `[${alt || fileNameOf(to.target)}]`;
  }
  if ('text' in part) return part.text;
  const words = part.children.map(inline).join('');
  if (part.kind !== 'element') return words;
  if (part.tag === 'br') return '\n';
  return part.attributes?.href
    ? withAddress(words, part.attributes.href)
    : words;
}

function list({ tag, children, attributes }: ElementPart): string {
  const items = asBlocks(children).map((item, index) => {
    if (!isElement(item) || item.tag !== 'li') return led(block(item), '  ');
    const number =
      tag === 'ol' ? `${Number(attributes?.start ?? 1) + index}. ` : '';
    const box = item.checked === undefined ? '' : item.checked ? '☑ ' : '☐ ';
    return led(flow(item.children, '\n'), number + box || '• ');
  });
  return items.join('\n');
}

function block(part: BlockPart): string {
  if (part.kind === 'code') return part.text;
  if (part.kind === 'embed') return flow(part.children);
  if (part.kind === 'callout') {
    return `${flow(part.title)}\n${flow(part.children)}`.trimEnd();
  }
  if (/^(?:p|pre|h\d)$/.test(part.tag)) return inline(part).trimEnd();
  switch (part.tag) {
    case 'hr':
      return '———';
    case 'ul':
    case 'ol':
      return list(part);
    case 'blockquote':
      return led(flow(part.children), '> ', '> ');
    case 'table': {
      // Tabs between cells let a spreadsheet take it as a table.
      const { rows, outside } = tableGrid(part);
      const lines = rows.map(cells =>
        cells
          .map(cell => flow(cell.part.children).replace(/[\n\t]+/g, ' '))
          .join('\t'),
      );
      return [flow(outside), ...lines].filter(Boolean).join('\n');
    }
    default:
      return flow(part.children);
  }
}

const flow = (parts: Part[], gap = '\n\n') =>
  asBlocks(parts).map(block).filter(Boolean).join(gap);

/** A note as text for a message: no markup, but with its bullets, checkboxes and addresses. */
export const plainTextOf = ({ parts, footnotes }: NoteTree) =>
  [
    flow(parts),
    ...footnotes.map((content, index) => led(flow(content), `[${index + 1}] `)),
  ].join('\n\n');
