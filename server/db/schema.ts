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
import { workspacesMigration } from './migrations/004-workspaces';
import { storageMigration, type StorageTables } from './migrations/005-storage';

/** Run in the order of their names. A released one never changes. */
export const migrations: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-entitlements': entitlementsMigration,
  '003-connections': connectionsMigration,
  '004-workspaces': workspacesMigration,
  '005-storage': storageMigration,
};

export type Tables = AccountTables &
  EntitlementTables &
  ConnectionTables &
  StorageTables;
