// A note's header and body, taken out with LF line ends and put back so that all else in the file stays.
import { Refusal } from '../utils/refusal';
import { locateHeader } from './header/locate';
import { lineEndOf, restoreLineEnds, toLf } from './lineEnds';
import { editRich, readRich, withBlocks } from './rich/file';
import { flatten, spliceBlocks } from './rich/flatten';
import { byPosition, splice } from './splice';
import type { NoteFormat, NoteText, TextEdit } from './types';

/** The file of a new note. */
export const emptyText = (format: NoteFormat) =>
  format === 'rich' ? withBlocks('', [{ type: 'paragraph' }]) : '';

/** The YAML between the dashes, or null if the note has no header. */
export function headerOf({ format, text }: NoteText): string | null {
  if (format === 'rich') return readRich(text).file.header || null;
  const { yaml } = locateHeader(text);
  return yaml && toLf(text.slice(yaml.from, yaml.to));
}

/** What an editor shows of a Markdown or plain note. Of a rich note, its text; `blocksOf` gives its blocks. */
export function bodyOf({ format, text }: NoteText): string {
  return format === 'rich'
    ? flatten(readRich(text).file.blocks).body
    : toLf(text.slice(locateHeader(text).bodyFrom));
}

/** Joins two parts of a file, keeping a lone CR and a following LF from becoming one line end. */
const joined = (head: string, body: string) =>
  head + (head.endsWith('\r') && body.startsWith('\n') ? '\n' : '') + body;

/** The file of a Markdown or plain note with another body. `bodyOf` gives that body back. */
export function withBody({ text }: NoteText, body: string): string {
  const { yaml, bodyFrom } = locateHeader(text);
  const lineEnd = lineEndOf(text);
  const written = restoreLineEnds(toLf(body), text.slice(bodyFrom), lineEnd);
  let head = text.slice(0, bodyFrom);
  if (yaml) {
    if (written && !/[\r\n]/.test(head.slice(-1))) head += lineEnd;
  } else if (locateHeader(head + written).bodyFrom > bodyFrom) {
    // The body starts with what would be read as a header, unless an empty one stands before it.
    head += `---${lineEnd}---${lineEnd}`;
  }
  return joined(head, written);
}

/** The file with other YAML as its header, malformed or not. Null or blank removes the header. */
export function withHeader(note: NoteText, header: string | null): string {
  const { format, text } = note;
  const typed = toLf(header ?? '');
  if (header !== null && typed === headerOf(note)) return text;
  const lines = typed.trim() ? typed.replace(/\n?$/, '\n') : '';
  const fenced = `---\n${lines}---\n`;
  if (locateHeader(fenced).bodyFrom !== fenced.length) {
    throw new Refusal('notes.refused.notHeader');
  }
  if (format === 'rich') {
    return editRich(text, file => {
      file.header = lines;
    });
  }

  const { start, yaml, bodyFrom } = locateHeader(text);
  const lineEnd = lineEndOf(text);
  const mark = text.slice(0, start);
  const body = text.slice(bodyFrom);
  if (!lines && locateHeader(mark + body).bodyFrom === start)
    return mark + body;
  if (!yaml) return joined(mark + fenced.replaceAll('\n', lineEnd), body);
  const insert = restoreLineEnds(
    lines,
    text.slice(yaml.from, yaml.to),
    lineEnd,
  );
  return splice(text, [{ ...yaml, insert }]);
}

/** The file after edits of its body and of its header's YAML, in any format. The edits may come in any order. */
export function withEdits(
  note: NoteText,
  bodyEdits: readonly TextEdit[],
  headerEdits: readonly TextEdit[] = [],
): string {
  const { format } = note;
  let { text } = note;
  if (bodyEdits.length) {
    const edits = [...bodyEdits].sort(byPosition);
    text =
      format === 'rich'
        ? editRich(text, file => spliceBlocks(file.blocks, edits))
        : withBody(note, splice(bodyOf(note), edits));
  }
  if (!headerEdits.length) return text;
  const yaml = splice(headerOf(note) ?? '', [...headerEdits].sort(byPosition));
  return withHeader({ format, text }, yaml);
}
