import type { DocumentDesign } from '../../export/design';
import type { NoteDocument, Sink } from '../../export/document';
import { writeDocx } from '../../export/docx/write/package';
import { writeHtml } from '../../export/html/page';
import { encodeText } from '../../notes/encoding';
import type { FileWriter } from '../../platform/ports/files';
import { joinBytes, writeAll } from '../../platform/ports/fileStreams';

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
