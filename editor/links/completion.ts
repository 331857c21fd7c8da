import type { LinkOption } from '../../src/editing/protocol';
import { consume } from '../dom';
import type { NoteEditor } from '../noteEditor';
import { host } from '../host';
import { Popup } from './popup';

/** The link being typed: from after its `[[` to its end, or to the cursor if it has no end yet. */
function draftIn(note: NoteEditor) {
  const caret = note.caret();
  const opened = caret?.before.lastIndexOf('[[') ?? -1;
  if (!caret || opened < 0) return null;
  const query = caret.before.slice(opened + 2);
  if (/[\]|\n]/.test(query) || query.length > 300) return null;
  const rest = /^[^[\]|\n]*(\|[^[\]\n]*)?\]\]/.exec(caret.after);
  return {
    query,
    from: caret.at - query.length,
    to: caret.at + (rest?.[0].length ?? 0),
    label: rest?.[1] ?? '',
  };
}

class Completion {
  private readonly popup = new Popup(index => this.pick(index));
  private options: LinkOption[] = [];
  private asked?: string;
  private answered?: string;
  private pickOnAnswer = false;

  constructor(private readonly note: NoteEditor) {}

  async search(query: string) {
    if (query === this.asked) return;
    this.asked = query;
    this.pickOnAnswer = false;
    const options = await host
      .ask('complete', { noteId: this.note.id, query })
      .catch(() => []);
    if (active !== this || query !== this.asked) return;
    this.answered = query;
    this.options = options;
    if (this.pickOnAnswer) return this.pick(0);
    this.place();
    this.popup.fill(options);
  }

  place() {
    const draft = draftIn(this.note);
    const brackets = draft && this.note.boxAt(draft.from - 2);
    const cursor = this.note.boxAt(this.note.selection().to);
    if (!brackets || !cursor) return;
    this.popup.place({
      left: brackets.left,
      top: cursor.top,
      bottom: cursor.bottom,
    });
  }

  /** Whether the key was for the list. */
  press(key: string) {
    const waiting = this.answered !== this.asked;
    const picks = key === 'Enter' || key === 'Tab';
    // A fast typist's Enter means the best match for all that was typed.
    if (picks && waiting) this.pickOnAnswer = true;
    else if (this.options.length === 0) return false;
    else if (picks) this.pick(this.popup.chosen);
    else if (key === 'ArrowDown') this.popup.choose(this.popup.chosen + 1);
    else if (key === 'ArrowUp') this.popup.choose(this.popup.chosen - 1);
    else if (key === 'Escape') this.close();
    else return false;
    return true;
  }

  close() {
    this.popup.remove();
    active = undefined;
  }

  private pick(index: number) {
    const option = this.options.at(index);
    const draft = draftIn(this.note);
    this.close();
    if (!option || !draft) return;
    const label = option.insert.includes('|') ? '' : draft.label;
    this.note.type(draft, `${option.insert}${label}]]`, { moveCursor: true });
    if (option.kind === 'create') {
      host.tell('create', { noteId: this.note.id, title: option.label });
    }
  }
}

let active: Completion | undefined;

export const closeCompletion = () => active?.close();

/** After each edit or move. Only typing opens the list, so that the cursor can pass through a link. */
export function updateCompletion(note: NoteEditor, typed: boolean) {
  if (!active && !typed) return;
  const draft = draftIn(note);
  if (!draft) return closeCompletion();
  active ??= new Completion(note);
  void active.search(draft.query);
}

export function watchCompletion() {
  const first = { capture: true };
  addEventListener(
    'keydown',
    event => {
      const { isComposing, ctrlKey, metaKey, altKey, shiftKey } = event;
      if (isComposing || ctrlKey || metaKey || altKey || shiftKey) return;
      if (active?.press(event.key)) consume(event);
    },
    first,
  );
  addEventListener('scroll', () => active?.place(), first);
  addEventListener('resize', () => active?.place());
  addEventListener('focusout', closeCompletion);
}
