import fc from 'fast-check';
import { BodyCopy } from '../../src/editing/bodyCopy';
import { mergeBlocks, mergeText } from '../../src/editing/merge';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';

describe('merging text', () => {
  test.each([
    ['apart', 'teh cat', 'teh cat sat', 'the cat', 'the cat sat'],
    ['in one word', 'colour', 'colours', 'color', 'colors'],
    [
      'beside a link',
      'see [[Old]]',
      'see [[Old]]!',
      'see [[New]]',
      'see [[New]]!',
    ],
    ['the same on both sides', 'a teh b', 'a the b c', 'a the b', 'a the b c'],
    ['typing inside what was removed', 'a b c', 'a b x c', '', 'x '],
    ['emoji', '😀', '😀😁', '😂', '😂😁'],
    ['Chinese', '今天天气', '今天天气很好', '明天天气', '明天天气很好'],
  ])('%s', (_name, base, mine, theirs, merged) => {
    expect(mergeText(base, mine, theirs)).toBe(merged);
  });

  test('typing stays in its place through a replace-all on every line', () => {
    const base = Array.from({ length: 5000 }, (_, n) => `teh line ${n}\n`).join(
      '',
    );
    const mine = base.replace('line 2500', 'line 2500 typed');
    expect(mergeText(base, mine, base.replaceAll('teh', 'just the'))).toBe(
      mine.replaceAll('teh', 'just the'),
    );
  });
});

describe('merging blocks', () => {
  test.each([
    ['in different blocks', 'a\n\nb', 'a\n\nb!', 'A\n\nb', 'A\n\nb!'],
    [
      'in one list item',
      '- teh **b**',
      '- teh **bold**',
      '- the **b**',
      '- the **bold**',
    ],
    [
      'with a new paragraph',
      'teh a',
      'teh ab\n\nnext',
      'the a',
      'the ab\n\nnext',
    ],
    ['typing in a removed block', 'a\n\nb', 'a\n\nb!', 'a', 'a\n\nb!'],
    ['in a block that became another kind', 'a', 'ab', '# a', 'ab\n\n# a'],
  ])('%s', (_name, ...texts) => {
    const [base, mine, theirs, merged] = texts.map(text =>
      markdownToBlocks(text),
    );
    expect(mergeBlocks(base, mine, theirs)).toEqual(merged);
  });
});

test('the copy equals the text after any run of splices', () => {
  const splices = fc.array(
    fc.tuple(fc.nat(12), fc.nat(4), fc.string({ maxLength: 3 })),
    { maxLength: 30 },
  );
  fc.assert(
    fc.property(splices, steps => {
      let body = 'some text';
      const copy = new BodyCopy({ format: 'plain', body });
      for (const [at, length, insert] of steps) {
        const from = Math.min(at, body.length);
        const to = Math.min(from + length, body.length);
        copy.apply({ from, to, insert });
        body = body.slice(0, from) + insert + body.slice(to);
      }
      expect(copy.read().body).toBe(body);
    }),
    { seed: 1, numRuns: 500 },
  );
});
