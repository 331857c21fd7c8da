import type { Node } from '@tiptap/pm/model';
import type { NodeViewConstructor } from '@tiptap/pm/view';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';
import { closestTo, make } from '../dom';
import { renderedPiece } from '../preview/rendered';
import { say } from '../settings';
import { writeNode } from './json';
import { MEDIA_TAGS } from './schema';
import { ownStep } from './typing';

const mediaView =
  (noteId: () => string): NodeViewConstructor =>
  node => ({
    dom: renderedPiece(noteId(), blocksToMarkdown([writeNode(node)]), 'block'),
    stopEvent: event => closestTo(event, 'audio, video') !== null,
  });

/** As the preview draws a task. Unlike Tiptap's own, ticking it does not bring up the keyboard. */
const taskView: NodeViewConstructor = (first, view, position) => {
  const box = make('input', {
    type: 'checkbox',
    contenteditable: 'false',
    tabindex: '-1',
    'aria-label': say('task'),
  });
  const contentDOM = make('div');
  const dom = make('li', { class: 'task', dir: 'auto' }, box, contentDOM);
  box.onmousedown = event => event.preventDefault();
  box.onclick = () => {
    const tick = view.state.tr.setNodeAttribute(
      position()!,
      'checked',
      box.checked,
    );
    if (view.editable) view.dispatch(ownStep(tick));
    return view.editable;
  };
  const update = (node: Node) => {
    if (node.type !== first.type) return false;
    box.checked = dom.classList.toggle('done', node.attrs.checked === true);
    return true;
  };
  update(first);
  return { dom, contentDOM, update, stopEvent: ({ target }) => target === box };
};

export const nodeViews = (noteId: () => string) => ({
  taskItem: taskView,
  ...Object.fromEntries(
    Object.keys(MEDIA_TAGS).map(name => [name, mediaView(noteId)]),
  ),
});
