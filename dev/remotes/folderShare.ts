import * as fs from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import {
  RemoteError,
  type RemoteErrorKind,
} from '../../server/connectors/connector';
import { checkedChunks } from '../../server/connectors/content';
import {
  isShareName,
  type Share,
  type ShareEntry,
  type Shares,
} from '../../server/connectors/smb/share';

const kinds: Partial<Record<string, RemoteErrorKind>> = {
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'exists',
  ENOTEMPTY: 'exists',
  ENOSPC: 'full',
  EACCES: 'refused',
  EISDIR: 'refused',
  ENAMETOOLONG: 'refused',
};

function entryAt(place: string, name = basename(place)): ShareEntry {
  const facts = fs.statSync(place);
  return {
    name,
    isFolder: facts.isDirectory(),
    size: facts.isDirectory() ? 0 : facts.size,
    modifiedAt: Math.floor(facts.mtimeMs / 1000) * 1000,
  };
}

/** A folder that behaves as a share does: it ignores letter case, keeps whole seconds and never renames over a file. */
export function folderShare(top: string, beforeEach?: () => void): Share {
  const placeOf = (path: string) =>
    (path ? path.split('/') : []).reduce((folder, name) => {
      if (!isShareName(name)) throw new RemoteError('refused');
      if (fs.existsSync(join(folder, name))) return join(folder, name);
      const alike = (other: string) =>
        other.toLowerCase() === name.toLowerCase();
      return join(folder, fs.readdirSync(folder).find(alike) ?? name);
    }, top);

  async function at<Result>(
    path: string,
    work: (place: string) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      beforeEach?.();
      return await work(placeOf(path));
    } catch (error) {
      const kind = kinds[`${(error as NodeJS.ErrnoException).code}`];
      throw kind ? new RemoteError(kind) : error;
    }
  }

  return {
    list: folder =>
      at(folder, place =>
        fs
          .readdirSync(place)
          .filter(isShareName)
          .map(name => entryAt(`${place}/${name}`, name)),
      ),
    stat: path => at(path, entryAt),
    get: path =>
      at(path, place =>
        fs.createReadStream('', { fd: fs.openSync(place, 'r') }),
      ),
    put: (path, content) =>
      at(path, async place => {
        await writeFile(place, checkedChunks(content));
        return entryAt(place);
      }),
    rename: (from, to) =>
      at(from, place => {
        fs.accessSync(place);
        const holder = placeOf(to);
        const other = fs.statSync(holder, { throwIfNoEntry: false });
        if (other && other.ino !== fs.statSync(place).ino)
          throw new RemoteError('exists');
        fs.renameSync(place, join(dirname(holder), basename(to)));
      }),
    remove: path => at(path, fs.unlinkSync),
    makeFolder: path => at(path, place => void fs.mkdirSync(place)),
    removeFolder: path => at(path, fs.rmdirSync),
    close: async () => {},
  };
}

/** Every host has the folders in `top` as its shares, for any user who gives the password. Nothing touches the network. */
export function folderShares(top: string) {
  const controls = { password: 'secret', down: false };
  function reach() {
    if (controls.down) throw new RemoteError('unreachable');
  }
  const shares: Shares = {
    resolve: () => Promise.resolve(['127.0.0.1']),
    async open(_destination, { share, password }) {
      reach();
      if (password !== controls.password) throw new RemoteError('reconnect');
      const { name } = await folderShare(top).stat(share);
      return folderShare(join(top, name), reach);
    },
  };
  return Object.assign(controls, shares);
}
