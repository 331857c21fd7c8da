// The phones' two file libraries, over a real folder.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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

export const fileAccess = {
  Dirs: { CacheDir: reactNativeFs.CachesDirectoryPath },
  FileSystem: { readFile: fs.readFile },
};
