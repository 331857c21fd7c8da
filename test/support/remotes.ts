import { createHash, randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { Readable } from 'node:stream';
import type { Provider, RemoteConnection } from '../../contract/connections';
import type { Outsider } from '../../dev/remotes/tree';
import type { Content } from '../../server/connectors/connector';
import type { Swap, SwapJournal } from '../../server/connectors/swaps';
import { freshEmail, type httpClient, type TestServer } from './testServer';

type Send = ReturnType<typeof httpClient>;

export function contentOf(data: string | Buffer): Content {
  const bytes = Buffer.from(data);
  return {
    size: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    open: async () => Readable.from([bytes]),
  };
}

/** What another program can do to the files in a folder of this machine. */
export function outsiderIn(top: string): Outsider {
  const at = (path: string) => join(top, path);
  const makeFolder = (path: string) =>
    void fs.mkdirSync(at(path), { recursive: true });
  const bytes = (path: string) =>
    fs.existsSync(at(path)) ? fs.readFileSync(at(path)) : undefined;
  return {
    bytes,
    makeFolder,
    text: path => bytes(path)?.toString(),
    paths: (folder = '') =>
      (fs.existsSync(at(folder))
        ? fs.readdirSync(at(folder), { recursive: true, withFileTypes: true })
        : []
      )
        .filter(entry => entry.isFile())
        .map(entry => relative(at(folder), join(entry.parentPath, entry.name)))
        .sort(),
    put(path, content) {
      makeFolder(dirname(path));
      fs.writeFileSync(at(path), content);
    },
    move(from, to) {
      makeFolder(dirname(to));
      fs.renameSync(at(from), at(to));
    },
    remove: path => void fs.rmSync(at(path), { recursive: true }),
  };
}

export function memoryJournal(): SwapJournal {
  const swaps = new Map<string, Swap>();
  return {
    async begin(path, replaces) {
      const swap = { id: randomUUID(), path, replaces };
      swaps.set(swap.id, swap);
      return swap;
    },
    end: async ({ id }) => void swaps.delete(id),
    unsettled: async () => [...swaps.values()],
  };
}

/** Presses Allow on a stand-in drive's consent page, and gives the address at which the app then hears of it. */
export async function allowAt(consentUrl: string, user: string) {
  const follow = async (url: string, init?: RequestInit) =>
    (await fetch(url, { ...init, redirect: 'manual' })).headers.get(
      'location',
    )!;
  const body = new URLSearchParams({ user, allow: 'yes' });
  return new URL(
    await follow(await follow(consentUrl, { method: 'POST', body })),
  );
}

/** Connects a stand-in drive as a phone would, and gives the server's last reply. */
export async function consentTo(
  send: Send,
  provider: Provider,
  user: string,
  reconnects?: string,
) {
  const { body } = await send<{ url: string }>('POST /connections/consents', {
    provider,
    reconnects,
  });
  const answer = Object.fromEntries(
    (await allowAt(body.url, user)).searchParams,
  );
  return send<RemoteConnection>('POST /connections/drives', answer);
}

/**
 * Gives a signed-in account a connection to a fresh stand-in drive or share, which has an empty folder named Notes.
 * `files` is another program's view of that remote, with paths from its top.
 */
export async function connectStandIn(
  { remotes }: Pick<TestServer, 'remotes'>,
  { send }: { send: Send },
  kind: RemoteConnection['kind'] = 'drive_b',
) {
  const user = freshEmail();
  const share = randomUUID();
  const files =
    kind === 'smb'
      ? outsiderIn(join(remotes.sharesFolder, share))
      : remotes.drives[kind].filesOf(user);
  files.makeFolder('Notes');
  const { password } = remotes.shares;
  const { status, body } = await (kind === 'smb'
    ? send<RemoteConnection>('POST /connections/shares', {
        host: 'nas',
        share,
        user,
        password,
      })
    : consentTo(send, kind, user));
  if (status !== 200) throw new Error(`Not connected: ${JSON.stringify(body)}`);
  return {
    place: { connectionId: body.id, folder: 'Notes' },
    user,
    share,
    files,
  };
}
