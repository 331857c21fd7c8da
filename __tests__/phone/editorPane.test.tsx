import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, Dimensions, View } from 'react-native';
import App from '../../App';
import { showNote } from '../../src/navigation/go';
import DatePicker from '../../src/platform/native/DatePicker';
import type { Adapters } from '../../src/platform/ports/adapters';
import type { EditorSurfaceProps } from '../../src/platform/ports/editorSurface';
import { slowPage } from '../support/slowPage';
import { freshStorage, freshWorkspace, noteTitled } from '../support/store';

const patience = { timeout: 30_000 };

test('on a phone, the pane opens a note, formats it, saves in the background and asks before a rename', async () => {
  const { database, files } = await freshStorage();
  const ws = await freshWorkspace(
    {
      'Bread.md': '---\ntags: [baking]\n---\nflour',
      'Menu.txt': 'Serve [[Bread]].',
    },
    { database, files },
  );
  let page!: ReturnType<typeof slowPage>;
  function EditorSurface({ ref, onMessage }: EditorSurfaceProps) {
    page ??= slowPage(onMessage);
    useImperativeHandle(ref, () => page.surface, []);
    useEffect(() => page.host.tell('ready'), []);
    return null;
  }
  const adapters = {
    database,
    files,
    account: {
      defaultServer: null,
      secrets: { read: async () => null },
      billingFor: () => ({ watch: () => () => {} }),
    },
    keys: { listen: () => () => {} },
    paintFrame: () => {},
    permissions: { check: async () => 'unasked' },
    DatePicker,
    EditorSurface,
    Gradient: View,
  };
  const fileIs = (title: string, text: string) =>
    waitFor(
      async () => expect((await noteTitled(ws, title)).text).toBe(text),
      patience,
    );

  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  render(<App adapters={adapters as unknown as Adapters} />);
  await screen.findByText('Search 2 notes', {}, patience);
  const { id } = await noteTitled(ws, 'Bread');
  act(() => showNote(id));
  const title = await screen.findByLabelText('Title', {}, patience);
  await waitFor(
    () => expect(screen.getByLabelText('Backlinks')).toHaveTextContent(/1$/),
    patience,
  );
  expect(title).toHaveDisplayValue('Bread');
  expect(screen.getByLabelText('Tag baking')).toBeOnTheScreen();
  expect(page.body).toBe('flour');

  fireEvent.press(screen.getByLabelText('Bold'));
  expect(page.commands).toEqual(['bold']);

  await act(async () => page.type(' and water'));
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      listener('background');
    await new Promise(setImmediate);
  });
  expect((await noteTitled(ws, 'Bread')).text).toMatch(/flour and water$/);

  fireEvent.changeText(title, 'Sourdough');
  fireEvent(title, 'submitEditing');
  fireEvent.press(await screen.findByText('Update links', {}, patience));
  await fileIs('Menu', 'Serve [[Sourdough]].');
  await screen.findByText('Renamed, and links updated', {}, patience);
});
