import { test } from 'node:test';
import { expect } from 'expect';
import { enterMailedCode, says } from '../support/account';
import { appUnderTest } from '../support/app';
import { buildServerApart } from '../support/builtServer';
import { button, fromSidebar } from '../support/steps';
import { startTestServer } from '../support/testServer';

/** The production builds of the web app and the server, with a test server's database and mailbox. */
const app = appUnderTest({
  async serve() {
    const built = await buildServerApart();
    await built.addWebApp();
    const parts = await startTestServer();
    const { url } = await built.start({ ...parts.env, WEB_ROOT: 'web' });
    return { url, parts, built, close: () => built.remove().then(parts.close) };
  },
});

test('in a browser the Paywall says where to buy, and Pro comes from the account', async () => {
  const { parts, built } = app.server;
  const page = await app.open('tablet');
  await fromSidebar(page, 'Settings');
  await button(page, 'Quipu Pro').click();
  await says(page, 'Buy Pro in Quipu for iPhone, iPad or Android');
  expect(await button(page, 'Purchase').count()).toBe(0);

  await button(page, 'Sign in').click();
  const email = await enterMailedCode(page, parts);
  await says(page, 'No active subscription was found');
  await built.run(['pro.mjs', 'grant', email], parts.env);
  await button(page, 'Restore').click();
  await says(page, 'Included with your server');
});
