import { after, afterEach, before, test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import { provider, type RemoteConnection } from '../../contract/connections';
import { openRemote } from '../../server/connections/remotes';
import { readSettings } from '../../server/settings/settings';
import { startServer } from '../../server/start';
import { failsWith } from '../support/connectorSuite';
import { allowAt, connectStandIn, consentTo } from '../support/remotes';
import {
  freshEmail,
  httpClient,
  startTestServer,
  type TestServer,
} from '../support/testServer';

type Account = Awaited<ReturnType<TestServer['signedIn']>>;

let server: TestServer;
before(async () => void (server = await startTestServer()));
afterEach(() => {
  for (const drive of Object.values(server.remotes.drives)) drive.mend();
  Object.assign(server.remotes.shares, {
    down: false,
    password: 'open sesame',
  });
});
after(() => server.close());

const connectionsOf = async ({ send }: Account) =>
  (await send<{ connections: RemoteConnection[] }>('GET /connections')).body
    .connections;

const browse = async ({ send }: Account, { connectionId = '' }, path = '') =>
  (
    await send(
      `GET /connections/${connectionId}/folders?path=${encodeURIComponent(path)}`,
    )
  ).body;

async function answerFor({ send }: Account, site?: string) {
  const { body } = await send<{ url: string }>('POST /connections/consents', {
    provider: 'drive_b',
    site,
  });
  return allowAt(body.url, freshEmail());
}

const finish = async ({ send }: Account, answer: URL) =>
  (
    await send(
      'POST /connections/drives',
      Object.fromEntries(answer.searchParams),
    )
  ).body;

const secondServer = (env = {}) =>
  startServer(
    readSettings({ ...server.env, LOG_LEVEL: 'silent', ...env }),
    server.services,
  );

test('a drive that the operator has not set up is not offered, nor are shares without a list', async context => {
  const bare = await secondServer({
    DROPBOX_CLIENT_ID: '',
    DROPBOX_CLIENT_SECRET: '',
    GOOGLE_DRIVE_SCOPE: '',
    SMB_ALLOWED_HOSTS: '',
  });
  context.after(bare.close);
  const send = httpClient(bare.url, (await server.signedIn()).accessToken);
  expect((await send('GET /connections')).body).toEqual({
    drives: [
      { provider: 'drive_a', ownFilesOnly: true },
      { provider: 'drive_c', ownFilesOnly: false },
    ],
    shares: false,
    connections: [],
  });
  expect(
    (await send('POST /connections/consents', { provider: 'drive_b' })).body
      .error,
  ).toBe('notSetUp');
  await expect(connectStandIn(server, { send }, 'smb')).rejects.toThrow(
    'shareForbidden',
  );
});

test('a consent is finished once, and only by the session that began it', async () => {
  const account = await server.signedIn();
  const answer = await answerFor(account);
  expect(answer.href).toMatch(/^quipu:\/\/connected\?state=/);
  expect(await connectionsOf(account)).toEqual([]);
  for (const other of [
    await server.signedIn(),
    await server.signedIn(account),
  ]) {
    expect(await finish(other, answer)).toEqual({ error: 'consentExpired' });
  }
  expect(await finish(account, answer)).toMatchObject({
    kind: 'drive_b',
    lapsed: false,
  });
  expect(await finish(account, answer)).toEqual({ error: 'consentExpired' });
  expect(
    (await fetch(`${server.url}/connections/return${answer.search}`)).status,
  ).toBe(410);
});

test('a code is no good with another state, nor a state after its time', async () => {
  const account = await server.signedIn();
  const [mine, late] = [await answerFor(account), await answerFor(account)];
  const theirs = await answerFor(await server.signedIn());
  mine.searchParams.set('code', theirs.searchParams.get('code')!);
  expect(await finish(account, mine)).toEqual({ error: 'consentExpired' });
  await sql`UPDATE consents SET expires_at = now()`.execute(server.services.db);
  expect(await finish(account, late)).toEqual({ error: 'consentExpired' });
});

test("a browser's answer goes only to a site of this server's", async () => {
  const account = await server.signedIn();
  expect((await answerFor(account, server.url)).href).toContain(
    `${server.url}/connected#state=`,
  );
  const asked = { provider: 'drive_b', site: 'https://example.com' };
  expect(
    (await account.send('POST /connections/consents', asked)).body.error,
  ).toBe('otherSite');
});

test("one account can't see, use, mend or end another's connection", async () => {
  const [owner, stranger] = [await server.signedIn(), await server.signedIn()];
  const { place, share } = await connectStandIn(server, owner, 'smb');
  const { connectionId: reconnects } = place;
  const { password } = server.remotes.shares;
  for (const [line, body] of [
    [`GET /connections/${reconnects}/folders?path=`],
    [`POST /connections/${reconnects}/folders`, { path: 'Mine' }],
    [`DELETE /connections/${reconnects}`],
    ['POST /connections/consents', { provider: 'drive_a', reconnects }],
    [
      'POST /connections/shares',
      { host: 'nas', share, user: 'me', password, reconnects },
    ],
  ] as const) {
    expect((await stranger.send(line, body)).body).toEqual({
      error: 'notFound',
    });
    expect((await server.send(line, body)).body).toEqual({
      error: 'signedOut',
    });
  }
  expect(await connectionsOf(stranger)).toEqual([]);
  expect(await browse(owner, place)).toEqual({ folders: ['Notes'], notes: 0 });
});

test('no token or password is stored in the clear, returned or logged', async () => {
  const account = await server.signedIn();
  const { user, place } = await connectStandIn(server, account, 'drive_c');
  await connectStandIn(server, account, 'smb');
  server.remotes.drives.drive_c.expireTokens();
  server.remotes.drives.drive_c.fail('down', /token/);
  expect(await browse(account, place)).toEqual({ error: 'driveUnreachable' });

  const rows = await server.services.db
    .selectFrom('connections')
    .selectAll()
    .execute();
  const told = JSON.stringify(await connectionsOf(account));
  const seen = [told, ...server.log, ...rows.flatMap(Object.values)].join();
  // Each token of a stand-in drive begins with this.
  expect(seen).not.toContain(`${Buffer.from(user).toString('hex')}.`);
  expect(seen).not.toContain(server.remotes.shares.password);

  const settings = { ...server.services.settings, SECRET_KEY: 'another' };
  await failsWith(
    openRemote({ ...server.services, settings }, place),
    'reconnect',
  );
});

for (const kind of provider.options) {
  test(`${kind}: two servers that meet an expired token refresh it once between them`, async context => {
    const drive = server.remotes.drives[kind];
    const { place } = await connectStandIn(
      server,
      await server.signedIn(),
      kind,
    );
    const other = await secondServer();
    context.after(other.close);
    const remotes = await Promise.all(
      [server, other, server, other].map(({ services }) =>
        openRemote(services, place),
      ),
    );
    for (let round = 0; round < 2; round++) {
      drive.expireTokens();
      drive.requests.length = 0;
      await Promise.all(remotes.map(remote => remote.list(null)));
      expect(
        drive.requests.filter(line => line === 'POST /token'),
      ).toHaveLength(1);
    }
  });

  test(`${kind}: only the drive's own refusal asks for Reconnect, which takes the same account`, async () => {
    const drive = server.remotes.drives[kind];
    const account = await server.signedIn();
    const { place, user } = await connectStandIn(server, account, kind);
    drive.expireTokens();
    for (const fault of ['offline', 'down', 'busy', 'lostReply'] as const) {
      drive.fail(fault, /token/, 1);
      expect(await browse(account, place)).toEqual({
        error: 'driveUnreachable',
      });
    }
    expect((await browse(account, place)).folders).toEqual(['Notes']);

    const secondRefusal = () => drive.fail('expired', /drive|files/, 2);
    for (const lose of [() => drive.revokeAccess(user), secondRefusal]) {
      lose();
      expect(await browse(account, place)).toEqual({ error: 'reconnect' });
      expect(await connectionsOf(account)).toMatchObject([{ lapsed: true }]);
      const wrong = await consentTo(
        account.send,
        kind,
        freshEmail(),
        place.connectionId,
      );
      expect(wrong.body).toEqual({ error: 'otherDriveAccount' });
      await consentTo(account.send, kind, user, place.connectionId);
      expect(await connectionsOf(account)).toMatchObject([
        { id: place.connectionId, lapsed: false },
      ]);
      expect((await browse(account, place)).folders).toEqual(['Notes']);
    }
  });
}

for (const kind of ['drive_a', 'drive_b'] as const) {
  test(`${kind}: disconnecting, or deleting the account, revokes access and leaves the files`, async () => {
    const drive = server.remotes.drives[kind];
    for (const path of ['/connections/ID', '/auth/account']) {
      const account = await server.signedIn();
      const { place, user, files } = await connectStandIn(
        server,
        account,
        kind,
      );
      files.put('Notes/A.md', 'a');
      drive.expireTokens();
      expect(
        (await account.send(`DELETE ${path.replace('ID', place.connectionId)}`))
          .status,
      ).toBe(200);
      expect(drive.hasAccess(user)).toBe(false);
      expect(files.paths()).toEqual(['Notes/A.md']);
      await failsWith(openRemote(server.services, place), 'reconnect');
    }
  });
}

test('disconnecting works while the drive is down, and stops work that is under way', async () => {
  const account = await server.signedIn();
  const { place } = await connectStandIn(server, account, 'drive_a');
  const remote = await openRemote(server.services, place);
  server.remotes.drives.drive_a.fail('offline', /revoke/);
  await account.send(`DELETE /connections/${place.connectionId}`);
  expect(await connectionsOf(account)).toEqual([]);
  await failsWith(remote.list(null), 'reconnect');
});

test('folders can be browsed and made, but not out of bounds', async () => {
  const account = await server.signedIn();
  for (const kind of [...provider.options, 'smb'] as const) {
    const { place, files } = await connectStandIn(server, account, kind);
    const make = async (path: string) =>
      (
        await account.send(`POST /connections/${place.connectionId}/folders`, {
          path,
        })
      ).body;
    for (const name of ['A.md', 'B.txt', 'C.png', '.git/D.md'])
      files.put(`Notes/${name}`, '');
    expect(await make('Notes/Für mich')).toEqual({});
    expect(await browse(account, place, 'Notes')).toEqual({
      folders: ['Für mich'],
      notes: 2,
    });
    expect(await browse(account, place, 'Gone')).toEqual({
      error: 'noSuchFolder',
    });
    for (const path of ['', '../Out', 'Notes//A', '.hidden', 'a*b', 'a\nb']) {
      expect(await make(path)).toEqual({ error: 'invalid' });
    }
  }
});

test('connecting a share says which part is wrong, and keeps nothing until it works', async () => {
  const account = await server.signedIn();
  const login = {
    host: 'nas',
    share: 'Notes',
    user: 'me',
    password: server.remotes.shares.password,
  };
  const attempt = async (change: object) =>
    (await account.send('POST /connections/shares', { ...login, ...change }))
      .body.error;
  expect(await attempt({ password: 'wrong' })).toBe('wrongShareLogin');
  expect(await attempt({ share: 'None' })).toBe('noSuchShare');
  expect(await attempt({ host: 'nas:139' })).toBe('shareForbidden');
  for (const change of [
    { host: '-L' },
    { share: 'a/b' },
    { user: 'me%pw' },
    { password: '' },
    { password: 'a\nb' },
  ]) {
    expect(await attempt(change)).toBe('invalid');
  }
  server.remotes.shares.down = true;
  expect(await attempt({})).toBe('shareUnreachable');
  expect(await connectionsOf(account)).toEqual([]);

  server.remotes.shares.down = false;
  for (const change of [{}, { host: ' NAS ', share: 'notes' }])
    await attempt(change);
  expect(await connectionsOf(account)).toMatchObject([
    { kind: 'smb', smbHost: 'nas', user: 'me' },
  ]);
});

test("a share's old password is tried once, and then not until Reconnect", async () => {
  const { shares } = server.remotes;
  const account = await server.signedIn();
  const { place, share } = await connectStandIn(server, account, 'smb');
  const { password } = shares;
  for (shares.password of ['changed', password]) {
    expect(await browse(account, place)).toEqual({ error: 'reconnect' });
  }
  const reconnects = place.connectionId;
  await account.send('POST /connections/shares', {
    host: 'moved',
    share,
    user: 'new',
    password,
    reconnects,
  });
  expect((await browse(account, place)).folders).toEqual(['Notes']);
});
