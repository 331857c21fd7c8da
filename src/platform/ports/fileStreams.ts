import type { FileWriter, SourceFile } from './files';

/** Hands a file's bytes to `take` piece by piece, waiting for it after each. */
export type Chunks = (
  take: (bytes: Uint8Array) => Promise<void> | void,
) => Promise<void>;

const CHUNK_BYTES = 1024 * 1024;

export const chunksOf =
  (file: SourceFile): Chunks =>
  async take => {
    let offset = 0;
    do {
      await take(await file.read(offset, CHUNK_BYTES));
      offset += CHUNK_BYTES;
    } while (offset < file.size);
  };

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  if (parts.length === 1) return parts[0];
  const whole = new Uint8Array(
    parts.reduce((size, part) => size + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export async function readAll(chunks: Chunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await chunks(bytes => void parts.push(bytes));
  return joinBytes(parts);
}

/** Writes and closes a file, or leaves nothing of it behind. */
export async function writeAll(
  writer: FileWriter,
  chunks: Chunks,
): Promise<void> {
  try {
    await chunks(bytes => writer.write(bytes));
    await writer.close();
  } catch (error) {
    await Promise.allSettled([writer.discard()]);
    throw error;
  }
}

/** Stands for a file or folder that could not be listed, so that whoever reads it can name it. */
export const unreadable = (path: string, cause: unknown): SourceFile => ({
  path,
  size: -1,
  modifiedAt: null,
  read: () => Promise.reject(new Error(String(cause))),
});
