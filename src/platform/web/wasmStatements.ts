import type {
  Database as WasmDatabase,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue, Statement } from '../ports/database';

type CFunction =
  | 'step'
  | 'reset'
  | 'clear_bindings'
  | `bind_${'int' | 'double' | 'text'}`
  | `column_${'type' | 'double' | 'blob' | 'bytes'}`;

type Prepared = PreparedStatement & { names?: string[] };

const KEPT_STATEMENTS = 200;

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/**
 * Runs statements on SQLite's WASM build, in the browser's worker and in Node. Values go through the C
 * interface, because the object interface drops the byte-order mark that a note may begin with.
 */
export function statementRunner(sqlite: Sqlite3Static, db: WasmDatabase) {
  const { capi, wasm } = sqlite;
  const c = wasm.exports as Record<
    `sqlite3_${CFunction}`,
    (...values: number[]) => number
  >;
  const kept = new Map<string, Prepared>();
  // Otherwise SQLite compiles most statements again at each run, in case the bound values allow a better plan.
  capi.sqlite3_db_config(db, capi.SQLITE_DBCONFIG_ENABLE_QPSG, 1, 0);

  function prepared(sql: string): Prepared {
    const statement = kept.get(sql) ?? db.prepare(sql);
    kept.delete(sql);
    kept.set(sql, statement);
    if (kept.size > KEPT_STATEMENTS) {
      const [[oldestSql, oldest]] = kept;
      kept.delete(oldestSql);
      oldest.finalize();
    }
    return statement;
  }

  function bindText(at: number, slot: number, text: string): number {
    const room = text.length * 3 + 1;
    const start = wasm.alloc(room);
    const { written } = encoder.encodeInto(
      text,
      wasm.heap8u().subarray(start, start + room),
    );
    return c.sqlite3_bind_text(
      at,
      slot,
      start,
      written,
      capi.SQLITE_WASM_DEALLOC,
    );
  }

  function bind(
    statement: PreparedStatement,
    at: number,
    slot: number,
    value: SqlValue,
  ) {
    let code = 0;
    if (typeof value === 'string') code = bindText(at, slot, value);
    else if (typeof value === 'number') {
      code =
        (value | 0) === value
          ? c.sqlite3_bind_int(at, slot, value)
          : c.sqlite3_bind_double(at, slot, value);
    } else if (value) statement.bindAsBlob(slot, value);
    if (code) db.checkRc(code);
  }

  function column(at: number, index: number): SqlValue {
    const type = c.sqlite3_column_type(at, index);
    if (type === capi.SQLITE_NULL) return null;
    if (type !== capi.SQLITE_TEXT && type !== capi.SQLITE_BLOB)
      return c.sqlite3_column_double(at, index);
    const start = c.sqlite3_column_blob(at, index);
    const bytes = wasm
      .heap8u()
      .subarray(start, start + c.sqlite3_column_bytes(at, index));
    return type === capi.SQLITE_TEXT ? decoder.decode(bytes) : bytes.slice();
  }

  function run([sql, params = []]: Statement): SqlRow[] {
    const statement = prepared(sql);
    const at = statement.pointer!;
    const rows: SqlRow[] = [];
    try {
      params.forEach((value, index) => bind(statement, at, index + 1, value));
      let code;
      while ((code = c.sqlite3_step(at)) === capi.SQLITE_ROW) {
        const row: SqlRow = {};
        statement.names ??= statement.getColumnNames();
        statement.names.forEach(
          (name, index) => (row[name] = column(at, index)),
        );
        rows.push(row);
      }
      if (code !== capi.SQLITE_DONE) db.checkRc(code);
      return rows;
    } finally {
      c.sqlite3_reset(at);
      c.sqlite3_clear_bindings(at);
    }
  }

  return (statements: readonly Statement[]): SqlRow[][] => {
    try {
      return statements.map(run);
    } catch (error) {
      if (!(error instanceof sqlite.SQLite3Error)) throw error;
      throw Object.assign(error, { code: error.resultCode & 0xff });
    }
  };
}
