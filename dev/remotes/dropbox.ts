import { createHash } from 'node:crypto';
import { headerJson } from '../../server/connectors/drives/dropboxApi';
import { fileNameOf, folderOf } from '../../src/notes/paths';
import { Answer, jsonIn, type DriveCall, type Face } from './face';
import { headOf, type Item, type Tree } from './tree';

const BLOCK = 4 * 1024 * 1024;
const DISALLOWED = /^(desktop\.ini|thumbs\.db|\.ds_store|\.dropbox)$/i;

/** Dropbox's errors are nested unions, and the summary is their tags with a tail that varies. */
const failure = (summary: string, status = 409, headers = {}) =>
  new Answer(
    status,
    {
      error_summary: `${summary}/..`,
      error: summary
        .split('/')
        .reduceRight<object | undefined>(
          (inner, tag) => ({ '.tag': tag, [tag]: inner }),
          undefined,
        ),
    },
    headers,
  );

function contentHash(bytes: Buffer) {
  const whole = createHash('sha256');
  for (let from = 0; from < bytes.length; from += BLOCK) {
    const block = bytes.subarray(from, from + BLOCK);
    whole.update(createHash('sha256').update(block).digest());
  }
  return whole.digest('hex');
}

const placed = (tag: string, path: string) => ({
  '.tag': tag,
  name: fileNameOf(path),
  path_lower: `/${path.toLowerCase()}`,
  // Only the last name's letter case can be relied on.
  path_display: `/${path}`.replace(/.*\//, above => above.toLowerCase()),
});

function metadata(tree: Tree, item: Item) {
  const head = headOf(item);
  return {
    ...placed(head ? 'file' : 'folder', tree.pathOf(item)),
    id: `id:${item.id}`,
    ...(head && {
      rev: head.id,
      size: head.bytes.length,
      content_hash: contentHash(head.bytes),
    }),
  };
}

function lookUp(tree: Tree, path: string, field: string): Item {
  const item = path.startsWith('id:')
    ? tree.find(path.slice(3))
    : tree.at(path.slice(1));
  if (!item || !tree.isLive(item)) throw failure(`${field}/not_found`);
  return item;
}

/** Where a new item goes. The folders on the way are made. */
function placeFor(tree: Tree, given: string, field: string) {
  const path = given.slice(1);
  const name = fileNameOf(path);
  if (given[0] !== '/' || /\\| $/.test(name) || name.length > 255) {
    throw failure(`${field}/malformed_path`);
  }
  if (DISALLOWED.test(name)) throw failure(`${field}/disallowed_name`);
  const holder = tree.at(path);
  if (holder) {
    throw failure(`${field}/conflict/${headOf(holder) ? 'file' : 'folder'}`);
  }
  const folder = tree.makeFolders(folderOf(path));
  if (headOf(folder)) throw failure(`${field}/conflict/file_ancestor`);
  return { parent: folder.id, name };
}

function argumentOf<Argument>({ headers }: DriveCall) {
  const header = String(headers['dropbox-api-arg']);
  if (/[^ -~]/.test(header)) throw new Answer(400);
  return JSON.parse(header) as Argument;
}

interface Cursor {
  path: string;
  recursive?: boolean;
  era: number;
  /** How much of the change log has been told. */
  seen: number;
  /** During the first listing: the last path given. */
  after?: string;
}

function firstListing({ tree, pageSize }: DriveCall, cursor: Cursor) {
  const folder = lookUp(tree, cursor.path, 'path');
  if (headOf(folder)) throw failure('path/not_folder');
  const left = (
    cursor.recursive
      ? [folder, ...tree.below(folder.id)]
      : tree.childrenOf(folder.id)
  )
    .map(item => ({ item, path: tree.pathOf(item) }))
    .filter(({ path }) => path > cursor.after!)
    .sort((a, b) => (a.path < b.path ? -1 : 1));
  const page = left.slice(0, pageSize);
  const more = left.length > page.length;
  return {
    entries: page.map(({ item }) => metadata(tree, item)),
    next: { ...cursor, after: more ? page.at(-1)!.path : undefined },
    more,
  };
}

function laterChanges({ tree, pageSize }: DriveCall, cursor: Cursor) {
  lookUp(tree, cursor.path, 'path');
  const lines = tree.log.slice(cursor.seen, cursor.seen + pageSize);
  const told = (item?: Item) =>
    item && tree.isLive(item)
      ? [item, ...tree.below(item.id)].map(each => metadata(tree, each))
      : [];
  const entries = lines.flatMap(({ item: { id }, formerPath }) => {
    const item = tree.find(id)!;
    const left = formerPath !== null && tree.at(formerPath)?.id !== id;
    return [
      ...(left
        ? [placed('deleted', formerPath), ...told(tree.at(formerPath))]
        : []),
      ...told(item),
    ];
  });
  const seen = cursor.seen + lines.length;
  const inside = `${cursor.path.toLowerCase()}/`;
  return {
    entries: entries.filter(entry => `${entry.path_lower}/`.startsWith(inside)),
    next: { ...cursor, seen },
    more: seen < tree.log.length,
  };
}

function page(call: DriveCall, cursor: Cursor) {
  if (cursor.era !== call.tree.era) throw failure('reset');
  const list = cursor.after === undefined ? laterChanges : firstListing;
  const { entries, next, more } = list(call, cursor);
  const written = Buffer.from(JSON.stringify(next)).toString('base64url');
  return { entries, cursor: written, has_more: more };
}

function upload(call: DriveCall) {
  const { tree, body } = call;
  const { path, mode, strict_conflict, content_hash } = argumentOf<{
    path: string;
    mode: 'add' | { update: string };
    strict_conflict?: boolean;
    content_hash?: string;
  }>(call);
  if (content_hash && content_hash !== contentHash(body)) {
    throw failure('content_hash_mismatch');
  }
  const file = tree.at(path.slice(1));
  if (mode !== 'add' && (file || strict_conflict)) {
    if (!file || headOf(file)?.id !== mode.update) {
      throw failure('path/conflict/file');
    }
    return tree.rewrite(file, body);
  }
  const { parent, name } = placeFor(tree, path, 'path');
  return tree.add(parent, name, body);
}

/** Where a route can give only one kind of item, the tag is left out. */
const untagged = (tree: Tree, item: Item) => ({
  ...metadata(tree, item),
  '.tag': undefined,
});

export const dropboxFace: Face = {
  name: 'Dropbox',
  ignoresCase: true,
  settings: base => ({
    DROPBOX_CLIENT_ID: 'quipu',
    DROPBOX_CLIENT_SECRET: 'stand-in',
    DROPBOX_AUTHORIZE_URL: `${base}/authorize`,
    DROPBOX_TOKEN_URL: `${base}/token`,
    DROPBOX_API_URL: base,
    DROPBOX_CONTENT_URL: `${base}/content`,
  }),
  asksOffline: query => query.get('token_access_type') === 'offline',
  refusals: {
    expired: failure('expired_access_token', 401),
    revoked: failure('invalid_access_token', 401),
    busy: failure('too_many_requests', 429, { 'retry-after': '1' }),
    full: failure('path/insufficient_space'),
    stale: failure('path/conflict/file'),
  },
  routes: {
    'POST /2/auth/token/revoke': ({ revoke }) => (revoke(), null),

    'POST /2/files/list_folder': call =>
      page(call, {
        ...jsonIn<Cursor>(call),
        era: call.tree.era,
        seen: call.tree.log.length,
        after: '',
      }),

    'POST /2/files/list_folder/continue'(call) {
      const { cursor } = jsonIn<{ cursor: string }>(call);
      const written = Buffer.from(cursor, 'base64url').toString();
      return page(call, JSON.parse(written) as Cursor);
    },

    'POST /2/files/get_metadata'(call) {
      const { path } = jsonIn<{ path: string }>(call);
      if (!path) throw new Answer(400);
      return metadata(call.tree, lookUp(call.tree, path, 'path'));
    },

    'POST /content/2/files/download'(call) {
      const { path } = argumentOf<{ path: string }>(call);
      const file = lookUp(call.tree, path, 'path');
      if (!headOf(file)) throw failure('path/not_file');
      return new Answer(200, headOf(file)!.bytes, {
        'dropbox-api-result': headerJson(untagged(call.tree, file)),
      });
    },

    'POST /content/2/files/upload': call => untagged(call.tree, upload(call)),

    'POST /2/files/create_folder_v2'(call) {
      const { tree } = call;
      const { path } = jsonIn<{ path: string }>(call);
      const { parent, name } = placeFor(tree, path, 'path');
      return { metadata: untagged(tree, tree.add(parent, name)) };
    },

    'POST /2/files/move_v2'(call) {
      const { tree } = call;
      const { from_path, to_path } = jsonIn<Record<string, string>>(call);
      const item = lookUp(tree, from_path, 'from_lookup');
      const moved = tree.change(item, placeFor(tree, to_path, 'to'));
      return { metadata: metadata(tree, moved) };
    },

    'POST /2/files/delete_v2'(call) {
      const { tree } = call;
      const { path, parent_rev } = jsonIn<Record<string, string>>(call);
      const item = lookUp(tree, path, 'path_lookup');
      if (parent_rev && headOf(item)?.id !== parent_rev) {
        throw failure('path_write/conflict/file');
      }
      return { metadata: metadata(tree, tree.change(item, { trashed: true })) };
    },
  },
};
