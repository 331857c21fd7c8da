import { zipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { button } from './steps';

export type FileTree = Record<string, string | Uint8Array>;

type Picked = Parameters<Page['setInputFiles']>[1];

export const zipOf = (files: FileTree) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([path, content]) => [
          path,
          Buffer.from(content),
        ]),
      ),
    ),
  );

/** On the Import screen: answers the picker that a button opens. */
export async function pick(
  page: Page,
  label: 'Choose a folder' | 'Choose files or a ZIP',
  picked: Picked,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(picked);
}

/** Fills an empty Library with these files, through the Import screen, and returns to it. */
export async function importNotes(page: Page, files: FileTree) {
  await button(page, 'Import notes').click();
  const inOneFolder = Object.entries(files).map(
    ([path, content]) => [`Notes/${path}`, content] as const,
  );
  await pick(page, 'Choose files or a ZIP', {
    name: 'Notes.zip',
    mimeType: 'application/zip',
    buffer: zipOf(Object.fromEntries(inOneFolder)),
  });
  await button(page, 'Open Library').click();
}
