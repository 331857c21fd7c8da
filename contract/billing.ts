import { z } from 'zod';
import { done, endpoint } from './endpoint';

/** The app's bundle id and package name, and the id of its one subscription in both stores. */
export const APP_ID = 'app.quipu';
export const PRO_PRODUCT = 'app.quipu.pro';

export const shopName = z.enum(['appStore', 'googlePlay']);
export type ShopName = z.infer<typeof shopName>;

export const proStatus = z.object({
  proActive: z.boolean(),
  /** Epoch milliseconds. Null without Pro, and for an operator's grant with no end. */
  proExpiresAt: z.number().nullable(),
  source: z.enum([...shopName.options, 'operator']).nullable(),
  /** What happens at `proExpiresAt`. In `grace` a payment has failed, and the store is trying again. */
  term: z.enum(['renews', 'ends', 'grace']).nullable(),
});
export type ProStatus = z.infer<typeof proStatus>;

export const NO_PRO: ProStatus = {
  proActive: false,
  proExpiresAt: null,
  source: null,
  term: null,
};

export const readProStatus = endpoint({
  method: 'GET',
  path: '/billing/status',
  summary: 'Tell whether the account has Pro, and which stores can sell it',
  access: 'account',
  reply: z.object({ status: proStatus, shops: z.array(shopName) }),
});

export const presentPurchase = endpoint({
  method: 'POST',
  path: '/billing/purchases',
  summary: 'Verify a purchase with its store and bind it to the account',
  access: 'account',
  body: z.object({
    shop: shopName,
    /** StoreKit's signed transaction, or Play's purchase token. */
    receipt: z
      .string()
      .max(20_000)
      .regex(/^[\x21-\x7e]{8,}$/),
  }),
  reply: proStatus,
});

export const appStoreNotification = endpoint({
  method: 'POST',
  path: '/billing/notifications/app-store',
  summary: 'Take an App Store Server Notification, version 2',
  access: 'anyone',
  body: z.object({ signedPayload: z.string().max(100_000) }),
  reply: done,
});

export const googlePlayNotification = endpoint({
  method: 'POST',
  path: '/billing/notifications/google-play',
  summary: 'Take a real-time developer notification, pushed by Pub/Sub',
  access: 'anyone',
  body: z.object({ message: z.object({ data: z.string().max(100_000) }) }),
  reply: done,
});
