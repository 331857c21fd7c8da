import { Problem } from '../server/problem';
import type { Shop, Shops } from '../server/services/billing/shop';
import { readLocalReceipt } from './localReceipt';

const localShop: Shop = {
  keyOfReceipt: receipt => Promise.resolve(receipt),
  keyOfNotification: () => Promise.resolve(null),
  lookUp(key) {
    const bought = readLocalReceipt(key);
    if (!bought) return Promise.reject(new Problem('purchaseInvalid'));
    return Promise.resolve({
      state: bought.expiresAt > Date.now() ? 'renews' : 'ended',
      expiresAt: new Date(bought.expiresAt),
      boughtFor: bought.accountId,
    });
  },
};

/** The server's side of the local Billing: it believes every local receipt. */
export const localShops: Shops = { appStore: localShop, googlePlay: localShop };
