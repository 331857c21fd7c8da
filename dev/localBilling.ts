import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeBilling } from '../src/api/storeBilling';
import type { Receipt, Storefront } from '../src/platform/ports/storefront';
import { LOCAL_STORE_KEYS, writeLocalReceipt } from './localReceipt';

const MONTH_MS = 30 * 24 * 3600_000;
const { outcome, owned, unfinished } = LOCAL_STORE_KEYS;

async function receiptsAt(key: string): Promise<Receipt[]> {
  const proof = await AsyncStorage.getItem(key);
  const waiting = (await AsyncStorage.getItem(outcome)) === 'pending';
  const finish = () => AsyncStorage.removeItem(unfinished);
  return proof && !waiting ? [{ proof, finish }] : [];
}

/** A store that charges nothing and keeps its purchases on the device. A pending one settles once `outcome` is cleared. */
const localStorefront: Storefront = {
  shop: 'appStore',
  async loadOffer() {
    if ((await AsyncStorage.getItem(outcome)) === 'unreachable') {
      throw new Error('The local store is set to be unreachable');
    }
    return {
      price: '$4.99',
      period: { count: 1, unit: 'month' },
      opening: { price: null, period: { count: 1, unit: 'week' }, cycles: 1 },
    };
  },
  async buy(accountId) {
    const wanted = await AsyncStorage.getItem(outcome);
    if (wanted === 'failed') throw new Error('The local store is set to fail');
    if (wanted === 'cancelled') return wanted;
    const proof = writeLocalReceipt(accountId, Date.now() + MONTH_MS);
    await AsyncStorage.setMany({ [owned]: proof, [unfinished]: proof });
    return (await receiptsAt(owned))[0] ?? 'pending';
  },
  receipts: () => receiptsAt(owned),
  unfinished: () => receiptsAt(unfinished),
  onReceipt: () => () => {},
};

export const localBilling = storeBilling(localStorefront);
