import type { Page } from 'playwright-core';

/** Takes the place of the browser's speech service, which needs either a language pack or the network. */
export const withRecognizer = (onDevice: boolean) => (page: Page) =>
  page.addInitScript(`window.SpeechRecognition = class {
    static available = async () => '${onDevice ? 'available' : 'unavailable'}';
    start() { window.listening = this; }
    stop(error) {
      if (window.listening !== this) return;
      window.listening = null;
      if (error) this.onerror({ error });
      this.onend();
    }
  };`);

async function tell(page: Page, script: string) {
  await page.waitForFunction(() => Reflect.get(window, 'listening'));
  return page.evaluate(`listening.${script}`);
}

/** All the results of this listening so far. Each is final unless it ends in "…". */
export function hears(page: Page, ...results: string[]) {
  const list = results.map(text => ({
    0: { transcript: text.replace('…', '') },
    isFinal: !text.endsWith('…'),
  }));
  return tell(page, `onresult({ results: ${JSON.stringify(list)} })`);
}

export const endsListening = (page: Page, error = '') =>
  tell(page, `stop('${error}')`);

export const listensWith = (page: Page, setting: 'lang' | 'processLocally') =>
  tell(page, setting);
