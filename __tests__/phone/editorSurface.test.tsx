import { readdirSync, rmSync } from 'node:fs';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { installEditorPage } from '../../src/platform/native/editorFiles';
import EditorSurface from '../../src/platform/native/EditorSurface';
import { WEB_FOLDER } from '../../src/platform/native/webFolder';
import type { SurfaceHandle } from '../../src/platform/ports/editorSurface';
import { PHONE_DISK, shipEditorPage } from '../support/phoneDisk';

const mockPosted = jest.fn();

jest.mock(
  'react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }: { ref: { current: unknown } }) => {
    const { View } = jest.requireActual('react-native');
    ref.current = { postMessage: mockPosted };
    return <View {...props} />;
  },
}));

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(PHONE_DISK, { recursive: true }));

test.each(['ios', 'android'] as const)(
  'on %s an update replaces the page beside the media',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    for (const script of ['old.js', 'new.js']) {
      shipEditorPage(script);
      await installEditorPage();
      expect(readdirSync(`${WEB_FOLDER}/editor`)).toEqual([
        'index.html',
        script,
      ]);
    }
  },
);

test('the WebView carries messages, goes nowhere else, and starts again when it dies', async () => {
  shipEditorPage('page.js');
  const [onMessage, onDied] = [jest.fn(), jest.fn()];
  const surface = createRef<SurfaceHandle>();
  render(
    <EditorSurface
      ref={surface}
      label="Editor"
      onMessage={onMessage}
      onDied={onDied}
    />,
  );
  const first = await screen.findByLabelText('Editor', {}, { timeout: 20_000 });
  const { props } = first;

  surface.current!.send({ call: 'blur' });
  expect(mockPosted).toHaveBeenCalledWith('{"call":"blur"}');
  props.onMessage({ nativeEvent: { data: '{"call":"ready"}' } });
  expect(onMessage).toHaveBeenCalledWith({ call: 'ready' });

  const loads = (url: string) => props.onShouldStartLoadWithRequest({ url });
  expect(loads(props.source.uri)).toBe(true);
  expect(loads('https://example.org')).toBe(false);
  expect(loads(`file://${WEB_FOLDER}/media/page.html`)).toBe(false);

  act(() => props.onRenderProcessGone());
  expect(onDied).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Editor') === first).toBe(false);
});
