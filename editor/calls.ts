import type { Handlers } from '../src/editing/channel';
import type { PageCalls } from '../src/editing/protocol';
import { open, openNote } from './desk';
import { dictate } from './dictation';
import { dropFocus, takeIdleFocus } from './focus';
import { askAgain } from './links/lookups';
import { capturePassage, readPassage, writePassage } from './passages';
import { readOffered } from './paste/files';
import { applySettings } from './settings';

const ifOpen = (noteId: string) =>
  openNote()?.id === noteId ? openNote() : undefined;

function ifWritable(noteId = openNote()?.id) {
  const note = openNote();
  return note && note.id === noteId && !note.readOnly ? note : undefined;
}

/** What is added to a note whose cursor was never placed goes to its end. */
function forAdding(noteId: string) {
  const note = ifWritable(noteId);
  if (note?.cursorIsAtStart() && !note.wasFocused) note.placeCursor('end');
  return note;
}

export const calls: Handlers<PageCalls> = {
  configure(settings) {
    applySettings(settings);
    openNote()?.configure();
  },
  open,
  replace({ noteId, number, body }) {
    const note = ifOpen(noteId);
    if (note?.number !== number) return false;
    note.replace(body);
    return true;
  },
  read({ noteId }) {
    const note = ifOpen(noteId);
    return note ? { number: note.number, body: note.body() } : null;
  },
  focus({ at }) {
    openNote()?.focus();
    if (at) openNote()?.placeCursor(at);
  },
  blur(why) {
    const note = openNote();
    if (note && why) note.leaving = true;
    dropFocus();
  },
  run(command) {
    // Undo from a button should not bring up the keyboard.
    if (command !== 'undo' && command !== 'redo') ifWritable()?.focus();
    ifWritable()?.run(command);
  },
  setWebLink(href) {
    ifWritable()?.focus();
    ifWritable()?.setWebLink(href);
  },
  jump(spot) {
    openNote()?.jump(spot);
    takeIdleFocus();
  },
  refresh: askAgain,
  insertMedia({ noteId, links }) {
    const note = forAdding(noteId);
    if (links.length) note?.insertMedia(links);
    return note !== undefined;
  },
  insertText({ noteId, text }) {
    const note = forAdding(noteId);
    note?.writeSourceAfter(note.selection(), text);
  },
  readFile: ({ id, from, to }) => readOffered(id, from, to),
  dictate({ noteId, utterance, text }) {
    const note = forAdding(noteId);
    if (note) dictate(note, utterance, text.trim());
  },
  capture({ noteId, limit }) {
    const note = ifOpen(noteId);
    return note ? capturePassage(note, limit) : null;
  },
  readPassage({ noteId, id }) {
    const note = ifOpen(noteId);
    return note ? readPassage(note, id) : null;
  },
  writePassage(result) {
    const note = ifWritable(result.noteId);
    return note ? writePassage(note, result) : false;
  },
};
