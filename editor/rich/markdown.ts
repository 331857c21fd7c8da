import { Fragment, type Node, type Schema } from '@tiptap/pm/model';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';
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
