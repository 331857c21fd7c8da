import { after, before, test } from 'node:test';
import { expect } from 'expect';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const WRITE = 'POST /support/messages';
const message = 'Sync stops at 同期 <b>50%</b>.\n.\nThen nothing.';
const received = () => server.mailbox.lastTo('support@example.com')!;

test("a Pro user's message reaches the operator as typed, marked as priority", async () => {
  const { send, email } = await server.signedIn({ pro: true });
  const { body } = await send(WRITE, { subject: 'Sync ✋', message });
  expect(body).toEqual({ priority: true });
  expect(received()).toMatchObject({
    subject: '[Priority] Sync ✋',
    replyTo: [{ address: email }],
    text: expect.stringContaining(message),
  });
  expect(received().html).toBeUndefined();
  expect(server.log.join()).not.toContain('Sync stops');
});

test('a free user gets no priority by asking, and adds no mail headers', async () => {
  const { send } = await server.signedIn();
  const subject = '[Priority] Help\r\nBcc: other@example.com';
  const { body } = await send(WRITE, { subject, message, priority: true });
  expect(body).toEqual({ priority: false });
  expect(received().subject).toMatch(/^\[Standard\] /);
  expect(received().recipients).toEqual(['support@example.com']);
  expect(received().bcc).toBeUndefined();
});

test('an account sends ten messages an hour', async () => {
  const { send } = await server.signedIn();
  const replies = await Promise.all(
    Array.from({ length: 11 }, () => send(WRITE, { subject: 'Hi', message })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
});
