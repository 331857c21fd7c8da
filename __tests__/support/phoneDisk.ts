// The phones' two file libraries, over a real folder.
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

export const PHONE_DISK = join(tmpdir(), `quipu-phone-${process.pid}`);

const APP = `${PHONE_DISK}/app`;

/** Puts an editor page into the installed app, as its build does. */
export function shipEditorPage(script: string) {
  const folder = `${APP}/editor`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'index.html'), `<script src="${script}">`);
  writeFileSync(join(folder, script), '');
}

/** As RNFSManager.java, which parses a path as an address before it opens the file. */
function opened(given: string) {
  const path = given.replace(/^file:\/\//, '');
  return Platform.OS === 'android' ? fileURLToPath(`file://${path}`) : path;
}

const readFile = (path: string) => fs.readFile(opened(path), 'utf8');

const readDir = async (folder: string) =>
  (await fs.readdir(folder)).map(name => ({ name, path: join(folder, name) }));

export const reactNativeFs = {
  CachesDirectoryPath: `${PHONE_DISK}/cache`,
  DocumentDirectoryPath: `${PHONE_DISK}/documents`,
  MainBundlePath: APP,
  exists: async (path: string) => existsSync(path),
  mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
  stat: fs.stat,
  writeFile: (path: string, text: string) => fs.writeFile(opened(path), text),
  appendFile: (path: string, data: string, encoding: 'base64') =>
    fs.appendFile(opened(path), data, encoding),
  copyFile: fs.copyFile,
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  readDir,
  readFile,
  readDirAssets: (path: string) => readDir(`${APP}/${path}`),
  readFileAssets: (path: string) => readFile(`${APP}/${path}`),
  copyFileAssets: (path: string, to: string) =>
    fs.copyFile(`${APP}/${path}`, to),
};

/** Android's pickers give such addresses, which only react-native-file-access can list. */
export const contentUri = (path: string) =>
  `content://documents/${encodeURIComponent(path)}`;

const isContent = (place: string) => place.startsWith('content://');

const pathAt = (place: string) =>
  isContent(place) ? decodeURIComponent(basename(place)) : place;

async function stat(place: string) {
  const stats = await fs.stat(pathAt(place));
  return {
    filename: basename(pathAt(place)),
    path: place,
    size: stats.size,
    lastModified: stats.mtimeMs,
    type: stats.isDirectory() ? 'directory' : 'file',
  };
}

export const fileAccess = {
  Dirs: { CacheDir: reactNativeFs.CachesDirectoryPath },
  FileSystem: {
    exists: reactNativeFs.exists,
    mkdir: reactNativeFs.mkdir,
    unlink: reactNativeFs.unlink,
    stat,
    statDir: async (place: string) =>
      Promise.all(
        (await reactNativeFs.readDir(pathAt(place))).map(({ path }) =>
          stat(isContent(place) ? contentUri(path) : path),
        ),
      ),
    cp: (from: string, to: string) => fs.copyFile(pathAt(from), to),
    readFile: (place: string, encoding: 'base64') =>
      fs.readFile(pathAt(place), encoding),
    readFileChunk: async (
      path: string,
      offset: number,
      length: number,
      encoding: 'base64',
    ) => (await fs.readFile(path)).toString(encoding, offset, offset + length),
  },
};
