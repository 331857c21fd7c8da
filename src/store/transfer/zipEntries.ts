import { Inflate, inflateSync, ZipPassThrough } from 'fflate';
import type { SourceFile } from '../../platform/ports/files';
import { type Chunks, joinBytes } from '../../platform/ports/fileStreams';
import type { Incoming } from '../attachments';
import { Skip } from './report';
import { numbersIn, readZipDirectory, type ZipRecord } from './zipDirectory';

const ENCRYPTED = 1;
const [STORED, DEFLATED] = [0, 8];
// Deflate packs at most about 1,000 to 1, so a block cannot unpack to more than 64 MB, whatever its entry claims.
const BLOCK = 64 * 1024;
const KEPT_BLOCKS = 512;

/** Notes are small and lie side by side, so one read of the file serves many. */
function readingInBlocks(zip: SourceFile): SourceFile['read'] {
  const blocks = new Map<number, Promise<Uint8Array>>();
  return async (offset, length) => {
    const parts = [];
    for (
      let start = offset - (offset % BLOCK);
      start < offset + length;
      start += BLOCK
    ) {
      const block = blocks.get(start) ?? zip.read(start, BLOCK);
      blocks.set(start, block);
      if (blocks.size > KEPT_BLOCKS) blocks.delete(blocks.keys().next().value!);
      parts.push(
        (await block).subarray(
          Math.max(0, offset - start),
          offset + length - start,
        ),
      );
    }
    return joinBytes(parts);
  };
}

/** Gives the function from each packed piece of an entry to its bytes, which checks them against the directory. */
function unpacker({ method, size, packedSize, crc }: ZipRecord) {
  // fflate's only door to its CRC.
  const sum = Object.assign(new ZipPassThrough(''), { ondata() {} });
  const inflated: Uint8Array[] = [];
  let stream: Inflate | undefined;

  function inflate(piece: Uint8Array, last: boolean): Uint8Array {
    if (piece.length === packedSize && size < BLOCK)
      return inflateSync(piece, { out: new Uint8Array(size) });
    stream ??= new Inflate(bytes => inflated.push(bytes));
    stream.push(piece, last);
    return joinBytes(inflated.splice(0));
  }

  return (piece: Uint8Array, last: boolean): Uint8Array => {
    try {
      const bytes = method === STORED ? piece : inflate(piece, last);
      sum.push(bytes, last);
      if (last ? sum.size === size && sum.crc >>> 0 === crc : sum.size <= size)
        return bytes;
    } catch {
      // Bytes that do not inflate are damaged too.
    }
    throw new Skip('damagedZip');
  };
}

const contentOf =
  (record: ZipRecord, read: SourceFile['read'], zipSize: number): Chunks =>
  async take => {
    if (record.isLink) throw new Skip('outside');
    if (record.flags & ENCRYPTED) throw new Skip('locked');
    if (record.method !== STORED && record.method !== DEFLATED)
      throw new Skip('packing');
    if (record.offset + 30 + record.packedSize > zipSize)
      throw new Skip('damagedZip');

    const { u16 } = numbersIn(await read(record.offset, 30));
    const unpack = unpacker(record);
    let at = record.offset + 30 + u16(26) + u16(28);
    const end = at + record.packedSize;
    do {
      const piece = await read(at, Math.min(BLOCK, end - at));
      at += BLOCK;
      await take(unpack(piece, at >= end));
    } while (at < end);
  };

/** The files in a ZIP. Each is unpacked only when it is read. */
export async function zipEntries(zip: SourceFile): Promise<Incoming[]> {
  const read = readingInBlocks(zip);
  return (await readZipDirectory(zip)).flatMap(record => {
    // Windows PowerShell writes backslashes.
    const path = record.name.replaceAll('\\', '/');
    const { size, modifiedAt } = record;
    return path.endsWith('/')
      ? []
      : { path, size, modifiedAt, chunks: contentOf(record, read, zip.size) };
  });
}
