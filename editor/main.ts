import '@fontsource-variable/inter/wght.css';
import '@fontsource-variable/inter/wght-italic.css';
import '@fontsource-variable/jetbrains-mono/wght.css';
import { NOTE_STYLES } from '../src/export/styles';
import { calls } from './calls';
import { openNote } from './desk';
import { make } from './dom';
import { noteTypedIn, watchFocus } from './focus';
import { serve } from './host';
import { watchCompletion } from './links/completion';
import { watchLinks } from './links/following';
import { offerFiles } from './paste/files';
import { forwardShortcut } from './shortcuts';
import './styles/page.css';
import './styles/options.css';
import './styles/text.css';
import './styles/rich.css';

/** Beside the text, the browser would open what is dropped in place of this page. */
function catchDrop(event: DragEvent) {
  const note = openNote();
  if (note && !note.readOnly && !noteTypedIn(event))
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
watchFocus(openNote);
addEventListener('dragover', event => event.preventDefault());
addEventListener('drop', catchDrop);
addEventListener('resize', keepCursorInView);
serve(calls);
