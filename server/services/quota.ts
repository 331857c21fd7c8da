import type { Account } from '../../contract/account';
import { DAY, giveBack, spend, type Limit } from './limits';
import { ModelFailure, type Model } from './model';
import type { Services } from './services';

/** The model as one request may use it: each prompt counts against the account's quota, and stops when the caller leaves. */
export function meteredModel(
  services: Services,
  account: Account,
  signal: AbortSignal,
): Model {
  const { model, settings } = services;
  const quota: Limit = {
    name: 'ai',
    uses: settings.AI_DAILY_QUOTA,
    seconds: DAY,
    problem: 'quotaUsed',
  };
  return {
    contextTokens: model.contextTokens,
    async complete(prompt) {
      // Counted by address, which stays the same when an account is deleted and made again.
      await spend(services, quota, account.email);
      try {
        return await model.complete({ ...prompt, signal });
      } catch (error) {
        if (error instanceof ModelFailure && !error.worked) {
          await giveBack(services, quota, account.email);
        }
        throw error;
      }
    },
  };
}
