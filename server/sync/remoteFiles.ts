import { Readable } from 'node:stream';
import { LIMITS } from '../../src/notes/limits';
import type { Content } from '../connectors/connector';
import { hashOfBytes } from './blobs';

export const contentOfBytes = (bytes: Buffer): Content => ({
  size: bytes.length,
  sha256: hashOfBytes(bytes),
  open: () => Promise.resolve(Readable.from(bytes, { objectMode: false })),
});

/** Null if there is more than a note may hold, whatever size the listing gave. */
export async function bytesOfNote(stream: Readable): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    if ((size += chunk.length) > LIMITS.noteBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
