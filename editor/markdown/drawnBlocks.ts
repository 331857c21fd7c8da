import { syntaxTree } from '@codemirror/language';
import {
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Range,
} from '@codemirror/state';
import { Decoration, EditorView, keymap, type Command } from '@codemirror/view';
import type { Span } from '../../src/notes/types';
import { RenderedWidget } from '../text/renderedWidget';
import { isRevealed } from '../text/revealed';
import { blockTypedIn } from '../text/typedBlock';
import { blockAt } from './language';
import { TableWidget } from './tables';

/** How many characters beyond the view are kept up to date. */
const MARGIN = 4000;
const LARGEST_DRAWN = 60_000;

const watch = StateEffect.define<Span>();

function blocksIn(noteId: string, state: EditorState, watched: Span) {
  const blocks: Range<Decoration>[] = [];
  syntaxTree(state).iterate({
    ...watched,
    enter({ name, from, to }) {
      if (name !== 'Table' && name !== 'Math') {
        return name === 'Document' || name === 'Paragraph';
      }
      const { doc } = state;
      const fillsLines =
        doc.lineAt(from).from === from && doc.lineAt(to).to === to;
      if (
        fillsLines &&
        to - from < LARGEST_DRAWN &&
        !isRevealed(state, { from, to })
      ) {
        const Widget = name === 'Table' ? TableWidget : RenderedWidget;
        const widget = new Widget(noteId, state.sliceDoc(from, to), 'block');
        blocks.push(
          Decoration.replace({ widget, block: true }).range(from, to),
        );
      }
      return false;
    },
  });
  return blocks;
}

/**
 * Draws tables and formulas while the cursor is outside them. What replaces whole lines must be in the state,
 * which knows no viewport, so the view tells it which part to keep up to date.
 */
export function drawnBlocks(noteId: string): Extension {
  const field = StateField.define({
    create(state) {
      const watched = { from: 0, to: Math.min(state.doc.length, 2 * MARGIN) };
      return {
        watched,
        drawn: Decoration.set(blocksIn(noteId, state, watched)),
      };
    },
    update({ watched: { from, to }, drawn }, change) {
      const { changes, effects, state } = change;
      let watched = {
        from: changes.mapPos(from, -1),
        to: changes.mapPos(to, 1),
      };
      for (const effect of effects)
        if (effect.is(watch)) watched = effect.value;
      const part = blockTypedIn(change, blockAt) ?? watched;
      drawn = drawn.map(changes).update({
        filter: (start, end) =>
          (end < part.from || start > part.to) &&
          !isRevealed(state, { from: start, to: end }),
        add: blocksIn(noteId, state, part),
      });
      return { watched, drawn };
    },
    provide: self => EditorView.decorations.from(self, ({ drawn }) => drawn),
  });

  const following = EditorView.updateListener.of(({ view }) => {
    const { viewport, state } = view;
    const { from, to } = state.field(field).watched;
    const slack = to - from - (viewport.to - viewport.from);
    if (from <= viewport.from && to >= viewport.to && slack < 4 * MARGIN)
      return;
    view.dispatch({
      effects: watch.of({
        from: Math.max(0, viewport.from - MARGIN),
        to: Math.min(state.doc.length, viewport.to + MARGIN),
      }),
    });
  });

  // The arrow keys would step over a drawn block.
  const enter =
    (forward: boolean): Command =>
    view => {
      const { main } = view.state.selection;
      if (!main.empty) return false;
      const ends = [main.head, view.moveVertically(main, forward).head];
      const edges: number[] = [];
      view.state
        .field(field)
        .drawn.between(Math.min(...ends), Math.max(...ends), (from, to) => {
          edges.push(forward ? from : to);
        });
      const anchor = edges.at(forward ? 0 : -1);
      if (anchor === undefined) return false;
      view.dispatch({ selection: { anchor }, scrollIntoView: true });
      return true;
    };

  return [
    field,
    following,
    keymap.of([
      { key: 'ArrowDown', run: enter(true) },
      { key: 'ArrowUp', run: enter(false) },
    ]),
  ];
}
