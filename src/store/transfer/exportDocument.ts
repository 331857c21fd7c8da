import { designOf, type DocumentDesign } from '../../export/design';
import type { NoteDocument, Sink } from '../../export/document';
import { writeDocx } from '../../export/docx/write/package';
import {
  fitPictures,
  PICTURE_NEEDS,
  type Redraw,
} from '../../export/fitPictures';
import { writeHtml } from '../../export/html/page';
import { encodeText, exceedsBytes } from '../../notes/encoding';
import { withoutNoteExtension } from '../../notes/formats';
import { nameKey, noteFileName } from '../../notes/names';
import { fileNameOf, folderOf, joinPath } from '../../notes/paths';
import type { FileWriter } from '../../platform/ports/files';
import { joinBytes, writeAll } from '../../platform/ports/fileStreams';
import { currentNote, readDocument } from '../documents';
import type { WorkspaceStore } from '../types';

// On a phone every write opens the file again, so small pieces wait for each other.
const LEAST_WRITE = 512 * 1024;
const LONGEST_FILE_NAME = 255;

/** Writes a document and closes the file. If `onProgress` throws, it stops and leaves nothing behind. */
export const exportDocument = (
  document: NoteDocument,
  format: 'html' | 'docx',
  design: DocumentDesign,
  writer: FileWriter,
  onProgress?: (done: number) => void,
) =>
  writeAll(writer, async give => {
    const waiting: Uint8Array[] = [];
    let size = 0;
    const sink: Sink<Uint8Array> = async (bytes, done) => {
      onProgress?.(done);
      waiting.push(bytes);
      size += bytes.length;
      if (size < LEAST_WRITE) return;
      size = 0;
      await give(joinBytes(waiting.splice(0)));
    };
    await (format === 'docx'
      ? writeDocx(document, design, sink)
      : writeHtml(document, design, (text, done) =>
          sink(encodeText(text), done),
        ));
    await give(joinBytes(waiting));
  });

/** A name that the longer extension takes past what a disk allows is shortened. */
function documentPath(notePath: string, format: string, n: number): string {
  const stem = withoutNoteExtension(fileNameOf(notePath));
  const name = `${stem}${n > 1 ? ` (${n})` : ''}.${format}`;
  return joinPath(
    folderOf(notePath),
    exceedsBytes(name, LONGEST_FILE_NAME)
      ? noteFileName(stem, `.${format}`, n)
      : name,
  );
}

/** Writes each note at its own path, under the format's extension. Notes whose files differ only by theirs are numbered. */
export async function exportEveryNote(
  ws: WorkspaceStore,
  format: 'html' | 'docx',
  create: (path: string) => Promise<FileWriter>,
  redraw: Redraw,
) {
  const design = designOf();
  const taken = new Set<string>();
  const notes = await ws.store.all<{ id: string }>(
    'SELECT id FROM notes WHERE workspace = ? AND deleted_at IS NULL ORDER BY key',
    [ws.key],
  );
  for (const { id } of notes) {
    const note = await currentNote(ws, id);
    let n = 1;
    while (taken.has(nameKey(documentPath(note.path, format, n)))) n++;
    const path = documentPath(note.path, format, n);
    taken.add(nameKey(path));
    const document = await fitPictures(
      await readDocument(ws, note),
      PICTURE_NEEDS[format],
      redraw,
    );
    await exportDocument(document, format, design, await create(path));
  }
}
