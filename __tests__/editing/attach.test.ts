import { attachFile, offeredSource } from '../../src/editing/attach';
import { parseNote } from '../../src/notes/parse';
import { chunksOf, readAll } from '../../src/platform/ports/fileStreams';
import {
  openAttachment,
  resolveAttachments,
} from '../../src/store/attachments';
import { addNote } from '../../src/store/notes';
import { freshWorkspace, noteTitled } from '../support/store';

const bytes = Buffer.from('not really a picture');

/** A WebView that holds a pasted file, and has gone on to another note. */
const page = {
  ask: async (call: string, { from, to }: { from: number; to: number }) =>
    call === 'readFile' && bytes.subarray(from, to).toString('base64'),
} as never;

test.each(['markdown', 'rich', 'plain'] as const)(
  'a file whose %s note was left while it was copied is linked at the end',
  async format => {
    const ws = await freshWorkspace();
    const { id } = await addNote(ws, { format, title: 'Trip' });
    const offered = {
      id: 0,
      name: 'view [1] (50%).png',
      mime: '',
      size: bytes.length,
    };
    await attachFile(ws, page, id, offeredSource(page, offered));

    const { files } = parseNote(await noteTitled(ws, 'Trip'));
    const [attachment] = await resolveAttachments(ws, id, files);
    const stored = await openAttachment(ws, attachment!);
    expect(Buffer.from(await readAll(chunksOf(stored!)))).toEqual(bytes);
  },
);
