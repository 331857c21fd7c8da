import { utf8toString } from '@exodus/bytes/utf8.js';
import { LIMITS, MEGABYTE } from '../../../notes/limits';
import {
  decodePath,
  fileNameOf,
  folderOf,
  joinPath,
  resolvePath,
} from '../../../notes/paths';
import { Refusal } from '../../../utils/refusal';
import { childrenNamed, parseXml, type XmlNode } from '../xml';

/** A file in a document's ZIP. Reading it fails unless it unpacks to exactly `size` bytes. */
export interface PackedFile {
  path: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface Relationship {
  /** The last word of its type, such as `styles` or `image`. */
  type: string;
  /** A path in the package, or an address outside it. */
  target: string;
  external: boolean;
}

export interface PackagePart {
  root?: XmlNode;
  relationships: Map<string | undefined, Relationship>;
}

// Parsed, XML takes about twenty times its size.
const MOST_XML_BYTES = 32 * MEGABYTE;
const MOST_TAGS = 1_500_000;
const MOST_UNPACKED_BYTES = 500 * MEGABYTE;

export const damaged = () => new Refusal('export.refused.damaged');

function checkSize(bytes: number, limit: number) {
  if (bytes > limit) {
    throw new Refusal('export.refused.unpacksTooLarge', {
      limit: limit / MEGABYTE,
    });
  }
}

/** Nothing but tags, or nothing but text, costs the parser far more than a real document of the same size. */
function checkWeight(xml: string) {
  let tags = 0;
  let text = xml.length;
  for (let at = xml.indexOf('<'); at >= 0; tags++) {
    const end = xml.indexOf('>', at);
    if (end < 0) break;
    text -= end + 1 - at;
    at = xml.indexOf('<', end);
  }
  if (tags > MOST_TAGS || text > LIMITS.noteBytes)
    throw new Refusal('export.refused.tooLong');
}

export function openPackage<File extends PackedFile>(files: readonly File[]) {
  checkSize(
    files.reduce((sum, file) => sum + file.size, 0),
    MOST_UNPACKED_BYTES,
  );
  const keyOf = (path: string) => decodePath(path).toLowerCase();
  const byPath = new Map(files.map(file => [keyOf(file.path), file]));
  const fileAt = (path: string) => byPath.get(keyOf(path));
  let xmlBytes = 0;

  async function readXml(path: string): Promise<XmlNode | undefined> {
    const file = fileAt(path);
    if (!file) return undefined;
    checkSize((xmlBytes += file.size), MOST_XML_BYTES);
    const bytes = await file.bytes();
    try {
      const xml = utf8toString(bytes).trim();
      checkWeight(xml);
      return parseXml(xml);
    } catch (error) {
      throw error instanceof Refusal ? error : damaged();
    }
  }

  async function readPart(path: string): Promise<PackagePart> {
    const folder = folderOf(path);
    const list = await readXml(
      joinPath(folder, `_rels/${fileNameOf(path)}.rels`),
    );
    const entries = childrenNamed(list, 'Relationship').map(
      ({ attributes }) => {
        const { Id = '', Type = '', Target = '', TargetMode } = attributes;
        const external = TargetMode === 'External';
        const target = external ? Target : (resolvePath(folder, Target) ?? '');
        return [Id, { type: fileNameOf(Type), target, external }] as const;
      },
    );
    return { root: await readXml(path), relationships: new Map(entries) };
  }

  /** The part of a type that another part, or by default the package itself, points at. */
  async function partOf(
    type: string,
    owner?: PackagePart,
  ): Promise<PackagePart> {
    const { relationships } = owner ?? (await readPart(''));
    const found = [...relationships.values()].find(
      one => one.type === type && !one.external,
    );
    if (found && !fileAt(found.target)) throw damaged();
    return found ? readPart(found.target) : { relationships: new Map() };
  }

  return { fileAt, partOf };
}
