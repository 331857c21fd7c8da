import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey, type EditorState } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import { textAttr } from '../../src/notes/rich/nodes';
import { scanInline, type WikiLink } from '../../src/notes/syntax';
import type { Span } from '../../src/notes/types';
import { codeColours } from '../codeColours';
import { childAt } from '../dom';
import { tagAttributes, wikiAttributes } from '../links/attributes';
import { renderedPiece } from '../preview/rendered';
import { say } from '../settings';

/** How many positions beyond the window are decorated. ProseMirror's cost for a key is blocks times decorations. */
const MARGIN = 1500;

const watchedKey = new PluginKey<Span>('watched');

/** A block's text, in which code holds no links or tags. */
function proseOf(block: Node, from: number, to: number) {
  let prose = '';
  block.nodesBetween(from, to, (node, at) => {
    const text = node.text?.slice(Math.max(0, from - at), to - at) ?? '\n';
    const isCode = node.marks.some(({ type }) => type.name === 'code');
    prose += isCode ? '`'.repeat(text.length) : text;
  });
  return prose;
}

function linkDecorations(
  noteId: string,
  link: WikiLink,
  start: number,
  selection: Span,
) {
  const [from, to] = [start + link.from, start + link.to];
  const open = selection.from <= to && selection.to >= from;
  if (link.embed && !open)
    return [Decoration.inline(from, to, { class: 'concealed' })];
  const wordsFrom = open
    ? from + (link.embed ? 3 : 2)
    : start + link.shownSpan.from;
  const wordsTo = open ? to - 2 : start + link.shownSpan.to;
  const brackets = { class: open ? 'markup' : 'markup concealed' };
  return [
    Decoration.inline(from, wordsFrom, brackets),
    Decoration.inline(wordsFrom, wordsTo, {
      nodeName: 'a',
      ...wikiAttributes(noteId, link),
    }),
    Decoration.inline(wordsTo, to, brackets),
  ];
}

function embedDecoration(noteId: string, source: string, at: number) {
  return Decoration.widget(at, () => renderedPiece(noteId, source, 'wide'), {
    key: `${noteId} ${source}`,
    side: 1,
    ignoreSelection: true,
    stopEvent: () => true,
  });
}

function decorate(noteId: string, state: EditorState) {
  const { doc, selection } = state;
  const watched = watchedKey.getState(state)!;
  const found: Decoration[] = [];
  const end = Math.min(watched.to, doc.content.size);
  doc.nodesBetween(Math.min(watched.from, end), end, (block, at) => {
    if (!block.isTextblock) return true;
    if (block.type.spec.code) {
      for (const { from, to, name } of codeColours(
        block.textContent,
        textAttr(block, 'language'),
      )) {
        found.push(
          Decoration.inline(at + 1 + from, at + 1 + to, { class: name }),
        );
      }
      return false;
    }
    const start = Math.max(at + 1, watched.from);
    const prose = proseOf(
      block,
      start - at - 1,
      Math.min(block.content.size, end - at - 1),
    );
    const { links, tags } = scanInline(prose);
    for (const { from, to, tag } of tags) {
      found.push(
        Decoration.inline(start + from, start + to, tagAttributes(tag)),
      );
    }
    for (const link of links) {
      found.push(...linkDecorations(noteId, link, start, selection));
      if (!link.embed) continue;
      found.push(
        embedDecoration(
          noteId,
          prose.slice(link.from, link.to),
          start + link.to,
        ),
      );
    }
    return false;
  });
  if (doc.content.size === 2 && doc.firstChild!.type.name === 'paragraph') {
    found.push(
      Decoration.node(0, 2, { 'data-placeholder': say('placeholder') }),
    );
  }
  return DecorationSet.create(doc, found);
}

/** Links, tags and the colours of code, for the part of the note that is near the window. */
export const decorating = (noteId: () => string) =>
  new Plugin<Span>({
    key: watchedKey,
    state: {
      init: () => ({ from: 0, to: 4 * MARGIN }),
      apply: (change, { from, to }) =>
        (change.getMeta(watchedKey) as Span | undefined) ?? {
          from: change.mapping.map(from, -1),
          to: change.mapping.map(from, -1) + to - from,
        },
    },
    props: { decorations: state => decorate(noteId(), state) },
  });

/** About where a height in the window is in the document. */
function positionAt(view: EditorView, y: number) {
  let element: Element = view.dom;
  do element = element.children[childAt(element, y)];
  while (element.matches('ul, ol, blockquote, .tableWrapper, table, tbody'));
  const start = view.posAtDOM(element, 0);
  const { parent } = view.state.doc.resolve(start);
  const { top, height } = element.getBoundingClientRect();
  const share = Math.min(Math.max((y - top) / height, 0), 1) || 0;
  return (
    start +
    (parent === view.state.doc ? 0 : Math.round(share * parent.content.size))
  );
}

/** Moves the decorated part along when the window nears its edge. Gives the position at the height `y`. */
export function followWindow(view: EditorView, y: number) {
  const [top, bottom] = [positionAt(view, y), positionAt(view, innerHeight)];
  const { from, to } = watchedKey.getState(view.state)!;
  if (Math.max(0, top - MARGIN / 3) < from || bottom + MARGIN / 3 > to) {
    const watched = { from: Math.max(0, top - MARGIN), to: bottom + MARGIN };
    view.dispatch(view.state.tr.setMeta(watchedKey, watched));
  }
  return top;
}
