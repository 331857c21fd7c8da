import { after, afterEach, before, test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import { closeOtherSessions, type Tokens } from '../../contract/account';
import { readProStatus } from '../../contract/billing';
import type { ServerConnection } from '../../src/api/connection';
import { signedInDevice } from '../support/device';
import {
  freshEmail,
  httpClient,
  startTestServer,
  type TestServer,
} from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());
afterEach(() => server.network.mend());

const ask = (connection: ServerConnection | null) =>
  connection!.call(readProStatus, {});
const refresh = (refreshToken?: string) =>
  server.send<Tokens>('POST /auth/refresh', { refreshToken });
const SIGNED_OUT = { code: 'signedOut' };

/** Lets time pass for every session, and gives a way to count the refreshes from then on. */
async function letPass(time: string) {
  await sql`UPDATE sessions SET access_expires_at = access_expires_at - ${time}::interval,
                                expires_at = expires_at - ${time}::interval`.execute(
    server.services.db,
  );
  const { requests } = server.network;
  const from = requests.length;
  return () =>
    requests.slice(from).filter(({ line }) => line.includes('refresh')).length;
}

test('tokens are in the keychain and nowhere else, and outlast a restart', async () => {
  const device = await signedInDevice(server);
  const tokens = JSON.parse(
    device.keychain.get(device.connection.credentialRef)!,
  );
  const stored = [...device.storage.values()].join();
  expect(stored).toContain(device.email);
  expect(stored).not.toContain(tokens.accessToken);
  expect(stored).not.toContain(tokens.refreshToken);
  await letPass('89 days');
  await ask((await device.launch()).get().connection);
});

test('calls that get a 401 together share one refresh', async () => {
  const { connection } = await signedInDevice(server);
  const refreshes = await letPass('15 minutes');
  await Promise.all(Array.from({ length: 25 }, () => ask(connection)));
  expect(refreshes()).toBe(1);
});

test('a second 401 is not refreshed again', async () => {
  const { connection, get } = await signedInDevice(server);
  const refreshes = await letPass('0');
  server.network.fail('signedOut', /billing/);
  await expect(ask(connection)).rejects.toMatchObject(SIGNED_OUT);
  expect([refreshes(), get().lapsed]).toEqual([1, true]);
});

test('a refresh that is lost, or meets a failing server, signs nobody out', async () => {
  const { connection, get } = await signedInDevice(server);
  await letPass('15 minutes');
  for (const fault of [
    'lostReply',
    'offline',
    'failed',
    'lostReply',
  ] as const) {
    server.network.fail(fault, /refresh/, 1);
    await expect(ask(connection)).rejects.not.toMatchObject(SIGNED_OUT);
  }
  await ask(connection);
  expect(get().lapsed).toBe(false);
});

test('a keychain that fails at a refresh signs nobody out', async () => {
  const { connection, secrets, launch } = await signedInDevice(server);
  await letPass('15 minutes');
  const { write } = secrets;
  secrets.write = () => Promise.reject(new Error('locked'));
  await expect(ask(connection)).rejects.toThrow('locked');
  secrets.write = write;
  await ask((await launch()).get().connection);
});

test('a reused refresh token fails, and ends its session', async () => {
  const user = await server.signedIn();
  const { body: next } = await refresh(user.refreshToken);
  const send = httpClient(server.url, next.accessToken);
  expect((await user.send('GET /billing/status')).status).toBe(401);
  expect((await send('GET /billing/status')).status).toBe(200);

  expect((await refresh(user.refreshToken)).status).toBe(401);
  expect((await send('GET /billing/status')).status).toBe(401);
  expect((await refresh(next.refreshToken)).status).toBe(401);
});

test('neither kind of token does the work of the other', async () => {
  const { accessToken, refreshToken } = await server.signedIn();
  const send = httpClient(server.url, refreshToken);
  expect((await send('GET /billing/status')).status).toBe(401);
  expect((await refresh(accessToken)).status).toBe(401);
});

test('a session unused for 90 days lapses, and signing in reconnects the same account', async () => {
  const { connection, get, actions, email } = await signedInDevice(server);
  await letPass('90 days');
  await expect(ask(connection)).rejects.toMatchObject(SIGNED_OUT);
  expect(get()).toMatchObject({ lapsed: true, account: { email } });

  await actions.mailCode(email);
  await actions.signIn(email, server.mailbox.codeFor(email));
  expect(get()).toMatchObject({
    lapsed: false,
    account: { id: connection.accountId },
  });
  await ask(get().connection);
});

test("a browser's refresh token is only ever in an HttpOnly cookie", async () => {
  const email = freshEmail();
  await server.send('POST /auth/code', { email });
  const opened = await server.send('POST /auth/session', {
    email,
    code: server.mailbox.codeFor(email),
    refreshTokenIn: 'cookie',
  });
  const cookieOf = ({ headers }: typeof opened) => {
    const [cookie, ...attributes] = headers.get('set-cookie')!.split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']),
    );
    return { cookie };
  };
  const renewed = await server.send('POST /auth/refresh', {}, cookieOf(opened));
  expect(Object.keys({ ...opened.body, ...renewed.body }).sort()).toEqual([
    'accessToken',
    'account',
  ]);
  expect(cookieOf(renewed)).not.toEqual(cookieOf(opened));

  const out = await server.send('POST /auth/sign-out', {}, cookieOf(renewed));
  expect(cookieOf(out)).toEqual({ cookie: 'quipu_session=' });
  const late = await server.send('POST /auth/refresh', {}, cookieOf(renewed));
  expect(late.status).toBe(401);
});

test("signing out ends this device's session and no other", async () => {
  const device = await signedInDevice(server);
  const other = await signedInDevice(server, { email: device.email });
  const [stored] = device.keychain.values();
  await device.actions.signOut();
  expect([device.keychain.size, device.get().account]).toEqual([0, null]);
  expect((await refresh(JSON.parse(stored).refreshToken)).status).toBe(401);
  await ask(other.connection);
});

test('signing out works offline', async () => {
  const device = await signedInDevice(server);
  server.network.fail('offline', /./);
  await device.actions.signOut();
  expect(device.keychain.size).toBe(0);
  expect((await device.launch()).get().account).toBeNull();
});

test('a lost device can be signed out from another', async () => {
  const lost = await signedInDevice(server);
  const kept = await signedInDevice(server, { email: lost.email });
  const stranger = await signedInDevice(server);
  await kept.connection.call(closeOtherSessions, {});
  await expect(ask(lost.connection)).rejects.toMatchObject(SIGNED_OUT);
  await Promise.all([ask(kept.connection), ask(stranger.connection)]);
});

test('deleting an account leaves no row that names it', async () => {
  const device = await signedInDevice(server);
  const other = await server.signedIn({ email: device.email, pro: true });
  const everything = async () => {
    const { rows } = await sql<{ xml: string }>`
      SELECT schema_to_xml('public', true, false, '') AS xml`.execute(
      server.services.db,
    );
    return rows[0].xml;
  };
  const traces = new RegExp(`${other.id}|${other.email}`);
  expect(await everything()).toMatch(traces);
  await device.actions.eraseAccount();
  expect(await everything()).not.toMatch(traces);
  expect((await other.send('GET /billing/status')).status).toBe(401);
  expect([device.keychain.size, device.get().account]).toEqual([0, null]);
});

test('a token goes only to the server that issued it', async context => {
  const own = await startTestServer();
  context.after(own.close);
  const { connection, actions, get, launch, email } =
    await signedInDevice(server);

  // An update of the app that names another server leaves the session where it was.
  await ask((await launch(own.url)).get().connection);
  expect(own.network.requests).toEqual([]);

  await actions.chooseServer(`${own.url}/settings`);
  expect(get()).toMatchObject({ server: own.url, account: null });
  await actions.mailCode(email);
  await expect(ask(connection)).rejects.toMatchObject(SIGNED_OUT);
  expect(
    own.network.requests.map(({ line, headers }) => [
      line,
      headers.authorization,
    ]),
  ).toEqual([
    ['GET /health', undefined],
    ['POST /auth/code', undefined],
  ]);
});

test('an address where no Quipu server answers changes nothing', async () => {
  const { actions, get, connection } = await signedInDevice(server);
  await expect(
    actions.chooseServer(server.model.env.AI_BASE_URL),
  ).rejects.toThrow('account.refused.noAnswer');
  expect(get().server).toBe(server.url);
  await ask(connection);
});

test('coming to the front asks the server about Pro, and nothing for a free account', async () => {
  const { actions, get, email } = await signedInDevice(server);
  await server.grantPro(email);
  const asked = server.network.requests.length;
  await actions.catchUp();
  expect(server.network.requests).toHaveLength(asked);

  await get().billing.restore();
  server.network.fail('offline', /billing/, 1);
  await actions.catchUp();
  expect(get().pro.proActive).toBe(true);
  await sql`UPDATE entitlements SET expires_at = now()`.execute(
    server.services.db,
  );
  await actions.catchUp();
  expect(get().pro.proActive).toBe(false);
});
