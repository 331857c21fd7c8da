import fc from 'fast-check';
import { withHeader } from '../../src/notes/parts';
import { withBlocks } from '../../src/notes/rich/file';
import type { RichNode } from '../../src/notes/rich/types';
import type { NoteText } from '../../src/notes/types';

export const markdown = (text: string): NoteText => ({
  format: 'markdown',
  text,
});

export const plain = (text: string): NoteText => ({ format: 'plain', text });

export const richFile = (text: string): NoteText => ({ format: 'rich', text });

export const rich = (blocks: RichNode[], header = '') =>
  richFile(withHeader(richFile(withBlocks('', blocks)), header));

export const headed = (yaml: string, body = '') =>
  markdown(`---\n${yaml}\n---\n${body}`);

export const styled = (text: string, ...marks: string[]): RichNode => ({
  type: 'text',
  ...(marks.length > 0 && { marks: marks.map(type => ({ type })) }),
  text,
});

export const linked = (text: string, href: string): RichNode => ({
  type: 'text',
  marks: [{ type: 'link', attrs: { href } }],
  text,
});

export const line = (...parts: (string | RichNode)[]): RichNode => ({
  type: 'paragraph',
  content: parts.map(part => (typeof part === 'string' ? styled(part) : part)),
});

export const SEEDED = { seed: 20270108, numRuns: 500 };

export const textOf = (parts: string[], maxLength = 30) =>
  fc
    .array(fc.constantFrom(...parts), { maxLength, size: 'max' })
    .map(chosen => chosen.join(''));

/** Everything that means something to Markdown, YAML or JSON. */
export const SIGNS = [
  ...'[]()<>#*_~=`$%&|\\!^:-+.,"\'{}/@ \t',
  ...'[[ ]] ** == %% --- ``` <!-- --> &amp; <b> 1. [x] http://a.b/c'.split(' '),
  ...['a', 'word', ' ', '- ', '> ', ': ', 'é', '图', '😀', '7'],
];
