import { expect } from 'expect';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  savedPaths,
  snapshotTexts,
  watchStorage,
} from '../support/deviceStorage';
import { bodyIs, fileIs, fromNoteMenu, typeAtEnd } from '../support/openNote';
import {
  button,
  eventually,
  noteBody,
  phoneAndDesktop,
  writeNote,
  type Device,
} from '../support/steps';

const app = appUnderTest();

const snapshotRows = (page: Page) =>
  page.getByRole('group', { name: 'Snapshots' }).getByRole('button');

/** Rewrites the note, and waits ten minutes. */
async function writeVersion(page: Page, version: number) {
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.insertText(`version ${version}`);
  await page.keyboard.press('ControlOrMeta+s');
  await fileIs(page, 'Essay', `version ${version}`);
  await page.clock.fastForward('10:00');
  await eventually(async () =>
    expect((await snapshotTexts(page, 'Essay'))[0]).toBe(`version ${version}`),
  );
}

async function essayWithSnapshots(device: Device, count: number) {
  const page = await app.open(device, {
    prepare: fresh => Promise.all([watchStorage(fresh), fresh.clock.install()]),
  });
  await writeNote(page, 'Markdown', 'Essay', 'start');
  for (let version = 1; version <= count; version++)
    await writeVersion(page, version);
  return page;
}

for (const device of phoneAndDesktop) {
  test(`acceptance 3: a 31st snapshot pushes out the oldest, and the oldest of 30 is restored in full (${device})`, async () => {
    const page = await essayWithSnapshots(device, 30);
    const before = await snapshotTexts(page, 'Essay');
    expect([before.length, before.at(-1)]).toEqual([30, 'version 1']);
    await writeVersion(page, 31);
    expect(await snapshotTexts(page, 'Essay')).toEqual([
      'version 31',
      ...before.slice(0, -1),
    ]);

    await page.keyboard.type(' and more');
    await button(page, 'History').click();
    await snapshotRows(page).last().click();
    await button(page, 'Restore').click();
    await bodyIs(page, 'version 2');
    await button(page, 'History').click();
    await eventually(async () =>
      expect(await snapshotRows(page).count()).toBe(30),
    );
    expect((await snapshotTexts(page, 'Essay')).at(-1)).toBe('version 3');
  });

  test(`acceptance 4: restoring the older of two snapshots keeps the text that it replaces (${device})`, async () => {
    const page = await essayWithSnapshots(device, 2);
    await page.keyboard.type(' unsaved');
    await button(page, 'History').click();
    await snapshotRows(page).last().click();
    await page
      .getByRole('dialog')
      .getByText(/^version 2 unsaved\s1$/)
      .waitFor();
    await button(page, 'Restore').click();
    await bodyIs(page, 'version 1');
    expect(await snapshotTexts(page, 'Essay')).toEqual([
      'version 2 unsaved',
      'version 2',
      'version 1',
    ]);

    await noteBody(page).press('ControlOrMeta+z');
    await fileIs(page, 'Essay', 'version 2 unsaved');
  });
}

test('converting says first what would be lost, and History keeps the note in its old format', async () => {
  const page = await app.open('desktop', { prepare: watchStorage });
  await writeNote(page, 'Rich', 'Essay', 'Some **bold** words');
  await fromNoteMenu(page, 'Convert…');
  await page.getByText('Nothing in this note would be lost.').waitFor();
  await page.getByRole('radio', { name: 'Plain' }).click();
  await page.getByText('Bold, italic and other text styles').waitFor();
  await button(page, 'Convert to Plain').click();
  await noteBody(page).locator('strong').waitFor({ state: 'detached' });
  await typeAtEnd(page, '!');
  await fileIs(page, 'Essay', expect.stringMatching(/^Some bold words\s*!$/));
  expect(await savedPaths(page)).toEqual(['Essay.txt']);

  await button(page, 'History').click();
  await snapshotRows(page).filter({ hasText: 'Rich' }).click();
  await page.getByRole('dialog').getByText('Some **bold** words').waitFor();
  await button(page, 'Restore').click();
  await noteBody(page).locator('strong').getByText('bold').waitFor();
  expect(await savedPaths(page)).toEqual(['Essay.qnote']);
});
