import { nameKey } from '../../../src/notes/names';
import { fileNameOf, folderOf, joinPath } from '../../../src/notes/paths';
import type { RemoteSettings } from '../../settings/remotes';
import {
  isHidden,
  isRemoteError,
  nullOn,
  RemoteError,
  type Remote,
  type RemoteFile,
} from '../connector';
import { passingName, toFreeName, type Swap, type SwapJournal } from '../swaps';
import { dropboxApi, type DropboxEntry, type DropboxFile } from './dropboxApi';
import { listByFeed, timeOf, type DriveNodes } from './feed';
import type { DriveAccess } from './http';

const factsOf = ({ id, rev, size, client_modified }: DropboxFile) => ({
  id,
  version: rev,
  size,
  modifiedAt: timeOf(client_modified),
});

function applyEntries(nodes: DriveNodes, entries: DropboxEntry[]) {
  for (const entry of entries) {
    const { path_lower: key, name } = entry;
    const node = { key, parent: folderOf(key), name };
    if (entry['.tag'] === 'folder') {
      nodes.set(key, node);
      continue;
    }
    // A deleted entry covers all that was below its path.
    if (nodes.has(key) && !nodes.get(key)?.file) {
      for (const other of nodes.keys()) {
        if (other.startsWith(`${key}/`)) nodes.delete(other);
      }
    }
    if (entry['.tag'] === 'file' && entry.is_downloadable !== false) {
      nodes.set(key, { ...node, file: factsOf(entry) });
    } else {
      nodes.delete(key);
    }
  }
}

export function dropboxConnector(
  access: DriveAccess,
  settings: RemoteSettings,
  folder: string,
  journal: SwapJournal,
): Remote {
  const api = dropboxApi(access, settings);
  const home = folder && `/${folder}`;
  const at = (path: string) => `${home}/${path}`;
  const asideOf = ({ id }: Swap) => at(passingName(id, 'old'));

  /** The folder's path in Dropbox's own lower case. Asked before a write, which would otherwise make it anew. */
  async function requireHome(): Promise<string> {
    if (!home) return '';
    const entry = await api.metadata(home);
    if (entry['.tag'] !== 'folder') throw new RemoteError('notFound');
    return entry.path_lower;
  }

  /** Dropbox vouches for the letter case of a path's last name only. */
  async function spelled(top: string, lower: string): Promise<string> {
    if (lower === top) return '';
    const { name } = await api.metadata(lower);
    return joinPath(await spelled(top, folderOf(lower)), name);
  }

  async function lookUp({ id, path }: Pick<RemoteFile, 'id' | 'path'>) {
    const entry = await api.metadata(id ?? at(path));
    const top = await requireHome();
    const { path_lower, name } = entry;
    if (entry['.tag'] !== 'file' || !path_lower.startsWith(`${top}/`))
      return null;
    const found = joinPath(await spelled(top, folderOf(path_lower)), name);
    return isHidden(found) && found !== path
      ? null
      : { ...factsOf(entry), path: found };
  }

  /** Dropbox reports a stale revision and a deleted file alike, as a conflict. */
  const tellApart = (file: RemoteFile) => async (error: unknown) => {
    if (!isRemoteError(error, 'exists')) throw error;
    await api.metadata(at(file.path));
    throw new RemoteError('changed');
  };

  /** Dropbox refuses to change only the case of a name, so it passes through another. */
  async function respell(id: string, path: string) {
    await api.move(id, asideOf(await journal.begin(path, null)));
    return api.move(id, at(path));
  }

  /** Finishes each such rename. They stay in the journal until a listing, since the feed does not tell of them. */
  async function settle(): Promise<Swap[]> {
    const swaps = await journal.unsettled();
    for (const swap of swaps) {
      await toFreeName(swap.path, path =>
        api.move(asideOf(swap), at(path)),
      ).catch(nullOn('notFound'));
    }
    return swaps;
  }

  let settled = false;
  async function writing<Result>(work: () => Promise<Result>) {
    if (!settled) await settle();
    settled = false;
    const result = await work();
    settled = true;
    return result;
  }

  return {
    exactVersions: true,

    async list(cursor) {
      const top = await requireHome();
      const swaps = await settle();
      const listed = await listByFeed(swaps.length > 0 ? null : cursor, {
        top,
        async listAll(nodes) {
          const all = await api.list(home, true);
          applyEntries(nodes, all.entries);
          return all.cursor;
        },
        async follow(place, nodes) {
          const news = await api
            .changes(place)
            .catch(nullOn('changed', 'notFound'));
          if (!news || news.entries.some(entry => entry.path_lower === top))
            return null;
          if (news.entries.length > 0)
            applyEntries(await nodes(), news.entries);
          return news.cursor;
        },
      });
      for (const swap of swaps) await journal.end(swap);
      return listed;
    },

    browse: async () =>
      (await api.list(home, false)).entries.map(entry => ({
        name: entry.name,
        isFolder: entry['.tag'] === 'folder',
      })),

    find: file => lookUp(file).catch(nullOn('notFound')),

    read: ({ id, path }) => api.download(id ?? at(path)),

    create: (path, content) =>
      writing(async () => {
        await requireHome();
        return { ...factsOf(await api.upload(at(path), content)), path };
      }),

    replace: (file, content) =>
      writing(async () => {
        const { path, version } = file;
        const entry = await api
          .upload(at(path), content, version)
          .catch(tellApart(file));
        return { file: { ...factsOf(entry), path } };
      }),

    move: (file, path) =>
      writing(async () => {
        const before = await api.metadata(at(file.path));
        if (before['.tag'] !== 'file' || before.rev !== file.version) {
          throw new RemoteError('changed');
        }
        const after = await (nameKey(path) === nameKey(file.path)
          ? respell(before.id, path)
          : api.move(before.id, at(path)));
        // A move takes no revision. If an edit slipped in, the old version stays, so that the edit is still noticed.
        const same = after && after.content_hash === before.content_hash;
        return { ...factsOf(same ? after : before), path };
      }),

    remove: file =>
      writing(async () => {
        await api.remove(at(file.path), file.version).catch(tellApart(file));
      }),

    async makeFolder(path) {
      await requireHome();
      if (path) await api.makeFolder(at(path)).catch(nullOn('exists'));
    },

    respellFolder: path =>
      writing(async () => {
        const { '.tag': tag, name } = await api.metadata(at(path));
        if (tag === 'folder' && name !== fileNameOf(path))
          await respell(at(path), path);
      }),
    async removeFolder(path) {
      const held = await api.list(at(path), false).catch(nullOn('notFound'));
      if (path && held?.entries.length === 0) {
        await api.remove(at(path)).catch(nullOn('notFound'));
      }
    },

    close: async () => {},
  };
}
