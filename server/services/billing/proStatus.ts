import { NO_PRO, proStatus, type ProStatus } from '../../../contract/billing';
import { entitlementsOf, putOffAsking } from '../../db/entitlements';
import { Problem } from '../../problem';
import type { Services } from '../services';
import { followSubscription } from './purchases';

const RETRY_SECONDS = 600;

type Held = Awaited<ReturnType<typeof entitlementsOf>>;

function statusFrom(held: Held): ProStatus {
  for (const { source, state, expires_at, expired } of held) {
    const term = proStatus.shape.term.safeParse(state).data;
    if (term && !expired) {
      const proExpiresAt = expires_at?.getTime() ?? null;
      return { proActive: true, proExpiresAt, source, term };
    }
  }
  return NO_PRO;
}

/**
 * Whether an account has Pro, after asking the stores about whatever is due. While a store is down, its last word
 * holds until the expiry; after that the answer is `storeUnavailable`, because a subscriber may well have renewed.
 */
export async function proStatusOf(
  services: Services,
  accountId: string,
): Promise<ProStatus> {
  const { db, log } = services;
  const held = await entitlementsOf(db, accountId);
  if (!held.some(({ due }) => due)) return statusFrom(held);

  let outage: Problem | undefined;
  for (const { source, key, due } of held) {
    if (!due || source === 'operator') continue;
    try {
      await followSubscription(services, source, key);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      if (error.code === 'storeUnavailable') outage = error;
      log.warn({ err: error }, 'A subscription could not be checked');
      await putOffAsking(db, { source, key }, RETRY_SECONDS);
    }
  }
  const status = statusFrom(await entitlementsOf(db, accountId));
  if (outage && !status.proActive) throw outage;
  return status;
}
