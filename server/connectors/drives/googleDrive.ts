import { createHash } from 'node:crypto';
import type { RemoteSettings } from '../../settings/remotes';
import { nullOn, RemoteError, type Content, type Remote } from '../connector';
import { checkedDownload } from '../content';
import { connectorById } from './byId';
import {
  arrivingFolders,
  timeOf,
  type DriveNode,
  type DriveNodes,
  type Feed,
} from './feed';
import { FOLDER_TYPE, googleApi, type GoogleFile } from './googleApi';
import type { DriveAccess } from './http';

type Api = ReturnType<typeof googleApi>;

/** A name on Google Drive may hold a slash, which a path shows as this one. */
const WIDE_SLASH = '／';

/** Google's own documents and shortcuts have no bytes, and so no revision. */
const isUsable = (file: GoogleFile) =>
  !file.trashed &&
  (file.mimeType === FOLDER_TYPE || Boolean(file.headRevisionId));

function nodeOf({
  id,
  name,
  parents,
  headRevisionId,
  size,
  modifiedTime,
}: GoogleFile): DriveNode {
  return {
    key: id,
    parent: parents?.[0] ?? '',
    name: name.replaceAll('/', WIDE_SLASH),
    file: headRevisionId
      ? { id, version: headRevisionId, size, modifiedAt: timeOf(modifiedTime) }
      : undefined,
  };
}

const childrenOf = async (api: Api, parent: string) =>
  (await api.search(parent)).filter(isUsable).map(nodeOf);

function feedOf(api: Api, top: string): Feed {
  async function descend(nodes: DriveNodes, from: string[]) {
    const folders = new Set(from);
    for (const folder of folders) {
      for (const node of await childrenOf(api, folder)) {
        nodes.set(node.key, node);
        if (!node.file && !node.name.startsWith('.')) folders.add(node.key);
      }
    }
  }
  return {
    top,
    async listAll(nodes) {
      const start = await api.startOfChanges();
      await descend(nodes, [top]);
      return start;
    },
    async follow(place, known) {
      const news = await api
        .changes(place)
        .catch(nullOn('notFound', 'refused'));
      if (news && news.changes.length > 0) {
        const nodes = await known();
        const arrived = arrivingFolders(nodes, top, () => {
          for (const { fileId = '', file } of news.changes) {
            if (file && isUsable(file)) nodes.set(fileId, nodeOf(file));
            else nodes.delete(fileId);
          }
        });
        await descend(nodes, arrived);
      }
      return news?.next ?? null;
    },
  };
}

export function googleDriveConnector(
  access: DriveAccess,
  settings: RemoteSettings,
  folder: string,
): Remote {
  const api = googleApi(access, settings);

  // Deleting is for good on Google Drive, so nothing is ever deleted.
  const setTrashed = (id: string, trashed: boolean) =>
    api.patch(id, { trashed });

  async function live(id: string) {
    const file = await api.get(id);
    if (!isUsable(file)) throw new RemoteError('notFound');
    return file;
  }

  /** The narrow scope can't read the top of the drive, but can write there, and what is there tells its id. */
  async function topOfDrive(): Promise<DriveNode> {
    const key =
      (await api.get('root').catch(nullOn('notFound')))?.id ??
      (await api.search('root'))[0]?.parents?.[0];
    return { key: key ?? 'root', parent: '', name: '' };
  }

  const named = async (parent: string, name: string) =>
    (await api.search(parent, name)).filter(file => file.name === name);

  const isTaken = async (parent: string, name: string, ownId?: string) =>
    (await named(parent, name)).some(({ id }) => id !== ownId);

  /** With an id of our own, a second try after a lost reply cannot make a second file. */
  async function insert(parent: string, name: string, content?: Content) {
    const id = await api.newId();
    const attempt = () => api.insert({ id, name, parents: [parent] }, content);
    const made =
      (await attempt().catch(nullOn('unreachable'))) ??
      (await attempt().catch(nullOn('exists'))) ??
      (await api.get(id));
    if (made.trashed) throw new RemoteError('notFound');
    return nodeOf(made);
  }

  return connectorById(
    {
      get: async id => (id === 'root' ? topOfDrive() : nodeOf(await live(id))),
      children: parent => childrenOf(api, parent),
      feed: top => feedOf(api, top),

      async child(parent, name, kind) {
        for (const spelling of new Set([
          name,
          name.replaceAll(WIDE_SLASH, '/'),
        ])) {
          const nodes = (await named(parent, spelling))
            .filter(isUsable)
            .map(nodeOf);
          const found = nodes.find(
            ({ file }) => kind === (file ? 'file' : 'folder'),
          );
          if (found) return found;
        }
        return null;
      },

      async read(id) {
        const { sha256Checksum: hash } = await live(id);
        const expected = hash
          ? { hash, hasher: createHash('sha256') }
          : undefined;
        return checkedDownload(await api.download(id), expected);
      },

      async create(parent, name, content) {
        if (await isTaken(parent, name)) throw new RemoteError('exists');
        const node = await insert(parent, name, content);
        // Google Drive takes two files of one name, so another program may have got in between.
        if (!(await isTaken(parent, name, node.key))) return node;
        await setTrashed(node.key, true);
        throw new RemoteError('exists');
      },

      async replace(node, content) {
        const { key: id, name } = node;
        const base = node.file!.version;
        const version = await api.overwrite(id, name, base, content);
        // Google does not promise to check `If-Match`, so the history is asked what was replaced.
        const history = await api.revisions(id).catch(() => api.revisions(id));
        const former = history[history.indexOf(version) - 1] ?? base;
        const file = { id, version, size: content.size, modifiedAt: null };
        return {
          node: { ...node, file },
          displaced:
            former === base
              ? undefined
              : async () =>
                  checkedDownload(await api.downloadRevision(id, former)),
        };
      },

      async move(node, parent, name) {
        if (await isTaken(parent, name, node.key))
          throw new RemoteError('exists');
        const elsewhere = parent !== node.parent;
        // Moved into a folder that is in the bin, the file would be there too.
        if (elsewhere) await live(parent);
        const parents = { addParents: parent, removeParents: node.parent };
        await api.patch(node.key, { name }, elsewhere ? parents : {});
        // The version stays the one that is known, so that an edit which slipped in is still noticed.
        return { ...node, parent, name };
      },

      async remove({ key, file }) {
        if ((await setTrashed(key, true)).headRevisionId === file!.version)
          return;
        await setTrashed(key, false);
        throw new RemoteError('changed');
      },

      makeFolder: insert,

      async removeIfEmpty(id) {
        // With the narrow scope, other programs' files are out of sight, so no folder is known to be empty.
        if (settings.GOOGLE_DRIVE_SCOPE === 'drive.file') return;
        if ((await api.search(id)).length === 0) await setTrashed(id, true);
      },
    },
    folder,
  );
}
