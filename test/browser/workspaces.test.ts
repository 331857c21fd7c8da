import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { listRemoteWorkspaces } from '../../contract/workspaces';
import { seriousFaults } from '../support/access';
import { enterMailedCode, field, says, watchCalls } from '../support/account';
import { appUnderTest } from '../support/app';
import {
  answerConsent,
  joinHome,
  startOnDrive,
  startRemotely,
} from '../support/connecting';
import { outsiderIn } from '../support/remotes';
import {
  button,
  createWorkspace,
  eventually,
  fromSidebar,
  menuItem,
  tile,
  writeNote,
} from '../support/steps';
import { connectionFor, linkedDevice } from '../support/syncWorld';
import { freshEmail, startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: WEB_ROOT => startTestServer({ env: { WEB_ROOT } }),
});

async function openWorkspaces(page: Page) {
  await fromSidebar(page, 'Settings');
  await button(page, 'Workspaces').click();
}

async function fromMenuOf(page: Page, name: string, item: string) {
  await button(page, `More for ${name}`).click();
  await menuItem(page, item).click();
}

test('on-device workspaces are added, renamed and switched with no request, and removed only after a warning', async () => {
  let calls: string[] = [];
  const page = await app.open('phone', {
    prepare: each => (calls = watchCalls(each, app.url)),
  });
  await writeNote(page, 'Plain', 'Diary');
  await openWorkspaces(page);
  await button(page, 'New workspace').click();
  await createWorkspace(page, 'Work');

  await openWorkspaces(page);
  await fromMenuOf(page, 'Home', 'Rename');
  await field(page, 'Workspace name').fill('Private');
  await button(page, 'Rename').click();
  await fromMenuOf(page, 'Private', 'Remove from this device');
  await says(page, 'Its note exists only on this device');
  await button(page, 'Cancel').click();
  await button(page, /^Private On this device/).click();
  await tile(page, 'Diary').waitFor();

  await openWorkspaces(page);
  for (const name of ['Work', 'Private']) {
    await fromMenuOf(page, name, 'Remove from this device');
    await button(page, 'Remove').click();
  }
  await says(page, 'Welcome to Quipu');
  expect(calls).toEqual([]);
});

test('a second device that signs in finds the workspace, and Reconnect mends a revoked drive', async () => {
  const drive = app.server.remotes.drives.drive_c;
  const laptop = await app.install('desktop');
  const email = await startOnDrive(laptop, app.server, 'OneDrive');
  drive.revokeAccess(email);
  await writeNote(laptop, 'Markdown', 'Plan', 'Waited');
  await button(laptop, 'Reconnect').first().click();
  await answerConsent(laptop, 'Continue to OneDrive', freshEmail());
  await says(laptop, 'That is another account on the drive');
  await answerConsent(laptop, 'Continue to OneDrive', email);
  await eventually(() =>
    expect(drive.filesOf(email).text('Home/Plan.md')).toContain('Waited'),
  );

  const phone = await app.install('phone');
  await joinHome(phone, app.server, email);
  await tile(phone, 'Plan').waitFor();
});

test('an on-device workspace moves into a folder that already holds notes', async () => {
  const page = await app.open('desktop');
  await writeNote(page, 'Markdown', 'Mine');
  await openWorkspaces(page);
  await fromMenuOf(page, 'Home', 'Move to a drive or share');
  await button(page, /^In a cloud drive/).click();
  await button(page, 'Sign in').click();
  const email = await enterMailedCode(page, app.server);
  const files = app.server.remotes.drives.drive_a.filesOf(email);
  files.put('Vault/Theirs.md', 'From before');

  await answerConsent(page, 'Connect Google Drive', email, 'Deny');
  await says(page, 'Access wasn’t allowed');
  await answerConsent(page, 'Connect Google Drive', email);
  await button(page, 'Vault').click();
  await button(page, 'Use this folder').click();
  await says(page, 'Google Drive › Vault');
  await says(page, '2 notes');
  await eventually(() => expect(files.paths('Vault')).toContain('Mine.md'));

  await fromMenuOf(page, 'Google Drive', 'Disconnect');
  await button(page, 'Disconnect').click();
  await button(page, 'Reconnect').click();
  await button(page, /^In a cloud drive/).click();
  await answerConsent(page, 'Connect Google Drive', email);
  await button(page, 'Vault').click();
  await button(page, 'Use this folder').click();
  await page
    .getByRole('group', { name: 'Home' })
    .getByText('Up to date')
    .waitFor();
  expect(files.paths('Vault')).toEqual([
    '.quipu-workspace',
    'Mine.md',
    'Theirs.md',
  ]);
});

test('connecting a share points at the field that is wrong, and a new folder can be made there', async () => {
  const { shares, sharesFolder } = app.server.remotes;
  const page = await app.install('phone');
  await startRemotely(page, app.server, 'On a network share');
  await button(page, 'Connect').click();
  await says(page, 'Enter a name or an address');

  await field(page, 'Host').fill('\\\\NAS\\Papers');
  await field(page, 'User').fill('me');
  await page.getByLabel('Password').fill('wrong');
  await button(page, 'Connect').click();
  await says(page, 'didn’t accept this user and password');
  await page.getByLabel('Password').fill(shares.password);
  await button(page, 'Connect').click();
  await says(page, 'no share with this name');
  expect(await seriousFaults(page)).toEqual([]);
  await field(page, 'Share').fill('Notes');
  await button(page, 'Connect').click();

  await button(page, 'New folder').click();
  await field(page, 'Folder name').fill('Work: 2027');
  await button(page, 'Create').click();
  await button(page, 'Use this folder').click();
  await says(page, 'No notes yet');
  await writeNote(page, 'Plain', 'List', 'Milk');
  await eventually(() =>
    expect(
      outsiderIn(sharesFolder).text('Notes/Work - 2027/List.txt'),
    ).toContain('Milk'),
  );
});

test('removing a workspace warns of edits that exist nowhere else, and leaves the files on the drive', async context => {
  const page = await app.install('desktop');
  const drive = app.server.remotes.drives.drive_b;
  const email = await startOnDrive(page, app.server);
  const files = drive.filesOf(email);
  await writeNote(page, 'Markdown', 'Sent', 'Safe');
  await eventually(() => expect(files.text('Home/Sent.md')).toContain('Safe'));

  app.server.network.fail('offline', / \/(workspaces|notes)/);
  context.after(() => app.server.network.mend());
  await writeNote(page, 'Markdown', 'Unsent');
  await openWorkspaces(page);
  await fromMenuOf(page, 'Home', 'Remove from this device');
  await says(page, '1 change has not synced yet, and will be lost');
  await button(page, 'Remove').click();
  await button(page, 'Try again').waitFor();
  app.server.network.mend();
  await button(page, 'Try again').click();

  await button(page, 'Add Home to this device').click();
  await tile(page, 'Sent').waitFor();
  await openWorkspaces(page);
  await says(page, 'Up to date');
  // Another device's edit, which has reached the server but not the drive.
  drive.fail('offline');
  context.after(drive.mend);
  const account = await app.server.signedIn({ email });
  const connection = connectionFor(app.url, account);
  const { workspaces } = await connection.call(listRemoteWorkspaces, {});
  const other = await linkedDevice(connection, workspaces[0].id);
  await other.add({ 'Elsewhere.md': '' });
  await other.settle();
  await fromMenuOf(page, 'Home', 'Remove from your account');
  await says(page, '1 change has not synced yet, and will be lost');
  await says(page, 'this may be the last copy');
  await button(page, 'Remove').click();
  await says(page, 'has no synced workspaces yet');
  expect(files.text('Home/Sent.md')).toContain('Safe');
});
