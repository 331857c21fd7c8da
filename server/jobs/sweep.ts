import { now } from '../db/database';
import type { Services } from '../services/services';

const EVERY_MS = 10 * 60_000;
const EXPIRING = ['sign_in_codes', 'sessions', 'counters', 'consents'] as const;

async function sweep({ db, log }: Services): Promise<void> {
  try {
    for (const table of EXPIRING) {
      await db.deleteFrom(table).where('expires_at', '<=', now).execute();
    }
  } catch (error) {
    log.warn({ err: error }, 'Expired rows could not be deleted');
  }
}

/** Deletes what has expired, so that the server holds nothing longer than it has use for it. */
export async function startSweeping(services: Services) {
  let sweeping = sweep(services);
  await sweeping;
  const timer = setInterval(() => {
    sweeping = sweep(services);
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    return sweeping;
  };
}
