import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';

export const devices = {
  phone: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
  },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  desktop: { viewport: { width: 1440, height: 900 } },
};

export type Device = keyof typeof devices;

export const phoneAndDesktop = ['phone', 'desktop'] as const;

/** A control's name is its title, which what else it shows may follow after a semicolon. */
const titled = (name: string | RegExp) => ({
  name:
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}(;|$)`)
      : name,
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', titled(name));

export const menuItem = (page: Page, name: string | RegExp) =>
  page.getByRole('menuitem', titled(name));

export const noteTitle = (page: Page) =>
  page.getByRole('textbox', { name: 'Title', exact: true });

export const noteBody = (page: Page) =>
  page
    .frameLocator('iframe[src*="editor"]')
    .getByRole('textbox', { name: 'Note body' });

/** A note's card in a list. */
export const tile = (page: Page, title: string) =>
  page.getByTestId('note-tile').and(button(page, title));

/** Repeats a check until it stops throwing. */
export async function eventually(check: () => unknown, patience = 20_000) {
  const deadline = Date.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

export async function createWorkspace(page: Page, name = 'Home') {
  await page.getByRole('textbox', { name: 'Workspace name' }).fill(name);
  await button(page, 'Create workspace').click();
  await page.getByText('No notes yet').waitFor();
}

/** Goes back until a view of the Library shows. On a wide screen the sidebar is always there. */
export async function backToLibrary(page: Page) {
  await eventually(async () => {
    if (await page.getByRole('tab', { name: 'Graph' }).isVisible()) return;
    await button(page, 'Back').click({ timeout: 2000 });
    throw new Error('The Library is not showing.');
  });
}

/** Presses a row of the sidebar, which on a narrow screen is in the drawer. */
export async function fromSidebar(page: Page, name: string | RegExp) {
  await backToLibrary(page);
  const drawer = button(page, 'Folders and tags');
  if (await drawer.isVisible()) await drawer.click();
  await button(page.getByRole('navigation', { name: 'Library' }), name).click();
}

export async function openView(page: Page, name: string) {
  await backToLibrary(page);
  await page.getByRole('tab', { name }).click();
}

export async function saved(page: Page) {
  await page
    .getByText('Saved', { exact: true })
    .filter({ visible: true })
    .waitFor();
}

/** Creates a note as a user would, and leaves it open and saved. */
export async function writeNote(
  page: Page,
  format: 'Markdown' | 'Rich' | 'Plain',
  title: string,
  body = '',
) {
  await backToLibrary(page);
  await button(page, 'New note').click();
  await button(page, format).click();
  await eventually(async () => {
    const shown = await noteTitle(page).inputValue();
    if (!/^(Untitled.*)?$/.test(shown)) throw new Error(`Still on ${shown}.`);
  });
  await noteTitle(page).fill(title);
  await noteTitle(page).press('Enter');
  await noteBody(page).pressSequentially(body);
  await saved(page);
}
