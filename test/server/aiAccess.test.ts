import { after, afterEach, before, test } from 'node:test';
import { expect } from 'expect';
import { AI_TEXT_LIMIT } from '../../contract/ai';
import { cannedAnswer } from '../../dev/cannedAnswers';
import { modelFaults } from '../../dev/serverModel';
import { grantPro } from '../../server/db/grants';
import { postJson } from '../../server/services/postJson';
import { eventually } from '../support/steps';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer({ env: { AI_DAILY_QUOTA: '3' } });
});
after(() => server.close());
afterEach(() => {
  Object.assign(server.model, { fault: null, answer: cannedAnswer });
  server.prompts.length = 0;
});

const SUGGEST = 'POST /ai/suggest';
const NOTE = { text: 'The marzipan recipe is a family secret.' };

test('a caller without Pro is refused on every AI route, and the model hears nothing', async () => {
  const { send } = await server.signedIn();
  const { body } = await send<{ paths: object }>('GET /openapi.json');
  const paths = Object.keys(body.paths).filter(path => path.startsWith('/ai/'));
  expect(paths).toContain('/ai/suggest');
  for (const path of paths) {
    expect((await send(`POST ${path}`, NOTE)).status).toBe(402);
    expect((await server.send(`POST ${path}`, NOTE)).status).toBe(401);
  }
  expect(server.prompts).toEqual([]);
});

test('Pro is checked on each call, not once a session', async () => {
  const { send, email } = await server.signedIn({ pro: true });
  expect((await send(SUGGEST, NOTE)).status).toBe(200);
  await grantPro(server.services.db, email, new Date(Date.now() - 60_000));
  expect((await send(SUGGEST, NOTE)).status).toBe(402);
});

test('the quota holds for calls at once, for each account apart', async () => {
  const { send } = await server.signedIn({ pro: true });
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => send(SUGGEST, NOTE)),
  );
  expect(replies.filter(({ body }) => body.error === 'quotaUsed')).toHaveLength(
    5,
  );
  expect(server.prompts).toHaveLength(3);
  const other = await server.signedIn({ pro: true });
  expect((await other.send(SUGGEST, NOTE)).status).toBe(200);
});

test('a model that is down, or a text that is too long, uses no quota', async () => {
  const { send } = await server.signedIn({ pro: true });
  server.model.fault = 'failure';
  for (let calls = 0; calls < 4; calls++) {
    expect((await send(SUGGEST, NOTE)).body.error).toBe('aiUnavailable');
    const text = 'x'.repeat(AI_TEXT_LIMIT + 1);
    expect((await send(SUGGEST, { text })).body.error).toBe('invalid');
  }
  server.model.fault = null;
  expect((await send(SUGGEST, NOTE)).status).toBe(200);
});

test('note text is not logged, whatever goes wrong', async () => {
  server.model.answer = () => NOTE.text;
  for (const fault of [null, ...modelFaults.filter(one => one !== 'timeout')]) {
    server.model.fault = fault;
    const { send } = await server.signedIn({ pro: true });
    expect((await send(`${SUGGEST}?marzipan`, NOTE)).status).toBe(502);
  }
  const broken = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: NOTE.text,
  });
  expect(await broken.json()).toEqual({ error: 'invalid' });
  await server.send('GET /marzipan');
  expect(server.log.join()).toContain('The model refused');
  expect(server.log.join()).not.toContain('marzipan');
});

test('a caller that hangs up is not waited for', async () => {
  const { accessToken: token } = await server.signedIn({ pro: true });
  const caller = new AbortController();
  const { signal } = caller;
  server.model.fault = 'timeout';
  const reply = postJson(`${server.url}/ai/suggest`, NOTE, { token, signal });
  await eventually(() => expect(server.prompts).toHaveLength(1));
  caller.abort();
  await expect(reply).rejects.toThrow('aborted');
  await eventually(() =>
    expect(server.log.join()).toContain('The caller left'),
  );
});
