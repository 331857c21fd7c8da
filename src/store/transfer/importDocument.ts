import { readDocx } from '../../export/docx/read/document';
import { damaged } from '../../export/docx/read/package';
import { noteFileName } from '../../notes/names';
import {
  extensionOf,
  fileNameOf,
  folderOf,
  joinPath,
  relativePath,
} from '../../notes/paths';
import { LIMITS, MEGABYTE } from '../../notes/limits';
import { readAll } from '../../platform/ports/fileStreams';
import { Refusal } from '../../utils/refusal';
import type { Incoming } from '../attachments';
import type { NoteFile } from '../takeFiles';
import type { Entry } from './gather';
import { bytesOf, type MediaImporter } from './importMedia';
import { orSkip, Skip, type ImportReport } from './report';
import { zipEntries } from './zipEntries';

const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const ENCRYPTED_STREAM = [...'EncryptedPackage'].flatMap(sign => [
  sign.charCodeAt(0),
  0,
]);
const DIRECTORY_ENTRY_BYTES = 128;

const standsAt = (bytes: Uint8Array, at: number, wanted: number[]) =>
  wanted.every((byte, index) => bytes[at + index] === byte);

/** A document with a password is not a ZIP. Like one of Word 97, it is a compound file, with a stream of its own name. */
function checkIsZip(bytes: Uint8Array) {
  if (!standsAt(bytes, 0, COMPOUND_FILE)) return;
  for (let at = 0; at < bytes.length; at += DIRECTORY_ENTRY_BYTES) {
    if (standsAt(bytes, at, ENCRYPTED_STREAM))
      throw new Refusal('export.refused.locked');
  }
  throw new Refusal('export.refused.oldFormat');
}

async function filesIn(file: Incoming) {
  if (file.size > LIMITS.attachmentBytes) {
    throw new Refusal('export.refused.tooLarge', {
      limit: LIMITS.attachmentBytes / MEGABYTE,
    });
  }
  const bytes = await readAll(bytesOf(file));
  checkIsZip(bytes);
  const files = await zipEntries({
    ...file,
    read: (offset, length) =>
      Promise.resolve(bytes.subarray(offset, offset + length)),
  });
  return files.map(one => ({ ...one, bytes: () => readAll(bytesOf(one)) }));
}

/** A Word document as a rich note in the same folder. Its pictures are kept in the folder "attachments" beside it. */
export async function readDocumentFile(
  { media, report }: { media: MediaImporter; report: ImportReport },
  { path, file }: Entry,
): Promise<NoteFile> {
  const stem = path.slice(0, -'.docx'.length);
  let pictures = 0;
  async function keepPicture(picture: Incoming) {
    const extension = /^\.\w{1,8}$/.exec(extensionOf(picture.path))?.[0] ?? '';
    const name = noteFileName(
      fileNameOf(stem),
      extension.toLowerCase(),
      ++pictures,
    );
    const entry = {
      path: joinPath(folderOf(path), `attachments/${name}`),
      file: picture,
    };
    const kept = await orSkip(
      report.skipped,
      `${path}/${fileNameOf(picture.path)}`,
      () => media.store(entry),
    );
    return kept && relativePath(folderOf(path), kept.path);
  }

  try {
    const text = await readDocx(await filesIn(file), keepPicture);
    return { path: `${stem}.qnote`, text, modifiedAt: file.modifiedAt };
  } catch (error) {
    // By then the document was read, so the fault is not its own: the disk may be full.
    if (pictures > 0) throw error;
    if (error instanceof Skip && error.kind !== 'outside') {
      throw new Skip(
        'brokenDocument',
        error.kind === 'locked'
          ? new Refusal('export.refused.locked')
          : damaged(),
      );
    }
    throw error instanceof Refusal ? new Skip('brokenDocument', error) : error;
  }
}
