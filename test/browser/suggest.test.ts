import { beforeEach, test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import {
  BREAD,
  NOTEBOOK,
  tagged,
  TRIP,
} from '../../__tests__/suggest/notebook';
import { modelFaults } from '../../dev/serverModel';
import { seriousFaults } from '../support/access';
import {
  agreeToAiNotice,
  says,
  signInAsPro,
  watchCalls,
} from '../support/account';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import { titleIs } from '../support/openNote';
import {
  backToLibrary,
  button,
  eventually,
  menuItem,
  noteBody,
  phoneAndDesktop,
  type Device,
} from '../support/steps';
import { startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: root =>
    startTestServer({ env: { WEB_ROOT: root, AI_TIMEOUT_SECONDS: '4' } }),
});

const ANSWER = JSON.stringify({
  tags: ['Sourdoughs', 'fermentation'],
  titles: ['Cold-Proofed Sourdough'],
});

beforeEach(() => {
  app.server.model.fault = null;
  app.server.model.answer = () => ANSWER;
});

async function library(
  device: Device,
  files: Record<string, string>,
  { pro = true } = {},
) {
  const page = await app.open(device);
  await importNotes(page, { ...NOTEBOOK, ...files });
  if (pro) await signInAsPro(page, app.server);
  return page;
}

async function openNote(page: Page, title: string) {
  await page.goto(`/search?query=${title}`);
  await page
    .getByText(title, { exact: true })
    .filter({ visible: true })
    .first()
    .click();
  await titleIs(page, title);
}

async function fromAiMenu(page: Page, item = 'Suggest tags and title') {
  await button(page, 'AI').click();
  await menuItem(page, item).click();
}

const tagOffer = (page: Page, tag: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${tag}\\b`) });

/** Keeps the page's AI requests from the nth on from leaving, until the function that it gives is called. */
async function holdRequests(page: Page, from = 1) {
  let release = () => {};
  let count = 0;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.context().route('**/ai/suggest', async route => {
    if (++count >= from) await released;
    await route.continue();
  });
  return release;
}

for (const device of phoneAndDesktop) {
  test(`from sign-in to Accept and Undo, on a ${device}`, async () => {
    const page = await library(device, {
      'Untitled.md': BREAD,
      'Hub.md': 'See [it](Untitled.md).',
    });
    await openNote(page, 'Untitled');
    const release = await holdRequests(page);
    const calls = watchCalls(page, app.url);
    await fromAiMenu(page);
    await says(page, 'Before you use AI');
    expect(calls).not.toContain('POST /ai/suggest');
    await agreeToAiNotice(page);

    await says(page, 'Matches from this device');
    expect(await tagOffer(page, 'baking').innerText()).toMatch(
      /On (a|\d) similar note/,
    );
    await page
      .getByRole('radio', {
        name: 'Overnight sourdough',
        exact: true,
        checked: true,
      })
      .waitFor();
    release();
    await page.getByRole('radio', { name: /^Cold-proofed sourdough/ }).click();
    expect(await tagOffer(page, 'fermentation').innerText()).toMatch(
      /Not among your tags yet\s+AI\s+New/,
    );
    await tagOffer(page, 'fermentation').click();
    await tagOffer(page, 'baking').uncheck();
    await says(page, 'tags: [sourdough, fermentation]');

    await button(page, 'Accept title and 2 tags').click();
    await button(page, 'Update links').click();
    await titleIs(page, 'Cold-proofed sourdough');
    await says(page, 'Renamed and added 2 tags');
    await page.getByText('fermentation', { exact: true }).first().waitFor();
    await button(
      page.getByRole('status').filter({ hasText: 'Renamed' }),
      'Undo',
    ).click();
    await titleIs(page, 'Untitled');
    await eventually(async () =>
      expect(
        await page
          .getByText('fermentation', { exact: true })
          .filter({ visible: true })
          .count(),
      ).toBe(0),
    );
  });
}

test('each way that the model fails says so and leaves the note alone', async () => {
  const page = await library('phone', { 'Untitled.md': BREAD });
  await openNote(page, 'Untitled');
  const { model } = app.server;
  model.answer = () => 'I would rather not.';
  await fromAiMenu(page);
  await agreeToAiNotice(page);
  await says(page, 'AI unavailable, try again');

  async function failsAgain() {
    const replied = page.waitForResponse('**/ai/suggest');
    await button(page, 'Try again').click();
    await replied;
    await says(page, 'AI unavailable, try again');
    expect([
      await tagOffer(page, 'baking').count(),
      await tagOffer(page, 'fermentation').count(),
    ]).toEqual([1, 0]);
  }
  model.answer = () => ANSWER;
  for (const fault of modelFaults) {
    model.fault = fault;
    await failsAgain();
  }
  model.fault = null;
  await page
    .context()
    .route('**/ai/suggest', route => route.abort(), { times: 1 });
  const dropped = page.waitForEvent('requestfailed');
  await button(page, 'Try again').click();
  await dropped;
  await says(page, 'AI unavailable, try again');

  await button(page, 'Try again').click();
  await tagOffer(page, 'fermentation').waitFor();
  await page.reload();
  await titleIs(page, 'Untitled');
  expect(
    await page
      .getByText('sourdough', { exact: true })
      .filter({ visible: true })
      .count(),
  ).toBe(0);
});

test('a long note is cut with a notice, a dismissed tag stays away, and offline the menu is disabled', async () => {
  const page = await library('desktop', { 'Untitled.md': BREAD.repeat(90) });
  await openNote(page, 'Untitled');
  await fromAiMenu(page);
  await agreeToAiNotice(page);
  await says(page, 'Only its first 20,000 characters are used');
  await button(page, 'Dismiss sourdough').click();
  await says(page, 'won’t be suggested for this note again');
  await page.reload();
  await fromAiMenu(page);
  await says(page, 'From this device and the AI');
  expect(await tagOffer(page, 'sourdough').count()).toBe(0);

  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: 'AI', exact: true, disabled: true })
    .waitFor();
});

test('a free user links a related note and gets the Paywall for suggestions, with no network call', async () => {
  const page = await library('phone', { 'Untitled.md': TRIP }, { pro: false });
  await openNote(page, 'Untitled');
  const calls = watchCalls(page, app.url);
  await button(page, 'Backlinks').click();
  await button(page, 'Link to Sleeper trains of Europe').click();
  await button(page, 'Link to Sleeper trains of Europe').waitFor({
    state: 'hidden',
  });
  await page.keyboard.press('Escape');
  await eventually(async () =>
    expect(await noteBody(page).innerText()).toContain(
      'Sleeper trains of Europe',
    ),
  );

  await fromAiMenu(page);
  await page.getByRole('heading', { name: 'Quipu Pro' }).waitFor();
  expect(calls).toEqual([]);
});

test('Auto-organize merges tags, is cancelled, resumes after a restart, and undoes its batch', async () => {
  const page = await library('desktop', {
    'Untitled.md': BREAD,
    'Prague.md': TRIP,
    'Flash cards.md':
      'Review each card from memory, and recall before you flip it.',
    'Omelette.md': tagged('quick-meal', 'Three eggs.'),
  });
  await page.goto('/organize');
  await button(page, 'Merge quick-meal into quick-meals').click();
  await page.getByText('Tags that look the same').waitFor({ state: 'hidden' });

  const release = await holdRequests(page, 2);
  await says(page, '3 notes have no tags or no title');
  await button(page, 'Start').click();
  await agreeToAiNotice(page);
  await says(page, 'Read 1 of 3');
  await button(page, 'Cancel').click();
  await says(page, 'Paused at 1 of 3');
  release();
  await page.reload();
  await says(page, 'To review · 1');
  await page.getByRole('switch', { name: /Ask the AI too/ }).click();
  const calls = watchCalls(page, app.url);
  await button(page, 'Resume').click();
  await says(page, 'To review · 3');
  expect(calls).not.toContain('POST /ai/suggest');

  await button(page.getByRole('group', { name: 'Prague' }), 'Accept').click();
  await says(page, 'To review · 2');
  await button(page, 'Accept all').click();
  await says(page, 'Everything is in order');
  await button(
    page.getByRole('status').filter({ hasText: 'Organized 2 notes' }),
    'Undo',
  ).click();
  await says(page, 'To review · 2');
  await button(page, 'Start over').click();
  await says(page, '2 notes have no tags or no title');
});

test('Auto-organize takes a selection from the Library, and the untagged notes from Audit', async () => {
  const page = await library('desktop', { 'Prague.md': TRIP });
  await backToLibrary(page);
  await page.getByTestId('note-tile').first().click({ button: 'right' });
  await menuItem(page, 'Select').click();
  await page.getByTestId('note-tile').nth(1).click();
  await page.getByRole('toolbar').getByRole('button').last().click();
  await menuItem(page, 'Auto-organize').click();
  await says(page, '2 notes selected');
  const asked = app.server.prompts.length;
  await button(page, 'Start').click();
  await agreeToAiNotice(page);
  await eventually(() => expect(app.server.prompts).toHaveLength(asked + 2));

  await page.goto('/audit');
  await button(page, 'Auto-organize').press('Enter');
  await says(page, '1 note selected');
  await button(page, 'Start').press('Enter');
  await tagOffer(page, 'travel').waitFor();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Accept all').press('Enter');
  await says(page, 'Everything is in order');
});
