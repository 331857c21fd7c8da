import { test } from 'node:test';
import { expect } from 'expect';
import { enterMailedCode, says } from '../support/account';
import { appUnderTest } from '../support/app';
import { buildServerApart } from '../support/builtServer';
import { SITE } from '../support/site';
import { standInTraces } from '../support/standInTraces';
import {
  button,
  fromSidebar,
  noteBody,
  openView,
  tile,
  writeNote,
} from '../support/steps';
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

test('no stand-in or test login is in the production builds', () => {
  expect(standInTraces(SITE)).not.toEqual([]);
  expect(standInTraces(app.server.built.folder)).toEqual([]);
});

test('the web app has a sound manifest, and after one visit all of it starts offline', async () => {
  const page = await app.open('desktop');
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({
    name: 'Quipu',
    display: 'standalone',
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.reload();
  await writeNote(page, 'Rich', 'Train', 'No signal');
  await page.reload();
  await noteBody(page).getByText('No signal').waitFor();
  await openView(page, 'Calendar');
  await tile(page, 'Train').waitFor();
});
