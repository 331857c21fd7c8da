import { openableAddress } from '../../src/export/tree/references';
import { readAddress } from '../../src/notes/links/address';
import { scanInline } from '../../src/notes/syntax';
import type { LinkTarget } from '../../src/notes/types';
import { closestTo, consume } from '../dom';
import type { NoteEditor } from '../noteEditor';
import { host } from '../host';
import { loadRemoteImage } from '../preview/remoteImages';

const LINK = '[data-link], [data-href], [data-tag], a[href]';
const TAPPABLE = `${LINK}, [data-remote], quipu-rendered img:not(a *)`;

function followLink(
  note: NoteEditor,
  { kind, target, anchor }: LinkTarget & { anchor: string | null },
  noteId = note.id,
) {
  if (target) host.tell('follow', { noteId, kind, target, anchor });
  else if (anchor) note.jump({ anchor });
}

function followAddress(note: NoteEditor, written: string) {
  const outside = openableAddress(written);
  const inside = readAddress(written);
  if (outside) host.tell('followUrl', outside);
  else if (inside) followLink(note, { kind: 'path', ...inside });
}

function activate(note: NoteEditor, element: HTMLElement) {
  const { link, kind, anchor, from, tag, remote, href } = element.dataset;
  if (element instanceof HTMLImageElement) {
    host.tell('showImage', { url: element.src, label: element.alt });
  } else if (link !== undefined) {
    const form = kind === 'path' ? kind : 'wiki';
    followLink(
      note,
      { kind: form, target: link, anchor: anchor || null },
      from,
    );
  } else if (tag) host.tell('followTag', tag);
  else if (remote) void loadRemoteImage(element, remote);
  else followAddress(note, href ?? element.getAttribute('href') ?? '');
}

function followAtCursor(note: NoteEditor) {
  const caret = note.caret();
  if (!caret) return false;
  const at = caret.before.length;
  const link = scanInline(caret.before + caret.after).links.find(
    ({ from, to }) => from <= at && at <= to,
  );
  const element =
    getSelection()?.focusNode?.parentElement?.closest<HTMLElement>(LINK);
  if (link) followLink(note, { kind: 'wiki', ...link });
  else if (element) activate(note, element);
  return Boolean(link ?? element);
}

/** A tag has no brackets to aim at, so on the line being written a tap is for the cursor. */
const isBeingWritten = (element: HTMLElement) =>
  element.matches('[role=textbox]:focus .tag') &&
  element.closest('.cm-line, p')?.contains(getSelection()?.focusNode ?? null);

/** With Alt or Shift held, a click on a link places the cursor as on any text. */
function tapped(event: MouseEvent) {
  if (event.button !== 0 || event.altKey || event.shiftKey) return null;
  const element = closestTo(event, TAPPABLE);
  return element && !isBeingWritten(element) ? element : null;
}

export function watchLinks(openNote: () => NoteEditor | undefined) {
  const first = { capture: true };
  // The cursor stays away, or the marks would appear and move the link from under the finger.
  addEventListener(
    'mousedown',
    event => tapped(event) && consume(event),
    first,
  );
  addEventListener(
    'click',
    event => {
      if (closestTo(event, 'a')) event.preventDefault();
      const [note, element] = [openNote(), tapped(event)];
      if (note && element) activate(note, element);
    },
    first,
  );
  addEventListener(
    'auxclick',
    event => closestTo(event, 'a') && event.preventDefault(),
    first,
  );
  addEventListener(
    'keydown',
    event => {
      const { key, metaKey, ctrlKey, altKey } = event;
      if (key !== 'Enter' || !(metaKey || ctrlKey || altKey)) return;
      const note = closestTo(event, '[role=textbox]') && openNote();
      if (note && followAtCursor(note)) consume(event);
    },
    first,
  );
}
