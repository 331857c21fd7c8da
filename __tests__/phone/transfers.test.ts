import { downloadFile, stopDownload } from 'react-native-fs';
import { nativeTransfers } from '../../src/platform/native/transfers';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
  mkdir: async () => {},
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({ Dirs: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));

const transfer = (signal = new AbortController().signal) => ({
  key: 'film.mp4',
  url: 'https://notes.example.com/attachments',
  accessToken: 'token',
  signal,
});

test('a phone uploads a file by its address, without reading it', async () => {
  const request = {
    status: 401,
    onload() {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn((): void => request.onload()),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  expect(await nativeTransfers.upload(transfer())).toBe(401);
  expect(request.setRequestHeader).toHaveBeenCalledWith(
    'authorization',
    'Bearer token',
  );
  expect(request.send).toHaveBeenCalledWith({
    uri: expect.stringMatching(/^file:.*\/media\/film\.mp4$/),
  });
});

test('a download names a full disk, and ends when it is stopped', async () => {
  const started = jest.mocked(downloadFile);
  started.mockImplementation(() => ({
    jobId: 1,
    promise: Promise.reject(new Error('ENOSPC')),
  }));
  await expect(nativeTransfers.download(transfer())).rejects.toThrow(
    'diskFull',
  );

  const controller = new AbortController();
  started.mockImplementation(() => {
    setTimeout(() => controller.abort());
    return { jobId: 2, promise: new Promise(() => {}) };
  });
  await expect(
    nativeTransfers.download(transfer(controller.signal)),
  ).rejects.toThrow('cut short');
  expect(stopDownload).toHaveBeenCalledWith(2);
});
