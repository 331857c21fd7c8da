import {
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import type { FileChooser, Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  saved,
  writeNote,
} from '../support/steps';

const app = appUnderTest({
  chromiumArgs: ['--use-fake-device-for-media-stream'],
});

const photo = (size: 192 | 512) => ({
  name: 'my photo.png',
  mimeType: 'image/png',
  buffer: readFileSync(`web/public/icon-${size}.png`),
});

async function insert(page: Page, way: string) {
  await button(page, 'Insert media').click();
  await menuItem(page, way).click();
}

async function attach(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await insert(page, 'Attach a file');
  await (await chooser).setFiles(files);
}

const pictures = (page: Page) => noteBody(page).locator('img[src^="blob:"]');

const showsPictures = (page: Page, widths: number[]) =>
  eventually(async () =>
    expect(
      await pictures(page).evaluateAll((all: HTMLImageElement[]) =>
        all.map(image => image.naturalWidth),
      ),
    ).toEqual(widths),
  );

const plays = (page: Page, tag: 'audio' | 'video') =>
  eventually(async () => {
    const reached = await noteBody(page)
      .locator(tag)
      .evaluate(async (player: HTMLMediaElement) => {
        player.muted = true;
        await player.play();
        return player.currentTime;
      });
    expect(reached).toBeGreaterThan(0);
  });

for (const format of ['Markdown', 'Rich', 'Plain'] as const) {
  test(`two images of one name are both kept, in a note that holds nothing else (${format})`, async () => {
    const page = await app.open('desktop');
    await writeNote(page, format, 'Album');
    await attach(page, photo(192));
    await showsPictures(page, [192]);
    await attach(page, photo(512));
    await showsPictures(page, [192, 512]);
    await saved(page);
    await page.reload();
    await showsPictures(page, [192, 512]);

    await pictures(page).first().click();
    await page
      .getByRole('dialog')
      .getByRole('img', { name: 'my photo' })
      .waitFor();
  });
}

test('an image can be pasted or dropped', async () => {
  const page = await app.open('desktop');
  await writeNote(page, 'Markdown', 'Scraps', 'Before');
  const send = (kind: 'paste' | 'drop', size: 192 | 512) =>
    noteBody(page).evaluate(
      (body, { type, bytes }) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'image.png'));
        const { right, bottom } = body.getBoundingClientRect();
        const init = {
          bubbles: true,
          cancelable: true,
          clientX: right - 30,
          clientY: bottom - 5,
        };
        body.dispatchEvent(
          type === 'paste'
            ? new ClipboardEvent(type, { ...init, clipboardData: data })
            : new DragEvent(type, { ...init, dataTransfer: data }),
        );
      },
      { type: kind, bytes: [...photo(size).buffer] },
    );
  await send('paste', 192);
  await showsPictures(page, [192]);
  await send('drop', 512);
  await showsPictures(page, [192, 512]);
});

test('a file over 100 MB is refused with its size, and the others are added', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'quipu-media-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const film = join(folder, 'film.mp4');
  writeFileSync(film, '');
  truncateSync(film, 100 * 1024 * 1024 + 1);

  const page = await app.open('phone');
  await writeNote(page, 'Markdown', 'Holiday');
  await attach(page, [film, 'web/public/icon-192.png']);
  await page.getByRole('alert').getByText('“film.mp4” is 100.1 MB').waitFor();
  await showsPictures(page, [192]);
  expect(await noteBody(page).innerText()).not.toContain('film');
});

test('sound, a video and a photo are taken into a note, and closing the sheet keeps a recording', async () => {
  const page = await app.open('desktop', {
    permissions: ['camera', 'microphone'],
  });
  const aSecond = () =>
    page
      .getByRole('timer')
      .getByText(/0:(?!00)/)
      .waitFor();
  await writeNote(page, 'Rich', 'Field notes');

  await insert(page, 'Record audio');
  await button(page, 'Discard').click();
  await insert(page, 'Record audio');
  await aSecond();
  await page.keyboard.press('Escape');
  await plays(page, 'audio');

  await insert(page, 'Record a video');
  await button(page, 'Start recording').click();
  await aSecond();
  await button(page, 'Add to note').click();
  await plays(page, 'video');

  await insert(page, 'Take a photo');
  await button(page, 'Take photo').click();
  await showsPictures(page, [1920]);
  await saved(page);
  await page.reload();
  await plays(page, 'audio');
});

test('a denied camera is explained', async () => {
  const page = await app.open('desktop', { permissions: ['microphone'] });
  await writeNote(page, 'Plain', 'Receipts');
  await insert(page, 'Take a photo');
  const dialog = page.getByRole('dialog', { name: 'The camera is off' });
  await dialog.getByText('needs permission to use the camera').waitFor();
  await dialog.getByText('in this site’s settings').waitFor();
});
