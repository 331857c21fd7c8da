import {
  accountsMigration,
  type AccountTables,
} from './migrations/001-accounts';
import {
  entitlementsMigration,
  type EntitlementTables,
} from './migrations/002-entitlements';
import {
  connectionsMigration,
  type ConnectionTables,
} from './migrations/003-connections';
import {
  workspacesMigration,
  type WorkspaceTables,
} from './migrations/004-workspaces';

/** Run in the order of their names. A released one never changes. */
export const migrations: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-entitlements': entitlementsMigration,
  '003-connections': connectionsMigration,
  '004-workspaces': workspacesMigration,
};

export type Tables = AccountTables &
  EntitlementTables &
  ConnectionTables &
  WorkspaceTables;
