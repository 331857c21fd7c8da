import {
  Answer,
  jsonIn,
  partCollector,
  type DriveCall,
  type Face,
} from './face';
import { headOf, ROOT, type Item, type Tree } from './tree';

const CONFLICT = '@microsoft.graph.conflictBehavior';
const FORBIDDEN =
  /["*:<>?/\\|]|^ | $|\.$|^~\$|_vti_|^(\.lock|desktop\.ini|con|prn|aux|nul|com\d|lpt\d)$/i;
/** An item by its id or the root, and then by a path from there. */
const ITEM = '/me/drive/(?:root|items/(\\w+))(?::/([^:]+):?)?';

const failure = (status: number, code: string, headers = {}) =>
  new Answer(status, { error: { code, message: code } }, headers);

const cTagOf = (item: Item) => `"c:{${item.id}},${headOf(item)?.id}"`;
const eTagOf = (item: Item) =>
  `"{${item.id}},${headOf(item)?.id},${item.parent},${encodeURIComponent(item.name)}"`;

function driveItem(tree: Tree, item: Item) {
  const head = headOf(item);
  return {
    id: item.id,
    name: item.id === ROOT ? 'root' : item.name,
    eTag: eTagOf(item),
    parentReference: { id: item.parent || undefined },
    ...(item.id === ROOT && { root: {} }),
    ...(head
      ? { file: {}, cTag: cTagOf(item), size: head.bytes.length }
      : { folder: { childCount: tree.childrenOf(item.id).length }, size: 0 }),
  };
}

function startOf({ tree, parts: [id] }: DriveCall): Item {
  const item = tree.find(id || ROOT);
  if (!item || !tree.isLive(item)) throw failure(404, 'itemNotFound');
  return item;
}

function itemOf(call: DriveCall): Item {
  const item = call.tree.at(call.parts[1], startOf(call).id);
  if (!item) throw failure(404, 'itemNotFound');
  const expected = call.headers['if-match'];
  if (expected && ![cTagOf(item), eTagOf(item)].includes(expected)) {
    throw failure(412, 'resourceModified');
  }
  return item;
}

function checkName(tree: Tree, folder: Item, name: string, ownId?: string) {
  if (FORBIDDEN.test(name) || (tree.pathOf(folder) + name).length >= 400) {
    throw failure(400, 'invalidRequest');
  }
  if (tree.childrenNamed(folder.id, name).some(({ id }) => id !== ownId)) {
    throw failure(409, 'nameAlreadyExists');
  }
}

/** Checks an upload before its bytes come, and gives the way to finish it. */
function prepareUpload(call: DriveCall, replaces: boolean) {
  const { tree, parts } = call;
  const start = startOf(call);
  if (!parts[1] || (replaces && tree.at(parts[1], start.id))) {
    itemOf(call);
    return (bytes: Buffer) =>
      driveItem(tree, tree.rewrite(itemOf(call), bytes));
  }
  checkName(tree, start, parts[1]);
  return (bytes: Buffer) => {
    checkName(tree, start, parts[1]);
    return new Answer(
      201,
      driveItem(tree, tree.add(start.id, parts[1], bytes)),
    );
  };
}

/** The whole drive's changes, as a business drive gives them: with no `cTag`, and no name for what is deleted. */
function delta({ tree, query, base, pageSize }: DriveCall) {
  const link = `${base}/me/drive/root/delta`;
  const [era, from] = (query.get('token') ?? `${tree.era}.0`)
    .split('.')
    .map(Number);
  if (era !== tree.era) {
    throw failure(410, 'resyncChangesApplyDifferences', { location: link });
  }
  const ids = tree.log.slice(from, from + pageSize).map(({ item }) => item.id);
  const to = from + ids.length;
  const value = [...(from === 0 ? [ROOT] : []), ...ids].map(id => {
    const item = tree.find(id)!;
    return tree.isLive(item)
      ? { ...driveItem(tree, item), cTag: undefined }
      : { id, deleted: { state: 'deleted' }, parentReference: { id: ROOT } };
  });
  const next = to < tree.log.length ? '@odata.nextLink' : '@odata.deltaLink';
  return { value, [next]: `${link}?token=${era}.${to}` };
}

export const oneDriveFace: Face = {
  name: 'OneDrive',
  ignoresCase: true,
  settings: base => ({
    ONEDRIVE_CLIENT_ID: 'quipu',
    ONEDRIVE_CLIENT_SECRET: 'stand-in',
    ONEDRIVE_AUTHORIZE_URL: `${base}/authorize`,
    ONEDRIVE_TOKEN_URL: `${base}/token`,
    ONEDRIVE_API_URL: base,
  }),
  asksOffline: query => `${query.get('scope')}`.includes('offline_access'),
  rotatesRefreshTokens: true,
  refusals: {
    expired: failure(401, 'InvalidAuthenticationToken'),
    revoked: failure(401, 'InvalidAuthenticationToken'),
    busy: failure(429, 'activityLimitReached', { 'retry-after': '1' }),
    full: failure(507, 'quotaLimitReached'),
    stale: failure(412, 'resourceModified'),
  },
  routes: {
    'GET /me/drive': ({ user }) => ({
      id: Buffer.from(user).toString('hex'),
      owner: { user: { email: user } },
    }),

    'GET /me/drive/root/delta': delta,

    [`GET ${ITEM}/children`](call) {
      const { tree, query, base, pageSize } = call;
      const { id } = itemOf(call);
      const all = tree.childrenOf(id);
      const to = Number(query.get('$skiptoken')) + pageSize;
      return {
        value: all.slice(to - pageSize, to).map(item => driveItem(tree, item)),
        ...(to < all.length && {
          '@odata.nextLink': `${base}/me/drive/items/${id}/children?$skiptoken=${to}`,
        }),
      };
    },

    [`POST ${ITEM}/children`](call) {
      const { tree } = call;
      const folder = itemOf(call);
      const { name } = jsonIn<{ name: string }>(call);
      checkName(tree, folder, name);
      return new Answer(201, driveItem(tree, tree.add(folder.id, name)));
    },

    [`GET ${ITEM}/content`](call) {
      const { id } = itemOf(call);
      const location = call.openLink(({ headers }) =>
        headers.authorization
          ? failure(401, 'unauthenticated')
          : headOf(call.tree.find(id)!)?.bytes,
      );
      return new Answer(302, undefined, { location });
    },

    [`PUT ${ITEM}/content`]: call =>
      prepareUpload(call, call.query.get(CONFLICT) !== 'fail')(call.body),

    [`POST ${ITEM}/createUploadSession`](call) {
      const { item } = jsonIn<{ item?: Record<string, string> }>(call);
      const finish = prepareUpload(call, item?.[CONFLICT] === 'replace');
      const collect = partCollector(320 * 1024);
      const uploadUrl = call.openLink(part => {
        if (part.headers.authorization) throw failure(401, 'unauthenticated');
        const { received, bytes } = collect(part);
        const nextExpectedRanges = [`${received}-`];
        return bytes ? finish(bytes) : new Answer(202, { nextExpectedRanges });
      });
      return { uploadUrl };
    },

    [`GET ${ITEM}`]: call => driveItem(call.tree, itemOf(call)),

    [`PATCH ${ITEM}`](call) {
      const { tree } = call;
      const item = itemOf(call);
      const { name = item.name, parentReference } = jsonIn<{
        name?: string;
        parentReference?: { id: string };
      }>(call);
      const parent = parentReference?.id ?? item.parent;
      checkName(tree, startOf({ ...call, parts: [parent] }), name, item.id);
      return driveItem(tree, tree.change(item, { name, parent }));
    },

    [`DELETE ${ITEM}`](call) {
      call.tree.change(itemOf(call), { trashed: true });
      return new Answer(204);
    },
  },
};
