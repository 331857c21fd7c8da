import { Plugin, PluginKey, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import type { Span } from '../../src/notes/types';

const key = new PluginKey<DecorationSet>('flash');

export const flash = (edit: Transaction, span: Span) => edit.setMeta(key, span);

/** Marks the place that a jump led to, until the next edit or move. */
export const flashing = new Plugin({
  key,
  state: {
    init: () => DecorationSet.empty,
    apply(edit, marked) {
      const span = edit.getMeta(key) as Span | undefined;
      if (span) {
        return DecorationSet.create(edit.doc, [
          Decoration.inline(span.from, span.to, { class: 'found' }),
        ]);
      }
      return edit.docChanged || edit.selectionSet
        ? DecorationSet.empty
        : marked;
    },
  },
  props: { decorations: state => key.getState(state) },
});
