import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { formatOf, mediaTypeOf } from '../../../src/notes/formats';
import type { RemoteSettings } from '../../settings/remotes';
import { RemoteError, type Content } from '../connector';
import { checkedChunks, partsOf } from '../content';
import {
  driveClient,
  parsed,
  type Diagnosis,
  type DriveAccess,
  type DriveRequest,
} from './http';

const ONE_REQUEST = 5_000_000;
const PART = 32 * 256 * 1024;

export const FOLDER_TYPE = 'application/vnd.google-apps.folder';

const NOTE_TYPES = {
  markdown: 'text/markdown',
  rich: 'application/json',
  plain: 'text/plain',
};

const resource = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  parents: z.array(z.string()).optional(),
  trashed: z.boolean(),
  headRevisionId: z.string().optional(),
  sha256Checksum: z.string().optional(),
  size: z.coerce.number().default(0),
  modifiedTime: z.string().optional(),
});
export type GoogleFile = z.infer<typeof resource>;

const fields = Object.keys(resource.shape).join();
const paged = z.object({ nextPageToken: z.string().optional() });
const filePage = paged.extend({
  files: z.array(resource),
  incompleteSearch: z.literal(false).optional(),
});
const revisionPage = paged.extend({
  revisions: z.array(z.object({ id: z.string() })),
});
const changePage = paged.extend({
  newStartPageToken: z.string().optional(),
  changes: z.array(
    z.object({ fileId: z.string().optional(), file: resource.optional() }),
  ),
});
const inVersion2 = z.object({ etag: z.string(), headRevisionId: z.string() });

const diagnose: Diagnosis = (status, body) => {
  if (status === 409) return 'exists';
  if (status !== 403) return;
  if (/"reason":\s*"storageQuotaExceeded"/.test(body)) return 'full';
  if (/"reason":\s*"(userRate|rate|daily)LimitExceeded"/.test(body))
    return 'throttled';
};

function typeOf(name: string) {
  const format = formatOf(name);
  return format
    ? NOTE_TYPES[format]
    : (mediaTypeOf(name) ?? 'application/octet-stream');
}

const quoted = (value: string) => `'${value.replace(/['\\]/g, '\\$&')}'`;

function multipart(description: object, type: string, content: Content) {
  const boundary = randomUUID();
  const opening = (partType: string) =>
    `--${boundary}\r\nContent-Type: ${partType}\r\n\r\n`;
  const head = Buffer.from(
    `${opening('application/json; charset=UTF-8')}${JSON.stringify(description)}\r\n${opening(type)}`,
  );
  const tail = Buffer.from(`\r\n--${boundary}--`);
  return {
    headers: { 'content-type': `multipart/related; boundary=${boundary}` },
    body: {
      size: head.length + content.size + tail.length,
      async *chunks() {
        yield head;
        yield* checkedChunks(content);
        yield tail;
      },
    },
  };
}

export function googleApi(access: DriveAccess, settings: RemoteSettings) {
  const { ask, send } = driveClient(
    access,
    diagnose,
    settings.REMOTE_TIMEOUT_SECONDS,
  );
  const base = settings.GOOGLE_DRIVE_API_URL;
  const files = `${base}/drive/v3/files`;
  let spareIds: string[] = [];

  async function allPages<Page extends z.infer<typeof paged>>(
    shape: z.ZodType<Page>,
    url: string,
    query: DriveRequest['query'],
  ) {
    const pages: Page[] = [];
    let pageToken = query?.pageToken;
    do {
      const page = await ask(shape, {
        url,
        query: { ...query, pageToken, pageSize: '1000' },
      });
      pages.push(page);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return pages;
  }

  async function inParts<Shape>(
    shape: z.ZodType<Shape>,
    opening: DriveRequest,
    type: string,
    content: Content,
  ) {
    const opened = await send({
      ...opening,
      query: { ...opening.query, uploadType: 'resumable' },
      headers: {
        ...opening.headers,
        'x-upload-content-type': type,
        'x-upload-content-length': String(content.size),
      },
    });
    const url = opened.resume().headers.location;
    for await (const { bytes, range } of url ? partsOf(content, PART) : []) {
      const headers = { 'content-range': range, 'content-type': type };
      const reply = await send({
        method: 'PUT',
        url: url!,
        headers,
        body: bytes,
      });
      if (reply.statusCode !== 308) return parsed(shape, text(reply));
      reply.resume();
    }
    throw new RemoteError('unreachable');
  }

  return {
    get: (id: string) =>
      ask(resource, { url: `${files}/${id}`, query: { fields } }),

    /** Oldest first, so that of two with one name the same one is always chosen. */
    async search(parent: string, name?: string) {
      const named = name === undefined ? '' : ` and name = ${quoted(name)}`;
      const pages = await allPages(filePage, files, {
        q: `${quoted(parent)} in parents and trashed = false${named}`,
        orderBy: 'createdTime',
        fields: `nextPageToken,incompleteSearch,files(${fields})`,
      });
      return pages.flatMap(page => page.files);
    },

    async startOfChanges() {
      const url = `${base}/drive/v3/changes/startPageToken`;
      return (await ask(z.object({ startPageToken: z.string() }), { url }))
        .startPageToken;
    },

    async changes(pageToken: string) {
      const pages = await allPages(changePage, `${base}/drive/v3/changes`, {
        pageToken,
        fields: `nextPageToken,newStartPageToken,changes(fileId,file(${fields}))`,
      });
      return {
        changes: pages.flatMap(page => page.changes),
        next: pages.at(-1)?.newStartPageToken ?? null,
      };
    },

    /** Oldest first. */
    async revisions(id: string) {
      const query = { fields: 'nextPageToken,revisions(id)' };
      const pages = await allPages(
        revisionPage,
        `${files}/${id}/revisions`,
        query,
      );
      return pages.flatMap(page => page.revisions.map(revision => revision.id));
    },

    download: (id: string) =>
      send({ url: `${files}/${id}`, query: { alt: 'media' } }),

    /** Google serves an earlier revision only once it is marked to be kept. */
    async downloadRevision(id: string, revision: string) {
      const url = `${files}/${id}/revisions/${revision}`;
      await ask(z.unknown(), {
        method: 'PATCH',
        url,
        json: { keepForever: true },
      });
      return send({ url, query: { alt: 'media' } });
    },

    async newId() {
      if (spareIds.length === 0) {
        const made = z.object({ ids: z.array(z.string()).min(1) });
        const query = { count: '100' };
        spareIds = (await ask(made, { url: `${files}/generateIds`, query }))
          .ids;
      }
      return spareIds.pop()!;
    },

    /** Fails with `exists` if the id is in use. Without content, it makes a folder. */
    insert(
      description: { id: string; name: string; parents: string[] },
      content?: Content,
    ) {
      const post = {
        method: 'POST',
        url: `${base}/upload/drive/v3/files`,
        query: { fields },
      };
      if (!content) {
        return ask(resource, {
          ...post,
          url: files,
          json: { ...description, mimeType: FOLDER_TYPE },
        });
      }
      const type = typeOf(description.name);
      return content.size > ONE_REQUEST
        ? inParts(resource, { ...post, json: description }, type, content)
        : ask(resource, {
            ...post,
            ...multipart(description, type, content),
            query: { fields, uploadType: 'multipart' },
          });
    },

    /** Through version 2, since version 3 has no etag. Gives the new revision. */
    async overwrite(
      id: string,
      name: string,
      revision: string,
      content: Content,
    ) {
      const query = { fields: 'etag,headRevisionId' };
      const now = await ask(inVersion2, {
        url: `${base}/drive/v2/files/${id}`,
        query,
      });
      if (now.headRevisionId !== revision) throw new RemoteError('changed');
      const type = typeOf(name);
      const headers = { 'if-match': now.etag };
      const put = {
        method: 'PUT',
        url: `${base}/upload/drive/v2/files/${id}`,
        query,
        headers,
      };
      const written = await (content.size > ONE_REQUEST
        ? inParts(inVersion2, { ...put, json: {} }, type, content)
        : ask(inVersion2, {
            ...put,
            query: { ...query, uploadType: 'media' },
            headers: { ...headers, 'content-type': type },
            body: { size: content.size, chunks: () => checkedChunks(content) },
          }));
      return written.headRevisionId;
    },

    patch: (id: string, json: object, query?: DriveRequest['query']) =>
      ask(resource, {
        method: 'PATCH',
        url: `${files}/${id}`,
        query: { fields, ...query },
        json,
      }),
  };
}
