import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Database } from '../ports/database';
import { statementRunner } from '../web/wasmStatements';

/** A database in memory, for the command-line tools. One with a file name can be opened again on the same `sqlite`. */
export const nodeDatabase = (
  sqlite: Sqlite3Static,
  name = ':memory:',
): Database => ({
  connect() {
    const db = new sqlite.oo1.DB(name);
    const run = statementRunner(sqlite, db);
    return Promise.resolve({
      execute: statements => new Promise(resolve => resolve(run(statements))),
      close: () => Promise.resolve(db.close()),
    });
  },
});
