import type { Command } from '../../../editing/protocol';
import type { NoteFormat } from '../../../notes/types';
import type { Glyph } from '../../../theme/glyphs';

/** In the toolbar's order: those that a phone shows without scrolling come first. */
export const TOOL_ICONS = {
  wikiLink: 'brackets',
  bold: 'bold',
  italic: 'italic',
  heading: 'heading',
  taskList: 'list-checks',
  bulletList: 'list',
  orderedList: 'list-ordered',
  blockquote: 'quote',
  codeBlock: 'square-code',
  code: 'code',
  highlight: 'highlighter',
  strike: 'strikethrough',
  underline: 'underline',
  webLink: 'link',
  table: 'table',
  rule: 'minus',
  outdent: 'indent-decrease',
  indent: 'indent-increase',
} satisfies Partial<Record<Command | 'webLink', Glyph>>;

export type Tool = keyof typeof TOOL_ICONS;

const all = Object.keys(TOOL_ICONS) as Tool[];

export const TOOLS: Record<NoteFormat, Tool[]> = {
  rich: all,
  markdown: all.filter(tool => tool !== 'underline'),
  plain: ['wikiLink', 'outdent', 'indent'],
};
