import type { LinkOption } from '../../src/editing/protocol';
import { make } from '../dom';
import { appearance, say } from '../settings';

const GAP = 8;
const WIDTH = 380;

function labelOf({ kind, label, matched }: LinkOption) {
  if (kind === 'create') return [say('create', { title: label })];
  const hits = new Set(matched);
  const runs: { hit: boolean; text: string }[] = [];
  let at = 0;
  for (const character of label) {
    const last = runs.at(-1);
    if (last?.hit === hits.has(at)) last.text += character;
    else runs.push({ hit: hits.has(at), text: character });
    at += character.length;
  }
  return runs.map(({ hit, text }) => (hit ? make('b', {}, text) : text));
}

/** The list under `[[`. The text keeps the focus, and tells screen readers which row is chosen. */
export class Popup {
  private readonly list = make('div', {
    id: 'link-options',
    class: 'options',
    role: 'listbox',
    'aria-label': say('linkOptions'),
  });
  private readonly textbox = document.querySelector('[role=textbox]');
  chosen = 0;

  constructor(private readonly onPick: (index: number) => void) {
    this.list.onmousedown = event => event.preventDefault();
  }

  fill(options: LinkOption[]) {
    const rows = options.map((option, index) => {
      const row = make(
        'div',
        {
          id: `link-option-${index}`,
          'data-kind': option.kind,
          role: 'option',
        },
        make('span', { class: 'label', dir: 'auto' }, ...labelOf(option)),
        make('span', { class: 'detail', dir: 'auto' }, option.detail),
      );
      row.onclick = () => this.onPick(index);
      return row;
    });
    this.list.replaceChildren(...rows);
    if (rows.length === 0) return this.remove();
    if (!this.list.isConnected) document.body.append(this.list);
    this.textbox?.setAttribute('aria-controls', this.list.id);
    this.choose(0);
  }

  choose(index: number) {
    const rows = [...this.list.children];
    this.chosen = (index + rows.length) % rows.length;
    rows.forEach((row, at) =>
      row.setAttribute('aria-selected', String(at === this.chosen)),
    );
    rows[this.chosen].scrollIntoView({ block: 'nearest' });
    this.textbox?.setAttribute('aria-activedescendant', rows[this.chosen].id);
  }

  /** Under the brackets, or over them where the keyboard leaves more room there. */
  place({ left, top, bottom }: Pick<DOMRect, 'left' | 'top' | 'bottom'>) {
    const margin = Math.min(appearance().column.side, 20);
    const width = Math.min(WIDTH, innerWidth - 2 * margin);
    const below = innerHeight - bottom;
    const under = below > Math.min(top, 200);
    Object.assign(this.list.style, {
      width: `${width}px`,
      left: `${Math.max(margin, Math.min(left - GAP, innerWidth - margin - width))}px`,
      top: under ? `${bottom + GAP}px` : '',
      bottom: under ? '' : `${innerHeight - top + GAP}px`,
      maxHeight: `${Math.min(324, (under ? below : top) - 2 * GAP)}px`,
    });
  }

  remove() {
    this.list.remove();
    this.textbox?.removeAttribute('aria-controls');
    this.textbox?.removeAttribute('aria-activedescendant');
  }
}
