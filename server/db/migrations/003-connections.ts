import type { Generated } from 'kysely';
import type { Provider, RemoteConnection } from '../../../contract/connections';

export const connectionsMigration = `
  CREATE TABLE connections (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind text NOT NULL,
    subject text NOT NULL,
    label text,
    smb_host text,
    smb_share text,
    secret bytea NOT NULL,
    lapsed boolean NOT NULL DEFAULT false,
    paused_until timestamptz,
    added_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON connections (account_id);

  CREATE TABLE consents (
    state_hash bytea PRIMARY KEY,
    session_hash bytea NOT NULL REFERENCES sessions ON DELETE CASCADE,
    provider text NOT NULL,
    verifier bytea NOT NULL,
    reconnects uuid REFERENCES connections ON DELETE CASCADE,
    site text,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON consents (session_hash);

  CREATE TABLE swaps (
    id uuid PRIMARY KEY,
    connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
    folder text NOT NULL,
    path text NOT NULL,
    replaces text
  );
  CREATE INDEX ON swaps (connection_id);
`;

export interface ConnectionTables {
  connections: {
    id: Generated<string>;
    account_id: string;
    kind: RemoteConnection['kind'];
    /** Equal for the same account on a drive, or the same user on the same share. */
    subject: string;
    label: string | null;
    smb_host: string | null;
    smb_share: string | null;
    /** The sealed tokens or password. */
    secret: Buffer;
    lapsed: Generated<boolean>;
    /** A drive has asked for no calls until then. */
    paused_until: Date | null;
    added_at: Generated<Date>;
  };
  consents: {
    state_hash: Buffer;
    session_hash: Buffer;
    provider: Provider;
    verifier: Buffer;
    reconnects: string | null;
    site: string | null;
    expires_at: Date;
  };
  /** Changes on a remote that take several steps, from before the first step until after the last. */
  swaps: {
    id: string;
    connection_id: string;
    folder: string;
    path: string;
    replaces: string | null;
  };
}
