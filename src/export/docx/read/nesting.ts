// Word keeps paragraphs side by side, each with its own indent and list mark. A note holds them inside each other.
import { richNode } from '../../../notes/rich/nodes';
import type { RichNode } from '../../../notes/rich/types';
import type { ListMark } from './formatting';

/** The blocks that one paragraph or table became, and how it stood on the page. */
export interface Placed {
  blocks: RichNode[];
  indent: number;
  quote: boolean;
  mark?: ListMark;
  checked?: boolean;
}

interface OpenList {
  node: RichNode;
  mark: ListMark;
  indent: number;
}

const DEEPEST_LIST = 20;
const UNLISTED_TASK: ListMark = { list: '', level: 0, sign: '', indent: 0 };

/** An item of a list must start with a paragraph. */
export const itemContent = (blocks: RichNode[]) =>
  blocks[0]?.type === 'paragraph' ? blocks : [{ type: 'paragraph' }, ...blocks];

const lastItem = ({ node }: OpenList) => node.content!.at(-1)!.content!;

/** pandoc marks the later paragraphs of an item with a blank bullet. */
const isUnmarked = ({ mark, checked }: Placed) =>
  checked === undefined && !mark?.sign.trim();

/** Styles such as "List Bullet 2" are each a list of their own, and only their indent tells how deep they are. */
const depthAfter = (list: OpenList, mark: ListMark, indent: number) =>
  mark.level - list.mark.level ||
  (mark.list === list.mark.list ? 0 : Math.trunc((indent - list.indent) / 200));

function addItem(open: OpenList[], top: RichNode[], placed: Placed) {
  const { blocks, indent, checked, mark = UNLISTED_TASK } = placed;
  const { number } = mark;
  const type =
    checked !== undefined
      ? 'taskList'
      : number === undefined
        ? 'bulletList'
        : 'orderedList';
  while (open.length > 0 && depthAfter(open[open.length - 1], mark, indent) < 0)
    open.pop();

  const inner = open.at(-1);
  const beside =
    inner &&
    (open.length >= DEEPEST_LIST || depthAfter(inner, mark, indent) === 0)
      ? open.pop()
      : undefined;
  const goesOn =
    beside?.node.type === type &&
    (type !== 'orderedList' || beside.mark.number === number! - 1);
  const node = goesOn
    ? beside.node
    : richNode(
        type,
        [],
        type === 'orderedList' ? { start: number } : undefined,
      );
  if (!goesOn)
    (open.length > 0 ? lastItem(open[open.length - 1]) : top).push(node);
  open.push({ node, mark, indent });

  const content = itemContent(blocks);
  (node.content ??= []).push(
    checked === undefined
      ? richNode('listItem', content)
      : richNode('taskItem', content, { checked }),
  );
}

function nestLists(sequence: Placed[]): RichNode[] {
  const top: RichNode[] = [];
  const open: OpenList[] = [];
  for (const placed of sequence) {
    if (!isUnmarked(placed)) {
      addItem(open, top, placed);
    } else if (placed.blocks.length > 0) {
      const holds = ({ mark, indent }: OpenList) =>
        placed.mark
          ? mark.level <= placed.mark.level
          : indent > 0 && indent <= placed.indent;
      while (open.length > 0 && !holds(open[open.length - 1])) open.pop();
      const into = open.length > 0 ? lastItem(open[open.length - 1]) : top;
      for (const block of placed.blocks) into.push(block);
    }
  }
  return top;
}

/** Gathers the paragraphs of each quote and the items of each list. */
export function nest(sequence: Placed[]): RichNode[] {
  const gathered: Placed[] = [];
  for (let at = 0; at < sequence.length;) {
    const from = at++;
    if (!sequence[from].quote) {
      gathered.push(sequence[from]);
      continue;
    }
    while (sequence[at]?.quote) at++;
    const content = nestLists(sequence.slice(from, at));
    const blocks = content.length > 0 ? [richNode('blockquote', content)] : [];
    gathered.push({ blocks, indent: 0, quote: false });
  }
  return nestLists(gathered);
}
