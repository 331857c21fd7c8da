import { accountBilling } from '../../api/accountBilling';
import type { AccountAdapters } from '../ports/account';
import type { Secrets } from '../ports/secrets';

const held = new Map<string, string>();

/** A browser has no store that scripts can't read, so the access token lasts only as long as the page. */
const pageSecrets: Secrets = {
  durable: false,
  read: name => Promise.resolve(held.get(name) ?? null),
  write: (name, secret) => Promise.resolve(void held.set(name, secret)),
  erase: name => Promise.resolve(void held.delete(name)),
};

export const webAccount: AccountAdapters = {
  // The server serves the web app.
  defaultServer: location.origin,
  secrets: pageSecrets,
  billingFor: accountBilling,
};
