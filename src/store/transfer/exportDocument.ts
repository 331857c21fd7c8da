import { designOf, type DocumentDesign } from '../../export/design';
import type { NoteDocument, Sink } from '../../export/document';
import { writeDocx } from '../../export/docx/write/package';
import { writeHtml } from '../../export/html/page';
import { encodeText } from '../../notes/encoding';
import { withoutNoteExtension } from '../../notes/formats';
import { nameKey } from '../../notes/names';
import type { FileWriter } from '../../platform/ports/files';
import { joinBytes, writeAll } from '../../platform/ports/fileStreams';
import { currentNote, readDocument } from '../documents';
import type { WorkspaceStore } from '../types';

// On a phone every write opens the file again, so small pieces wait for each other.
const LEAST_WRITE = 512 * 1024;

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

/** Writes each note at its own path, under the format's extension. Notes whose files differ only by theirs are numbered. */
export async function exportEveryNote(
  ws: WorkspaceStore,
  format: 'html' | 'docx',
  create: (path: string) => Promise<FileWriter>,
) {
  const design = designOf();
  const taken = new Set<string>();
  const notes = await ws.store.all<{ id: string }>(
    'SELECT id FROM notes WHERE workspace = ? AND deleted_at IS NULL ORDER BY key',
    [ws.key],
  );
  for (const { id } of notes) {
    const note = await currentNote(ws, id);
    const stem = withoutNoteExtension(note.path);
    let path = stem;
    for (let n = 2; taken.has(nameKey(path)); n++) path = `${stem} (${n})`;
    taken.add(nameKey(path));
    const document = await readDocument(ws, note);
    await exportDocument(
      document,
      format,
      design,
      await create(`${path}.${format}`),
    );
  }
}
