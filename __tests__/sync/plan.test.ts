import { formatOf } from '../../src/notes/formats';
import {
  conflictDayOf,
  conflictPath,
  reconcile,
  sameVersion,
} from '../../src/sync/plan';

const versions = ['A.md', 'B.md', 'A.qnote'].flatMap(path =>
  ['one', 'two', 'three'].flatMap(content =>
    [false, true].map(trashed => ({ path, content, trashed })),
  ),
);
const cases = [null, ...versions].flatMap(base =>
  versions.flatMap(ours =>
    versions.map(theirs => ({
      base,
      ours,
      theirs,
      ...reconcile(base, ours, theirs),
    })),
  ),
);
const textOf = (version: (typeof versions)[number] | null) =>
  version && `${formatOf(version.path)} ${version.content}`;

test('in every case, an edit that its own side has not deleted survives in its own format', () => {
  const losses = cases.filter(({ base, ours, theirs, result, copy }) => {
    const kept = [!result.trashed && textOf(result), copy && textOf(theirs)];
    return [ours, theirs].some(
      side =>
        !side.trashed &&
        textOf(side) !== textOf(base) &&
        !kept.includes(textOf(side)),
    );
  });
  expect(losses).toEqual([]);
});

test('a change on one side alone is taken as it is, with no copy', () => {
  const wrong = cases.filter(
    ({ base, ours, theirs, result, copy }) =>
      [ours, theirs].includes(base!) &&
      (copy || !sameVersion(result, base === ours ? theirs : ours)),
  );
  expect(wrong).toEqual([]);
});

test('a conflict copy lies beside its note in its own format, and is known by its name', () => {
  const path = conflictPath('Work/v1.2.md', 'Old.qnote', '2027-01-08');
  expect(path).toBe('Work/v1.2 (conflict 2027-01-08).qnote');
  expect(conflictDayOf(path)).toBe('2027-01-08');
  expect(
    conflictDayOf('A (conflict 2027-01-08)/Notes (conflict zones).md'),
  ).toBeNull();
});
