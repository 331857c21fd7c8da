import { findMentions, linkMention } from '../notes/links/mentions';
import { readableBody } from '../notes/readable';
import { wholeCharacter } from '../notes/splice';
import type { NoteText } from '../notes/types';

interface Said {
  role: 'user' | 'assistant';
  text: string;
}

/** The longest message that a user can send. */
export const QUESTION_LIMIT = 4000;

/** The newest messages that fit, starting with one of the user's, as some models demand. */
function latestOf(history: readonly Said[], room: number, most: number) {
  let start = history.length - 1;
  let used = history[start].text.length;
  for (
    let index = start - 1;
    index >= Math.max(0, history.length - most);
    index--
  ) {
    used += history[index].text.length;
    if (used > room) break;
    if (history[index].role === 'user') start = index;
  }
  return history.slice(start).map(({ role, text }) => ({ role, text }));
}

/** What one turn sends, within `limit` characters in all. Short notes go whole, and long ones share what is left. */
export function fitTurn(
  history: readonly Said[],
  attached: readonly (NoteText & { title: string })[],
  { limit, mostMessages }: { limit: number; mostMessages: number },
) {
  const notes = attached.map(note => ({
    title: note.title,
    text: readableBody(note),
  }));
  const sum = (texts: string[]) =>
    texts.reduce((total, text) => total + text.length, 0);
  let room = limit - sum(notes.map(note => note.title));
  const forNotes = Math.min(sum(notes.map(note => note.text)), 0.7 * room);
  const messages = latestOf(history, room - forNotes, mostMessages);
  room -= sum(messages.map(message => message.text));

  let cut = messages.length < history.length;
  [...notes]
    .sort((a, b) => a.text.length - b.text.length)
    .forEach((note, index) => {
      const share = Math.floor(room / (notes.length - index));
      cut ||= note.text.length > share;
      note.text = note.text.slice(0, wholeCharacter(note.text, share));
      room -= note.text.length;
    });
  return { messages, notes, cut };
}

/** Links the first plain mention of each of these notes, since a model may not do it itself. */
export const withTitlesLinked = (reply: string, titles: readonly string[]) =>
  titles.reduce((text, title) => {
    const note = { format: 'markdown', text } as const;
    const [mention] = findMentions(note, [title]);
    return mention ? linkMention(note, mention, title) : text;
  }, reply);
