import { test } from 'node:test';
import { expect } from 'expect';
import type { RichMark, RichNode } from '../../src/notes/rich/types';
import { editorUnderTest } from '../support/editorPage';

const start = editorUnderTest();

const words = (text: string, ...marks: RichMark[]): RichNode => ({
  type: 'text',
  text,
  ...(marks.length && { marks }),
});
const node = (type: string, ...content: RichNode[]): RichNode => ({
  type,
  content,
});
const paragraph = (text: string) => node('paragraph', words(text));

const diagram = {
  ...node('diagram', paragraph('Inside')),
  attrs: { zoom: 2 },
  layer: [1],
};

test('Markdown shortcuts make blocks and marks, which the toolbar is told of', async () => {
  const host = await start();
  for (const [keys, text, active] of [
    ['## Title', '## Title', ['heading2']],
    ['a **b** `c` {Mod+i}d', 'a **b** `c` *d*', ['italic']],
    ['- a{Enter}{Tab}b', '- a\n  - b', ['bulletList']],
    ['- [ ] a{Mod+Enter}{Enter}b', '- [x] a\n- [ ] b', ['taskList']],
    ['{Mod+Shift+H}a{Mod+Shift+H} {Mod+Shift+C}b', '==a== `b`', ['code']],
    ['> a', '> a', ['blockquote']],
    ['```js{Enter}[[a', '```js\n[[a\n```', ['codeBlock']],
    [
      '[[notes.md]] [a](https://example.org) b',
      '[[notes.md]] [a](https://example.org) b',
      [],
    ],
  ] as const) {
    await host.open('rich', []);
    await host.type(keys);
    await host.holds(text);
    await host.hears('toolbar', { active });
  }
});

test('an address at the end of a sentence becomes a link', async () => {
  const host = await start();
  await host.open('rich', 'See');
  await host.type(' https://example.org/a. Then');
  expect(await host.body.innerText()).toBe('See https://example.org/a. Then');
  expect(await host.body.locator('a').getAttribute('href')).toBe(
    'https://example.org/a',
  );
});

test('a key sends only its block, and a tick changes only its task', async () => {
  const host = await start();
  await host.open('rich', 'One\n\n- [ ] same\n- [ ] same\n\nTwo');
  await host.type('!');
  await host.hears('changed', {
    splices: [{ from: 2, to: 3, insert: [paragraph('Two!')] }],
  });
  await host.page.getByRole('checkbox').nth(1).click();
  await host.holds('One\n\n- [ ] same\n- [x] same\n\nTwo!');
});

test('a table is made, filled and grown', async () => {
  const host = await start();
  await host.open('rich', []);
  await host.ask('run', 'table');
  await host.type('a{Tab}b{Tab}1{Tab}2{Tab}');
  await host.ask('run', 'removeRow');
  await host.holds('| a | b |\n| --- | --- |\n| 1 | 2 |');
});

test('blocks, marks and attributes that this version does not know survive edits around them', async () => {
  const host = await start();
  const holding = (text: string): RichNode[] => [
    diagram,
    node('listItem', paragraph('Out of place')),
    {
      ...node(
        'bulletList',
        node('listItem', paragraph('Item'), diagram, {
          ...node(
            'paragraph',
            words(
              'a',
              { type: 'bold', attrs: { weight: 900 } },
              { type: 'glow', attrs: { hue: 3 } },
            ),
            { type: 'mention', attrs: { id: 7 } },
            words(text),
          ),
          attrs: { textAlign: 'center' },
        }),
      ),
      attrs: { tight: true },
    },
  ];
  await host.open('rich', holding('end'));
  expect(host.told('changed')).toEqual([]);
  await host.type('ing');
  expect((await host.content()).body).toEqual(holding('ending'));
  await host.type('{Mod+a}{Mod+x}{Mod+v}');
  expect((await host.content()).body).toEqual(holding('ending'));
});

test("the assistant's result keeps what Markdown can't carry", async () => {
  const host = await start();
  const underlined = (text: string) =>
    node('paragraph', words('So '), words(text, { type: 'underline' }));
  const accept = async (text: string) => {
    const { noteId } = host;
    const { id, text: expected } = (await host.ask('capture', {
      noteId,
      limit: 1000,
    }))!;
    await host.ask('writePassage', {
      noteId,
      id,
      text,
      expected,
      how: 'replace',
    });
    return (await host.content()).body;
  };
  await host.open('rich', [underlined('teh one'), diagram, paragraph('Last')]);
  expect(await accept('So the one\n\nLast')).toEqual([
    underlined('the one'),
    diagram,
    paragraph('Last'),
  ]);
  expect(await accept('So the one\n\nLast\n\nNew')).toEqual([
    underlined('the one'),
    diagram,
    paragraph('Last'),
    paragraph('New'),
  ]);
});

test('a jump finds a heading, a block or a match, and the heading being read is told', async () => {
  const host = await start();
  const parts = Array.from(
    { length: 200 },
    (_, n) => `## Part ${n}\n\n---\n\n- Café${n} [[Link ${n}]] ^b${n}\n\n`,
  );
  await host.open('rich', parts.join(''), { focus: false });
  const found = host.page.locator('.found');
  await host.ask('jump', { anchor: 'Part 150' });
  await host.hears('scrolled', { away: true, heading: 150 });
  await host.page.getByRole('link', { name: 'Link 150' }).waitFor();
  await host.ask('jump', { text: 'cafe77' });
  expect(await found.textContent()).toBe('Café77');
  await host.ask('jump', { anchor: '^b9' });
  expect((await found.allTextContents()).join('')).toContain(
    'Café9 [[Link 9]]',
  );
});
