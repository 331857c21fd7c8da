import { field, fill, launch, press, shown } from '../support/phoneApp';
import { readFileSync } from 'node:fs';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState } from 'react-native';
import Share from 'react-native-share';
import type { EditorSurfaceProps } from '../../src/platform/ports/editorSurface';
import { slowPage } from '../support/slowPage';
import { noteTitled } from '../support/store';

async function openBread() {
  let page!: ReturnType<typeof slowPage>;
  function EditorSurface({ ref, onMessage }: EditorSurfaceProps) {
    page ??= slowPage(onMessage);
    useImperativeHandle(ref, () => page.surface, []);
    useEffect(() => page.host.tell('ready'), []);
    return null;
  }
  const app = await launch(
    {
      'Bread.md': '---\ntags: [baking]\nstatus: todo\n---\n# Dough\nflour',
      'Menu.txt': 'Serve [[Bread]].',
    },
    { EditorSurface },
  );
  await app.open('Bread');
  return { ...app, page };
}

test('the pane formats a note, saves in the background and asks before a rename', async () => {
  const { ws, page, fileIs } = await openBread();
  await shown('baking');
  await waitFor(() => expect(page.body).toBe('# Dough\nflour'));

  await press('Bold');
  expect(page.commands).toEqual(['bold']);

  await act(async () => page.type(' and water'));
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      listener('background');
    await new Promise(setImmediate);
  });
  expect((await noteTitled(ws, 'Bread')).text).toMatch(/flour and water$/);

  await fill('Title', 'Sourdough');
  fireEvent(await field('Title'), 'submitEditing');
  await press('Update links');
  await fileIs('Menu', 'Serve [[Sourdough]].');
  await shown('Renamed, and links updated');
});

test('each of a note’s sheets opens, and an export reaches the share sheet', async () => {
  const { page } = await openBread();
  for (const [opener, words] of [
    [/^Backlinks/, 'Menu'],
    [/^Nearby/, '1 step'],
    [/^History/, /snapshot/i],
    [/^Properties/, 'Choose a day'],
  ] as const) {
    await press(opener);
    await shown(words);
    await press('Close');
  }

  await act(async () =>
    page.host.tell('showImage', { url: 'file:///crumb.jpg', label: 'Crumb' }),
  );
  await press('Zoom in');
  await press('Close');

  const share = jest
    .spyOn(Share, 'open')
    .mockResolvedValue({ success: true, message: '' });
  await press('Note actions');
  await press(/^Export/, 'menuitem');
  await press('HTML');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(readFileSync(new URL(share.mock.calls[0][0].url!), 'utf8')).toContain(
    'flour',
  );
});
