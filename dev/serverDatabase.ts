import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** The local PostgreSQL as psql finds it. The driver reads the other `PG*` variables itself, but knows no socket. */
function localAddress(): string {
  const { PGHOST, PGPORT = '5432', PGUSER } = process.env;
  const socket = SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const query = new URLSearchParams({
    host: PGHOST ?? socket ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///postgres?${query.toString()}`;
}

const givenAddress = () => process.env.DATABASE_URL || localAddress();

/** The address of another database of the same PostgreSQL. */
export const addressOfDatabase = (name: string) =>
  givenAddress().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs a statement that concerns no one database. A failure says in one line what to do about it. */
export async function administer(statement: string, values?: string[]) {
  const client = new Client({
    connectionString: givenAddress(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL cannot be used (${message || code}). Set DATABASE_URL, or start the local one and make a role: sudo -u postgres createuser --createdb "$USER"`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (!rowCount) {
    await administer(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return addressOfDatabase(name);
}
