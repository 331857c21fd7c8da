/** A receipt of the local store is its own record: who bought, and until when. Nothing signs it. */
export const writeLocalReceipt = (accountId: string, expiresAt: number) =>
  `local:${accountId}:${expiresAt}`;

export function readLocalReceipt(receipt: string) {
  const [, accountId, expiresAt] = /^local:(.+):(\d+)$/.exec(receipt) ?? [];
  return accountId ? { accountId, expiresAt: Number(expiresAt) } : null;
}

/** Where the local store keeps its state on the device. */
export const LOCAL_STORE_KEYS = {
  /** Set it to `pending`, `cancelled`, `failed` or `unreachable` to see that state of the Paywall. */
  outcome: 'localStore.outcome',
  owned: 'localStore.owned',
  unfinished: 'localStore.unfinished',
};
