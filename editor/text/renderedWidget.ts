import { WidgetType, type EditorView } from '@codemirror/view';
import { closestTo } from '../dom';
import { renderedPiece, type Shape } from '../preview/rendered';

/** A piece of Markdown, drawn as the preview draws it. A click on it puts the cursor in its source. */
export class RenderedWidget extends WidgetType {
  constructor(
    readonly noteId: string,
    readonly source: string,
    readonly shape: Shape,
  ) {
    super();
  }

  eq({ source, shape }: RenderedWidget) {
    return source === this.source && shape === this.shape;
  }

  get estimatedHeight() {
    return this.shape === 'block' ? this.source.split('\n').length * 34 : -1;
  }

  toDOM(view: EditorView) {
    const element = renderedPiece(this.noteId, this.source, this.shape);
    element.onmousedown = event => {
      if (closestTo(event, 'audio, video, button, summary')) return;
      event.preventDefault();
      const anchor = view.posAtDOM(element) + this.offsetOf(event);
      view.dispatch({ selection: { anchor } });
      view.focus();
    };
    return element;
  }

  protected offsetOf(_click: MouseEvent) {
    return 0;
  }
}
