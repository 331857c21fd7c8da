import { after, afterEach, before } from 'node:test';
import { expect } from 'expect';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { setTextScale } from './access';
import { launchChromium } from './chromium';
import { serveSite, SITE } from './site';
import { createWorkspace, devices, type Device } from './steps';

interface Site {
  url: string;
  close: () => Promise<unknown>;
}

interface Setup<Served> {
  /** Serves the built app from this folder, for tests that need the whole server. */
  serve?: (folder: string) => Promise<Served>;
  chromiumArgs?: string[];
}

interface Visit extends BrowserContextOptions {
  /** Runs before the app loads: for a clock, an init script or a listener. */
  prepare?: (page: Page) => unknown;
  textScale?: number;
}

/** Starts the site and Chromium for one test file. Each page has its own storage, and an uncaught error in it fails the test. */
export function appUnderTest<Served extends Site>({
  serve,
  chromiumArgs,
}: Setup<Served> = {}) {
  let browser: Browser;
  let site: Served;
  const uncaught: string[] = [];

  before(async () => {
    site = (await (serve?.(SITE) ?? serveSite())) as Served;
    browser = await launchChromium(chromiumArgs);
  });
  afterEach(async () => {
    const errors = uncaught.splice(0);
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(errors).toEqual([]);
  });
  after(async () => {
    await browser?.close();
    await site?.close();
  });

  /** A fresh install, at its first screen. */
  async function install(
    device: Device,
    { prepare, textScale, ...options }: Visit = {},
  ) {
    const context = await browser.newContext({
      baseURL: site.url,
      reducedMotion: 'reduce',
      ...devices[device],
      ...options,
    });
    context.setDefaultTimeout(Number(process.env.STEP_TIMEOUT ?? 30_000));
    context.on('weberror', event => uncaught.push(String(event.error().stack)));
    const page = await context.newPage();
    if (textScale) await setTextScale(page, textScale);
    await prepare?.(page);
    await page.goto('/');
    return page;
  }

  return {
    install,
    /** A fresh install with an empty workspace named Home, at the Library. */
    async open(device: Device, visit?: Visit) {
      const page = await install(device, visit);
      await createWorkspace(page);
      return page;
    },
    get server() {
      return site;
    },
    get url() {
      return site.url;
    },
  };
}
