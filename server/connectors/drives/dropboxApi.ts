import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { RemoteSettings } from '../../settings/remotes';
import type { Content, RemoteErrorKind } from '../connector';
import { checkedChunks, checkedDownload, type Hasher } from '../content';
import { driveClient, parsed, type Diagnosis, type DriveAccess } from './http';

const HASH_BLOCK = 4 * 1024 * 1024;

const named = z.object({ name: z.string(), path_lower: z.string() });
const fileEntry = named.extend({
  id: z.string(),
  rev: z.string(),
  size: z.number(),
  content_hash: z.string().optional(),
  client_modified: z.string().optional(),
  is_downloadable: z.boolean().optional(),
});
const entry = z.discriminatedUnion('.tag', [
  fileEntry.extend({ '.tag': z.literal('file') }),
  named.extend({ '.tag': z.enum(['folder', 'deleted']) }),
]);
const page = z.object({
  entries: z.array(entry),
  cursor: z.string(),
  has_more: z.boolean(),
});

export type DropboxFile = z.infer<typeof fileEntry>;
export type DropboxEntry = z.infer<typeof entry>;

const meanings: [RegExp, RemoteErrorKind][] = [
  [/too_many_(write_operations|requests)/, 'throttled'],
  [/insufficient_(space|quota)/, 'full'],
  [/\/not_(found|file|folder)/, 'notFound'],
  [/\/conflict\/file_ancestor/, 'refused'],
  [/\/conflict/, 'exists'],
  [/^reset/, 'changed'],
  [/^(internal_error|$)/, 'unreachable'],
];

const diagnose: Diagnosis = (status, body) => {
  if (status !== 409) return;
  const summary = /"error_summary":\s*"([^"]*)/.exec(body)?.[1] ?? '';
  return meanings.find(([pattern]) => pattern.test(summary))?.[1];
};

/** JSON as it may stand in a header. */
export const headerJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\x7f-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Dropbox's `content_hash`: the SHA-256 of the SHA-256 of each block. */
function contentHasher(): Hasher {
  const whole = createHash('sha256');
  let block = createHash('sha256');
  let filled = 0;
  function endBlock() {
    whole.update(block.digest());
    block = createHash('sha256');
    filled = 0;
  }
  return {
    update(chunk) {
      for (let from = 0; from < chunk.length;) {
        const piece = chunk.subarray(from, from + HASH_BLOCK - filled);
        block.update(piece);
        from += piece.length;
        if ((filled += piece.length) === HASH_BLOCK) endBlock();
      }
    },
    digest(encoding) {
      if (filled > 0) endBlock();
      return whole.digest(encoding);
    },
  };
}

const lanes = new Map<string, Promise<unknown>>();

/** Dropbox wants one write and one listing at a time from a user, whose workspaces may be syncing side by side. */
function inLane<Result>(lane: string, work: () => Promise<Result>) {
  const result = (lanes.get(lane) ?? Promise.resolve()).then(work, work);
  const leave = () => lanes.get(lane) === result && lanes.delete(lane);
  lanes.set(lane, result);
  result.then(leave, leave);
  return result;
}

export function dropboxApi(access: DriveAccess, settings: RemoteSettings) {
  const { ask, send } = driveClient(
    access,
    diagnose,
    settings.REMOTE_TIMEOUT_SECONDS,
  );

  const call = <Shape>(shape: z.ZodType<Shape>, route: string, json: object) =>
    ask(shape, {
      method: 'POST',
      url: `${settings.DROPBOX_API_URL}/2/files/${route}`,
      json,
    });
  const transfer = (route: string, argument: object) => ({
    method: 'POST',
    url: `${settings.DROPBOX_CONTENT_URL}/2/files/${route}`,
    headers: { 'dropbox-api-arg': headerJson(argument) },
  });
  const write = <Result>(work: () => Promise<Result>) =>
    inLane(`write ${access.id}`, work);

  const pages = (route: string, json: object) =>
    inLane(`list ${access.id}`, async () => {
      let last = await call(page, route, json);
      const { entries } = last;
      while (last.has_more) {
        last = await call(page, 'list_folder/continue', {
          cursor: last.cursor,
        });
        entries.push(...last.entries);
      }
      return { entries, cursor: last.cursor };
    });

  return {
    list: (path: string, recursive: boolean) =>
      pages('list_folder', { path, recursive, limit: 2000 }),
    /** Fails with `changed` for a void cursor. */
    changes: (cursor: string) => pages('list_folder/continue', { cursor }),
    metadata: (path: string) => call(entry, 'get_metadata', { path }),

    async download(path: string) {
      const reply = await send(transfer('download', { path }));
      const told = String(reply.headers['dropbox-api-result']);
      const { content_hash: hash } = await parsed(fileEntry, told);
      return checkedDownload(
        reply,
        hash ? { hash, hasher: contentHasher() } : undefined,
      );
    },

    /** Fails with `exists` unless the path holds just that revision or, without one, nothing. */
    upload: (path: string, content: Content, rev?: string) =>
      write(() =>
        ask(fileEntry, {
          ...transfer('upload', {
            path,
            mode: rev ? { '.tag': 'update', update: rev } : 'add',
            autorename: false,
            strict_conflict: true,
            mute: true,
          }),
          body: { size: content.size, chunks: () => checkedChunks(content) },
        }),
      ),

    /** Gives null for a folder. */
    async move(from_path: string, to_path: string) {
      const moved = z.object({ metadata: entry });
      const json = { from_path, to_path, autorename: false };
      const { metadata } = await write(() => call(moved, 'move_v2', json));
      return metadata['.tag'] === 'file' ? metadata : null;
    },
    remove: (path: string, parent_rev?: string) =>
      write(() => call(z.unknown(), 'delete_v2', { path, parent_rev })),
    makeFolder: (path: string) =>
      write(() =>
        call(z.unknown(), 'create_folder_v2', { path, autorename: false }),
      ),
  };
}
