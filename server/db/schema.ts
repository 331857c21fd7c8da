import {
  accountsMigration,
  type AccountTables,
} from './migrations/001-accounts';
import {
  entitlementsMigration,
  type EntitlementTables,
} from './migrations/002-entitlements';

/** Run in the order of their names. A released one never changes. */
export const migrations: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-entitlements': entitlementsMigration,
};

export type Tables = AccountTables & EntitlementTables;
