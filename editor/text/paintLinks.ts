import { scanInline } from '../../src/notes/syntax';
import type { Span } from '../../src/notes/types';
import { REACH } from '../noteEditor';
import { tagAttributes, wikiAttributes } from '../links/attributes';
import type { Painter } from './painter';
import { RenderedWidget } from './renderedWidget';

/** The visible ranges, grown to whole lines or, in a very long line, by enough to hold a link that they cut. */
export function widened({ state: { doc } }: Painter, visible: readonly Span[]) {
  let end = 0;
  return visible.map(span => {
    const from = Math.max(doc.lineAt(span.from).from, span.from - REACH, end);
    end = Math.min(doc.lineAt(span.to).to, span.to + REACH);
    return { from, to: end };
  });
}

/** Shows what an image or an embed stands for, after its source. */
export function paintEmbed(
  painter: Painter,
  span: Span,
  source = painter.text(span),
) {
  const line = painter.state.doc.lineAt(span.to);
  const shape = line.text.trim() === painter.text(span) ? 'wide' : 'inline';
  painter.attach(span.to, new RenderedWidget(painter.noteId, source, shape));
}

interface LinkRules {
  /** Whether a place is in code or a comment. */
  isLiteral: (at: number) => boolean;
  hidesMarks: boolean;
}

/** Wiki-links and tags, which Markdown and plain text share. */
export function paintLinks(
  painter: Painter,
  range: Span,
  { isLiteral, hidesMarks }: LinkRules,
) {
  const { links, tags } = scanInline(painter.text(range));
  const placed = (from: number, to: number) => ({
    from: range.from + from,
    to: range.from + to,
  });

  for (const { from, to, tag } of tags) {
    const span = placed(from, to);
    if (!isLiteral(span.from)) painter.wrap(span, 'a', tagAttributes(tag));
  }
  for (const link of links) {
    const span = placed(link.from, link.to);
    if (isLiteral(span.from)) continue;
    const open = !hidesMarks || painter.shows(span);
    if (link.embed) paintEmbed(painter, span);
    if (link.embed && !open) {
      painter.hide(span);
      continue;
    }
    const words = open
      ? placed(link.from + (link.embed ? 3 : 2), link.to - 2)
      : placed(link.shownSpan.from, link.shownSpan.to);
    painter.wrap(words, 'a', wikiAttributes(painter.noteId, link));
    for (const brackets of [
      { from: span.from, to: words.from },
      { from: words.to, to: span.to },
    ]) {
      if (open) painter.style(brackets, 'markup');
      else painter.hide(brackets);
    }
  }
}
