import {
  openChannel,
  type Envelope,
  type Handlers,
} from '../src/editing/channel';
import type { HostCalls, PageCalls } from '../src/editing/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(json: string): void };
  }
}

export const inWebView = window.parent === window;

const calls = {} as Handlers<PageCalls>;

export const host = openChannel<PageCalls, HostCalls>(data => {
  if (inWebView) window.ReactNativeWebView.postMessage(JSON.stringify(data));
  else frameElement?.dispatchEvent(new MessageEvent('message', { data }));
}, calls);

/** Answers the host's calls one after another, since opening a note may have to wait for its editor to load. */
export function serve(handlers: Handlers<PageCalls>) {
  let last: Promise<unknown> = Promise.resolve();
  for (const [name, handle] of Object.entries(handlers)) {
    const inTurn = (value: never) => {
      const run = () => handle(value);
      return (last = last.then(run, run));
    };
    Object.assign(calls, { [name]: inTurn });
  }
  window.addEventListener(
    'message',
    ({ isTrusted, data }: MessageEvent<string | Envelope>) => {
      // The host dispatches its events itself. One that the browser made was posted by another window.
      if (isTrusted) return;
      host.receive(
        typeof data === 'string' ? (JSON.parse(data) as Envelope) : data,
      );
    },
    // iOS sends the event to the window, the others to the document, and it does not bubble.
    { capture: true },
  );
  host.tell('ready');
}
