import { beforeEach, test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { cannedAnswer } from '../../dev/cannedAnswers';
import { modelFaults } from '../../dev/serverModel';
import { convertNote } from '../../src/notes/convert';
import {
  agreeToAiNotice,
  field,
  says,
  signInAsPro,
  watchCalls,
} from '../support/account';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  noteTitle,
  phoneAndDesktop,
  saved,
  tile,
  writeNote,
  type Device,
} from '../support/steps';
import { startTestServer } from '../support/testServer';
import { workspaceFiles } from '../support/workspaceFiles';

const app = appUnderTest({
  serve: root =>
    startTestServer({ env: { WEB_ROOT: root, AI_TIMEOUT_SECONDS: '3' } }),
});

beforeEach(() => {
  Object.assign(app.server.model, { fault: null, answer: cannedAnswer });
  app.server.prompts.length = 0;
});

/** A Pro user, in the note "Essay". */
async function proUser(device: Device, files: Record<string, string>) {
  const page = await app.open(device);
  await importNotes(page, files);
  await signInAsPro(page, app.server);
  await page.goto('/');
  await tile(page, 'Essay').click();
  await noteBody(page).waitFor();
  return page;
}

async function ask(page: Page, action: string) {
  await button(page, 'AI').click();
  await menuItem(page, action).click();
}

async function accept(page: Page) {
  await button(page, 'Accept').click();
  await button(page, 'Accept').waitFor({ state: 'detached' });
}

for (const device of phoneAndDesktop) {
  test(`acceptance 7: AI locked for free users (${device})`, async () => {
    const page = await app.open(device);
    const calls = watchCalls(page, app.url);
    await writeNote(page, 'Markdown', 'Essay', 'Some words');
    await ask(page, 'Summarize');
    await page.waitForURL('**/pro');
    await button(page, /Restore/).waitFor();
    expect(calls).toEqual([]);
  });

  test(`acceptance 8: AI result needs acceptance (${device})`, async () => {
    const page = await proUser(device, { 'Essay.md': 'We read teh book.' });
    const calls = watchCalls(page, app.url);
    await page.context().setOffline(true);
    await eventually(async () =>
      expect(await button(page, 'AI').isDisabled()).toBe(true),
    );
    expect(calls).toEqual([]);

    await page.context().setOffline(false);
    await ask(page, 'Fix grammar');
    await agreeToAiNotice(page);
    await page.getByRole('checkbox', { name: /teh.*the/ }).waitFor();
    const body = page.frameLocator('iframe[src*="editor"]');
    await body.getByText('We read teh book.').waitFor();
    await accept(page);
    await body.getByText('We read the book.').waitFor();
  });
}

const ESSAY =
  '---\nstatus: teh # kept\n---\nSee [[teh curve]], `teh` and **teh book** or teh film.\n';

for (const [format, name] of [
  ['markdown', 'Essay.md'],
  ['rich', 'Essay.qnote'],
  ['plain', 'Essay.txt'],
] as const) {
  test(`a change can be left out; links, code, header and formatting stay; Accept is one Undo (${format})`, async () => {
    const as = (text: string) =>
      format === 'rich'
        ? convertNote({ format: 'markdown', text }, format).text
        : text;
    const page = await proUser('desktop', { [name]: as(ESSAY) });
    await ask(page, 'Fix grammar');
    await agreeToAiNotice(page);
    await says(page, '2 changes');
    await page.getByRole('checkbox').last().click();
    await accept(page);
    expect((await workspaceFiles(page))[name]).toBe(
      as(ESSAY.replace('teh book', 'the book')),
    );

    await button(page, 'Undo').click();
    await noteBody(page).getByText('teh book').waitFor();
    expect((await workspaceFiles(page))[name]).toBe(as(ESSAY));
  });
}

test('a result accepted after more typing, for text cut at 20,000 characters, replaces only what was sent', async () => {
  const middle = 'A line of filler words here.\n\n'.repeat(800);
  const page = await proUser('desktop', {
    'Essay.md': `At teh start.\n\n${middle}At teh end.`,
  });
  let release = () => {};
  const typed = new Promise<void>(resolve => (release = resolve));
  await page.route('**/ai/run', route => typed.then(() => route.continue()));

  await ask(page, 'Fix grammar');
  await agreeToAiNotice(page);
  await says(page, 'Fixing grammar');
  await noteBody(page).press('ControlOrMeta+Home');
  await page.keyboard.type('New. ');
  await saved(page);
  release();
  await says(page, 'Only its first 20,000 characters were sent');
  await accept(page);
  expect((await workspaceFiles(page))['Essay.md']).toBe(
    `New. At the start.\n\n${middle}At teh end.`,
  );
});

test('a selection alone is sent, and its summary is added after it', async () => {
  const page = await proUser('desktop', {
    'Essay.md': 'First part.\n\nPrivate part.\n',
  });
  app.server.model.answer = () => 'In short.';
  await noteBody(page).press('ControlOrMeta+Home');
  await page.keyboard.press('Shift+End');
  await ask(page, 'Summarize');
  await agreeToAiNotice(page);
  await accept(page);
  expect(JSON.stringify(app.server.prompts)).not.toContain('Private');
  expect((await workspaceFiles(page))['Essay.md']).toBe(
    'First part.\n\nIn short.\n\nPrivate part.\n',
  );
});

test('each failure leaves the note as it was, byte for byte', async () => {
  const text = '\ufeffWe read teh book.\r\n';
  const page = await proUser('desktop', { 'Essay.md': text });
  const failsAgain = async () => {
    const asked = page.waitForRequest('**/ai/run');
    await button(page, 'Retry').click();
    await (await asked).response();
    await says(page, 'AI unavailable, try again');
  };
  app.server.model.answer = () => '<text></text>';
  await ask(page, 'Fix grammar');
  await agreeToAiNotice(page);
  for (const fault of modelFaults) {
    await says(page, 'AI unavailable, try again');
    app.server.model.fault = fault;
    await failsAgain();
  }
  await page.route('**/ai/run', route =>
    route.fulfill({
      status: 429,
      json: { error: 'quotaUsed', retryAfter: 60 },
    }),
  );
  await failsAgain();
  await page.route('**/ai/run', route => route.abort('internetdisconnected'));
  await failsAgain();
  expect(await workspaceFiles(page)).toEqual({ 'Essay.md': text });
});

for (const device of phoneAndDesktop) {
  test(`chat sends only attached notes, links titles, loads no picture, and is kept after Pro (${device})`, async () => {
    const page = await proUser(device, {
      'Essay.md': 'On memory.',
      'Rye.md': 'Dark flour.',
      'Diary.md': 'Private words.',
    });
    const calls = watchCalls(page, app.url);
    const send = async (text: string) => {
      await field(page, 'Message').fill(text);
      await button(page, 'Send').click();
    };
    app.server.model.answer = () =>
      '**Read** Rye. ![a chart](https://example.com/a.png)';
    await ask(page, 'Chat');
    await button(page, 'Attach a note').click();
    await button(
      page.getByRole('dialog', { name: 'Attach a note' }),
      'Rye',
    ).click();
    await send('What next?');
    await agreeToAiNotice(page);
    await says(page, 'a chart');

    app.server.model.fault = modelFaults[0];
    await send('And then?');
    await says(page, 'AI unavailable, try again');
    Object.assign(app.server.model, { fault: null, answer: () => 'Bake it.' });
    await button(page, 'Retry').click();
    await says(page, 'Bake it.');
    const { messages } = app.server.prompts.at(-1)!;
    expect(messages.map(({ role }) => role)).toEqual([
      'system',
      'user',
      'assistant',
      'user',
    ]);
    expect(messages[0].content).toMatch(/On memory[^]*Dark flour/);
    expect(messages[0].content).not.toContain('Private');
    expect(calls.join()).not.toContain('a.png');

    await button(page, 'Insert into the note').last().click();
    await button(page, 'Save as a note').last().click();
    await says(page, 'Saved as “What next?”');
    await page.getByRole('link', { name: 'Rye' }).click();
    await eventually(async () =>
      expect(await noteTitle(page).inputValue()).toBe('Rye'),
    );
    expect((await workspaceFiles(page))['Essay.md']).toContain('Bake it.');

    await page.goto('/settings/account');
    await button(page, 'Sign out').click();
    await button(page, /Sign in/).waitFor();
    await page.goto('/');
    await tile(page, 'What next?').click();
    await ask(page, 'Chat');
    await button(page, 'Earlier chats').click();
    await menuItem(page, 'What next?').click();
    await says(page, 'And then?');
  });
}
