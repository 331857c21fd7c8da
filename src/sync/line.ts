import type { ServerConnection } from '../api/connection';
import type { Transfers } from '../platform/ports/transfers';
import type { Binding } from '../store/sync/links';
import type { WorkspaceStore } from '../store/types';

/** From a workspace on this device to its own on the server. */
export interface Line {
  ws: WorkspaceStore;
  remoteId: string;
  connection: ServerConnection;
  transfers: Transfers;
  signal: AbortSignal;
  onProgress?: (progress: { done: number; total: number }) => void;
}

export const serves = (
  connection: ServerConnection | null,
  { server, accountId }: Binding,
): connection is ServerConnection =>
  connection?.server === server && connection.accountId === accountId;
