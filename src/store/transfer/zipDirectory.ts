import { utf8toString } from '@exodus/bytes/utf8.js';
import { MEGABYTE } from '../../notes/limits';
import type { SourceFile } from '../../platform/ports/files';
import { Skip, tooManyFiles } from './report';

// Offsets are those of PKWARE's APPNOTE. The directory at the end of a ZIP is read, rather than its entries one after
// another, because notes must be taken in a fixed order and limits checked before anything is unpacked.

export interface ZipRecord {
  name: string;
  flags: number;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  offset: number;
  modifiedAt: number;
  isLink: boolean;
}

const END = 0x06054b50;
const END_64_LOCATOR = 0x07064b50;
const RECORD = 0x02014b50;
const LONGEST_END = 20 + 22 + 0xffff;
const LARGEST_DIRECTORY = 128 * MEGABYTE;
const IN_ZIP_64 = 0xffffffff;
const EXTRA = { zip64: 0x0001, unixTime: 0x5455, unicodeName: 0x7075 };
const SYMBOLIC_LINK = 0xa;

const CP437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\xa0';

export function numbersIn(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number) => view.getUint32(at, true);
  return {
    u16: (at: number) => view.getUint16(at, true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

/** macOS writes UTF-8 without saying so; Windows writes the format's default, code page 437. */
function nameOf(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    return Array.from(bytes, byte =>
      byte < 128 ? String.fromCharCode(byte) : CP437[byte - 128],
    ).join('');
  }
}

const dosTime = (date: number, time: number) =>
  new Date(
    1980 + (date >> 9),
    ((date >> 5) & 15) - 1,
    date & 31,
    time >> 11,
    (time >> 5) & 63,
    (time & 31) * 2,
  ).getTime();

function recordsIn(directory: Uint8Array): ZipRecord[] {
  const { u16, u32, u64 } = numbersIn(directory);
  const records: ZipRecord[] = [];
  for (let at = 0; at < directory.length;) {
    if (u32(at) !== RECORD) throw new Skip('damagedZip');
    const extras = at + 46 + u16(at + 28);
    const extrasEnd = extras + u16(at + 30);
    const record: ZipRecord = {
      name: nameOf(directory.subarray(at + 46, extras)),
      flags: u16(at + 8),
      method: u16(at + 10),
      modifiedAt: dosTime(u16(at + 14), u16(at + 12)),
      crc: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      isLink: u32(at + 38) >>> 28 === SYMBOLIC_LINK,
      offset: u32(at + 42),
    };
    for (
      let field = extras;
      field + 4 <= extrasEnd;
      field += 4 + u16(field + 2)
    ) {
      const [kind, end] = [u16(field), field + 4 + u16(field + 2)];
      if (kind === EXTRA.unicodeName)
        record.name = nameOf(directory.subarray(field + 9, end));
      if (kind === EXTRA.unixTime && field + 9 <= end)
        record.modifiedAt = u32(field + 5) * 1000;
      if (kind === EXTRA.zip64) {
        (['size', 'packedSize', 'offset'] as const)
          .filter(name => record[name] === IN_ZIP_64)
          .forEach((name, n) => (record[name] = u64(field + 4 + n * 8)));
      }
    }
    records.push(record);
    at = extrasEnd + u16(at + 32);
  }
  return records;
}

async function locateDirectory(zip: SourceFile) {
  const tail = await zip.read(Math.max(0, zip.size - LONGEST_END), LONGEST_END);
  const { u32, u64 } = numbersIn(tail);
  let end = tail.length - 22;
  while (end >= 0 && u32(end) !== END) end--;
  if (end < 0) throw new Skip('damagedZip');
  if (end < 20 || u32(end - 20) !== END_64_LOCATOR)
    return { size: u32(end + 12), offset: u32(end + 16) };
  const end64 = numbersIn(await zip.read(u64(end - 12), 56));
  return { size: end64.u64(40), offset: end64.u64(48) };
}

export async function readZipDirectory(zip: SourceFile): Promise<ZipRecord[]> {
  try {
    const { size, offset } = await locateDirectory(zip);
    if (offset + size > zip.size) throw new Skip('damagedZip');
    if (size > LARGEST_DIRECTORY) throw tooManyFiles();
    return recordsIn(await zip.read(offset, size));
  } catch (error) {
    throw error instanceof RangeError ? new Skip('damagedZip') : error;
  }
}
