import type { PageCalls, Passage } from '../src/editing/protocol';
import type { NoteEditor } from './noteEditor';

const captured = new WeakMap<NoteEditor, { id: number }>();
let lastId = 0;

/** Best first: after a paragraph, a line, a sentence, a word. */
const BREAKS = [/\n\n/g, /\n/g, /[.!?](?= )|[。！？]/g, / /g];

/** How much of a text that is too long to keep, so that it ends where a reader would pause and in no link. */
export function keptLength(text: string) {
  const opened = text.lastIndexOf('[[');
  const inLink = opened > 0 && !/\]\]|\n/.test(text.slice(opened));
  const head = inLink ? text.slice(0, opened) : text;
  for (const pattern of BREAKS) {
    const last = [...head.matchAll(pattern)].at(-1);
    if (last && last.index > head.length * 0.75) {
      return last.index + last[0].trim().length;
    }
  }
  return head.replace(/[\ud800-\udbff]$/, '').length;
}

export function capturePassage(note: NoteEditor, limit: number): Passage {
  const selection = note.selection();
  const selected = selection.from < selection.to;
  const wanted = selected ? selection : note.whole();
  const span = { from: wanted.from, to: note.cutAt(wanted, limit) };

  const key = captured.get(note) ?? { id: 0 };
  key.id = ++lastId;
  captured.set(note, key);
  note.tracked.set(key, span);
  const cut = span.to < wanted.to;
  return { id: key.id, text: note.sourceIn(span), selected, cut };
}

function spanOf(note: NoteEditor, id: number) {
  const key = captured.get(note);
  const span = key?.id === id && note.tracked.get(key);
  return span && span.from < span.to ? { ...span } : null;
}

export function readPassage(note: NoteEditor, id: number) {
  const span = spanOf(note, id);
  return span && note.sourceIn(span);
}

export function writePassage(
  note: NoteEditor,
  { id, text, how, expected }: Parameters<PageCalls['writePassage']>[0],
) {
  const span = spanOf(note, id);
  if (!span) return false;
  if (how === 'after') note.writeSourceAfter(span, text);
  else if (note.sourceIn(span) === expected) note.writeSource(span, text);
  else return false;
  return true;
}
