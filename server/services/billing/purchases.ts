import { z } from 'zod';
import type { ShopName } from '../../../contract/billing';
import { accountExists } from '../../db/accounts';
import { holderOf, saveEntitlement } from '../../db/entitlements';
import { Problem } from '../../problem';
import { DAY, HOUR } from '../limits';
import type { Services } from '../services';
import type { Shop, Subscription } from './shop';

function shopFor({ shops }: Services, name: ShopName): Shop {
  const shop = shops[name];
  if (!shop) throw new Problem('notSetUp', { why: `${name} is not set up` });
  return shop;
}

/** Notifications can get lost, so the store is also asked at the expiry, and daily in case of a refund. */
function whenToAskAgain({ state, expiresAt }: Subscription): Date | null {
  if (state === 'ended') return null;
  if (state === 'waiting') return new Date(Date.now() + HOUR * 1000);
  return new Date(Math.min(Number(expiresAt), Date.now() + DAY * 1000));
}

/** Whose a subscription is. It is nobody's if it was bought outside the app, or its account has been deleted. */
async function ownerOf(
  { db }: Services,
  source: ShopName,
  key: string,
  { boughtFor, replaces }: Subscription,
): Promise<string | undefined> {
  const named = z.guid().safeParse(boughtFor?.toLowerCase()).data;
  if (named && (await accountExists(db, named))) return named;
  const holder = await holderOf(db, { source, key });
  if (holder || !replaces) return holder;
  return holderOf(db, { source, key: replaces });
}

/**
 * Asks the store about a subscription and records the answer for its owner. With a `claimant`, one that is
 * nobody's becomes theirs, and one that is another's is refused.
 */
export async function followSubscription(
  services: Services,
  source: ShopName,
  key: string,
  claimant?: string,
): Promise<Subscription> {
  const askedAt = new Date();
  const subscription = await shopFor(services, source).lookUp(key);
  const owner = await ownerOf(services, source, key, subscription);
  const accountId = owner ?? claimant;
  if (!accountId) return subscription;

  const common = { source, account_id: accountId, asked_at: askedAt };
  const holder = await services.db.transaction().execute(async db => {
    const entitlement = {
      ...common,
      key,
      state: subscription.state,
      expires_at: subscription.expiresAt ?? askedAt,
      ask_again_at: whenToAskAgain(subscription),
    };
    await saveEntitlement(db, entitlement, { mayMove: owner !== undefined });
    if (subscription.replaces && subscription.state !== 'waiting') {
      const replaced = {
        ...common,
        key: subscription.replaces,
        state: 'replaced' as const,
        expires_at: askedAt,
        ask_again_at: null,
      };
      await saveEntitlement(db, replaced, { mayMove: true });
    }
    return holderOf(db, { source, key });
  });
  await subscription.acknowledge?.();
  if (claimant && holder !== claimant) throw new Problem('purchaseOfAnother');
  return subscription;
}

/** A receipt only names a subscription. Whether it gives Pro is the store's word of today, so an old one gains nothing. */
export async function claimPurchase(
  services: Services,
  accountId: string,
  source: ShopName,
  receipt: string,
): Promise<void> {
  const key = await shopFor(services, source).keyOfReceipt(receipt);
  const { state } = await followSubscription(services, source, key, accountId);
  if (state === 'ended') throw new Problem('purchaseEnded');
}

/** A notification is only a prompt to ask the store, so a repeated or late one does no harm. */
export async function heedNotification(
  services: Services,
  source: ShopName,
  payload: string,
  token?: string,
): Promise<void> {
  const key = await shopFor(services, source).keyOfNotification(payload, token);
  if (!key) return;
  await followSubscription(services, source, key).catch((error: unknown) => {
    // A failed reply makes the store send it again, which is of no use if it is about some other product.
    const foreign =
      error instanceof Problem && error.code === 'purchaseInvalid';
    if (!foreign) throw error;
  });
}
