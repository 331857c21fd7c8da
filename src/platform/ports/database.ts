export type SqlValue = string | number | null | Uint8Array;

export type SqlRow = Record<string, SqlValue>;

/** One SQL statement and the values of its `?` or `?1` parameters. */
export type Statement = readonly [sql: string, params?: readonly SqlValue[]];

export interface Connection {
  /**
   * Runs the statements in order, in one trip to the database's thread, and gives the rows of each. The first failure
   * stops the rest, and rejects with an error whose `code` is SQLite's result code.
   */
  execute(statements: readonly Statement[]): Promise<SqlRow[][]>;
  close(): Promise<void>;
}

export interface ConnectOptions {
  /** Asks the tab that holds the database to let go of it, and waits until it has. */
  takeOver: boolean;
  /** Another tab wants the database: finish writing, then close the connection. */
  onWanted(): void;
}

export interface Database {
  /** `inUse`: another tab holds the database. `noStorage`: there is nowhere to keep it. */
  connect(options: ConnectOptions): Promise<Connection | 'inUse' | 'noStorage'>;
}
