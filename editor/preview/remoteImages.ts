import { host } from '../host';
import { announceAnswers } from '../links/lookups';
import { say } from '../settings';

const copies = new Map<string, string>();

export const remoteImage = (url: string) => copies.get(url);

/** Loading an image tells its server that the note was opened, so only a tap on its button does. */
export async function loadRemoteImage(button: HTMLElement, url: string) {
  if (button.ariaBusy) return;
  button.ariaBusy = 'true';
  const copy = await host.ask('fetchImage', url).catch(() => null);
  button.ariaBusy = null;
  if (copy) {
    copies.set(url, copy);
    announceAnswers();
  } else {
    // Many servers let a browser show their images, but not an app read them.
    delete button.dataset.remote;
    button.dataset.href = url;
    button.firstElementChild!.textContent = say('imageFailed');
  }
}
