import type { Page } from 'playwright-core';
import { enterMailedCode } from './account';
import { button } from './steps';
import type { TestServer } from './testServer';

/** Presses a button that opens a stand-in drive's consent page, and answers there. */
export async function answerConsent(
  page: Page,
  opener: string,
  user: string,
  answer = 'Allow',
) {
  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: opener }).click();
  const popup = await opening;
  await popup.getByLabel('Drive account').fill(user);
  const closing = popup.waitForEvent('close');
  await button(popup, answer).click({ noWaitAfter: true });
  await closing;
}

/** From the first screen: picks a remote place and signs in. Gives the account's address. */
export async function startRemotely(
  page: Page,
  server: TestServer,
  place: string,
) {
  await page.getByRole('radio', { name: place }).click();
  await button(page, 'Continue').click();
  await button(page, 'Sign in').click();
  return enterMailedCode(page, server);
}

/** From the first screen to the Library of a workspace in the folder Home of a drive, whose user is the account's address. */
export async function startOnDrive(
  page: Page,
  server: TestServer,
  drive = 'Dropbox',
) {
  const email = await startRemotely(page, server, 'In a cloud drive');
  await answerConsent(page, `Connect ${drive}`, email);
  await button(page, 'Use a new folder, “Home”').click();
  await page.getByText('No notes yet').waitFor();
  return email;
}

/** From the first screen of another device to the Library of the account's workspace named Home. */
export async function joinHome(page: Page, server: TestServer, email: string) {
  await button(page, 'Already use Quipu? Sign in').click();
  await enterMailedCode(page, server, email);
  await button(page, 'Add Home to this device').click();
  await page.getByRole('tab', { name: 'Graph' }).waitFor();
}
