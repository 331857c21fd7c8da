import { AsyncLocalStorage } from 'node:async_hooks';

/** Sets the clock off for this work alone, and not for a server in the same process. */
export async function withClockOff(ms: number, work: () => Promise<void>) {
  const skew = new AsyncLocalStorage<number>();
  const { now } = Date;
  Date.now = () => now() + (skew.getStore() ?? 0);
  await skew.run(ms, work).finally(() => (Date.now = now));
}
