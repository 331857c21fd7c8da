import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { savedText } from './deviceStorage';
import {
  backToLibrary,
  button,
  eventually,
  menuItem,
  noteBody,
  noteTitle,
  tile,
} from './steps';

export const titleIs = (page: Page, title: string) =>
  eventually(async () =>
    expect(await noteTitle(page).inputValue()).toBe(title),
  );

export const bodyIs = (page: Page, text: string) =>
  eventually(async () =>
    expect((await noteBody(page).innerText()).trim()).toBe(text),
  );

/** Needs `watchStorage`. */
export const fileIs = (page: Page, title: string, text: unknown) =>
  eventually(async () => expect(await savedText(page, title)).toEqual(text));

export async function openNote(page: Page, title: string) {
  await backToLibrary(page);
  await tile(page, title).click();
  await titleIs(page, title);
}

export async function retitle(page: Page, title: string) {
  await noteTitle(page).fill(title);
  await noteTitle(page).press('Enter');
}

export async function typeAtEnd(page: Page, text: string) {
  await noteBody(page).press('ControlOrMeta+End');
  await page.keyboard.type(text);
}

export async function fromNoteMenu(page: Page, name: string) {
  await button(page, 'Note actions').click();
  await menuItem(page, name).click();
}
