import '@shopify/flash-list/jestSetup';
import '../../src/locales/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Frame from '../../src/components/Frame';
import { AdaptersContext } from '../../src/context/AdaptersContext';
import { CommandProvider } from '../../src/context/CommandContext';
import { DrawerContext } from '../../src/context/DrawerContext';
import { FilterProvider } from '../../src/context/FilterContext';
import { OverlayProvider } from '../../src/context/OverlayContext';
import { SettingsProvider } from '../../src/context/SettingsContext';
import { WorkspaceProvider } from '../../src/context/WorkspaceContext';
import DragArea from '../../src/platform/native/DragArea';
import type { Adapters } from '../../src/platform/ports/adapters';
import BoardScreen from '../../src/screens/board/BoardScreen';
import CalendarScreen from '../../src/screens/calendar/CalendarScreen';
import TableScreen from '../../src/screens/table/TableScreen';
import { pause } from '../../src/utils/pause';
import { freshWorkspace, noteTitled } from '../support/store';

// The store answers in its own time, which no act() can enclose.
beforeEach(
  () => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }),
);
configure({ asyncUtilTimeout: 20_000 });

const client = new QueryClient();
afterEach(() => {
  cleanup();
  client.clear();
});

async function show(view: ReactNode) {
  const ws = await freshWorkspace({ 'Plan.md': '---\nstatus: todo\n---\n' });
  const adapters: Partial<Adapters> = {
    DragArea,
    paintFrame: () => {},
    keys: { usesCommandKey: true, listen: () => () => {} },
  };
  const Workspace = ({ children }: { children: ReactNode }) => (
    <WorkspaceProvider store={ws.store}>{children}</WorkspaceProvider>
  );
  render(
    <AdaptersContext value={adapters as Adapters}>
      <QueryClientProvider client={client}>
        {[
          OverlayProvider,
          SettingsProvider,
          Frame,
          Workspace,
          CommandProvider,
          FilterProvider,
        ].reduceRight(
          (inner, Provider) => (
            <Provider>{inner}</Provider>
          ),
          <DrawerContext value={() => {}}>{view}</DrawerContext>,
        )}
      </QueryClientProvider>
    </AdaptersContext>,
  );
  await screen.findByText('Plan');
  return ws;
}

/** Jest's phone has text of twice the usual size, and so columns of twice the width. */
function dragToSecondColumn(ending: State) {
  let view = screen.getByText('Plan');
  while (!view.props.onStartShouldSetResponderCapture) view = view.parent!;
  view.props.onStartShouldSetResponderCapture();
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-area'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 200 },
      { state: State.ACTIVE, absoluteX: 100, absoluteY: 200 },
      { state: State.ACTIVE, absoluteX: 700, absoluteY: 200 },
      { state: ending, absoluteX: 700, absoluteY: 200 },
    ]),
  );
}

test('a card is dragged to another column, unless the system takes the touch away', async () => {
  const ws = await show(<BoardScreen />);
  const statusIs = (value: string) =>
    waitFor(async () =>
      expect((await noteTitled(ws, 'Plan')).text).toContain(`status: ${value}`),
    );
  dragToSecondColumn(State.CANCELLED);
  await act(() => pause(50));
  await statusIs('todo');
  dragToSecondColumn(State.END);
  await statusIs('doing');
  await within(screen.getByLabelText('Doing')).findByText('1');
});

test('the calendar lists the notes of the chosen day', async () => {
  await show(<CalendarScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  expect(await screen.findByText('No notes on this day')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Today' }));
  expect(await screen.findByText('Plan')).toBeOnTheScreen();
});

test('the table tells a screen reader how it is sorted', async () => {
  await show(<TableScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Title' }));
  expect(await screen.findByHintText('Sorted ascending')).toHaveTextContent(
    'Title',
  );
  await screen.findByText('Plan');
});
