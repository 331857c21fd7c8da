import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { seriousFaults } from '../support/access';
import { enterMailedCode, says } from '../support/account';
import { appUnderTest } from '../support/app';
import { joinHome, startOnDrive } from '../support/connecting';
import { chooseExport } from '../support/exportSteps';
import { pick } from '../support/importing';
import {
  backToLibrary,
  button,
  eventually,
  noteBody,
  saved,
  tile,
  writeNote,
  type Device,
} from '../support/steps';
import type { Texts } from '../support/syncDevice';
import {
  copyOf,
  folderOn,
  numberedNotes,
  placedWorkspace,
} from '../support/syncWorld';
import { startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: WEB_ROOT => startTestServer({ env: { WEB_ROOT } }),
});

const upToDate = (page: Page) => button(page, 'Sync: Up to date').waitFor();

async function syncNow(page: Page) {
  await button(page, /^Sync: /).click();
  await button(page, 'Sync now').click();
  await button(page.getByRole('dialog', { name: 'Sync' }), 'Close').click();
}

async function typeAtEnd(page: Page, words: string) {
  await noteBody(page).press('Control+End');
  await noteBody(page).pressSequentially(words);
  await saved(page);
}

async function onShare(device: Device, files: Texts) {
  const world = await placedWorkspace(app.server, 'smb', files);
  const page = await app.install(device, {
    prepare: each => each.clock.install(),
  });
  await joinHome(page, app.server, world.account.email);
  await upToDate(page);
  return { ...world, page };
}

test('acceptance 9: a note edited on two devices exists twice after sync, once titled "(conflict …)"', async () => {
  const laptop = await app.install('desktop');
  const email = await startOnDrive(laptop, app.server, 'Dropbox');
  const drive = folderOn(
    app.server.remotes.drives.drive_b.filesOf(email),
    'Home',
  );
  const driveHolds = (files: Texts) =>
    eventually(() => expect(drive.all()).toEqual(files));
  await writeNote(laptop, 'Markdown', 'Trip', 'Go by');
  await driveHolds({ 'Trip.md': 'Go by' });

  const phone = await app.install('phone');
  await joinHome(phone, app.server, email);
  await tile(phone, 'Trip').click();
  await noteBody(phone).waitFor();
  await phone.context().setOffline(true);
  await typeAtEnd(phone, ' train');
  await backToLibrary(phone);
  await says(phone, '1 change waiting to sync');
  await typeAtEnd(laptop, ' boat');
  await driveHolds({ 'Trip.md': 'Go by boat' });

  await phone.context().setOffline(false);
  const copy = copyOf('Trip');
  await driveHolds({ 'Trip.md': 'Go by train', [`${copy}.md`]: 'Go by boat' });
  await syncNow(laptop);
  for (const page of [phone, laptop]) {
    for (const title of ['Trip', copy]) await tile(page, title).waitFor();
  }
  await noteBody(laptop).getByText('Go by train').waitFor();
  await says(laptop, 'This note was edited in two places');

  await button(phone, 'Compare').click();
  await phone
    .getByRole('group', { name: 'Trip', exact: true })
    .getByText('train')
    .waitFor();
  expect(await seriousFaults(phone)).toEqual([]);
  await button(phone, `Keep this one: ${copy}`).click();
  await driveHolds({ 'Trip.md': 'Go by boat' });
});

test('"Share not reachable" leaves the notes usable, and a minute later sync tries again by itself', async t => {
  const { page, remote } = await onShare('desktop', { 'Plan.md': 'One' });
  const { remotes, network } = app.server;
  t.after(() => (remotes.shares.down = false));
  remotes.shares.down = true;
  await tile(page, 'Plan').click();
  await typeAtEnd(page, ' two');
  await says(page, 'Share not reachable');

  network.fail('offline', /^GET \/workspaces/);
  await typeAtEnd(page, ' three');
  await button(page, 'Sync: Offline').waitFor();
  remotes.shares.down = false;
  network.mend();
  await page.clock.fastForward('01:00');
  await upToDate(page);
  expect(remote.all()).toEqual({ 'Plan.md': 'One two three' });
});

test('an ended session offers Reconnect, and the waiting edit goes afterwards', async () => {
  const { page, account, remote } = await onShare('phone', {});
  await app.server.services.db
    .deleteFrom('sessions')
    .where('account_id', '=', account.id)
    .execute();
  await writeNote(page, 'Markdown', 'Plan', 'Waited');
  await backToLibrary(page);
  await button(page, 'Reconnect').click();
  await enterMailedCode(page, app.server, account.email);
  await eventually(() => expect(remote.all()).toEqual({ 'Plan.md': 'Waited' }));
});

test('when many files vanish, the app asks, and can put them back', async () => {
  const notes = numberedNotes(5);
  const { page, remote } = await onShare('tablet', notes);
  Object.keys(notes).forEach(remote.remove);
  await syncNow(page);
  await says(page, '5 files are gone from the folder');
  await button(page, 'Review').click();
  await button(page, 'Put them back').waitFor();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Put them back').click();
  await eventually(() => expect(remote.all()).toEqual(notes));
});

test('a picture goes from one browser to the share, and into an export on another', async t => {
  const picture =
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  const { page, account, remote } = await onShare('desktop', {});
  const folder = await mkdtemp(join(tmpdir(), 'quipu-sync-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'Map.md'), '![](map.svg)');
  await writeFile(join(folder, 'map.svg'), picture);
  await button(page, 'Import notes').click();
  await pick(page, 'Choose a folder', folder);
  await eventually(() => expect(remote.all()['map.svg']).toBe(picture));

  const other = await app.install('desktop');
  await joinHome(other, app.server, account.email);
  await tile(other, 'Map').click();
  const [file] = await Promise.all([
    other.waitForEvent('download'),
    chooseExport(other, 'HTML'),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toContain(btoa(picture));
});
