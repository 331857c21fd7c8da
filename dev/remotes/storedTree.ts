import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { createTree, type Item, type Revision, type Tree } from './tree';

type Line = Omit<Item, 'revisions'> & { revisions: string[] };

/** A tree that outlasts the process: a line for each change, and a file for each revision. */
export function storedTree(ignoresCase: boolean, folder: string): Tree {
  mkdirSync(folder, { recursive: true });
  const journal = join(folder, 'changes.jsonl');
  const stored = new Map<string, Revision>();

  function revisionWith(id: string) {
    if (!stored.has(id)) {
      stored.set(id, { id, bytes: readFileSync(join(folder, id)) });
    }
    return stored.get(id)!;
  }

  const lines = existsSync(journal) ? readFileSync(journal, 'utf8') : '';
  const history = lines
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line) as Line)
    .map(line => ({ ...line, revisions: line.revisions.map(revisionWith) }));

  return createTree(ignoresCase, history, item => {
    for (const revision of item.revisions) {
      if (stored.has(revision.id)) continue;
      writeFileSync(join(folder, revision.id), revision.bytes);
      stored.set(revision.id, revision);
    }
    const line: Line = {
      ...item,
      revisions: item.revisions.map(({ id }) => id),
    };
    appendFileSync(journal, `${JSON.stringify(line)}\n`);
  });
}
