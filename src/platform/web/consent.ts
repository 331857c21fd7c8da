import { CONSENT_PATH } from '../../../contract/connections';
import { Refusal } from '../../utils/refusal';
import type { ConsentPages } from '../ports/consent';

// A drive's pages may cut the tie between a window and its opener, so the answer comes over a channel.
const CHANNEL = 'quipu.consent';

/** In a window of its own, since the app's tab holds the database and has to stay. */
export const webConsent: ConsentPages = {
  site: location.origin,
  prepare() {
    const popup = window.open('', '_blank', 'popup,width=560,height=720');
    if (!popup) throw new Refusal('workspaces.refused.popupBlocked');
    popup.opener = null;
    return {
      show: url => popup.location.replace(url),
      close: () => popup.close(),
    };
  },
  listen(hear) {
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = ({ data }) => hear(String(data));
    return () => channel.close();
  },
};

/** If this is that window, back from the drive, it hands the answer to the app's tab and closes. */
export function handOverConsent(): boolean {
  if (location.pathname !== `/${CONSENT_PATH}`) return false;
  new BroadcastChannel(CHANNEL).postMessage(location.href);
  history.replaceState(null, '', location.pathname);
  window.close();
  return true;
}
