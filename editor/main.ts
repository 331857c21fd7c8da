import '@fontsource-variable/inter/wght.css';
import '@fontsource-variable/inter/wght-italic.css';
import '@fontsource-variable/jetbrains-mono/wght.css';
import { NOTE_STYLES } from '../src/export/styles';
import { calls } from './calls';
import { openNote } from './desk';
import { closestTo, make } from './dom';
import { host, serve } from './host';
import { watchCompletion } from './links/completion';
import { watchLinks } from './links/following';
import { offerFiles } from './paste/files';
import { forwardShortcut } from './shortcuts';
import './styles/page.css';
import './styles/options.css';
import './styles/text.css';
import './styles/rich.css';

const inText = (event: Event) =>
  closestTo(event, '[role=textbox]') ? openNote() : undefined;

function reportFocus(event: FocusEvent) {
  const note = inText(event);
  if (note)
    host.tell('focused', {
      noteId: note.id,
      focused: event.type === 'focusin',
    });
}

function reportLeavingTop(event: KeyboardEvent) {
  const note = event.key === 'ArrowUp' && !event.isComposing && inText(event);
  if (!note || event.shiftKey || event.metaKey || event.altKey) return;
  const { to } = note.selection();
  if (to < 10 && !note.textIn({ from: 0, to }))
    host.tell('leftTop', { noteId: note.id });
}

/** Beside the text, the browser would open what is dropped in place of this page. */
function catchDrop(event: DragEvent) {
  const note = openNote();
  if (note && !note.readOnly && !inText(event))
    offerFiles(note.id, event.dataTransfer);
  event.preventDefault();
}

let lastSize = { width: innerWidth, height: innerHeight };

/** After a rotation or the keyboard's arrival, but not when the title above comes back as the user scrolls up. */
function keepCursorInView() {
  const { width, height } = lastSize;
  lastSize = { width: innerWidth, height: innerHeight };
  if (width !== innerWidth || height - innerHeight > 180)
    openNote()?.revealCursor();
}

document.head.prepend(make('style', {}, NOTE_STYLES));
watchCompletion();
watchLinks(openNote);
addEventListener('keydown', forwardShortcut, { capture: true });
addEventListener('focusin', reportFocus);
addEventListener('focusout', reportFocus);
addEventListener('keydown', reportLeavingTop, { capture: true });
addEventListener('dragover', event => event.preventDefault());
addEventListener('drop', catchDrop);
addEventListener('resize', keepCursorInView);
serve(calls);
