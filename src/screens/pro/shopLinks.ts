import { APP_ID, PRO_PRODUCT } from '../../../contract/billing';

export const shopLinks = {
  appStore: {
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    manage: 'https://apps.apple.com/account/subscriptions',
  },
  googlePlay: {
    terms: 'https://play.google.com/about/play-terms/',
    manage: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT}&package=${APP_ID}`,
  },
};
