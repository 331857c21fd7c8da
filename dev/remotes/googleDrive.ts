import { createHash } from 'node:crypto';
import {
  Answer,
  jsonIn,
  partCollector,
  type DriveCall,
  type Face,
} from './face';
import {
  headOf,
  ROOT,
  token,
  type Item,
  type Revision,
  type Tree,
} from './tree';

const FOLDER = 'application/vnd.google-apps.folder';
const ONE_REQUEST = 5_000_000;

const failure = (code: number, reason: string) =>
  new Answer(code, { error: { code, message: reason, errors: [{ reason }] } });

const sha256 = (data: Buffer | string) =>
  createHash('sha256').update(data).digest('hex');

/** Moves with any change to the file, its name and place included. */
const etagOf = (item: Item) =>
  `"${sha256([item.parent, item.name, item.trashed, headOf(item)?.id].join())}"`;

function resource(tree: Tree, item: Item) {
  const head = headOf(item);
  return {
    id: item.id,
    name: item.name,
    mimeType: head ? 'application/octet-stream' : FOLDER,
    parents: item.id === ROOT ? undefined : [item.parent],
    trashed: !tree.isLive(item),
    ...(head && {
      headRevisionId: head.id,
      size: String(head.bytes.length),
      sha256Checksum: sha256(head.bytes),
    }),
  };
}

/** Version 3 gives only the fields that are named, and few where none are. */
function asked({ tree, query }: DriveCall, item: Item) {
  const names = (query.get('fields') ?? 'id,name,mimeType').split(/\W/);
  return Object.fromEntries(
    Object.entries(resource(tree, item)).filter(([name]) =>
      names.includes(name),
    ),
  );
}

const inVersion2 = (tree: Tree, item: Item) => ({
  id: item.id,
  title: item.name,
  etag: etagOf(item),
  headRevisionId: headOf(item)?.id,
  labels: { trashed: !tree.isLive(item) },
});

function fileWith(tree: Tree, id: string): Item {
  const item = tree.find(id === 'root' ? ROOT : id);
  if (!item) throw failure(404, 'notFound');
  return item;
}

const keptForever = new WeakSet<Revision>();

function revisionIn({ tree, parts }: DriveCall): Revision {
  const revision = fileWith(tree, parts[0]).revisions.find(
    ({ id }) => id === parts[1],
  );
  if (!revision) throw failure(404, 'notFound');
  return revision;
}

function pageOf<Entry>({ query, pageSize }: DriveCall, all: Entry[]) {
  const from = Number(query.get('pageToken') ?? 0);
  const to = from + Math.min(pageSize, Number(query.get('pageSize') ?? 100));
  const nextPageToken = to < all.length ? String(to) : undefined;
  return { entries: all.slice(from, to), nextPageToken };
}

function search(call: DriveCall) {
  const terms =
    /^'(\w+)' in parents and trashed = false(?: and name = '((?:[^'\\]|\\.)*)')?$/s.exec(
      call.query.get('q') ?? '',
    );
  if (!terms) throw failure(400, 'invalid');
  const folder = fileWith(call.tree, terms[1]);
  const name = terms[2]?.replace(/\\(.)/g, '$1').toLowerCase();
  // Names differ by letter case here, but a search for one ignores it.
  const found = call.tree
    .childrenOf(folder.id)
    .filter(item => name === undefined || item.name.toLowerCase() === name)
    .filter(call.tree.isLive);
  const { entries, nextPageToken } = pageOf(call, found);
  const files = entries.map(item => asked(call, item));
  return { files, nextPageToken, incompleteSearch: false };
}

interface Described {
  id?: string;
  name: string;
  parents: string[];
}

function insert(
  call: DriveCall,
  { id, name, parents }: Described,
  bytes?: Buffer,
) {
  if (id && call.tree.find(id)) throw failure(409, 'duplicate');
  const folder = fileWith(call.tree, parents[0]);
  return asked(call, call.tree.add(folder.id, name, bytes, id));
}

function resumable(call: DriveCall, finish: (bytes: Buffer) => unknown) {
  const collect = partCollector(256 * 1024);
  const location = call.openLink(part => {
    const { received, bytes } = collect(part);
    const range = `bytes=0-${received - 1}`;
    return bytes ? finish(bytes) : new Answer(308, undefined, { range });
  });
  return new Answer(200, undefined, { location });
}

function inOneRequest(bytes: Buffer) {
  if (bytes.length > ONE_REQUEST) throw failure(413, 'uploadTooLarge');
  return bytes;
}

function partsOf({ headers, body }: DriveCall) {
  const boundary = headers['content-type']?.split('boundary=')[1];
  return `\r\n${body.toString('latin1')}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map(part =>
      Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'),
    );
}

export const googleDriveFace: Face = {
  name: 'Google Drive',
  ignoresCase: false,
  settings: base => ({
    GOOGLE_DRIVE_CLIENT_ID: 'quipu',
    GOOGLE_DRIVE_CLIENT_SECRET: 'stand-in',
    GOOGLE_DRIVE_SCOPE: 'drive',
    GOOGLE_DRIVE_AUTHORIZE_URL: `${base}/authorize`,
    GOOGLE_DRIVE_TOKEN_URL: `${base}/token`,
    GOOGLE_DRIVE_REVOKE_URL: `${base}/revoke`,
    GOOGLE_DRIVE_API_URL: base,
  }),
  asksOffline: query =>
    query.get('access_type') === 'offline' &&
    `${query.get('prompt')}`.includes('consent'),
  refusals: {
    expired: failure(401, 'authError'),
    revoked: failure(401, 'authError'),
    busy: failure(403, 'userRateLimitExceeded'),
    full: failure(403, 'storageQuotaExceeded'),
    stale: failure(412, 'conditionNotMet'),
  },
  routes: {
    'GET /drive/v3/about': ({ user }) => ({
      user: { permissionId: sha256(user), emailAddress: user },
    }),

    'GET /drive/v3/files': search,

    'GET /drive/v3/files/generateIds': ({ query }) => ({
      ids: Array.from({ length: Number(query.get('count') ?? 10) }, token),
    }),

    'GET /drive/v3/files/(\\w+)'(call) {
      const file = fileWith(call.tree, call.parts[0]);
      if (call.query.get('alt') !== 'media') return asked(call, file);
      return headOf(file)?.bytes ?? failure(403, 'fileNotDownloadable');
    },

    'POST /drive/v3/files': call => insert(call, jsonIn(call)),

    'PATCH /drive/v3/files/(\\w+)'(call) {
      const { tree, query, parts } = call;
      const file = fileWith(tree, parts[0]);
      const parent = fileWith(tree, query.get('addParents') ?? file.parent).id;
      if (
        parent !== file.parent &&
        query.get('removeParents') !== file.parent
      ) {
        throw failure(403, 'cannotAddParent');
      }
      const fields = jsonIn<Pick<Item, 'name' | 'trashed'>>(call);
      return asked(call, tree.change(file, { ...fields, parent }));
    },

    'GET /drive/v3/files/(\\w+)/revisions'(call) {
      const { revisions } = fileWith(call.tree, call.parts[0]);
      const { entries, nextPageToken } = pageOf(call, revisions);
      return {
        nextPageToken,
        revisions: entries.map(({ id, bytes }) => ({
          id,
          size: String(bytes.length),
        })),
      };
    },

    'PATCH /drive/v3/files/(\\w+)/revisions/(\\w+)'(call) {
      const revision = revisionIn(call);
      if (jsonIn<{ keepForever?: boolean }>(call).keepForever)
        keptForever.add(revision);
      return { id: revision.id };
    },

    'GET /drive/v3/files/(\\w+)/revisions/(\\w+)': call =>
      keptForever.has(revisionIn(call))
        ? revisionIn(call).bytes
        : failure(403, 'cannotDownloadRevision'),

    'GET /drive/v3/changes/startPageToken': ({ tree }) => ({
      startPageToken: String(tree.log.length),
    }),

    'GET /drive/v3/changes'(call) {
      const { tree } = call;
      const { entries, nextPageToken } = pageOf(call, tree.log);
      return {
        changes: entries.map(({ item: { id } }) => ({
          fileId: id,
          removed: false,
          file: asked(call, fileWith(tree, id)),
        })),
        nextPageToken,
        newStartPageToken: nextPageToken ? undefined : String(tree.log.length),
      };
    },

    'POST /upload/drive/v3/files'(call) {
      if (call.query.get('uploadType') === 'resumable') {
        return resumable(call, bytes => insert(call, jsonIn(call), bytes));
      }
      const [body, bytes] = partsOf(call);
      return insert(call, jsonIn({ ...call, body }), inOneRequest(bytes));
    },

    'GET /drive/v2/files/(\\w+)': ({ tree, parts }) =>
      inVersion2(tree, fileWith(tree, parts[0])),

    'PUT /upload/drive/v2/files/(\\w+)'(call) {
      const { tree, parts, headers, query, body, checksVersions } = call;
      const current = etagOf(fileWith(tree, parts[0]));
      if (checksVersions && (headers['if-match'] ?? current) !== current) {
        throw failure(412, 'conditionNotMet');
      }
      const rewrite = (bytes: Buffer) =>
        inVersion2(tree, tree.rewrite(fileWith(tree, parts[0]), bytes));
      return query.get('uploadType') === 'resumable'
        ? resumable(call, rewrite)
        : rewrite(inOneRequest(body));
    },
  },
};
