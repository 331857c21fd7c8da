import { pageTable, type TableColumn } from '../../src/store/table';
import type { Cursor, WorkspaceStore } from '../../src/store/types';
import { freshWorkspace } from '../support/store';

/** Reads two rows at a time, to the end. */
async function sorted(ws: WorkspaceStore, column: TableColumn, options = {}) {
  const titles = [];
  let after: Cursor | null = null;
  do {
    const page = await pageTable(ws, {
      column,
      descending: false,
      locale: 'en',
      after,
      limit: 2,
      ...options,
    });
    titles.push(...page.items.map(note => note.title));
    after = page.next;
  } while (after);
  return titles.join();
}

const titled = (titles: string) =>
  freshWorkspace(
    Object.fromEntries(titles.split(',').map(title => [`${title}.md`, ''])),
  );

test("titles sort naturally, by the language's own alphabet", async () => {
  const ws = await titled('Part 10,zoo,Älg,part 2,Apa');
  expect(await sorted(ws, 'title')).toBe('Älg,Apa,part 2,Part 10,zoo');
  expect(await sorted(ws, 'title', { locale: 'sv' })).toBe(
    'Apa,part 2,Part 10,zoo,Älg',
  );
  expect(await sorted(ws, 'title', { descending: true })).toBe(
    'zoo,Part 10,part 2,Apa,Älg',
  );
  expect(
    await sorted(await titled('上海,北京,广州'), 'title', { locale: 'zh' }),
  ).toBe('北京,广州,上海');
});

describe('other columns', () => {
  const files = {
    'A.md': 'one '.repeat(10),
    'Work 2/B.md': '#a-b',
    'Work/Old/C.md': '#a/z two',
    'Work/E.md': '#a #z three',
    'Work/D.md': '#a two three',
  };

  test('a folder or a tag stays with those under it, ties go by title, and empty cells come last', async () => {
    const ws = await freshWorkspace(files);
    expect(await sorted(ws, 'folder')).toBe('D,E,C,B,A');
    expect(await sorted(ws, 'folder', { descending: true })).toBe('B,C,D,E,A');
    expect(await sorted(ws, 'tags')).toBe('D,E,C,B,A');
  });

  test('words sort as numbers, under the filter too', async () => {
    const ws = await freshWorkspace(files);
    expect(await sorted(ws, 'words', { descending: true })).toBe('A,D,E,C,B');
    expect(await sorted(ws, 'words', { filter: { tags: ['a'] } })).toBe(
      'C,D,E',
    );
  });
});
