import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { pick, pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import manifest from '../../package.json';
import { nativeFiles, refuseWhenFull } from '../../src/platform/native/files';
import { WEB_FOLDER } from '../../src/platform/native/webFolder';
import { attachmentUrl, resolveAttachments } from '../../src/store/attachments';
import { exportZip } from '../../src/store/transfer/exportFiles';
import { importFiles } from '../../src/store/transfer/importFiles';
import { contentUri, PHONE_DISK } from '../support/phoneDisk';
import { filesOf } from '../support/sourceFiles';
import { freshStorage, freshWorkspace, noteTitled } from '../support/store';

jest.mock(
  'react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock(
  'react-native-file-access',
  () => jest.requireActual('../support/phoneDisk').fileAccess,
);
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const folder = join(PHONE_DISK, 'My vault #1');
const vault = {
  'Café 100%.md': '\ufeff![[film.mp4]]\r\n',
  'media/film.mp4': randomBytes(1_500_000).toString('base64'),
};

beforeAll(() => {
  for (const [path, text] of Object.entries({ ...vault, '.git/HEAD.md': '' })) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
});
afterAll(() => rmSync(PHONE_DISK, { recursive: true }));

const lastShared = () =>
  fileURLToPath(jest.mocked(Share.open).mock.lastCall![0].url!);

const onPhone = async () =>
  freshWorkspace({}, { ...(await freshStorage()), files: nativeFiles });

test.each([
  ['Android', contentUri],
  ['iOS', (path: string) => pathToFileURL(path).href],
])(
  'on %s a picked folder is imported, shared as a ZIP and imported again',
  async (_, uriOf) => {
    const ws = await onPhone();
    jest.mocked(pickDirectory).mockResolvedValue({ uri: uriOf(folder) });
    await importFiles(ws, (await nativeFiles.pickFolder())!);
    const note = await noteTitled(ws, 'Café 100%');
    const [film] = await resolveAttachments(ws, note.id, [
      { kind: 'wiki', target: 'film.mp4' },
    ]);
    expect(await attachmentUrl(ws, film!)).toBe(
      `file://${WEB_FOLDER}/media/${film!.id}.mp4`,
    );

    const zip = await nativeFiles.createOutgoing(
      'My notes.zip',
      'application/zip',
    );
    await exportZip(ws, zip);
    expect(await zip.handOver()).toBe(true);

    const other = await onPhone();
    (pick as jest.Mock).mockResolvedValue([
      { uri: uriOf(lastShared()), name: 'My notes.zip' },
    ]);
    await importFiles(other, (await nativeFiles.pickFiles())!);
    expect(await filesOf(other)).toEqual(vault);
  },
);

test.each(['android', 'ios'] as const)(
  'on %s a file is shared whole under a name that holds signs of an address',
  async system => {
    Platform.OS = system;
    const file = await nativeFiles.createOutgoing('C# 100%?.md', 'text/plain');
    await file.write(new TextEncoder().encode('sharp'));
    await file.handOver();
    expect(lastShared()).toMatch(/\/C# 100%\?\.md$/);
    expect(readFileSync(lastShared(), 'utf8')).toBe('sharp');
  },
);

test('backing out of the picker is no failure', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeFiles.pickFiles()).toBeNull();
});

test('the phones’ SQLite is built with full-text search', () => {
  expect(manifest['op-sqlite'].fts5).toBe(true);
});

test.each([
  { message: 'write failed: ENOSPC (No space left on device)' },
  { code: 'ENSCOCOAERRORDOMAIN640' },
  { userInfo: { ExceptionReason: 'writeData: No space left on device' } },
])('a full disk is named as such, from %j', error => {
  expect(() => refuseWhenFull(error)).toThrow(
    expect.objectContaining({ reason: 'store.refused.diskFull' }),
  );
});
