import { test } from 'node:test';
import { expect } from 'expect';
import type { Command } from '../../src/editing/protocol';
import { editorUnderTest, type PageHost } from '../support/editorPage';
import { eventually } from '../support/steps';

const start = editorUnderTest();

const shows = (host: PageHost, lines: string[]) =>
  eventually(async () =>
    expect(await host.page.locator('.cm-line').allTextContents()).toEqual(
      lines,
    ),
  );

const preview = (host: PageHost) =>
  host.page.getByRole('region', { name: 'Preview' });

test('marks show only on the line with the cursor, and code holds no links', async () => {
  const host = await start();
  await host.open(
    'markdown',
    '# Title\n> **a** ==b== [c](https://example.org) [[D|d]]\n`[[E]] #f`\n*g*',
  );
  await shows(host, ['Title', 'a b c d', '[[E]] #f', '*g*']);
  expect(await host.page.locator('a').allTextContents()).toEqual(['c', 'd']);
  await host.ask('focus', { at: 'start' });
  await shows(host, ['# Title', 'a b c d', '[[E]] #f', 'g']);
  await host.type('{ArrowUp}');
  await host.hears('leftTop', { noteId: host.noteId });
  await host.page.getByRole('link', { name: 'c' }).click();
  await host.hears('followUrl', 'https://example.org');
});

test('a link or an image by label is drawn once the label is defined', async () => {
  const host = await start();
  const uses = '[a][One] [two][] [two] [b][none] ![Cord][pic]';
  const labels = ['[one]: https://example.org', '[pic]: <a b.png>'];
  await host.open('markdown', [uses, '', ...labels].join('\n'));
  await host.page.getByRole('img', { name: 'Cord' }).waitFor();
  await host.type('{Enter}[two]: Two.md');
  await shows(host, ['a two two [b][none] ', '', ...labels, '[two]: Two.md']);
  await host.page.getByRole('link', { name: 'a', exact: true }).click();
  await host.hears('followUrl', 'https://example.org');
});

test('a footnote of one word is no link, and an address keeps its brackets', async () => {
  const host = await start();
  const address = 'https://example.org/Rye_(grain)';
  for (const format of ['markdown', 'plain'] as const) {
    await host.open(format, `(See ${address}.)\n\n[^1]: Aside\n`);
    expect(await host.body.locator('a').allTextContents()).toEqual([address]);
  }
});

test('after each key the text looks as it does when it is painted afresh', async () => {
  const host = await start();
  const lines = [
    '# a',
    'b *c',
    'd* [[#a]]',
    'f',
    '',
    '- [ ] g',
    '  h',
    '> i',
    '---',
    '```js',
    'j',
    '```',
    '| k |',
    '|-|',
  ];
  await host.open('markdown', lines.join('\n'));
  const differing = await host.body.evaluate(async (body, count) => {
    const found: string[] = [];
    for (let line = 0; line < count; line++) {
      const last = body.querySelectorAll('.cm-line')[line];
      if (last) getSelection()!.collapse(last, last.childNodes.length);
      await new Promise(requestAnimationFrame);
      for (const key of 'x #y `*z**') {
        document.execCommand('insertText', false, key);
        await new Promise(settle => setTimeout(settle));
        const typed = body.cloneNode(true);
        const data = '{"call":"refresh"}';
        document.dispatchEvent(new MessageEvent('message', { data }));
        await new Promise(settle => setTimeout(settle));
        const afresh = body.cloneNode(true);
        for (const copy of [typed, afresh]) copy.normalize();
        if (!typed.isEqualNode(afresh)) found.push(`${line} ${key}`);
      }
    }
    return found;
  }, lines.length);
  expect(differing).toEqual([]);
  expect(host.told('changed').length).toBeGreaterThan(100);
});

test('lists continue and nest, brackets pair, and keys style the text', async () => {
  const host = await start();
  const expected = {
    '- a{Enter}b{Enter}{Enter}c': '- a\n- b\n\nc',
    '- [x] a{Enter}b{Mod+Enter}{Enter}c': '- [x] a\n- [x] b\n- [ ] c',
    '1. a{Enter}{Tab}b{Enter}c{Enter}d{Shift+Tab}':
      '1. a\n   1. b\n   2. c\n2. d',
    '- a{Enter}{Tab}b{Enter}{Enter}c': '- a\n  - b\n- c',
    '- a{Enter}{Tab}{Shift+Tab}b': '- a\n- b',
    '1. a{Enter}{Tab}{Enter}b': '1. a\n2. b',
    '> a{Enter}b{Enter}{Enter}c': '> a\n> b\n\nc',
    "(a [b](c)) it's": "(a [b](c)) it's",
    '```js{Enter}a{Enter}{Tab}b': '```js\na\n  b\n```',
    '```{Enter}a{Enter}```{Enter}b': '```\na\n```\nb',
    'a {Mod+b}b {Mod+b}c{Mod+i}{Mod+i}': 'a **b** c',
    '{Mod+b}{Mod+i}a{Mod+i}{Mod+b} b': '***a*** b',
    '{Mod+Shift+H}a{End} {Mod+Shift+C}b': '==a== `b`',
    'word{Shift+Home}=={End}': '==word==',
    'a b{Shift+Home}{Mod+b}{Mod+i}{Mod+b}': '*a b*',
    '| a | b |{Enter}|-|-|{Enter}| 1 | 2 |{Tab}3{Tab}4':
      '| a | b |\n|-|-|\n| 1 | 2 |\n| 3 | 4 |',
  };
  const written: Record<string, string> = {};
  for (const keys of Object.keys(expected)) {
    await host.open('markdown', '');
    await host.type(keys);
    written[keys] = await host.text();
  }
  expect(written).toEqual(expected);
});

test('the toolbar styles the selected lines, and a second press takes it back', async () => {
  const host = await start();
  const styled: [Command, string][] = [
    ['taskList', '- [ ] a\n- [ ] b'],
    ['orderedList', '1. a\n2. b'],
    ['heading2', '## a\n## b'],
    ['blockquote', '> a\n> b'],
    ['codeBlock', '```\na\nb\n```'],
    ['bold', '**a**\n**b**'],
  ];
  for (const [command, text] of styled) {
    await host.open('markdown', 'a\nb');
    await host.type('{Mod+a}');
    await host.ask('run', command);
    await host.holds(text);
    await host.hears('toolbar', { active: [command] });
    await host.ask('run', command);
    await host.holds('a\nb');
  }
});

test('a checkbox ticked where several lines read the same changes only its line, in both views', async () => {
  const host = await start();
  const tasks = (marks: string) =>
    `%%\n- [ ] same\n%%\n\n\`\`\`\n- [ ] same\n\`\`\`\n\n- [${marks[0]}] same\n  - [${marks[1]}] same\n\n> - [${marks[2]}] same\n> - [${marks[3]}] same\n`;
  await host.open('markdown', tasks('    '), { focus: false });
  await host.body.getByRole('checkbox').nth(1).click();
  await host.holds(tasks(' x  '));
  await host.configure({ mode: 'read' });
  await preview(host).getByRole('checkbox').nth(3).click();
  await preview(host).getByRole('checkbox').nth(1).click();
  await host.holds(tasks('   x'));
  await host.type('{Mod+z}');
  await host.holds(tasks(' x x'));
  expect(host.told('focused')).toEqual([]);
});

test('a table is drawn, and a click or an arrow key goes into its source', async () => {
  const host = await start();
  await host.open('markdown', 'Above\n\n| a | b |\n|-|-|\n| one | two |\n');
  await host.page.getByRole('cell', { name: 'one' }).click();
  await host.type('!{Mod+End}');
  await host.page.getByRole('cell', { name: 'one!' }).waitFor();
  await host.type('{ArrowUp}{Backspace}');
  await host.holds('Above\n\n| a | b |\n|-|-|\n| one! | two \n');
});

test('the preview follows typing, scrolls in step, and a cycle of embeds stops', async () => {
  const host = await start();
  const parts = Array.from(
    { length: 60 },
    (_, n) => `## Part ${n}\n\n![](a.png)\n\nWords ${n}. ^b${n}\n\n`,
  );
  await host.configure({ mode: 'split' });
  await host.open('markdown', parts.join(''));
  await host.type('![[Active recall]]');
  await preview(host).getByText('Memory fades.').waitFor();
  expect(await preview(host).getByText('Test yourself.').count()).toBe(1);

  const inStep = (part: string) =>
    eventually(async () => {
      for (const side of [host.body, preview(host)]) {
        expect(
          Math.abs((await side.getByText(part).boundingBox())!.y),
        ).toBeLessThan(40);
      }
    });
  await host.ask('jump', { anchor: 'part 30' });
  await inStep('Part 30');
  await host.hears('scrolled', { away: true, heading: 30 });
  await preview(host).hover();
  await preview(host)
    .getByText('Part 45')
    .evaluate(heading => heading.scrollIntoView());
  await inStep('Part 45');
  await host.configure({ mode: 'read' });
  await host.ask('jump', { anchor: '^b12' });
  await host.hears('scrolled', { heading: 12 });
  const { noteId } = host;
  const { body } = await host.content();
  await host.open('markdown', 'Another');
  await host.open('markdown', body, { noteId, focus: false });
  await host.hears('scrolled', { noteId, heading: 12 });
  await host.ask('jump', { heading: 20 });
  await host.configure({ mode: 'write' });
  await eventually(async () =>
    expect(
      Math.abs((await host.body.getByText('Part 20').boundingBox())!.y),
    ).toBeLessThan(80),
  );
});

test('a long note is drawn as it is read, with its footnotes, its tasks and all of it in a copy', async () => {
  const host = await start();
  const note = (mark: string) =>
    `${'Words.\n\n'.repeat(2000)}- [${mark}] Middle[^1]\n\n${'Words.\n\n'.repeat(2000)}[^1]: Aside`;
  const inView = (text: string) =>
    eventually(async () => {
      const box = await preview(host).getByText(text).boundingBox();
      expect(Math.abs(box!.y - 450)).toBeLessThan(450);
    });
  await host.configure({ mode: 'read' });
  await host.open('markdown', note(' '));
  await host.type('{End}');
  await preview(host).getByRole('link', { name: 'Back to the text' }).click();
  await inView('Middle');
  await preview(host).getByRole('checkbox').click();
  await host.holds(note('x'));
  await preview(host).getByRole('link', { name: '1' }).click();
  await inView('Aside');
  const drawn = () => preview(host).locator('p').count();
  expect(await drawn()).toBeLessThan(4000);
  await host.type('{Mod+a}{Mod+c}');
  expect(await drawn()).toBe(4002);
});

test('script in a note never runs, and a remote image loads only when asked for', async () => {
  const host = await start();
  const requests: string[] = [];
  host.page.on('request', request => requests.push(request.url()));
  await host.page.context().setOffline(true);
  await host.configure({ mode: 'split' });
  const ran = 'document.title="ran"';
  await host.open(
    'markdown',
    `<script>${ran}</script>\n\n<img src="a.png" onload='${ran}'>\n\n[tap](javascript:${ran})\n\n![Far](https://pictures.test/far.png)`,
  );
  await preview(host).getByText('tap').click();
  await host.body.getByText('tap').click();
  expect(host.told('fetchImage')).toEqual([]);
  await preview(host).getByRole('button', { name: 'pictures.test' }).click();
  await preview(host).getByRole('img', { name: 'Far' }).waitFor();
  expect(host.told('fetchImage')).toEqual(['https://pictures.test/far.png']);
  expect(host.told('followUrl')).toEqual([]);
  expect(await host.page.title()).toBe('Quipu');
  expect(requests.filter(url => url.startsWith('http'))).toEqual([]);
});

test('plain text has a focus mode, and word wrap that can be turned off', async () => {
  const host = await start('phone');
  await host.open('plain', `${'long '.repeat(60)}\n\n**one**\ntwo`);
  const overflows = () =>
    host.body.evaluate(body => body.scrollWidth > innerWidth);
  expect(await overflows()).toBe(false);
  await host.configure({ focusMode: true, wordWrap: false });
  expect(await overflows()).toBe(true);
  await eventually(async () => {
    const lit = await host.page
      .locator('.cm-line')
      .evaluateAll(lines =>
        lines
          .filter(line => getComputedStyle(line).opacity === '1')
          .map(line => line.textContent),
      );
    expect(lit.filter(Boolean)).toEqual(['**one**', 'two']);
  });
});
