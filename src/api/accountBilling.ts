import { NO_PRO, readProStatus } from '../../contract/billing';
import type { BillingFor } from '../platform/ports/billing';
import { Refusal } from '../utils/refusal';

/** Billing where there is no store: Pro is whatever the account already has. */
export const accountBilling: BillingFor = buyer => {
  const getStatus = async () =>
    buyer ? (await buyer.call(readProStatus, {})).status : NO_PRO;
  return {
    shop: null,
    getOffer: () => Promise.resolve(null),
    getStatus,
    purchase: () => Promise.reject(new Refusal('pro.whereToBuy')),
    restore: getStatus,
    watch: () => () => {},
  };
};
