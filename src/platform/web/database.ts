import { pause } from '../../utils/pause';
import type { Database, SqlRow } from '../ports/database';
import type { WorkerReply, WorkerRequest } from './databaseWorker';

const NAME = 'quipu.database';
// A page that is being reloaded holds the lock, and its worker the files, for a moment longer.
const RELOAD_GRACE_MS = 600;
const HELD_FILE_TRIES = 20;
const TAKE_OVER_MS = 20_000;
const RESERVE = 'reserve';
const RESERVE_BYTES = 256 * 1024;

function startWorker() {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), {
    type: 'module',
  });
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let ended: WorkerReply | undefined;

  function end(failure = 'The database is closed') {
    const reply = (ended ??= { failure });
    worker.terminate();
    waiting.splice(0).forEach(settle => settle(reply));
  }

  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
    waiting.shift()?.(data);
  worker.onerror = event =>
    end(event.message || 'The database could not be loaded');

  async function ask(request: WorkerRequest): Promise<SqlRow[][]> {
    const reply =
      ended ??
      (await new Promise<WorkerReply>(settle => {
        worker.postMessage(request);
        waiting.push(settle);
      }));
    if ('rows' in reply) return reply.rows;
    throw Object.assign(new Error(reply.failure), { code: reply.code });
  }

  return { ask, end };
}

/** Opening the database makes a small file. This keeps room for it, so that notes can be read and exported on a full disk. */
async function keepReserve(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const handle = await root.getFileHandle(RESERVE, { create: true });
  if ((await handle.getFile()).size > 0) return;
  await new Blob([new Uint8Array(RESERVE_BYTES)])
    .stream()
    .pipeTo(await handle.createWritable());
}

const spendReserve = async () =>
  (await navigator.storage.getDirectory()).removeEntry(RESERVE).then(
    () => true,
    () => false,
  );

async function openWorker() {
  for (let tries = 1; ; tries++) {
    const worker = startWorker();
    try {
      await worker.ask('open');
      void Promise.allSettled([keepReserve()]);
      return worker;
    } catch (error) {
      worker.end();
      if (
        String(error).includes('QuotaExceededError') &&
        (await spendReserve())
      )
        continue;
      const held = String(error).includes('NoModificationAllowedError');
      if (!held || tries === HELD_FILE_TRIES) throw error;
      await pause(250);
    }
  }
}

/** Gives the function that releases the lock, or null if another tab kept it for that long. */
function takeLock(patienceMs: number): Promise<(() => void) | null> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise<void>(release => resolve(release));
    const wait = () =>
      navigator.locks
        .request(NAME, { signal: AbortSignal.timeout(patienceMs) }, hold)
        .catch(() => resolve(null));
    navigator.locks
      .request(NAME, { ifAvailable: true }, lock => (lock ? hold() : wait()))
      .catch(reject);
  });
}

/** Pages on plain HTTP, and some browsers' private windows, get no file storage. Safari before 26 could keep no media in it, and export nothing. */
async function hasStorage(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return 'createWritable' in FileSystemFileHandle.prototype;
  } catch {
    return false;
  }
}

export const webDatabase: Database = {
  async connect(options) {
    if (!(await hasStorage())) return 'noStorage';
    // Not awaited: Firefox asks the user.
    void navigator.storage.persist();

    const tabs = new BroadcastChannel(NAME);
    if (options.takeOver) tabs.postMessage('wanted');
    const release = await takeLock(
      options.takeOver ? TAKE_OVER_MS : RELOAD_GRACE_MS,
    );
    const letGo = () => {
      tabs.close();
      release?.();
    };
    if (!release) {
      letGo();
      return 'inUse';
    }

    const worker = await openWorker().catch((error: unknown) => {
      letGo();
      throw error;
    });
    tabs.onmessage = () => options.onWanted();
    return {
      execute: worker.ask,
      async close() {
        try {
          await worker.ask('close');
        } finally {
          worker.end();
          letGo();
        }
      },
    };
  },
};
