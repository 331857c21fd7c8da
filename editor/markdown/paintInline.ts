import type { SyntaxNode } from '@lezer/common';
import { addressAttributes } from '../links/attributes';
import type { Painter } from '../text/painter';
import { paintEmbed } from '../text/paintLinks';
import { RenderedWidget } from '../text/renderedWidget';

export type Painters = Record<
  string,
  ((painter: Painter, node: SyntaxNode) => void) | undefined
>;

const enclosed = (tag: string) => (painter: Painter, node: SyntaxNode) => {
  painter.wrap(node, tag);
  painter.markup(node.firstChild!);
  painter.markup(node.lastChild!);
};

const dimmed = (painter: Painter, node: SyntaxNode) =>
  painter.style(node, 'markup');

export const inlinePainters: Painters = {
  StrongEmphasis: enclosed('strong'),
  Emphasis: enclosed('em'),
  Strikethrough: enclosed('del'),
  Highlight: enclosed('mark'),
  InlineCode: enclosed('code'),
  Autolink: enclosed('span'),
  Remark: dimmed,
  RemarkBlock: dimmed,
  Comment: dimmed,
  CommentBlock: dimmed,
  HTMLTag: dimmed,
  LinkReference: dimmed,

  Escape: (painter, { from }) => painter.markup({ from, to: from + 1 }),

  Footnote(painter, { from, to }) {
    painter.markup({ from, to: from + 2 });
    painter.style({ from: from + 2, to: to - 1 }, 'footnote-mark');
    painter.markup({ from: to - 1, to });
  },

  Math(painter, node) {
    const source = painter.text(node);
    if (painter.shows(node) || source.includes('\n'))
      painter.style(node, 'tex');
    else
      painter.hide(node, new RenderedWidget(painter.noteId, source, 'inline'));
  },

  URL(painter, node) {
    if (/^(?:Link|Image)$/.test(node.parent!.name)) return;
    const address = painter.text(node).replace(/^(?=[^:/]+@)/, 'mailto:');
    painter.wrap(node, 'a', addressAttributes(painter.noteId, address));
  },

  Link(painter, node) {
    const [open, close] = node.getChildren('LinkMark');
    const url = node.getChildren('URL').find(({ from }) => from > close.from);
    if (!url || open.to === close.from) return;
    const address = painter.text(url).replace(/^<(.*)>$/, '$1');
    const words = { from: open.to, to: close.from };
    painter.wrap(words, 'a', addressAttributes(painter.noteId, address));
    painter.markup(open);
    painter.markup({ from: close.from, to: node.to });
  },

  Image(painter, node) {
    if (!node.getChild('URL')) return;
    painter.markup(node);
    paintEmbed(painter, node);
  },
};
