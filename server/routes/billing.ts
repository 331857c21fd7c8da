import {
  appStoreNotification,
  googlePlayNotification,
  presentPurchase,
  readProStatus,
  shopName,
} from '../../contract/billing';
import { proStatusOf } from '../services/billing/proStatus';
import { claimPurchase, heedNotification } from '../services/billing/purchases';
import { HOUR, spend, type Limit } from '../services/limits';
import { bearerToken } from '../services/sessions';
import { route } from './route';

const receipts: Limit = { name: 'receipts', uses: 60, seconds: HOUR };

export const billingRoutes = [
  route(readProStatus, async ({ services, caller }) => ({
    status: await proStatusOf(services, caller.id),
    shops: shopName.options.filter(name => services.shops[name]),
  })),

  route(presentPurchase, async ({ services, caller, body }) => {
    await spend(services, receipts, caller.id);
    await claimPurchase(services, caller.id, body.shop, body.receipt);
    return proStatusOf(services, caller.id);
  }),

  route(appStoreNotification, async ({ services, body }) => {
    await heedNotification(services, 'appStore', body.signedPayload);
    return {};
  }),

  route(googlePlayNotification, async ({ services, body, request }) => {
    const token = bearerToken(request.headers.authorization);
    await heedNotification(services, 'googlePlay', body.message.data, token);
    return {};
  }),
];
