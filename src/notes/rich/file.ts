import { Refusal } from '../../utils/refusal';
import { LIMITS } from '../limits';
import { lineEndOf, toLf } from '../lineEnds';
import { isSameJson } from '../sameJson';
import type { NoteWarning } from '../types';
import type { RichFile, RichNode } from './types';

const VERSION = 1;
// A level of a list takes two nodes, and the innermost holds a paragraph and its text.
const MAX_DEPTH = LIMITS.nesting * 2 + 2;

export interface RichReading {
  /** Freshly parsed, so the caller may change it. Empty if the text cannot be read. */
  file: RichFile;
  /** Why the file must not be written, if so. */
  warning: NoteWarning | null;
}

const emptyFile = (): RichFile => ({
  version: VERSION,
  header: '',
  blocks: [],
});

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function areNodes(nodes: unknown, depth: number): nodes is RichNode[] {
  return (
    Array.isArray(nodes) &&
    depth <= MAX_DEPTH &&
    nodes.every(
      node =>
        isRecord(node) &&
        typeof node.type === 'string' &&
        (node.text === undefined || typeof node.text === 'string') &&
        (node.attrs == null || isRecord(node.attrs)) &&
        (node.marks == null || areNodes(node.marks, depth + 1)) &&
        (node.content == null || areNodes(node.content, depth + 1)),
    )
  );
}

const broken = (cause: string): RichReading => ({
  file: emptyFile(),
  warning: { reason: 'notes.warning.brokenRich', values: { cause } },
});

/** Reads a .qnote file. An empty file is an empty note. */
export function readRich(text: string): RichReading {
  let json: unknown;
  try {
    // Trimming also takes off a byte-order mark.
    const source = text.trim();
    json = source ? JSON.parse(source) : emptyFile();
  } catch {
    return broken('its file is not valid JSON');
  }
  if (!isRecord(json) || typeof json.version !== 'number') {
    return broken('its file has no version');
  }
  const { version, header = '', blocks } = json;
  const hasHeader = typeof header === 'string';
  const hasBlocks = areNodes(blocks, 0);
  const file = {
    ...json,
    version,
    header: hasHeader && header ? toLf(header).replace(/\n?$/, '\n') : '',
    blocks: hasBlocks ? blocks : [],
  };
  if (version > VERSION) {
    const values = { version };
    return { file, warning: { reason: 'notes.warning.newerVersion', values } };
  }
  if (!hasHeader) return broken('its header is not text');
  if (!hasBlocks)
    return broken('its blocks are malformed or nested too deeply');
  return { file, warning: null };
}

function writableFile(text: string): RichFile {
  const { file, warning } = readRich(text);
  if (warning) throw new Refusal(warning.reason, warning.values);
  return file;
}

/** `file` with the byte-order mark, line ends and indent of the `text` that it replaces. */
function written(file: RichFile, text: string): string {
  if (!areNodes(file.blocks, 0)) {
    throw new Refusal('notes.refused.tooDeep', { limit: LIMITS.nesting });
  }
  const indent = /^\ufeff?\{\r?\n([ \t]+)/.exec(text)?.[1] ?? '\t';
  const json = `${JSON.stringify(file, null, indent)}\n`;
  const lineEnd = lineEndOf(text);
  const mark = text.startsWith('\ufeff') ? '\ufeff' : '';
  return mark + (lineEnd === '\n' ? json : json.replaceAll('\n', lineEnd));
}

/** A rich note's blocks, also those of a newer version. Refuses a broken file, with the cause. */
export function blocksOf(text: string): RichNode[] {
  const { file, warning } = readRich(text);
  if (warning?.reason === 'notes.warning.brokenRich') {
    throw new Refusal(warning.reason, warning.values);
  }
  return file.blocks;
}

// While a note is typed in, each draft is made from the same saved file.
let lastRead: { text: string; file: RichFile } | undefined;

/** The file with other blocks, or the very same text if they are equal. Refuses a broken or newer file. */
export function withBlocks(text: string, blocks: RichNode[]): string {
  if (lastRead?.text !== text) lastRead = { text, file: writableFile(text) };
  const { file } = lastRead;
  return text && isSameJson(file.blocks, blocks)
    ? text
    : written({ ...file, blocks }, text);
}

/** The same for a change that is made in place. */
export function editRich(
  text: string,
  change: (file: RichFile) => void,
): string {
  const file = writableFile(text);
  change(file);
  return isSameJson(file, writableFile(text)) ? text : written(file, text);
}
