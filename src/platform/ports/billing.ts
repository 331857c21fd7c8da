import type { ProStatus, ShopName } from '../../../contract/billing';
import type { ServerCall } from '../../../contract/endpoint';

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** The store's terms. Prices are in the store's own words, with their currency. */
export interface Offer {
  price: string;
  period: Period;
  /** What comes before the regular price: `cycles` periods at `price` each, or free where that is null. */
  opening?: { price: string | null; period: Period; cycles: number };
}

export interface PurchaseResult extends ProStatus {
  outcome: 'purchased' | 'pending' | 'cancelled';
}

/** Pro, as this device can buy it. Every status is the server's word. Failures throw a `Refusal`. */
export interface Billing {
  /** The store that sells Pro here. A browser has none. */
  shop: ShopName | null;
  getOffer(): Promise<Offer | null>;
  getStatus(): Promise<ProStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<ProStatus>;
  /** Reports purchases that settle later, such as one that a parent approves. Gives the way to stop. */
  watch(onStatus: (status: ProStatus) => void): () => void;
}

/** The signed-in account that purchases are bound to. */
export interface Buyer {
  accountId: string;
  call: ServerCall;
}

export type BillingFor = (buyer: Buyer | null) => Billing;
