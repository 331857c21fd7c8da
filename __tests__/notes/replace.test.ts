import fc from 'fast-check';
import { lineAround } from '../../src/notes/excerpt';
import { parseNote } from '../../src/notes/parse';
import { findMatches, replaceMatches } from '../../src/notes/replace';
import {
  headed,
  line,
  linked,
  markdown,
  plain,
  rich,
  SEEDED,
  SIGNS,
  styled,
  textOf,
} from './samples';

test('the query and the replacement are literal, and each match is replaced once', () => {
  const queries = textOf(SIGNS, 2).filter(Boolean);
  fc.assert(
    fc.property(
      textOf(SIGNS),
      queries,
      textOf([...SIGNS, '$&', '$1'], 3),
      (around, query, more) => {
        const text = around + query + around;
        expect(
          replaceMatches(
            plain(text),
            query,
            more + query,
            { matchCase: true },
            () => true,
          ),
        ).toBe(text.split(query).join(more + query));
      },
    ),
    SEEDED,
  );
});

test('case is ignored unless asked for, and so is the normal form', () => {
  const note = markdown('Café cafe\u0301 cafe');
  expect(replaceMatches(note, 'café', 'inn')).toBe('inn inn cafe');
  expect(replaceMatches(note, 'café', 'inn', { matchCase: true })).toBe(
    'Café inn cafe',
  );
  expect(replaceMatches(note, 'cafe', 'inn')).toBe('Café cafe\u0301 inn');
});

test("matches in a link's target are flagged, and left unless chosen", () => {
  const note = markdown('[[teh#teh|teh]] [teh](teh.md) https://a.b/teh teh');
  const flags = findMatches(note, 'teh').matches.map(match => match.inLink);
  expect(flags).toEqual([true, true, false, false, true, true, false]);
  expect(replaceMatches(note, 'teh', 'the')).toBe(
    '[[teh#teh|the]] [the](teh.md) https://a.b/teh the',
  );
  expect(
    replaceMatches(note, 'teh', 'the', {}, (_, index) => index === 0),
  ).toBe(note.text.replace('teh', 'the'));
});

test.each([
  ['**te**h end', 'the', '**the** end'],
  ['t**e**h end', 'the', 'the end'],
  ['t**eh end**', 'the', 'the **end**'],
  ['t***eh end***', 'the', 'the ***end***'],
  ['**a te**h b', '', '**a**  b'],
  ['a **teh** b', '', 'a  b'],
  ['`**te**h`', 'the', '`**te**h`'],
])(
  '"teh" in %j becomes %j with the marks intact',
  (before, replacement, after) => {
    expect(replaceMatches(markdown(before), 'teh', replacement)).toBe(after);
  },
);

test('marks can themselves be found and replaced', () => {
  expect(replaceMatches(markdown('**a** *b*'), '**', '__')).toBe('__a__ *b*');
});

test('in a rich note text is replaced across marks, and never the JSON', () => {
  const note = rich([
    line(styled('te', 'bold'), 'xt and ', linked('more', 'text.md')),
  ]);
  const found = findMatches(note, 'text');
  expect(
    found.matches.map(match => [lineAround(found, match).text, match.inLink]),
  ).toEqual([
    ['text and more', false],
    ['text.md', true],
  ]);
  expect(replaceMatches(note, 'text', '"a"')).toBe(
    rich([line(styled('"a"', 'bold'), ' and ', linked('more', 'text.md'))])
      .text,
  );
});

test('a note from a newer version is passed over', () => {
  const text = JSON.stringify({ version: 2, blocks: [line('teh')] });
  expect(replaceMatches({ format: 'rich', text }, 'teh', 'the')).toBe(text);
});

describe('in a header', () => {
  test("the note's own names are left unless chosen, as links use them", () => {
    const note = headed('title: teh?\naliases: [teh]');
    expect(findMatches(note, 'teh').matches).toHaveLength(2);
    expect(replaceMatches(note, 'teh', 'the')).toBe(note.text);
  });

  test('values change, and keys and comments do not', () => {
    const yaml = (word: string) =>
      `teh: ${word} # teh\nlist: ['${word}', "[[teh]]"]\nlong: |\n  ${word}`;
    expect(replaceMatches(headed(yaml('teh')), 'teh', 'the')).toBe(
      headed(yaml('the')).text,
    );
  });

  test('no replacement breaks the YAML', () => {
    const note = headed(`a: x n\nb: [x n, 'x n']\nc: "x\\nn"\nd: >-\n  x\n  n`);
    fc.assert(
      fc.property(textOf(SIGNS, 4), word => {
        const value = `x ${word}`;
        expect(
          parseNote(markdown(replaceMatches(note, 'n', word))).properties,
        ).toEqual({
          a: value,
          b: [value, value],
          c: `x\n${word}`,
          d: value,
        });
      }),
      SEEDED,
    );
  });
});
