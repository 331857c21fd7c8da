import fc from 'fast-check';
import { convertNote } from '../../src/notes/convert';
import { parseQuery, type SearchTerm } from '../../src/notes/search/query';
import { searchTokens } from '../../src/notes/search/tokens';
import { matchTitles } from '../../src/store/completion';
import { addNote, saveNote } from '../../src/store/notes';
import { searchNotes } from '../../src/store/search';
import { addFiles } from '../../src/store/takeFiles';
import type { Cursor, WorkspaceStore } from '../../src/store/types';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';
import { freshWorkspace, noteTitled } from '../support/store';

const files = {
  'Kettle.md': 'Tea, tea and more tea. #home/kitchen',
  'work/Plans/Green tea shop.md': 'A draft. #job',
  'Tea.md': 'Leaves.',
  'work/Break.txt':
    '---\nauthor: Okakura\n---\nA long pause at four, with green tea and a biscuit.',
  'Rich.qnote': convertNote(
    { format: 'markdown', text: 'Oo**long** leaves' },
    'rich',
  ).text,
};

const titles = async (ws: WorkspaceStore, query: string) =>
  (await searchNotes(ws, query)).items.map(hit => hit.title);

test.each([
  ['tea', ['Tea', 'Green tea shop', 'Kettle', 'Break']],
  ['"green tea" -draft', ['Break']],
  ['tea tag:home', ['Kettle']],
  ['tea -tag:home -folder:work', ['Tea']],
  ['folder:plans', ['Green tea shop']],
  ['shop draft', ['Green tea shop']],
  ['okakura', ['Break']],
  ['oolong', ['Rich']],
  ['paragraph', []],
  ['*)(^', []],
])('%s finds %j', async (query, expected) => {
  expect(await titles(await freshWorkspace(files), query)).toEqual(expected);
});

test('a hit marks the words in its title and quotes those in its text', async () => {
  const { items } = await searchNotes(await freshWorkspace(files), 'gree');
  expect(items[0].titleMarks).toEqual([{ from: 0, to: 5 }]);
  const { text, marks } = items[1].excerpt;
  expect(marks.map(({ from, to }) => text.slice(from, to))).toEqual(['green']);
  expect(text).toBe('A long pause at four, with green tea and a biscuit.');
});

test('the index follows a save, and keeps workspaces apart', async () => {
  const ws = await freshWorkspace(files);
  const other = inWorkspace(
    ws.store,
    await addWorkspace(ws.store, { name: 'Work' }),
  );
  await addNote(other, { format: 'plain', title: 'Coffee' });
  await saveNote(ws, (await noteTitled(ws, 'Kettle')).id, () => 'Coffee now');
  expect(await titles(ws, 'coffee')).toEqual(['Kettle']);
  expect(await titles(ws, 'more')).toEqual([]);
});

test('pages of a common word hold every note once: titles first, then the newest', async () => {
  const ws = await freshWorkspace();
  await addFiles(
    ws,
    Array.from({ length: 700 }, (_, n) => ({
      path: n === 5 ? 'Commons.md' : `${n}.md`,
      text: 'common',
      modifiedAt: n,
    })),
  );
  const seen: string[] = [];
  let after: Cursor | null = null;
  do {
    const page = await searchNotes(ws, 'common', { after, limit: 300 });
    seen.push(...page.items.map(hit => hit.title));
    after = page.next;
  } while (after);
  expect(seen.slice(0, 3)).toEqual(['Commons', '699', '698']);
  expect([seen.length, new Set(seen).size]).toEqual([700, 700]);
});

test('whatever is typed finds just the notes that hold its words, and marks them', async () => {
  const pieces = [
    ...'tea te Téa NEAR OR c C++ c# 10 ß ss ё е 图 书 น้ำ 한 ﬁ fi ㍿ 🎉'.split(
      ' ',
    ),
    ...'    ""--*^:()+{}\\%\'“’\0\n\u0301\u200d',
  ];
  const textOf = (maxLength: number, ...more: string[]) =>
    fc.string({
      unit: fc.constantFrom(...pieces, ...more),
      maxLength,
      size: 'max',
    });
  const texts = fc.sample(textOf(40), {
    seed: 5,
    numRuns: 40,
  });
  const ws = await freshWorkspace(
    Object.fromEntries(texts.map((text, n) => [`x${n}.txt`, `. ${text}`])),
  );
  const holds = (text: string) => (term: SearchTerm) =>
    ` ${searchTokens(text).join(' ')} `.includes(
      ` ${term.tokens.join(' ')}${term.prefix ? '' : ' '}`,
    );

  await fc.assert(
    fc.asyncProperty(textOf(6, '\ud83d', 'tag:', 'folder:'), async typed => {
      const { items } = await searchNotes(ws, typed, { limit: 40 });
      await matchTitles(ws, typed);
      const { terms, excluded, ...filters } = parseQuery(typed);
      if (terms.length === 0 || Object.values(filters).flat().length > 0)
        return;
      expect(items.map(hit => hit.key - 1).sort((a, b) => a - b)).toEqual(
        texts.flatMap((text, n) =>
          terms.every(holds(text)) && !excluded.some(holds(text)) ? n : [],
        ),
      );
      expect(
        items
          .filter(hit => hit.excerpt.marks.length === 0)
          .map(hit => hit.snippet),
      ).toEqual([]);
    }),
    { seed: 5, numRuns: 400 },
  );
});

test('a query can have 500 characters, whatever they fold into', async () => {
  const ws = await freshWorkspace(files);
  for (const piece of ['tag:a ', 'folder:a ', 'a-', '的', 'ﷺ', '㌖']) {
    const typed = piece.repeat(500).slice(0, 500);
    expect(await titles(ws, typed)).toEqual([]);
    await expect(matchTitles(ws, `${typed.slice(301)}z`)).resolves.toEqual([]);
  }
  await expect(titles(ws, 'a'.repeat(501))).rejects.toThrow('tooLong');
});

test('a word with accents is quoted from far down a long note', async () => {
  const ws = await freshWorkspace({
    'A.md': `${'Привет мир. '.repeat(5000)}Ёлка`,
  });
  const [{ excerpt }] = (await searchNotes(ws, 'елка')).items;
  expect(excerpt.text.slice(excerpt.marks[0].from)).toBe('Ёлка');
});
