import { Refusal } from '../utils/refusal';
import { checkNoteSize } from './encoding';
import { scanNote, type ScannedNote } from './parse';
import { withBody, withHeader } from './parts';
import { blocksOf, withBlocks } from './rich/file';
import { markdownToBlocks } from './rich/fromMarkdown';
import { plainToBlocks } from './rich/fromPlain';
import type { Loss } from './rich/losses';
import { everyNode } from './rich/nodes';
import { blocksToMarkdown, blocksToPlain } from './rich/toMarkdown';
import type { RichNode } from './rich/types';
import type { NoteFormat, NoteText } from './types';

export interface Conversion {
  text: string;
  /** To show first, each as `notes.loss.<name>`. */
  losses: Loss[];
}

const isStyled = ({ marks }: RichNode) =>
  marks?.some(({ type }) => type !== 'link' && type !== 'code');

/** What a note shows that plain text cannot. */
function lostInPlain(note: NoteText, { scan }: ScannedNote): Loss[] {
  const nodes = note.format === 'rich' ? everyNode(blocksOf(note.text)) : [];
  const present: [Loss, boolean][] = [
    ['formatting', scan.emphasis.length > 0 || nodes.some(isStyled)],
    ['headings', scan.headings.length > 0],
    [
      'tables',
      scan.tables.length > 0 || nodes.some(node => node.type === 'table'),
    ],
    ['media', scan.references.some(reference => reference.embed)],
  ];
  return present.flatMap(([loss, isPresent]) => (isPresent ? loss : []));
}

/** A note's file in another format. Its header, words, links and tags always carry over. */
export function convertNote(note: NoteText, format: NoteFormat): Conversion {
  if (format === note.format) return { text: note.text, losses: [] };
  const scanned = scanNote(note);
  const { yaml, body, scan, lock } = scanned;
  if (lock) throw new Refusal(lock.reason, lock.values);
  const losses = new Set(format === 'plain' ? lostInPlain(note, scanned) : []);
  if (note.format === 'markdown' && scan.comments.length)
    losses.add('comments');

  let { text } = note;
  if (format === 'rich') {
    const blocks =
      note.format === 'plain'
        ? plainToBlocks(body)
        : markdownToBlocks(body, losses);
    text = withBlocks(withHeader({ format, text: '' }, yaml), blocks);
  } else if (note.format === 'rich') {
    const write = format === 'plain' ? blocksToPlain : blocksToMarkdown;
    const headed = { format, text: withHeader({ format, text: '' }, yaml) };
    text = withBody(headed, write(blocksOf(note.text), losses));
  }
  checkNoteSize(text);
  return { text, losses: [...losses] };
}
