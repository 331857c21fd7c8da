import type { Page } from 'playwright-core';
import { backToLibrary, button, fromSidebar } from './steps';
import { freshEmail, type TestServer } from './testServer';

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const says = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).waitFor();

/** Fills in the sign-in screen, which is open, with the code that the server mails. */
export async function enterMailedCode(
  page: Page,
  server: TestServer,
  email = freshEmail(),
) {
  await field(page, 'Email address').fill(email);
  await field(page, 'Email address').press('Enter');
  await field(page, 'Sign-in code').waitFor();
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(email));
  await field(page, 'Sign-in code').waitFor({ state: 'hidden' });
  return email;
}

/** Signs in through Settings, returns to the Library, and gives the address. */
export async function signIn(
  page: Page,
  server: TestServer,
  email = freshEmail(),
) {
  await fromSidebar(page, 'Settings');
  await button(page, 'Sign in').click();
  await enterMailedCode(page, server, email);
  await button(page, 'Account').waitFor();
  await button(page, 'Back').click();
  await backToLibrary(page);
  return email;
}

export async function signInAsPro(
  page: Page,
  server: TestServer,
  email = freshEmail(),
) {
  await server.grantPro(email);
  return signIn(page, server, email);
}

/** Answers the notice that comes before an account's first AI call. */
export const agreeToAiNotice = (page: Page) => button(page, 'Continue').click();

/** Collects, from now on, each request of a page that is not for one of the app's own files. */
export function watchCalls(page: Page, appUrl: string): string[] {
  const calls: string[] = [];
  page.context().on('request', request => {
    const url = new URL(request.url());
    const ownFile =
      url.origin === appUrl &&
      request.method() === 'GET' &&
      (request.isNavigationRequest() || /\.\w+$/.test(url.pathname));
    if (url.protocol.startsWith('http') && !ownFile) {
      calls.push(`${request.method()} ${url.href.replace(appUrl, '')}`);
    }
  });
  return calls;
}
