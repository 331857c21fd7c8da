import fc from 'fast-check';
import { splice } from '../../src/notes/splice';
import { wordDifferences } from '../../src/utils/difference';
import { passagesOf } from '../../src/utils/diffPassages';

const pairs = (before: string, after: string) =>
  wordDifferences(before, after).map(({ from, to, insert }) => [
    before.slice(from, to),
    insert,
  ]);

test('changes are whole words, and neighbours are one change', () => {
  expect(
    pairs(
      'what we reads is gone, and its not',
      'what we read is gone, and it’s not',
    ),
  ).toEqual([
    ['reads', 'read'],
    ['its', 'it’s'],
  ]);
  expect(pairs('a big red door', 'a small blue door')).toEqual([
    ['big red', 'small blue'],
  ]);
  expect(pairs('我喜欢苹果。', '我喜欢香蕉。')).toEqual([['苹果', '香蕉']]);
  expect(pairs('hi 👩‍🔬', 'hi 👩‍🚀')).toEqual([['👩‍🔬', '👩‍🚀']]);
});

test('the changes turn one text into the other, however many there are', () => {
  const word = fc.oneof(
    fc.constantFrom(' ', '\n', '.', 'the', '字', '😀'),
    fc.nat(400).map(n => `w${n} `),
  );
  const text = fc
    .array(word, { maxLength: 900, size: 'max' })
    .map(words => words.join(''));
  fc.assert(
    fc.property(text, text, (before, after) => {
      expect(splice(before, wordDifferences(before, after))).toBe(after);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('a change on each of 20,000 lines is found as 20,000 words', () => {
  const before = Array.from(
    { length: 20_000 },
    (_, n) => `line ${n} has teh word\n\n`,
  ).join('');
  const found = pairs(before, before.replaceAll('teh', 'the'));
  expect(found).toHaveLength(20_000);
  expect(new Set(found.map(String))).toEqual(new Set(['teh,the']));
});

describe('laid out for reading', () => {
  const filler = 'and so on '.repeat(500);

  test('long unchanged stretches are folded away', () => {
    const before = `${filler}old ${filler}`;
    const { passages, more } = passagesOf(
      before,
      wordDifferences(before, `${filler}new ${filler}`),
      5000,
    );
    expect(more).toBe(false);
    expect(passages).toEqual([
      [],
      [
        expect.stringMatching(/^.{100,140}$/),
        { index: 0, removed: 'old', added: 'new' },
        expect.stringMatching(/^.{100,140}$/),
      ],
      [],
    ]);
  });

  test('a large change is cut at the budget, and whole with a larger one', () => {
    const changes = wordDifferences('', filler);
    expect(passagesOf('', changes, 1000).more).toBe(true);
    expect(passagesOf('', changes, 6000)).toEqual({
      passages: [['', { index: 0, removed: '', added: filler }, '']],
      more: false,
    });
  });
});
