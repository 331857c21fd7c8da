import type { Adapters } from '../src/platform/ports/adapters';
import { localBilling } from './localBilling';

/** The real adapters, with a store that charges nothing in place of the real one. */
export const withStandIns = (
  real: Adapters,
  defaultServer = real.account.defaultServer,
): Adapters => ({
  ...real,
  account: { ...real.account, defaultServer, billingFor: localBilling },
});
