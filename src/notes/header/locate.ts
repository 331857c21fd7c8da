import { toLf } from '../lineEnds';
import { matchAt } from '../splice';
import type { Span } from '../types';
import { readHeader } from './read';

/** Offsets into a Markdown or plain file's own text. */
export interface HeaderPlace {
  /** Just after the byte-order mark. */
  start: number;
  /** The lines between the dashes, with the last one's line end. */
  yaml: Span | null;
  bodyFrom: number;
}

const OPENING = /---[ \t]*(?:\r\n?|\n)/y;
const CLOSING = /[\r\n](?:---|\.\.\.)[ \t]*(?:\r\n?|\n|$)/g;
const CONTENT = /^[ \t]*[^\s#].*/m;
const KEY_LINE =
  /^[ \t]{0,40}(?:[^\s#>*:[|-][^:\n]{0,80}:(?:\s|$)|[a-z_][\w-]{0,40}:[^/])/im;
const STRICT_KEY_LINE = /^[a-z_][\w-]*:(?:\s|$)/;

/** Tells a header, even a malformed one, from prose between two rules. */
function isHeader(yaml: string): boolean {
  const first = CONTENT.exec(yaml)?.[0];
  const startsBlank = /^[ \t]*\n/.test(yaml);
  if (first === undefined) return !startsBlank || !yaml.trim();
  if (startsBlank ? STRICT_KEY_LINE.test(first) : KEY_LINE.test(yaml)) {
    return true;
  }
  return readHeader(yaml).entries.length > 0;
}

export function locateHeader(text: string): HeaderPlace {
  const start = text.startsWith('\ufeff') ? 1 : 0;
  const none = { start, yaml: null, bodyFrom: start };
  const opening = matchAt(OPENING, text, start);
  if (!opening) return none;
  const from = start + opening[0].length;
  const closing = matchAt(CLOSING, text, from - 1);
  if (!closing) return none;
  const to = closing.index + 1;
  return isHeader(toLf(text.slice(from, to)))
    ? { start, yaml: { from, to }, bodyFrom: closing.index + closing[0].length }
    : none;
}
