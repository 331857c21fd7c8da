import { fitTurn, withTitlesLinked } from '../../src/assist/chat';
import {
  addMessage,
  listThreads,
  readThread,
  removeThread,
} from '../../src/store/chats';
import { freshWorkspace } from '../support/store';

const user = (text: string) => ({ role: 'user' as const, text });
const model = (text: string) => ({ role: 'assistant' as const, text });
const note = (title: string, text: string) => ({
  title,
  text,
  format: 'markdown' as const,
});
const room = { limit: 100, mostMessages: 60 };

test('a note is sent without its header', () => {
  expect(
    fitTurn([user('Why?')], [note('A', '---\npin: 1\n---\nBody')], room),
  ).toEqual({
    messages: [user('Why?')],
    notes: [{ title: 'A', text: 'Body' }],
    cut: false,
  });
});

test('past the limit the oldest messages go, a short note stays whole and long ones share the rest', () => {
  const history = [user('x'.repeat(40)), model('old'), user('now?')];
  const notes = [
    note('A', 'a'.repeat(500)),
    note('B', 'short'),
    note('C', 'c'.repeat(90)),
  ];
  const turn = fitTurn(history, notes, room);
  expect(turn.messages).toEqual([user('now?')]);
  expect(turn.notes.map(({ text }) => text.length)).toEqual([44, 5, 44]);
  expect(turn.cut).toBe(true);
});

test('a title in a reply becomes a link, outside code', () => {
  expect(
    withTitlesLinked('`Rye` is in Rye and [[Oats]].', ['Rye', 'Oats']),
  ).toBe('`Rye` is in [[Rye]] and [[Oats]].');
});

test('a thread keeps its messages in order, and a second answer replaces the first', async () => {
  const ws = await freshWorkspace();
  const contextNoteIds: string[] = [];
  const id = await addMessage(ws, null, {
    ...user('Why\nrye?'),
    contextNoteIds,
  });
  for (const message of [model('First'), model('Second'), user('And?')]) {
    await addMessage(ws, id, { ...message, contextNoteIds });
  }
  expect((await readThread(ws, id)).map(({ text }) => text)).toEqual([
    'Why\nrye?',
    'Second',
    'And?',
  ]);
  expect(await listThreads(ws)).toMatchObject([{ id, title: 'Why rye?' }]);
  await removeThread(ws, id);
  expect(await readThread(ws, id)).toEqual([]);
});
