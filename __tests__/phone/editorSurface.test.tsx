import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { installEditorPage } from '../../src/platform/native/editorFiles';
import EditorSurface from '../../src/platform/native/EditorSurface';
import { WEB_FOLDER } from '../../src/platform/native/webFolder';
import type { SurfaceHandle } from '../../src/platform/ports/editorSurface';
import { PHONE_DISK } from '../support/phoneDisk';

const mockPosted = jest.fn();

jest.mock('react-native-fs', () => {
  const disk = jest.requireActual('node:fs/promises');
  const { reactNativeFs, PHONE_DISK: root } = jest.requireActual(
    '../support/phoneDisk',
  );
  const app = `${root}/app`;
  const readDir = (path: string) => disk.readdir(path, { withFileTypes: true });
  const readFile = (path: string) => disk.readFile(path, 'utf8');
  return {
    ...reactNativeFs,
    MainBundlePath: app,
    readDir,
    readFile,
    writeFile: disk.writeFile,
    copyFile: disk.copyFile,
    readDirAssets: (path: string) => readDir(`${app}/${path}`),
    readFileAssets: (path: string) => readFile(`${app}/${path}`),
    copyFileAssets: (path: string, to: string) =>
      disk.copyFile(`${app}/${path}`, to),
  };
});
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }: { ref: { current: unknown } }) => {
    const { View } = jest.requireActual('react-native');
    ref.current = { postMessage: mockPosted };
    return <View {...props} />;
  },
}));

function ship(script: string) {
  const folder = join(PHONE_DISK, 'app/editor');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'index.html'), `<script src="${script}">`);
  writeFileSync(join(folder, script), '');
}

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(PHONE_DISK, { recursive: true }));

test.each(['ios', 'android'] as const)(
  'on %s an update replaces the page beside the media',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    for (const script of ['old.js', 'new.js']) {
      ship(script);
      await installEditorPage();
      expect(readdirSync(`${WEB_FOLDER}/editor`)).toEqual([
        'index.html',
        script,
      ]);
    }
  },
);

test('the WebView carries messages, goes nowhere else, and starts again when it dies', async () => {
  ship('page.js');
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
