// The phones' two file libraries, over a real folder.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

export const PHONE_DISK = join(tmpdir(), `quipu-phone-${process.pid}`);

export const reactNativeFs = {
  CachesDirectoryPath: `${PHONE_DISK}/cache`,
  DocumentDirectoryPath: `${PHONE_DISK}/documents`,
  LibraryDirectoryPath: `${PHONE_DISK}/library`,
  exists: async (path: string) => existsSync(path),
  mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
  stat: fs.stat,
  writeFile: fs.writeFile,
  appendFile: fs.appendFile,
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  readDir: async (folder: string) =>
    (await fs.readdir(folder)).map(name => ({
      name,
      path: join(folder, name),
    })),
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
