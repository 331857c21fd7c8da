import type { EditorState } from '@codemirror/state';
import { getSchema } from '@tiptap/core';
import { DOMParser as SchemaParser, type Node } from '@tiptap/pm/model';
import type { Span } from '../../src/notes/types';
import { toMarkdown } from '../rich/markdown';
import { contentExtensions } from '../rich/schema';
import { leadAt } from '../text/edits';
import { cleanHtml, parseHtml } from './html';

const parser = SchemaParser.fromSchema(getSchema(contentExtensions));

const standsAlone = (block: Node | null) => block?.type.name !== 'paragraph';

/** The clipboard as Markdown to put in place of a range: words join the text around them, and blocks get lines of their own. */
export function pastedMarkdown(
  state: EditorState,
  { from, to }: Span,
  { html, text }: Record<'html' | 'text', string>,
) {
  const { content } = parser.parse(parseHtml(cleanHtml(html)));
  const markdown = toMarkdown(content);
  if (!markdown) return text;
  const space = (edge?: string) => (edge === ' ' ? edge : '');
  const lead = standsAlone(content.firstChild)
    ? leadAt(state, from, 2)
    : space(text.at(0));
  const tail =
    standsAlone(content.lastChild) && state.doc.lineAt(to).to > to
      ? '\n\n'
      : space(text.at(-1));
  return lead + markdown + tail;
}
