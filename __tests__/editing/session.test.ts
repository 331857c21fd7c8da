import fc from 'fast-check';
import { EditorSession } from '../../src/editing/session';
import { convertNote } from '../../src/notes/convert';
import { setProperty } from '../../src/notes/header/edit';
import { bodyOf } from '../../src/notes/parts';
import { withBlocks } from '../../src/notes/rich/file';
import { recoverDrafts } from '../../src/store/drafts';
import { editNotes } from '../../src/store/edits';
import {
  listSnapshots,
  readSnapshot,
  takeSnapshot,
} from '../../src/store/snapshots';
import { purgeNotes, restoreNotes, trashNotes } from '../../src/store/trash';
import { slowPage } from '../support/slowPage';
import { freshWorkspace, noteTitled } from '../support/store';

const MINUTE = 60_000;
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const paragraph = (text: string) => ({
  type: 'paragraph',
  content: [{ type: 'text', text }],
});

afterEach(() => {
  jest.useRealTimers();
});

/** A session with the note titled A open. */
async function editing(files: Record<string, string>) {
  jest.useRealTimers();
  const ws = await freshWorkspace(files);
  jest.useFakeTimers();
  const session = new EditorSession();
  async function mount() {
    const page = slowPage(session.receive);
    session.surface.current = page.surface;
    page.host.tell('ready');
    await wait();
    return page;
  }
  const page = await mount();
  const open = async (title: string) =>
    session.open(ws, (await noteTitled(ws, title)).id);
  await open('A');
  const { id } = await noteTitled(ws, 'A');
  return {
    ws,
    id,
    session,
    page,
    mount,
    open,
    stored: async (title = 'A') => (await noteTitled(ws, title)).text,
    rewrite: (from: string, to: string) =>
      editNotes(ws, [id], note => note.text.replaceAll(from, to)),
    history: async () =>
      Promise.all(
        (await listSnapshots(ws, id)).map(
          async one => (await readSnapshot(ws, one.id))!.text,
        ),
      ),
    limitDisk: (pages: number) =>
      ws.store.all(`PRAGMA max_page_count = ${pages}`),
  };
}

describe('saving', () => {
  test('follows one second without typing, and keeps the mark, header and line ends', async () => {
    const head = '\ufeff---\r\na: 1 # why\r\n---\r\n';
    const { page, session, stored } = await editing({
      'A.md': `${head}one\r\n`,
    });
    page.type('two');
    await wait(600);
    page.type('\nthree');
    await wait(999);
    expect(session.saveState.get()).toBe('unsaved');
    expect(await stored()).toBe(`${head}one\r\n`);
    await wait(1);
    expect(session.saveState.get()).toBe('saved');
    expect(await stored()).toBe(`${head}one\r\ntwo\r\nthree`);
  });

  test('a key after the first tells no screen anything', async () => {
    const { page, session } = await editing({ 'A.md': '' });
    page.type('a');
    await wait();
    const redraw = jest.fn();
    for (const state of [session.opening, session.saveState, session.failure])
      state.subscribe(redraw);
    for (const key of 'nother') page.type(key);
    await wait(500);
    expect(redraw).not.toHaveBeenCalled();
  });

  test('a note opened and closed with no edit, or with one taken back, is not written', async () => {
    const { ws, page, session, open } = await editing({
      'A.md': 'mixed\r\nends\n',
    });
    const before = await noteTitled(ws, 'A');
    await session.close();
    await open('A');
    page.change({ from: 0, to: 0, insert: 'x' });
    page.change({ from: 0, to: 1, insert: '' });
    await session.close();
    expect(await noteTitled(ws, 'A')).toEqual(before);
  });

  test('the app is killed after minutes of typing with no pause: at most two seconds are lost', async () => {
    const { ws, page, stored } = await editing({ 'A.txt': '' });
    for (let key = 0; key < 603; key++) {
      page.type('k');
      await wait(200);
    }
    expect(await stored()).toBe('');
    await recoverDrafts(ws.store);
    expect((await stored()).length).toBeGreaterThan(603 - 10);
  });

  test('blur and background save at once, without waiting on a suspended page', async () => {
    const { id, page, session, stored } = await editing({ 'A.md': '' });
    page.type('blur');
    page.host.tell('focused', { noteId: id, focused: false });
    await wait();
    expect(await stored()).toBe('blur');

    page.type(' background');
    await wait();
    page.hold('down', 'up');
    await session.suspend();
    expect(await stored()).toBe('blur background');
  });

  test('typing that is still on its way at a switch goes to the note it was typed in', async () => {
    const { page, open, stored } = await editing({ 'A.md': 'a', 'B.md': 'b' });
    page.hold('up');
    page.type(' late');
    const opening = open('B');
    await wait(10);
    page.release();
    await opening;
    page.type(' new');
    await wait(1000);
    expect([await stored('A'), await stored('B')]).toEqual(['a late', 'b new']);
  });

  test('a gap in the numbers makes the host ask for the whole', async () => {
    const { page, stored } = await editing({ 'A.md': '' });
    page.type('one ');
    page.type('two ', { lost: true });
    page.type('three');
    await wait();
    page.type(' four');
    await wait(1000);
    expect(await stored()).toBe('one two three four');
  });

  test('a dead page is opened again from the copy of the host', async () => {
    const { page, session, mount, stored } = await editing({ 'A.md': 'kept' });
    page.type(' and unsaved');
    await wait();
    session.pageDied();
    const next = await mount();
    expect(next.body).toBe('kept and unsaved');
    next.type('!');
    await wait(1000);
    expect(await stored()).toBe('kept and unsaved!');
  });

  test('a full disk keeps the typing, also across a switch, says so, and saves once there is room', async () => {
    const { page, session, open, stored, limitDisk } = await editing({
      'A.md': 'safe',
      'B.md': '',
    });
    const long = ' more'.repeat(40_000);
    await limitDisk(1);
    page.type(long);
    await wait(10_000);
    expect(session.saveState.get()).toBe('failed');
    expect(await stored()).toBe('safe');

    await open('B');
    expect(session.failure.get()).toMatchObject({
      title: 'A',
      error: { reason: 'store.refused.diskFull' },
    });
    await open('A');
    expect(page.body).toBe(`safe${long}`);

    await limitDisk(1_000_000);
    await wait(3000);
    expect(session.failure.get()).toBeNull();
    expect(await stored()).toBe(`safe${long}`);
  });

  test('a note that failed to load is never saved over, and one emptied on purpose is', async () => {
    const { ws, page, session, open, stored } = await editing({
      'A.md': 'a',
      'B.md': 'precious',
    });
    const { id } = await noteTitled(ws, 'B');
    await ws.store.all('ALTER TABLE note_texts RENAME TO away');
    await session.open(ws, id);
    await ws.store.all('ALTER TABLE away RENAME TO note_texts');
    expect(session.opening.get().status).toBe('failed');
    page.host.tell('changed', {
      noteId: id,
      number: 1,
      splices: [{ from: 0, to: 8, insert: '' }],
    });
    await session.close();
    expect(await stored('B')).toBe('precious');

    await open('B');
    page.change({ from: 0, to: 8, insert: '' });
    await session.close();
    expect(await stored('B')).toBe('');
  });
});

describe('an outside change', () => {
  test('reaches a note with unsaved typing: both are kept', async () => {
    const { ws, id, page, stored, rewrite } = await editing({
      'A.md': 'teh cat',
    });
    page.type(' sat');
    await wait();
    await rewrite('teh', 'the');
    await wait();
    page.type(' down');
    await editNotes(ws, [id], note => setProperty(note, 'status', 'done'));
    await wait(1000);
    expect(page.body).toBe('the cat sat down');
    expect(await stored()).toBe('---\nstatus: done\n---\nthe cat sat down');
  });

  test('crosses with keys in the same paragraph of a rich note: both are kept', async () => {
    const { ws, page, rewrite } = await editing({
      'A.qnote': withBlocks('', [paragraph('teh cat')]),
    });
    page.hold('up');
    page.change({ from: 0, to: 1, insert: [paragraph('teh cat sat')] });
    await rewrite('teh', 'the');
    await wait();
    page.release();
    await wait(2000);
    expect(page.body).toEqual([paragraph('the cat sat')]);
    expect(bodyOf(await noteTitled(ws, 'A'))).toBe('the cat sat');
  });

  test('loses and doubles nothing, in whatever order keys, writes and messages fall', async () => {
    const step = fc.constantFrom(
      'key',
      'outside',
      'up',
      'down',
      'save',
      'tick',
      'pause',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(step, fc.integer({ min: 5, max: 60 })), {
          minLength: 15,
          maxLength: 50,
        }),
        async steps => {
          const { page, session, stored, rewrite } = await editing({
            'A.md': '| ',
          });
          page.hold('down', 'up');
          let expected = '| ';
          let writes: Promise<unknown> = Promise.resolve();
          for (const [index, [action, turns]] of steps.entries()) {
            if (action === 'key') {
              page.type(`k${index} `);
              expected += `k${index} `;
            } else if (action === 'outside') {
              writes = writes.then(() => rewrite('|', `o${index} |`));
              expected = expected.replace('|', `o${index} |`);
            } else if (action === 'save') void session.flush();
            else if (action === 'tick') await wait();
            else if (action === 'pause') await wait(700);
            else page.pass(action, 1);
            // Part of the way into a write, so that the next step lands in the middle of it.
            for (let turn = 0; turn < turns; turn++) await Promise.resolve();
          }
          page.release();
          await wait(5000);
          expect([page.body, await stored()]).toEqual([expected, expected]);
        },
      ),
      { seed: 7, numRuns: 150 },
    );
  });

  test('of format opens the note again in the other editor', async () => {
    const { ws, id, page } = await editing({ 'A.md': 'one' });
    page.hold('up');
    page.type(' two');
    await editNotes(ws, [id], note => ({
      format: 'rich',
      text: convertNote(note, 'rich').text,
    }));
    await wait();
    page.release();
    await wait(2000);
    expect(page.body).toEqual([paragraph('one two')]);
    page.type([paragraph('three')]);
    await wait(1000);
    expect(bodyOf(await noteTitled(ws, 'A'))).toBe('one two\nthree');
  });

  test('to the Trash makes the note read-only, and a purge makes it missing', async () => {
    const { ws, id, session } = await editing({ 'A.md': 'a' });
    await trashNotes(ws, [id]);
    await wait();
    expect(session.opening.get()).toMatchObject({ readOnly: true });
    await restoreNotes(ws, [id]);
    await wait();
    expect(session.opening.get()).toMatchObject({ readOnly: false });
    await trashNotes(ws, [id]);
    await purgeNotes(ws, [id]);
    await wait();
    expect(session.opening.get().status).toBe('missing');
  });
});

test.each(['{"version": 99, "blocks": []}', '{"vers'])(
  'the rich file %s opens read-only',
  async text => {
    const { session } = await editing({ 'A.qnote': text });
    expect(session.opening.get()).toMatchObject({
      status: 'open',
      readOnly: true,
    });
  },
);

describe('snapshots', () => {
  test('keep the earlier text at the first change, then the text of every tenth minute in which it changed', async () => {
    const { page, history } = await editing({ 'A.md': 'one' });
    await wait(30 * MINUTE);
    expect(await history()).toEqual([]);
    page.type(' two');
    await wait(10 * MINUTE - 1);
    expect(await history()).toEqual(['one']);
    await wait(1);
    expect(await history()).toEqual(['one two', 'one']);
    await wait(30 * MINUTE);
    page.type(' three');
    await wait(30 * MINUTE);
    expect(await history()).toEqual(['one two three', 'one two', 'one']);
  });

  test('skip the earlier text while the newest is under ten minutes old', async () => {
    const { ws, id, page, session, open, history } = await editing({
      'A.md': 'one',
    });
    await takeSnapshot(ws, id, { text: 'recent' });
    page.type(' two');
    await session.close();
    await wait(11 * MINUTE);
    expect(await history()).toEqual(['recent']);
    await open('A');
    page.type(' three');
    await wait(1000);
    expect(await history()).toEqual(['one two', 'recent']);
  });

  test('keep a note that held only a picture, and no empty note', async () => {
    for (const text of ['![](a.png)', '']) {
      const { page, history } = await editing({ 'A.md': text });
      page.change({ from: 0, to: text.length, insert: 'words' });
      await wait(1000);
      expect(await history()).toEqual(text ? [text] : []);
    }
  });
});

test('the questions of the page are answered from the workspace', async () => {
  const { ws, id, page } = await editing({
    'A.md': '',
    'dir/Bread.txt': '---\na: 1\n---\nflour',
  });
  const bread = await noteTitled(ws, 'Bread');
  const links = ['BREAD', 'Cake'].map(target => ({
    kind: 'wiki' as const,
    target,
  }));
  expect(await page.host.ask('resolve', { noteId: id, links })).toEqual([
    bread.id,
    null,
  ]);
  expect(await page.host.ask('embedded', { noteId: bread.id })).toEqual({
    title: 'Bread',
    format: 'plain',
    body: 'flour',
  });
  expect(
    (await page.host.ask('complete', { noteId: id, query: 'br' }))[0].insert,
  ).toBe('Bread');
  expect(await page.host.ask('fetchImage', 'file:///picture.png')).toBeNull();
});
