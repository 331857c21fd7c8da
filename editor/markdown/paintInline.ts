import type { SyntaxNode } from '@lezer/common';
import { wikiLinkAt } from '../../src/notes/syntax';
import { addressAttributes, wikiAttributes } from '../links/attributes';
import type { Painter } from '../text/painter';
import { paintEmbed } from '../text/paintLinks';
import { RenderedWidget } from '../text/renderedWidget';
import { addressOfLabel } from '../text/survey';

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

/** The words of a link or an image, and the address that follows them or that its label stands for. */
function partsOf(painter: Painter, node: SyntaxNode) {
  const [open, close] = node.getChildren('LinkMark');
  const words = { from: open.to, to: close.from };
  const url = node.getChildren('URL').find(({ from }) => from > close.from);
  const label = node.getChild('LinkLabel');
  const address = url
    ? painter.text(url).replace(/^<(.*)>$/, '$1')
    : addressOfLabel(
        painter.state,
        (label && painter.text(label).slice(1, -1)) || painter.text(words),
      );
  return { words, address };
}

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
    const { words, address } = partsOf(painter, node);
    if (!address || words.from === words.to) return;
    const { noteId } = painter;
    const wiki = wikiLinkAt(address, 0);
    painter.wrap(
      words,
      'a',
      wiki ? wikiAttributes(noteId, wiki) : addressAttributes(noteId, address),
    );
    painter.markup({ from: node.from, to: words.from });
    painter.markup({ from: words.to, to: node.to });
  },

  Image(painter, node) {
    const { words, address } = partsOf(painter, node);
    if (!address) return;
    painter.markup(node);
    paintEmbed(painter, node, `![${painter.text(words)}](<${address}>)`);
  },
};
