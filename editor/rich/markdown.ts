import { Fragment, type Node, type Schema } from '@tiptap/pm/model';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';
import type { Span } from '../../src/notes/types';
import { isUnknown, readDocument, writeNode } from './json';

const known = ({ content }: Fragment): Node[] =>
  content
    .filter(node => !isUnknown(node))
    .map(node =>
      node.isLeaf ? node : node.copy(Fragment.from(known(node.content))),
    );

/** Without what is unknown, which could not be read back. */
export const toMarkdown = (blocks: Fragment) =>
  blocksToMarkdown(known(blocks).map(writeNode)).trimEnd();

export const fromMarkdown = (schema: Schema, source: string) =>
  readDocument(schema, markdownToBlocks(source));

/** Words within one block are only words, without its bullet or heading mark. */
export function sourceIn(doc: Node, { from, to }: Span) {
  const [$from, $to] = [doc.resolve(from), doc.resolve(to)];
  const { isTextblock, type } = $from.parent;
  const onlyWords = $from.sameParent($to) && isTextblock && !type.spec.code;
  const { content } = doc.slice(from, to, !onlyWords);
  return toMarkdown(
    onlyWords
      ? Fragment.from(type.schema.node('paragraph', null, content))
      : content,
  );
}
