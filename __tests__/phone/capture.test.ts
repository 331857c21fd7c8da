import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { unlink } from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { keepListening } from '../../src/editing/dictation';
import { nativeCapture } from '../../src/platform/native/capture';
import { nativePermissions } from '../../src/platform/native/permissions';
import { nativeSpeech } from '../../src/platform/native/speech';
import { pause } from '../../src/utils/pause';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({ Dirs: {} }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  stat: async (path: string) => ({ size: path.length }),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-nitro-sound', () => ({
  createSound: (uri = '') => ({
    addRecordBackListener: (listener: (meta: object) => void) =>
      listener({ currentMetering: -11 }),
    removeRecordBackListener() {},
    startRecorder: async (path: string) => (uri = `file://${path}`),
    stopRecorder: async () => uri,
  }),
}));
// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('@react-native-voice/voice', () => {
  const succeed = () => jest.fn((...all) => all.at(-1)(false));
  jest.requireActual('react-native').NativeModules.Voice = {
    addListener() {},
    removeListeners() {},
    startSpeech: succeed(),
    stopSpeech: succeed(),
    destroySpeech: succeed(),
    isSpeechAvailable: jest.fn(answer => answer(true, false)),
    setOnDevice: async (language: string, wanted: boolean) =>
      wanted && language === 'en-US',
  };
  return jest.requireActual('@react-native-voice/voice');
});

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('the camera, the library and the recorder', () => {
  test('backing out gives nothing, and a missing camera a reason', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValueOnce({ didCancel: true })
      .mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
    expect(await nativeCapture.openCameraApp!('photo')).toBeNull();
    await expect(nativeCapture.openCameraApp!('video')).rejects.toThrow(
      'media.unsupported.camera',
    );
  });

  test('a converted photo keeps its name and takes its true extension', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a%20b.jpg', fileName: 'IMG_4.HEIC' }],
    });
    expect(await nativeCapture.pickFromLibrary()).toMatchObject([
      {
        path: 'IMG_4.jpg',
        uri: 'file:///tmp/a%20b.jpg',
        size: '/tmp/a b.jpg'.length,
      },
    ]);
  });

  test('a recording is made in the cache, and one that is discarded is erased', async () => {
    const take = await nativeCapture.switchOn('audio');
    await take.record();
    expect(take.level()).toBeCloseTo(0.8);
    expect(await take.finish()).toMatchObject({
      path: 'take.m4a',
      uri: 'file:///cache/take.m4a',
    });
    await take.discard();
    expect(unlink).toHaveBeenCalledWith('/cache/take.m4a');
  });
});

describe('permissions', () => {
  test('on iOS dictation needs speech recognition as well as the microphone', async () => {
    jest
      .mocked(check)
      .mockImplementation(async name =>
        name.includes('SPEECH') ? 'blocked' : 'granted',
      );
    expect(await nativePermissions.check('microphone')).toBe('granted');
    expect(await nativePermissions.check('dictation')).toBe('denied');
  });

  test('on Android a refusal counts only once it was asked for, and a recogniser may be missing', async () => {
    Platform.OS = 'android';
    jest.mocked(check).mockResolvedValue('denied');
    jest.mocked(request).mockResolvedValue('denied');
    expect(await nativePermissions.check('camera')).toBe('unasked');
    expect(await nativePermissions.request('camera')).toBe('denied');
    NativeModules.Voice.isSpeechAvailable.mockImplementationOnce(answer =>
      answer(false, false),
    );
    expect(await nativePermissions.check('dictation')).toBe('unsupported');
  });
});

describe('dictation', () => {
  function dictate(language = 'en-US') {
    const said = new Map<number, string>();
    const listening = keepListening(nativeSpeech, {
      language,
      onDevice: true,
      write: (utterance, text) => said.set(utterance, text),
    });
    return { ...listening, said: () => [...said.values()] };
  }

  async function send(...events: [name: string, body?: object][]) {
    for (const [name, body] of events) {
      while (DeviceEventEmitter.listenerCount(name) === 0) await pause(5);
      DeviceEventEmitter.emit(name, body);
      await pause();
    }
  }

  test('Android gives its last guess after the end of speech, and listens again after a silence', async () => {
    Platform.OS = 'android';
    const { ended, said } = dictate();
    await send(
      ['onSpeechPartialResults', { value: ['by flower'] }],
      ['onSpeechEnd', { error: false }],
      ['onSpeechResults', { value: ['buy flour', 'by flower'] }],
      ['onSpeechError', { error: { code: '7', message: '7/No match' } }],
      ['onSpeechPartialResults', { value: ['and yeast'] }],
      ['onSpeechPartialResults', { value: [''] }],
      [
        'onSpeechError',
        { error: { code: '3', message: '3/Audio recording error' } },
      ],
    );
    expect(await ended).toBe('interrupted');
    expect(said()).toEqual(['buy flour', 'and yeast']);
  });

  test('iOS revises through its results, and the last still comes after Stop', async () => {
    const { ended, said, stop } = dictate();
    await send(
      ['onSpeechResults', { value: ['Buy'] }],
      ['onSpeechPartialResults', { value: ['By', 'Buy'] }],
    );
    stop();
    await send(['onSpeechResults', { value: ['Buy flour'] }], ['onSpeechEnd']);
    expect(await ended).toBe('quiet');
    expect(said()).toEqual(['Buy flour']);
    expect(NativeModules.Voice.startSpeech).toHaveBeenCalledTimes(1);
  });

  test('iOS lets go of the microphone after a Stop that it does not answer', async () => {
    const { ended, stop } = dictate();
    stop();
    expect(await ended).toBe('quiet');
    expect(NativeModules.Voice.destroySpeech).toHaveBeenCalled();
  });

  test('a language that the device lacks is not sent away in its place', async () => {
    expect(await dictate('th-TH').ended).toBe('language');
    expect(NativeModules.Voice.startSpeech).not.toHaveBeenCalled();
  });
});
