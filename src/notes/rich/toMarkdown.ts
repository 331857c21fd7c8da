import type { Loss } from './losses';
import { isInline, isMedia, textAttr } from './nodes';
import type { RichNode } from './types';
import {
  fenceFor,
  oneLine,
  writeInline,
  writeMedia,
  type Writing,
} from './writeInline';

const RULES = new Map([
  ['left', ':--'],
  ['center', ':-:'],
  ['right', '--:'],
]);
const WIDEST_SPAN = 100;

const isList = (node?: RichNode) =>
  /^(?:bullet|ordered|task)List$/.test(node?.type ?? '');

/** A whole-number attribute, held between two bounds. Absent, it is 1. */
function numberAttr(node: RichNode, key: string, least: number, most: number) {
  const value = Math.floor(Number(node.attrs?.[key] ?? 1));
  return Number.isNaN(value) ? 1 : Math.min(Math.max(value, least), most);
}

/** `isSecond` lists take other signs, since two lists in a row with the same sign are one. */
function list(node: RichNode, isSecond: boolean, writing: Writing): string {
  const start = numberAttr(node, 'start', 0, 99_999_999);
  const items = (node.content ?? []).map((item, index) => {
    const bullet = isSecond ? '* ' : '- ';
    const sign =
      node.type === 'orderedList'
        ? `${start + index}${isSecond ? ')' : '.'} `
        : bullet;
    const box =
      item.type === 'taskItem' ? `[${item.attrs?.checked ? 'x' : ' '}] ` : '';
    const first = item.content?.at(0);
    const hasWords =
      first?.type === 'paragraph' &&
      first.content?.some(part => part.text?.trim());
    const text =
      (hasWords ? '' : '\n') + blocks(item.content ?? [], writing, true);
    return (
      sign +
      box +
      text.replace(/\n(?!\n)/g, `\n${' '.repeat(sign.length)}`)
    ).trimEnd();
  });
  return items.join('\n');
}

function table(node: RichNode, writing: Writing): string {
  const rows = node.content ?? [];
  const grid: (string | undefined)[][] = rows.map(() => []);
  const rules: (string | undefined)[] = [];
  rows.forEach((row, top) => {
    let left = 0;
    for (const cell of row.content ?? []) {
      const content = cell.content ?? [];
      const across = numberAttr(cell, 'colspan', 1, WIDEST_SPAN);
      const down = numberAttr(cell, 'rowspan', 1, WIDEST_SPAN);
      const isSimple = content.every(
        part => part.type === 'paragraph' || isMedia(part),
      );
      if (across * down > 1 || !isSimple) writing.losses.add('tableLayout');
      while (grid[top][left] !== undefined) left++;
      for (const line of grid.slice(top, top + down)) {
        for (let column = left; column < left + across; column++)
          line[column] = '';
      }
      const text = content.map(part => block(part, writing)).join('\n');
      grid[top][left] = oneLine(text, writing).replace(/\\.|\|/g, sign =>
        sign === '|' ? '\\|' : sign,
      );
      rules[left] ??= RULES.get(textAttr(cell, 'align'));
    }
  });
  const length = grid.reduce((most, row) => Math.max(most, row.length), 0);
  if (!length) return '';
  grid[0].length = length;
  grid.splice(
    1,
    0,
    Array.from({ length }, (_, column) => rules[column] ?? '---'),
  );
  return grid.map(row => `| ${row.join(' | ')} |`).join('\n');
}

function codeBlock(node: RichNode): string {
  const code = (node.content ?? []).map(part => part.text ?? '\n').join('');
  const language = textAttr(node, 'language').replace(/[`\r\n]/g, '');
  if (language === 'math' && code.trim() && !/\$|\n\s*\n/.test(code))
    return `$$\n${code}\n$$`;
  const fence = fenceFor(code, 3);
  return `${fence}${language}\n${code && `${code}\n`}${fence}`;
}

function block(node: RichNode, writing: Writing, isSecond = false): string {
  const content = node.content ?? [];
  if (isMedia(node)) return writeMedia(node);
  if (isList(node)) return list(node, isSecond, writing);
  switch (node.type) {
    case 'paragraph':
      return writeInline(content, writing);
    case 'heading': {
      const text = writeInline(content, { ...writing, isOneLine: true });
      const sign = '#'.repeat(numberAttr(node, 'level', 1, 6));
      return `${sign} ${text.replace(/(?<=^|\s)#+$/, '\\$&')}`.trimEnd();
    }
    case 'blockquote':
      return blocks(content, writing)
        .split('\n')
        .map(line => (line ? `> ${line}` : '>'))
        .join('\n');
    case 'codeBlock':
      return codeBlock(node);
    case 'horizontalRule':
      return '***';
    case 'table':
      return table(node, { ...writing, isOneLine: true });
    default:
      if (!isInline(node)) writing.losses.add('unknownBlocks');
      return node.text || content.some(isInline)
        ? writeInline([node], writing)
        : blocks(content, writing);
  }
}

function blocks(
  nodes: readonly RichNode[],
  writing: Writing,
  inItem = false,
): string {
  let text = '';
  let previous: RichNode | undefined;
  let isSecond = false;
  for (const node of nodes) {
    const isAlike =
      isList(previous) &&
      (previous?.type === 'orderedList') === (node.type === 'orderedList');
    const written = block(node, writing, isAlike && !isSecond);
    if (!written) continue;
    // Only such a list may follow its item's text without a blank line.
    const isTight =
      inItem &&
      previous?.type === 'paragraph' &&
      isList(node) &&
      /^(?:-|1\.) \S/.test(written);
    if (previous) text += isTight ? '\n' : '\n\n';
    text += written;
    previous = node;
    isSecond = isAlike && !isSecond;
  }
  return text;
}

const ended = (text: string) => text && `${text}\n`;

/** Rich blocks as a Markdown body. What it cannot hold is added to `losses`. */
export const blocksToMarkdown = (
  nodes: readonly RichNode[],
  losses = new Set<Loss>(),
) => ended(blocks(nodes, { isPlain: false, losses }));

/** The same without text styles and escapes. Lists, headings, links and code keep their signs. */
export const blocksToPlain = (nodes: readonly RichNode[], losses: Set<Loss>) =>
  ended(blocks(nodes, { isPlain: true, losses }));
