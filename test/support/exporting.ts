import { designOf } from '../../src/export/design';
import { fitPictures, PICTURE_NEEDS } from '../../src/export/fitPictures';
import { redrawWithSharp } from '../../src/platform/node/redraw';
import { currentNote, readDocument } from '../../src/store/documents';
import { findByTitle } from '../../src/store/notes';
import { exportDocument } from '../../src/store/transfer/exportDocument';
import type { WorkspaceStore } from '../../src/store/types';

const design = designOf('glacier', 'chic', 'en-GB');

/** Each piece that an export writes to its file. */
export async function exportedPieces(
  ws: WorkspaceStore,
  title: string,
  format: 'html' | 'docx',
) {
  const note = await currentNote(ws, (await findByTitle(ws, title))!.id);
  const pieces: Uint8Array[] = [];
  const done = () => Promise.resolve();
  const document = await fitPictures(
    await readDocument(ws, note),
    PICTURE_NEEDS[format],
    redrawWithSharp,
  );
  await exportDocument(document, format, design, {
    write: bytes => Promise.resolve(void pieces.push(bytes)),
    close: done,
    discard: done,
  });
  return pieces;
}

export const exported = async (...note: Parameters<typeof exportedPieces>) =>
  Buffer.concat(await exportedPieces(...note));
