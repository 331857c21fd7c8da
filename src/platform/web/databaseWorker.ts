import startSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlRow, Statement } from '../ports/database';
import { statementRunner } from './wasmStatements';

export type WorkerRequest = 'open' | 'close' | readonly Statement[];

/** One for each request, in order. */
export type WorkerReply =
  { rows: SqlRow[][] } | { failure: string; code?: number };

const starting = startSqlite();

async function open() {
  const sqlite = await starting;
  const pool = await sqlite.installOpfsSAHPoolVfs({
    directory: 'database',
    // By default, a start that fails deletes the database.
    preserveOnInitFailure: true,
  });
  const db = new pool.OpfsSAHPoolDb('/quipu.sqlite');
  // Without shared memory, a write-ahead log needs the exclusive lock first.
  db.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = 16777216; PRAGMA cache_size = -65536`);
  return { db, capi: sqlite.capi, run: statementRunner(sqlite, db) };
}

let opened: Awaited<ReturnType<typeof open>>;

async function answer(request: WorkerRequest): Promise<WorkerReply> {
  try {
    if (request === 'open') opened = await open();
    else if (request === 'close') opened.db.close();
    else return { rows: opened.run(request) };
    return { rows: [] };
  } catch (error) {
    const { code } = error as { code?: number };
    // The pool reports the browser's refusal of more space as a plain I/O error.
    const full = opened && code === opened.capi.SQLITE_IOERR;
    return {
      failure: String(error),
      code: full ? opened.capi.SQLITE_FULL : code,
    };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) =>
  self.postMessage(await answer(data));
