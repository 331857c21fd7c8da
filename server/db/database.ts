import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import { migrations, type Tables } from './schema';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** Times come from PostgreSQL, so that servers whose clocks differ still agree. */
export const now = sql<Date>`now()`;
export const inSeconds = (seconds: number) =>
  sql<Date>`now() + make_interval(secs => ${seconds})`;

export function connectDatabase(
  url: string,
  connections: number,
  onLost: (error: Error) => void,
): { db: Db; pool: Pool } {
  const pool = new Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 15_000,
  });
  // Unheard, a connection that breaks would end the process. One that is in use also fails its query, which reports it.
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', () => {}));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}

/** Brings the schema up to date in one transaction. The migrator takes a lock, so servers may start together. */
export async function migrate(db: Db): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, statements]) =>
      [
        name,
        {
          async up(transaction: Db) {
            await sql.raw(statements).execute(transaction);
          },
        },
      ] as const,
  );
  const { error } = await new Migrator({
    db,
    provider: {
      getMigrations: () => Promise.resolve(Object.fromEntries(steps)),
    },
  }).migrateToLatest();
  if (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `The database at DATABASE_URL cannot be used: ${message || code}`,
      { cause: error },
    );
  }
}
