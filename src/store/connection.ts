import type {
  Connection,
  SqlRow,
  SqlValue,
  Statement,
} from '../platform/ports/database';
import type { MediaFiles } from '../platform/ports/files';
import { observable } from '../utils/observable';
import { Refusal } from '../utils/refusal';
import type {
  LongChange,
  Reader,
  Store,
  StoreChange,
  Transaction,
} from './types';

type Execute = (statements: readonly Statement[]) => Promise<SqlRow[][]>;

const SQLITE_FULL = 13;
const DISK_FULL = 'store.refused.diskFull';

export const isDiskFull = (error: unknown) =>
  error instanceof Refusal && error.reason === DISK_FULL;

function readerOn(execute: Execute): Reader {
  const all = async <Row>(sql: string, params?: readonly SqlValue[]) =>
    (await execute([[sql, params]]))[0] as Row[];
  return {
    all,
    first: async <Row>(sql: string, params?: readonly SqlValue[]) =>
      (await all<Row>(sql, params))[0] ?? null,
    batch: execute as Reader['batch'],
  };
}

function enrol<Member>(members: Set<Member>, member: Member) {
  members.add(member);
  return () => void members.delete(member);
}

const ignore = () => {};

/** Puts transactions in a queue on one connection. Reads run side by side, between two transactions. */
export function storeOn(connection: Connection, media: MediaFiles): Store {
  const listeners = new Set<(change: StoreChange) => void>();
  const flushes = new Set<() => Promise<void>>();
  const longChange = observable<LongChange | null>(null);
  let lastWrite = Promise.resolve();
  let lastCall = Promise.resolve();
  let closed = false;

  const execute: Execute = async statements => {
    if (closed) throw new Refusal('store.refused.closed');
    try {
      return await connection.execute(statements);
    } catch (error) {
      const full = (error as { code?: unknown }).code === SQLITE_FULL;
      throw full ? new Refusal(DISK_FULL) : error;
    }
  };

  function alone<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(work);
    lastCall = lastWrite = result.then(ignore, ignore);
    return result;
  }

  async function transact<Result>(
    work: (tx: Transaction) => Promise<Result> | Result,
    { durable = true } = {},
  ): Promise<Result> {
    const changes: StoreChange[] = [];
    let queued: Statement[] = [
      [`PRAGMA synchronous = ${durable ? 'FULL' : 'NORMAL'}`],
      ['BEGIN'],
    ];
    let sent: Promise<SqlRow[][]> | undefined;
    let cancelled = false;
    const send: Execute = async statements => {
      if (cancelled) throw new Refusal('store.refused.cancelled');
      if (queued.length + statements.length === 0) return [];
      const writes = queued;
      queued = [];
      sent = execute(writes.concat(statements));
      return (await sent).slice(writes.length);
    };

    let result: Result;
    try {
      result = await work({
        ...readerOn(send),
        run: (sql, params) => void queued.push([sql, params]),
        announce: change => void changes.push(change),
        progress: share =>
          longChange.set({ share, cancel: () => void (cancelled = true) }),
      });
      await send([['COMMIT']]);
    } catch (error) {
      // A write that ran after the rollback would stay.
      await sent?.catch(ignore);
      // After some failures, such as a full disk, SQLite has rolled back by itself.
      await execute([['ROLLBACK']]).catch(ignore);
      throw error;
    } finally {
      longChange.set(null);
    }
    for (const change of changes) {
      // A listener that throws must not make a committed write look failed.
      listeners.forEach(
        listener => void Promise.resolve(change).then(listener),
      );
    }
    return result;
  }

  return {
    ...readerOn(statements => {
      const rows = lastWrite.then(() => execute(statements));
      lastCall = lastCall.then(() => rows).then(ignore, ignore);
      return rows;
    }),
    media,
    longChange,
    draftsAtLaunch: new Map(),
    transaction: (work, options) => alone(() => transact(work, options)),
    subscribe: listener => enrol(listeners, listener),
    onFlush: flush => enrol(flushes, flush),
    async flush() {
      await Promise.all(Array.from(flushes, flush => flush()));
    },
    close: () =>
      alone(async () => {
        if (closed) return;
        closed = true;
        await connection.close();
      }),
  };
}
