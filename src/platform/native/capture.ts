import { CachesDirectoryPath, stat, unlink } from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { createSound } from 'react-native-nitro-sound';
import { extensionOf, fileNameOf } from '../../notes/paths';
import { Refusal } from '../../utils/refusal';
import type { Capture, Take } from '../ports/capture';
import { placeOf, sourceAt } from './fileSources';

/** The quietest sound that moves the meter, in decibels below full scale. */
const FLOOR = 55;

// Left to itself the library keeps every take, discarded or not, in a folder that iOS backs up.
const TAKE = `${CachesDirectoryPath}/take.m4a`;

const fileAt = async (uri: string, path: string) =>
  sourceAt(uri, {
    path,
    size: (await stat(placeOf(uri))).size,
    modifiedAt: null,
  });

function picked({ didCancel, errorCode, assets = [] }: ImagePickerResponse) {
  if (errorCode) {
    throw new Refusal(
      errorCode === 'camera_unavailable'
        ? 'media.unsupported.camera'
        : 'media.refused.notPicked',
    );
  }
  if (didCancel) return null;
  return Promise.all(
    assets.map(({ uri = '', fileName = fileNameOf(uri) }) => {
      // A photo that was converted keeps its old name. Its copy has the true extension.
      const stem = fileName.slice(
        0,
        fileName.length - extensionOf(fileName).length,
      );
      return fileAt(uri, stem + (extensionOf(uri) || extensionOf(fileName)));
    }),
  );
}

function microphone(): Take {
  const sound = createSound();
  let decibels = -FLOOR;
  function stop() {
    sound.removeRecordBackListener();
    return sound.stopRecorder();
  }
  return {
    async record() {
      sound.addRecordBackListener(({ currentMetering = -FLOOR }) => {
        decibels = currentMetering;
      });
      const voice = {
        AudioChannels: 1,
        AudioSamplingRate: 44_100,
        AudioEncodingBitRate: 64_000,
      };
      await sound.startRecorder(TAKE, voice, true).catch(() => {
        throw new Refusal('media.refused.busy');
      });
    },
    level: () => Math.min(1, Math.max(0, 1 + decibels / FLOOR)),
    finish: async () => fileAt(await stop(), fileNameOf(TAKE)),
    discard: async () =>
      void (await Promise.allSettled([stop(), unlink(TAKE)])),
  };
}

export const nativeCapture: Capture = {
  // The system's picker needs no permission, and converts HEIC to a JPEG that other apps can read.
  pickFromLibrary: () =>
    launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      assetRepresentationMode: 'compatible',
    }).then(picked),
  openCameraApp: mediaType =>
    launchCamera({ mediaType, formatAsMp4: true }).then(picked),
  switchOn: () => Promise.resolve(microphone()),
};
