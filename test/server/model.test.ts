import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { test, type TestContext } from 'node:test';
import { expect } from 'expect';
import { z } from 'zod';
import { modelFaults, startCannedModel } from '../../dev/serverModel';
import {
  completeJson,
  connectModel,
  type Prompt,
} from '../../server/services/model';
import { modelSettings } from '../../server/settings/model';
import { readEnvironment } from '../../server/settings/read';

const asking = (content: string): Prompt => ({
  messages: [{ role: 'user', content }],
  maxTokens: 100,
  temperature: 0,
});
const UNAVAILABLE = { code: 'aiUnavailable' };

async function connected(context: TestContext, env = {}) {
  const seen: { body: object; response: ServerResponse }[] = [];
  const canned = await startCannedModel((body, response) =>
    seen.push({ body, response }),
  );
  context.after(canned.close);
  const settings = readEnvironment(modelSettings, { ...canned.env, ...env });
  return { canned, seen, model: connectModel(settings) };
}

test("a request carries the operator's model and key, and the schema where servers look for it", async context => {
  const { canned, model, seen } = await connected(context, { AI_API_KEY: 'k' });
  const shape = z.object({ n: z.number() });
  canned.answer = () => '```json\n{"n": 3}\n```';
  expect(await completeJson(model, 'sum', shape, asking('1+2'))).toEqual({
    n: 3,
  });
  expect(seen[0].response.req.headers.authorization).toBe('Bearer k');
  expect(seen[0].body).toMatchObject({
    model: 'canned',
    max_tokens: 100,
    temperature: 0,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'sum', schema: { required: ['n'] } },
    },
  });

  for (const answer of ['{"n": "three"}', '{"n": 3', 'I cannot help.']) {
    canned.answer = () => answer;
    await expect(
      completeJson(model, 'sum', shape, asking('1+2')),
    ).rejects.toMatchObject(UNAVAILABLE);
  }
});

test('a reasoning model gets its own length field, room to think and no temperature', async context => {
  const { model, seen } = await connected(context, {
    AI_LENGTH_FIELD: 'max_completion_tokens',
    AI_THINKING_TOKENS: '2000',
  });
  const prompt = asking('Hello');
  await model.complete(prompt);
  expect(seen[0].body).toEqual({
    model: 'canned',
    messages: prompt.messages,
    max_completion_tokens: 2100,
  });
});

for (const fault of modelFaults) {
  test(`a model's fault (${fault}) is a failure, and is not retried`, async context => {
    const env = fault === 'timeout' ? { AI_TIMEOUT_SECONDS: '0.2' } : {};
    const { canned, model, seen } = await connected(context, env);
    canned.fault = fault;
    await expect(model.complete(asking('Hello'))).rejects.toMatchObject(
      UNAVAILABLE,
    );
    expect(seen.length).toBeLessThan(2);
  });
}

test('only leading reasoning is dropped, and unclosed reasoning is a failure', async context => {
  const { canned, model } = await connected(context);
  canned.answer = ({ messages }) => messages[0].content;
  const echo = (text: string) => model.complete(asking(text));
  expect(await echo('\n<think>Hm.</think>\n\nA <think>b</think>')).toBe(
    'A <think>b</think>',
  );
  await expect(echo('<think>Hm, the answer is')).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test('a prompt that does not fit the window is never sent', async context => {
  const { model, seen } = await connected(context, {
    AI_CONTEXT_TOKENS: '4096',
  });
  for (const text of ['word '.repeat(4000), '字'.repeat(4000)]) {
    await expect(model.complete(asking(text))).rejects.toMatchObject(
      UNAVAILABLE,
    );
  }
  expect(seen).toEqual([]);
});

test('a caller that leaves stops the model', async context => {
  const { canned, model, seen } = await connected(context);
  const caller = new AbortController();
  let hungUp: Promise<unknown> | undefined;
  canned.fault = 'timeout';
  canned.answer = () => {
    hungUp = once(seen[0].response, 'close');
    caller.abort();
    return '';
  };
  await expect(
    model.complete({ ...asking('Hello'), signal: caller.signal }),
  ).rejects.toThrow('The caller left');
  await hungUp;
});
