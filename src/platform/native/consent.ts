import { Linking } from 'react-native';
import type { ConsentPages } from '../ports/consent';

/** In the system's browser, since the drives turn down a sign-in from a WebView. */
export const nativeConsent: ConsentPages = {
  prepare: () => ({ show: url => Linking.openURL(url) }),
  listen(hear) {
    const listening = Linking.addEventListener('url', ({ url }) => hear(url));
    return () => listening.remove();
  },
  launchLink: () => Linking.getInitialURL(),
};
