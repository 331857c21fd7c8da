import { z } from 'zod';
import { endpoint } from './endpoint';
import { remoteWorkspace } from './workspaces';

// An item is a note or an attachment. One feed and one kind of write serve both.

export const BATCH_ITEMS = 500;
/** The most folders or etags in one list. */
export const BATCH_NAMES = 20_000;
/** A batch or a page ends with the note that takes it past this. */
export const BATCH_BYTES = 1024 * 1024;

const itemState = z.object({
  kind: z.enum(['note', 'attachment']),
  path: z.string(),
  /** A note's whole file, or the SHA-256 of an attachment's bytes in hex. */
  content: z.string(),
  /** Of an attachment, so that one for which there is no room is not uploaded in vain. */
  bytes: z.number().nullish(),
  /** So that notes of one name are numbered alike on every device. */
  title: z.string().nullable(),
  trashed: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type ItemState = z.infer<typeof itemState>;

const item = itemState.extend({
  id: z.string(),
  etag: z.string(),
  /** Null in a tombstone. */
  content: z.string().nullable(),
  bytes: z.number(),
});
export type Item = z.infer<typeof item>;

const uuid = z.uuid().toLowerCase();

const itemWrite = z.object({
  id: uuid,
  /** A write that is sent again with the same one gets its first result. It becomes the item's etag. */
  mutationId: uuid,
  /** Null creates the item. */
  ifMatch: z.string().nullable(),
  /** Null deletes it for good. */
  state: itemState.nullable(),
});
export type ItemWrite = z.infer<typeof itemWrite>;

/** The outcomes that a single write gives as a failed reply of the same name. */
export const WRITE_PROBLEMS = [
  'stale',
  'tooLarge',
  'noRoom',
  'notSetUp',
] as const;
/** `stale`: read the feed, and write again. `missingBytes`: upload the attachment first. With the others it is skipped. */
const outcome = z.enum(['saved', 'missingBytes', 'refused', ...WRITE_PROBLEMS]);
export type Outcome = z.infer<typeof outcome>;

const params = z.object({ id: uuid });
const since = z.string().max(100).optional();
const cursor = z.string();

// A note of the greatest size, in which JSON escapes every character, fits in a request.
const bulky = { bodyLimit: 72 * 1024 * 1024, timeoutMs: 120_000 };

export const readFeed = endpoint({
  method: 'GET',
  path: '/workspaces/:id/notes',
  summary: 'The notes and attachments that changed after a cursor, in order',
  access: 'account',
  params,
  query: z.object({ since }),
  reply: z.object({
    notes: z.array(item),
    attachments: z.array(item),
    cursor,
    /** How many are on later pages. */
    remaining: z.number(),
    foldersVersion: z.string(),
    workspace: remoteWorkspace,
  }),
  timeoutMs: bulky.timeoutMs,
});

export const writeItems = endpoint({
  method: 'POST',
  path: '/workspaces/:id/notes',
  summary: 'Write many notes and attachments, each on its own precondition',
  access: 'account',
  params,
  query: z.object({ since }),
  body: z.object({ writes: z.array(itemWrite).max(BATCH_ITEMS) }),
  reply: z.object({ outcomes: z.array(outcome), cursor }),
  ...bulky,
});

const oneNote = {
  path: '/notes/:id',
  access: 'account',
  params,
  query: z.object({
    /** Needed only to create a note, or where two workspaces have it. */
    workspaceId: uuid.optional(),
    since,
  }),
  headers: z.looseObject({
    'if-match': z.string().optional(),
    'if-none-match': z.literal('*').optional(),
    /** The mutation id. */
    'idempotency-key': uuid.optional(),
  }),
  reply: z.object({ etag: z.string(), cursor }),
} as const;

export const putNote = endpoint({
  method: 'PUT',
  summary: 'Write a note, with If-Match or, to create it, If-None-Match: *',
  body: itemState.omit({ kind: true, bytes: true }),
  ...oneNote,
  ...bulky,
});

export const eraseNote = endpoint({
  method: 'DELETE',
  summary: 'Delete a note for good, with If-Match. A tombstone stays',
  ...oneNote,
});

export const findLostWrites = endpoint({
  method: 'POST',
  path: '/workspaces/:id/lost-writes',
  summary:
    'After a void cursor: which of these etags the restored database lacks',
  access: 'account',
  params,
  body: z.object({ etags: z.array(uuid).max(BATCH_NAMES) }),
  reply: z.object({ lost: z.array(z.string()) }),
});

const paths = z.array(z.string()).max(BATCH_NAMES);

export const changeFolders = endpoint({
  method: 'PATCH',
  path: '/workspaces/:id/folders',
  summary: 'Add folders, remove empty ones, and list them all',
  access: 'account',
  params,
  body: z.object({ add: paths, remove: paths }),
  reply: z.object({ folders: z.array(z.string()), version: z.string() }),
  bodyLimit: 8 * 1024 * 1024,
});

export const sha256 = z.string().regex(/^[\da-f]{64}$/);

/**
 * An attachment's bytes are posted here with `?sha256=`, and read from `/:sha256` below it. One that came with an
 * import or from the remote belongs to no note.
 */
export const attachmentsPath = (of: 'notes' | 'workspaces', id: string) =>
  `/${of}/${id}/attachments`;
