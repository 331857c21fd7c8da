import type { Token, Tokens } from 'marked';
import { Refusal } from '../../utils/refusal';
import { LIMITS } from '../limits';
import { lexMarkdown, type MarkdownToken } from '../markdownTokens';
import type { Loss } from './losses';
import { isMedia, richNode, textNodes, trimmed } from './nodes';
import { readInline } from './readInline';
import type { RichNode } from './types';

const HTML_PART = /(<!--[^<]*-->|<\/?[a-z][^<>]*>)/i;

const emptyParagraph = () => richNode('paragraph', []);

const isFilled = (block: RichNode) => isMedia(block) || !!block.content;

/** Inline nodes as blocks made by `wrap`, with each medium as a block between them. */
function lifted(
  nodes: RichNode[],
  wrap: (inline: RichNode[]) => RichNode,
): RichNode[] {
  if (!nodes.some(isMedia)) return [wrap(nodes)];
  const blocks: RichNode[] = [];
  let start = 0;
  for (let index = 0; index <= nodes.length; index++) {
    const node = nodes.at(index);
    if (node && !isMedia(node)) continue;
    const words = trimmed(nodes.slice(start, index));
    if (words.length) blocks.push(wrap(words));
    if (node) blocks.push(node);
    start = index + 1;
  }
  return blocks;
}

export const paragraphs = (nodes: RichNode[]) =>
  lifted(nodes, inline => richNode('paragraph', inline));

/** The editor's lists hold either tasks or other items, so a list of both becomes several. */
function lists(
  { items, ordered, start }: Tokens.List,
  losses: Set<Loss>,
): RichNode[] {
  const made: RichNode[] = [];
  items.forEach(({ task, checked, tokens }, index) => {
    const content = readBlocks(tokens, losses);
    if (content.at(0)?.type !== 'paragraph') content.unshift(emptyParagraph());
    const item = task
      ? richNode('taskItem', content, { checked: checked === true })
      : richNode('listItem', content);
    const type = task ? 'taskList' : ordered ? 'orderedList' : 'bulletList';
    const attrs =
      type === 'orderedList' ? { start: Number(start) + index } : undefined;
    const last = made.at(-1);
    if (last?.type === type) last.content?.push(item);
    else made.push(richNode(type, [item], attrs));
  });
  return made;
}

function table({ header, rows }: Tokens.Table, losses: Set<Loss>): RichNode {
  const cell = ({ header: isHeader, tokens, align }: Tokens.TableCell) =>
    richNode(
      isHeader ? 'tableHeader' : 'tableCell',
      paragraphs(readInline(tokens, losses)),
      align ? { align } : undefined,
    );
  return richNode(
    'table',
    [header, ...rows].map(row => richNode('tableRow', row.map(cell))),
  );
}

function htmlBlock(source: string, losses: Set<Loss>): RichNode[] {
  const tokens = source
    .split(HTML_PART)
    .map((raw, index) => ({ type: index % 2 ? 'html' : 'text', raw }));
  return paragraphs(trimmed(readInline(tokens, losses))).filter(isFilled);
}

function readBlock(token: MarkdownToken, losses: Set<Loss>): RichNode[] {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return paragraphs(readInline(token.tokens ?? [token], losses)).filter(
        isFilled,
      );
    case 'heading':
      return lifted(readInline(token.tokens, losses), inline =>
        richNode('heading', inline, { level: token.depth }),
      );
    case 'code': {
      const content = token.text ? [{ type: 'text', text: token.text }] : [];
      return [richNode('codeBlock', content, { language: token.lang || null })];
    }
    case 'blockquote': {
      if (token.text.startsWith('[!')) losses.add('callouts');
      const content = readBlocks(token.tokens, losses);
      return [
        richNode('blockquote', content.length ? content : [emptyParagraph()]),
      ];
    }
    case 'list':
      return lists(token, losses);
    case 'table':
      return [table(token, losses)];
    case 'hr':
      return [{ type: 'horizontalRule' }];
    case 'html':
      return htmlBlock(token.raw, losses);
    case 'mathBlock':
      losses.add('maths');
      return [
        richNode('codeBlock', [{ type: 'text', text: token.text || ' ' }], {
          language: 'math',
        }),
      ];
    case 'footnote': {
      losses.add('footnotes');
      const content = readBlocks(token.tokens, losses);
      const words =
        content.at(0)?.type === 'paragraph' ? content.shift()?.content : [];
      const label = textNodes(`[^${token.label}]: `);
      return [richNode('paragraph', label.concat(words ?? [])), ...content];
    }
    default:
      return [];
  }
}

const readBlocks = (tokens: Token[], losses: Set<Loss>) =>
  tokens.flatMap(token => readBlock(token as MarkdownToken, losses));

/** A Markdown body as rich blocks, at least one. What they cannot hold is added to `losses`. */
export function markdownToBlocks(
  body: string,
  losses = new Set<Loss>(),
): RichNode[] {
  try {
    const blocks = readBlocks(lexMarkdown(body), losses);
    return blocks.length ? blocks : [emptyParagraph()];
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new Refusal('notes.refused.tooDeep', { limit: LIMITS.nesting });
  }
}
