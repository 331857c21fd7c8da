import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, before } from 'node:test';
import { pathToFileURL } from 'node:url';
import { expect } from 'expect';
import type { Browser, Page } from 'playwright-core';
import { BodyCopy } from '../../src/editing/bodyCopy';
import { openChannel, type Handlers } from '../../src/editing/channel';
import type {
  Appearance,
  Change,
  Content,
  HostCalls,
  PageCalls,
} from '../../src/editing/protocol';
import strings from '../../src/locales/en/page';
import { markdownToBlocks } from '../../src/notes/rich/fromMarkdown';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';
import type { NoteFormat } from '../../src/notes/types';
import { paletteOf } from '../../src/theme/palette';
import { launchChromium } from './chromium';
import { devices, eventually, type Device } from './steps';

const PICTURE = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="480" height="120"><rect width="480" height="120" fill="teal"/></svg>',
)}`;

// What is sent in one go crosses in one go, which is much faster.
const BRIDGE = `{
  const batch = [];
  window.ReactNativeWebView = {
    postMessage: json => batch.push(json) === 1 && setTimeout(() => toHost(batch.splice(0))),
  };
}`;

/** The other notes of the workspace, whose ids are their titles. */
const LIBRARY: Record<string, string> = {
  'Active recall': 'Test yourself.\n\n![[Forgetting curve]]',
  'Forgetting curve': 'Memory fades.\n\n![[Active recall]]',
  'Why we forget names': '',
};

function appearanceWith(changes: Partial<Appearance>): Appearance {
  const palette = paletteOf(228, changes.dark ?? false, 'chic');
  const { card: background, page: inset, warningFill: marker } = palette;
  return {
    colors: { ...palette, background, inset, marker },
    dark: false,
    textSize: 16,
    column: { width: 640, side: 20 },
    mode: 'write',
    focusMode: false,
    wordWrap: true,
    spellCheck: false,
    ...changes,
  };
}

/** A rich body is given as Markdown, or as its blocks. */
const contentFrom = (format: NoteFormat, body: Content['body']) =>
  ({
    format,
    body:
      format === 'rich' && typeof body === 'string'
        ? markdownToBlocks(body)
        : body,
  }) as Content;

/** Stands where the app's WebView does: it keeps the host's copy of a note, and records what the page asks for. */
export class PageHost {
  readonly heard: [call: string, value: unknown][] = [];
  noteId = '';
  number = 0;
  private copy = new BodyCopy({ format: 'plain', body: '' });

  readonly channel = openChannel<HostCalls, PageCalls>(
    envelope =>
      void this.page
        .evaluate(
          data => document.dispatchEvent(new MessageEvent('message', { data })),
          JSON.stringify(envelope),
        )
        .catch(() => {}),
    new Proxy(this.answers(), {
      get: (answers, call: keyof HostCalls) => (value: never) => {
        this.heard.push([call, value]);
        return answers[call]?.(value);
      },
    }) as Handlers<HostCalls>,
  );

  readonly ask = this.channel.ask;

  constructor(readonly page: Page) {}

  get body() {
    return this.page.getByRole('textbox', { name: 'Note body' });
  }

  configure = (changes: Partial<Appearance> = {}) =>
    this.ask('configure', {
      appearance: appearanceWith(changes),
      strings,
      shortcuts: ['Mod-k'],
    });

  /** Opens a note, with the cursor at its end unless it is to be left alone. */
  async open(
    format: NoteFormat,
    body: Content['body'],
    {
      noteId = `note ${this.heard.length}`,
      readOnly = false,
      focus = true,
    } = {},
  ) {
    const content = contentFrom(format, body);
    Object.assign(this, { noteId, number: 0, copy: new BodyCopy(content) });
    await this.ask('open', { noteId, number: 0, readOnly, ...content });
    if (focus) await this.ask('focus', { at: 'end' });
  }

  async replace(body: Content['body'], number = this.number) {
    const content = contentFrom(this.copy.read().format, body);
    const taken = await this.ask('replace', {
      noteId: this.noteId,
      number,
      body: content.body,
    });
    if (taken) this.copy = new BodyCopy(content);
    return taken;
  }

  /** Makes one call many times over, without a round trip for each. */
  repeat = (times: number, call: keyof PageCalls, value: unknown) =>
    this.page.evaluate(
      ([count, data]) => {
        while (count--)
          document.dispatchEvent(new MessageEvent('message', { data }));
      },
      [times, JSON.stringify({ call, value })] as [number, string],
    );

  /** Types text, and presses each key that is named in braces, as in `one{Enter}two`. */
  async type(keys: string) {
    const { keyboard } = this.page;
    for (const [index, part] of keys.split(/\{([A-Z][\w+]+)\}/).entries()) {
      if (index % 2 === 0) await keyboard.type(part);
      else await keyboard.press(part.replace('Mod', 'ControlOrMeta'));
      // An editor learns of a moved cursor by an event of its own.
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  paste = (flavours: Record<string, string>) =>
    this.body.evaluate((body, entries) => {
      const clipboardData = new DataTransfer();
      for (const [type, text] of entries) clipboardData.setData(type, text);
      const init = { clipboardData, bubbles: true, cancelable: true };
      body.dispatchEvent(new ClipboardEvent('paste', init));
    }, Object.entries(flavours));

  /** The host's copy, which the changes must have made the same as the page's own. */
  async content() {
    const whole = await this.ask('read', { noteId: this.noteId });
    const content = this.copy.read();
    expect({ number: this.number, body: content.body }).toEqual(whole);
    return content;
  }

  /** The body, or a rich one as Markdown. */
  async text() {
    const { body } = await this.content();
    return typeof body === 'string' ? body : blocksToMarkdown(body).trimEnd();
  }

  holds = (text: string) =>
    eventually(async () => expect(await this.text()).toBe(text), 8000);

  told = (call: keyof HostCalls) =>
    this.heard.filter(([name]) => name === call).map(([, value]) => value);

  hears = (call: keyof HostCalls, value: object | string) =>
    eventually(
      () => expect([this.told(call).at(-1)]).toMatchObject([value]),
      8000,
    );

  private answers(): Partial<HostCalls> {
    return {
      changed: ({ noteId, number, splices }: Change) => {
        if (noteId !== this.noteId || number !== this.number + 1) return;
        this.number = number;
        splices.forEach(splice => this.copy.apply(splice));
      },
      resolve: ({ links }) =>
        links.map(({ target }) => (target in LIBRARY ? target : null)),
      locate: ({ links }) =>
        links.map(({ target }) => (target.includes('gone') ? null : PICTURE)),
      embedded: ({ noteId }) => ({
        title: noteId,
        format: 'markdown',
        body: LIBRARY[noteId],
      }),
      fetchImage: () => PICTURE,
      complete: ({ query }) => [
        ...Object.keys(LIBRARY).flatMap(label => {
          const at = label.toLowerCase().indexOf(query.toLowerCase());
          const matched = Array.from(query, (_, index) => at + index);
          return at < 0
            ? []
            : {
                kind: 'note' as const,
                label,
                matched,
                detail: 'Learning',
                insert: label,
              };
        }),
        {
          kind: 'create',
          label: query,
          matched: [],
          detail: '',
          insert: query,
        },
      ],
    };
  }
}

/** Builds the phones' copy of the editor page. The function that it returns opens that from a file, as a WebView does. */
export function editorUnderTest() {
  let browser: Browser;
  let outDir: string;
  const uncaught: unknown[] = [];

  before(async () => {
    outDir = await mkdtemp(join(tmpdir(), 'quipu-editor-'));
    const { build } = await import('vite');
    await build({
      configFile: 'editor/vite.config.mts',
      logLevel: 'error',
      build: { outDir },
    });
    browser = await launchChromium();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(uncaught.splice(0)).toEqual([]);
  });
  after(async () => {
    await browser?.close();
    await rm(outDir, { recursive: true });
  });

  return async (device: Device = 'desktop') => {
    const page = await browser.newPage(devices[device]);
    const host = new PageHost(page);
    page.setDefaultTimeout(Number(process.env.STEP_TIMEOUT ?? 30_000));
    page.on('pageerror', error => uncaught.push(error.stack));
    // CodeMirror catches what its plugins throw, and only logs it.
    page.on('console', message => {
      if (/Error/.test(message.text())) uncaught.push(message.text());
    });
    await page.exposeFunction('toHost', (batch: string[]) =>
      batch.forEach(json => host.channel.receive(JSON.parse(json))),
    );
    await page.addInitScript(BRIDGE);
    await page.goto(pathToFileURL(join(outDir, 'index.html')).href);
    await host.configure();
    return host;
  };
}
