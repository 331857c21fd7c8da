import type { BillingFor } from './billing';
import type { Secrets } from './secrets';

/** What accounts and Pro need of a platform. */
export interface AccountAdapters {
  /** The server that this build talks to, unless the user names their own. */
  defaultServer: string | null;
  secrets: Secrets;
  billingFor: BillingFor;
}
