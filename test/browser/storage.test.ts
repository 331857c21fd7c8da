import { test } from 'node:test';
import { expect } from 'expect';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import { button, eventually, noteBody, tile } from '../support/steps';

// Under any name but localhost, the test's own site is plain HTTP to the browser.
const app = appUnderTest({
  chromiumArgs: [
    '--host-resolver-rules=MAP quipu.test 127.0.0.1',
    '--no-proxy-server',
  ],
});

test('a second tab takes over with what was just typed, and the first can take the notes back', async () => {
  const first = await app.open('desktop');
  await importNotes(first, { 'Plan.md': '' });
  await tile(first, 'Plan').click();
  const second = await first.context().newPage();
  await second.goto('/');
  await second.getByText('Quipu is open in another tab').waitFor();

  await noteBody(first).pressSequentially('Typed a moment ago');
  await button(second, 'Use Quipu here').click();
  await first.getByText('Quipu moved to another tab').waitFor();
  await tile(second, 'Plan').getByText('Typed a moment ago').click();
  await noteBody(second).getByText('Typed a moment ago').click();
  await second.keyboard.press('End');
  await second.keyboard.type(', and more');

  await button(first, 'Use Quipu here').click();
  await tile(first, 'Plan').getByText('Typed a moment ago, and more').click();
  await eventually(async () =>
    expect(await noteBody(first).innerText()).toBe(
      'Typed a moment ago, and more',
    ),
  );
});

test('on plain HTTP the app says that it has no storage, and takes no notes', async () => {
  const page = await app.install('phone');
  await page.goto(app.url.replace('127.0.0.1', 'quipu.test'));
  await page.getByText('This page can’t store notes').waitFor();
  expect(await page.getByRole('textbox').count()).toBe(0);
});

test('a browser that could not export notes takes none', async () => {
  const page = await app.install('phone', {
    prepare: old =>
      old.addInitScript('delete FileSystemFileHandle.prototype.createWritable'),
  });
  await page.getByText('This page can’t store notes').waitFor();
});

test('the browser is asked to keep the notes', async () => {
  const page = await app.open('phone', {
    prepare: visit =>
      visit.addInitScript(
        'navigator.storage.persist = async () => (window.persistAsked = true)',
      ),
  });
  expect(await page.evaluate('window.persistAsked')).toBe(true);
});
