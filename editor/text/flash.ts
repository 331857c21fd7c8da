import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { Span } from '../../src/notes/types';

export const flash = StateEffect.define<Span>();

const found = Decoration.mark({ class: 'found' });

/** Marks the place that a jump led to, until the next edit or move. */
export const flashing = StateField.define({
  create: () => Decoration.none,
  update(marked, { effects, docChanged, selection }) {
    for (const effect of effects) {
      if (effect.is(flash) && effect.value.from < effect.value.to) {
        return Decoration.set(found.range(effect.value.from, effect.value.to));
      }
    }
    return docChanged || selection ? Decoration.none : marked;
  },
  provide: field => EditorView.decorations.from(field),
});
