import type { Readable } from 'node:stream';
import { nameKey } from '../../../src/notes/names';
import { fileNameOf, folderOf, joinPath } from '../../../src/notes/paths';
import {
  isHidden,
  isRemoteError,
  nullOn,
  RemoteError,
  type Content,
  type Remote,
  type RemoteFile,
} from '../connector';
import { listByFeed, type DriveNode, type Feed } from './feed';

/** A drive whose files have ids and parents, but no paths. A node's key is its id. */
export interface IdDrive {
  /** Fails with `notFound` for what is in the bin. The top of the drive answers to `root`. */
  get(id: string): Promise<DriveNode>;
  child(
    parent: string,
    name: string,
    kind: 'file' | 'folder',
  ): Promise<DriveNode | null>;
  children(parent: string): Promise<DriveNode[]>;
  feed(top: string): Feed;
  read(id: string): Promise<Readable>;
  create(parent: string, name: string, content: Content): Promise<DriveNode>;
  replace(
    node: DriveNode,
    content: Content,
  ): Promise<{ node: DriveNode; displaced?: () => Promise<Readable> }>;
  move(node: DriveNode, parent: string, name: string): Promise<DriveNode>;
  remove(node: DriveNode): Promise<void>;
  makeFolder(parent: string, name: string): Promise<DriveNode>;
  removeIfEmpty(folder: string): Promise<void>;
}

const fileAt = ({ file }: DriveNode, path: string): RemoteFile => ({
  ...file!,
  path,
});

/** Puts paths over such a drive. */
export function connectorById(drive: IdDrive, folder: string): Remote {
  /** By path. Writes go by it, and it is dropped whenever the answer has to be the drive's own. */
  const folderIds = new Map<string, string>();

  async function findHome() {
    let node: DriveNode | null = await drive.get('root');
    for (const name of folder ? folder.split('/') : []) {
      node &&= await drive.child(node.key, name, 'folder');
    }
    return node;
  }

  async function idOf(path: string, make = false): Promise<string> {
    const known = folderIds.get(path);
    if (known) return known;
    const name = fileNameOf(path);
    const parent = path && (await idOf(folderOf(path), make));
    let node = await (path ? drive.child(parent, name, 'folder') : findHome());
    if (path && make) node ??= await drive.makeFolder(parent, name);
    if (!node) throw new RemoteError('notFound');
    folderIds.set(path, node.key);
    return node.key;
  }

  function freshIdOf(path: string, make = false) {
    folderIds.clear();
    return idOf(path, make);
  }

  /** Makes the folders above a path, once more if one of them has gone since it was last seen. */
  async function into(
    path: string,
    write: (parent: string, name: string) => Promise<DriveNode>,
  ) {
    const attempt = async (find: typeof idOf) =>
      fileAt(
        await write(await find(folderOf(path), true), fileNameOf(path)),
        path,
      );
    return attempt(idOf).catch((error: unknown) => {
      if (isRemoteError(error, 'notFound')) return attempt(freshIdOf);
      throw error;
    });
  }

  async function pathOf(node: DriveNode, top: string): Promise<string> {
    if (node.parent === top) return node.name;
    if (!node.parent) throw new RemoteError('notFound');
    return joinPath(await pathOf(await drive.get(node.parent), top), node.name);
  }

  async function lookUp({ id, path }: Pick<RemoteFile, 'id' | 'path'>) {
    const node = await (id
      ? drive.get(id)
      : drive.child(await freshIdOf(folderOf(path)), fileNameOf(path), 'file'));
    const found = node?.file && (await pathOf(node, await idOf('')));
    if (!found || (isHidden(found) && found !== path))
      throw new RemoteError('notFound');
    return { node, path: found };
  }

  /** An id follows its file out of the workspace, where nothing may be written, so the place is checked too. */
  async function unchanged(file: RemoteFile): Promise<DriveNode> {
    const { node, path } = await lookUp(file);
    if (
      node.file?.version !== file.version ||
      nameKey(path) !== nameKey(file.path)
    ) {
      throw new RemoteError('changed');
    }
    return node;
  }

  return {
    exactVersions: true,
    list: async cursor => listByFeed(cursor, drive.feed(await freshIdOf(''))),
    browse: async () =>
      (await drive.children(await idOf(''))).map(({ name, file }) => ({
        name,
        isFolder: !file,
      })),
    find: file =>
      lookUp(file).then(
        ({ node, path }) => fileAt(node, path),
        nullOn('notFound'),
      ),
    read: async file => drive.read(file.id ?? (await lookUp(file)).node.key),
    create: (path, content) =>
      into(path, (parent, name) => drive.create(parent, name, content)),
    async replace(file, content) {
      const { node, displaced } = await drive.replace(
        await unchanged(file),
        content,
      );
      return { file: fileAt(node, file.path), displaced };
    },
    async move(file, path) {
      const node = await unchanged(file);
      return into(path, (parent, name) => drive.move(node, parent, name));
    },
    remove: async file => drive.remove(await unchanged(file)),
    makeFolder: async path => void (await freshIdOf(path, true)),
    async respellFolder(path) {
      const [parent, name] = [
        await freshIdOf(folderOf(path)),
        fileNameOf(path),
      ];
      const alike = (await drive.children(parent)).filter(
        node => !node.file && nameKey(node.name) === nameKey(name),
      );
      if (alike.length === 0) throw new RemoteError('notFound');
      if (alike.every(node => node.name !== name))
        await drive.move(alike[0], parent, name);
    },
    async removeFolder(path) {
      if (!path) return;
      await freshIdOf(path)
        .then(id => drive.removeIfEmpty(id))
        .catch(nullOn('notFound', 'changed'));
    },
    close: async () => {},
  };
}
