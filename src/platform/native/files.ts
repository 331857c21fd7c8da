import { toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import { Refusal } from '../../utils/refusal';
import type { Files, FileWriter, MediaFiles } from '../ports/files';
import { chunksOf, writeAll } from '../ports/fileStreams';
import { pickFiles, pickFolder, placeOf, sourceAt } from './fileSources';
import { WEB_FOLDER } from './webFolder';

export const MEDIA = `${WEB_FOLDER}/media`;
const OUTGOING = `${CachesDirectoryPath}/outgoing`;
const OUTGOING_KEPT_MS = 60 * 60 * 1000;

const urlOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export function refuseWhenFull(error: unknown): never {
  const { code, message, userInfo } = error as {
    code?: string;
    message?: string;
    userInfo?: { ExceptionReason?: string } | null;
  };
  // 640 is Cocoa's NSFileWriteOutOfSpaceError. When appending, iOS names the cause only as an exception's reason.
  const full = /ENOSPC|No space left|COCOAERRORDOMAIN640|enough space/i.test(
    `${code} ${message} ${userInfo?.ExceptionReason}`,
  );
  throw full ? new Refusal('store.refused.diskFull') : error;
}

async function removeAt(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function createIn(folder: string, name: string): Promise<FileWriter> {
  const path = `${folder}/${name}`;
  // On Android the library writes to a path as to an address, and would end a name at "#" or "?".
  const target = Platform.OS === 'android' ? urlOf(path) : path;
  await mkdir(folder);
  await writeFile(target, '').catch(refuseWhenFull);
  return {
    write: bytes =>
      appendFile(target, toBase64(bytes), 'base64').catch(refuseWhenFull),
    close: () => Promise.resolve(),
    discard: () => removeAt(path),
  };
}

const media: MediaFiles = {
  create: key => createIn(MEDIA, key),
  async copyIn(key, source) {
    if (!source.uri) return writeAll(await media.create(key), chunksOf(source));
    await mkdir(MEDIA);
    try {
      await FileSystem.cp(placeOf(source.uri), `${MEDIA}/${key}`);
    } catch (error) {
      await media.remove(key);
      refuseWhenFull(error);
    }
  },
  async open(key) {
    const path = `${MEDIA}/${key}`;
    if (!(await exists(path))) return null;
    return sourceAt(urlOf(path), {
      path: key,
      size: (await stat(path)).size,
      modifiedAt: null,
    });
  },
  url: async key =>
    (await exists(`${MEDIA}/${key}`)) ? urlOf(`${MEDIA}/${key}`) : null,
  remove: key => removeAt(`${MEDIA}/${key}`),
};

/** The receiving app reads a shared file after the sheet has closed, so each is cleared away only by a later export. */
async function clearOldOutgoing(): Promise<void> {
  for (const { name, path } of await readDir(OUTGOING)) {
    if (Number(name) < Date.now() - OUTGOING_KEPT_MS) await unlink(path);
  }
}

export const nativeFiles: Files = {
  media,
  pickFiles,
  pickFolder,
  async createOutgoing(name, type) {
    await Promise.allSettled([clearOldOutgoing()]);
    const folder = `${OUTGOING}/${Date.now()}`;
    return {
      ...(await createIn(folder, name)),
      handOver: async () =>
        (
          await Share.open({
            url: urlOf(`${folder}/${name}`),
            type,
            failOnCancel: false,
          })
        ).success,
    };
  },
};
