// Loaded on first use: it brings in the typesetter, the code colourer and the ZIP writer.
import type { DocumentDesign } from '../../export/design';
import { mediaOf, titled } from '../../export/document';
import { fitPictures, PICTURE_NEEDS } from '../../export/fitPictures';
import { writeHtml } from '../../export/html/page';
import { plainTextOf } from '../../export/text';
import { encodeText } from '../../notes/encoding';
import { safeName } from '../../notes/names';
import { bodyOf } from '../../notes/parts';
import { fileNameOf } from '../../notes/paths';
import { blocksOf } from '../../notes/rich/file';
import { blocksToMarkdown } from '../../notes/rich/toMarkdown';
import type { Adapters } from '../../platform/ports/adapters';
import { writeAll } from '../../platform/ports/fileStreams';
import { currentNote, readDocument, readTree } from '../../store/documents';
import { exportDocument } from '../../store/transfer/exportDocument';
import type { WorkspaceStore } from '../../store/types';

export type ExportFormat = 'pdf' | 'docx' | 'html';

interface ExportRequest {
  format: ExportFormat;
  design: DocumentDesign;
  withProperties: boolean;
  /** Throws to stop the export. */
  onProgress: (done: number) => void;
}

/** The share of the progress that stands for preparing the pictures. */
const FITTING = 0.3;

const MIME_TYPES = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  html: 'text/html',
  markdown: 'text/markdown',
  plain: 'text/plain',
  // Under the type of JSON, a browser would add ".json" to the name.
  rich: 'application/octet-stream',
};

/** Makes the file. `missing` counts the media that it lacks because they are not on this device. */
export async function prepareExport(
  { files, sharing: { printer, redraw } }: Pick<Adapters, 'files' | 'sharing'>,
  ws: WorkspaceStore,
  noteId: string,
  { format, design, withProperties, onProgress }: ExportRequest,
) {
  const document = await fitPictures(
    await readDocument(ws, await currentNote(ws, noteId), { withProperties }),
    format === 'pdf'
      ? { ...PICTURE_NEEDS.html, mostBytes: printer.mostPictureBytes }
      : PICTURE_NEEDS[format],
    redraw,
    done => onProgress(done * FITTING),
  );
  const onWritten = (done: number) =>
    onProgress(FITTING + done * (1 - FITTING));
  const name = safeName(document.title);
  const absent = mediaOf(document.tree).filter(
    ({ place, to }) => place !== 'inline' && !document.fileOf(to.from, to),
  );
  const missing = new Set(absent.map(({ to }) => to.target)).size;

  if (format === 'pdf') {
    const pieces: string[] = [];
    const collect = (piece: string, done: number) => {
      pieces.push(piece);
      // Laying out the pages is the other half.
      onWritten(done / 2);
    };
    await writeHtml(document, design, collect, printer);
    const job = {
      name,
      html: pieces.splice(0).join(''),
      paper: design.paper,
      background: design.light.card,
    };
    return { missing, file: await printer.prepare(job) };
  }
  const file = await files.createOutgoing(
    `${name}.${format}`,
    MIME_TYPES[format],
  );
  await exportDocument(document, format, design, file, onWritten);
  return { missing, file };
}

export async function prepareNoteFile(
  { files }: Pick<Adapters, 'files'>,
  ws: WorkspaceStore,
  noteId: string,
) {
  const { path, format, text } = await currentNote(ws, noteId);
  const file = await files.createOutgoing(fileNameOf(path), MIME_TYPES[format]);
  await writeAll(file, async give => give(encodeText(text)));
  return file;
}

export async function markdownOf(ws: WorkspaceStore, noteId: string) {
  const note = await currentNote(ws, noteId);
  return note.format === 'rich'
    ? blocksToMarkdown(blocksOf(note.text))
    : bodyOf(note);
}

export async function textOf(
  ws: WorkspaceStore,
  noteId: string,
  { withTitle = false } = {},
) {
  const note = await currentNote(ws, noteId);
  const { title } = note;
  if (note.format === 'plain') {
    return { title, text: (withTitle ? `${title}\n\n` : '') + bodyOf(note) };
  }
  const tree = await readTree(ws, note);
  return {
    title,
    text: plainTextOf(withTitle ? titled(tree, title, []) : tree),
  };
}
