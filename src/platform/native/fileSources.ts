import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
} from '@react-native-documents/picker';
import { Dirs, type FileStat, FileSystem } from 'react-native-file-access';
import type { SourceFile } from '../ports/files';
import { unreadable } from '../ports/fileStreams';

// Android's picker gives content:// addresses. react-native-fs cannot list such a folder; react-native-file-access can.

const COPIES = `${Dirs.CacheDir}/picked`;
let copyCount = 0;

/** What the file modules take: a plain path, or a content:// address. */
export const placeOf = (uri: string) =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

/** A provider may serve a file through a pipe, in which there is no going to an offset. */
async function seekable(place: string): Promise<string> {
  if (!place.startsWith('content://')) return place;
  const copy = `${COPIES}/${++copyCount}`;
  if (!(await FileSystem.exists(COPIES))) await FileSystem.mkdir(COPIES);
  await FileSystem.cp(place, copy);
  return copy;
}

/** A file on the phone, by its path or its file:// or content:// address. */
export function sourceAt(
  uri: string,
  facts: Pick<SourceFile, 'path' | 'size' | 'modifiedAt'>,
): SourceFile {
  const place = placeOf(uri);
  let copy: Promise<string> | undefined;
  return {
    ...facts,
    uri,
    async read(offset, length) {
      if (offset === 0 && length >= facts.size)
        return fromBase64(await FileSystem.readFile(place, 'base64'));
      const available = Math.min(length, facts.size - offset);
      if (available <= 0) return new Uint8Array();
      copy ??= seekable(place);
      return fromBase64(
        await FileSystem.readFileChunk(await copy, offset, available, 'base64'),
      );
    },
  };
}

async function filesUnder(
  entry: FileStat,
  path: string,
): Promise<SourceFile[]> {
  if (entry.type === 'file') {
    return [
      sourceAt(entry.path, {
        path,
        size: entry.size,
        modifiedAt: Math.round(entry.lastModified) || null,
      }),
    ];
  }
  const found: SourceFile[][] = [];
  try {
    for (const child of await FileSystem.statDir(entry.path)) {
      if (child.type === 'file' || !child.filename.startsWith('.')) {
        found.push(await filesUnder(child, `${path}/${child.filename}`));
      }
    }
  } catch (error) {
    found.push([unreadable(path, error)]);
  }
  return found.flat();
}

async function filesPicked(
  choose: () => Promise<{ uri: string; name?: string | null }[]>,
): Promise<SourceFile[] | null> {
  let chosen;
  try {
    chosen = await choose();
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
  if (await FileSystem.exists(COPIES)) await FileSystem.unlink(COPIES);
  const lists = chosen.map(({ uri, name }) =>
    FileSystem.stat(placeOf(uri)).then(
      entry => filesUnder(entry, name ?? entry.filename),
      (error: unknown) => [unreadable(name ?? placeOf(uri), error)],
    ),
  );
  return (await Promise.all(lists)).flat();
}

export const pickFiles = () =>
  filesPicked(() => pick({ allowMultiSelection: true }));

/** On iOS the picker has opened the folder's security scope, which stays open until the app ends. */
export const pickFolder = () =>
  filesPicked(async () => [await pickDirectory()]);
