import { lookup } from 'node:dns/promises';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { shareLogin } from '../../../contract/connections';
import type { RemoteSettings } from '../../settings/remotes';
import { isRemoteError, nullOn, RemoteError } from '../connector';
import { checkedChunks } from '../content';
import { entriesIn, failureIn } from './output';
import { startSession } from './session';
import { isShareName, type Share, type Shares } from './share';

/** A transfer may take as long as it would at this speed. */
const SLOWEST_BYTES_PER_MS = 50;

function quoted(path: string, ending = '') {
  const names = path.split('/');
  if (!names.every(isShareName)) throw new RemoteError('refused');
  return `"${names.join('\\')}${ending}"`;
}

function shareOver(session: Awaited<ReturnType<typeof startSession>>): Share {
  let transfers = 0;

  /** smbclient lives on after its connection has died, so it is ended here. */
  async function ask<Answer>(
    command: string,
    read: (lines: string[]) => Answer,
    bytes = 0,
  ) {
    try {
      return read(await session.run(command, bytes / SLOWEST_BYTES_PER_MS));
    } catch (error) {
      if (isRemoteError(error, 'unreachable')) session.stop();
      throw error;
    }
  }

  /** Apart from `ls`, a command that works prints nothing. */
  const order = (command: string, bytes?: number) =>
    ask(
      command,
      lines => {
        if (lines.length > 0) throw failureIn(lines);
      },
      bytes,
    );

  async function stat(path: string) {
    const [entry] = await ask(`ls ${quoted(path)}`, entriesIn);
    if (!entry) throw new RemoteError('refused');
    return entry;
  }

  async function withLocalFile<Result>(
    work: (name: string, file: string) => Promise<Result>,
  ) {
    const name = `transfer-${++transfers}`;
    const file = join(session.folder, name);
    try {
      return await work(name, file);
    } finally {
      await rm(file, { force: true });
    }
  }

  return {
    stat,

    async list(folder) {
      if (folder) return ask(`ls ${quoted(folder, '\\*')}`, entriesIn);
      // The top of a share has no `.` on some servers, so when it is empty nothing matches.
      return (await ask('ls', entriesIn).catch(nullOn('notFound'))) ?? [];
    },

    get: path =>
      withLocalFile(async (name, file) => {
        const before = await stat(path);
        await order(`get ${quoted(path)} ${name}`, before.size);
        const local = await open(file);
        try {
          // A download that broke off, or filled the disk here, shows only in the size.
          const { size } = await local.stat();
          if (size !== before.size && size !== (await stat(path)).size) {
            throw new RemoteError('unreachable');
          }
          return local.createReadStream();
        } catch (error) {
          await local.close();
          throw error;
        }
      }),

    put: (path, content) =>
      withLocalFile(async (name, file) => {
        await writeFile(file, checkedChunks(content));
        await order(`put ${name} ${quoted(path)}`, content.size);
        const entry = await stat(path);
        if (entry.size !== content.size) throw new RemoteError('full');
        return entry;
      }),

    rename: async (from, to) => order(`rename ${quoted(from)} ${quoted(to)}`),
    remove: async path => order(`del ${quoted(path)}`),
    makeFolder: async path => order(`mkdir ${quoted(path)}`),
    removeFolder: async path => order(`rmdir ${quoted(path)}`),
    close: session.close,
  };
}

/** Shares as Samba's `smbclient` reaches them. */
export const smbclientShares = (settings: RemoteSettings): Shares => ({
  resolve: async name =>
    (await lookup(name, { all: true })).map(({ address }) => address),
  open: async (destination, login) =>
    shareOver(
      await startSession(destination, shareLogin.parse(login), settings),
    ),
});
