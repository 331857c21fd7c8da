import { JWT, gaxios } from 'google-auth-library';
import { z } from 'zod';
import {
  APP_ID,
  PRO_PRODUCT,
  googlePlayNotification,
} from '../../../contract/billing';
import { Problem } from '../../problem';
import type { ServiceAccount } from '../../settings/billing';
import { SHOP_PATIENCE_MS, type Shop, type Subscription } from './shop';

const PURCHASES = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;

const STATES: Record<string, Subscription['state'] | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renews',
  SUBSCRIPTION_STATE_CANCELED: 'ends',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'waiting',
  SUBSCRIPTION_STATE_ON_HOLD: 'waiting',
  SUBSCRIPTION_STATE_PAUSED: 'waiting',
};

const accountIds = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const purchaseReply = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIds,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIds })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      prepaidPlan: z.object({}).optional(),
    }),
  ),
});

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const notification = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

function subscriptionFrom(
  purchase: z.infer<typeof purchaseReply>,
  acknowledge: () => Promise<void>,
): Subscription {
  const item = purchase.lineItems.find(one => one.productId === PRO_PRODUCT);
  if (!item) throw new Problem('purchaseInvalid');
  const state = STATES[purchase.subscriptionState] ?? 'ended';
  const ids =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  // This covers a pending payment that was given up, too.
  const paid = !purchase.subscriptionState.includes('PENDING');
  const unacknowledged =
    purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    state: state === 'renews' && item.prepaidPlan ? 'ends' : state,
    expiresAt: item.expiryTime ?? null,
    boughtFor: ids?.obfuscatedExternalAccountId,
    replaces: paid ? purchase.linkedPurchaseToken : undefined,
    acknowledge:
      paid && unacknowledged && state !== 'ended' ? acknowledge : undefined,
  };
}

const outage = (cause: unknown) =>
  new Problem('storeUnavailable', { why: 'Google Play failed', cause });

/** The status with which Play itself declined. A 400 from Google's sign-in means a bad key, not a bad purchase. */
const statusFromPlay = (error: unknown) =>
  error instanceof gaxios.GaxiosError &&
  String(error.config.url).startsWith(PURCHASES)
    ? error.status
    : undefined;

/** A subscription's key is its purchase token. */
export function googlePlay(
  account: ServiceAccount,
  publicUrl: string,
  reach: typeof fetch = fetch,
): Shop {
  const google = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: {
      fetchImplementation: reach,
      timeout: SHOP_PATIENCE_MS,
    },
  });

  async function acknowledge(token: string) {
    const url = `${PURCHASES}/subscriptions/${PRO_PRODUCT}/tokens/${token}:acknowledge`;
    await google.request({ url, method: 'POST', data: {} }).catch(error => {
      throw outage(error);
    });
  }

  async function isOurPush(idToken: string) {
    const audience = publicUrl + googlePlayNotification.path;
    const sender = await google.verifyIdToken({ idToken, audience }).then(
      ticket => ticket.getPayload(),
      () => undefined,
    );
    return sender?.email_verified && sender.email === account.client_email;
  }

  return {
    keyOfReceipt: receipt => Promise.resolve(receipt),

    async keyOfNotification(data, idToken) {
      if (!idToken || !(await isOurPush(idToken))) {
        throw new Problem('purchaseInvalid');
      }
      const { subscriptionNotification, voidedPurchaseNotification } =
        notification.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
      const about = subscriptionNotification ?? voidedPurchaseNotification;
      return about?.purchaseToken ?? null;
    },

    async lookUp(key) {
      const token = encodeURIComponent(key);
      const url = `${PURCHASES}/subscriptionsv2/tokens/${token}`;
      let purchase;
      try {
        purchase = purchaseReply.parse((await google.request({ url })).data);
      } catch (error) {
        const status = statusFromPlay(error);
        // Play forgets a subscription 60 days after its end.
        if (status === 410) return { state: 'ended', expiresAt: null };
        throw status === 400 || status === 404
          ? new Problem('purchaseInvalid')
          : outage(error);
      }
      return subscriptionFrom(purchase, () => acknowledge(token));
    },
  };
}
