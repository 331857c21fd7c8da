import type { Readable } from 'node:stream';
import { Problem } from '../problem';

/** Where attachments' bytes are kept. A key is a uuid, and is written once. A failure is a `Problem`. */
export interface MediaStorage {
  /** Streams exactly `size` bytes. If `body` fails or falls short, so does this, and nothing is stored. */
  put(key: string, body: Readable, size: number): Promise<void>;
  get(key: string): Promise<Readable>;
  /** A missing key is no failure. */
  remove(key: string): Promise<void>;
}

/** Passes on exactly `size` bytes, or fails. The last chunk waits for the end, so that the receiver never has a whole of the wrong bytes. */
export async function* exactly(
  chunks: AsyncIterable<Buffer>,
  size: number,
): AsyncIterable<Buffer> {
  let seen = 0;
  let held: Buffer | undefined;
  for await (const chunk of chunks) {
    if (chunk.length === 0) continue;
    if ((seen += chunk.length) > size) break;
    if (held) yield held;
    held = chunk;
  }
  if (seen !== size)
    throw new Problem('invalid', { why: 'A file is not of its stated size' });
  if (held) yield held;
}
