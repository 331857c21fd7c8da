import '../support/phoneRuntime';
import '@shopify/flash-list/jestSetup';
import { rmSync } from 'node:fs';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import App from '../../App';
import Pending from '../../src/components/Pending';
import { goTo, pilot } from '../../src/navigation/go';
import { pages, setUpPages } from '../../src/navigation/pages';
import { views } from '../../src/navigation/views';
import { phoneAdapters } from '../../src/platform/native/adapters';
import { PHONE_DISK, shipEditorPage } from '../support/phoneDisk';

configure({ asyncUtilTimeout: 60_000 });
afterAll(() => rmSync(PHONE_DISK, { recursive: true }));

const size = { width: 390, height: 844 };
const measured = new WeakSet<object>();

/** Nothing is laid out here, and sheets and the map draw only once they know their room. */
function layOut() {
  const layout = { x: 0, y: 0, ...size };
  const waiting = screen.root.findAll(
    view => typeof view.type === 'string' && view.props.onLayout,
  );
  act(() => {
    for (const view of waiting.filter(each => !measured.has(each))) {
      measured.add(view);
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
}

/** A browser shows text wherever it stands, and a phone only inside a Text. */
const textOutsideText = () =>
  screen.root
    .findAll(view => typeof view.type === 'string' && !/Text/.test(view.type))
    .flatMap(view => view.children.filter(child => typeof child === 'string'));

async function arriveAt(name: string) {
  await waitFor(() => {
    expect(pilot.getCurrentRoute()?.name).toBe(name);
    expect(screen.UNSAFE_queryAllByType(Pending).length).toBe(0);
  });
  layOut();
  expect(textOutsideText()).toEqual([]);
}

/** Gives Android's Back, which goes to the newest listener that takes it. */
function backButton() {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  const listeners = new Set<Listener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, heard) => {
    listeners.add(heard);
    return { remove: () => listeners.delete(heard) };
  });
  return () =>
    act(async () => [...listeners].reverse().some(heard => heard({} as never)));
}

const press = async (role: string, name: string) =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a first launch on the phone’s own adapters reaches a note, every view and every page without an error', async () => {
  // The store answers in its own time, which no act() can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const errors = jest.spyOn(console, 'error');
  const pressBack = backButton();
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
  shipEditorPage('page.js');

  render(<App adapters={phoneAdapters} />);
  await press('button', 'Create workspace');
  await screen.findByText('No notes yet');

  await press('button', 'New note');
  await press('button', 'Markdown');
  await arriveAt('Note');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Untitled');
  await waitFor(() =>
    expect(
      screen.UNSAFE_getByType('RNCWebView' as never).props.newSource.uri,
    ).toMatch(/^file:.*\/editor\/index\.html$/),
  );

  // Back closes the sheet first, and the note after it.
  await press('button', 'Note actions');
  layOut();
  await screen.findAllByRole('menuitem');
  await pressBack();
  expect(screen.queryByRole('menuitem')).toBeNull();
  await arriveAt('Note');
  await pressBack();
  await arriveAt('List');
  await screen.findByText('Untitled');

  for (const { name } of views) {
    await press('tab', name);
    await arriveAt(name);
  }
  for (const { name } of [...pages, ...setUpPages]) {
    await act(async () => goTo(name));
    // Without a sign-in, this one leaves by itself.
    if (name !== 'RemoteFolder') {
      await arriveAt(name);
      await press('button', 'Back');
    }
    await arriveAt('Graph');
  }

  expect(errors.mock.calls.map(([first]) => String(first))).toEqual([]);
}, 300_000);
