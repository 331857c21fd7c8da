import { test } from 'node:test';
import { expect } from 'expect';
import { NOTE_FORMATS } from '../../src/notes/formats';
import { flatten } from '../../src/notes/rich/flatten';
import { editorUnderTest, type PageHost } from '../support/editorPage';

const start = editorUnderTest();

const wordItem = (level: number, marker: string, text: string) =>
  `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp;</span></span><![endif]>${text}<o:p></o:p></p>\n`;

const FORMATTED = {
  'a web page': [
    '<style>p{color:red}</style><h2 class="x">Rye</h2><p style="color:red">Use <b>dark</b> <a href="https://example.org/flour" target="_top">flour</a>.</p><ul><li><input type="checkbox" checked> Mix</li></ul><pre><code class="language-py"><div>if a:</div><div>    b()</div></code></pre>',
    '## Rye\n\nUse **dark** [flour](https://example.org/flour).\n\n- [x] Mix\n\n```py\nif a:\n    b()\n```',
  ],
  'titles in odd places': [
    '<details><summary>More</summary>Hid <img alt="🙂" src="https://example.org/e.png"> here</details><ul><li><h3>Card</h3></li></ul>',
    '**More**\n\nHid 🙂 here\n\n- **Card**',
  ],
  'the preview': [
    '<p><a href="#" data-link="Rye" data-from="1">Rye</a>, <a href="#" data-link="Rye" data-anchor="Why" data-from="1">why</a> <a class="tag" href="#" data-tag="bread">#bread</a></p>',
    '[[Rye]], [[Rye#Why|why]] #bread',
  ],
  Word: [
    `<p class=MsoNormal>Steps\nto take<o:p></o:p></p>${wordItem(1, '1.', 'Mix')}${wordItem(2, 'o', 'Slowly')}${wordItem(1, '2.', 'Bake')}`,
    'Steps to take\n\n1. Mix\n   - Slowly\n2. Bake',
  ],
  'Google Docs': [
    '<b style="font-weight:normal" id="docs-internal-guid-1"><p><span style="font-weight:700">Bold</span><span style="font-weight:400"> and not</span></p><p><span style="font-style:italic">Next</span></p></b>',
    '**Bold** and not\n\n*Next*',
  ],
};

const CODE = 'def __init__(a):\n\n\n    return a * b * c\n\tend';

async function linesOf(host: PageHost) {
  const { body } = await host.content();
  return typeof body === 'string' ? body : flatten(body).body;
}

for (const format of ['markdown', 'rich'] as const) {
  test(`a web page or a document pasted into a ${format} note keeps its words and structure, and one undo takes it back`, async () => {
    const host = await start();
    for (const [html, markdown] of Object.values(FORMATTED)) {
      await host.open(format, '');
      await host.paste({ 'text/html': html, 'text/plain': 'words' });
      await host.holds(markdown);
      await host.type('{Mod+z}');
      await host.holds('');
    }
  });
}

for (const format of NOTE_FORMATS) {
  test(`code pasted into a ${format} note keeps its blank lines and indents, and one undo takes it back`, async () => {
    const host = await start();
    const coloured =
      '<meta charset="utf-8"><div style="font-weight: normal;white-space: pre;"><div><span>def</span></div></div>';
    for (const html of ['', coloured]) {
      await host.open(format, '');
      await host.type('Typed{Enter}');
      await host.paste({
        'text/html': html,
        'text/plain': CODE.replaceAll('\n', '\r\n'),
      });
      expect(await linesOf(host)).toBe(`Typed\n${CODE}`);
      await host.type('{Mod+z}');
      expect(await linesOf(host)).toBe('Typed\n');
    }
  });
}

test('pasted into a line of Markdown, words keep their spaces and blocks get lines of their own', async () => {
  const host = await start();
  await host.open('markdown', 'ad');
  await host.type('{ArrowLeft}');
  await host.paste({ 'text/html': ' <b>b</b> ', 'text/plain': ' b ' });
  await host.holds('a **b** d');
  await host.paste({ 'text/html': '<h2>c</h2>', 'text/plain': 'c' });
  await host.holds('a **b** \n\n## c\n\nd');
});

test("a document's blank lines and indents arrive in a rich note", async () => {
  const host = await start();
  for (const html of [
    `<p>One</p><p><o:p>&nbsp;</o:p></p><p><span style='mso-tab-count:1'>&nbsp;&nbsp; </span>Two</p>`,
    '<p><span>One</span></p><br><p><span style="white-space:pre-wrap">\tTwo</span></p>',
  ]) {
    await host.open('rich', '');
    await host.paste({ 'text/html': html });
    expect(await linesOf(host)).toBe('One\n\n\tTwo');
  }
});
