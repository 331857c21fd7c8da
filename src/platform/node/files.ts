import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  readSync,
  realpathSync,
  statSync,
} from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileWriter, MediaFiles, SourceFile } from '../ports/files';
import { chunksOf, unreadable, writeAll } from '../ports/fileStreams';

function readPart(place: string, offset: number, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  const handle = openSync(place, 'r');
  try {
    return bytes.subarray(0, readSync(handle, bytes, 0, length, offset));
  } finally {
    closeSync(handle);
  }
}

/** A file, or the files under a folder, as a picker gives them. A link that leads out of the folder is not followed. */
export function filesAt(top: string): SourceFile[] {
  const root = realpathSync(top);

  function walk(place: string, path: string, isLink = false): SourceFile[] {
    try {
      const stats = statSync(place);
      if (
        isLink &&
        (stats.isDirectory() ||
          !realpathSync(place).startsWith(join(root, '/')))
      ) {
        throw new Error('A link to another place');
      }
      if (!stats.isFile()) {
        return readdirSync(place, { withFileTypes: true })
          .filter(entry => entry.isFile() || !entry.name.startsWith('.'))
          .flatMap(entry =>
            walk(
              join(place, entry.name),
              `${path}/${entry.name}`,
              entry.isSymbolicLink(),
            ),
          );
      }
      const { size, mtimeMs } = stats;
      const read: SourceFile['read'] = (offset, length) =>
        new Promise(done =>
          done(
            readPart(
              place,
              offset,
              Math.max(0, Math.min(length, size - offset)),
            ),
          ),
        );
      return [{ path, size, modifiedAt: Math.round(mtimeMs), read }];
    } catch (error) {
      return [unreadable(path, error)];
    }
  }

  return walk(root, basename(resolve(top)));
}

/** Makes the folders above it too. */
export async function createFileAt(place: string): Promise<FileWriter> {
  await mkdir(dirname(place), { recursive: true });
  const handle = await open(place, 'w');
  return {
    write: bytes => handle.appendFile(bytes),
    close: () => handle.close(),
    async discard() {
      await handle.close();
      await rm(place);
    },
  };
}

export function nodeMedia(folder: string): MediaFiles {
  const ifStored = <Value>(key: string, of: (place: string) => Value) =>
    Promise.resolve(
      existsSync(join(folder, key)) ? of(join(folder, key)) : null,
    );
  const create = (key: string) => createFileAt(join(folder, key));
  return {
    create,
    copyIn: async (key, source) =>
      writeAll(await create(key), chunksOf(source)),
    open: key => ifStored(key, place => filesAt(place)[0]),
    url: key => ifStored(key, place => pathToFileURL(place).href),
    remove: key => rm(join(folder, key), { force: true }),
  };
}
