import { randomUUID } from 'node:crypto';
import { fileNameOf, folderOf, joinPath } from '../../../src/notes/paths';
import {
  isHidden,
  isRemoteError,
  nullOn,
  RemoteError,
  type Content,
  type KnownFile,
  type Listing,
  type Remote,
  type RemoteFile,
} from '../connector';
import { sha256Of } from '../content';
import {
  isIncoming,
  passingName,
  toFreeName,
  type Swap,
  type SwapJournal,
} from '../swaps';
import type { Share, ShareEntry } from './share';

/** Folders that a NAS or Windows keeps for itself, and that are often closed to its users. */
const HOUSEKEEPING =
  /^([#@]recycle|#snapshot|@eaDir|@Recently-Snapshot|\$RECYCLE\.BIN|System Volume Information|lost\+found)$/i;

const isShown = ({ name, isFolder }: ShareEntry) =>
  !isHidden(name) && !(isFolder && HOUSEKEEPING.test(name));

const fileAt = (
  { size, modifiedAt }: ShareEntry,
  path: string,
): RemoteFile => ({
  id: null,
  path,
  version: `${size}@${modifiedAt}`,
  size,
  modifiedAt,
});

/** A share has no conditional write. So a file is first renamed aside, where nobody else writes it, and checked there. */
export function shareConnector(
  share: Share,
  folder: string,
  journal: SwapJournal,
): Remote {
  const at = (path: string) => (path ? joinPath(folder, path) : folder);
  const beside = (path: string, id: string, role: 'new' | 'old') =>
    at(joinPath(folderOf(path), passingName(id, role)));
  const hashAt = async (place: string) => sha256Of(await share.get(place));
  const entryAt = (place: string) =>
    share.stat(place).catch(nullOn('notFound'));
  // A read-only file can be renamed but not deleted. It then stays, out of sight.
  const discard = (place: string) =>
    share.remove(place).catch(nullOn('notFound', 'refused'));

  async function walk(tries = 3): Promise<Listing & { hidden: string[] }> {
    const files: RemoteFile[] = [];
    const hidden: string[] = [];
    const folders = [''];
    for (const parent of folders) {
      const entries = await share.list(at(parent)).catch(nullOn('notFound'));
      // A folder was renamed under the walk, and its files would seem to have gone.
      if (!entries && parent && tries > 1) return walk(tries - 1);
      if (!entries) throw new RemoteError(parent ? 'unreachable' : 'notFound');
      for (const entry of entries) {
        const path = joinPath(parent, entry.name);
        if (!isShown(entry)) hidden.push(path);
        else if (entry.isFolder) folders.push(path);
        else files.push(fileAt(entry, path));
      }
    }
    return { files, folders: folders.slice(1), hidden };
  }

  /** Undoes a swap or, if the new file is in place, finishes it. It may be cut short and run again at any step. */
  async function settle(swap: Swap, path = swap.path) {
    const [incoming, aside] = [
      beside(path, swap.id, 'new'),
      beside(path, swap.id, 'old'),
    ];
    if (await entryAt(aside)) {
      const finished =
        (await entryAt(at(path))) &&
        !(await entryAt(incoming)) &&
        (await hashAt(aside)) === swap.replaces;
      if (finished) await discard(aside);
      else await toFreeName(path, free => share.rename(aside, at(free)));
    }
    await discard(incoming);
    await journal.end(swap);
  }

  let settled = false;

  async function settleAll() {
    const swaps = await journal.unsettled();
    // A folder may have been renamed since, with the file that was set aside in it.
    const hidden = swaps.length > 0 ? (await walk()).hidden : [];
    for (const swap of swaps) {
      const aside = hidden.find(
        path => fileNameOf(path) === passingName(swap.id, 'old'),
      );
      await settle(
        swap,
        aside && joinPath(folderOf(aside), fileNameOf(swap.path)),
      );
    }
    settled = true;
  }

  /** Takes a file away if it is as expected, and puts the new content, if there is any, in its place. */
  async function swapOut({ path, sha256 }: KnownFile, content?: Content) {
    if (!settled) await settleAll();
    const swap = await journal.begin(path, sha256);
    const [incoming, aside] = [
      beside(path, swap.id, 'new'),
      beside(path, swap.id, 'old'),
    ];
    try {
      const entry = content && (await share.put(incoming, content));
      await share.rename(at(path), aside);
      if ((await hashAt(aside)) !== sha256) throw new RemoteError('changed');
      if (entry) await share.rename(incoming, at(path));
      await discard(aside);
      await journal.end(swap);
      return entry;
    } catch (error) {
      await settle(swap).catch(() => (settled = false));
      throw isRemoteError(error, 'exists') ? new RemoteError('changed') : error;
    }
  }

  async function makeFolder(path: string): Promise<void> {
    if (path)
      await into(path, () =>
        share.makeFolder(at(path)).catch(nullOn('exists')),
      );
  }

  /** Tries a write, and again after making the folders above its path. The workspace's own is never made. */
  async function into<Result>(
    path: string,
    write: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await write();
    } catch (error) {
      if (!isRemoteError(error, 'notFound') || !folderOf(path)) throw error;
      await makeFolder(folderOf(path));
      return write();
    }
  }

  async function prepareFor(path: string) {
    // What went there would be missing from every listing.
    if (
      folderOf(path)
        .split('/')
        .some(name => HOUSEKEEPING.test(name))
    ) {
      throw new RemoteError('refused');
    }
    if (!settled) await settleAll();
  }

  return {
    exactVersions: false,

    async list() {
      await settleAll();
      const { hidden, ...listing } = await walk();
      for (const path of hidden.filter(each => isIncoming(fileNameOf(each)))) {
        await discard(at(path));
      }
      return { listing, cursor: null };
    },

    browse: async () => (await share.list(folder)).filter(isShown),

    async find({ path }) {
      const entry = await entryAt(at(path));
      return entry && !entry.isFolder
        ? fileAt(entry, joinPath(folderOf(path), entry.name))
        : null;
    },

    read: ({ path }) => share.get(at(path)),

    async create(path, content) {
      await prepareFor(path);
      const incoming = beside(path, randomUUID(), 'new');
      try {
        const entry = await into(path, () => share.put(incoming, content));
        await share.rename(incoming, at(path));
        return fileAt(entry, path);
      } catch (error) {
        // If this fails too, the next listing clears it away.
        await share.remove(incoming).catch(() => {});
        throw error;
      }
    },

    replace: async (file, content) => ({
      file: fileAt((await swapOut(file, content))!, file.path),
    }),

    async move(file, path) {
      await prepareFor(path);
      if ((await hashAt(at(file.path))) !== file.sha256)
        throw new RemoteError('changed');
      await into(path, () => share.rename(at(file.path), at(path)));
      const { version, size, modifiedAt } = file;
      return { id: null, path, version, size, modifiedAt };
    },

    remove: async file => void (await swapOut(file)),

    makeFolder,

    async respellFolder(path) {
      const { name, isFolder } = await share.stat(at(path));
      if (isFolder && name !== fileNameOf(path)) {
        await share.rename(at(joinPath(folderOf(path), name)), at(path));
      }
    },
    async removeFolder(path) {
      if (path)
        await share.removeFolder(at(path)).catch(nullOn('exists', 'notFound'));
    },

    close: () => share.close(),
  };
}
