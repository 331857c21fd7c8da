import type { ShopName } from '../../../contract/billing';
import type { Offer } from './billing';

export interface Receipt {
  /** What the server verifies. */
  proof: string;
  /** Tells the store, where it wants to hear that from the device, that the server has the purchase. */
  finish?: () => Promise<void>;
}

/** The device's app store, as far as Pro needs it. */
export interface Storefront {
  shop: ShopName;
  loadOffer(): Promise<Offer>;
  /** Shows the store's payment sheet. `owned` means that the store account has the subscription already. */
  buy(accountId: string): Promise<Receipt | 'pending' | 'cancelled' | 'owned'>;
  /** The store account's subscriptions. It may ask for the store's password, so only a button calls it. */
  receipts(): Promise<Receipt[]>;
  /** Purchases that the server may not have heard of, as when the app was closed in the middle of one. */
  unfinished(): Promise<Receipt[]>;
  /** Reports purchases and renewals that come from outside `buy`. Gives the way to stop. */
  onReceipt(listener: (receipt: Receipt) => void): () => void;
}
