import type { ProStatus } from '../../../contract/billing';

export const entitlementsMigration = `
  CREATE TABLE entitlements (
    source text NOT NULL,
    key text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    state text NOT NULL,
    expires_at timestamptz,
    asked_at timestamptz NOT NULL,
    ask_again_at timestamptz,
    PRIMARY KEY (source, key)
  );
  CREATE INDEX ON entitlements (account_id);
`;

/**
 * The three terms give Pro until the expiry. `waiting` (unpaid, on hold or paused) may turn into one of them,
 * `ended` has expired or was refunded, and `replaced` has given way to a newer purchase for good.
 */
export type EntitlementState =
  NonNullable<ProStatus['term']> | 'waiting' | 'ended' | 'replaced';

export interface EntitlementTables {
  entitlements: {
    source: NonNullable<ProStatus['source']>;
    /** The store's name for the subscription, or the account's id for an operator's grant. */
    key: string;
    account_id: string;
    state: EntitlementState;
    expires_at: Date | null;
    asked_at: Date;
    ask_again_at: Date | null;
  };
}
