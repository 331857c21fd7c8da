import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';
import { joinPath } from '../../../src/notes/paths';
import { isHidden, type Listing, type RemoteFile } from '../connector';

/** Whatever a feed may have left out is made up for within this time. */
const RELIST_MS = 24 * 3600 * 1000;

export interface DriveNode {
  key: string;
  parent: string;
  name: string;
  /** A folder has none. */
  file?: Omit<RemoteFile, 'path'>;
}

export type DriveNodes = Map<string, DriveNode>;

/** A drive's change feed. Both calls may add what is outside the workspace's folder. */
export interface Feed {
  /** The key of the workspace's folder. */
  top: string;
  /** Adds all that is in the folder, and gives the place from which to follow it. */
  listAll(nodes: DriveNodes): Promise<string>;
  /** Applies what has changed. It asks for `nodes` only if something has, and gives null if it must all be listed anew. */
  follow(
    place: string,
    nodes: () => Promise<DriveNodes>,
  ): Promise<string | null>;
}

/** What can be reached from the top, and its paths. */
export function survey(nodes: DriveNodes, top: string) {
  const children = new Map<string, DriveNode[]>();
  for (const node of nodes.values()) {
    if (isHidden(node.name) || node.key === top) continue;
    if (!children.has(node.parent)) children.set(node.parent, []);
    children.get(node.parent)!.push(node);
  }
  const inside: DriveNode[] = [];
  const files: RemoteFile[] = [];
  const folders = new Map([[top, '']]);
  for (const [key, folder] of folders) {
    for (const node of children.get(key) ?? []) {
      const path = joinPath(folder, node.name);
      inside.push(node);
      if (node.file) files.push({ ...node.file, path });
      else folders.set(node.key, path);
    }
  }
  folders.delete(top);
  return { inside, files, folders };
}

/** Runs `change`, and gives the folders that it brought inside. A feed tells of such a folder, but not of what it holds. */
export function arrivingFolders(
  nodes: DriveNodes,
  top: string,
  change: () => void,
) {
  const before = survey(nodes, top).folders;
  change();
  return [...survey(nodes, top).folders.keys()].filter(key => !before.has(key));
}

const pack = async (nodes: DriveNode[]) =>
  (await promisify(deflate)(JSON.stringify(nodes), { level: 1 })).toString(
    'base64',
  );

async function unpack(packed: string): Promise<DriveNodes> {
  const json = await promisify(inflate)(Buffer.from(packed, 'base64'));
  const nodes = JSON.parse(String(json)) as DriveNode[];
  return new Map(nodes.map(node => [node.key, node]));
}

/**
 * Gives whole listings at the price of the changes alone: the cursor carries the last listing, packed, along with the
 * place in the feed that it is true of.
 */
export async function listByFeed(
  cursor: string | null,
  feed: Feed,
): Promise<{ listing: Listing | null; cursor: string }> {
  const [top, listedAt, place, packed] = cursor?.split('\n') ?? [];

  async function listed(nodes: DriveNodes, time: string, next: string) {
    const { inside, files, folders } = survey(nodes, feed.top);
    return {
      listing: { files, folders: [...new Set(folders.values())] },
      cursor: [feed.top, time, next, await pack(inside)].join('\n'),
    };
  }

  if (
    packed &&
    top === feed.top &&
    Math.abs(Date.now() - +listedAt) < RELIST_MS
  ) {
    let nodes: Promise<DriveNodes> | undefined;
    const next = await feed.follow(place, () => (nodes ??= unpack(packed)));
    if (next && nodes) return listed(await nodes, listedAt, next);
    if (next)
      return {
        listing: null,
        cursor: [top, listedAt, next, packed].join('\n'),
      };
  }
  const nodes: DriveNodes = new Map();
  return listed(nodes, String(Date.now()), await feed.listAll(nodes));
}

export const timeOf = (written?: string) => Date.parse(written ?? '') || null;
