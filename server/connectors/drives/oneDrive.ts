import { text } from 'node:stream/consumers';
import { z } from 'zod';
import type { RemoteSettings } from '../../settings/remotes';
import { nullOn, RemoteError, type Content, type Remote } from '../connector';
import { checkedChunks, checkedDownload, partsOf } from '../content';
import { connectorById } from './byId';
import {
  arrivingFolders,
  survey,
  timeOf,
  type DriveNode,
  type DriveNodes,
  type Feed,
} from './feed';
import {
  driveClient,
  parsed,
  type Diagnosis,
  type DriveAccess,
  type DriveRequest,
} from './http';

const ONE_REQUEST = 10 * 1024 * 1024;
const PART = 16 * 320 * 1024;
/** Without it, a PUT replaces whatever has the name. */
const NEVER_REPLACE = { '@microsoft.graph.conflictBehavior': 'fail' };

const facet = z.object({}).optional();
const driveItem = z.object({
  id: z.string(),
  name: z.string().default(''),
  parentReference: z.object({ id: z.string().optional() }).optional(),
  eTag: z.string().optional(),
  cTag: z.string().default(''),
  size: z.number().default(0),
  lastModifiedDateTime: z.string().optional(),
  file: facet,
  folder: z.object({ childCount: z.number().optional() }).optional(),
  deleted: facet,
});
const itemPage = z.object({
  value: z.array(driveItem),
  '@odata.nextLink': z.string().optional(),
  '@odata.deltaLink': z.string().optional(),
});

type DriveItem = z.infer<typeof driveItem>;

const diagnose: Diagnosis = (status, body) => {
  if (status === 410) return 'changed';
  if (status === 409)
    return body.includes('"nameAlreadyExists"') ? 'exists' : 'changed';
};

/** A OneNote notebook, or a link to another's drive, is neither file nor folder. */
const isUsable = ({ deleted, file, folder }: DriveItem) =>
  !deleted && Boolean(file ?? folder);

function nodeOf(item: DriveItem): DriveNode {
  const { id, name, size, cTag: version } = item;
  const modifiedAt = timeOf(item.lastModifiedDateTime);
  return {
    key: id,
    parent: item.parentReference?.id ?? '',
    name,
    file: item.file && { id, version, size, modifiedAt },
  };
}

/** An item's last entry counts. */
function applyItems(nodes: DriveNodes, items: DriveItem[]) {
  for (const item of items) {
    if (isUsable(item)) nodes.set(item.id, nodeOf(item));
    else nodes.delete(item.id);
  }
}

const ifUnchanged = ({ file }: DriveNode) =>
  file && { 'if-match': file.version };

export function oneDriveConnector(
  access: DriveAccess,
  settings: RemoteSettings,
  folder: string,
): Remote {
  const { ask, send } = driveClient(
    access,
    diagnose,
    settings.REMOTE_TIMEOUT_SECONDS,
  );
  const drive = `${settings.ONEDRIVE_API_URL}/me/drive`;

  const itemUrl = (id: string) =>
    id === 'root'
      ? `${drive}/root`
      : `${drive}/items/${encodeURIComponent(id)}`;
  const childUrl = (parent: string, name: string) =>
    `${itemUrl(parent)}:/${encodeURIComponent(name)}`;
  const askNode = async (request: DriveRequest) =>
    nodeOf(await ask(driveItem, request));

  async function get(id: string) {
    const item = await ask(driveItem, { url: itemUrl(id) });
    if (!isUsable(item)) throw new RemoteError('notFound');
    return nodeOf(item);
  }

  /** Gives the link from which the feed goes on. */
  async function eachPage(
    first: string,
    take: (items: DriveItem[]) => unknown,
  ) {
    for (let url = first; ;) {
      // A stored link may be from before the API's address was changed, and the token must not follow it.
      if (new URL(url).origin !== new URL(drive).origin)
        throw new RemoteError('refused');
      const page = await ask(itemPage, { url });
      take(page.value);
      if (!page['@odata.nextLink']) return page['@odata.deltaLink'] ?? null;
      url = page['@odata.nextLink'];
    }
  }

  /** A business drive's feed leaves out `cTag`. */
  async function fillVersions(nodes: DriveNodes, top: string) {
    for (const node of survey(nodes, top).inside) {
      if (node.file?.version !== '') continue;
      const file = (await get(node.key).catch(nullOn('notFound')))?.file;
      if (file) nodes.set(node.key, { ...node, file });
      else nodes.delete(node.key);
    }
  }

  const feed = (top: string): Feed => ({
    top,
    async listAll(nodes) {
      const next = await eachPage(`${drive}/root/delta`, items =>
        applyItems(nodes, items),
      );
      if (!next) throw new RemoteError('unreachable');
      await fillVersions(nodes, top);
      return next;
    },
    async follow(place, known) {
      const news: DriveItem[] = [];
      const next = await eachPage(place, items => news.push(...items)).catch(
        nullOn('changed', 'refused'),
      );
      if (!next || news.length === 0) return next;
      const nodes = await known();
      const arrived = new Set(
        arrivingFolders(nodes, top, () => applyItems(nodes, news)),
      );
      for (const id of arrived) {
        const url = `${itemUrl(id)}/children`;
        const page = await ask(itemPage, { url }).catch(nullOn('notFound'));
        // Paging through children can skip some during writes, which the feed from its start never does.
        if (!page || page['@odata.nextLink']) return null;
        applyItems(nodes, page.value);
        for (const item of page.value) {
          if (item.folder && !item.name.startsWith('.')) arrived.add(item.id);
        }
      }
      await fillVersions(nodes, top);
      return next;
    },
  });

  /** `target` is an item's address or, with `NEVER_REPLACE` as the `behavior`, a new file's. */
  async function upload(
    target: string,
    content: Content,
    { headers, behavior }: Record<string, Record<string, string> | undefined>,
  ) {
    if (content.size <= ONE_REQUEST) {
      const body = { size: content.size, chunks: () => checkedChunks(content) };
      return askNode({
        method: 'PUT',
        url: `${target}/content`,
        query: behavior,
        headers,
        body,
      });
    }
    const { uploadUrl: url } = await ask(z.object({ uploadUrl: z.url() }), {
      method: 'POST',
      url: `${target}/createUploadSession`,
      headers,
      json: { item: behavior },
    });
    for await (const { bytes: body, range } of partsOf(content, PART)) {
      const part = { method: 'PUT', url, body, anonymous: true };
      const reply = await send({
        ...part,
        headers: { 'content-range': range },
      });
      if (reply.statusCode !== 202)
        return nodeOf(await parsed(driveItem, text(reply)));
      reply.resume();
    }
    throw new RemoteError('unreachable');
  }

  async function recycle(id: string, headers?: Record<string, string>) {
    (await send({ method: 'DELETE', url: itemUrl(id), headers })).resume();
  }

  return connectorById(
    {
      get,
      feed,

      async child(parent, name, kind) {
        const item = await ask(driveItem, {
          url: childUrl(parent, name),
        }).catch(nullOn('notFound'));
        return item?.[kind] ? nodeOf(item) : null;
      },

      async children(parent) {
        const nodes: DriveNodes = new Map();
        await eachPage(`${itemUrl(parent)}/children`, items =>
          applyItems(nodes, items),
        );
        return [...nodes.values()];
      },

      async read(id) {
        let reply = await send({ url: `${itemUrl(id)}/content` });
        for (let hops = 0; reply.statusCode !== 200; hops++) {
          const url = reply.resume().headers.location;
          if (!url || hops === 3) throw new RemoteError('unreachable');
          reply = await send({ url, anonymous: true });
        }
        return checkedDownload(reply);
      },

      create: (parent, name, content) =>
        upload(`${childUrl(parent, name)}:`, content, {
          behavior: NEVER_REPLACE,
        }),

      replace: async (node, content) => ({
        node: await upload(itemUrl(node.key), content, {
          headers: ifUnchanged(node),
        }),
      }),

      move: (node, id, name) =>
        askNode({
          method: 'PATCH',
          url: itemUrl(node.key),
          headers: ifUnchanged(node),
          query: NEVER_REPLACE,
          json: { name, parentReference: { id } },
        }),

      remove: node => recycle(node.key, ifUnchanged(node)),

      makeFolder: (parent, name) =>
        askNode({
          method: 'POST',
          url: `${itemUrl(parent)}/children`,
          json: { name, folder: {}, ...NEVER_REPLACE },
        }),

      async removeIfEmpty(id) {
        const { folder: held, eTag } = await ask(driveItem, {
          url: itemUrl(id),
        });
        if (held?.childCount === 0 && eTag)
          await recycle(id, { 'if-match': eTag });
      },
    },
    folder,
  );
}
