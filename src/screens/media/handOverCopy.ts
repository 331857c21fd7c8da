import { mediaTypeOf } from '../../notes/formats';
import { fileNameOf } from '../../notes/paths';
import type { Files, SourceFile } from '../../platform/ports/files';
import { chunksOf, writeAll } from '../../platform/ports/fileStreams';

/** Gives a file to the share sheet, or downloads it. */
export async function handOverCopy(
  files: Files,
  file: SourceFile,
  mime = mediaTypeOf(file.path) ?? '',
) {
  const copy = await files.createOutgoing(fileNameOf(file.path), mime);
  await writeAll(copy, chunksOf(file));
  await copy.handOver();
}
