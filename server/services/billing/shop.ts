import type { ShopName } from '../../../contract/billing';
import type { EntitlementState } from '../../db/migrations/002-entitlements';

export const SHOP_PATIENCE_MS = 10_000;

/** What a store says of a subscription to Pro, as of now. */
export interface Subscription {
  state: Exclude<EntitlementState, 'replaced'>;
  expiresAt: Date | null;
  /** The account that the app named when buying. A purchase made outside the app has none. */
  boughtFor?: string;
  /** The key of an earlier subscription that this one takes the place of. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

/** An app store. Each call throws `purchaseInvalid` for what the store does not vouch for, and `storeUnavailable` when it can't say. */
export interface Shop {
  /** The store's lasting name for the subscription that a receipt belongs to. */
  keyOfReceipt(receipt: string): Promise<string>;
  /** The same for a notification, or null if it is about no subscription. */
  keyOfNotification(payload: string, token?: string): Promise<string | null>;
  lookUp(key: string): Promise<Subscription>;
}

/** The stores that the operator has set up. */
export type Shops = Partial<Record<ShopName, Shop>>;
