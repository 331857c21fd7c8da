import fc from 'fast-check';
import { sentenceAround } from '../../src/notes/excerpt';
import { NOTE_FORMATS } from '../../src/notes/formats';
import { findAnchor } from '../../src/notes/links/anchors';
import { parseNote } from '../../src/notes/parse';
import type { NoteText, Span } from '../../src/notes/types';
import { countWords } from '../../src/notes/words';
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

const targets = (note: NoteText) =>
  parseNote(note).links.map(link => link.target);
const within = (text: string, span: Span | null) =>
  span && text.slice(span.from, span.to);

describe('links', () => {
  test('have the span of the whole and of the target alone', () => {
    const { body, links } = parseNote(
      markdown('---\r\na: 1\r\n---\r\nx\r\n![[ A#B|c]] [d](<E f.md#G> "h")'),
    );
    expect(
      links.map(link => [
        within(body, link),
        within(body, link.targetSpan),
        link.anchor,
      ]),
    ).toEqual([
      ['![[ A#B|c]]', 'A', 'B'],
      ['[d](<E f.md#G> "h")', 'E f.md', 'G'],
    ]);
  });

  test.each<[string, string[]]>([
    [
      '[[A\\|b]] [[C# notes]] [[Plan [draft] 2]] [[[D]]]',
      ['A', 'C# notes', 'Plan [draft] 2', 'D'],
    ],
    [
      '[a](B%20(2).md) [c](100%%20wool.md) [d](E)',
      ['B (2).md', '100% wool.md', 'E'],
    ],
    [
      '[a][b] [B] [b][] [c]\n\n[b]: B.md\n[unused]: U.md',
      ['B.md', 'B.md', 'B.md'],
    ],
    ['[[1]](https://example.com) [a](mailto:b@c.md) [d](#e) [[#F]]', []],
    ['\\[[A]] ``a ` [[B]]`` <code>[[C]]</code> ` [[D]]', ['D']],
    ['## Day\n\t- [[A]]\n\t\t- [[B]]', ['A', 'B']],
    ['a `b\n\n[[A]] c`', ['A']],
    ['[a](..\\in\\B.md) [c](D\\_e.md)', ['../in/B.md', 'D_e.md']],
    ['[a]([[B]]) [c]([[D e]])', ['B', 'D e']],
    ['<a\n  href="A.md"\n>a</a>', ['A.md']],
    ['<!--\n```\n[[A]]\n\n--> [[B]]\n\n100%% [[C]]', ['B', 'C']],
    ['> ```\n> [[A]]\n\n[[B]]', ['B']],
    ['````\n```\n[[A]]\n````\n[[B]]', ['B']],
    [
      '1. a\n\n   [[A]]\n\n       [[B]]\n   ```\n   [[C]]\n   ```\n\t- [[D]]',
      ['A', 'D'],
    ],
    ['$$\n[[1, 2]]\n$$\n\n$5 for [[A]], $6', ['A']],
    ['[^1]: See [[A]]\n\n    and [[B]]', ['A', 'B']],
    ['<!-- a -->\n    [[A]]\n\n[Source]: [[B]]', ['A', 'B']],
  ])('in %j are %j', (text, expected) => {
    expect(targets(markdown(text))).toEqual(expected);
  });

  test('to media and documents are files', () => {
    const text =
      '![[a.PNG|30]] [[b.pdf]] [![c](c.png?raw=1)](d.py) <video controls src="e%20f.mp4"> <img src=https://x.y/g.png>';
    const { links, files } = parseNote(markdown(text));
    expect(links).toEqual([]);
    expect(files.map(file => file.target)).toEqual([
      'a.PNG',
      'b.pdf',
      'd.py',
      'c.png',
      'e f.mp4',
    ]);
  });

  test('count in indented plain text', () => {
    expect(targets(plain('Jobs\n\n    see [[A]]'))).toEqual(['A']);
  });

  test("count in a header's values, however they are quoted, but not in its comments", () => {
    const note = headed(`up: [[A]], [[B]]\nby: '[[Cook''s]]' # [[Old]]`);
    expect(targets(note)).toEqual(['A', 'B', "Cook's"]);
    expect(parseNote(note).warning).toBeNull();
  });

  test("count where a header's value is one Markdown link", () => {
    const note = headed('up: "[A](My%20map.md)"\nabout: See [b](B.md) too');
    expect(targets(note)).toEqual(['My map.md']);
  });

  test('come with their sentence', () => {
    const parsed = parseNote(
      markdown('- First. Then **ask** [[Inn|the inn]], e.g. today. Last.'),
    );
    const sentence = sentenceAround(parsed, parsed.links[0]);
    expect(sentence.text).toBe('Then ask the inn, e.g. today.');
    expect(within(sentence.text, sentence)).toBe('the inn');
  });
});

test.each<[string, string[]]>([
  [
    '**#a** _#b_ (#c) #d,#e #f/ #2024/05 #🌱',
    ['a', 'b', 'c', 'd', 'e', 'f', '2024/05', '🌱'],
  ],
  ['<p style="color: #fff"> &#35; a#b [c](#d) [[E #f]] %% #g %% ##h #12', []],
])('the tags in %j are %j', (text, tags) => {
  expect(parseNote(markdown(text)).tags).toEqual(tags);
});

test('anchors name sections and blocks', () => {
  const parsed = parseNote(
    markdown(
      'Soups\n===\n## Step 1: *Mix* ##\nStir. ^stir\n# Bread\n## Step 1: Mix\n> Knead.\n\n^knead',
    ),
  );
  const part = (anchor: string) =>
    within(parsed.body, findAnchor(parsed, anchor));
  expect(parsed.headings.map(heading => heading.text)).toEqual([
    'Soups',
    'Step 1: Mix',
    'Bread',
    'Step 1: Mix',
  ]);
  expect(part('step-1-mix')).toBe('## Step 1: *Mix* ##\nStir. ^stir\n');
  expect(part('Bread#Step 1 Mix')).toContain('Knead');
  expect(part('^stir')).toBe('Stir. ^stir');
  expect(part('^knead')).toBe('> Knead.');
  expect(part('Cake')).toBeNull();
});

test('the snippet and the word count leave out markup, which search still finds', () => {
  const parsed = parseNote(
    markdown(
      '# Trip\n\n- [x] **Book** the [ferry](https://sail.example) &amp; snake_case_name %%secret%%\n- [ ] 2 * 3',
    ),
  );
  expect(parsed).toMatchObject({
    snippet: 'Book the ferry & snake_case_name 2 * 3',
    wordCount: 7,
    tasks: { done: 1, total: 2 },
  });
  expect(parsed.searchText).toMatch(/sail\.example.*secret/s);
});

test.each([
  ["Don't re-read it — ever.", 4],
  ['我用Python画图。', 5],
  ['안녕 세상', 2],
])('%s has %i words', (text, count) => {
  expect(countWords(text)).toBe(count);
});

test('a rich note is read by its text, not its JSON', () => {
  const note = rich(
    [
      { type: 'heading', attrs: { level: 2 }, content: [styled('Plan')] },
      line(
        '[[Sour',
        styled('dough]] #bake ', 'bold'),
        styled('[[No]] #no', 'code'),
        linked('inn', '../Inn.md'),
      ),
      { type: 'image', attrs: { src: 'media/a%20b.png' } },
      { type: 'aside', content: [line('[[Inside]]')] },
    ],
    'tags: [food]\nfavorite: true',
  );
  expect(targets(note)).toEqual(['Sourdough', '../Inn.md', 'Inside']);
  expect(parseNote(note)).toMatchObject({
    tags: ['food', 'bake'],
    favorite: true,
    files: [{ target: 'media/a b.png' }],
    headings: [{ level: 2, text: 'Plan' }],
    searchText: expect.not.stringContaining('paragraph'),
  });
});

describe('a header', () => {
  test('keeps numbers as they are written and placeholders as text', () => {
    expect(
      parseNote(
        headed('title: 007\ntags: [1.10]\nmade: {{date:YYYY}} {{time}}'),
      ),
    ).toMatchObject({
      headerTitle: '007',
      tags: ['1.10'],
      properties: { made: '{{date:YYYY}} {{time}}' },
      warning: null,
    });
  });

  test('gives no tag of over 256 characters', () => {
    const { tags } = parseNote(headed(`tags: [a, ${'b/'.repeat(129)}]`));
    expect(tags).toEqual(['a']);
  });

  test('reads curled quotes as quotes', () => {
    const note = headed('tags: [“a”, ‘b c’]\ndate: “2024-01-02”');
    expect(parseNote(note)).toMatchObject({
      tags: ['a', 'b-c'],
      day: '2024-01-02',
    });
  });

  test('with a mistake says on which line', () => {
    expect(parseNote(headed('a: 1\nb: c: d')).warning?.values.line).toBe(2);
  });

  test('may use aliases, but not to grow past the limit or for ever', () => {
    const levels = Array.from(
      { length: 40 },
      (_, n) => `k${n + 1}: &k${n + 1} [*k${n}, *k${n}]`,
    );
    expect(parseNote(headed('a: &a [x]\ntags: *a')).tags).toEqual(['x']);
    for (const yaml of [
      `k0: &k0 x\n${levels.join('\n')}`,
      'a: &a [*a]',
      `a: ${'x'.repeat(300_000)}`,
    ]) {
      expect(parseNote(headed(yaml))).toMatchObject({
        properties: {},
        warning: expect.anything(),
      });
    }
  });
});

test('any text parses, with spans that lie on what they name', () => {
  fc.assert(
    fc.property(
      textOf([...SIGNS, '\n', '\n', '\n\n', '[[A]]'], 60),
      fc.constantFrom(...NOTE_FORMATS),
      (typed, format) => {
        for (const text of [typed, `---\ntags: ${typed}\n---\n`]) {
          const { links, inlineTags, header, body } = parseNote({
            format,
            text,
          });
          for (const link of links.filter(({ kind }) => kind === 'wiki')) {
            expect(within(link.inHeader ? header! : body, link)).toMatch(
              /^!?\[\[.*\]\]$/,
            );
          }
          for (const tag of inlineTags) expect(body[tag.from]).toBe('#');
        }
      },
    ),
    SEEDED,
  );
});

// Anything quadratic would take far longer than the test is given.
test.each([
  '[',
  '[[a',
  '[a](',
  '` ``',
  '<a b="',
  '<!--',
  '*a ',
  '> ',
  '- ',
  ' ',
  '|-',
])('a megabyte of %j leaves the next paragraph readable', unit => {
  expect(
    targets(markdown(`${unit.repeat(1e6 / unit.length)}\n\n[[End]]`)),
  ).toEqual(['End']);
});
