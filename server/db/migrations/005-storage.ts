import type { Generated } from 'kysely';
import type { WorkspaceTables } from './004-workspaces';

export const storageMigration = `
ALTER TABLE workspaces DROP remote_cursor, ADD stored double precision NOT NULL DEFAULT 0;
-- Too much for any limit, so that what they hold is counted at their next write.
UPDATE workspaces SET stored = 'Infinity';

CREATE TABLE remote_cursors (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
  cursor text
);

ALTER TABLE folders ADD respelled boolean NOT NULL DEFAULT false;
`;

export interface StorageTables extends Omit<
  WorkspaceTables,
  'workspaces' | 'folders'
> {
  workspaces: Omit<WorkspaceTables['workspaces'], 'remote_cursor'> & {
    /** Bytes, and never too few: each write adds to it, and only a recount takes away. */
    stored: Generated<number>;
  };
  /** Apart from the workspace's row, which every request reads, since a cursor holds a whole listing. */
  remote_cursors: { workspace_id: string; cursor: string | null };
  folders: WorkspaceTables['folders'] & {
    /** Its letter case has changed, and has yet to on the remote. */
    respelled: Generated<boolean>;
  };
}
