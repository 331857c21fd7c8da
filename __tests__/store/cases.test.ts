import { noteFacts, type NoteFacts } from '../../src/store/inspect';
import { searchNotes } from '../../src/store/search';
import { importFiles } from '../../src/store/transfer/importFiles';
import { pickedFolder } from '../support/sourceFiles';
import { freshWorkspace } from '../support/store';
import cases from './cases.json';

interface Case {
  why: string;
  files: Record<string, string>;
  expect: {
    notes: Record<string, Partial<NoteFacts>>;
    search?: Record<string, string[]>;
  };
}

for (const { why, files, expect: expected } of cases as unknown as Case[]) {
  test(why, async () => {
    const ws = await freshWorkspace();
    expect((await importFiles(ws, pickedFolder(files))).skipped).toEqual([]);
    const facts = await noteFacts(ws);
    for (const [path, note] of Object.entries(expected.notes)) {
      expect({ path, ...facts[path] }).toMatchObject({
        warning: false,
        ...note,
      });
    }
    for (const [query, paths] of Object.entries(expected.search ?? {})) {
      const found = (await searchNotes(ws, query)).items.map(hit => hit.path);
      expect({ query, paths: found.sort() }).toEqual({
        query,
        paths: [...paths].sort(),
      });
    }
  });
}
