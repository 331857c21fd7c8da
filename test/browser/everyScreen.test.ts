import { test } from 'node:test';
import { expect } from 'expect';
import { seriousFaults, wordsCutOff } from '../support/access';
import { agreeToAiNotice, field, says, signInAsPro } from '../support/account';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import { sampleLibrary } from '../support/sampleLibrary';
import {
  button,
  createWorkspace,
  menuItem,
  noteBody,
  openView,
  tile,
} from '../support/steps';
import { startTestServer } from '../support/testServer';

const app = appUnderTest({
  serve: root => startTestServer({ env: { WEB_ROOT: root } }),
});

const visits = {
  phone: { device: 'phone', look: { mode: 'dark', tone: 'chic' } },
  'large text': {
    device: 'phone',
    look: { mode: 'light', tone: 'vivid', themeColor: 'violet' },
    viewport: { width: 320, height: 700 },
    textScale: 2,
  },
  tablet: {
    device: 'tablet',
    look: { mode: 'dark', tone: 'vivid', themeColor: 'amber' },
  },
  desktop: { device: 'desktop', look: { mode: 'light', tone: 'chic' } },
} as const;

/** Each page's address, and words that show it has loaded. */
const pages = {
  'search?query=memory': 'Essay on',
  replace: 'Find & Replace',
  audit: 'Loose thought',
  tags: 'plans',
  organize: 'Auto-organize',
  import: 'Choose a folder',
  trash: 'Trash is empty',
  settings: 'Theme color',
  'settings/workspaces': 'On this device',
  'settings/account': 'Sign out',
  'settings/privacy': 'Dictation',
  'settings/support': 'Send',
};

for (const [name, { device, look, ...visit }] of Object.entries(visits)) {
  test(`no screen cuts off its words, and axe finds nothing serious (${name})`, async () => {
    const page = await app.install(device, {
      ...visit,
      prepare: fresh =>
        fresh.addInitScript(
          `localStorage['quipu.settings'] ??= '${JSON.stringify(look)}'`,
        ),
    });
    const faults: string[] = [];
    async function check(screen: string, words: string) {
      await page
        .getByText(words)
        .filter({ visible: true })
        .first()
        .waitFor()
        .catch(() => faults.push(`${screen}: never said “${words}”`));
      for (const found of [await seriousFaults(page), await wordsCutOff(page)])
        faults.push(...found.map(fault => `${screen}: ${fault}`));
      if (process.env.SCREENSHOTS) {
        await page.mouse.move(0, 0);
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${`${name} ${screen}`.replace(/\W+/g, '-')}.png`,
        });
      }
    }
    async function checkSheet(menu: string, item: string, words = item) {
      await button(page, menu).click();
      await menuItem(page, new RegExp(`^${item}`)).click();
      if (item === 'Suggest') await agreeToAiNotice(page);
      await check(item.toLowerCase(), words);
      await button(page, 'Close').click();
    }

    await check('onboarding', 'Welcome to Quipu');
    await createWorkspace(page);
    await check('empty', 'No notes yet');
    await importNotes(page, sampleLibrary);
    await check('list', 'See Pro');
    for (const [view, words] of Object.entries({
      Calendar: 'Spaced repetition',
      Board: 'By status',
      Table: 'Title',
      Graph: 'Clusters',
    })) {
      await openView(page, view);
      await check(view.toLowerCase(), words);
    }
    await page.goto('/pro');
    await check('paywall', 'Restore');
    await signInAsPro(page, app.server);
    for (const [path, words] of Object.entries(pages)) {
      await page.goto(`/${path}`);
      await check(path, words);
    }

    await page.goto('/');
    await tile(page, 'Spaced repetition').click();
    await noteBody(page).getByText('Why it works').waitFor();
    await check('editor', 'Saved');
    for (const item of ['Export', 'History', 'Properties', 'Convert'])
      await checkSheet('Note actions', item);
    await checkSheet('AI', 'Suggest', 'Canned');
    await checkSheet('AI', 'Shorten', 'Tap a change');
    await button(page, 'Dismiss').click();
    await page.keyboard.press('ControlOrMeta+k');
    await check('palette', 'New note');
    await page.getByRole('option', { name: 'Chat' }).click();
    await field(page, 'Message').fill('When should I review?');
    await button(page, 'Send').click();
    await says(page, 'canned answer');
    await check('chat', 'This note');
    expect(faults).toEqual([]);
  });
}
