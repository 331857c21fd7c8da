import { expect } from 'expect';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  savedPaths,
  snapshotTexts,
  watchStorage,
} from '../support/deviceStorage';
import { importNotes } from '../support/importing';
import {
  bodyIs,
  fileIs,
  fromNoteMenu,
  openNote,
  retitle,
  titleIs,
  typeAtEnd,
} from '../support/openNote';
import {
  button,
  eventually,
  noteBody,
  noteTitle,
  phoneAndDesktop,
  saved,
  writeNote,
} from '../support/steps';

const app = appUnderTest();
const start = () => app.open('desktop', { prepare: watchStorage });
const region = (page: Page, name: string) => page.getByRole('region', { name });
const linkInBody = (page: Page, words: string) =>
  noteBody(page).getByRole('link').filter({ hasText: words }).first();

for (const device of phoneAndDesktop) {
  test(`acceptance 2: in each format a tapped link creates its note, whose Backlinks list the source (${device})`, async () => {
    const page = await app.open(device);
    for (const format of ['Markdown', 'Rich', 'Plain'] as const) {
      await writeNote(
        page,
        format,
        `${format} A`,
        `Next comes [[${format} B]] again.`,
      );
      await linkInBody(page, `${format} B`)[
        device === 'phone' ? 'tap' : 'click'
      ]();
      await titleIs(page, `${format} B`);

      if (device === 'phone') await button(page, 'Backlinks').click();
      const source = button(
        region(page, 'Backlinks'),
        new RegExp(`^${format} A`),
      );
      expect(await source.innerText()).toContain(
        `Next comes ${format} B again.`,
      );
      await source.click();
      await titleIs(page, `${format} A`);
    }
  });
}

test('[[ completes a title or creates the note, and a mention becomes a link with one tap', async () => {
  const page = await start();
  await writeNote(page, 'Plain', 'Reading', 'On the forgetting curve.');
  await writeNote(page, 'Rich', 'Forgetting curve');
  await button(page, 'Link the mention in Reading').click();
  await fileIs(
    page,
    'Reading',
    expect.stringMatching(/^On the \[\[.*forgetting curve\]\]\.$/),
  );
  await button(region(page, 'Backlinks'), /^Reading/).waitFor();

  await writeNote(page, 'Markdown', 'Memory', '[[frgcu');
  const options = page
    .frameLocator('iframe[src*="editor"]')
    .getByRole('option');
  await options.filter({ hasText: 'Forgetting curve' }).click();
  await page.keyboard.type(' [[Sleep');
  await options.filter({ hasText: 'Create “Sleep”' }).click();
  await fileIs(page, 'Memory', '[[Forgetting curve]] [[Sleep]]');
  await button(region(page, 'Links in this note'), 'Sleep').click();
  await titleIs(page, 'Sleep');
});

test('a link in another case or accent form, or with a dot, opens the note that exists', async () => {
  const page = await start();
  await importNotes(page, {
    'Café v1.2.txt': 'the real one',
    'Source.md': '[[CAFE\u0301 V1.2]]',
  });
  await openNote(page, 'Source');
  await linkInBody(page, 'V1.2').click();
  await bodyIs(page, 'the real one');
  expect(await savedPaths(page)).toEqual(['Café v1.2.txt', 'Source.md']);
});

test('a rename asks, then rewrites only the targets of links', async () => {
  const page = await start();
  const links = (name: string) =>
    `[[${name}|shown]] [[${name}#Top]] ![[${name}#^b1]] \`[[Plan]]\` [[Planet]]`;
  await importNotes(page, { 'Source.md': links('Plan'), 'Plan.md': 'body' });
  await openNote(page, 'Plan');

  await retitle(page, 'Scheme');
  await page.getByText('1 note links to “Plan”').waitFor();
  await button(page, 'Cancel').click();
  await titleIs(page, 'Plan');

  await retitle(page, 'Scheme');
  await button(page, 'Update links').click();
  await fileIs(page, 'Source', links('Scheme'));
  expect(await snapshotTexts(page, 'Source')).toEqual([links('Plan')]);

  await retitle(page, 'Outline');
  await button(page, 'Rename only').click();
  await fileIs(page, 'Outline', 'body');
  await fileIs(page, 'Source', links('Scheme'));
});

test('a pause in the middle of a title does not take over the links to that half', async () => {
  const page = await start();
  await writeNote(page, 'Markdown', 'Source', '[[Bread]] ');
  await button(page, 'New note').click();
  await button(page, 'Markdown').click();
  await titleIs(page, 'Untitled');
  await noteTitle(page).fill('Bread');
  await fileIs(page, 'Bread', '');
  await page.keyboard.type(' knife\nsharp');
  await fileIs(page, 'Bread knife', 'sharp');
  await fileIs(page, 'Source', '[[Bread]] ');
});

test('a rename of only case or accents leaves one note, with its text and history', async () => {
  const page = await start();
  await writeNote(page, 'Markdown', 'resume', 'text');
  await button(page, 'History').click();
  await button(page, 'Take a snapshot now').click();
  await button(page, 'Close').click();
  for (const title of ['Resume', 'Résumé']) {
    await retitle(page, title);
    await fileIs(page, title, 'text');
    expect(await savedPaths(page)).toEqual([`${title}.md`]);
    expect(await snapshotTexts(page, title)).toEqual(['text']);
  }
});

test('a note renamed or restored onto a name in use is numbered, and an empty title is refused', async () => {
  const page = await start();
  await writeNote(page, 'Markdown', 'Plan', 'first');
  const first = page.url();
  await writeNote(page, 'Markdown', 'plan', 'second');
  await titleIs(page, 'plan (2)');
  await retitle(page, '  ');
  await page.getByRole('alert').getByText('A note needs a title.').waitFor();
  await titleIs(page, 'plan (2)');

  await openNote(page, 'Plan');
  await fromNoteMenu(page, 'Move to Trash');
  await page.waitForURL(url => url.href !== first);
  await writeNote(page, 'Markdown', 'Plan', 'third');
  await page.goto(first);
  await page.getByText('This note is in the Trash.').waitFor();
  expect(await noteTitle(page).isEditable()).toBe(false);
  await button(page, 'Restore').click();
  await titleIs(page, 'Plan (3)');
  await fileIs(page, 'Plan (3)', expect.stringMatching(/first$/));
  await fileIs(page, 'Plan', 'third');
});

test('a title that cannot be a file name gets a safe one, and it and its links still work', async () => {
  const page = await start();
  const title = `.A/B: what? * ${'字'.repeat(90)}`;
  await writeNote(page, 'Markdown', title, 'kept');
  await typeAtEnd(page, ' whole');
  await writeNote(page, 'Markdown', 'Source', ' ');
  await page.keyboard.insertText(`[[${title}|odd one]]\n`);
  await fileIs(page, 'Source', expect.stringContaining('odd one'));
  await saved(page);
  await page.reload();
  await linkInBody(page, 'odd one').click();
  await titleIs(page, title);
  await bodyIs(page, 'kept whole');
  await eventually(async () => {
    const [path, ...others] = await savedPaths(page);
    expect(path).toMatch(/^[^./:?*][^/:?*]+\.md$/);
    expect(Buffer.byteLength(path)).toBeLessThanOrEqual(255);
    expect(others).toEqual(['Source.md']);
  });
});
