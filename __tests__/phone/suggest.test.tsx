import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Dimensions, View } from 'react-native';
import App from '../../App';
import { NO_PRO } from '../../contract/billing';
import { sendJson, serveOnLoopback } from '../../dev/serverLoopback';
import {
  ACCOUNT_KEY,
  type RememberedAccount,
} from '../../src/api/accountKeeper';
import SlideUp from '../../src/components/overlay/SlideUp';
import { showNote } from '../../src/navigation/go';
import type { Adapters } from '../../src/platform/ports/adapters';
import { BREAD, NOTEBOOK } from '../suggest/notebook';
import { freshStorage, freshWorkspace, noteTitled } from '../support/store';

const patience = { timeout: 30_000 };
const shown = (text: string) => screen.findByText(text, {}, patience);

/** A sheet waits to be told how much room it has. */
const inSheet = (text: string) =>
  waitFor(() => {
    const [room] = screen.UNSAFE_getByType(SlideUp).findAllByType(View);
    act(() =>
      room.props.onLayout({ nativeEvent: { layout: { height: 844 } } }),
    );
    return screen.getByText(text, { includeHiddenElements: true });
  }, patience);

test('on a phone, suggestions from the device and the model are accepted', async () => {
  const storage = await freshStorage();
  const ws = await freshWorkspace(
    { ...NOTEBOOK, 'Untitled.md': BREAD },
    storage,
  );
  const server = await serveOnLoopback((_, response) =>
    sendJson(response, 200, {
      tags: ['sourdough', 'baking', 'fermentation'],
      titles: ['A cold proof'],
    }),
  );
  const pro = { ...NO_PRO, proActive: true };
  const remembered: RememberedAccount = {
    ownServer: null,
    untold: null,
    session: {
      server: server.url,
      account: { id: randomUUID(), email: 'writer@example.com' },
      lapsed: false,
    },
    pro,
    lastAiCallAt: 1,
  };
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(remembered));
  const adapters = {
    ...storage,
    account: {
      defaultServer: server.url,
      secrets: { read: async () => '{"accessToken": "token"}' },
      billingFor: () => ({ watch: () => () => {}, getStatus: async () => pro }),
    },
    keys: { listen: () => () => {} },
    paintFrame: () => {},
    permissions: { check: async () => 'unasked' },
    EditorSurface: () => null,
    Gradient: View,
  };

  try {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 1 },
    });
    render(<App adapters={adapters as unknown as Adapters} />);
    await shown('Search 14 notes');
    const { id } = await noteTitled(ws, 'Untitled');
    act(() => showNote(id));
    fireEvent.press(await screen.findByLabelText('AI', {}, patience));
    fireEvent.press(await inSheet('Suggest tags and title'));
    fireEvent.press(await inSheet('fermentation'));
    fireEvent.press(await shown('Accept title and 3 tags'));
    await shown('Renamed and added 3 tags');
    expect((await noteTitled(ws, 'A cold proof')).text).toBe(
      `---\ntags: [sourdough, baking, fermentation]\n---\n${BREAD}`,
    );
  } finally {
    await server.close();
  }
}, 180_000);
