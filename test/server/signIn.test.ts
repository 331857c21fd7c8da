import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import {
  freshEmail,
  httpClient,
  startTestServer,
  type TestServer,
} from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
});
after(() => server.close());

async function mailed(email = freshEmail()) {
  expect((await server.send('POST /auth/code', { email })).status).toBe(200);
  return { email, code: server.mailbox.codeFor(email) };
}
const enter = (body: object) =>
  server.send<{
    accessToken: string;
    refreshToken: string;
    account: { id: string; email: string };
  }>('POST /auth/session', body);
const otherThan = (code: string, step = 1) =>
  String((Number(code) + step) % 1e6).padStart(6, '0');
const WRONG = { status: 401, body: { error: 'wrongCode' } };

test('a code mailed by SMTP opens a session for a new account', async () => {
  const { email, code } = await mailed();
  expect(server.mailbox.lastTo(email)).toMatchObject({
    from: { name: 'Quipu', address: 'quipu@example.com' },
    recipients: [email],
  });
  const { body } = await enter({ email, code });
  expect(body.account.email).toBe(email);
  const send = httpClient(server.url, body.accessToken);
  expect(await send('GET /billing/status')).toMatchObject({
    status: 200,
    body: { status: { proActive: false } },
  });
});

test('an address and a code are taken as people type them', async () => {
  const first = await enter(await mailed('a+b@example.com'));
  await server.send('POST /auth/code', { email: ' Ａ+B＠Example.com ' });
  const code = server.mailbox.codeFor('a+b@example.com');
  const wide = code.replace(/\d/g, digit => '０１２３４５６７８９'[+digit]);
  const again = await enter({
    email: 'A+B@EXAMPLE.COM',
    code: ` ${wide.slice(0, 3)} ${wide.slice(3)}\n`,
  });
  expect(again.body.account).toEqual(first.body.account);
});

test('what is not one mail address is refused, and nothing is sent', async () => {
  const sent = server.mailbox.letters.length;
  for (const email of [
    '',
    'a@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(300)}@example.com`,
    ['a@example.com'],
  ]) {
    expect((await server.send('POST /auth/code', { email })).status).toBe(400);
  }
  expect(server.mailbox.letters).toHaveLength(sent);
});

test('a code works once, even when it is entered twice at once', async () => {
  const proof = await mailed();
  const replies = await Promise.all([enter(proof), enter(proof), enter(proof)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  expect(await enter(proof)).toMatchObject(WRONG);
});

test('an expired code fails', async () => {
  const proof = await mailed();
  await sql`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`.execute(
    server.services.db,
  );
  expect(await enter(proof)).toMatchObject(WRONG);
});

test("one address's code does not sign in another", async () => {
  const { code } = await mailed();
  expect(await enter({ email: freshEmail(), code })).toMatchObject(WRONG);
});

test('four wrong guesses leave a code alive, and five end it', async () => {
  for (const [guesses, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const { email, code } = await mailed();
    const wrong = await Promise.all(
      Array.from({ length: guesses }, (_, index) =>
        enter({ email, code: otherThan(code, index + 1) }),
      ),
    );
    wrong.forEach(reply => expect(reply).toMatchObject(WRONG));
    expect((await enter({ email, code })).status).toBe(status);
  }
});

test('a late first mail still works, and using it ends the second', async () => {
  const first = await mailed();
  const second = await mailed(first.email);
  expect((await enter(first)).status).toBe(200);
  expect(await enter(second)).toMatchObject(WRONG);
});

test('an address gets five codes an hour, and more once it has passed', async () => {
  const email = freshEmail();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => server.send('POST /auth/code', { email })),
  );
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(3);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(3000);
  await sql`UPDATE counters SET expires_at = expires_at - interval '1 hour'`.execute(
    server.services.db,
  );
  await mailed(email);
});

test('guesses over many addresses are limited for each network', async () => {
  const from = (ip: string) =>
    server.send(
      'POST /auth/session',
      { email: freshEmail(), code: '000000' },
      { 'x-forwarded-for': ip },
    );
  await Promise.all(
    Array.from({ length: 120 }, (_, host) => from(`2001:db8:0:1::${host}`)),
  );
  expect((await from('2001:db8:0:1::ffff')).status).toBe(429);
  expect(await from('2001:db8:0:2::1')).toMatchObject(WRONG);
});

test('a relay that refuses is reported, and uses up no codes', async () => {
  const email = freshEmail();
  server.mailbox.refusing = true;
  for (let tries = 0; tries < 6; tries++) {
    expect(await server.send('POST /auth/code', { email })).toMatchObject({
      status: 502,
      body: { error: 'mailUnavailable' },
    });
  }
  server.mailbox.refusing = false;
  expect((await enter(await mailed(email))).status).toBe(200);
});

test('codes and tokens are in neither the database nor the log', async () => {
  const { email, code } = await mailed();
  const { body } = await enter(await mailed());
  const { rows } = await sql<{ row: string }>`
    SELECT t::text AS row FROM sessions t
    UNION ALL SELECT t::text FROM sign_in_codes t
    UNION ALL SELECT t::text FROM counters t`.execute(server.services.db);
  const kept = [...rows.map(({ row }) => row), ...server.log].join('\n');
  expect(kept).toContain('/auth/session');
  expect(kept).not.toMatch(new RegExp(`[ "(,]${code}\\b`));
  const secrets = [email, body.accessToken, ...body.refreshToken.split('.')];
  for (const secret of secrets) expect(kept).not.toContain(secret);
  for (const secret of [code, ...secrets]) {
    expect(kept).not.toContain(Buffer.from(secret).toString('hex'));
  }
});
