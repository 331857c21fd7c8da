import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { expect } from 'expect';
import { enterMailedCode, says } from '../support/account';
import { appUnderTest } from '../support/app';
import { filesOfDocx } from '../support/documents';
import { exportSheet } from '../support/exportSteps';
import { hands } from '../support/hands';
import { zipOf } from '../support/importing';
import { sampleLibrary } from '../support/sampleLibrary';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  noteTitle,
  saved,
  tile,
} from '../support/steps';
import { startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: WEB_ROOT => startTestServer({ env: { WEB_ROOT } }),
});

for (const [device, hand] of [
  ['phone', 'touch'],
  ['desktop', 'keyboard'],
] as const) {
  test(`by ${hand} alone, notes are imported, and a linked piece is written, filed, synced and exported`, async () => {
    const page = await app.install(device);
    const press = hands[hand];
    const editor = page.frameLocator('iframe[src*="editor"]');
    const dialog = page.getByRole('dialog');
    const focused = page.locator(':focus');

    async function run(command: string) {
      if (hand === 'keyboard') await page.keyboard.press('ControlOrMeta+k');
      else await press(button(page, 'Command palette'));
      await page.getByRole('combobox').and(focused).waitFor();
      await page.keyboard.type(`${command}\n`);
      await page.getByRole('combobox').waitFor({ state: 'detached' });
    }
    async function leave() {
      if (device === 'phone') await press(button(page, 'Back'));
    }
    async function write(format: string, title: string, linked: string) {
      await run(`New ${format} note`);
      await noteTitle(page).and(focused).waitFor();
      await page.keyboard.type(`${title}\n`);
      await noteBody(page).and(editor.locator(':focus')).waitFor();
      await page.keyboard.type(`Builds on [[${linked.slice(0, 5)}`);
      const offer = editor.getByRole('option', { name: linked }).first();
      await offer.waitFor();
      await (hand === 'touch' ? offer.tap() : page.keyboard.press('Enter'));
      await page.keyboard.type(' throughout.');
      await saved(page);
    }
    async function create(name: string) {
      if (hand === 'touch') await press(dialog.getByRole('textbox'));
      await dialog.getByRole('textbox').and(focused).waitFor();
      await page.keyboard.type(name);
      await press(button(dialog, new RegExp(`“${name}”`)));
      await dialog.waitFor({ state: 'detached' });
    }

    await press(button(page, 'Create workspace'));
    const chooser = page.waitForEvent('filechooser');
    await press(button(page, 'Import notes'));
    await press(button(page, 'Choose files or a ZIP'));
    await (
      await chooser
    ).setFiles({
      name: 'Notes.zip',
      mimeType: 'application/zip',
      buffer: zipOf(sampleLibrary),
    });
    await press(button(page, 'Open Library'));

    await press(button(page, /^Search \d+ notes/));
    await page.getByRole('textbox').and(focused).waitFor();
    await page.keyboard.type('flattens');
    await press(tile(page, 'Spaced repetition'));
    await noteBody(page).getByText('Why it works').waitFor();
    expect(await page.title()).toBe('Spaced repetition · Quipu');
    await leave();
    await leave();

    await write('plain', 'Quotations', 'Spaced repetition');
    await leave();
    await write('rich', 'Outline', 'Quotations');
    await leave();
    await write('Markdown', 'Talk', 'Outline');
    await press(button(page, 'Add tag'));
    await create('talks');
    await press(button(page, 'Note actions'));
    await press(menuItem(page, 'Move to folder'));
    await create('Drafts');
    await leave();

    await run('Workspaces');
    await press(button(page, 'More for Home'));
    await press(menuItem(page, 'Move to a drive or share'));
    await press(button(page, /^In a cloud drive/));
    await press(button(page, 'Sign in'));
    const email = await enterMailedCode(page, app.server);
    const opening = page.context().waitForEvent('page');
    await press(button(page, /^Connect Dropbox/));
    const consent = await opening;
    await consent.getByLabel('Drive account').fill(email);
    await button(consent, 'Allow').click({ noWaitAfter: true });
    await press(button(page, 'Use a new folder, “Home”'));
    const drive = app.server.remotes.drives.drive_b.filesOf(email);
    await eventually(() => {
      expect(drive.text('Home/Drafts/Talk.md')).toMatch(
        /talks[^]*---\nBuilds on \[\[Outline]] throughout\./,
      );
      expect(drive.text('Home/Outline.qnote')).toContain('[[Quotations]]');
      expect(drive.text('Home/Quotations.txt')).toContain(
        '[[Spaced repetition]]',
      );
    });
    await says(page, 'Dropbox › Home');
    await leave();

    await run('Talk');
    await noteBody(page).getByText('throughout').waitFor();
    const download = page.waitForEvent('download');
    await press(button(page, 'Note actions'));
    await press(menuItem(page, /^Export/));
    await press(button(exportSheet(page), 'DOCX'));
    const docx = filesOfDocx(await readFile(await (await download).path()));
    expect(docx['word/document.xml']).toMatch(/Builds on.*Outline.*throughout/);
  });
}
