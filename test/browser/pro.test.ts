import { afterEach, test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { LOCAL_STORE_KEYS } from '../../dev/localReceipt';
import { withdrawPro } from '../../server/db/grants';
import {
  agreeToAiNotice,
  enterMailedCode,
  field,
  says,
  signIn,
  signInAsPro,
  watchCalls,
} from '../support/account';
import { appUnderTest } from '../support/app';
import {
  backToLibrary,
  button,
  eventually,
  fromSidebar,
  menuItem,
  noteBody,
  phoneAndDesktop,
  tile,
  writeNote,
} from '../support/steps';
import { startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: WEB_ROOT => startTestServer({ env: { WEB_ROOT } }),
});
afterEach(() => {
  app.server.network.mend();
  app.server.mailbox.refusing = false;
});

const banner = (page: Page) => button(page, 'Advertisement for Quipu Pro');

const storeWill = (page: Page, outcome: string) =>
  page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [LOCAL_STORE_KEYS.outcome, outcome],
  );

for (const device of phoneAndDesktop) {
  test(`a free user's journey makes no request beyond the app's own files (${device})`, async () => {
    let calls: string[] = [];
    const page = await app.open(device, {
      prepare: opened => (calls = watchCalls(opened, app.url)),
    });
    await writeNote(page, 'Markdown', 'Knots', 'About #cords here.');
    expect(await banner(page).isVisible()).toBe(false);
    await writeNote(page, 'Rich', 'Dyes', 'Indigo.');
    await backToLibrary(page);
    const views = await page.getByRole('tab').all();
    for (const view of views.reverse()) await view.click();
    await fromSidebar(page, 'Settings');
    await button(page, 'Privacy').click();
    await says(page, 'We collect no data');
    await page.goto('/');
    await banner(page).click();
    await says(page, '1 week free, then $4.99 a month');
    expect(calls).toEqual([]);

    await button(page, 'Purchase').click();
    await enterMailedCode(page, app.server);
    await says(page, 'Pro is on');
    expect(calls).toContain('POST /billing/purchases');
    await button(page, 'Done').click();
    await tile(page, 'Knots').waitFor();
    await banner(page).waitFor({ state: 'hidden' });
  });
}

test('AI sends nothing for a signed-in free user, nor for a Pro user who declines the notice', async () => {
  const page = await app.open('phone');
  await signIn(page, app.server);
  await writeNote(page, 'Markdown', 'Knots', 'About cords.');
  const calls = watchCalls(page, app.url);
  const askAi = async () => {
    await button(page, 'AI').click();
    await menuItem(page, 'Suggest tags and title').click();
  };
  await askAi();
  await says(page, '$4.99 a month');
  expect(calls).toEqual([]);

  await button(page, 'Purchase').click();
  await button(page, 'Done').click();
  await askAi();
  await says(page, 'up to 20,000 characters, is sent to 127.0.0.1');
  await button(page, 'Cancel').click();
  await askAi();
  expect(calls).not.toContain('POST /ai/suggest');
  await agreeToAiNotice(page);
  await eventually(() => expect(calls).toContain('POST /ai/suggest'));
});

test('the Paywall tells of a silent store, and of a cancelled, failed or pending purchase', async () => {
  const page = await app.open('phone');
  await signIn(page, app.server);
  await storeWill(page, 'unreachable');
  await banner(page).click();
  await says(page, 'The store didn’t answer');
  expect(await button(page, 'Purchase').isDisabled()).toBe(true);
  await storeWill(page, '');
  await button(page, 'Try again').click();

  await button(page, 'Restore').click();
  await says(page, 'No active subscription was found');
  for (const [outcome, words] of [
    ['cancelled', 'You weren’t charged'],
    ['failed', 'The purchase didn’t go through'],
    ['pending', 'waiting for approval or payment'],
  ]) {
    await storeWill(page, outcome);
    await button(page, 'Purchase').click();
    await says(page, words);
  }

  await page.context().setOffline(true);
  await says(page, 'You’re offline');
  expect(await button(page, 'Purchase').isDisabled()).toBe(true);
  await storeWill(page, '');
  await page.context().setOffline(false);
  await says(page, 'Pro is on');
});

test('a purchase that the server missed is delivered by Restore', async () => {
  const page = await app.open('desktop');
  await signIn(page, app.server);
  app.server.network.fail('offline', /purchases/);
  await banner(page).click();
  await button(page, 'Purchase').click();
  await says(page, 'Your purchase is safe with the store');
  app.server.network.mend();
  await button(page, 'Restore').click();
  await says(page, 'Pro is on');
});

test('when Pro ends, the banner returns without moving the list, and notes stay readable', async () => {
  const page = await app.open('phone');
  await writeNote(page, 'Markdown', 'Knots', 'Still here.');
  const email = await signInAsPro(page, app.server);
  await banner(page).waitFor({ state: 'hidden' });
  const place = await tile(page, 'Knots').boundingBox();

  await withdrawPro(app.server.services.db, email);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await banner(page).waitFor();
  expect(await tile(page, 'Knots').boundingBox()).toEqual(place);
  await tile(page, 'Knots').click();
  await eventually(async () =>
    expect(await noteBody(page).innerText()).toContain('Still here.'),
  );
});

test('a support message that fails is kept, even over a restart, and then goes with priority', async () => {
  const page = await app.open('phone');
  const email = await signInAsPro(page, app.server);
  await fromSidebar(page, 'Settings');
  await button(page, 'Priority support').click();
  await field(page, 'Message').fill('The graph is empty.\nSince Monday.');
  await button(page, 'Send').click();
  await says(page, 'Add a subject');
  await field(page, 'Subject').fill('Graph');
  app.server.mailbox.refusing = true;
  await button(page, 'Send').click();
  await says(page, 'Your message is kept');

  app.server.mailbox.refusing = false;
  await page.reload();
  await button(page, 'Send').click();
  await says(page, 'Sent with priority');
  expect(app.server.mailbox.lastTo('support@example.com')).toMatchObject({
    subject: '[Priority] Graph',
    replyTo: [{ address: email }],
    text: expect.stringContaining('The graph is empty.\nSince Monday.'),
  });
  await page.reload();
  expect(await field(page, 'Message').inputValue()).toBe('');
});
