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

export const host = openChannel<PageCalls, HostCalls>(envelope => {
  if (inWebView)
    window.ReactNativeWebView.postMessage(JSON.stringify(envelope));
  else window.parent.postMessage(envelope, location.origin);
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
    ({ source, origin, data }) => {
      if (inWebView) {
        if (!source) host.receive(JSON.parse(data as string) as Envelope);
      } else if (source === window.parent && origin === location.origin) {
        host.receive(data as Envelope);
      }
    },
    // Android's WebView sends the event to the document, and it does not bubble.
    { capture: true },
  );
  host.tell('ready');
}
