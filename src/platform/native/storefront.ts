import { Platform } from 'react-native';
import { PRO_PRODUCT } from '../../../contract/billing';
import type { Offer, Period } from '../ports/billing';
import type { Receipt, Storefront } from '../ports/storefront';
import native, { type Plan, type StoreReceipt } from './specs/NativeStorefront';

const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

function periodFrom(iso: string): Period {
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(iso) ?? [];
  if (unit) return { count: +count, unit: UNITS[unit as keyof typeof UNITS] };
  // Play writes a trial of 30 days as P4W2D.
  const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(iso) ?? [];
  if (weeks) return { count: 7 * +weeks + +days, unit: 'day' };
  throw new Error(`The store named an unknown period: ${iso}`);
}

function offerFrom({ phases }: Plan): Offer {
  const [first] = phases;
  const regular = phases[phases.length - 1];
  const offer = { price: regular.price, period: periodFrom(regular.period) };
  if (first === regular) return offer;
  const opening = {
    price: first.free ? null : first.price,
    period: periodFrom(first.period),
    cycles: Math.max(1, first.cycles),
  };
  return { ...offer, opening };
}

/** A free trial before a discount before the plain price, among the plans whose every term the Paywall can state. */
async function bestPlan(): Promise<Plan> {
  const plans = await native.plans(PRO_PRODUCT);
  const opening = plans.filter(({ phases }) => phases.length === 2);
  const plan =
    opening.find(({ phases }) => phases[0].free) ??
    opening[0] ??
    plans.find(({ phases }) => phases.length === 1);
  if (!plan) throw new Error('The store does not offer Pro');
  return plan;
}

const isPro = ({ productId }: StoreReceipt) => productId === PRO_PRODUCT;
const proReceipts = async () => (await native.receipts()).filter(isPro);

const receiptFrom = ({ id, proof }: StoreReceipt): Receipt => ({
  proof,
  finish: () => native.finish(id),
});

export const phoneStorefront: Storefront = {
  shop: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',

  loadOffer: async () => offerFrom(await bestPlan()),

  async buy(accountId) {
    const { token } = await bestPlan();
    const { outcome, receipt } = await native.buy(
      PRO_PRODUCT,
      token,
      accountId,
    );
    if (outcome === 'cancelled' || outcome === 'owned') return outcome;
    return receipt ? receiptFrom(receipt) : 'pending';
  },

  async receipts() {
    if ((await proReceipts()).length === 0) await native.resync();
    return (await proReceipts()).map(receiptFrom);
  },

  unfinished: async () =>
    (await proReceipts()).filter(({ finished }) => !finished).map(receiptFrom),

  onReceipt(listener) {
    const listening = native.onReceipt(receipt => {
      if (isPro(receipt)) listener(receiptFrom(receipt));
    });
    native.listen();
    return () => listening.remove();
  },
};
