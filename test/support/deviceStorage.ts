import type { Page } from 'playwright-core';

// Source text, since tsx adds helpers to functions that the page would not have.
const TAP = `
  window.Worker = class extends Worker {
    #askers = [];
    #turn = Promise.resolve();
    #stall = null;
    constructor(url, options) {
      super(url, options);
      if (!String(url).includes('databaseWorker')) return;
      this.addEventListener('message', event => {
        const asker = this.#askers.shift();
        if (asker) event.stopImmediatePropagation();
        asker?.(event.data);
      });
      window.storage = {
        ask: statement => new Promise(asker => this.#send([statement], asker)),
        stall: sql => void (this.#stall = { sql, over: new Promise(resume => (storage.resume = resume)) }),
      };
      this.postMessage = request => {
        if (this.#stall && String(request).includes(this.#stall.sql)) this.#turn = this.#stall.over;
        this.#turn.then(() => this.#send(request, null));
      };
    }
    #send(request, asker) {
      this.#askers.push(asker);
      super.postMessage(request);
    }
  };`;

/** For `app.open`: lets the test read the app's own database, fill it up and slow it down. */
export const watchStorage = (page: Page) => page.addInitScript(TAP);

async function query<Row>(page: Page, sql: string, ...params: unknown[]) {
  const reply = await page.evaluate<{ rows?: Row[][]; failure?: string }>(
    `storage.ask(${JSON.stringify([sql, params])})`,
  );
  if (!reply.rows) throw new Error(reply.failure);
  return reply.rows[0];
}

async function textsIn(page: Page, table: string, title: string) {
  const rows = await query<{ text: string }>(
    page,
    `SELECT t.text FROM ${table} t JOIN notes n ON n.key = t.note WHERE n.title = ? ORDER BY t.rowid DESC`,
    title,
  );
  return rows.map(row => row.text);
}

/** A note's whole file, as it is saved. */
export const savedText = async (page: Page, title: string) =>
  (await textsIn(page, 'note_texts', title))[0];

/** Newest first. */
export const snapshotTexts = (page: Page, title: string) =>
  textsIn(page, 'snapshots', title);

/** Of the notes outside the Trash, in the order they were made. */
export const savedPaths = async (page: Page) =>
  (
    await query<{ path: string }>(
      page,
      'SELECT path FROM notes WHERE deleted_at IS NULL ORDER BY key',
    )
  ).map(row => row.path);

/** Returns the function that makes room again. */
export async function fillDisk(page: Page) {
  await query(page, 'PRAGMA max_page_count = 1');
  return () => query(page, 'PRAGMA max_page_count = 1000000');
}

/** The database answers the app nothing, from the next statement that holds `sql`, until the result is called. */
export async function stallStorage(page: Page, sql = '') {
  await page.evaluate(`storage.stall(${JSON.stringify(sql)})`);
  return () => page.evaluate('storage.resume()');
}
