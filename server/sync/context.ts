import type { SkippedFile } from '../../contract/workspaces';
import type { Connector } from '../connectors/connector';
import type { Db } from '../db/database';
import type { WorkspaceRow } from '../db/workspaces';
import type { Services } from '../services/services';

/** What the steps of one pass share. */
export interface Pass {
  services: Services;
  /** The connection that holds the workspace's lock, so a pass that has lost the lock can record nothing. */
  db: Db;
  workspace: WorkspaceRow;
  connector: Connector;
  /** By path. */
  skipped: Map<string, SkippedFile['why']>;
  /** The server is shutting down. */
  signal?: AbortSignal;
}
