import { headerFields, headerLinks, headerTags } from './header/fields';
import { readHeader, type Header } from './header/read';
import { meansNote } from './links/references';
import { bodyOf, headerOf } from './parts';
import { readRich } from './rich/file';
import { flatten } from './rich/flatten';
import { scanText } from './scan/blocks';
import type { BodyScan } from './scan/types';
import { splice, wholeCharacter } from './splice';
import type { NoteText, NoteWarning, ParsedNote } from './types';
import { countWords } from './words';

const SNIPPET_LENGTH = 200;

/** A note taken apart, with the positions that edits need. */
export interface ScannedNote {
  yaml: string | null;
  header: Header;
  body: string;
  /** What the scan's spans point into: the body and, in a rich note, the addresses after it. */
  source: string;
  scan: BodyScan;
  /** Why the note cannot be edited, if so. */
  lock: NoteWarning | null;
}

export function scanNote(note: NoteText): ScannedNote {
  if (note.format === 'rich') {
    const { file, warning } = readRich(note.text);
    const { body, source, scan } = flatten(file.blocks);
    const yaml = file.header || null;
    return {
      yaml,
      header: readHeader(yaml),
      body,
      source,
      scan,
      lock: warning,
    };
  }
  const yaml = headerOf(note);
  const body = bodyOf(note);
  const scan = scanText(body, note.format);
  return {
    yaml,
    header: readHeader(yaml),
    body,
    source: body,
    scan,
    lock: null,
  };
}

/** The opening words. A top heading, which as a rule repeats the title, is left out if anything follows it. */
function snippetOf(plainText: string, { headings }: BodyScan): string {
  const text = plainText.trimStart();
  const top = headings.at(0);
  const skipped =
    top?.level === 1 && text.startsWith(`${top.text}\n`) ? top.text.length : 0;
  const words = (text.slice(skipped).trimStart() || text)
    .slice(0, SNIPPET_LENGTH * 4)
    .replace(/!?\[\[(?:[^[\]|\n]*\|)?([^[\]\n]+)\]\]/g, '$1')
    .replace(/\s{2,}|[^\S ]/g, ' ');
  return words.slice(0, wholeCharacter(words, SNIPPET_LENGTH)).trim();
}

function parseAfresh(note: NoteText): ParsedNote {
  const { yaml, header, body, scan, lock } = scanNote(note);
  const references = headerLinks(yaml, header)
    .concat(scan.references)
    .filter(reference => reference.target);
  const tags = headerTags(header).concat(scan.tags.map(use => use.tag));
  const isMarkdown = note.format === 'markdown';
  const plainText = isMarkdown ? splice(body, scan.markup) : body;
  const hidden =
    note.format === 'plain'
      ? ''
      : scan.hidden.join('\n').replace(/;base64,[^\s"')]*/g, '');
  return {
    header: yaml,
    body,
    properties: header.properties,
    links: references.filter(meansNote),
    files: references.filter(reference => !meansNote(reference)),
    tags: [...new Set(tags)],
    inlineTags: scan.tags,
    headings: scan.headings,
    blockIds: scan.blockIds,
    tasks: {
      done: scan.tasks.filter(task => task.done).length,
      total: scan.tasks.length,
    },
    warning: lock ?? header.warning,
    readOnly: lock !== null,
    plainText,
    searchText: hidden ? `${plainText}\n${hidden}` : plainText,
    snippet: snippetOf(plainText, scan),
    wordCount: countWords(plainText),
    ...headerFields(header),
  };
}

// After a save, the store and the open editor both ask about the same text.
let latest: (NoteText & { parsed: ParsedNote }) | undefined;

/**
 * All that Quipu knows about a note from its text. Never throws: a fault comes back as `warning`.
 * The result may be shared with other callers, so it must not be changed.
 */
export function parseNote({ format, text }: NoteText): ParsedNote {
  if (latest?.format !== format || latest.text !== text) {
    latest = { format, text, parsed: parseAfresh({ format, text }) };
  }
  return latest.parsed;
}
