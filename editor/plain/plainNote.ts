import { indentLess, insertTab } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import type { Span } from '../../src/notes/types';
import { addressAttributes } from '../links/attributes';
import { appearance } from '../settings';
import { painting, type Painter } from '../text/painter';
import { paintEmbed, paintLinks, widened } from '../text/paintLinks';
import { isInCode } from '../text/survey';
import { TextNote } from '../text/textNote';

const ADDRESS =
  /(!?)\[(?:\\.|[^[\]\\\n]){0,500}\]\(([^\s()]{1,1500})\)|\bhttps?:\/\/(?:[^\s<>"()]|\([^\s()]{0,200}\)){1,2000}(?<![.,;:!?'\]])/g;

/** Web addresses, and the Markdown links by which a plain note holds its media. */
function paintAddresses(painter: Painter, range: Span) {
  for (const match of painter.text(range).matchAll(ADDRESS)) {
    const [source, embed, address = source] = match;
    const from = range.from + match.index;
    const span = { from, to: from + source.length };
    if (isInCode(painter.state, from)) continue;
    if (embed) {
      painter.style(span, 'markup');
      paintEmbed(painter, span);
    } else {
      painter.wrap(span, 'a', addressAttributes(painter.noteId, address));
    }
  }
}

/** The paragraph that focus mode leaves lit: the lines around the cursor, up to the blank ones. */
function paintParagraph(painter: Painter, visible: Span) {
  const { doc, selection } = painter.state;
  let first = doc.lineAt(selection.main.from);
  let last = doc.lineAt(selection.main.to);
  while (first.text.trim() && first.from > visible.from) {
    first = doc.line(first.number - 1);
  }
  while (last.text.trim() && last.to < visible.to) {
    last = doc.line(last.number + 1);
  }
  painter.styleLines({ from: first.from, to: last.to }, { class: 'current' });
}

function paintPlain(painter: Painter, visible: readonly Span[]) {
  for (const range of widened(painter, visible)) {
    paintLinks(painter, range, {
      isLiteral: at => isInCode(painter.state, at),
      hidesMarks: false,
    });
    paintAddresses(painter, range);
    if (appearance().focusMode) paintParagraph(painter, range);
  }
}

export class PlainNote extends TextNote {
  constructor(id: string, text: string) {
    super(id, 'plain', text);
  }

  protected extensions(): Extension {
    return [
      painting(this.id, paintPlain, ({ doc }, at) =>
        appearance().focusMode ? null : doc.lineAt(at),
      ),
      indentUnit.of('\t'),
      keymap.of([{ key: 'Tab', run: insertTab, shift: indentLess }]),
    ];
  }

  protected isLiteral = (at: number) => isInCode(this.view.state, at - 1);

  protected options(): Extension {
    const { wordWrap, focusMode } = appearance();
    return [
      wordWrap ? EditorView.lineWrapping : [],
      focusMode ? EditorView.editorAttributes.of({ class: 'focus-mode' }) : [],
    ];
  }
}
