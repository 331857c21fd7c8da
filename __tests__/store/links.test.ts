import fc from 'fast-check';
import {
  candidateKeys,
  linkKey,
  resolveLink,
} from '../../src/notes/links/resolve';
import { parseNote } from '../../src/notes/parse';
import {
  countBacklinks,
  linkMentions,
  pageBacklinks,
  pageMentions,
} from '../../src/store/backlinks';
import { completeLink, matchTitles } from '../../src/store/completion';
import { editNotes, renameNote } from '../../src/store/edits';
import { noteFacts } from '../../src/store/inspect';
import {
  countNotesToRewrite,
  outgoingLinks,
  resolveLinks,
} from '../../src/store/links';
import { noteIdsIn } from '../../src/store/lists';
import {
  addNote,
  followLink,
  markOpened,
  readNote,
  readNotes,
} from '../../src/store/notes';
import { resolverOver } from '../../src/store/resolver';
import { listSnapshots } from '../../src/store/snapshots';
import { addFiles } from '../../src/store/takeFiles';
import { restoreNotes, trashNotes } from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';
import { freshWorkspace, noteTitled } from '../support/store';

const leadsTo = async (ws: WorkspaceStore, id: string) =>
  (await outgoingLinks(ws, id)).map(link => link.title);

test('a link follows its note through create, trash and restore', async () => {
  const ws = await freshWorkspace({ 'A.md': '[[b]]' });
  const a = await noteTitled(ws, 'A');
  expect(await leadsTo(ws, a.id)).toEqual([null]);
  const b = await addNote(ws, { format: 'rich', title: 'B' });
  expect(await leadsTo(ws, a.id)).toEqual(['B']);
  const { undo } = await trashNotes(ws, [b.id]);
  expect(await leadsTo(ws, a.id)).toEqual([null]);
  await undo();
  expect(await leadsTo(ws, a.id)).toEqual(['B']);
});

test.each([
  ['wiki', 'New', 'dir/New.md'],
  ['wiki', 'other/New', 'other/New.md'],
  ['wiki', 'Why: this/that?', 'dir/Why - this-that-.md'],
  ['path', '../Up.txt', 'Up.txt'],
  ['path', 'sub/A.md', 'dir/sub/A.md'],
] as const)(
  'following the %s link %s makes its note, once',
  async (kind, target, path) => {
    const ws = await freshWorkspace({ 'dir/A.md': '' });
    const { id } = await noteTitled(ws, 'A');
    const made = await followLink(ws, id, { kind, target });
    expect((await readNote(ws, made.id))?.path).toBe(path);
    expect(await followLink(ws, id, { kind, target })).toEqual({
      id: made.id,
      created: false,
    });
  },
);

test('a link that no note could answer makes none', async () => {
  const ws = await freshWorkspace({ 'A.md': '' });
  const { id } = await noteTitled(ws, 'A');
  await expect(
    followLink(ws, id, { kind: 'path', target: '../../Out.md' }),
  ).rejects.toThrow('unreachable');
  expect(await noteIdsIn(ws)).toEqual([id]);
});

describe('a rename', () => {
  const text =
    '---\r\nup: "[[Old]]"\r\n---\r\n![[old#Top|see]] [[Older]] `[[Old]]` [x](Old.md) [[Nick]]\r\n';
  const files = {
    'Old.md': '---\naliases: [Nick]\n---\n[[Old#Top]]',
    'A.md': text,
    'B.txt': '[[Nick]]',
  };

  test('rewrites only targets, after a snapshot, and can be undone', async () => {
    const ws = await freshWorkspace(files);
    const [old, before] = [
      await noteTitled(ws, 'Old'),
      await noteTitled(ws, 'A'),
    ];
    expect(await countNotesToRewrite(ws, old.id)).toBe(1);
    const { note, undo } = await renameNote(ws, old.id, 'New one');
    expect(note.text).toContain('[[New one#Top]]');
    expect(await noteTitled(ws, 'A')).toMatchObject({
      updatedAt: before.updatedAt,
      text: '---\r\nup: "[[New one]]"\r\n---\r\n![[New one#Top|see]] [[Older]] `[[Old]]` [x](New%20one.md) [[Nick]]\r\n',
    });
    expect(await listSnapshots(ws, before.id)).toHaveLength(1);
    expect((await noteTitled(ws, 'B')).revision).toBe(1);

    await undo();
    expect((await noteTitled(ws, 'A')).text).toBe(text);
    expect(await noteTitled(ws, 'Old')).toMatchObject({
      path: 'Old.md',
      text: old.text,
    });
  });

  test('leaves links alone when asked to', async () => {
    const ws = await freshWorkspace(files);
    await renameNote(ws, (await noteTitled(ws, 'Old')).id, 'New', {
      rewriteLinks: false,
    });
    expect((await noteTitled(ws, 'A')).text).toBe(text);
  });
});

test('a Markdown link without an extension keeps its note when a namesake moves beside it', async () => {
  const ws = await freshWorkspace({
    'away/X.txt': 'namesake',
    'X.md': 'meant',
    'A.md': '[t](X)',
  });
  const namesake = await noteTitled(ws, 'X');
  expect(namesake.text).toBe('namesake');
  await editNotes(ws, [namesake.id], () => ({ folder: '' }));
  expect((await noteTitled(ws, 'A')).text).toBe('[t](X.md)');
  expect((await noteFacts(ws))['A.md'].links).toEqual(['X.md']);
});

test.each([
  ['[t](../X)', '[t](../X.txt)'],
  ['[[../X]]', '[[/X.txt]]'],
])(
  '%s keeps its note when an older one takes the same name',
  async (text, kept) => {
    const ws = await freshWorkspace();
    const [older, first] = await addFiles(ws, [
      { path: 'Old.md', text: '' },
      { path: 'gone/X.md', text: '' },
      { path: 'X.txt', text: '' },
      { path: 'dir/A.md', text },
    ]);
    await trashNotes(ws, [first]);
    expect((await renameNote(ws, older, 'X')).note.path).toBe('X.md');
    expect((await noteTitled(ws, 'A')).text).toBe(kept);
    expect((await noteFacts(ws))['dir/A.md'].links).toEqual(['X.txt']);
  },
);

test('backlinks come in pages, each with its sentence', async () => {
  const ws = await freshWorkspace({ 'Hub.md': '[[Hub]]' });
  const text =
    'First. It needs the **big** [[hub|centre]] today. Then [[Hub]].';
  await addFiles(
    ws,
    Array.from({ length: 25 }, (_, n) => ({ path: `${n}.md`, text })),
  );
  const { id } = await noteTitled(ws, 'Hub');
  const first = await pageBacklinks(ws, id);
  const second = await pageBacklinks(ws, id, { after: first.next });
  expect(await countBacklinks(ws, id)).toBe(25);
  expect(
    new Set([...first.items, ...second.items].map(item => item.note.id)).size,
  ).toBe(25);
  expect(first.items[0].count).toBe(2);
  expect(first.items[0].quotes[0]).toMatchObject({
    text: 'It needs the big centre today.',
    from: 17,
    to: 23,
  });
});

test('a mention by title or alias can be made a link', async () => {
  const ws = await freshWorkspace({
    'Rye bread.md': '---\naliases: [Dark loaf]\n---\nRye bread',
    'A.md': 'A dark loaf keeps.',
    'Code.md': '`rye bread`',
    'Linked.md': '[[Rye bread]]',
  });
  const { id } = await noteTitled(ws, 'Rye bread');
  const { items } = await pageMentions(ws, id);
  expect(items.map(item => item.note.title)).toEqual(['A']);
  await linkMentions(ws, id, items[0].note.id);
  expect((await noteTitled(ws, 'A')).text).toBe(
    'A [[Rye bread|dark loaf]] keeps.',
  );
  expect((await pageMentions(ws, id)).items).toEqual([]);
});

describe('completion', () => {
  const files = {
    'Project plan.md': '---\naliases: [Roadmap]\n---\n# Goals\n## Dates',
    'Crème brûlée.md': '',
    '读书笔记.md': '',
    'home/Tasks.md': '',
    'work/Tasks.md': '',
    'work/Monday.md': '# Morning',
  };

  test.each([
    ['prjpln', ['Project plan', 'prjpln']],
    ['plan proj', ['Project plan', 'plan proj']],
    ['CREME', ['Crème brûlée', 'CREME']],
    ['笔记', ['读书笔记', '笔记']],
    ['roadmap', ['Project plan|Roadmap']],
    ['tasks', ['home/Tasks', 'Tasks (2)']],
    ['Project plan#dat', ['Project plan#Dates']],
    ['#', ['#Morning']],
    ['*?', ['*?']],
  ])('after [[%s it offers %j', async (query, inserts) => {
    const ws = await freshWorkspace(files);
    const options = await completeLink(
      ws,
      (await noteTitled(ws, 'Monday')).id,
      query,
    );
    expect(options.map(option => option.insert)).toEqual(inserts);
  });

  test('a note that was just opened comes first among many alike', async () => {
    const ws = await freshWorkspace();
    const ids = await addFiles(
      ws,
      Array.from({ length: 300 }, (_, n) => ({
        path: `Log ${100 + n}.md`,
        text: '',
        modifiedAt: n,
      })),
    );
    await markOpened(ws, ids[150]);
    for (const query of ['', 'log', 'lg'])
      expect((await matchTitles(ws, query))[0].title).toBe('Log 250');
  });
});

const folder = fc.constantFrom('', 'a/', 'b/', 'a/b/', 'A/', 'b/a/');
const name = fc.constantFrom('X', 'x', 'Y', 'X (2)');
const notePath = fc
  .tuple(folder, name, fc.constantFrom('.md', '.txt'))
  .map(parts => parts.join(''));
const target = fc
  .tuple(
    fc.constantFrom('', '', '../', './', '/'),
    folder,
    name,
    fc.constantFrom('', '.md'),
  )
  .map(parts => parts.join(''));

test('the shortcut for many namesakes agrees with the rule', () => {
  const candidate = fc.record({
    path: notePath,
    title: name,
    aliases: fc.array(name, { maxLength: 1 }),
  });
  const link = fc.record({
    kind: fc.constantFrom('wiki' as const, 'path' as const),
    target,
  });
  fc.assert(
    fc.property(
      fc.array(candidate, { minLength: 14 }),
      link,
      notePath,
      (candidates, one, from) => {
        const namesakes = candidates.filter(other =>
          candidateKeys(other).includes(linkKey(one.target)),
        );
        expect(resolverOver(candidates)(one, from)).toBe(
          resolveLink(one, from, namesakes),
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('after any renames, moves and deletions the index is right, and no rename or move changes where a link leads', async () => {
  const text = fc
    .array(fc.tuple(fc.boolean(), target), { maxLength: 5 })
    .map(links =>
      links
        .map(([wiki, to]) => (wiki ? `[[${to}]]` : `[t](<${to}>)`))
        .join(' '),
    );
  const step = fc.tuple(
    fc.constantFrom('rename', 'move', 'trash', 'restore'),
    fc.nat(),
    name,
    folder,
  );

  async function destinations(ws: WorkspaceStore) {
    const notes = await readNotes(ws, (await noteIdsIn(ws)).sort());
    return Promise.all(
      notes.map(async note => ({
        note,
        to: await resolveLinks(ws, note.id, parseNote(note).links),
      })),
    );
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ path: notePath, text }), { minLength: 6 }),
      fc.array(step),
      async (files, steps) => {
        const ws = await freshWorkspace();
        const ids = await addFiles(ws, files);
        for (const [action, index, title, place] of steps) {
          const id = ids[index % ids.length];
          if (action === 'trash') await trashNotes(ws, [id]);
          else if (action === 'restore') await restoreNotes(ws, [id]);
          else {
            const before = (await destinations(ws)).flatMap(({ to }) => to);
            await editNotes(ws, [id], () =>
              action === 'rename' ? { title } : { folder: place.slice(0, -1) },
            );
            const after = (await destinations(ws)).flatMap(({ to }) => to);
            expect(after.map((to, n) => before[n] && to?.id)).toEqual(
              before.map(to => to && to.id),
            );
          }
        }
        const facts = await noteFacts(ws);
        for (const { note, to } of await destinations(ws)) {
          const paths = to.flatMap(other =>
            other && other.id !== note.id ? other.path : [],
          );
          expect(facts[note.path].links).toEqual([...new Set(paths)].sort());
        }
        await ws.store.close();
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
