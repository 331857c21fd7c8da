import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { AI_ACTIONS } from '../../contract/assist';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const chat = (text: string, note = '') => ({
  messages: [{ role: 'user', text }],
  contextNoteIds: [randomUUID()],
  notes: [{ title: 'Rye', text: note }],
});

test('a caller without Pro is refused, and the model is not asked', async () => {
  const { send } = await server.signedIn();
  const refused = { error: 'proRequired' };
  expect(
    (await send('POST /ai/run', { action: 'grammar', text: 'teh' })).body,
  ).toEqual(refused);
  expect((await send('POST /ai/chat', chat('Hello'))).body).toEqual(refused);
  expect(server.prompts).toEqual([]);
});

test('each action takes a text of the full length, with an instruction of its own', async () => {
  const { send } = await server.signedIn({ pro: true });
  const text = 'secret teh'.repeat(2000);
  for (const action of AI_ACTIONS) {
    expect(
      (await send('POST /ai/run', { action, text, targetLang: 'Welsh' }))
        .status,
    ).toBe(200);
  }
  const asked = server.prompts
    .splice(0)
    .map(({ messages }) => messages[1].content);
  expect(new Set(asked).size).toBe(AI_ACTIONS.length);
  expect(asked.every(content => content.includes(text))).toBe(true);
  expect(server.log.join()).not.toContain('secret');
});

test('too long a text or chat, or a translation with no language, is refused', async () => {
  const { send } = await server.signedIn({ pro: true });
  const replies = await Promise.all([
    send('POST /ai/run', { action: 'grammar', text: 'a'.repeat(20_001) }),
    send('POST /ai/run', { action: 'translate', text: 'Hello' }),
    send('POST /ai/chat', chat('a'.repeat(10_000), 'b'.repeat(10_000))),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400]);
});
