import type { Generated } from 'kysely';

export const accountsMigration = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE
  );

  CREATE TABLE sign_in_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    tries integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_codes (email_hash);

  CREATE TABLE sessions (
    id_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    access_hash bytea NOT NULL UNIQUE,
    access_expires_at timestamptz NOT NULL,
    refresh_hash bytea NOT NULL,
    previous_refresh_hash bytea,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (account_id);

  -- Unlogged, so that counting a request never waits for the disk. If PostgreSQL crashes, the counts start again.
  CREATE UNLOGGED TABLE counters (
    key_hash bytea PRIMARY KEY,
    used integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
`;

export interface AccountTables {
  accounts: { id: Generated<string>; email: string };
  sign_in_codes: {
    email_hash: Buffer;
    code_hash: Buffer;
    tries: Generated<number>;
    expires_at: Date;
  };
  sessions: {
    id_hash: Buffer;
    account_id: string;
    access_hash: Buffer;
    access_expires_at: Date;
    refresh_hash: Buffer;
    previous_refresh_hash: Buffer | null;
    expires_at: Date;
  };
  counters: { key_hash: Buffer; used: number; expires_at: Date };
}
