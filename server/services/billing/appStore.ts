import { setTimeout as after } from 'node:timers/promises';
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APP_ID, PRO_PRODUCT } from '../../../contract/billing';
import { Problem } from '../../problem';
import type { AppleSettings } from '../../settings/billing';
import { SHOP_PATIENCE_MS, type Shop, type Subscription } from './shop';

/** The parts of Apple's library that reach out to Apple. */
const live = { Client: AppStoreServerAPIClient, checkRevocation: true };

const STATES: Record<number, Subscription['state'] | undefined> = {
  [Status.ACTIVE]: 'renews',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'waiting',
};

function subscriptionFrom(
  status: number,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Subscription {
  const state = (!transaction.revocationDate && STATES[status]) || 'ended';
  const cancelled = renewal.autoRenewStatus === AutoRenewStatus.OFF;
  const until =
    state === 'grace'
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  return {
    state: state === 'renews' && cancelled ? 'ends' : state,
    expiresAt: until ? new Date(until) : null,
    boughtFor: transaction.appAccountToken,
  };
}

function problemFrom(cause: unknown): Problem {
  if (cause instanceof Problem) return cause;
  const disowned =
    cause instanceof VerificationException
      ? cause.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      : cause instanceof APIException && cause.httpStatusCode === 404;
  return disowned
    ? new Problem('purchaseInvalid', { cause })
    : new Problem('storeUnavailable', { why: 'The App Store failed', cause });
}

/** Apple's client has no time-out of its own. */
const ask = <T>(question: Promise<T>): Promise<T> =>
  Promise.race([
    question,
    after(SHOP_PATIENCE_MS, null, { ref: false }).then(() => {
      throw new Problem('storeUnavailable', { why: 'The App Store is slow' });
    }),
  ]).catch((error: unknown) => {
    throw problemFrom(error);
  });

/** A subscription's key is its environment and its original transaction's id, as in `Production:2000000123`. */
export function appStore(settings: AppleSettings, reach = live): Shop {
  const realms = settings.APPLE_ENVIRONMENTS.map(environment => ({
    name: String(environment),
    verifier: new SignedDataVerifier(
      settings.APPLE_ROOT_FILES,
      reach.checkRevocation,
      environment,
      APP_ID,
      settings.APPLE_APP_ID,
    ),
    client: new reach.Client(
      settings.APPLE_KEY_FILE,
      settings.APPLE_KEY_ID,
      settings.APPLE_ISSUER_ID,
      APP_ID,
      environment,
    ),
  }));

  /** Tries the operator's environments in turn. What is signed never picks its own verifier. */
  async function verify<T>(read: (verifier: SignedDataVerifier) => Promise<T>) {
    for (const realm of realms) {
      try {
        return { ...realm, payload: await read(realm.verifier) };
      } catch (error) {
        if (problemFrom(error).code !== 'purchaseInvalid') throw error;
      }
    }
    throw new Problem('purchaseInvalid');
  }

  async function keyOfReceipt(receipt: string) {
    const { name, payload } = await verify(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return `${name}:${payload.originalTransactionId}`;
  }

  async function keyOfNotification(signed: string) {
    const { payload } = await verify(verifier =>
      verifier.verifyAndDecodeNotification(signed),
    );
    const receipt = payload.data?.signedTransactionInfo;
    return receipt ? keyOfReceipt(receipt) : null;
  }

  async function lookUp(key: string): Promise<Subscription> {
    const [environment, id] = key.split(':');
    const realm = realms.find(({ name }) => name === environment);
    if (!realm) return { state: 'ended', expiresAt: null };
    const { data = [] } = await realm.client.getAllSubscriptionStatuses(id);
    const { status, signedTransactionInfo, signedRenewalInfo } =
      data
        .flatMap(group => group.lastTransactions ?? [])
        .find(last => last.originalTransactionId === id) ?? {};
    if (!status || !signedTransactionInfo || !signedRenewalInfo) {
      throw new Problem('purchaseInvalid');
    }
    const [transaction, renewal] = await Promise.all([
      realm.verifier.verifyAndDecodeTransaction(signedTransactionInfo),
      realm.verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    ]);
    if (transaction.productId !== PRO_PRODUCT) {
      throw new Problem('purchaseInvalid');
    }
    return subscriptionFrom(status, transaction, renewal);
  }

  return {
    keyOfReceipt: receipt => ask(keyOfReceipt(receipt)),
    keyOfNotification: signed => ask(keyOfNotification(signed)),
    lookUp: key => ask(lookUp(key)),
  };
}
