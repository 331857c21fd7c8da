import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { Problem } from '../problem';
import { exactly } from '../services/mediaStorage';
import { RemoteError, type Content } from './connector';

export type Chunks = AsyncIterable<Buffer>;

export interface Hasher {
  update(chunk: Buffer): unknown;
  digest(encoding: 'hex'): string;
}

export async function sha256Of(chunks: Chunks): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

/** The bytes to upload. The last chunk comes only once size and hash agree, so a remote never has a whole wrong file. */
export function checkedChunks(content: Content): Chunks {
  async function* hashed() {
    const hash = createHash('sha256');
    for await (const chunk of (await content.open()) as Chunks) {
      hash.update(chunk);
      yield chunk;
    }
    if (hash.digest('hex') !== content.sha256) {
      throw new Problem('failed', {
        why: 'Stored bytes differ from their hash',
      });
    }
  }
  return exactly(hashed(), content.size);
}

/** The same in parts of one size, each with its `Content-Range`. A part is good only until the next is asked for. */
export async function* partsOf(content: Content, partSize: number) {
  const part = Buffer.allocUnsafe(partSize);
  let from = 0;
  let filled = 0;
  for await (let chunk of checkedChunks(content)) {
    while (chunk.length > 0) {
      const taken = chunk.subarray(0, partSize - filled);
      part.set(taken, filled);
      filled += taken.length;
      chunk = chunk.subarray(taken.length);
      if (filled < partSize && from + filled < content.size) break;
      const range = `bytes ${from}-${from + filled - 1}/${content.size}`;
      yield { bytes: part.subarray(0, filled), range };
      from += filled;
      filled = 0;
    }
  }
}

/** A download that fails, rather than ends, if it is cut short or is not what the remote says that it holds. */
export function checkedDownload(
  source: Readable,
  expected?: { hash: string; hasher: Hasher },
): Readable {
  async function* chunks() {
    try {
      for await (const chunk of source as Chunks) {
        expected?.hasher.update(chunk);
        yield chunk;
      }
    } catch (cause) {
      throw new RemoteError('unreachable', { cause });
    }
    if (expected && expected.hasher.digest('hex') !== expected.hash) {
      throw new RemoteError('changed');
    }
  }
  const checked = Readable.from(chunks(), { objectMode: false });
  return checked.once('close', () => source.destroy());
}
