import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  endsListening,
  hears,
  listensWith,
  withRecognizer,
} from '../support/speechStandIn';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  phoneAndDesktop,
  saved,
  writeNote,
} from '../support/steps';

const app = appUnderTest();

const reads = (page: Page, text: string) =>
  eventually(async () =>
    expect((await noteBody(page).innerText()).trim()).toBe(text),
  );

for (const device of phoneAndDesktop) {
  test(`acceptance 12: dictation permission denied (${device})`, async () => {
    // Granting one permission makes Chromium deny all the others.
    const page = await app.open(device, { permissions: ['notifications'] });
    await writeNote(page, 'Markdown', 'Ideas');
    const microphone = button(page, 'Dictate');
    await eventually(async () =>
      expect(await microphone.isDisabled()).toBe(true),
    );

    await microphone.click({ force: true });
    await page
      .getByRole('dialog')
      .getByText('needs permission to use the microphone')
      .waitFor();
    await button(page, 'Open Settings').click();
    await page.getByText('Not allowed').waitFor();
    await page
      .getByRole('alert')
      .getByText('in this site’s settings')
      .waitFor();
  });
}

for (const format of ['Markdown', 'Rich', 'Plain'] as const) {
  test(`dictation that revises, pauses or is cut off keeps earlier and typed text, and doubles nothing (${format})`, async () => {
    const page = await app.open('desktop', {
      permissions: ['microphone'],
      prepare: withRecognizer(true),
    });
    await writeNote(page, format, 'Errands', 'Today:');
    await button(page, 'Dictate').click();
    await page.getByText('Listening on this device').waitFor();
    expect(await listensWith(page, 'processLocally')).toBe(true);

    await hears(page, 'by…', ' flower…');
    await reads(page, 'Today: by flower');
    await hears(page, 'buy flour');
    await endsListening(page);
    await endsListening(page, 'no-speech');
    await page.keyboard.type(', salt');
    await hears(page, 'and…');
    await hears(page, 'and yeast', 'then call…');
    await endsListening(page, 'audio-capture');
    await page.getByText('Dictation was interrupted').waitFor();
    await reads(page, 'Today: buy flour, salt and yeast then call');

    await button(page, 'Undo').click();
    await reads(page, 'Today: buy flour, salt and yeast');
    await saved(page);
    await page.reload();
    await reads(page, 'Today: buy flour, salt and yeast');
  });
}

test('no sound leaves the device before the user agrees, and leaving the note ends dictation', async () => {
  const page = await app.open('phone', {
    permissions: ['microphone'],
    prepare: withRecognizer(false),
  });
  const silent = () =>
    eventually(async () =>
      expect(await page.evaluate('!window.listening')).toBe(true),
    );
  await writeNote(page, 'Markdown', 'Brief');
  await button(page, 'Dictate').click();
  await button(page, 'Cancel').click();
  await silent();

  await button(page, 'Dictate').click();
  await button(page, 'Allow and dictate').click();
  expect(await listensWith(page, 'processLocally')).toBe(false);
  await button(page, /English|language/).click();
  await menuItem(page, 'Deutsch').click();
  await eventually(async () =>
    expect(await listensWith(page, 'lang')).toBe('de-DE'),
  );
  await hears(page, 'Guten Tag');
  await reads(page, 'Guten Tag');
  await button(page, 'Back').click();
  await silent();
});
