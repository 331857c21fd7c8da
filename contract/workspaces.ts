import { z } from 'zod';
import { provider, remoteFolder } from './connections';
import { done, endpoint } from './endpoint';

/** Why the server cannot work with a workspace's drive or share. Each has a sentence at `sync.trouble` in src/locales. */
export const remoteTrouble = z.enum([
  'unreachable',
  'reconnect',
  'full',
  'folderGone',
  'noRights',
  'noRoom',
  'failed',
]);
export type RemoteTrouble = z.infer<typeof remoteTrouble>;

/** A file that is left as it is, while the others sync. */
export const skippedFile = z.object({
  path: z.string(),
  why: z.enum([
    'notUtf8',
    'tooLarge',
    'refused',
    'noRoom',
    'noStorage',
    'notSetUp',
  ]),
});
export type SkippedFile = z.infer<typeof skippedFile>;
/** How many of them are named. */
export const MOST_SKIPPED = 100;

export const remoteWorkspace = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Null once its drive or share has been disconnected. */
  connectionId: z.uuid().nullable(),
  location: z.object({
    kind: z.enum(['cloud_drive', 'smb']),
    provider: provider.nullable(),
    remotePath: z.string(),
    smbHost: z.string().nullable(),
    smbShare: z.string().nullable(),
  }),
  trouble: remoteTrouble.nullable(),
  /** The server is working with the remote, or is about to. */
  busy: z.boolean(),
  /** Changes that the server has, and the remote does not yet. */
  waiting: z.number(),
  /** So many files have gone from the remote at once that the user must say what to do. */
  vanished: z
    .object({ id: z.string(), count: z.number(), sample: z.array(z.string()) })
    .nullable(),
  skipped: z.array(skippedFile),
});
export type RemoteWorkspace = z.infer<typeof remoteWorkspace>;

export const remotePlace = z.object({
  connectionId: z.uuid(),
  folder: remoteFolder,
});
export type RemotePlace = z.infer<typeof remotePlace>;

/** In UTF-16 units, of which a name's 60 characters may take two each. */
const name = z.string().regex(/^\P{Cc}{1,120}$/u);
const params = z.object({ id: z.uuid() });

export const listRemoteWorkspaces = endpoint({
  method: 'GET',
  path: '/workspaces',
  summary: "The account's workspaces",
  access: 'account',
  reply: z.object({ workspaces: z.array(remoteWorkspace) }),
});

export const placeWorkspace = endpoint({
  method: 'POST',
  path: '/workspaces',
  summary:
    'Make a workspace of a folder, or move one there. A folder that the account syncs already gives that workspace',
  access: 'account',
  body: remotePlace.extend({ name, moves: z.uuid().optional() }),
  reply: remoteWorkspace,
  timeoutMs: 90_000,
});

export const renameRemoteWorkspace = endpoint({
  method: 'PATCH',
  path: '/workspaces/:id',
  summary: 'Rename a workspace. Its folder keeps its name',
  access: 'account',
  params,
  body: z.object({ name }),
  reply: done,
});

export const removeRemoteWorkspace = endpoint({
  method: 'DELETE',
  path: '/workspaces/:id',
  summary: "Delete the server's copy. Files on the drive or share stay",
  access: 'account',
  params,
  reply: done,
});

export const lookAtRemote = endpoint({
  method: 'POST',
  path: '/workspaces/:id/sync',
  summary: 'Have the server compare its copy with the drive or share now',
  access: 'account',
  params,
  reply: done,
});

export const settleVanished = endpoint({
  method: 'POST',
  path: '/workspaces/:id/vanished',
  summary:
    'Move the notes whose files have gone to the Trash, or put the files back',
  access: 'account',
  params,
  body: z.object({
    id: z.hex().max(64),
    answer: z.enum(['delete', 'keep']),
  }),
  reply: done,
});
