import { withCardMoved, type Grouping } from '../../src/notes/columns';
import { convertNote } from '../../src/notes/convert';
import {
  byStatus,
  lanesOf,
  usualArrangement,
} from '../../src/screens/board/arrangement';
import {
  boardColumns,
  boardGroupings,
  inColumn,
  moveCard,
} from '../../src/store/board';
import { pageNotes } from '../../src/store/lists';
import type { NoteFilter, WorkspaceStore } from '../../src/store/types';
import { freshWorkspace, noteTitled } from '../support/store';

const headed = (header: string, body = 'Text\n') =>
  `---\n${header}\n---\n${body}`;
const byStage: Grouping = { kind: 'tag', name: 'stage' };

const moved = (
  text: string,
  from: string | null,
  to: string | null,
  by = byStatus,
) => withCardMoved({ format: 'markdown', text }, by, { from, to });

/** Each column's label, with the titles in it. */
async function boardOf(
  ws: WorkspaceStore,
  by: Grouping,
  filter?: NoteFilter,
  arrangement = usualArrangement(by),
) {
  const lanes = lanesOf(by, await boardColumns(ws, by, filter), arrangement);
  return Promise.all(
    lanes.map(async lane => {
      const { items } = await pageNotes(ws, {
        sort: 'title',
        filter: { ...filter, where: inColumn(ws, by, lane) },
      });
      expect(lane.count).toBe(items.length);
      return `${lane.label}: ${items.map(note => note.title).join()}`;
    }),
  );
}

describe('columns', () => {
  const files = {
    'A.md': headed('status: todo\ntags: [home]'),
    'B.txt': headed('Status: "To Do"'),
    'C.md': headed('status: [in-progress, done]\ntags: [home]'),
    'D.md': headed('status: In progress'),
    'E.md': headed('status: In progress', '#stage/draft/early #stage/sent'),
    'F.md': headed('status:\ntags: [home, stage]'),
    'G.md': '#stage/draft #stages/other',
  };

  test('a value is one column however it is spelled, and a note with none has its own', async () => {
    expect(await boardOf(await freshWorkspace(files), byStatus)).toEqual([
      'To do: A,B',
      'Doing: ',
      'Done: C',
      'In progress: C,D,E',
      'No status: F,G',
    ]);
  });

  test('the filter narrows the cards, and keeps the columns', async () => {
    expect(
      await boardOf(await freshWorkspace(files), byStatus, { tags: ['home'] }),
    ).toEqual([
      'To do: A',
      'Doing: ',
      'Done: C',
      'In progress: C',
      'No status: F',
    ]);
  });

  test("a tag's children are columns", async () => {
    const ws = await freshWorkspace(files);
    expect(await boardOf(ws, byStage)).toEqual([
      'draft: E,G',
      'sent: E',
      'No stage: A,B,C,D,F',
    ]);
    expect(await boardOf(ws, { kind: 'tag', name: '' })).toEqual([
      'home: A,C,F',
      'stage: E,F,G',
      'stages: G',
      'No tags: B,D',
    ]);
    expect(
      (await boardGroupings(ws)).map(by => `${by.kind} ${by.name}`),
    ).toEqual(
      expect.arrayContaining([
        'property status',
        'tag stage',
        'tag stage/draft',
      ]),
    );
  });

  test('columns keep the order that they were given', async () => {
    const arrangement = { order: ['', 'Done', 'Later'], hidden: [] };
    const board = await boardOf(
      await freshWorkspace(files),
      byStatus,
      {},
      arrangement,
    );
    expect(board.map(lane => lane.split(':')[0])).toEqual([
      'No status',
      'Done',
      'Later',
      'In progress',
      'To do',
    ]);
  });
});

describe('a move', () => {
  test('changes only that value: comments, key order, quotes, list style, line ends and a byte-order mark stay', async () => {
    const text =
      "\uFEFF---\r\n# plan\r\nz:   1\r\nStatus: 'todo'  # soon\r\ntags:\r\n- a\r\n---\r\nstatus: todo\r\n";
    const ws = await freshWorkspace({ 'A.md': text });
    const { notes, undo } = await moveCard(
      ws,
      (await noteTitled(ws, 'A')).id,
      byStatus,
      { from: 'todo', to: 'done' },
    );
    expect(notes[0].text).toBe(text.replace("'todo'", "'done'"));
    await undo();
    expect((await noteTitled(ws, 'A')).text).toBe(text);
  });

  test.each(['markdown', 'plain', 'rich'] as const)(
    'changes one line of a %s file',
    format => {
      const { text } = convertNote(
        {
          format: 'markdown',
          text: headed('a: 1\nstatus: todo', '# Plan\n\nText\n'),
        },
        format,
      );
      const before = text.split('\n');
      const after = withCardMoved({ format, text }, byStatus, {
        from: 'todo',
        to: 'done',
      }).split('\n');
      expect(after).toHaveLength(before.length);
      expect(after.filter((line, n) => line !== before[n])).toEqual([
        expect.stringContaining('status: done'),
      ]);
    },
  );

  test.each([
    ['a: 1', null, 'done', 'a: 1\nstatus: done'],
    ['status:', null, 'done', 'status: done'],
    ['a: 1\nstatus: todo', 'todo', null, 'a: 1'],
    ['status: [To Do, urgent]', 'todo', 'done', 'status: [done, urgent]'],
    ['status:\n  - todo\n  - done', 'todo', 'done', 'status:\n  - done'],
    ['status: [todo, urgent]', 'todo', null, 'status: [urgent]'],
    ['status: []', null, 'done', 'status: [done]'],
    ['status: 1', '1', '2', 'status: 2'],
    ['status: "1"', '1', '2', 'status: "2"'],
    ['status: false', 'false', 'true', 'status: true'],
    ['status: "[[Plan]]"', '[[Plan]]', '[[Trip]]', 'status: "[[Trip]]"'],
    ['status: todo', 'todo', 'on hold: #2', 'status: "on hold: #2"'],
  ])('of %j from %j to %j', (before, from, to, after) => {
    expect(moved(headed(before), from, to)).toBe(headed(after));
  });

  test('changes a tag where it is written', () => {
    const text = headed('tags: [a, stage/draft]', 'Text #Stage/Draft\n');
    expect(moved(text, 'draft', 'sent', byStage)).toBe(
      headed('tags: [a, stage/sent]', 'Text #stage/sent\n'),
    );
    expect(moved(text, 'draft', null, byStage)).toBe(headed('tags: [a]'));
    expect(moved(headed('tags: [a]'), null, 'sent', byStage)).toBe(
      headed('tags: [a, stage/sent]'),
    );
  });

  test.each([
    ['status: [todo', 'notes.refused.malformedHeader'],
    ['status:\n  since: May', 'views.refused.nested'],
  ])('is refused where it would lose part of %j', (header, reason) => {
    expect(() => moved(headed(header), null, 'done')).toThrow(reason);
  });
});
