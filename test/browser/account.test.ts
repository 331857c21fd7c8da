import { afterEach, test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { enterMailedCode, field, says, signIn } from '../support/account';
import { appUnderTest } from '../support/app';
import {
  backToLibrary,
  button,
  eventually,
  fromSidebar,
  tile,
  writeNote,
} from '../support/steps';
import { freshEmail, startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: WEB_ROOT => startTestServer({ env: { WEB_ROOT } }),
});
afterEach(() => app.server.network.mend());

async function openAccount(page: Page) {
  await fromSidebar(page, 'Settings');
  await button(page, 'Account').click();
  await button(page, 'Sign out').waitFor();
}

/** After a reload only the cookie is left, so a call that works then has used it. */
async function provesSession(page: Page) {
  await page.reload();
  await button(page, 'Sign out other devices').click();
  await says(page, 'Every other device is signed out');
}

test('signing in explains each slip, and keeps its token where scripts cannot read it', async () => {
  const page = await app.open('phone');
  const email = freshEmail();
  await fromSidebar(page, 'Settings');
  await button(page, 'Sign in').click();
  await field(page, 'Email address').fill('me@example');
  await button(page, 'Send code').click();
  await says(page, 'Enter an address such as');

  await field(page, 'Email address').fill(email);
  app.server.network.fail('offline', /auth/);
  await button(page, 'Send code').click();
  await says(page, 'The server can’t be reached');
  app.server.network.mend();
  await button(page, 'Send code').click();

  await field(page, 'Sign-in code').waitFor();
  const code = app.server.mailbox.codeFor(email);
  await field(page, 'Sign-in code').fill(
    code === '000000' ? '111111' : '000000',
  );
  await says(page, 'That code is wrong or has expired');
  await field(page, 'Sign-in code').fill(
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  await button(page, 'Account').click();
  await button(page, 'Sign out').waitFor();
  await provesSession(page);

  const [cookie] = await page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  const { headers } = app.server.network.requests.findLast(
    one => one.headers.authorization,
  )!;
  const readable = await page.evaluate(() =>
    JSON.stringify([document.cookie, localStorage, sessionStorage]),
  );
  expect(readable).toContain(email);
  expect(readable).not.toContain(cookie.value);
  expect(readable).not.toContain(headers.authorization!.split(' ')[1]);
});

test('a sign-out that the server missed reaches it at the next launch', async () => {
  const page = await app.open('desktop');
  await signIn(page, app.server);
  await openAccount(page);
  app.server.network.fail('offline', /auth/);
  const failed = page.waitForEvent('requestfailed');
  await button(page, 'Sign out').click();
  await Promise.all([failed, says(page, 'Signed out')]);
  expect(await page.context().cookies()).toHaveLength(1);

  app.server.network.mend();
  await page.reload();
  await eventually(async () =>
    expect(await page.context().cookies()).toEqual([]),
  );
});

test('an ended session asks to reconnect, and deleting the account keeps the notes', async () => {
  const page = await app.open('desktop');
  await writeNote(page, 'Markdown', 'Mine', 'Stays here.');
  const email = await signIn(page, app.server);
  const elsewhere = await app.server.signedIn({ email });
  await elsewhere.send('DELETE /auth/other-sessions');
  await openAccount(page);
  await button(page, 'Reconnect').click();
  expect(await field(page, 'Email address').inputValue()).toBe(email);
  await enterMailedCode(page, app.server, email);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await says(page, 'Your account is deleted');
  expect((await elsewhere.send('GET /billing/status')).status).toBe(401);
  await page.goto('/');
  await tile(page, 'Mine').waitFor();
});

test("a server on another site can be named, and gets none of the first one's tokens", async context => {
  const own = await startTestServer({ env: { WEB_ORIGINS: app.url } });
  context.after(own.close);
  const page = await app.open('phone');
  await signIn(page, app.server);
  await fromSidebar(page, 'Settings');
  await button(page, 'Server').click();
  await field(page, 'Server address').fill(
    `localhost:${new URL(own.url).port}`,
  );
  await button(page, 'Use this server').click();
  await field(page, 'Server address').waitFor({ state: 'hidden' });
  await backToLibrary(page);

  await signIn(page, own);
  const { requests } = own.network;
  const opened = requests.findIndex(
    ({ line }) => line === 'POST /auth/session',
  );
  expect(opened).toBeGreaterThan(0);
  for (const { headers } of requests.slice(0, opened + 1)) {
    expect([headers.authorization, headers.cookie]).toEqual([
      undefined,
      undefined,
    ]);
  }
  await openAccount(page);
  await provesSession(page);
});
