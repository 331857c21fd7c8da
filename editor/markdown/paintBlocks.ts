import type { SyntaxNode } from '@lezer/common';
import { calloutOf } from '../../src/export/tree/callouts';
import { element, wordsOf } from '../../src/export/tree/parts';
import type { Span } from '../../src/notes/types';
import { codeColours } from '../codeColours';
import type { Painter } from '../text/painter';
import { ancestry, nodesAt } from './language';
import type { Painters } from './paintInline';
import { Checkbox, Sign } from './widgets';

const withSpace = (painter: Painter, { from, to }: Span) => ({
  from,
  to: to + Number(/[ \t]/.test(painter.text({ from: to, to: to + 1 }))),
});

const depthOf = (node: SyntaxNode) =>
  ancestry(node).filter(({ name }) => name === node.name).length;

function paintHeading(painter: Painter, node: SyntaxNode) {
  const [open, close] = node.getChildren('HeaderMark');
  // A lone # is as likely the start of a tag.
  if (node.to === open.to) return;
  painter.styleLine(node.from, { class: `heading h${node.name.at(-1)}` });
  painter.markup(withSpace(painter, open));
  if (close) painter.markup(close);
}

function paintUnderlinedHeading(painter: Painter, node: SyntaxNode) {
  const underline = node.lastChild!;
  // A lone dash under a paragraph is as likely the start of a list.
  if (underline.to - underline.from < 2 && painter.shows(underline)) return;
  const words = {
    from: node.from,
    to: painter.state.doc.lineAt(node.to).from - 1,
  };
  painter.styleLines(words, { class: `heading h${node.name.at(-1)}` });
  painter.markup(underline, node);
}

function paintQuote(painter: Painter, node: SyntaxNode) {
  const { to: from } = withSpace(painter, node.firstChild!);
  const opening = painter.text({ from, to: painter.state.doc.lineAt(from).to });
  const callout = calloutOf([element('p', [opening])]);
  if (!callout) {
    painter.styleLines(node, {
      class: 'quoted',
      style: `--quotes: ${depthOf(node)}`,
    });
    return;
  }
  painter.box(node, { class: `box callout ${callout.tone}` });
  painter.styleLine(from, { class: 'box-title' });
  const [mark] = /^[^\]]*\][+-]?\s*/.exec(opening)!;
  const span = { from, to: from + mark.length };
  const title = mark === opening ? wordsOf(callout.title) : '';
  if (painter.shows(span)) painter.style(span, 'markup');
  else painter.hide(span, new Sign('callout-title', title));
}

/** Indents by depth and not by the spaces typed, so that wrapped lines hang under their item's words. */
function indentItem(painter: Painter, item: SyntaxNode) {
  const style = `--depth: ${depthOf(item)}`;
  for (const line of painter.linesOf(item)) {
    const [lead, quotes] = /^((?: {0,3}> ?)*)[ \t]*/.exec(line.text)!;
    const indent = {
      from: line.from + quotes.length,
      to: line.from + lead.length,
    };
    const owner = nodesAt(painter.state, indent.to, 1).find(({ name }) =>
      /^(?:ListItem|FencedCode|CodeBlock)$/.test(name),
    );
    if (owner?.from !== item.from) continue;
    const first = indent.to === item.firstChild!.from;
    painter.styleLine(line.from, {
      class: first ? 'item first' : 'item',
      style,
    });
    if (!painter.holdsCursor(indent)) painter.hide(indent);
  }
}

function paintItem(painter: Painter, item: SyntaxNode) {
  const mark = item.firstChild!;
  const sign = withSpace(painter, mark);
  // Without its space, a * may yet become emphasis and a - a rule.
  if (sign.to === mark.to && painter.shows(mark)) return;
  indentItem(painter, item);

  const task = item.getChild('Task');
  const numbered = item.parent!.name === 'OrderedList';
  if (numbered) painter.style(sign, 'marker');
  if (task) {
    const box = withSpace(painter, task.firstChild!);
    const span = { from: numbered ? box.from : sign.from, to: box.to };
    const checked = /x/i.test(painter.text(box));
    if (checked) painter.wrap({ from: box.to, to: task.to }, 'del');
    if (painter.holdsCursor(span)) painter.style(span, 'marker');
    else painter.hide(span, new Checkbox(checked));
  } else if (!numbered) {
    if (painter.holdsCursor(sign)) painter.style(sign, 'marker');
    else painter.hide(sign, new Sign('marker bullet'));
  }
}

function paintFence(painter: Painter, node: SyntaxNode) {
  painter.box(node, { class: 'box source', spellcheck: 'false' });
  for (const fence of node.getChildren('CodeMark')) {
    painter.styleLine(fence.from, { class: 'fence' });
    painter.markup(fence, node);
  }
  const info = node.getChild('CodeInfo');
  const lines = node.getChildren('CodeText');
  if (!info) return;
  painter.style(info, painter.shows(node) ? 'markup' : 'language');
  if (lines.length === 0) return;
  const start = lines[0].from;
  const code = painter.text({ from: start, to: lines.at(-1)!.to });
  const [language] = painter.text(info).split(/\s/);
  for (const { from, to, name } of codeColours(code, language)) {
    painter.style({ from: start + from, to: start + to }, name);
  }
}

export const blockPainters: Painters = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(n => [`ATXHeading${n}`, paintHeading]),
  ),
  SetextHeading1: paintUnderlinedHeading,
  SetextHeading2: paintUnderlinedHeading,
  Blockquote: paintQuote,
  QuoteMark: (painter, node) => painter.markup(withSpace(painter, node)),
  ListItem: paintItem,
  FencedCode: paintFence,
  CodeBlock: (painter, node) =>
    painter.box(node, { class: 'box source', spellcheck: 'false' }),
  Table: (painter, node) => painter.styleLines(node, { class: 'source' }),
  TableHeader: (painter, node) => painter.style(node, 'strong'),
  TableDelimiter: (painter, node) => painter.style(node, 'markup'),

  HorizontalRule(painter, node) {
    painter.markup(node);
    if (!painter.shows(node)) painter.styleLine(node.from, { class: 'rule' });
  },

  Paragraph(painter, { from, to }) {
    const tail = painter.text({ from: Math.max(from, to - 80), to });
    const blockId = /(?<=\s)\^[\w-]+$/.exec(tail)?.[0];
    if (blockId) painter.style({ from: to - blockId.length, to }, 'block-id');
  },
};
