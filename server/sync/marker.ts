import {
  RemoteError,
  type Connector,
  type KnownFile,
} from '../connectors/connector';
import type { WorkspaceRow } from '../db/workspaces';
import { hashOfBytes } from './blobs';
import { bytesOfNote, contentOfBytes } from './remoteFiles';

// A folder without its marker is an empty mount point, or some other disk. What it lacks was not deleted by anyone.

export const MARKER = '.quipu-workspace';

type Mark = Pick<WorkspaceRow, 'id' | 'placement'>;

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export async function readMarker(
  connector: Connector,
): Promise<(Partial<Mark> & { file: KnownFile }) | null> {
  const found = await connector.find({ id: null, path: MARKER });
  if (!found) return null;
  const bytes = (await bytesOfNote(await connector.read(found))) ?? '';
  const [id, placement] = bytes.toString().match(UUID) ?? [];
  return { id, placement, file: { ...found, sha256: hashOfBytes(bytes) } };
}

/** Only ever at the user's word. */
export async function writeMarker(
  connector: Connector,
  { id, placement }: Mark,
  over: KnownFile | undefined,
): Promise<void> {
  const content = contentOfBytes(
    Buffer.from(
      `Quipu syncs this folder only while this file is in it.\nworkspace ${id}\nplacement ${placement}\n`,
    ),
  );
  await (over
    ? connector.replace(over, content)
    : connector.create(MARKER, content));
}

export async function checkMarker(connector: Connector, mark: Mark) {
  const marker = await readMarker(connector);
  if (marker?.id !== mark.id || marker.placement !== mark.placement) {
    throw new RemoteError('notFound');
  }
  return marker.file;
}
