import fc from 'fast-check';
import { colourCode } from '../../src/export/highlight';
import { typesetMath } from '../../src/export/math';
import { renderNote } from '../../src/export/render';
import { plainTextOf } from '../../src/export/text';
import { noteTree } from '../../src/export/tree/noteTree';
import type { NoteContent } from '../../src/export/tree/parts';
import { parseNote } from '../../src/notes/parse';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';

type Options = Parameters<typeof renderNote>[1];

const markdown = (body: string) => ({ format: 'markdown', body }) as const;

const among = (notes: Record<string, string> = {}): Options => ({
  medium: 'preview',
  noteBehind: (_from, { target }) => (target in notes ? target : null),
  embeddedNote: id => markdown(notes[id]),
  fileBehind: (from, { target }) =>
    target.startsWith('gone') ? null : `blob:${from}/${target}`,
  labels: { loadImage: 'Load', missingFile: 'missing', backToText: 'Back' },
});

const blocks = (content: string | NoteContent, options = among()) =>
  renderNote(
    { id: 'A', ...(typeof content === 'string' ? markdown(content) : content) },
    options,
  );

/** Without the attributes that every block and every link has. */
const html = (...given: Parameters<typeof blocks>) =>
  blocks(...given)
    .map(block => block.html)
    .join('')
    .replace(/ (?:dir|data-(?:line|from|kind))="[^"]*"| href="#"/g, '');

const words = (...given: Parameters<typeof blocks>) =>
  html(...given)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

describe('Markdown', () => {
  test.each([
    [
      '**a** *b* ~~c~~ ==d `==`==',
      '<p><strong>a</strong> <em>b</em> <del>c</del> <mark>d <code>==</code></mark></p>',
    ],
    ['<font color=#f00>a</font>', '<p><span style="color:#f00">a</span></p>'],
    ['a == b == c', '<p>a == b == c</p>'],
    ['one\ntwo', '<p>one<br>two</p>'],
    [
      '&copy; &amp;lt; &#38;amp; &nope; AT&T',
      '<p>© &amp;lt; &amp;amp; &amp;nope; AT&amp;T</p>',
    ],
    ['3. a', '<ol start="3"><li><p>a</p></li></ol>'],
    ['a ^block-1', '<p>a</p>'],
    [
      'List<String> and <kbd>K</kbd>',
      '<p>List&lt;String&gt; and <kbd>K</kbd></p>',
    ],
    [
      'Return an <object> or a <script> here',
      '<p>Return an &lt;object&gt; or a &lt;script&gt; here</p>',
    ],
    ['`[[B]] #x` \\#y C# #12', '<p><code>[[B]] #x</code> #y C# #12</p>'],
    ['#Plan/Q1', '<p><a class="tag" data-tag="plan/q1">#Plan/Q1</a></p>'],
    ['$5 and $10', '<p>$5 and $10</p>'],
    ['次に**「保存」**を選ぶ', '<p>次に<strong>「保存」</strong>を選ぶ</p>'],
    ['a**"b"**c', '<p>a**&quot;b&quot;**c</p>'],
    ['Buy\n- ', '<p>Buy<br>- </p>'],
    ['[^none]', '<p>[^none]</p>'],
    ['a\u0000\u001b\ud800b', '<p>a␀␛\ufffdb</p>'],
    [
      '<a@example.com>',
      '<p><a href="mailto:a@example.com">a@example.com</a></p>',
    ],
  ])('%j', (body, expected) => {
    expect(html(body)).toBe(expected);
  });

  test.each([
    ['<div align="center">\n# A\n</div>', ['A']],
    ['<details><summary><code>a</code></summary>\n## A\n- b', ['A']],
    ['<br>\n# A', ['A']],
    ['So:\n$$a$$\n---', []],
    ['A\n===\nb\n-\n\nC\n--', ['A', 'C']],
    ['<div><pre>\n# A\n</pre></div>\n# B', ['B']],
    ['<div>\n```\n# A\n```', []],
    ['<div\n  title="a"\n>b</div>\n# A', ['A']],
  ])('%j shows the headings that its contents list', (text, headings) => {
    const shown = html(text).match(/(?<=<h\d>)[^<]*/g) ?? [];
    const listed = parseNote({ format: 'markdown', text }).headings;
    expect([shown, listed.map(one => one.text)]).toEqual([headings, headings]);
    expect(html(text)).not.toContain('blockquote');
  });

  test.each([
    ['So:\n$$a\n\n- b$$\n---', ['a\n\n- b']],
    ['$$\n\\text{if $n$}\n$$', ['\\text{if $n$}']],
    ['So $$\na\n$$\nand $$\nb\n$$', ['a', 'b']],
  ])('%j holds the formulas %j', (body, formulas) => {
    expect(html(body).match(/(?<=display"><code>)[^<]*/g)).toEqual(formulas);
  });

  test('items that are indented right under a heading are a list, and after a blank line code', () => {
    expect(html('# A\n\t- b\n\t\t- c\n\n\t- d\n# E\n\n\t- f')).toMatch(
      /^<h1>A<\/h1><ul.*b<\/p><ul>.*c.*d<\/p><\/li><\/ul><h1>E<\/h1><pre>/,
    );
  });

  test('a task without words has its checkbox', () => {
    const boxes = html('- [ ] \n  - a\n- [x]').match(/<input[^>]*>/g)!;
    expect(boxes.map(box => box.includes(' checked'))).toEqual([false, true]);
    expect(words('- [ ] \n  - a\n- [x]')).toBe('a');
  });

  test('the bare pipe of a wiki-link pushes no cell out of its table', () => {
    expect(words('|a|b|\n|-|-|\n|[[B|c]]|d|\n\ne')).toBe('a b c d e');
  });

  test('a rule under its first lines does not make a heading of a callout', () => {
    expect(html('> [!tip] A\n> b\n> ---')).toMatch(/"callout tip".*<span>A</);
  });

  test('only a link to a note that is known to be missing is dashed', () => {
    const body = '[[B#Top|b]] [[C]] [d](D%20e.md) [[#Here]] [[plan.pdf]]';
    expect(html(body, among({ B: '' }))).toBe(
      '<p><a class="link" data-link="B" data-anchor="Top">b</a> <a class="link unresolved" data-link="C">C</a> ' +
        '<a class="link unresolved" data-link="D e.md">d</a> <a class="link" data-link="" data-anchor="Here">Here</a> ' +
        '<a class="link" data-link="plan.pdf">plan.pdf</a></p>',
    );
    expect(
      html(body, { ...among(), noteBehind: () => undefined }),
    ).not.toContain('unresolved');
  });

  test('comments are hidden, also over blank lines, and do not end a table', () => {
    expect(words('a %%one\n\ntwo%% b <!-- three --> `%%c%%`')).toBe(
      'a b %%c%%',
    );
    expect(html('|a|\n|-|\n%%x%%\n|b|')).toContain('<td>b</td>');
  });

  test('a callout has a tone and a title, and folds except on paper', () => {
    const body = '> [!BUG]- Mind **this**\n> Inside';
    expect(html(body)).toBe(
      '<details class="callout danger"><summary class="callout-title"><span>Mind <strong>this</strong></span></summary><p>Inside</p></details>',
    );
    expect(html(body, { ...among(), medium: 'paper' })).not.toContain(
      'details',
    );
    expect(words('> [!tip]\n> Rest')).toBe('Tip Rest');
  });

  test('footnotes are numbered by first use, and none is lost', () => {
    expect(
      words('a[^z] b^[aside] c[^Z]\n[^spare]: Spare\n[^z]: Zed\n\n    More'),
    ).toBe('a 1 b 2 c 1 Zed More ↑ aside ↑ Spare ↑');
  });

  test('maths and code show as typed until their typesetters are handed in', () => {
    const body =
      '$a_1 * b_1 *c$\n\n$$\n\\frac12\n$$\n\n$\\nope{<}$\n\n```js\nlet a = "<";\n```';
    expect(words(body)).toBe(
      'a_1 * b_1 *c \\frac12 \\nope{&lt;} let a = &quot;&lt;&quot;;',
    );
    const typeset = html(body, { ...among(), typesetMath, colourCode });
    expect(typeset.match(/<math/g)).toHaveLength(2);
    expect(typeset).toContain('<span class="hljs-keyword">let</span>');
  });

  test('an edit leaves the HTML of the other blocks as it was', () => {
    const [, before] = blocks('a\n\n- [ ] b');
    expect(blocks('a\nand more\n\n- [ ] b')[1]).toEqual({
      html: before.html,
      line: 3,
    });
  });

  test('each checkbox knows its own line', () => {
    const line = fc.tuple(
      fc.constantFrom('', '', '  ', '    ', '\t', '> ', '> > ', '>   '),
      fc.constantFrom(
        '- [ ] @',
        '- [x] @',
        '* [ ] @',
        '1. [ ] @',
        '- - [ ] @',
        '- a',
        '-',
        '',
        '',
        'text',
        '# h',
        '[r]: x',
        '%%c%%',
        '%%',
        '```',
        '---',
        '<div>',
        '|a|',
        '|-|',
        '[!note]',
      ),
    );
    fc.assert(
      fc.property(fc.array(line, { maxLength: 14 }), parts => {
        const lines = parts.map((part, at) =>
          part.join('').replace('@', `task${at}`),
        );
        for (const block of blocks(lines.join('\n'))) {
          for (const [, offset, own] of block.html.matchAll(
            /data-line="(-?\d+)" aria-label="task(\d+)/g,
          )) {
            expect(block.line + Number(offset)).toBe(Number(own));
          }
        }
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('embeds', () => {
  const B =
    'Top[^1]\n\n## One\n\nFirst [r]\n\n- item ^it\n\n## Two\n\nSecond\n\n[r]: https://example.com\n[^1]: Aside';

  test.each([
    ['x ![[B#one]] y', 'x B › one One First r item y'],
    ['![[B#^it]]', 'B › ^it item'],
    ['![[B#Nowhere]]', 'B › Nowhere'],
    ['# ![[B]]', 'B'],
    ['![[B]]', 'B Top 1 One First r item Two Second Aside ↑'],
    ['![[#End]]\n\n# End\n\nOwn', 'End End Own End Own'],
  ])('%j', (body, expected) => {
    expect(words(body, among({ B }))).toBe(expected);
  });

  test('a cycle stops at a link', () => {
    expect(words('a ![[B]]', among({ A: '', B: 'b ![[A]] ![[B]]' }))).toBe(
      'a B b A B',
    );
  });

  test('notes that multiply each other stay bounded', () => {
    const notes = Array.from({ length: 9 }, (_, n) => [
      `N${n}`,
      `![[N${n + 1}]] `.repeat(20),
    ]);
    expect(
      html('![[N0]]', among(Object.fromEntries(notes))).match(/class="embed"/g),
    ).toHaveLength(1000);
  });

  test('an embedded note has its own files, and its boxes cannot be ticked', () => {
    const shown = html('![[B]]', among({ B: '- [ ] ![](p.png)' }));
    expect(shown).toContain('src="blob:B/p.png"');
    expect(shown).toContain('<input type="checkbox" disabled');
  });
});

describe('media', () => {
  test.each([
    [
      '![[p.png|A cord|300]]',
      '<img alt="A cord" width="300" src="blob:A/p.png"/>',
    ],
    ['![2024](a%20b.jpg)', '<img alt="2024" src="blob:A/a b.jpg"/>'],
    [
      '<img src=p.png width="60px">',
      '<img alt="" width="60" src="blob:A/p.png"/>',
    ],
    ['![](talk.m4a)', 'src="blob:A/talk.m4a"></audio>'],
    ['<video><source src="f.mp4"></video>', 'src="blob:A/f.mp4"></video>'],
    ['![](gone.png)', '<span>gone.png</span><small> missing</small>'],
  ])('%s', (body, expected) => {
    expect(html(body)).toContain(expected);
  });

  test('a remote image is a button until it is asked for', () => {
    const body = '![](https://example.com/p.png)';
    expect(html(body)).toMatch(
      /^<p><button [^>]*data-remote="https:\/\/example.com\/p.png"/,
    );
    expect(html(body, { ...among(), remoteImage: () => 'blob:copy' })).toBe(
      '<p><img alt="" src="blob:copy"/></p>',
    );
  });
});

describe('HTML in a note', () => {
  test('spans Markdown blocks, and keeps harmless styles', () => {
    expect(
      html(
        '<details open>\n\n<b style="color: red; position: fixed" id=x>a\n\n</details>\n\nb',
      ),
    ).toBe(
      '<details open=""> <p><strong style="color: red">a</strong></p></details><p>b</p>',
    );
  });

  test('never yields a script, a handler or a remote source', () => {
    const piece = fc.constantFrom(
      ...'<script>|</script>|<img src=x onerror=go()>|<img src="//example.com/p.png" srcset="//example.com/q.png">|<a href="javascript:go()">|<a href="java&#9;script:go()">|[a](javascript:go())|[a](data:text/html,x)|![a](data:text/html,x)|<iframe src="https://example.com">|<svg><script>|<style>@import "x"</style>|<p style="background:url(//example.com)">|<video poster="//example.com" src="//example.com/v.mp4">|<link href="x">|<base href="x">|<form action=x>|<math>|<!--|-->|<|>|"|\'|\n|\n\n|`|[[a" onclick="b]]|#"x|```"><b\n|$\\href{javascript:go()}{a}$|<td colspan="1 onload=x">|<constructor>'.split(
        '|',
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
        for (const [tag] of html(pieces.join(''), {
          ...among(),
          typesetMath,
        }).matchAll(/<[^>]*>/g)) {
          expect(tag).toMatch(/^<\/?\w+(?: [\w-]+(?:="[^"<]*")?)*\/?>$/);
          expect(tag).not.toMatch(
            /^<(?:script|style|iframe|svg|link|base|form)| (?:on\w+|srcset|poster)="| src="(?!blob:)| href="(?!https:)| style="[^"]*url/,
          );
        }
      }),
      { seed: 2, numRuns: 1500 },
    );
  });
});

test('a note nested past the limit is shown as it was typed, without its comments', () => {
  expect(words(`${'>'.repeat(150)} deep %%secret%%`)).toBe(
    `${'&gt;'.repeat(150)} deep`,
  );
});

test.each([
  [100, 100],
  [101, 0],
])('a list that is indented %i levels deep shows %i items', (length, items) => {
  const lines = Array.from(
    { length },
    (_, level) => `${'\t'.repeat(level)}- a`,
  );
  expect(html(lines.join('\n')).split('<li>')).toHaveLength(items + 1);
});

test('a wide table whose rows lack nearly all their cells is shown as it was typed', () => {
  const head = `${'|a'.repeat(200)}|\n${'|-'.repeat(200)}|\n`;
  expect(html(`${head}|b|\n`)).toContain('<td>b</td>');
  expect(html(head + '|b|\n'.repeat(200))).toMatch(/^<p>.*\|b\|<\/p>$/);
});

test('a rich note shows its marks, links, tasks and the text of unknown blocks', () => {
  const body = [
    ...markdownToBlocks('## H\n\n**a** [[B]] `#b`\n\n- [x] c'),
    { type: 'future', content: [{ type: 'text', text: '<d>' }] },
  ];
  expect(
    html({ format: 'rich', body }).replaceAll(' class="as-typed"', ''),
  ).toBe(
    '<h2>H</h2><p><strong>a</strong> <a class="link unresolved" data-link="B">B</a> <code>#b</code></p>' +
      '<ul><li class="task done"><input type="checkbox" checked disabled aria-label="c"/><p>c</p></li></ul><div>&lt;d&gt;</div>',
  );
});

test('a plain note keeps its signs and spaces, and has links', () => {
  expect(
    html(
      { format: 'plain', body: '*a*  <b>\n  [[B]] https://example.com/x.' },
      among({ B: '' }),
    ),
  ).toBe(
    '<p class="as-typed">*a*  &lt;b&gt;\n  <a class="link" data-link="B">B</a> <a href="https://example.com/x">https://example.com/x</a>.</p>',
  );
});

test('as plain text, a note keeps its bullets, boxes, addresses and cells', () => {
  const body =
    '# T\n\n**a** [[B|b]] [c](https://example.com)[^1] %%x%%\n\n2. d\n   - [x] e\n\n|f|g|\n|-|-|\n|1|2|\n\n[^1]: h';
  expect(plainTextOf(noteTree({ id: 'A', ...markdown(body) }, among()))).toBe(
    'T\n\na b c (https://example.com)[1]\n\n2. d\n   ☑ e\n\nf\tg\n1\t2\n\n[1] h',
  );
});
