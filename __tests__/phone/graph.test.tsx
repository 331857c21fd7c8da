import '../../src/locales/i18n';
import {
  act,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import { star } from '../../bench/graph/shapes';
import { AdaptersContext } from '../../src/context/AdaptersContext';
import { type Point, pointOf } from '../../src/graph/geometry';
import type { Adapters } from '../../src/platform/ports/adapters';
import MapCanvas from '../../src/screens/graph/canvas/MapCanvas';
import { atlasOf } from '../support/graphs';

configure({ asyncUtilTimeout: 20_000, defaultIncludeHiddenElements: true });

const atlas = atlasOf(star(4));
const hub = pointOf(atlas.points, 0);
const middle = { x: 200, y: 300 };

/** A map with its hub in the middle, on a device that has no mouse or keys. */
async function showMap() {
  const told = {
    onOpen: jest.fn(),
    onSelect: jest.fn(),
    onHover: jest.fn(),
    onMove: jest.fn(),
    onCamera: jest.fn(),
  };
  render(
    <AdaptersContext value={{} as Adapters}>
      <GestureHandlerRootView>
        <MapCanvas
          {...told}
          {...{ atlas, selected: null, hovered: null, centre: null }}
          label="Map"
          topic=""
          ground="#ffffff"
          nodes={atlas.graph.ranked}
          named={[0]}
          tints={new Int8Array(4)}
          view={{ width: 400, height: 600 }}
          savedCamera={{ ...hub, zoom: 2, whole: false }}
        />
      </GestureHandlerRootView>
    </AdaptersContext>,
  );
  await screen.findByText('Note 3');
  return told;
}

const touch = (callback: string, ...allTouches: Point[]) =>
  act(async () =>
    screen
      .UNSAFE_getByType(GestureDetector)
      .props.gesture.config[callback]({ allTouches }),
  );

test('the map is a few native paths, and a tap near a dot opens its note', async () => {
  const { onOpen } = await showMap();
  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThan(6);
  await touch('onTouchesDown', { x: 210, y: 295 });
  await touch('onTouchesUp');
  await waitFor(() => expect(onOpen).toHaveBeenCalledWith(0));
});

test('a long press selects a note, and moving on drags and pins it', async () => {
  const { onOpen, onSelect, onMove } = await showMap();
  await touch('onTouchesDown', middle);
  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(0));
  await touch('onTouchesMove', { x: 200, y: 400 });
  await touch('onFinalize');
  await waitFor(() => expect(onMove).toHaveBeenCalled());
  const [{ points, pinned }] = onMove.mock.calls[0];
  expect([points.y[0], pinned[0]]).toEqual([hub.y + 50, 1]);
  expect(onOpen).not.toHaveBeenCalled();
});

test('a pinch zooms about the fingers', async () => {
  const { onCamera } = await showMap();
  await touch('onTouchesDown', { x: 80, y: 300 }, { x: 120, y: 300 });
  await touch('onTouchesMove', { x: 60, y: 300 }, { x: 140, y: 300 });
  await waitFor(() =>
    expect(onCamera).toHaveBeenCalledWith(
      expect.objectContaining({ x: hub.x - 25, zoom: 4 }),
    ),
  );
});
