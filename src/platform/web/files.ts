import { Refusal } from '../../utils/refusal';
import type { FileWriter, Files, MediaFiles } from '../ports/files';
import { chunksOf, writeAll } from '../ports/fileStreams';
import { pickFromDisk, sourceOf, watchDrops } from './fileSources';

type Shelf = 'media' | 'outgoing';

const OUTGOING_KEPT_MS = 60 * 60 * 1000;

const shelfOf = async (shelf: Shelf) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(shelf, {
    create: true,
  });

const isNamed = (error: unknown, name: string) =>
  error instanceof Error && error.name === name;

function refuseWhenFull(error: unknown): never {
  throw isNamed(error, 'QuotaExceededError')
    ? new Refusal('store.refused.diskFull')
    : error;
}

function nullWhenMissing(error: unknown): null {
  if (isNamed(error, 'NotFoundError')) return null;
  throw error;
}

export const fileOn = (shelf: Shelf, name: string) =>
  shelfOf(shelf)
    .then(folder => folder.getFileHandle(name))
    .then(handle => handle.getFile());

async function createOn(shelf: Shelf, name: string): Promise<FileWriter> {
  const folder = await shelfOf(shelf).catch(refuseWhenFull);
  const stream = await folder
    .getFileHandle(name, { create: true })
    .then(handle => handle.createWritable())
    .catch(refuseWhenFull);
  return {
    write: bytes =>
      stream.write(bytes as Uint8Array<ArrayBuffer>).catch(refuseWhenFull),
    close: () => stream.close().catch(refuseWhenFull),
    async discard() {
      await stream.abort();
      await folder.removeEntry(name);
    },
  };
}

const mediaUrls = new Map<string, string>();

const media: MediaFiles = {
  create: key => createOn('media', key),
  copyIn: async (key, source) =>
    writeAll(await media.create(key), chunksOf(source)),
  open: key => fileOn('media', key).then(sourceOf, nullWhenMissing),
  async url(key, mime) {
    let url = mediaUrls.get(key);
    if (!url) {
      const file = await fileOn('media', key).catch(nullWhenMissing);
      if (!file) return null;
      url = await addressOf(file.slice(0, file.size, mime));
      mediaUrls.set(key, url);
    }
    return url;
  },
  async remove(key) {
    URL.revokeObjectURL(mediaUrls.get(key) ?? '');
    mediaUrls.delete(key);
    await (await shelfOf('media')).removeEntry(key).catch(nullWhenMissing);
  },
};

/** Opened in a tab of its own, an SVG at a `blob:` address would run its scripts as the app. A `data:` one has no origin. */
export function addressOf(blob: Blob): Promise<string> | string {
  if (blob.type !== 'image/svg+xml') return URL.createObjectURL(blob);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error!);
    reader.readAsDataURL(blob);
  });
}

/** A download reads its file for as long as it takes, so each is cleared away only by a later export. */
async function clearOldOutgoing(): Promise<void> {
  const folder = await shelfOf('outgoing');
  for await (const name of folder.keys()) {
    if (parseInt(name) < Date.now() - OUTGOING_KEPT_MS)
      await folder.removeEntry(name);
  }
}

async function handOver(file: File): Promise<boolean> {
  // On a desktop, people expect a download even where the system has a share sheet.
  if (
    matchMedia('(pointer: coarse)').matches &&
    navigator.canShare?.({ files: [file] })
  ) {
    try {
      await navigator.share({ files: [file] });
      return true;
    } catch (error) {
      // Any other refusal, such as for a tap too long ago, leaves the download.
      if (isNamed(error, 'AbortError')) return false;
    }
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OUTGOING_KEPT_MS);
  return true;
}

export const webFiles: Files = {
  media,
  pickFiles: () => pickFromDisk({ multiple: true }),
  pickFolder: () => pickFromDisk({ webkitdirectory: true }),
  watchDrops,
  async createOutgoing(name, type) {
    await Promise.allSettled([clearOldOutgoing()]);
    const stored = `${Date.now()}-${crypto.randomUUID()}`;
    return {
      ...(await createOn('outgoing', stored)),
      handOver: async () =>
        handOver(new File([await fileOn('outgoing', stored)], name, { type })),
    };
  },
};
