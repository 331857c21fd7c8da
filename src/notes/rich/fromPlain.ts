import { mediaKindOf } from '../formats';
import { linkWords } from '../links/references';
import { encodePath } from '../paths';
import { scanText } from '../scan/blocks';
import { byPosition } from '../splice';
import type { NoteLink, Span } from '../types';
import { paragraphs } from './fromMarkdown';
import { textNodes } from './nodes';
import type { RichNode } from './types';

function referenceNodes(
  written: string,
  { target, anchor, embed }: NoteLink,
): RichNode[] {
  const address = encodePath(target) + (anchor ? `#${encodePath(anchor)}` : '');
  const words = linkWords(written);
  const type = embed && mediaKindOf(target);
  if (type) return [{ type, attrs: { src: address, alt: words } }];
  return textNodes(words || written, [
    { type: 'link', attrs: { href: address } },
  ]);
}

/** A plain body as paragraphs, sign for sign. Only what decides where it links to, paths and code, becomes marks. */
export function plainToBlocks(body: string): RichNode[] {
  const { references, code } = scanText(body, 'plain');
  const marked: (NoteLink | Span)[] = [
    ...references.filter(link => link.kind === 'path'),
    ...code,
  ];
  const parts: RichNode[][] = [];
  let at = 0;
  for (const span of marked.sort(byPosition)) {
    if (span.from < at) continue;
    const written = body.slice(span.from, span.to);
    parts.push(
      textNodes(body.slice(at, span.from)),
      'target' in span
        ? referenceNodes(written, span)
        : textNodes(written.replace(/^`([^`]+)`$/, '$1'), [{ type: 'code' }]),
    );
    at = span.to;
  }
  parts.push(textNodes(body.slice(at).replace(/\n$/, '')));

  const groups: RichNode[][] = [[]];
  for (const node of parts.flat()) {
    const group = groups[groups.length - 1];
    if (node.type === 'hardBreak' && group.at(-1)?.type === 'hardBreak') {
      group.pop();
      groups.push([]);
    } else {
      group.push(node);
    }
  }
  return groups.flatMap(paragraphs);
}
