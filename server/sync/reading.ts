import { isUtf8 } from 'node:buffer';
import type { SkippedFile } from '../../contract/workspaces';
import { formatOf, isKnownFile } from '../../src/notes/formats';
import { LIMITS } from '../../src/notes/limits';
import { isRemoteError, type RemoteFile } from '../connectors/connector';
import type { ItemHead } from '../db/items';
import { ROW_BYTES, withoutRoom } from '../db/room';
import { Problem } from '../problem';
import type { ReadFile } from './absorb';
import { hashOfBytes, keepBlob } from './blobs';
import type { Pass } from './context';
import type { matchFiles } from './matching';
import { isPlainPath } from './paths';
import { bytesOfNote } from './remoteFiles';

export const kindOf = (path: string): ItemHead['kind'] | null =>
  formatOf(path) ? 'note' : isKnownFile(path) ? 'attachment' : null;

/** Null if it changed under the reading, which leaves it to the next look. */
export async function readFile(
  { connector, services, workspace }: Pass,
  file: RemoteFile,
  known: ItemHead | undefined,
): Promise<ReadFile | SkippedFile['why'] | null> {
  if (!isPlainPath(file.path)) return 'refused';
  const kind = known?.kind ?? kindOf(file.path)!;
  if (file.size > LIMITS[`${kind}Bytes`]) return 'tooLarge';
  try {
    if (kind === 'attachment') {
      if (!services.media) return 'notSetUp';
      const sha256 =
        connector.exactVersions &&
        known?.remote?.id === file.id &&
        known.remote.version === file.version
          ? known.remote.sha256
          : await keepBlob(
              services,
              workspace,
              () => connector.read(file),
              file,
            );
      return sha256 ? { kind, file: { ...file, sha256 }, text: null } : null;
    }
    const text = await bytesOfNote(await connector.read(file));
    if (!text) return 'tooLarge';
    if (!isUtf8(text)) return 'notUtf8';
    return { kind, file: { ...file, sha256: hashOfBytes(text) }, text };
  } catch (error) {
    if (isRemoteError(error, 'notFound', 'changed')) return null;
    if (isRemoteError(error, 'refused')) return 'refused';
    if (!(error instanceof Problem)) throw error;
    return error.code === 'noRoom' ? 'noRoom' : 'noStorage';
  }
}

/** The files that the account has no room for. One of the size of a lost one may have only been moved, so it is read. */
export async function overLimit(
  { services, db, workspace }: Pass,
  files: RemoteFile[],
  { rowOf, lost }: ReturnType<typeof matchFiles>,
) {
  const spare = new Map<number, number>();
  for (const { bytes } of lost) spare.set(bytes, (spare.get(bytes) ?? 0) + 1);
  const claims = files.flatMap(file => {
    const { size, path } = file;
    const known = rowOf.get(file);
    const kind = known?.kind ?? kindOf(path)!;
    if (size > LIMITS[`${kind}Bytes`] || (kind !== 'note' && !services.media))
      return [];
    if (known) return { file, kind, bytes: size - known.bytes };
    const moved = spare.get(size) ?? 0;
    spare.set(size, moved - 1);
    return moved > 0 ? [] : { file, kind, bytes: ROW_BYTES + size };
  });
  const refused = await withoutRoom(
    { ...services, db },
    workspace.account_id,
    claims,
  );
  return new Set(refused.map(({ file }) => file));
}
