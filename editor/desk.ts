import type { Content, PageCalls } from '../src/editing/protocol';
import { make } from './dom';
import { dropFocus, takeIdleFocus } from './focus';
import type { NoteEditor } from './noteEditor';
import { closeCompletion } from './links/completion';
import { askAgain } from './links/lookups';
import { MarkdownNote } from './markdown/markdownNote';
import { PlainNote } from './plain/plainNote';
import { say } from './settings';

/** Notes that were only read are held for their place, and only so many. One with undo steps is always held. */
const MOST_UNEDITED = 30;

const held = new Map<string, NoteEditor>();
const unedited = new Set<string>();
let current: NoteEditor | undefined;

export const openNote = () => current;

function putAway(note: NoteEditor) {
  dropFocus();
  closeCompletion();
  const { canUndo, canRedo } = note.toolbar();
  note.hide();
  current = undefined;
  if (!canUndo && !canRedo) unedited.add(note.id);
  if (unedited.size <= MOST_UNEDITED) return;
  const [oldest] = unedited;
  unedited.delete(oldest);
  held.delete(oldest);
}

async function hold(
  id: string,
  { format, body }: Content,
): Promise<NoteEditor> {
  if (format === 'markdown') return new MarkdownNote(id, body);
  if (format !== 'rich') return new PlainNote(id, body);
  const { RichNote } = await import('./rich/richNote');
  return new RichNote(id, body);
}

function showFailure() {
  const retry = make('button', {}, say('retry'));
  // A browser remembers a module that failed to load for as long as the page lives.
  retry.onclick = () => location.reload();
  document.body.append(
    make('div', { class: 'failure', role: 'alert' }, say('loadFailed'), retry),
  );
}

export async function open(request: Parameters<PageCalls['open']>[0]) {
  const { noteId, format, body, spot } = request;
  const known =
    held.get(noteId)?.format === format ? held.get(noteId) : undefined;
  if (current && current !== known) putAway(current);
  unedited.delete(noteId);
  document.querySelector('.failure')?.remove();
  askAgain();

  const note = known ?? (await hold(noteId, request).catch(showFailure));
  if (!note) return;
  held.set(noteId, note);
  note.number = request.number;
  note.readOnly = request.readOnly;
  note.leaving = false;
  note.forgetReports();
  if (current !== note) note.show();
  current = note;
  if (known) note.replace(body);
  note.configure();
  note.reportToolbar();
  if (spot) note.jump(spot);
  if (request.focus) note.focus();
  else takeIdleFocus();
}
