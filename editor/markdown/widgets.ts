import type { Line } from '@codemirror/state';
import { WidgetType, type EditorView } from '@codemirror/view';
import { make } from '../dom';
import { say } from '../settings';
import { ownStep } from '../text/edits';

const TASK = /^[\s>]*(?:(?:[-*+]|\d{1,9}[.)])[\s>]+)+\[([ xX])\]/;

/** Ticks or unticks the task on one line. False if it holds none. */
export function tickLine(view: EditorView, line: Line) {
  const task = TASK.exec(line.text);
  if (!task || view.state.readOnly) return false;
  const from = line.from + task[0].length - 2;
  const insert = task[1] === ' ' ? 'x' : ' ';
  view.dispatch({
    changes: { from, to: from + 1, insert },
    annotations: ownStep,
  });
  return true;
}

/** Stands for a piece of syntax, such as a bullet. The style sheet draws it. */
export class Sign extends WidgetType {
  constructor(
    readonly name: string,
    readonly text = '',
  ) {
    super();
  }

  eq = ({ name, text }: Sign) => name === this.name && text === this.text;

  toDOM = () => make('span', { class: this.name }, this.text);

  ignoreEvent = () => false;
}

export class Checkbox extends WidgetType {
  constructor(readonly checked: boolean) {
    super();
  }

  eq = ({ checked }: Checkbox) => checked === this.checked;

  toDOM(view: EditorView) {
    const box = make('input', {
      type: 'checkbox',
      tabindex: '-1',
      'aria-label': say('task'),
    });
    const target = make('label', { class: 'marker task' }, box);
    box.checked = this.checked;
    target.onmousedown = event => event.preventDefault();
    box.onclick = () =>
      tickLine(view, view.state.doc.lineAt(view.posAtDOM(target)));
    return target;
  }

  updateDOM(target: HTMLElement) {
    target.querySelector('input')!.checked = this.checked;
    return true;
  }
}
