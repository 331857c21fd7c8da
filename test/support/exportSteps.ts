import type { Page } from 'playwright-core';
import { button, menuItem } from './steps';

export const exportSheet = (page: Page) =>
  page.getByRole('dialog', { name: 'Export and share' });

/** Opens the export sheet for the open note, and presses one of its buttons. */
export async function chooseExport(page: Page, way: string) {
  await button(page, 'Note actions').click();
  await menuItem(page, /^Export/).click();
  await button(exportSheet(page), way).click();
}
