import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDatabase } from '../src/platform/node/database';
import { nodeMedia } from '../src/platform/node/files';
import { openStore } from '../src/store/open';
import type { WorkspaceStore } from '../src/store/types';
import { addWorkspace, inWorkspace } from '../src/store/workspaces';

const mediaFolder = join(tmpdir(), `quipu-${randomUUID()}`);
process.once('exit', () =>
  rmSync(mediaFolder, { recursive: true, force: true }),
);

export const sqlite = import('@sqlite.org/sqlite-wasm').then(
  ({ default: start }) => start(),
);

/** An empty workspace in a store of its own, which is gone when the process ends. */
export async function scratchWorkspace(
  databaseName?: string,
): Promise<WorkspaceStore> {
  const opening = await openStore({
    database: nodeDatabase(await sqlite, databaseName),
    files: { media: nodeMedia(mediaFolder) },
  });
  if (opening.status !== 'open')
    throw new Error('The store did not open', { cause: opening.cause });
  return inWorkspace(
    opening.store,
    await addWorkspace(opening.store, { name: 'Notes' }),
  );
}
