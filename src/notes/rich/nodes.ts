import type { RichAttrs, RichMark, RichNode } from './types';

export const isInline = ({ type }: RichNode) =>
  type === 'text' || type === 'hardBreak';

export const isMedia = ({ type }: RichNode) =>
  type === 'image' || type === 'audio' || type === 'video';

/** An attribute that should hold text, or '' if it does not. */
export function textAttr(node: { attrs?: RichAttrs }, key: string): string {
  const value = node.attrs?.[key];
  return typeof value === 'string' ? value : '';
}

/** A node without the empty parts that Tiptap leaves out. */
export const richNode = (
  type: string,
  content: RichNode[],
  attrs?: RichAttrs,
): RichNode => ({
  type,
  ...(attrs && { attrs }),
  ...(content.length > 0 && { content }),
});

/** Text as inline nodes, with a hard break for each line end. */
export const textNodes = (text: string, marks: RichMark[] = []): RichNode[] =>
  text
    .split(/(\n)/)
    .filter(Boolean)
    .map(part =>
      part === '\n'
        ? { type: 'hardBreak' }
        : { type: 'text', ...(marks.length > 0 && { marks }), text: part },
    );

/** Inline nodes without the space and the breaks at either end. */
export function trimmed(nodes: RichNode[]): RichNode[] {
  const hasWords = nodes.map(node => !isInline(node) || !!node.text?.trim());
  const kept = nodes.slice(
    hasWords.indexOf(true),
    hasWords.lastIndexOf(true) + 1,
  );
  return kept.map((node, index) => {
    let { text } = node;
    if (!text || node.marks?.some(mark => mark.type === 'code')) return node;
    if (index === 0) text = text.trimStart();
    if (index === kept.length - 1) text = text.trimEnd();
    return { ...node, text };
  });
}

/** The nodes and all that they hold, in reading order. */
export function everyNode(
  nodes: RichNode[],
  found: RichNode[] = [],
): RichNode[] {
  for (const node of nodes) {
    found.push(node);
    if (node.content) everyNode(node.content, found);
  }
  return found;
}
