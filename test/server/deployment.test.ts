import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import type { Tokens } from '../../contract/account';
import { administer, addressOfDatabase } from '../../dev/serverDatabase';
import { writeLocalReceipt } from '../../dev/localReceipt';
import { sweep } from '../../server/sweep';
import { buildServerApart } from '../support/builtServer';
import { throwawayDatabase } from '../support/database';
import { eventually } from '../support/steps';
import {
  freshEmail,
  httpClient,
  startTestServer,
  type TestServer,
} from '../support/testServer';

const WEB_APP = 'https://app.example.com';

let first: TestServer;
let built: Awaited<ReturnType<typeof buildServerApart>>;
/** The built server, as a second process on the first one's database. */
let url: string;

before(async () => {
  [first, built] = await Promise.all([startTestServer(), buildServerApart()]);
  const web = join(built.folder, 'web');
  mkdirSync(join(web, 'assets'), { recursive: true });
  writeFileSync(join(web, 'index.html'), '<title>Quipu</title>');
  writeFileSync(join(web, 'assets/app-1a2b.js'), '');
  const env = { ...first.env, WEB_ROOT: 'web', WEB_ORIGINS: WEB_APP };
  ({ url } = await built.start(env));
});
after(async () => {
  await built.remove();
  await first.close();
});

const complaint = (words: string[], env: object) =>
  built.run(words, { ...first.env, ...env }).then(
    () => 'no complaint',
    ({ code, stderr }) => `${code}: ${stderr}`,
  );

test('the server refuses to start, naming every setting that is missing or wrong', async () => {
  const said = await complaint(['main.mjs'], {
    SECRET_KEY: 'short secret',
    SMTP_URL: '',
    AI_MODEL: '',
    PUBLIC_URL: 'notes.example.com',
    APPLE_ENVIRONMENTS: 'Xcode',
    GOOGLE_PLAY_KEY_FILE: 'missing.json',
  });
  expect(said.match(/^1:|(?<=^ {2})[A-Z_]+/gm)).toEqual([
    '1:',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'AI_MODEL',
    'APPLE_ENVIRONMENTS',
    'GOOGLE_PLAY_KEY_FILE',
  ]);
  expect(said).not.toContain('short secret');
});

test('the server refuses to start without its database', async () => {
  const DATABASE_URL = addressOfDatabase('quipu_never_made');
  expect(await complaint(['main.mjs'], { DATABASE_URL })).toMatch(
    /^1: The database at DATABASE_URL cannot be used: .*quipu_never_made/,
  );
});

test('it serves the web app at any page, with its headers, and no file beside it', async () => {
  const page = await fetch(`${url}/note/1`, {
    headers: { accept: 'text/html' },
  });
  expect([page.status, await page.text()]).toEqual([
    200,
    '<title>Quipu</title>',
  ]);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining(
      "script-src 'self' 'wasm-unsafe-eval';",
    ),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  const asset = await fetch(`${url}/assets/app-1a2b.js`);
  expect(asset.headers.get('cache-control')).toContain('immutable');
  for (const path of ['/assets/gone.js', '/main.mjs', '/..%2Fmain.mjs']) {
    expect((await fetch(url + path)).ok).toBe(false);
  }
});

test('only the sites in WEB_ORIGINS may call it from a browser', async () => {
  const allowed = async (origin: string) => {
    const { headers } = await httpClient(url)('GET /health', undefined, {
      origin,
    });
    return headers.get('access-control-allow-origin');
  };
  expect(await allowed(WEB_APP)).toBe(WEB_APP);
  expect(await allowed('https://example.org')).toBeNull();
  const form = await fetch(`${url}/auth/sign-out`, {
    method: 'POST',
    body: '{}',
  });
  expect([form.status, form.headers.get('set-cookie')]).toEqual([400, null]);
});

test('each route that OpenAPI marks as private refuses a stranger', async () => {
  type Paths = Record<string, Record<string, { security?: unknown[] }>>;
  const send = httpClient(url);
  const { body } = await send<{ paths: Paths }>('GET /openapi.json');
  expect(JSON.stringify(body.paths['/auth/session'])).toContain('accessToken');
  const lines = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, { security }]) => security?.length)
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
  expect(lines).toContain('DELETE /auth/account');
  for (const line of lines) {
    expect([line, (await send(line)).status]).toEqual([line, 401]);
  }
});

test('two servers share codes, sessions and limits', async () => {
  const email = freshEmail();
  const second = httpClient(url);
  const statuses = [];
  for (const send of [
    first.send,
    second,
    first.send,
    second,
    first.send,
    second,
  ]) {
    statuses.push((await send('POST /auth/code', { email })).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  const code = first.mailbox.codeFor(email);
  const { body } = await second<Tokens>('POST /auth/session', { email, code });
  const onFirst = httpClient(first.url, body.accessToken);
  expect((await onFirst('GET /billing/status')).status).toBe(200);
  await second('POST /auth/sign-out', body);
  expect((await onFirst('GET /billing/status')).status).toBe(401);
});

test('servers that start together migrate once, and outlive a loss of the database', async context => {
  const database = await throwawayDatabase();
  context.after(database.drop);
  const env = { ...first.env, DATABASE_URL: database.url };
  const servers = await Promise.all([built.start(env), built.start(env)]);
  const allAre = (status: number) =>
    eventually(async () => {
      for (const server of servers) {
        expect((await fetch(`${server.url}/health`)).status).toBe(status);
      }
    });

  await allAre(200);
  await administer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  await administer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [database.name],
  );
  await allAre(503);
  await administer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
  await allAre(200);
  await Promise.all(servers.map(server => server.stop('SIGTERM')));
});

test(
  'on SIGTERM a request under way is finished before the process ends',
  { timeout: 60_000 },
  async () => {
    const server = await built.start(first.env);
    const { accessToken } = await first.signedIn({ pro: true });
    const { answer } = first.model;
    let exited;
    first.model.answer = async asked => {
      exited ??= server.stop('SIGTERM');
      await eventually(() =>
        expect(fetch(`${server.url}/health`)).rejects.toThrow(),
      );
      return answer(asked);
    };
    const send = httpClient(server.url, accessToken);
    expect(
      (await send('POST /ai/suggest', { text: 'Rye bread.' })).status,
    ).toBe(200);
    expect(await exited).toBe(0);
  },
);

test('the production server knows nothing of the local store', async () => {
  const { id, accessToken } = await first.signedIn();
  const purchase = {
    shop: 'appStore',
    receipt: writeLocalReceipt(id, Date.now() + 1e6),
  };
  const { body } = await httpClient(url, accessToken)(
    'POST /billing/purchases',
    purchase,
  );
  expect(body).toEqual({ error: 'notSetUp' });
});

test("the operator's command grants, lists and withdraws Pro", async () => {
  const { email, send } = await first.signedIn();
  const pro = (...words: string[]) =>
    built.run(['pro.mjs', ...words], { DATABASE_URL: first.env.DATABASE_URL });
  const status = async () => (await send('GET /billing/status')).body.status;

  await pro('grant', email.toUpperCase(), '2099-12-31');
  expect(await status()).toMatchObject({
    proActive: true,
    source: 'operator',
    proExpiresAt: Date.UTC(2099, 11, 31, 23, 59, 59),
  });
  await pro('grant', email);
  expect((await pro('list')).stdout).toContain(`${email} has Pro with no end`);
  await pro('withdraw', email);
  await expect(pro('grant', email, '2099-02-30')).rejects.toMatchObject({
    code: 1,
  });
  expect(await status()).toMatchObject({ proActive: false });
});

test('what has expired is deleted', async () => {
  const { db } = first.services;
  await first.signedIn();
  await sql`UPDATE sessions SET expires_at = now()`.execute(db);
  const { id } = await first.signedIn();
  await sweep(first.services);
  expect(
    await db.selectFrom('sessions').select('account_id').execute(),
  ).toEqual([{ account_id: id }]);
});
