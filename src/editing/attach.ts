import { fromBase64 } from '@exodus/bytes/base64.js';
import { LIMITS, MEGABYTE } from '../notes/limits';
import { bodyOf, withBody } from '../notes/parts';
import { extensionOf, fileNameOf } from '../notes/paths';
import { blocksOf, withBlocks } from '../notes/rich/file';
import { markdownToBlocks } from '../notes/rich/fromMarkdown';
import type { NoteText } from '../notes/types';
import type { SourceFile } from '../platform/ports/files';
import { addAttachment } from '../store/attachments';
import { editNotes } from '../store/edits';
import type { WorkspaceStore } from '../store/types';
import { Refusal } from '../utils/refusal';
import { mediaSource } from './mediaSource';
import type { MediaLink, OfferedFile } from './protocol';
import type { EditorSession } from './session';

type Page = Pick<EditorSession['page'], 'ask'>;

/** A file that was pasted or dropped, read piece by piece from the page that holds it. */
export const offeredSource = (
  page: Page,
  { id, name, size, blob }: OfferedFile,
): SourceFile => ({
  path: name,
  size,
  modifiedAt: null,
  async read(from, length) {
    const to = from + length;
    return blob
      ? new Uint8Array(await new Response(blob.slice(from, to)).arrayBuffer())
      : fromBase64(await page.ask('readFile', { id, from, to }));
  },
});

function withMediaAtEnd(note: NoteText, link: MediaLink) {
  const line = `${mediaSource(link)}\n`;
  if (note.format === 'rich') {
    return withBlocks(note.text, [
      ...blocksOf(note.text),
      ...markdownToBlocks(line),
    ]);
  }
  const body = bodyOf(note);
  return withBody(note, body + (body && '\n\n') + line);
}

/** Copies a file into the workspace and links it at the cursor, or at the note's end if the note has been left meanwhile. */
export async function attachFile(
  ws: WorkspaceStore,
  page: Page,
  noteId: string,
  file: SourceFile,
) {
  const name = fileNameOf(file.path);
  if (file.size > LIMITS.attachmentBytes) {
    throw new Refusal('media.refused.tooLarge', {
      name,
      size: Math.ceil((10 * file.size) / MEGABYTE) / 10,
      limit: LIMITS.attachmentBytes / MEGABYTE,
    });
  }
  const { attachment, relativePath } = await addAttachment(ws, noteId, file);
  const { kind } = attachment;
  const label =
    kind === 'other' ? name : name.slice(0, -extensionOf(name).length);
  const link = { kind, label, path: relativePath };
  const placed = await page
    .ask('insertMedia', { noteId, links: [link] })
    .catch(() => false);
  if (!placed)
    await editNotes(ws, [noteId], note => withMediaAtEnd(note, link));
}
