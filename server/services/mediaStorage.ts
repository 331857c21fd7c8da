import type { Readable } from 'node:stream';

/** Where attachments' bytes are kept. A key is a uuid, and is written once. A failure is a `Problem`. */
export interface MediaStorage {
  /** Streams exactly `size` bytes. If `body` fails or falls short, so does this, and nothing is stored. */
  put(key: string, body: Readable, size: number): Promise<void>;
  get(key: string): Promise<Readable>;
  /** A missing key is no failure. */
  remove(key: string): Promise<void>;
}
