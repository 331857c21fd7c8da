import {
  presentPurchase,
  readProStatus,
  type ProStatus,
} from '../../contract/billing';
import type {
  BillingFor,
  Buyer,
  PurchaseResult,
} from '../platform/ports/billing';
import type { Receipt, Storefront } from '../platform/ports/storefront';
import { Refusal } from '../utils/refusal';
import { accountBilling } from './accountBilling';
import { ServerProblem, isProblem } from './http';

const refuse = (reason: string) => (): never => {
  throw new Refusal(`pro.refused.${reason}`);
};

/** Hands a receipt to the server. Until the server has recorded it, it stays unfinished, and the store keeps offering it. */
async function deliver(
  { shop }: Storefront,
  buyer: Buyer,
  receipt: Receipt,
): Promise<ProStatus> {
  // Failing to finish only means that the receipt comes again.
  const finish = () => receipt.finish?.().catch(() => {});
  try {
    const body = { shop, receipt: receipt.proof };
    const status = await buyer.call(presentPurchase, { body });
    await finish();
    return status;
  } catch (error) {
    if (isProblem(error, 'purchaseEnded', 'purchaseOfAnother')) await finish();
    throw error;
  }
}

async function restore(store: Storefront, buyer: Buyer): Promise<ProStatus> {
  let { status } = await buyer.call(readProStatus, {});
  if (status.proActive) return status;
  const receipts = await store.receipts().catch(refuse('storeSilent'));
  let failure: Error | undefined;
  for (const receipt of receipts) {
    try {
      status = await deliver(store, buyer, receipt);
    } catch (error) {
      failure = error as Error;
    }
  }
  if (failure && !status.proActive) throw failure;
  return status;
}

async function purchase(
  store: Storefront,
  buyer: Buyer,
): Promise<PurchaseResult> {
  // Nobody is charged for Pro that they have already, or that their server could not verify.
  const { status, shops } = await buyer.call(readProStatus, {});
  if (status.proActive) return { ...status, outcome: 'purchased' };
  if (!shops.includes(store.shop)) refuse('notSoldHere')();

  const bought = await store.buy(buyer.accountId).catch(refuse('failed'));
  if (bought === 'pending' || bought === 'cancelled') {
    return { ...status, outcome: bought };
  }
  const after =
    bought === 'owned'
      ? await restore(store, buyer)
      : await deliver(store, buyer, bought).catch((error: unknown) => {
          const decided = isProblem(
            error,
            'purchaseInvalid',
            'purchaseEnded',
            'purchaseOfAnother',
          );
          throw decided ? error : new Refusal('pro.refused.unconfirmed');
        });
  return { ...after, outcome: after.proActive ? 'purchased' : 'pending' };
}

/** Billing through an app store. The store takes the money, and only the server says whether that gives Pro. */
export const storeBilling =
  (store: Storefront): BillingFor =>
  buyer => {
    const signedOut = () => Promise.reject(new ServerProblem('signedOut'));
    return {
      ...accountBilling(buyer),
      shop: store.shop,
      getOffer: () => store.loadOffer().catch(refuse('storeSilent')),
      purchase: () => (buyer ? purchase(store, buyer) : signedOut()),
      restore: () => (buyer ? restore(store, buyer) : signedOut()),
      watch(onStatus) {
        if (!buyer) return () => {};
        const take = (receipt: Receipt) =>
          void deliver(store, buyer, receipt).then(onStatus, () => {});
        store.unfinished().then(
          receipts => receipts.forEach(take),
          () => {},
        );
        return store.onReceipt(take);
      },
    };
  };
