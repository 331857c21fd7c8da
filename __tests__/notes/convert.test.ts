import fc from 'fast-check';
import { convertNote } from '../../src/notes/convert';
import { NOTE_FORMATS } from '../../src/notes/formats';
import { parseNote } from '../../src/notes/parse';
import { blocksOf } from '../../src/notes/rich/file';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';
import { everyNode } from '../../src/notes/rich/nodes';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';
import type { RichNode } from '../../src/notes/rich/types';
import type { NoteFormat, NoteText } from '../../src/notes/types';
import {
  headed,
  line,
  markdown,
  plain,
  rich,
  SEEDED,
  SIGNS,
  styled,
  textOf,
} from './samples';

const inFormat = (note: NoteText, format: NoteFormat) => ({
  format,
  text: convertNote(note, format).text,
});

const TRIP = headed(
  'tags: [trip] # soon',
  `# The *coast*

**Book [[Inn|the inn]]**, ~~or~~ ==camp== at <u>snake_case</u> \`[[no]]\` #to_do_ \\#plain
[Budget](../My%20budget.md "Sums") https://example.com/a_b 见<https://example.com>。costs $5 & 1 < 2

- [x] Tickets
  - Ferry
- [ ] Map

3. Pack
4. Leave

> Tides turn.
>
> \`\`\`sh
> echo [[no]]
> \`\`\`

| Day | Job |
| --- | --: |
| a\\|b | [[Rota\\|row]] |

![Gate](media/gate.png)

***

$$
a_1 * b
$$
`,
);

test('Markdown comes back from rich text as it was', () => {
  expect(inFormat(inFormat(TRIP, 'rich'), 'markdown')).toEqual(TRIP);
});

test.each([
  ['<br/>\n## Third', ['heading']],
  ['<BR> \n- [ ] Pack', ['taskList']],
  ['<img src="gate.png" width="80">\n> Tides', ['image', 'blockquote']],
  ['<div>\n## A\n</div>', ['paragraph', 'heading', 'paragraph']],
])('Markdown goes on under a tag: %j', (body, types) => {
  expect(markdownToBlocks(body).map(block => block.type)).toEqual(types);
});

test('the header, links, media and tags survive every conversion', () => {
  const meaning = (note: NoteText) => {
    const { header, links, files, tags } = parseNote(note);
    return {
      header,
      tags,
      targets: [...links, ...files].map(link => link.target),
    };
  };
  for (const from of NOTE_FORMATS) {
    for (const to of NOTE_FORMATS) {
      expect(meaning(inFormat(inFormat(TRIP, from), to))).toEqual(
        meaning(TRIP),
      );
    }
  }
});

test('a conversion lists what it would lose, and only that', () => {
  const lost = (note: NoteText, format: NoteFormat) =>
    convertNote(note, format).losses.sort();
  const note = markdown('> [!tip] a[^1] $b$ <kbd>c</kbd> %%d%% ![[E]]');
  expect(lost(note, 'rich')).toEqual([
    'callouts',
    'comments',
    'embeds',
    'footnotes',
    'html',
    'maths',
  ]);
  expect(lost(inFormat(TRIP, 'rich'), 'plain')).toEqual([
    'formatting',
    'headings',
    'media',
    'tables',
  ]);
  expect(lost(markdown('# A\n\n**b** [[C]]'), 'rich')).toEqual([]);
  expect(
    convertNote(rich([{ type: 'aside', content: [line('Kept')] }]), 'markdown'),
  ).toEqual({
    text: 'Kept\n',
    losses: ['unknownBlocks'],
  });
});

test('plain text becomes rich text sign for sign', () => {
  const note = plain('2 *3* 4\n    - indented\n\n\nEnd\n');
  expect(blocksOf(inFormat(note, 'rich').text)[0]).toEqual(
    line('2 *3* 4', { type: 'hardBreak' }, '    - indented'),
  );
  expect(inFormat(inFormat(note, 'rich'), 'plain')).toEqual(note);
});

test('nesting past the limit is refused', () => {
  expect(() => convertNote(markdown(`${'> '.repeat(300)}a`), 'rich')).toThrow(
    'tooDeep',
  );
});

test('any rich text comes back from Markdown with the same blocks, characters and styles', () => {
  const styles = fc.subarray(
    ['bold', 'code', 'highlight', 'italic', 'strike', 'underline'],
    { maxLength: 2 },
  );
  const words = fc
    .tuple(
      textOf(SIGNS, 5).filter(text => text.trim() !== ''),
      styles,
    )
    .map(([text, marks]) => styled(text, ...marks));
  const more = fc.array(
    fc.oneof(words, words, fc.constant({ type: 'hardBreak' })),
    { maxLength: 4 },
  );
  const inside = (types: string[], block: RichNode) =>
    types.reduceRight<RichNode>(
      (inner, type) => ({ type, content: [inner] }),
      block,
    );
  const places = fc.constantFrom<(block: RichNode) => RichNode>(
    block => block,
    block => ({ ...block, type: 'heading' }),
    block => inside(['blockquote'], block),
    block => inside(['bulletList', 'listItem'], block),
    block => inside(['taskList', 'taskItem'], block),
    block => inside(['table', 'tableRow', 'tableHeader'], block),
  );
  const seen = (blocks: RichNode[]) =>
    everyNode(blocks).flatMap(({ type, text, marks = [] }) => {
      if (text === undefined) return type === 'hardBreak' ? [] : type;
      const own = marks.map(mark => mark.type).filter(mark => mark !== 'link');
      return Array.from(
        text.replace(/[\s\u2060]/g, ''),
        character => character + own.join(),
      );
    });
  fc.assert(
    fc.property(
      fc
        .tuple(places, words, more)
        .map(([place, first, rest]) => [place(line(first, ...rest))]),
      blocks => {
        expect(seen(markdownToBlocks(blocksToMarkdown(blocks)))).toEqual(
          seen(blocks),
        );
      },
    ),
    SEEDED,
  );
});
