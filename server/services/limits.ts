import ipaddr from 'ipaddr.js';
import { countUse, uncountUse } from '../db/counters';
import { Problem } from '../problem';
import { keyedHash } from './hashing';
import type { Services } from './services';

export const HOUR = 3600;
export const DAY = 24 * HOUR;

export interface Limit {
  name: string;
  uses: number;
  seconds: number;
  problem?: 'quotaUsed';
}

/** Counts one use by `who`, and throws once the limit is passed. */
export async function spend(
  { db, settings }: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  const key = keyedHash(settings, limit.name, who);
  const { used, secondsLeft } = await countUse(db, key, limit.seconds);
  if (used > limit.uses) {
    throw new Problem(limit.problem ?? 'tooOften', { retryAfter: secondsLeft });
  }
}

/** Takes back a use that came to nothing through no fault of the caller's. */
export const giveBack = (
  { db, settings }: Services,
  limit: Limit,
  who: string,
) => uncountUse(db, keyedHash(settings, limit.name, who));

/** Who an anonymous caller counts as. One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
