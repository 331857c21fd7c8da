// The whole app on the native tree. Import it first, as it brings the phone's runtime.
import './phoneRuntime';
import '@shopify/flash-list/jestSetup';
import { rmSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import Pending from '../../src/components/Pending';
import { pilot, showNote } from '../../src/navigation/go';
import { phoneAdapters } from '../../src/platform/native/adapters';
import type { Adapters } from '../../src/platform/ports/adapters';
import { PHONE_DISK, shipEditorPage } from './phoneDisk';
import { freshStorage, freshWorkspace, noteTitled } from './store';

const size = { width: 390, height: 844 };
const measured = new WeakSet<object>();
const errors = jest.spyOn(console, 'error');

configure({ asyncUtilTimeout: Number(process.env.STEP_TIMEOUT ?? 60_000) });
jest.setTimeout(300_000);

beforeEach(async () => {
  // The store answers in its own time, which no act() can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
  shipEditorPage('page.js');
  errors.mockClear();
  await AsyncStorage.clear();
});
afterEach(() =>
  expect(errors.mock.calls.map(([first]) => String(first))).toEqual([]),
);
afterAll(() => rmSync(PHONE_DISK, { recursive: true }));

const nativeViews = () =>
  screen.root.findAll(view => typeof view.type === 'string');

/** Nothing is laid out here, and sheets and the map draw only once they know their room. */
function layOut() {
  const layout = { x: 0, y: 0, ...size };
  for (const view of nativeViews()) {
    if (!view.props.onLayout || measured.has(view)) continue;
    measured.add(view);
    view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}

/** A browser shows text wherever it stands, and a phone only inside a Text. */
const textOutsideText = () =>
  nativeViews()
    .filter(view => !/Text/.test(view.type as string))
    .flatMap(view => view.children.filter(child => typeof child === 'string'));

async function soon<Found>(find: () => Found) {
  const found = await waitFor(() => {
    layOut();
    return find();
  });
  expect(textOutsideText()).toEqual([]);
  return found;
}

export const shown = (text: string | RegExp) =>
  soon(() => screen.getAllByText(text));

export const field = (label: string) =>
  soon(() => screen.getAllByLabelText(label).at(-1)!);

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await field(label), text);

/** A control's name is its title, which what else it shows may follow after a semicolon. */
export async function press(title: string | RegExp, role = 'button') {
  const name = typeof title === 'string' ? RegExp(`^${title}(;|$)`) : title;
  const controls = await soon(() =>
    screen.getAllByRole(role, { name, disabled: false }),
  );
  fireEvent.press(controls.at(-1)!);
}

export const arriveAt = (name: string) =>
  soon(() => {
    expect(pilot.isReady() && pilot.getCurrentRoute()?.name).toBe(name);
    const waiting = screen.UNSAFE_queryAllByType(Pending);
    expect(waiting.map(({ props }) => props.query?.status)).toEqual([]);
  });

/** Starts the app at the Library of a workspace with these files. */
export async function launch(
  files: Record<string, string>,
  others: Partial<Adapters> = {},
) {
  // Unlike the phone's own, this database can be open in the app and in the test at once.
  const { database } = await freshStorage();
  const adapters = { ...phoneAdapters, database, ...others };
  const ws = await freshWorkspace(files, adapters);
  render(<App adapters={adapters} />);
  await screen.findByText(/^Search .*notes?$/);
  await waitFor(() => expect(pilot.isReady()).toBe(true));
  return {
    ws,
    async open(title: string) {
      const { id } = await noteTitled(ws, title);
      await act(async () => showNote(id));
      await soon(() => screen.getByDisplayValue(title));
    },
    fileIs: (title: string, text: string) =>
      waitFor(async () =>
        expect((await noteTitled(ws, title)).text).toBe(text),
      ),
  };
}
